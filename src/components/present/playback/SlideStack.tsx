import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { getAudioState } from '@/domain/present/audio-state';
import type { LiveSlideshow } from '@/domain/present/live-slideshow';
import { CROSS_FADE_DURATION_MS } from '@/domain/present/plan/slide-plan';
import { listMountedSlides, type SlideRole } from '@/domain/present/playback';
import type { Playback } from '@/hooks/present/use-playback';
import { useSlideClock } from '@/hooks/present/use-slide-clock';
import { useSlidePlan } from '@/hooks/present/use-slide-plan';
import type { SlideshowAudio } from '@/hooks/present/use-slideshow-audio';
import { showError } from '@/stores/notices';
import { Slide } from './Slide';

const Z_INDEXES = { upcoming: 0, current: 1, outgoing: 2 };

// A dissolve is what Reduce Motion asks for in place of movement, so it always runs.
const FADE_OUT = {
  duration: CROSS_FADE_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface SlideStackProps {
  slideshow: LiveSlideshow;
  playback: Playback;
  audio: SlideshowAudio;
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
  slideshow,
  playback,
  audio: { music, voice },
  index,
  role,
}: SlideStackProps & { index: number; role: SlideRole }): ReactNode {
  const isCurrent = role === 'current';
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const addFailedId = (id: string): void => setFailedIds(ids => [...ids, id]);
  const plan = useSlidePlan(slideshow, index, failedIds);

  function updateAudio(tickMs: number): void {
    if (!plan) return;
    const { musicVolume, recording } = getAudioState(plan, tickMs);
    music?.playAt(musicVolume).catch(showError);
    voice.setRecording(recording).catch((error: unknown) => {
      if (recording) addFailedId(recording.id);
      showError(error);
    });
  }

  const timeMs = useSlideClock({
    isCurrent,
    isPaused: playback.isPaused,
    durationMs: plan?.durationMs,
    onTick: updateAudio,
    onStop: () => void voice.setRecording(null).catch(showError),
    onEnd: playback.finishSlide,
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
      <Slide
        plan={plan}
        coverStyle={slideshow.preferences.coverStyle}
        timeMs={timeMs}
        onPhotoError={addFailedId}
      />
    </Animated.View>
  );
}
