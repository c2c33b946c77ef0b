// A snapshot can be a day old. This file is current, so a recovery reveals nothing that was hidden or deleted since.
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { Transaction } from '@/db/database';
import {
  applyRestrictions,
  readRestrictions,
  restrictionsSchema,
} from '@/db/repositories/restrictions';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '../app-lock/app-lock-setting';
import { readJson } from '../files/read-json';
import { writeJson } from '../files/write-json';
import { IS_SYSTEM_INDEX_ENABLED } from '../search/system-index';
import {
  getDatabasePath,
  PRIVACY_FILE_NAME,
  type FileServices,
} from './database-files';
import { applyDeletions, deletionsSchema, readDeletions } from './deletions';
import { isRecovering, RECOVERY_STEP } from './recovery-step';
import type { SnapshotServices } from './snapshots';

const privacyStateSchema = restrictionsSchema.extend({
  ...deletionsSchema.shape,
  isAppLockEnabled: z.boolean(),
  isSystemIndexEnabled: z.boolean(),
});

export async function updatePrivacyFile(
  services: SnapshotServices,
): Promise<void> {
  const state = await services.database.read(async connection => {
    // A recovery still needs the lost database's state.
    if (isRecovering(await readSetting(connection, RECOVERY_STEP))) return null;
    return {
      ...(await readRestrictions(connection)),
      ...(await readDeletions(connection)),
      isAppLockEnabled: await readSetting(connection, IS_APP_LOCK_ENABLED),
      isSystemIndexEnabled: await readSetting(
        connection,
        IS_SYSTEM_INDEX_ENABLED,
      ),
    };
  });
  if (!state || isEqual(state, await readPrivacyFile(services))) return;
  const path = getDatabasePath(services, PRIVACY_FILE_NAME);
  await writeJson(services.fileSystem, path, state);
}

/** Only ever hides more: the file can be a second older than the settings. */
export async function applyPrivacyFile(
  services: FileServices,
  transaction: Transaction,
): Promise<void> {
  const state = await readPrivacyFile(services);
  if (!state) return;
  await applyRestrictions(transaction, state);
  await applyDeletions(transaction, state);
  if (state.isAppLockEnabled) {
    await writeSetting(transaction, IS_APP_LOCK_ENABLED, true);
  }
  if (!state.isSystemIndexEnabled) {
    await writeSetting(transaction, IS_SYSTEM_INDEX_ENABLED, false);
  }
}

export function readPrivacyFile(
  services: FileServices,
): Promise<z.infer<typeof privacyStateSchema> | null> {
  const path = getDatabasePath(services, PRIVACY_FILE_NAME);
  return readJson(services.fileSystem, path, privacyStateSchema);
}
