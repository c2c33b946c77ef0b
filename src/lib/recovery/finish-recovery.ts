import { insertPendingErasure } from '@/db/repositories/pending-erasures';
import { writeSetting } from '@/db/repositories/settings';
import { listFoundPhotos } from './found-photos';
import { readPrivacyFile } from './privacy-file';
import {
  reconcileFoundFiles,
  type ReconcileServices,
} from './reconcile-found-files';
import { RECOVERY_STEP, type RecoveryStep } from './recovery-step';

/** Call it once a story is open again. Returns the number of found photos to report. */
export async function finishRecovery(
  services: ReconcileServices,
  step: RecoveryStep,
): Promise<number> {
  // After `choosing`, the story is a new one or a restored backup.
  if (step === 'choosing' || step === 'snapshotRestored') {
    await reconcileFoundFiles(services);
  }
  const lostState = await readPrivacyFile(services);
  await services.database.write(async transaction => {
    // The set-aside files still hold what was purged just before the loss.
    if (lostState?.purgedIds.length) await insertPendingErasure(transaction);
    await writeSetting(transaction, RECOVERY_STEP, 'finished');
  });
  // The cloud's rows are still arriving.
  if (step === 'cloudChosen') return 0;
  return (await listFoundPhotos(services)).length;
}
