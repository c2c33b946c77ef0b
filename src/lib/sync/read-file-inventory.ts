import { getAttachmentDirectory } from '../photos/photo-files';
import { verifyLocalFile } from './copy-attachment-file';
import { getRepairRequestKey, ATTACHMENT_PREFIX } from './object-keys';
import type { FileInventory, FileTransfer } from './plan-file-transfers';
import type { SyncContext } from './sync-session';

export async function readFileInventory(
  context: SyncContext,
  files: FileTransfer[],
  cloudKeys: Set<string>,
): Promise<FileInventory> {
  const inventory = {
    cloudKeys,
    localFileNames: await listLocalFileNames(context, files),
  };
  if (!context.shouldVerify) return inventory;
  for (const file of files) {
    if (inventory.localFileNames.has(file.fileName)) {
      await verifyLocalFile(context, file, inventory);
    }
  }
  return inventory;
}

/** An unreadable object counts again once its repair request is gone. */
export async function listCloudKeys({
  session,
}: SyncContext): Promise<Set<string>> {
  const keys = await session.listKeys(ATTACHMENT_PREFIX);
  for (const key of session.unreadableKeys) {
    if (
      key.startsWith(ATTACHMENT_PREFIX) &&
      !keys.has(getRepairRequestKey(key))
    ) {
      session.unreadableKeys.delete(key);
      keys.add(key);
    }
  }
  return keys;
}

/** Hashing every file in each pass would be slow, so this compares sizes only. */
async function listLocalFileNames(
  { fileSystem, session }: SyncContext,
  files: FileTransfer[],
): Promise<Set<string>> {
  const directory = getAttachmentDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  const entries = await fileSystem.listDirectory(directory);
  const byteCounts = new Map(entries.map(({ name, size }) => [name, size]));
  const localFiles = files.filter(({ checksum, fileName }) => {
    const byteCount = byteCounts.get(fileName);
    return (
      byteCount !== undefined &&
      byteCount === (checksum?.byteCount ?? byteCount) &&
      !session.damagedFileNames.has(fileName)
    );
  });
  return new Set(localFiles.map(({ fileName }) => fileName));
}
