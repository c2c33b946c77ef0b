import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import {
  getOpeningCardText,
  type SlideshowPreferences,
} from '@/domain/present/slideshow';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CoverPicker } from '../../covers/CoverPicker';
import { MomentSelectionRow } from '../../moment-selection/MomentSelectionRow';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { MusicRow } from './MusicRow';
import { OptionsRow } from './OptionsRow';
import { PaceRow } from './PaceRow';
import { SelectionSummaryText } from './SelectionSummaryText';

/** The window height that everything but the cover's preview takes. */
const RESERVED_HEIGHT = 500;
/** The window width, at fontScale 1, that holds both buttons in the footer's one row. */
const MIN_BUTTON_ROW_WIDTH = 320;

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
  const { width, fontScale } = useWindowDimensions();
  if (!summary) return <SetupSkeleton />;

  /** includesPrivate holds for one run, and this screen is shown again after it. */
  function resetIncludesPrivate(): void {
    onSelectionChange({ ...selection, includesPrivate: false });
  }

  function startSlideshow(): void {
    navigation.navigate('Slideshow', selection);
    resetIncludesPrivate();
  }

  function openVideo(): void {
    navigation.navigate('Video', { selection, isSingleMoment: false });
    resetIncludesPrivate();
  }

  const fitsBothButtons = width / fontScale >= MIN_BUTTON_ROW_WIDTH;
  const videoButton = (
    <Button
      label="Save as video"
      variant="secondary"
      className={fitsBothButtons ? 'grow' : undefined}
      isDisabled={summary.momentCount === 0}
      onPress={openVideo}
    />
  );

  return (
    <>
      <ScreenBody>
        <CoverPicker
          value={preferences.coverStyle}
          onChange={coverStyle =>
            onPreferencesChange({ ...preferences, coverStyle })
          }
          reservedHeight={RESERVED_HEIGHT}
          previewText={getOpeningCardText(
            story.name,
            summary.scopeName,
            summary.subtitle,
          )}
        />
        <ListGroup footer="To watch on a television, mirror your screen to it.">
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
          <OptionsRow
            preferences={preferences}
            onChange={onPreferencesChange}
          />
        </ListGroup>
        {!fitsBothButtons && videoButton}
      </ScreenBody>
      <ScreenFooter>
        <SelectionSummaryText
          selection={selection}
          summary={summary}
          settings={preferences}
        />
        <View className="flex-row flex-wrap gap-3">
          {fitsBothButtons && videoButton}
          <Button
            label="Start"
            icon={Play}
            className="max-w-full grow-[3]"
            isDisabled={summary.momentCount === 0}
            onPress={startSlideshow}
          />
        </View>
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
