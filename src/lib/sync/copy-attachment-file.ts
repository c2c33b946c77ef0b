// Each direction checks the file against its checksum, so damage never spreads.
import { hasDamagedRow } from '@/db/damaged-rows';
import { clearAppliedBatches } from '@/db/repositories/applied-batches';
import { isFileIntact } from '../photos/photo-checksums';
import { getAttachmentPath } from '../photos/photo-files';
import { CloudError } from './cloud-error';
import { getRepairRequestKey } from './object-keys';
import type { FileInventory, FileTransfer } from './plan-file-transfers';
import type { SyncContext } from './sync-session';

const REPAIR_REQUEST_BYTES = Uint8Array.of(1);

/** Removes a damaged or absent file from `inventory`. The file stays until a good copy replaces it. */
export async function verifyLocalFile(
  { fileSystem, session }: SyncContext,
  { attachment, variant, checksum, fileName }: FileTransfer,
  inventory: FileInventory,
): Promise<boolean> {
  const path = getAttachmentPath(fileSystem, attachment.id, variant);
  if (await isFileIntact(fileSystem, path, checksum)) return true;
  session.damagedFileNames.add(fileName);
  inventory.localFileNames.delete(fileName);
  return false;
}

export async function uploadFile(
  context: SyncContext,
  transfer: FileTransfer,
  inventory: FileInventory,
): Promise<void> {
  const { fileSystem, session } = context;
  const { attachment, variant, key } = transfer;
  if (!(await verifyLocalFile(context, transfer, inventory))) return;
  const path = getAttachmentPath(fileSystem, attachment.id, variant);
  const bytes = await fileSystem.readBytes(path);
  // The first write of a key wins, so a damaged object has to go first.
  if (inventory.cloudKeys.has(key)) await session.deleteObject(key);
  await session.writeObject(key, bytes);
  await deleteRepairRequest(context, key, inventory);
}

export async function downloadFile(
  context: SyncContext,
  transfer: FileTransfer,
  inventory: FileInventory,
): Promise<void> {
  const { fileSystem, session, onFileDownloaded } = context;
  const { attachment, variant, key, fileName } = transfer;
  const temporaryPath = await session.readObject(key, bytes =>
    writeVerifiedCopy(context, transfer, bytes),
  );
  if (!temporaryPath) {
    inventory.cloudKeys.delete(key);
    if (session.unreadableKeys.has(key)) await requestRepair(context, transfer);
    return;
  }
  // Moved into place whole, so that a crash leaves no truncated file.
  const path = getAttachmentPath(fileSystem, attachment.id, variant);
  await fileSystem.moveFile(temporaryPath, path);
  session.damagedFileNames.delete(fileName);
  inventory.localFileNames.add(fileName);
  onFileDownloaded?.(fileName);
  await deleteRepairRequest(context, key, inventory);
}

/** Returns the path of the copy. */
async function writeVerifiedCopy(
  { fileSystem }: SyncContext,
  { checksum, key, fileName }: FileTransfer,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/${fileName}.download`;
  await fileSystem.writeBytes(path, bytes);
  if (await isFileIntact(fileSystem, path, checksum)) return path;
  await fileSystem.deletePath(path);
  throw new CloudError('unreadable', `object ${key} fails its checksum`);
}

/** Only a device with an intact file may delete the object, which could be the last copy. */
async function requestRepair(
  { database, session }: SyncContext,
  { attachment, key }: FileTransfer,
): Promise<void> {
  // An intact object fails the checksum of a damaged row, which the next pull repairs.
  if (
    await database.read(connection =>
      hasDamagedRow(connection, attachment.kind, attachment.id),
    )
  ) {
    await database.write(clearAppliedBatches);
  } else {
    await session.writeObject(getRepairRequestKey(key), REPAIR_REQUEST_BYTES);
  }
}

async function deleteRepairRequest(
  { session }: SyncContext,
  attachmentKey: string,
  { cloudKeys }: FileInventory,
): Promise<void> {
  const requestKey = getRepairRequestKey(attachmentKey);
  if (cloudKeys.delete(requestKey)) await session.deleteObject(requestKey);
}
