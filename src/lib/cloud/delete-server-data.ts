import { noop } from 'es-toolkit';
import type { AppServices } from '../app-services';
import { resolveFamilyConflicts } from '../family/resolve-conflicts';
import { hasReason } from '../sync/cloud-error';
import { pullBatches } from '../sync/pull-batches';
import { SyncSession } from '../sync/sync-session';
import { downloadAttachments } from '../sync/transfer-attachments';
import {
  disconnectCloud,
  readServerAccount,
  type CloudServices,
} from './cloud-config';
import { deleteServerAccount, type ServerAccount } from './server-account';
import { createServerStore } from './server-store';

type DeletionServices = CloudServices & Pick<AppServices, 'clock'>;

/** Downloads first, because the server may hold the only copy of a lost phone's records and files. */
export async function deleteServerData(
  services: DeletionServices,
  serverUrl: string,
): Promise<void> {
  const account = await readServerAccount(services, serverUrl);
  try {
    await downloadServerData(services, account);
    await deleteServerAccount(account);
  } catch (error) {
    // Another device has already deleted the account.
    if (!hasReason(error, 'signedOut')) throw error;
  }
  await disconnectCloud(services);
}

async function downloadServerData(
  services: DeletionServices,
  { serverUrl, phrase }: ServerAccount,
): Promise<void> {
  const store = await createServerStore(serverUrl, phrase);
  const context = {
    ...services,
    session: new SyncSession(store, services.clock),
    onProgress: noop,
    shouldYield: () => false,
  };
  await pullBatches(context);
  await services.database.write(resolveFamilyConflicts);
  await downloadAttachments(context);
}
