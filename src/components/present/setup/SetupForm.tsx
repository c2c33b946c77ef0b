import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { describeEmptySelection } from '@/domain/moment-selection/descriptions';
import type {
  MomentSelection,
  SelectionSummary,
} from '@/domain/moment-selection/selection';
import {
  formatRunningTime,
  getOpeningCardText,
  type SlideshowPreferences,
} from '@/domain/present/slideshow';
import { formatCount, joinDetails } from '@/domain/text';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CoverPicker } from '../../covers/CoverPicker';
import { MomentSelectionRow } from '../../moment-selection/MomentSelectionRow';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { MusicRow } from './MusicRow';
import { PaceRow } from './PaceRow';

interface SetupFormProps {
  selection: MomentSelection;
  preferences: SlideshowPreferences;
  onSelectionChange: (selection: MomentSelection) => void;
  onPreferencesChange: (preferences: SlideshowPreferences) => void;
}

export function SetupForm({
  selection,
  preferences,
  onSelectionChange,
  onPreferencesChange,
}: SetupFormProps): ReactNode {
  const navigation = useNavigation();
  const story = useActiveStory();
  const summary = useSelectionSummary(selection);
  if (!summary) return <SetupSkeleton />;

  function startSlideshow(): void {
    navigation.navigate('Slideshow', selection);
    // includesPrivate holds for one run, and this screen is shown again after it.
    onSelectionChange({ ...selection, includesPrivate: false });
  }

  return (
    <>
      <ScreenBody>
        <CoverPicker
          value={preferences.coverStyle}
          onChange={coverStyle =>
            onPreferencesChange({ ...preferences, coverStyle })
          }
          previewText={getOpeningCardText(
            story.name,
            summary.scopeName,
            summary.subtitle,
          )}
        />
        <ListGroup>
          <MomentSelectionRow
            title="Show"
            selection={selection}
            onChange={onSelectionChange}
          />
          <MusicRow />
          <PaceRow
            secondsPerSlide={preferences.secondsPerSlide}
            onChange={secondsPerSlide =>
              onPreferencesChange({ ...preferences, secondsPerSlide })
            }
          />
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Text
          variant="secondary"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {describeSelection(summary, preferences.secondsPerSlide)}
        </Text>
        <Button
          label="Start"
          icon={Play}
          isDisabled={summary.momentCount === 0}
          onPress={startSlideshow}
        />
      </ScreenFooter>
    </>
  );
}

export function SetupSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton className="h-[238px] w-[190px] self-center" />
      <Skeleton className="h-[88px] w-60 self-center" />
      <Skeleton className="h-52" />
    </ScreenBody>
  );
}

function describeSelection(
  summary: SelectionSummary,
  secondsPerSlide: number,
): string {
  const { momentCount } = summary;
  if (momentCount === 0) return describeEmptySelection(summary);
  return joinDetails([
    formatCount(momentCount, 'moment'),
    formatRunningTime(momentCount, secondsPerSlide),
  ]);
}
