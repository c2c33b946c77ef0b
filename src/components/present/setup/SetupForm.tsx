import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import type { Scope } from '@/domain/present/scope';
import {
  formatRunningTime,
  getOpeningCardText,
  type SelectionSummary,
  type SlideshowPreferences,
} from '@/domain/present/slideshow';
import { formatCount, joinDetails } from '@/domain/text';
import { useSelectionSummary } from '@/hooks/present/use-selection';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CoverPicker } from '../../covers/CoverPicker';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { MusicRow } from './MusicRow';
import { PaceRow } from './PaceRow';
import { ScopeRow } from './ScopeRow';

interface SetupFormProps {
  scope: Scope;
  scopeName: string | undefined;
  preferences: SlideshowPreferences;
  onScopeChange: (scope: Scope) => void;
  onPreferencesChange: (preferences: SlideshowPreferences) => void;
}

export function SetupForm({
  scope,
  scopeName,
  preferences,
  onScopeChange,
  onPreferencesChange,
}: SetupFormProps): ReactNode {
  const navigation = useNavigation();
  const story = useActiveStory();
  const [includesPrivate, setIncludesPrivate] = useState(false);
  const selection = { storyId: story.id, scope, includesPrivate };
  const summary = useSelectionSummary(selection);
  if (!summary) return <SetupSkeleton />;

  function startSlideshow(): void {
    navigation.navigate('Slideshow', selection);
    // The tick is for one run, and this screen is shown again after it.
    setIncludesPrivate(false);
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
            scopeName,
            summary.subtitle,
          )}
        />
        <ListGroup>
          <ScopeRow scope={scope} name={scopeName} onChange={onScopeChange} />
          <MusicRow />
          <PaceRow
            secondsPerSlide={preferences.secondsPerSlide}
            onChange={secondsPerSlide =>
              onPreferencesChange({ ...preferences, secondsPerSlide })
            }
          />
          <SwitchRow
            icon={Lock}
            title="Private moments"
            subtitle={includesPrivate ? 'Included this time only' : undefined}
            isOn={includesPrivate}
            onChange={setIncludesPrivate}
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
  { momentCount, privateMomentCount }: SelectionSummary,
  secondsPerSlide: number,
): string {
  if (momentCount > 0) {
    return joinDetails([
      formatCount(momentCount, 'moment'),
      formatRunningTime(momentCount, secondsPerSlide),
    ]);
  }
  return privateMomentCount > 0
    ? 'Every moment here is Private. Include them, or show something else.'
    : 'There are no moments here yet. Choose something else to show.';
}
