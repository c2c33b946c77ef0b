import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { UserFacingError } from '@/domain/errors';
import { getRecordingPath } from '@/lib/narrations/recording-files';
import { showError } from '@/stores/notices';
import {
  cyclePlaybackSpeed,
  seekPlayback,
  startPlayback,
  stopPlayback,
  usePlaybackStore,
} from '@/stores/playback-store';
import { useKeepAwake } from '../use-keep-awake';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface RecordingPlayback {
  isPlaying: boolean;
  positionMs: number;
  speed: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
  cycleSpeed: () => void;
}

/** Playback stops when its screen or the app is left. */
export function useRecordingPlayback(narrationId: string): RecordingPlayback {
  const { audioPlayer, fileSystem } = useServices();
  const isPlaying = usePlaybackStore(state => state.playingId === narrationId);
  const positionMs = usePlaybackStore(
    state => state.positionsMs[narrationId] ?? 0,
  );
  const speed = usePlaybackStore(state => state.speed);
  useKeepAwake(isPlaying);

  useFocusEffect(
    useCallback(() => {
      const stop = (): void => void stopPlayback(narrationId).catch(showError);
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') stop();
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [narrationId]),
  );

  function playRecording(): Promise<void> {
    const path = getRecordingPath(fileSystem, narrationId);
    return startPlayback(audioPlayer, narrationId, path).catch(
      (error: unknown) => {
        throw new UserFacingError(
          `playing ${path} failed: ${String(error)}`,
          'This recording can’t be played just now. Please try again.',
        );
      },
    );
  }

  const toggle = useMutation({
    mutationFn: () => (isPlaying ? stopPlayback(narrationId) : playRecording()),
  });
  const seek = useMutation({
    mutationFn: (targetMs: number) => seekPlayback(narrationId, targetMs),
  });
  const cycle = useMutation({ mutationFn: cyclePlaybackSpeed });
  return {
    isPlaying,
    positionMs,
    speed,
    togglePlayback: () => toggle.mutate(),
    seekTo: seek.mutate,
    cycleSpeed: () => cycle.mutate(),
  };
}
