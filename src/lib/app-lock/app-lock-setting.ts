import { z } from 'zod';
import { writeSetting, type Setting } from '@/db/repositories/settings';
import { UserFacingError } from '@/domain/errors';
import type { AppServices } from '../app-services';

export const IS_APP_LOCK_ENABLED: Setting<boolean> = {
  key: 'isAppLockEnabled',
  schema: z.boolean(),
  defaultValue: false,
};

/** Enabling verifies the owner first, so that nobody sets a lock they cannot open. */
export async function setAppLockEnabled(
  { database, deviceLock }: Pick<AppServices, 'database' | 'deviceLock'>,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    const verification = await deviceLock.verifyOwner('Turn on the lock');
    if (verification === 'noPasscode') {
      throw new UserFacingError(
        'the device has no passcode',
        'Heartwood uses your phone’s own lock. Set a passcode in your phone’s settings first.',
      );
    }
    if (verification === 'notVerified') return;
  }
  await database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, isEnabled),
  );
}
