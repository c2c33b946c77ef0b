import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { listMountedSlides, type SlideRole } from '@/domain/present/playback';
import type { Playback } from '@/hooks/present/use-playback';
import { useSlideProgress } from '@/hooks/present/use-slide-progress';
import { CROSS_FADE_DURATION_MS } from '@/theme/slideshow-theme';

const Z_INDEXES = { upcoming: 0, current: 1, outgoing: 2 };

// A dissolve is what Reduce Motion asks for in place of movement, so it always runs.
const FADE_OUT = {
  duration: CROSS_FADE_DURATION_MS,
  reduceMotion: ReduceMotion.Never,
};

interface SlideStackProps {
  playback: Playback;
  slideDurationMs: number;
  renderSlide: (index: number, progress: SharedValue<number>) => ReactNode;
}

/** Slides are opaque layers: the outgoing one fades away over the current one. */
export function SlideStack(props: SlideStackProps): ReactNode {
  const { playback } = props;
  return (
    <View className="pointer-events-none absolute inset-0 z-0">
      {listMountedSlides(playback, playback.lastIndex).map(slide => (
        <SlideLayer key={slide.index} {...props} {...slide} />
      ))}
    </View>
  );
}

function SlideLayer({
  playback,
  slideDurationMs,
  renderSlide,
  index,
  role,
}: SlideStackProps & { index: number; role: SlideRole }): ReactNode {
  const isCurrent = role === 'current';
  const progress = useSlideProgress({
    isCurrent,
    isPlaying: playback.status === 'playing',
    durationMs: slideDurationMs,
    onEnd: () => playback.moveBy(1),
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: role === 'outgoing' ? withTiming(0, FADE_OUT) : 1,
  }));
  return (
    <Animated.View
      testID={`${role}-slide`}
      aria-hidden={!isCurrent}
      // Without it, Android fades each child separately and the layers show through.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, { zIndex: Z_INDEXES[role] }, fadeStyle]}
    >
      {renderSlide(index, progress)}
    </Animated.View>
  );
}
