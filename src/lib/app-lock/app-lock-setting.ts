import { z } from 'zod';
import { writeSetting, type Setting } from '@/db/repositories/settings';
import { UserFacingError } from '@/domain/errors';
import type { AppServices } from '../app-services';

export const IS_APP_LOCK_ENABLED: Setting<boolean> = {
  key: 'isAppLockEnabled',
  get schema() {
    return z.boolean();
  },
  defaultValue: false,
};

/** Verifies the owner first: only they may remove the lock, or set one that they can open. */
export async function setAppLockEnabled(
  { database, deviceLock }: Pick<AppServices, 'database' | 'deviceLock'>,
  isEnabled: boolean,
): Promise<void> {
  const verification = await deviceLock.verifyOwner(
    isEnabled ? 'Turn on the lock' : 'Turn off the lock',
  );
  if (verification === 'notVerified') return;
  if (verification === 'noPasscode' && isEnabled) {
    throw new UserFacingError(
      'the device has no passcode',
      'Heartwood uses your phone’s own lock. Set a passcode in your phone’s settings first.',
    );
  }
  await database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, isEnabled),
  );
}
