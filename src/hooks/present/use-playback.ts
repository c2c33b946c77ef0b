import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { moveToSlide, type PlaybackState } from '@/domain/present/playback';
import { useKeepAwake } from '../use-keep-awake';

export interface Playback extends PlaybackState {
  lastIndex: number;
  status: 'playing' | 'paused' | 'ended';
  /** Independent of `ended`, as the closing card's clock runs the music's ending. */
  isPaused: boolean;
  moveBy: (step: number) => void;
  finishSlide: () => void;
  /** Pauses, resumes, or starts again from the cover once the slideshow has ended. */
  togglePlayback: () => void;
}

export function usePlayback(
  momentCount: number,
  isRepeating: boolean,
): Playback {
  const [state, setState] = useState<PlaybackState>({
    slideIndex: 0,
    outgoingIndex: null,
  });
  const [isPaused, setIsPaused] = usePausedState();
  const lastIndex = momentCount + 1;
  // Sync can delete moments during playback, which lowers lastIndex.
  const slideIndex = Math.min(state.slideIndex, lastIndex);
  const isLast = slideIndex === lastIndex;
  const hasEnded = isLast && !isRepeating;
  useKeepAwake(!hasEnded);

  const moveBy = (step: number): void =>
    setState(current => moveToSlide(current, slideIndex + step, lastIndex));
  const unfinishedStatus = isPaused ? 'paused' : 'playing';
  return {
    slideIndex,
    outgoingIndex: state.outgoingIndex,
    lastIndex,
    status: hasEnded ? 'ended' : unfinishedStatus,
    isPaused,
    moveBy,
    finishSlide: () => moveBy(isLast && isRepeating ? -slideIndex : 1),
    togglePlayback: () => {
      if (hasEnded) moveBy(-slideIndex);
      setIsPaused(!hasEnded && !isPaused);
    },
  };
}

/** Becomes true when the app or the screen is left, and stays so until it is set. */
function usePausedState(): [boolean, (isPaused: boolean) => void] {
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') setIsPaused(true);
    });
    return () => subscription.remove();
  }, []);
  useEffect(
    () => navigation.addListener('blur', () => setIsPaused(true)),
    [navigation],
  );
  return [isPaused, setIsPaused];
}
