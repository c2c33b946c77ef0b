import { useEffect } from 'react';
import {
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { FADE_DURATION_MS } from '@/theme/effects';

/** Returns an opacity that rises from 0 to 1, starting `delayMs` after mounting. */
export function useFadeIn(delayMs: number): SharedValue<number> {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })),
    );
  }, [opacity, delayMs]);
  return opacity;
}
