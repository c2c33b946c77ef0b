import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

interface SlideTiming {
  isCurrent: boolean;
  isPlaying: boolean;
  durationMs: number;
  onEnd: () => void;
}

/** Runs from 0 to 1 while the slide plays. It holds on pause, and restarts on each visit. */
export function useSlideProgress({
  isCurrent,
  isPlaying,
  durationMs,
  onEnd,
}: SlideTiming): SharedValue<number> {
  const progress = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isCurrent) return;
    elapsedMsRef.current = 0;
    progress.set(0);
  }, [isCurrent, progress]);

  useEffect(() => {
    if (!isCurrent || !isPlaying) return;
    const startTime = Date.now();
    const remainingMs = Math.max(0, durationMs - elapsedMsRef.current);
    progress.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        // This is a clock, not motion: skipping it would skip the slide's photos.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => handleEnd(), remainingMs);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      elapsedMsRef.current += Date.now() - startTime;
    };
  }, [isCurrent, isPlaying, durationMs, progress]);

  return progress;
}
