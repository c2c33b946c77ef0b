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
import type { CoverStyle } from '@/domain/cover-style';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { Playback } from '@/hooks/present/use-playback';
import { useStage } from '@/hooks/present/use-stage';
import { FADE_DURATION_MS } from '@/theme/effects';
import { mergeClassNames } from '../../ui/class-names';
import { IconButton } from '../../ui/IconButton';
import { SlideProgressBar } from './SlideProgressBar';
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
  selection: MomentSelection;
  coverStyle: CoverStyle;
  onClose: () => void;
}

/** The controls fade while the slideshow plays untouched, but stay in reach of screen readers. */
export function PlaybackControls({
  playback,
  selection,
  coverStyle,
  onClose,
}: PlaybackControlsProps): ReactNode {
  const { insets, isLandscape, scale, sideColumnWidth } = useStage();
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
      {!isOnCard && (
        <View
          className="absolute"
          style={{
            top: insets.top + 8,
            left: insets.left + clearance,
            right: insets.right + clearance,
          }}
        >
          <SlideProgressBar
            playback={playback}
            selection={selection}
            coverStyle={coverStyle}
          />
        </View>
      )}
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
          { bottom: insets.bottom + clearance },
          isLandscape && { right: insets.right, width: sideColumnWidth },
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
