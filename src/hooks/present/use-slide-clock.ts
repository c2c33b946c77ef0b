import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const TICK_INTERVAL_MS = 50;

interface SlideClockOptions {
  isCurrent: boolean;
  isPaused: boolean;
  /** Undefined holds the clock, while the slide loads. */
  durationMs: number | undefined;
  onTick: (timeMs: number) => void;
  /** Called whenever the clock stops running. */
  onStop: () => void;
  onEnd: () => void;
}

/** Returns the time from the slide's start, for the UI thread. It holds on pause, and restarts on each visit. */
export function useSlideClock(options: SlideClockOptions): SharedValue<number> {
  const { isCurrent, isPaused, durationMs } = options;
  const timeMs = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleTick = useEffectEvent(options.onTick);
  const handleStop = useEffectEvent(options.onStop);
  const handleEnd = useEffectEvent(options.onEnd);

  useEffect(() => {
    if (!isCurrent) return;
    elapsedMsRef.current = 0;
    timeMs.set(0);
  }, [isCurrent, timeMs]);

  useEffect(() => {
    if (!isCurrent || isPaused || durationMs === undefined) return;
    const originTime = Date.now() - elapsedMsRef.current;
    const remainingMs = Math.max(0, durationMs - elapsedMsRef.current);
    timeMs.set(
      withTiming(durationMs, {
        duration: remainingMs,
        easing: Easing.linear,
        // This is a clock, not motion: skipping it would skip the slide's photos.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    handleTick(elapsedMsRef.current);
    const interval = setInterval(
      () => handleTick(Date.now() - originTime),
      TICK_INTERVAL_MS,
    );
    const timeout = setTimeout(() => {
      clearInterval(interval);
      handleTick(durationMs);
      handleEnd();
    }, remainingMs);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
      cancelAnimation(timeMs);
      elapsedMsRef.current = Date.now() - originTime;
      handleStop();
    };
  }, [isCurrent, isPaused, durationMs, timeMs]);

  return timeMs;
}
