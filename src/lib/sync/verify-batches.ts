import { applyBatches, listAppliedKeys } from './pull-batches';
import { SyncSession, type SyncContext } from './sync-session';

/** Merges the applied batches again, which repairs each damaged row that they hold. */
export async function verifyBatches(
  context: SyncContext,
): Promise<{ hasDamagedBatch: boolean }> {
  // In the pass's own session an unreadable batch would count as unlisted, and compaction would not delete it.
  const session = new SyncSession(context.session.store, context.clock);
  await applyBatches({ ...context, session }, await listAppliedKeys(context));
  return {
    hasDamagedBatch:
      session.unreadableKeys.size + session.partlyReadKeys.size > 0,
  };
}
