import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { settings } from '@/db/schema/device';
import type { ScanSession } from '@/domain/prints/scan-session';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Returns undefined until the session is read. */
export function useScanSession(): ScanSession | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['scanSession', storyId],
    tables: [settings],
    read: connection => readScanSession(connection, storyId),
  }).data;
}

export function useUpdateScanSession(): (
  update: (session: ScanSession) => ScanSession,
) => Promise<void> {
  const { database } = useServices();
  const { id: storyId } = useActiveStory();
  return update =>
    database.write(transaction =>
      updateScanSession(transaction, storyId, update),
    );
}
