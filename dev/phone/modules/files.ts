import * as fs from 'node:fs';
import type { Spec } from 'heartwood-native/src/NativeFiles';
import { z } from 'zod';
import { defineAsyncMethod, NativeError, pathSchema } from '../native-method';
import type { PhoneContext } from '../phone-context';
import { MAX_TRANSFER_BYTE_COUNT } from '../phone-storage';

const offsetSchema = z.int().nonnegative();

/** Follows FilesModule.swift and FilesModule.kt. */
export function createFilesModule({ platform, storage }: PhoneContext): Spec {
  function getFilePath(path: string): string {
    if (storage.getStats(path)?.isFile()) return storage.getHostPath(path);
    throw new NativeError('EUNSPECIFIED', `${path} could not be opened`);
  }

  function readRange(path: string, offset: number, length: number): string {
    const descriptor = fs.openSync(getFilePath(path), 'r');
    const buffer = Buffer.alloc(length);
    const byteCount = fs.readSync(descriptor, buffer, { position: offset });
    fs.closeSync(descriptor);
    return buffer.toString('base64', 0, byteCount);
  }

  function createDirectory(path: string): void {
    const stats = storage.getStats(path);
    if (stats?.isDirectory()) return;
    if (stats) throw new NativeError('EUNSPECIFIED', `${path} is a file`);
    // Android's FileSystemException has no ErrnoException as its cause.
    if (platform === 'android' && storage.isFull) {
      throw new NativeError('EUNSPECIFIED', `${path}: No space left on device`);
    }
    storage.assertFreeSpace();
    fs.mkdirSync(storage.getHostPath(path), { recursive: true });
  }

  return {
    readRange: defineAsyncMethod(
      [pathSchema, offsetSchema, offsetSchema.max(MAX_TRANSFER_BYTE_COUNT)],
      readRange,
    ),
    appendFile: defineAsyncMethod(
      [pathSchema, pathSchema, offsetSchema],
      (path, sourcePath, sourceOffset) => {
        const bytes = fs.readFileSync(getFilePath(sourcePath));
        storage.assertFreeSpace();
        fs.appendFileSync(getFilePath(path), bytes.subarray(sourceOffset));
      },
    ),
    createDirectory: defineAsyncMethod([pathSchema], createDirectory),
    getFreeByteCount: defineAsyncMethod(
      [],
      () =>
        storage.freeByteCount +
        (platform === 'ios' ? storage.purgeableByteCount : 0),
    ),
  };
}
