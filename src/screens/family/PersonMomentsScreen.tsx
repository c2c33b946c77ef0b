import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { PersonAvatar } from '@/components/family/PersonAvatar';
import { TimelineList } from '@/components/timeline/TimelineList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getShortName } from '@/domain/family/person-text';
import { usePeople } from '@/hooks/family/use-people';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import type { StackScreenProps } from '@/navigation/routes';

/** The timeline, filtered to the moments that one person is tagged in. */
export function PersonMomentsScreen({
  route,
}: StackScreenProps<'PersonMoments'>): ReactNode {
  const { personId } = route.params;
  const { id: storyId } = useActiveStory();
  const [entry] = usePeople([personId]) ?? [];
  return (
    <Screen>
      <StackHeader
        title={entry ? `Moments with ${getShortName(entry.person)}` : 'Moments'}
      >
        {entry && <PersonAvatar {...entry} size={40} />}
      </StackHeader>
      <TimelineList
        filter={{ storyId, personId }}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title="No moments yet"
            message="Choose them under “Who was there” when you write or edit a moment, and it will appear here."
          />
        }
      />
    </Screen>
  );
}
