import type { CloudStore } from '@/services/cloud';
import { CloudError } from '../sync/cloud-error';
import {
  connectICloud,
  readCloudConfig,
  readServerAccount,
  type CloudServices,
} from './cloud-config';
import { createICloudStore } from './icloud-store';
import { createServerStore } from './server-store';

/** Returns the store of the chosen cloud, or null when there is none. */
export async function createCloudStore(
  services: CloudServices,
): Promise<CloudStore | null> {
  const { database, fileSystem, iCloudDrive } = services;
  const config = await database.read(connection =>
    readCloudConfig(connection, services),
  );
  if (config.kind === 'server') {
    const { serverUrl, phrase } = await readServerAccount(
      services,
      config.serverUrl,
    );
    return createServerStore(serverUrl, phrase);
  }
  if (config.kind === 'none' || !iCloudDrive) return null;
  if (config.accountId !== null) {
    return createICloudStore(iCloudDrive, fileSystem, config.accountId);
  }

  if ((await iCloudDrive.getAccountId()) === null) {
    throw new CloudError('signedOut', 'iCloud has no account');
  }
  await connectICloud(services);
  return createCloudStore(services);
}
