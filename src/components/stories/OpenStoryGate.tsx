import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveStoryQuery } from '@/hooks/stories/use-active-story';
import { usePinnedStory } from '@/hooks/stories/use-pinned-story';
import { DeletedStoryScreen } from './DeletedStoryScreen';

/** Covers `children`, which stay mounted, while the open story is one that another device deleted. */
export function OpenStoryGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const story = useActiveStoryQuery().data ?? null;
  const isDeleted = story !== null && story.deletedAt !== null;
  usePinnedStory(story);
  return (
    <View className="flex-1">
      <View aria-hidden={isDeleted} collapsable={false} className="z-0 flex-1">
        {children}
      </View>
      {isDeleted && <DeletedStoryScreen story={story} />}
    </View>
  );
}
