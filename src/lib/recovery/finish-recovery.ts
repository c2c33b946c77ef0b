import { writeSetting } from '@/db/repositories/settings';
import type { AppServices } from '../app-services';
import { discardImportedOriginals, listFoundPhotos } from './found-photos';
import { RECOVERY_STEP, type RecoveryStep } from './recovery-step';

/** Call it once a story is open again. Returns the number of found photos to tell the user of. */
export async function finishRecovery(
  services: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>,
  step: RecoveryStep,
): Promise<number> {
  // From this step, the story is a new one or a restored backup.
  if (step === 'choosing') await discardImportedOriginals(services);
  await services.database.write(transaction =>
    writeSetting(transaction, RECOVERY_STEP, 'finished'),
  );
  // The cloud's rows are still arriving.
  if (step === 'cloudChosen') return 0;
  return (await listFoundPhotos(services)).length;
}
