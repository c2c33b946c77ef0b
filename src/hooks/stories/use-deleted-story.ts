import { stories } from '@/db/schema/records';
import type { Story } from '@/domain/story';
import {
  closeDeletedStory,
  findReplacement,
  restoreDeletedStory,
} from '@/lib/stories/open-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface DeletedStory {
  /** Undefined until it is read. */
  replacement: Story | null | undefined;
  restoreStory: () => void;
  closeStory: () => void;
}

export function useDeletedStory(story: Story): DeletedStory {
  const services = useServices();
  const { data: replacement } = useDatabaseQuery({
    key: ['replacementStory', story.id],
    tables: [stories],
    read: connection => findReplacement(connection, story),
  });
  const { mutate: restoreStory } = useMutation({
    mutationFn: () => restoreDeletedStory(services, story),
  });
  const { mutate: closeStory } = useMutation({
    mutationFn: () => closeDeletedStory(services, story),
  });
  return { replacement, restoreStory, closeStory };
}
