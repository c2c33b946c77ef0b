import { noop } from 'es-toolkit';
import { runSyncPass, type SyncResult } from '@/lib/sync/run-sync-pass';
import { SyncSession, type SyncContext } from '@/lib/sync/sync-session';
import type { CloudStore } from '@/services/cloud';

/** Runs one sync pass, as a freshly launched app would. */
export function syncOnce(
  device: Pick<SyncContext, 'clock' | 'database' | 'fileSystem'>,
  store: CloudStore,
  overrides?: Partial<SyncContext>,
): Promise<SyncResult> {
  return runSyncPass({
    ...device,
    session: new SyncSession(store, device.clock),
    onProgress: noop,
    shouldYield: () => false,
    ...overrides,
  });
}
