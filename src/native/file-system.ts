import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { assertFileSize } from '@/lib/files/assert-file-size';
import type { AssetReader, FileInfo, FileSystem } from '@/services/file-system';
import { toFileUri } from './file-uris';
import { rethrowStorageError } from './storage-errors';

const { fs } = BlobUtil;

// lstat returns numbers as strings, although its types say otherwise.
const fileInfoSchema = z
  .object({
    filename: z.string(),
    size: z.coerce.number(),
    lastModified: z.coerce.number(),
    type: z.string(),
  })
  .transform((stat): FileInfo => ({
    name: stat.filename,
    size: stat.size,
    modifiedAt: stat.lastModified,
    isDirectory: stat.type === 'directory',
  }));

export const fileSystem: FileSystem = {
  documentsDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  toUri: toFileUri,
  getFileInfo: async path =>
    (await fs.exists(path)) ? fileInfoSchema.parse(await fs.stat(path)) : null,
  listDirectory,
  createDirectory,
  readBytes,
  readRange,
  writeBytes: async (path, bytes) => {
    await fs
      .writeFile(path, fromByteArray(bytes), 'base64')
      .catch(rethrowStorageError);
  },
  appendBytes: async (path, bytes) => {
    await fs
      .appendFile(path, fromByteArray(bytes), 'base64')
      .catch(rethrowStorageError);
  },
  appendFile,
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
  getFreeByteCount: async () => {
    const space = await fs.df();
    return Number(space.free ?? space.internal_free);
  },
};

export const assetReader: AssetReader = {
  readAsset: name =>
    readBytes(
      // On iOS, fs.asset looks only at the top level of the bundle.
      Platform.OS === 'ios'
        ? `${fs.dirs.MainBundleDir}/assets/${name}`
        : fs.asset(name),
    ),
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

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // mkdir rejects an existing directory.
    if (!(await fs.isDir(path))) rethrowStorageError(error);
  }
}

async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(z.string().parse(await fs.readFile(path, 'base64')));
}

async function readRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const { size } = await fs.stat(path);
  const end = Math.min(size, offset + length);
  if (end <= offset) return new Uint8Array();
  if (offset === 0 && end === size) return readBytes(path);
  return withSlice(path, offset, end, readBytes);
}

/** The library reads a range only by copying it to another file. */
async function withSlice<Result>(
  path: string,
  start: number,
  end: number,
  callback: (slicePath: string) => Promise<Result>,
): Promise<Result> {
  const slicePath = createTemporaryPath();
  try {
    await fs.slice(path, slicePath, start, end).catch(rethrowStorageError);
    const { size } = await fs.stat(slicePath);
    assertFileSize(slicePath, size, end - start);
    return await callback(slicePath);
  } finally {
    await deletePath(slicePath);
  }
}

async function appendFile(
  path: string,
  sourcePath: string,
  sourceOffset: number,
): Promise<void> {
  if (sourceOffset > 0) {
    const { size } = await fs.stat(sourcePath);
    return withSlice(sourcePath, sourceOffset, size, slicePath =>
      appendFile(path, slicePath, 0),
    );
  }
  await fs.appendFile(path, sourcePath, 'uri').catch(rethrowStorageError);
}

/** On iOS, cp and mv reject an existing target. */
async function clearTarget(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  if (!(await fs.exists(sourcePath))) {
    throw Object.assign(new Error(`sourcePath ${sourcePath} does not exist`), {
      code: 'ENOENT',
    });
  }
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
