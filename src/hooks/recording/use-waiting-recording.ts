import {
  findWaitingRecording,
  WAITING_RECORDING_TABLES,
  type WaitingRecording,
} from '@/db/repositories/recording-sessions';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

export function useWaitingRecording(): WaitingRecording | null | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['waitingRecording', storyId],
    tables: WAITING_RECORDING_TABLES,
    read: connection => findWaitingRecording(connection, storyId),
  }).data;
}
