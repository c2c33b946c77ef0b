import { z } from 'zod';
import type { Setting } from '@/db/repositories/settings';

const RECOVERY_STEPS = [
  /** The database is new. Sync is paused, so that no story arrives before the user has chosen. */
  'choosing',
  'cloudChosen',
  'photosChosen',
  'snapshotRestored',
  /** A story is open again. Photos without a row may remain. */
  'finished',
] as const;
export type RecoveryStep = (typeof RECOVERY_STEPS)[number];

/** Null on a device that has never lost its database. */
export const RECOVERY_STEP: Setting<RecoveryStep | null> = {
  key: 'recoveryStep',
  get schema() {
    return z.enum(RECOVERY_STEPS).nullable();
  },
  defaultValue: null,
};

export function isRecovering(
  step: RecoveryStep | null,
): step is Exclude<RecoveryStep, 'finished'> {
  return step !== null && step !== 'finished';
}
