import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  receivePhotos,
  type ReceivedPhotos,
  type ShareSource,
} from '@/lib/shared-photos/receive-photos';
import {
  deleteQueuedShare,
  enqueueShare,
  writeReview,
  type QueuedShare,
} from '@/lib/shared-photos/share-queue';
import { showError } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';
import { runShareImport } from './run-share-import';

interface ShareDetails {
  /** Empty when each moment takes its own date as its title. */
  title: string;
  categoryId: string | null;
}

/** Starts at once. The files are deleted when the screen closes. */
export function useReceivedPhotos(
  source: ShareSource,
): Task<ShareSource, ReceivedPhotos> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const task = useTask((input: ShareSource, options) =>
    receivePhotos(services, { ...input, storyId }, options),
  );
  const { mutate } = task;
  useEffect(() => mutate(source), [mutate, source]);
  useTemporaryPath(task.data?.directory);
  return task;
}

/** Succeeds once the share is queued and confirmed. The import then runs in the background. */
export function useSaveShare(
  { moments }: ReceivedPhotos,
  queuedShare: QueuedShare | undefined,
): UseMutationResult<void, Error, ShareDetails> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: (form: ShareDetails) => {
      const details = {
        categoryId: form.categoryId ?? undefined,
        title: form.title || undefined,
      };
      if (queuedShare) {
        return writeReview(services.fileSystem, queuedShare.directory, {
          ...details,
          status: 'confirmed',
        });
      }
      const files = moments.flatMap(moment => moment.files);
      return enqueueShare(services, { ...details, storyId }, files);
    },
    onSuccess: () => void runShareImport(services).catch(showError),
  });
}

export function useDiscardShare(
  share: QueuedShare,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => deleteQueuedShare(services.fileSystem, share),
    onSuccess: () => void runShareImport(services).catch(showError),
  });
}
