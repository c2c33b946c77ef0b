import { useLayoutEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { FADE_DURATION_MS } from '@/theme/effects';

const EDGE_ON_DEGREES = 90;

interface FlipViewProps {
  isFlipped: boolean;
  children: ReactNode;
}

/** Swings its content into view, like a print being turned over, when `isFlipped` changes. */
export function FlipView({ isFlipped, children }: FlipViewProps): ReactNode {
  const degrees = useSharedValue(0);
  const wasFlippedRef = useRef(isFlipped);

  useLayoutEffect(() => {
    if (wasFlippedRef.current === isFlipped) return;
    wasFlippedRef.current = isFlipped;
    degrees.set(
      withSequence(
        withTiming(isFlipped ? -EDGE_ON_DEGREES : EDGE_ON_DEGREES, {
          duration: 0,
        }),
        withTiming(0, { duration: FADE_DURATION_MS }),
      ),
    );
  }, [isFlipped, degrees]);

  const style = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${degrees.get()}deg` }],
  }));
  return <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>;
}
