import { z } from 'zod';
import { DEVICE_DIRECTORIES } from '../../device-directories';
import {
  createCallbackSchema,
  defineAsyncMethod,
  defineMethod,
  EVENT_EMITTER_METHODS,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';
import {
  APP_GROUP_DIRECTORY,
  MAIN_BUNDLE_DIRECTORY,
  MAX_TRANSFER_BYTE_COUNT,
} from '../phone-storage';
import { BlobUtilFiles } from './blob-util-files';

const APP_GROUP = 'group.app.heartwood';

const sourceSchema = z.string().regex(/^(\/|content:\/\/|bundle-assets:\/\/)/);
const callbackSchema = createCallbackSchema<unknown[]>();

/** The methods of NativeBlobUtils.js, a Flow specification, that the adapters call. */
export function createBlobUtilModule(phone: PhoneContext): object {
  const files = new BlobUtilFiles(phone);
  const { platform, storage } = phone;
  return {
    ...EVENT_EMITTER_METHODS,
    getConstants: defineMethod([], () => ({
      DocumentDir: DEVICE_DIRECTORIES.documentsDirectory,
      CacheDir: DEVICE_DIRECTORIES.cacheDirectory,
      MainBundleDir: MAIN_BUNDLE_DIRECTORY,
    })),
    // Android never settles this promise.
    ...(platform === 'ios' && {
      pathForAppGroup: defineAsyncMethod([z.string()], groupName => {
        if (groupName === APP_GROUP) return APP_GROUP_DIRECTORY;
        throw new NativeError(
          'EUNSPECIFIED',
          'could not find path for app group',
        );
      }),
    }),
    exists: defineMethod([sourceSchema, callbackSchema], (path, callback) => {
      const stats = storage.getStats(path);
      callback(stats !== undefined, stats?.isDirectory() ?? false);
    }),
    stat: defineMethod([sourceSchema, callbackSchema], (path, callback) =>
      reportOutcome(callback, () => files.describePath(path)),
    ),
    lstat: defineMethod([pathSchema, callbackSchema], (path, callback) =>
      reportOutcome(callback, () => files.listDirectory(path)),
    ),
    unlink: defineMethod([pathSchema, callbackSchema], (path, callback) =>
      reportOutcome(callback, () => files.deletePath(path)),
    ),
    cp: defineMethod(
      [sourceSchema, pathSchema, callbackSchema],
      (source, target, callback) =>
        reportOutcome(callback, () => files.copyFile(source, target)),
    ),
    mv: defineMethod(
      [pathSchema, pathSchema, callbackSchema],
      (source, target, callback) =>
        reportOutcome(callback, () => files.movePath(source, target)),
    ),
    // Only the benchmark's baseline bundle calls df and mkdir.
    df: defineMethod([callbackSchema], callback =>
      reportOutcome(callback, () =>
        platform === 'ios'
          ? { free: storage.freeByteCount }
          : { internal_free: String(storage.freeByteCount) },
      ),
    ),
    mkdir: defineAsyncMethod([pathSchema], path => files.createDirectory(path)),
    readFile: defineAsyncMethod(
      [sourceSchema, z.enum(['base64', 'utf8']), z.literal(false)],
      (path, encoding) => files.readFile(path).toString(encoding),
    ),
    writeFile: defineAsyncMethod(
      [
        pathSchema,
        z.enum(['base64', 'utf8']),
        z.string().max(MAX_TRANSFER_BYTE_COUNT),
        z.literal(false),
        z.boolean(),
      ],
      (path, encoding, data, _isTransformed, isAppend) =>
        files.writeBytes(path, Buffer.from(data, encoding), isAppend),
    ),
    hash: defineAsyncMethod(
      [sourceSchema, z.enum(['md5', 'sha1', 'sha256', 'sha512'])],
      (path, algorithm) => files.computeHash(path, algorithm),
    ),
  };
}

/** A callback receives the message of a failure, without its code. */
function reportOutcome(
  callback: (...args: unknown[]) => void,
  operation: () => unknown,
): void {
  try {
    callback(null, operation());
  } catch (error) {
    if (!(error instanceof NativeError)) throw error;
    callback(error.message);
  }
}
