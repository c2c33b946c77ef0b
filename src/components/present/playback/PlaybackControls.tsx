import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { Playback } from '@/hooks/present/use-playback';
import { useStage } from '@/hooks/present/use-stage';
import { FADE_DURATION_MS } from '@/theme/effects';
import {
  PHOTO_CAPTION_COLORS,
  SIDE_COLUMN_WIDTH,
} from '@/theme/slideshow-theme';
import { mergeClassNames } from '../../ui/class-names';
import { IconButton } from '../../ui/IconButton';
import { SlideshowSurface } from './SlideshowSurface';

const IDLE_TIMEOUT_MS = 6000;

/** Keeps the buttons inside the double rule of a cover card. */
const FRAME_CLEARANCE = 36;

const MAIN_BUTTONS = {
  playing: { icon: Pause, label: 'Pause' },
  paused: { icon: Play, label: 'Play' },
  ended: { icon: RotateCcw, label: 'Watch again' },
};

interface PlaybackControlsProps {
  playback: Playback;
  onClose: () => void;
}

/** The controls fade while the slideshow plays untouched, but stay in reach of screen readers. */
export function PlaybackControls({
  playback,
  onClose,
}: PlaybackControlsProps): ReactNode {
  const { insets, isLandscape, scale } = useStage();
  const [isIdle, recordActivity] = useIdleState();
  const isVisible = !isIdle || playback.status !== 'playing';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const clearance = FRAME_CLEARANCE * scale;
  const isOnCard = playback.slideIndex === 0 || playback.status === 'ended';

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <SlideshowSurface onPress={recordActivity} onSwipe={playback.moveBy} />
      {!isOnCard && <SlideProgressBar playback={playback} />}
      <View
        className="absolute"
        style={{ top: insets.top + clearance, right: insets.right + clearance }}
      >
        <IconButton
          icon={X}
          label="Close slideshow"
          variant="overlay"
          onPress={onClose}
        />
      </View>
      <View
        className={mergeClassNames('absolute', !isLandscape && 'self-center')}
        style={[
          { bottom: insets.bottom + clearance, width: SIDE_COLUMN_WIDTH },
          isLandscape && { right: insets.right + clearance / 4 },
        ]}
      >
        <TransportButtons playback={playback} onActivity={recordActivity} />
      </View>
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

/** The dark outline keeps the pale bar visible on a light slide. */
function SlideProgressBar({ playback }: { playback: Playback }): ReactNode {
  const { insets } = useStage();
  const { slideIndex, lastIndex } = playback;
  return (
    <View
      role="progressbar"
      accessible
      aria-label="Slideshow"
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={slideIndex}
      className="absolute rounded-full bg-overlay/50 p-[2px]"
      style={{
        top: insets.top + 4,
        left: insets.left + 20,
        right: insets.right + 20,
      }}
    >
      <View className="h-[3px] rounded-full bg-overlay-foreground/25">
        <View
          className="h-full rounded-full"
          style={{
            width: `${(100 * slideIndex) / lastIndex}%`,
            backgroundColor: PHOTO_CAPTION_COLORS.accentColor,
          }}
        />
      </View>
    </View>
  );
}

function TransportButtons({
  playback,
  onActivity,
}: {
  playback: Playback;
  onActivity: () => void;
}): ReactNode {
  const { slideIndex, status, moveBy, togglePlayback } = playback;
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
        isDisabled={status === 'ended'}
        onPress={createPressHandler(() => moveBy(1))}
      />
    </View>
  );
}
