import { createHash } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  createReadStream,
  mkdirSync,
  openSync,
  readSync,
  statSync,
} from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { chunk } from 'es-toolkit';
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
    getFileInfo: filePath =>
      runInNextTurn(() => getFileInfo(resolve(filePath))),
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
      runInNextTurn(() => readRange(resolve(filePath), offset, length)),
    writeBytes: (filePath, bytes) => fs.writeFile(resolve(filePath), bytes),
    appendBytes: (filePath, bytes) =>
      runInNextTurn(() => appendFileSync(resolve(filePath), bytes)),
    appendFile: (filePath, source, sourceOffset) =>
      runInNextTurn(() =>
        appendFile(resolve(filePath), resolve(source), sourceOffset),
      ),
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

/**
 * A phone's native call takes one turn of the event loop. With fs/promises, each
 * open, read, write and close inside `callback` would take a turn of its own.
 */
async function runInNextTurn<Result>(callback: () => Result): Promise<Result> {
  await setImmediate();
  return callback();
}

function getFileInfo(hostPath: string): FileInfo | null {
  const stats = statSync(hostPath, { throwIfNoEntry: false });
  if (!stats) return null;
  return {
    name: path.basename(hostPath),
    size: stats.size,
    modifiedAt: stats.mtimeMs,
    isDirectory: stats.isDirectory(),
  };
}

async function listDirectory(hostPath: string): Promise<FileInfo[]> {
  if (!getFileInfo(hostPath)) return [];
  const entries = [];
  // Thousands of stats in one turn would stall the event loop.
  for (const names of chunk(await fs.readdir(hostPath), 256)) {
    const hostPaths = names.map(name => path.join(hostPath, name));
    entries.push(...(await runInNextTurn(() => hostPaths.map(getFileInfo))));
  }
  return entries.filter(entry => entry !== null);
}

function readRange(
  hostPath: string,
  offset: number,
  length: number,
): Uint8Array {
  const bytes = new Uint8Array(length);
  const byteCount = withOpenFile(hostPath, 'r', file =>
    readSync(file, bytes, { position: offset }),
  );
  return bytes.subarray(0, byteCount);
}

/** Node has no file-to-file append. One shared buffer keeps the copy free of garbage. */
const copyBuffer = new Uint8Array(256 * 1024);

function appendFile(
  hostPath: string,
  sourceHostPath: string,
  sourceOffset: number,
): void {
  withOpenFile(sourceHostPath, 'r', source =>
    withOpenFile(hostPath, 'a', target => {
      for (let position = sourceOffset; ; position += copyBuffer.length) {
        const byteCount = readSync(source, copyBuffer, { position });
        appendFileSync(target, copyBuffer.subarray(0, byteCount));
        if (byteCount < copyBuffer.length) return;
      }
    }),
  );
}

function withOpenFile<Result>(
  hostPath: string,
  flags: 'r' | 'a',
  callback: (descriptor: number) => Result,
): Result {
  const descriptor = openSync(hostPath, flags);
  try {
    return callback(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
