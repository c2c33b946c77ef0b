import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { MAX_RECORDING_MS } from '@/domain/recording/duration';
import {
  hasRecording,
  type RecorderState,
} from '@/lib/recording/recorder-state';
import { RecordingController } from '@/lib/recording/recording-controller';
import { showError, showNotice } from '@/stores/notices';
import { stopPlayback } from '@/stores/playback-store';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useKeepAwake } from '../use-keep-awake';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

const LEAVE_QUESTION = {
  title: 'Keep this recording?',
  message: 'If you delete it, it can’t be brought back.',
  confirmLabel: 'Delete recording',
  cancelLabel: 'Go back',
};

export interface Recorder extends Pick<RecorderState, 'phase' | 'pauseReason'> {
  hasAudio: boolean;
  /** For the meter, which alone renders ten times a second. */
  store: RecordingController['store'];
  start: () => void;
  pause: () => void;
  finish: () => void;
  discard: () => void;
}

interface RecorderOptions {
  /** A saved moment, or one that will be saved under this id. It must not change while mounted. */
  momentId: string;
  onSaved: (narrationId: string) => void;
}

export function useRecorder({ momentId, onSaved }: RecorderOptions): Recorder {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const [controller] = useState(
    () =>
      new RecordingController(services, {
        storyId,
        momentId,
        onError: showError,
      }),
  );
  const { store } = controller;
  const phase = useStore(store, state => state.phase);
  const pauseReason = useStore(store, state => state.pauseReason);
  const hasAudio = useStore(store, hasRecording);
  useKeepAwake(phase === 'recording' || phase === 'saving');
  const { mutate } = useMutation({
    mutationFn: async (action: 'start' | 'pause' | 'finish' | 'discard') => {
      // On iOS a player would take the audio session from the recorder.
      await stopPlayback();
      await controller[action]();
    },
  });
  const allowLeave = useConfirmLeave(
    hasAudio && phase !== 'saved',
    () => controller.discard(),
    {
      ...LEAVE_QUESTION,
      alternative: { label: 'Keep it', onPress: () => mutate('finish') },
    },
  );

  useEffect(() => {
    void controller.load();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') void controller.pause('background');
    });
    return () => {
      subscription.remove();
      void controller.pause();
    };
  }, [controller]);

  const reportSaved = useEffectEvent(() => {
    const { elapsedMs, narrationId } = store.getState();
    if (elapsedMs >= MAX_RECORDING_MS) {
      showNotice(
        'That’s 30 minutes, and it’s all saved. You can go on in another recording.',
      );
    }
    allowLeave();
    if (narrationId) onSaved(narrationId);
  });
  useEffect(() => {
    if (phase === 'saved') reportSaved();
  }, [phase]);

  return {
    phase,
    pauseReason,
    hasAudio,
    store,
    start: () => mutate('start'),
    pause: () => mutate('pause'),
    finish: () => mutate('finish'),
    discard: () => mutate('discard'),
  };
}
