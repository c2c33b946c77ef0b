import {
  chooseMusic,
  setMusic,
  SLIDESHOW_MUSIC,
} from '@/lib/present/music-file';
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
