import { useEffect, useRef } from 'react';
import {
  chooseMusic,
  getMusicPath,
  setMusic,
  SLIDESHOW_MUSIC,
} from '@/lib/present/music-file';
import { Soundtrack, type SoundtrackStatus } from '@/lib/present/soundtrack';
import { showError } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

interface MusicChoice {
  /** Undefined when there is no music. */
  title: string | undefined;
  isCopying: boolean;
  chooseFile: () => void;
  removeMusic: () => void;
}

export function useMusicChoice(): MusicChoice {
  const services = useServices();
  const choice = useMutation({ mutationFn: () => chooseMusic(services) });
  const removal = useMutation({ mutationFn: () => setMusic(services, null) });
  return {
    title: useSetting(SLIDESHOW_MUSIC)?.title,
    isCopying: choice.isPending,
    chooseFile: () => choice.mutate(),
    removeMusic: () => removal.mutate(),
  };
}

/** Keeps the chosen music in `status`, and fades it out on unmounting. */
export function useSoundtrack(status: SoundtrackStatus): void {
  const { fileSystem, musicPlayer } = useServices();
  const music = useSetting(SLIDESHOW_MUSIC);
  const path = music && getMusicPath(fileSystem, music);
  const soundtrackRef = useRef<Soundtrack>(null);

  useEffect(() => {
    const soundtrack = path ? new Soundtrack(musicPlayer, path) : null;
    soundtrackRef.current = soundtrack;
    return () => void soundtrack?.setStatus('ended').catch(showError);
  }, [musicPlayer, path]);
  useEffect(() => {
    soundtrackRef.current?.setStatus(status).catch(showError);
  }, [path, status]);
}
