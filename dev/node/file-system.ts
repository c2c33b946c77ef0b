import { createHash } from 'node:crypto';
import { createReadStream, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit';
import { getErrorCode } from '@/domain/errors';
import type { FileInfo, FileSystem } from '@/services/file-system';
import { DEVICE_DIRECTORIES } from '../device-directories';

/** Maps a path of the device onto the host. No path can leave `rootDirectory`. */
export function resolveDevicePath(
  rootDirectory: string,
  devicePath: string,
): string {
  return path.join(rootDirectory, path.normalize(`/${devicePath}`));
}

/** A phone's file system, kept inside `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolve = (devicePath: string): string =>
    resolveDevicePath(rootDirectory, devicePath);
  for (const directory of Object.values(DEVICE_DIRECTORIES)) {
    mkdirSync(resolve(directory), { recursive: true });
  }

  return {
    ...DEVICE_DIRECTORIES,
    toUri: filePath => pathToFileURL(resolve(filePath)).href,
    getFileInfo: filePath => getFileInfo(resolve(filePath)),
    listDirectory: directory => listDirectory(resolve(directory)),
    createDirectory: async directory => {
      await fs.mkdir(resolve(directory), { recursive: true });
    },
    readBytes: async filePath => {
      const { buffer, byteOffset, length } = await fs.readFile(
        resolve(filePath),
      );
      return new Uint8Array(buffer, byteOffset, length);
    },
    readRange: (filePath, offset, length) =>
      readRange(resolve(filePath), offset, length),
    writeBytes: (filePath, bytes) => fs.writeFile(resolve(filePath), bytes),
    appendBytes: (filePath, bytes) => fs.appendFile(resolve(filePath), bytes),
    appendFile: (filePath, source, sourceOffset) =>
      appendFile(resolve(filePath), resolve(source), sourceOffset),
    copyFile: (source, target) => fs.copyFile(resolve(source), resolve(target)),
    moveFile: (source, target) => fs.rename(resolve(source), resolve(target)),
    deletePath: filePath =>
      fs.rm(resolve(filePath), { recursive: true, force: true }),
    computeSha256: async filePath => {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolve(filePath)), hash);
      return hash.digest('hex');
    },
    getFreeByteCount: async () => {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}

async function getFileInfo(hostPath: string): Promise<FileInfo | null> {
  try {
    const stats = await fs.stat(hostPath);
    return {
      name: path.basename(hostPath),
      size: stats.size,
      modifiedAt: stats.mtimeMs,
      isDirectory: stats.isDirectory(),
    };
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return null;
    throw error;
  }
}

async function listDirectory(hostPath: string): Promise<FileInfo[]> {
  if (!(await getFileInfo(hostPath))) return [];
  const names = await fs.readdir(hostPath);
  const entries = [];
  // Thousands of stats at once would stall the event loop and raise peak memory.
  for (const batch of chunk(names, 64)) {
    const hostPaths = batch.map(name => path.join(hostPath, name));
    entries.push(...(await Promise.all(hostPaths.map(getFileInfo))));
  }
  return entries.filter(entry => entry !== null);
}

async function readRange(
  hostPath: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const file = await fs.open(hostPath);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** Node has no file-to-file append. One shared buffer keeps the copy free of garbage. */
const copyBuffer = new Uint8Array(2 * 1024 * 1024);
const copyMutex = new Mutex();

function appendFile(
  hostPath: string,
  sourceHostPath: string,
  sourceOffset: number,
): Promise<void> {
  return copyMutex.runExclusive(async () => {
    const source = await fs.open(sourceHostPath);
    try {
      for (let position = sourceOffset; ; position += copyBuffer.length) {
        const { bytesRead } = await source.read(copyBuffer, { position });
        await fs.appendFile(hostPath, copyBuffer.subarray(0, bytesRead));
        if (bytesRead < copyBuffer.length) return;
      }
    } finally {
      await source.close();
    }
  });
}
