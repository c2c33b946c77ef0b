import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { FullScreenCard } from '@/components/present/playback/FullScreenCard';
import { MomentSlide } from '@/components/present/playback/MomentSlide';
import { PlaybackControls } from '@/components/present/playback/PlaybackControls';
import { SlideStack } from '@/components/present/playback/SlideStack';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import {
  getClosingCardText,
  getOpeningCardText,
  type SlideshowPreferences,
} from '@/domain/present/slideshow';
import type { BookCoverText } from '@/domain/storybook';
import { useSoundtrack } from '@/hooks/present/use-music';
import { usePlayback } from '@/hooks/present/use-playback';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useSetting } from '@/hooks/use-setting';
import { SLIDESHOW_PREFERENCES } from '@/lib/present/slideshow-settings';
import type { StackScreenProps } from '@/navigation/routes';

export function SlideshowScreen({
  route: { params: selection },
}: StackScreenProps<'Slideshow'>): ReactNode {
  const { name: storyName } = useActiveStory();
  const summary = useSelectionSummary(selection);
  const preferences = useSetting(SLIDESHOW_PREFERENCES);

  return (
    <View className="flex-1 bg-overlay">
      {summary && preferences && (
        <Slideshow
          selection={selection}
          momentCount={summary.momentCount}
          preferences={preferences}
          openingText={getOpeningCardText(
            storyName,
            summary.scopeName,
            summary.subtitle,
          )}
          closingText={getClosingCardText(storyName)}
        />
      )}
    </View>
  );
}

interface SlideshowProps {
  selection: MomentSelection;
  momentCount: number;
  preferences: SlideshowPreferences;
  openingText: BookCoverText;
  closingText: BookCoverText;
}

function Slideshow({
  selection,
  momentCount,
  preferences: { coverStyle, secondsPerSlide },
  openingText,
  closingText,
}: SlideshowProps): ReactNode {
  const navigation = useNavigation();
  const playback = usePlayback(momentCount);
  useSoundtrack(playback.status);

  function renderSlide(
    index: number,
    progress: SharedValue<number>,
  ): ReactNode {
    if (index === 0 || index === playback.lastIndex) {
      const text = index === 0 ? openingText : closingText;
      return <FullScreenCard coverStyle={coverStyle} {...text} />;
    }
    return (
      <MomentSlide
        selection={selection}
        momentIndex={index - 1}
        coverStyle={coverStyle}
        progress={progress}
      />
    );
  }

  return (
    <>
      <SlideStack
        playback={playback}
        slideDurationMs={secondsPerSlide * 1000}
        renderSlide={renderSlide}
      />
      <PlaybackControls
        playback={playback}
        selection={selection}
        coverStyle={coverStyle}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
