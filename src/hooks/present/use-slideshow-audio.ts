import { useEffect, useState } from 'react';
import { MusicChannel } from '@/lib/present/music-channel';
import { VoiceChannel } from '@/lib/present/voice-channel';
import { showError } from '@/stores/notices';
import { useServices } from '../use-services';

export interface SlideshowAudio {
  /** Null without music. */
  music: MusicChannel | null;
  voice: VoiceChannel;
}

/** The current slide drives both channels. The music fades out on unmounting. */
export function useSlideshowAudio(
  musicPath: string | null,
  isPaused: boolean,
): SlideshowAudio {
  const services = useServices();
  const [audio] = useState(() => ({
    music:
      musicPath === null
        ? null
        : new MusicChannel(services.musicPlayer, musicPath),
    voice: new VoiceChannel(services),
  }));
  const { music } = audio;
  useEffect(() => {
    if (isPaused) music?.pause().catch(showError);
  }, [isPaused, music]);
  useEffect(() => () => void music?.fadeOut().catch(showError), [music]);
  return audio;
}
