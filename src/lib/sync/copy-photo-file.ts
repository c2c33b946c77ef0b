// Each direction checks the file against its checksum, so damage never spreads.
import { hasDamagedRow } from '@/db/damaged-rows';
import { clearAppliedBatches } from '@/db/repositories/applied-batches';
import { isPhotoFileIntact } from '../photos/photo-checksums';
import { getPhotoPath } from '../photos/photo-files';
import { CloudError } from './cloud-error';
import { getRepairRequestKey } from './object-keys';
import type { PhotoInventory, PhotoTransfer } from './plan-photo-transfers';
import type { SyncContext } from './sync-session';

const REPAIR_REQUEST_BYTES = Uint8Array.of(1);

/** Removes a damaged or absent file from `inventory`. The file stays until a good copy replaces it. */
export async function verifyLocalFile(
  { fileSystem, session }: SyncContext,
  { photo, size, fileName }: PhotoTransfer,
  inventory: PhotoInventory,
): Promise<boolean> {
  const path = getPhotoPath(fileSystem, photo.id, size);
  const checksum = photo.checksums?.[size];
  if (await isPhotoFileIntact(fileSystem, path, checksum)) return true;
  session.damagedFileNames.add(fileName);
  inventory.localFileNames.delete(fileName);
  return false;
}

export async function uploadPhotoFile(
  context: SyncContext,
  transfer: PhotoTransfer,
  inventory: PhotoInventory,
): Promise<void> {
  const { fileSystem, session } = context;
  const { photo, size, key } = transfer;
  if (!(await verifyLocalFile(context, transfer, inventory))) return;
  const path = getPhotoPath(fileSystem, photo.id, size);
  const bytes = await fileSystem.readBytes(path);
  // The first write of a key wins, so a damaged object has to go first.
  if (inventory.cloudKeys.has(key)) await session.deleteObject(key);
  await session.writeObject(key, bytes);
  await deleteRepairRequest(context, key, inventory);
}

export async function downloadPhotoFile(
  context: SyncContext,
  transfer: PhotoTransfer,
  inventory: PhotoInventory,
): Promise<void> {
  const { fileSystem, session, onPhotoDownloaded } = context;
  const { photo, size, key, fileName } = transfer;
  const temporaryPath = await session.readObject(key, bytes =>
    writeVerifiedCopy(context, transfer, bytes),
  );
  if (!temporaryPath) {
    inventory.cloudKeys.delete(key);
    if (session.unreadableKeys.has(key)) await requestRepair(context, transfer);
    return;
  }
  // Moved into place whole, so that a crash leaves no truncated photo.
  const path = getPhotoPath(fileSystem, photo.id, size);
  await fileSystem.moveFile(temporaryPath, path);
  session.damagedFileNames.delete(fileName);
  inventory.localFileNames.add(fileName);
  onPhotoDownloaded?.(photo.id, size);
  await deleteRepairRequest(context, key, inventory);
}

/** Returns the path of the copy. */
async function writeVerifiedCopy(
  { fileSystem }: SyncContext,
  { photo, size, key, fileName }: PhotoTransfer,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/${fileName}.download`;
  await fileSystem.writeBytes(path, bytes);
  const checksum = photo.checksums?.[size];
  if (await isPhotoFileIntact(fileSystem, path, checksum)) return path;
  await fileSystem.deletePath(path);
  throw new CloudError('unreadable', `object ${key} fails its checksum`);
}

/** Only a device with an intact file may delete the object, which could be the last copy. */
async function requestRepair(
  { database, session }: SyncContext,
  { photo, key }: PhotoTransfer,
): Promise<void> {
  // An intact object fails the checksum of a damaged row, which the next pull repairs.
  if (
    await database.read(connection =>
      hasDamagedRow(connection, 'photo', photo.id),
    )
  ) {
    await database.write(clearAppliedBatches);
  } else {
    await session.writeObject(getRepairRequestKey(key), REPAIR_REQUEST_BYTES);
  }
}

async function deleteRepairRequest(
  { session }: SyncContext,
  photoKey: string,
  { cloudKeys }: PhotoInventory,
): Promise<void> {
  const requestKey = getRepairRequestKey(photoKey);
  if (cloudKeys.delete(requestKey)) await session.deleteObject(requestKey);
}
