import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { LiveSlideshow } from '@/domain/present/live-slideshow';
import type { Playback } from '@/hooks/present/use-playback';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import { FADE_DURATION_MS } from '@/theme/effects';
import { IconButton } from '../../ui/IconButton';
import { SlideProgressBar } from './SlideProgressBar';
import { SlideshowSurface } from './SlideshowSurface';

const IDLE_TIMEOUT_MS = 6000;

const MAIN_BUTTONS = {
  playing: { icon: Pause, label: 'Pause' },
  paused: { icon: Play, label: 'Play' },
  ended: { icon: RotateCcw, label: 'Watch again' },
};

interface PlaybackControlsProps {
  playback: Playback;
  slideshow: LiveSlideshow;
  onClose: () => void;
}

/** The controls fade while the slideshow plays untouched, and any tap brings them back. */
export function PlaybackControls({
  playback,
  slideshow,
  onClose,
}: PlaybackControlsProps): ReactNode {
  const { insets, isLandscape, controlMargin, sideColumnWidth } =
    useSlideViewport();
  const [isIdle, recordActivity] = useIdleState();
  const isVisible = !isIdle || playback.status !== 'playing';
  const { slideIndex, lastIndex } = playback;
  const right = insets.right + controlMargin;

  return (
    <>
      {/* It must not fade with the controls: on iOS a transparent view takes no touches. */}
      <SlideshowSurface onPress={recordActivity} onSwipe={playback.moveBy} />
      {slideIndex > 0 && slideIndex < lastIndex && (
        <FadingControl
          isVisible={isVisible}
          position={{
            top: insets.top + 8,
            left: insets.left + controlMargin,
            right,
          }}
        >
          <SlideProgressBar playback={playback} slideshow={slideshow} />
        </FadingControl>
      )}
      <FadingControl
        isVisible={isVisible}
        position={{ top: insets.top + controlMargin, right }}
      >
        <IconButton
          icon={X}
          label="Close slideshow"
          variant="overlay"
          onPress={onClose}
        />
      </FadingControl>
      <FadingControl
        isVisible={isVisible}
        position={{
          bottom: insets.bottom + controlMargin,
          ...(isLandscape
            ? { right: insets.right, width: sideColumnWidth }
            : { alignSelf: 'center' }),
        }}
      >
        <TransportButtons playback={playback} onActivity={recordActivity} />
      </FadingControl>
    </>
  );
}

/** While it is hidden, touches pass through to the surface. */
function FadingControl({
  isVisible,
  position,
  children,
}: {
  isVisible: boolean;
  position: ViewStyle;
  children: ReactNode;
}): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const pointerEvents = isVisible ? 'auto' : 'none';
  return (
    <Animated.View
      style={[{ position: 'absolute', pointerEvents }, position, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

function useIdleState(): [boolean, () => void] {
  const [activityCount, setActivityCount] = useState(0);
  const [idleActivityCount, setIdleActivityCount] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(
      () => setIdleActivityCount(activityCount),
      IDLE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [activityCount]);
  return [
    idleActivityCount === activityCount,
    () => setActivityCount(count => count + 1),
  ];
}

function TransportButtons({
  playback,
  onActivity,
}: {
  playback: Playback;
  onActivity: () => void;
}): ReactNode {
  const { slideIndex, lastIndex, status, moveBy, togglePlayback } = playback;
  const createPressHandler = (action: () => void) => (): void => {
    onActivity();
    action();
  };
  return (
    <View className="flex-row items-center justify-center gap-4">
      <IconButton
        icon={SkipBack}
        label="Previous"
        variant="overlay"
        isDisabled={slideIndex === 0}
        onPress={createPressHandler(() => moveBy(-1))}
      />
      <IconButton
        {...MAIN_BUTTONS[status]}
        variant="overlay"
        className="h-[60px] w-[60px]"
        onPress={createPressHandler(togglePlayback)}
      />
      <IconButton
        icon={SkipForward}
        label="Next"
        variant="overlay"
        isDisabled={slideIndex === lastIndex}
        onPress={createPressHandler(() => moveBy(1))}
      />
    </View>
  );
}
