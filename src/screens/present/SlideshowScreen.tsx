import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlaybackControls } from '@/components/present/playback/PlaybackControls';
import { SlideStack } from '@/components/present/playback/SlideStack';
import type { LiveSlideshow } from '@/domain/present/live-slideshow';
import {
  getClosingCardText,
  getOpeningCardText,
} from '@/domain/present/slideshow';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { usePlayback } from '@/hooks/present/use-playback';
import { useSlideshowAudio } from '@/hooks/present/use-slideshow-audio';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { getMusicPath, SLIDESHOW_MUSIC } from '@/lib/present/music-file';
import { SLIDESHOW_PREFERENCES } from '@/lib/present/slideshow-settings';
import type { StackScreenProps } from '@/navigation/routes';

export function SlideshowScreen({
  route: { params: selection },
}: StackScreenProps<'Slideshow'>): ReactNode {
  const { fileSystem } = useServices();
  const { name: storyName } = useActiveStory();
  const summary = useSelectionSummary(selection);
  const preferences = useSetting(SLIDESHOW_PREFERENCES);
  const music = useSetting(SLIDESHOW_MUSIC);

  return (
    <View className="flex-1 bg-overlay">
      {summary && preferences && music !== undefined && (
        <SlideshowPlayer
          slideshow={{
            selection,
            momentCount: summary.momentCount,
            preferences,
            openingText: getOpeningCardText(
              storyName,
              summary.scopeName,
              summary.subtitle,
            ),
            closingText: getClosingCardText(storyName),
          }}
          musicPath={music && getMusicPath(fileSystem, music)}
        />
      )}
    </View>
  );
}

interface SlideshowPlayerProps {
  slideshow: LiveSlideshow;
  musicPath: string | null;
}

function SlideshowPlayer({
  slideshow,
  musicPath,
}: SlideshowPlayerProps): ReactNode {
  const navigation = useNavigation();
  const playback = usePlayback(
    slideshow.momentCount,
    slideshow.preferences.isRepeating,
  );
  const audio = useSlideshowAudio(musicPath, playback.isPaused);
  return (
    <>
      <SlideStack slideshow={slideshow} playback={playback} audio={audio} />
      <PlaybackControls
        slideshow={slideshow}
        playback={playback}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
