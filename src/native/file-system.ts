import { clamp } from 'es-toolkit';
import NativeFiles from 'heartwood-native/src/NativeFiles';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { AssetReader, FileInfo, FileSystem } from '@/services/file-system';
import { fileInfoSchema } from './file-info-schema';
import { toFileUri } from './file-uris';
import { createCodedError, rethrowStorageError } from './storage-errors';

const { fs } = BlobUtil;

/** A native call holds its bytes several times over, and Android's Java heap is small. */
const SLICE_BYTE_COUNT = 4 * 1024 * 1024;

export const fileSystem: FileSystem = {
  documentsDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  toUri: toFileUri,
  getFileInfo: async path =>
    (await fs.exists(path)) ? fileInfoSchema.parse(await fs.stat(path)) : null,
  listDirectory,
  createDirectory: path =>
    NativeFiles.createDirectory(path).catch(rethrowStorageError),
  readBytes: path => readRange(path, 0, Infinity),
  readRange,
  writeBytes: (path, bytes) => writeSlices(path, bytes, 'writeFile'),
  appendBytes: (path, bytes) => writeSlices(path, bytes, 'appendFile'),
  appendFile: (path, sourcePath, sourceOffset) =>
    NativeFiles.appendFile(path, sourcePath, sourceOffset),
  copyFile: async (sourcePath, targetPath) => {
    await clearTarget(sourcePath, targetPath);
    await fs.cp(sourcePath, targetPath).catch(rethrowStorageError);
  },
  moveFile: async (sourcePath, targetPath) => {
    await clearTarget(sourcePath, targetPath);
    await fs.mv(sourcePath, targetPath);
  },
  deletePath,
  computeSha256: path => fs.hash(path, 'sha256'),
  getFreeByteCount: () => NativeFiles.getFreeByteCount(),
};

export const assetReader: AssetReader = {
  async readAsset(name) {
    // On iOS, fs.asset looks only at the top level of the bundle.
    const path =
      Platform.OS === 'ios'
        ? `${fs.dirs.MainBundleDir}/assets/${name}`
        : fs.asset(name);
    return toByteArray(z.string().parse(await fs.readFile(path, 'base64')));
  },
};

/** Returns an unused path in the cache directory. The caller deletes the file. */
export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${createUuid()}`;
}

async function listDirectory(path: string): Promise<FileInfo[]> {
  if (!(await fs.exists(path))) return [];
  // Android lists null for a file that is deleted during the listing.
  const entries = z
    .array(fileInfoSchema.nullable())
    .parse(await fs.lstat(path));
  return entries.filter(entry => entry !== null);
}

async function readRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  await assertPathExists(path);
  const { size } = fileInfoSchema.parse(await fs.stat(path));
  const bytes = new Uint8Array(clamp(size - offset, 0, length));
  let byteCount = 0;
  while (byteCount < bytes.length) {
    const sliceLength = Math.min(SLICE_BYTE_COUNT, bytes.length - byteCount);
    const slice = toByteArray(
      await NativeFiles.readRange(path, offset + byteCount, sliceLength),
    );
    // The file has become shorter since `size` was read.
    if (slice.length === 0) return bytes.subarray(0, byteCount);
    bytes.set(slice, byteCount);
    byteCount += slice.length;
  }
  return bytes;
}

/** The first slice is written even when it is empty, which creates the file. */
async function writeSlices(
  path: string,
  bytes: Uint8Array,
  firstMethod: 'writeFile' | 'appendFile',
): Promise<void> {
  let start = 0;
  do {
    const method = start === 0 ? firstMethod : 'appendFile';
    const base64 = fromByteArray(
      bytes.subarray(start, start + SLICE_BYTE_COUNT),
    );
    await fs[method](path, base64, 'base64').catch(rethrowStorageError);
    start += SLICE_BYTE_COUNT;
  } while (start < bytes.length);
}

async function assertPathExists(path: string): Promise<void> {
  if (await fs.exists(path)) return;
  throw createCodedError('ENOENT', `path ${path} does not exist`);
}

/** On iOS, cp and mv reject an existing target. */
async function clearTarget(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await assertPathExists(sourcePath);
  await deletePath(targetPath);
}

async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // On Android, unlink rejects a missing path.
    if (await fs.exists(path)) throw error;
  }
}
