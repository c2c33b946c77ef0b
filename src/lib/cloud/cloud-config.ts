import { z } from 'zod';
import type { Connection, Transaction } from '@/db/database';
import { markDownloadingAttachmentsMissing } from '@/db/repositories/attachments';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { timestampSchema } from '@/domain/record';
import type { AppServices } from '../app-services';
import { CloudError } from '../sync/cloud-error';
import type { ServerAccount } from './server-account';

const cloudConfigSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  // accountId is null until the phone is first seen signed in.
  z.object({ kind: z.literal('icloud'), accountId: z.string().nullable() }),
  z.object({ kind: z.literal('server'), serverUrl: z.string() }),
]);
export type CloudConfig = z.infer<typeof cloudConfigSchema>;

export type CloudServices = Pick<
  AppServices,
  'database' | 'fileSystem' | 'iCloudDrive' | 'secureStorage'
>;

const CLOUD_CONFIG: Setting<CloudConfig | null> = {
  key: 'cloudConfig',
  schema: cloudConfigSchema,
  defaultValue: null,
};

/** When this device last finished a sync pass with the chosen cloud. */
export const LAST_SYNC_AT: Setting<number | null> = {
  key: 'lastSyncAt',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

const PHRASE_SECRET_NAME = 'recoveryPhrase';

/** Until the user chooses, the cloud is iCloud where the platform has it. */
export async function readCloudConfig(
  connection: Connection,
  { iCloudDrive }: Pick<AppServices, 'iCloudDrive'>,
): Promise<CloudConfig> {
  const defaultConfig: CloudConfig = iCloudDrive
    ? { kind: 'icloud', accountId: null }
    : { kind: 'none' };
  return (await readSetting(connection, CLOUD_CONFIG)) ?? defaultConfig;
}

/** Also accepts the phone's current iCloud account as the one to upload to. */
export async function connectICloud(services: CloudServices): Promise<void> {
  const accountId = (await services.iCloudDrive?.getAccountId()) ?? null;
  await services.database.write(transaction =>
    writeCloudConfig(transaction, { kind: 'icloud', accountId }),
  );
}

export async function switchToICloud(services: CloudServices): Promise<void> {
  await connectICloud(services);
  await services.secureStorage.deleteSecret(PHRASE_SECRET_NAME);
}

export async function connectServer(
  { database, secureStorage }: CloudServices,
  { serverUrl, phrase }: ServerAccount,
): Promise<void> {
  await secureStorage.writeSecret(PHRASE_SECRET_NAME, phrase);
  await database.write(transaction =>
    writeCloudConfig(transaction, { kind: 'server', serverUrl }),
  );
}

/** Changes nothing in the cloud, and keeps every record and file on the device. */
export async function disconnectCloud({
  database,
  secureStorage,
}: CloudServices): Promise<void> {
  await database.write(async transaction => {
    await writeCloudConfig(transaction, { kind: 'none' });
    await markDownloadingAttachmentsMissing(transaction);
  });
  await secureStorage.deleteSecret(PHRASE_SECRET_NAME);
}

export async function readServerAccount(
  { secureStorage }: Pick<AppServices, 'secureStorage'>,
  serverUrl: string,
): Promise<ServerAccount> {
  const phrase = await secureStorage.readSecret(PHRASE_SECRET_NAME);
  // A phone restored from a system backup has the database without the secret.
  if (phrase === null)
    throw new CloudError('signedOut', 'phrase is not stored');
  return { serverUrl, phrase };
}

/** Whether the phone holds a phrase other than `phrase`, which connecting would overwrite. */
export async function hasOtherPhrase(
  { secureStorage }: Pick<AppServices, 'secureStorage'>,
  phrase: string,
): Promise<boolean> {
  const storedPhrase = await secureStorage.readSecret(PHRASE_SECRET_NAME);
  return storedPhrase !== null && storedPhrase !== phrase;
}

async function writeCloudConfig(
  transaction: Transaction,
  config: CloudConfig,
): Promise<void> {
  await writeSetting(transaction, CLOUD_CONFIG, config);
  await writeSetting(transaction, LAST_SYNC_AT, null);
}
