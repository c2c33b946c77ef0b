import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

interface SlideshowSurfaceProps {
  onPress: () => void;
  /** `step` is 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (step: number) => void;
}

/** Takes the touches that miss the buttons. */
export function SlideshowSurface({
  onPress,
  onSwipe,
}: SlideshowSurfaceProps): ReactNode {
  const swipe = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="absolute inset-0">
        <Pressable
          testID="slideshow-surface"
          accessible={false}
          focusable={false}
          onPress={() => onPress()}
          className="flex-1"
        />
      </View>
    </GestureDetector>
  );
}
