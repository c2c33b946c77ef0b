import { listAppliedBatches } from '@/db/repositories/applied-batches';
import { decodeBatch } from './batch-format';
import { runConcurrently } from './run-concurrently';
import { SyncSession, type SyncContext } from './sync-session';

/** Rereads the applied batches, whose content this device holds, and returns whether one is damaged. */
export async function hasUnreadableAppliedBatch({
  clock,
  database,
  session,
}: SyncContext): Promise<boolean> {
  // In the pass's own session the batch would count as unlisted, and compaction would not delete it.
  const verificationSession = new SyncSession(session.store, clock);
  const batches = await database.read(listAppliedBatches);
  await runConcurrently(batches, async ({ key }) => {
    await verificationSession.readObject(key, decodeBatch);
  });
  return verificationSession.unreadableKeys.size > 0;
}
