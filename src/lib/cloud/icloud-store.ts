import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '@/domain/errors';
import type { CloudStore, ICloudDrive } from '@/services/cloud';
import type { FileSystem } from '@/services/file-system';
import { CloudError } from '../sync/cloud-error';
import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
  TRANSFER_TIMEOUT_MS,
} from './timeouts';

const MAX_OBJECT_BYTE_COUNT = 32 * 1024 * 1024;
const FILE_NAME_PATTERN = /^[\w-]+(\+[\w-]+)*\.object$/;

/**
 * One file for each object, in a single directory: two devices that create the
 * same subdirectory would make iCloud rename one of them.
 */
export function createICloudStore(
  drive: ICloudDrive,
  fileSystem: FileSystem,
  accountId: string,
): CloudStore {
  async function callDrive<T>(
    timeoutMs: number,
    operation: () => Promise<T>,
  ): Promise<T> {
    // The account can change between two calls of one sync pass.
    await assertAccount(drive, accountId);
    return runWithTimeout(timeoutMs, () =>
      operation().catch(rethrowDriveError),
    );
  }
  const listFiles: ICloudDrive['listFiles'] = () =>
    callDrive(REQUEST_TIMEOUT_MS, () => drive.listFiles());

  return {
    listKeys: async prefix =>
      toKeys(await listFiles()).filter(key => key.startsWith(prefix)),
    readObject: key =>
      withTemporaryPath(fileSystem, async path => {
        const isFound = await callDrive(TRANSFER_TIMEOUT_MS, () =>
          drive.downloadFile(toFileName(key), path),
        );
        return isFound ? readWithinLimit(fileSystem, path) : null;
      }),
    writeObject: (key, bytes) =>
      withTemporaryPath(fileSystem, async path => {
        await fileSystem.writeBytes(path, bytes);
        await callDrive(TRANSFER_TIMEOUT_MS, () =>
          drive.addFile(toFileName(key), path),
        );
      }),
    deleteObject: key =>
      callDrive(REQUEST_TIMEOUT_MS, () => drive.deleteFile(toFileName(key))),
    hasListingLag: true,
    getUploadQueue: async () => {
      const files = await listFiles();
      return {
        keys: toKeys(files.filter(file => !file.isUploaded)),
        isStorageFull: files.some(file => file.isOverQuota),
      };
    },
  };
}

async function assertAccount(
  drive: ICloudDrive,
  expectedAccountId: string,
): Promise<void> {
  const accountId = await drive.getAccountId();
  if (accountId === expectedAccountId) return;
  throw accountId === null
    ? new CloudError('signedOut', 'iCloud has no account')
    : new CloudError('accountChanged', 'accountId differs from the stored one');
}

function rethrowDriveError(error: unknown): never {
  if (getErrorCode(error) === 'ENOSPC') throw error;
  throw new CloudError('unreachable', `iCloud failed: ${String(error)}`);
}

function toFileName(key: string): string {
  return `${key.replace(/\//g, '+')}.object`;
}

function toKeys(files: { name: string }[]): string[] {
  return files
    .filter(({ name }) => FILE_NAME_PATTERN.test(name))
    .map(({ name }) => name.replace('.object', '').replace(/\+/g, '/'));
}

async function withTemporaryPath<T>(
  fileSystem: FileSystem,
  callback: (path: string) => Promise<T>,
): Promise<T> {
  const path = `${fileSystem.cacheDirectory}/${createUuid()}.object`;
  try {
    return await callback(path);
  } finally {
    await fileSystem.deletePath(path);
  }
}

async function readWithinLimit(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  if (size > MAX_OBJECT_BYTE_COUNT) {
    throw new CloudError(
      'unreadable',
      `size ${size} exceeds ${MAX_OBJECT_BYTE_COUNT} bytes`,
    );
  }
  return fileSystem.readBytes(path);
}
