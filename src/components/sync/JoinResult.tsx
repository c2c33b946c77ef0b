import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/text';
import { useStorySummaries, useSwitchStory } from '@/hooks/stories/use-stories';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';
import type { SyncSummary } from '@/lib/sync/sync-summary';
import { StoryCard } from '../stories/StoryCard';
import { Button } from '../ui/Button';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';

interface JoinResultProps {
  /** The stories that this device held before it joined. */
  previousStoryIds: string[];
  onClose: () => void;
}

export function JoinResult({
  previousStoryIds,
  onClose,
}: JoinResultProps): ReactNode {
  const summary = useSyncSummary();
  const switchToStory = useSwitchStory();
  const arrivedStories = (useStorySummaries() ?? []).filter(
    ({ id }) => !previousStoryIds.includes(id),
  );
  const [firstStory] = arrivedStories;
  return (
    <>
      <ScreenBody>
        <View aria-live="polite">
          <StepIntro {...describeResult(arrivedStories.length, summary)} />
        </View>
        <View className="gap-3">
          {arrivedStories.map(({ id, name, momentCount }) => (
            <StoryCard
              key={id}
              name={name}
              subtitle={formatCount(momentCount, 'moment')}
              onPress={() => switchToStory(id)}
            />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        {firstStory && arrivedStories.length === 1 && (
          <Button
            label="Open it"
            onPress={() => switchToStory(firstStory.id)}
          />
        )}
        <Button
          label={firstStory ? 'Not now' : 'Done'}
          variant={firstStory ? 'secondary' : 'primary'}
          onPress={onClose}
        />
      </ScreenFooter>
    </>
  );
}

function describeResult(
  arrivedCount: number,
  { state, title, message }: SyncSummary,
): Parameters<typeof StepIntro>[0] {
  if (arrivedCount > 0) {
    return {
      icon: CloudCheck,
      title: `${arrivedCount === 1 ? 'A story has' : `${arrivedCount} stories have`} arrived`,
      message:
        'What was on this phone is still here. You can switch between stories in Settings.',
    };
  }
  if (state === 'checking' || state === 'syncing') {
    return {
      icon: RefreshCw,
      title: 'You’ve joined',
      message: 'Looking for stories on the server…',
    };
  }
  return {
    icon: CloudCheck,
    title: 'You’ve joined',
    message:
      state === 'upToDate'
        ? 'This phone already has every story on the server.'
        : `${title}. ${message}`,
  };
}
