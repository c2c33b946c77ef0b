import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StoryCard } from '@/components/stories/StoryCard';
import {
  NewStorySheet,
  RenameStorySheet,
} from '@/components/stories/StorySheets';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { StorySummary } from '@/db/repositories/stories';
import { getDistinctName } from '@/domain/distinct-name';
import { formatCount } from '@/domain/text';
import { formatTimestamp } from '@/domain/time-text';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import {
  useDeleteStory,
  useStorySummaries,
  useSwitchStory,
} from '@/hooks/stories/use-stories';
import { useServices } from '@/hooks/use-services';
import type { StackScreenProps } from '@/navigation/routes';

export function StoriesScreen({
  navigation,
}: StackScreenProps<'Stories'>): ReactNode {
  const stories = useStorySummaries();
  const [isAdding, setIsAdding] = useState(false);
  const { id: activeStoryId } = useActiveStory();
  const switchToStory = useSwitchStory();

  function openStory(storyId: string): void {
    if (storyId !== activeStoryId) switchToStory(storyId);
    else navigation.popTo('Tabs', { screen: 'Timeline' });
  }

  return (
    <Screen>
      <StackHeader title="Stories" />
      <ScreenBody>
        <View className="gap-3">
          {!stories && <Skeleton className="h-[92px]" />}
          {stories?.map(story => (
            <StoryListItem
              key={story.id}
              story={story}
              name={getDistinctName(story, stories)}
              isActive={story.id === activeStoryId}
              onOpen={() => openStory(story.id)}
            />
          ))}
        </View>
        <Text variant="secondary" className="px-4">
          Each story has its own moments, categories and family tree. You could
          keep one for yourself, and one for a parent or a friend.
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Add a story"
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      </ScreenFooter>
      <NewStorySheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

function StoryListItem({
  story,
  name,
  isActive,
  onOpen,
}: {
  story: StorySummary;
  /** Numbered when another story has the same one. */
  name: string;
  isActive: boolean;
  onOpen: () => void;
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const { clock } = useServices();
  const deleteStory = useDeleteStory();
  const countText = formatCount(story.momentCount, 'moment');
  const startText = `Started ${formatTimestamp(story.createdAt, clock.getTime())}`;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <StoryCard
      name={name}
      badge={isActive ? 'Open now' : undefined}
      subtitle={name === story.name ? countText : `${countText}\n${startText}`}
      onPress={onOpen}
    >
      <IconButton
        icon={Ellipsis}
        label={`Rename or delete ${name}`}
        className="mr-3"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        title={name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        items={[
          {
            title: 'Rename',
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            title: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteStory({ ...story, name }),
          },
        ]}
      />
      <RenameStorySheet
        story={story}
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
      />
    </StoryCard>
  );
}
