import { useEffect, useEffectEvent, useRef } from 'react';
import type { Story } from '@/domain/story';
import { pinOpenStory } from '@/lib/stories/open-story';
import { showError, showNotice } from '@/stores/notices';
import { useServices } from '../use-services';

/** Pins each story that opens, and says so when the previous one was purged. */
export function usePinnedStory(story: Story | null): void {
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
