import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Story } from '@/domain/story';
import { useActiveStoryQuery } from '@/hooks/stories/use-active-story';
import { useServices } from '@/hooks/use-services';
import { pinOpenStory } from '@/lib/stories/open-story';
import { showError, showNotice } from '@/stores/notices';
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

/** Pins each story that opens, and says so when the previous one was purged. */
function usePinnedStory(story: Story | null): void {
  const services = useServices();
  const previousStoryRef = useRef<Story>(null);
  const pinStory = useEffectEvent(async () => {
    const previousStory = previousStoryRef.current;
    previousStoryRef.current = story;
    if (!story && !previousStory) return;
    const purgedId = await pinOpenStory(services);
    if (previousStory?.id === purgedId) {
      showNotice(
        `“${previousStory.name}” was deleted for good on another phone.`,
      );
    }
  });
  useEffect(() => {
    pinStory().catch(showError);
  }, [story?.id]);
}
