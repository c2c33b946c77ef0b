import { createHash } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  createReadStream,
  mkdirSync,
  openSync,
  readSync,
  statSync,
  writeFile,
} from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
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
      runInNextTurn(() =>
        readInto(new Uint8Array(length), resolve(filePath), offset),
      ),
    writeBytes: (filePath, bytes) => fs.writeFile(resolve(filePath), bytes),
    appendBytes: (filePath, bytes) =>
      runInNextTurn(() => appendFileSync(resolve(filePath), bytes)),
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

/** Returns the part of `buffer` that the file filled. */
function readInto(
  buffer: Uint8Array,
  hostPath: string,
  position: number,
): Uint8Array {
  const descriptor = openSync(hostPath, 'r');
  try {
    return buffer.subarray(0, readSync(descriptor, buffer, { position }));
  } finally {
    closeSync(descriptor);
  }
}

const appendToDescriptor = promisify(writeFile);

/** Node has no file-to-file append. Reusing the buffer keeps the copy free of garbage. */
const spareBuffers: Uint8Array[] = [];
const COPY_BUFFER_BYTE_COUNT = 2 * 1024 * 1024;

/** Returns while another thread writes, as the phone's native call does. */
async function appendFile(
  hostPath: string,
  sourceHostPath: string,
  sourceOffset: number,
): Promise<void> {
  const buffer = spareBuffers.pop() ?? new Uint8Array(COPY_BUFFER_BYTE_COUNT);
  const target = openSync(hostPath, 'a');
  try {
    for (let position = sourceOffset; ; position += buffer.length) {
      const bytes = readInto(buffer, sourceHostPath, position);
      await appendToDescriptor(target, bytes);
      if (bytes.length < buffer.length) return;
    }
  } finally {
    closeSync(target);
    spareBuffers.push(buffer);
  }
}
