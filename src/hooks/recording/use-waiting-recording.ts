import {
  findWaitingRecording,
  WAITING_RECORDING_TABLES,
  type WaitingRecording,
} from '@/db/repositories/recording-sessions';
import { deleteNarration } from '@/lib/narrations/edit-narration';
import { confirmAction } from '@/stores/confirmation-store';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useWaitingRecording(): WaitingRecording | null | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['waitingRecording', storyId],
    tables: WAITING_RECORDING_TABLES,
    read: connection => findWaitingRecording(connection, storyId),
  }).data;
}

/** Asks first. A narration without a moment has no page to delete it from. */
export function useDeleteWaitingRecording(): (narrationId: string) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (narrationId: string) => {
      const isConfirmed = await confirmAction({
        title: 'Delete this recording?',
        message:
          'It isn’t part of any moment yet. You can bring it back from Recently deleted.',
        confirmLabel: 'Delete recording',
        isDestructive: true,
      });
      if (isConfirmed) await deleteNarration(services, narrationId);
    },
  }).mutate;
}
