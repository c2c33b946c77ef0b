import type { UseMutationResult } from '@tanstack/react-query';
import {
  listStorySummaries,
  type StorySummary,
} from '@/db/repositories/stories';
import { moments, stories } from '@/db/schema/records';
import { RETENTION_DAYS } from '@/domain/record';
import type { Story } from '@/domain/story';
import { createStory } from '@/lib/stories/create-story';
import {
  deleteStory,
  renameStory,
  switchStory,
} from '@/lib/stories/manage-stories';
import { confirmAction } from '@/stores/confirmation-store';
import { showNotice } from '@/stores/notices';
import { useHasCloud } from '../sync/use-sync';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useStorySummaries(): StorySummary[] | undefined {
  return useDatabaseQuery({
    key: ['storySummaries'],
    tables: [stories, moments],
    read: listStorySummaries,
  }).data;
}

/** The new story opens, which replaces the screen that asked for it. */
export function useCreateStory(): UseMutationResult<Story, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (name: string) => createStory(services, name),
  });
}

/** The story opens, which replaces the screen that asked for it. */
export function useSwitchStory(): (storyId: string) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (storyId: string) => switchStory(services, storyId),
  }).mutate;
}

export function useRenameStory(
  storyId: string,
  onRenamed: () => void,
): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (name: string) => renameStory(services, storyId, name),
    onSuccess: onRenamed,
  });
}

/** Asks first. */
export function useDeleteStory(): (story: Story) => void {
  const services = useServices();
  const scope = useHasCloud() ? ', on every phone that shares your cloud' : '';
  return useMutation({
    mutationFn: async ({ id, name }: Story) => {
      const isConfirmed = await confirmAction({
        title: `Delete “${name}”?`,
        message: `Its moments, photos and family tree go with it${scope}. You can bring it back from Recently deleted for ${RETENTION_DAYS} days.`,
        confirmLabel: 'Delete story',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteStory(services, id);
      showNotice(`“${name}” is in Recently deleted.`);
    },
  }).mutate;
}
