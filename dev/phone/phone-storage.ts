import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync, type Stats } from 'node:fs';
import path from 'node:path';
import { DEVICE_DIRECTORIES } from '../device-directories';
import { resolveDevicePath } from '../node/file-system';
import { PROJECT_DIRECTORY } from '../project-directory';
import { NativeError } from './native-method';

export const MAIN_BUNDLE_DIRECTORY = '/Heartwood.app';
export const APP_GROUP_DIRECTORY = '/app-group';
/** One call holds its bytes several times over on Android's Java heap, which is about 200 MB. */
export const MAX_TRANSFER_BYTE_COUNT = 16 * 1024 * 1024;

const CONTENT_URI_PREFIX = 'content://app.provider/';
const EXTERNAL_DIRECTORY = '/external';
const ASSET_PREFIX_PATTERN = new RegExp(
  `^(bundle-assets://|${MAIN_BUNDLE_DIRECTORY}/assets/)`,
);

/** A file that another app hands to this one, or receives from it. */
export interface ExternalFile {
  fileName: string;
  bytes: Uint8Array;
}

/** The phone's disk. It has the layout of dev/node's devices, so their seeds work on it. */
export class PhoneStorage {
  /** At 0, every write fails as its native method fails on a full disk. */
  freeByteCount = 50e9;
  /** What iOS frees on demand, beyond `freeByteCount`. */
  purgeableByteCount = 0;

  constructor(readonly rootDirectory: string) {
    for (const directory of [
      ...Object.values(DEVICE_DIRECTORIES),
      APP_GROUP_DIRECTORY,
      EXTERNAL_DIRECTORY,
    ]) {
      mkdirSync(this.getHostPath(directory), { recursive: true });
    }
  }

  get isFull(): boolean {
    return this.freeByteCount === 0;
  }

  /** Throws what this project's own modules report for a full disk. */
  assertFreeSpace(): void {
    if (this.isFull) throw new NativeError('ENOSPC', 'No space left on device');
  }

  /** `location` is a path, a file URI, a content URI or a bundled asset. */
  getHostPath(location: string): string {
    if (ASSET_PREFIX_PATTERN.test(location)) {
      return resolveDevicePath(
        path.join(PROJECT_DIRECTORY, 'assets'),
        location.replace(ASSET_PREFIX_PATTERN, ''),
      );
    }
    const devicePath = location.startsWith('file://')
      ? decodeURIComponent(new URL(location).pathname)
      : location.replace(CONTENT_URI_PREFIX, `${EXTERNAL_DIRECTORY}/`);
    return resolveDevicePath(this.rootDirectory, devicePath);
  }

  getStats(location: string): Stats | undefined {
    return statSync(this.getHostPath(location), { throwIfNoEntry: false });
  }

  /** Stores `bytes` outside the app's directories, and returns their content URI. */
  addContent(bytes: Uint8Array): string {
    const uri = CONTENT_URI_PREFIX + randomUUID();
    writeFileSync(this.getHostPath(uri), bytes);
    return uri;
  }
}
