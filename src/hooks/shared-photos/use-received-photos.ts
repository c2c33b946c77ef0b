import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  receivePhotos,
  type ReceivedPhotos,
} from '@/lib/shared-photos/receive-photos';
import { enqueueShare } from '@/lib/shared-photos/share-queue';
import { showError } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useTask } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';
import { runShareImport } from './run-share-import';

interface ShareDetails {
  /** Empty when each moment takes its own date as its title. */
  title: string;
  categoryId: string | null;
}

/** Starts at once. The files live until the screen closes. */
export function useReceivedPhotos(
  photoIds: string[],
): ReturnType<typeof useTask<string[], ReceivedPhotos>> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const task = useTask((ids: string[], options) =>
    receivePhotos(services, { storyId, photoIds: ids }, options),
  );
  const { mutate } = task;
  useEffect(() => mutate(photoIds), [mutate, photoIds]);
  useTemporaryPath(task.data?.directory);
  return task;
}

/** Succeeds once the share is safely queued. The import then runs in the background. */
export function useSaveShare({
  moments,
}: ReceivedPhotos): UseMutationResult<void, Error, ShareDetails> {
  const services = useServices();
  const story = useActiveStory();
  return useMutation({
    mutationFn: ({ title, categoryId }: ShareDetails) =>
      enqueueShare(
        services,
        {
          storyId: story.id,
          categoryId: categoryId ?? undefined,
          title: title || undefined,
        },
        moments.flatMap(({ files }) => files.map(({ path }) => path)),
      ),
    onSuccess: () => void runShareImport(services).catch(showError),
  });
}
