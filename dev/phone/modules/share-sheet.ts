import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Spec } from 'heartwood-native/src/NativeShareSheet';
import { z } from 'zod';
import { DEVICE_DIRECTORIES } from '../../device-directories';
import type { ShareSpec } from '../library-specs';
import {
  defineAsyncMethod,
  defineMethod,
  fileUriSchema,
  InvalidCallError,
} from '../native-method';
import type { PhoneContext } from '../phone-context';
import type { ExternalFile } from '../phone-storage';

const mimeTypeSchema = z.string().regex(/^\w+\/[\w.+-]+$/);
const shareOptionsSchema = z.union([
  z.object({ urls: z.tuple([fileUriSchema]) }),
  z.object({ message: z.string().min(1) }),
]);

/** The system's share sheet: ShareSheetModule.kt on Android, and react-native-share on iOS. */
export class FakeShareSheet {
  isCancelled = false;
  /** What the chosen recipients received. */
  readonly sharedFiles: ExternalFile[] = [];
  readonly sharedMessages: string[] = [];

  constructor(private readonly phone: PhoneContext) {}

  readonly module: Spec = {
    shareFile: defineAsyncMethod(
      // FileProvider throws for a file outside the directories of shared_file_paths.xml.
      [
        z.string().startsWith(`${DEVICE_DIRECTORIES.cacheDirectory}/`),
        mimeTypeSchema,
      ],
      filePath => this.shareFile(filePath),
    ),
  };

  /** Follows RNShare.mm. */
  readonly libraryModule: Pick<ShareSpec, 'getConstants' | 'open'> = {
    getConstants: defineMethod([], () => ({})),
    open: defineAsyncMethod(
      [z.unknown().pipe(shareOptionsSchema)],
      options => ({
        success:
          'urls' in options
            ? this.shareFile(options.urls[0])
            : this.shareMessage(options.message),
        message: '',
      }),
    ),
  };

  private shareMessage(message: string): boolean {
    if (!this.isCancelled) this.sharedMessages.push(message);
    return !this.isCancelled;
  }

  private shareFile(location: string): boolean {
    const { storage } = this.phone;
    if (!storage.getStats(location)) {
      throw new InvalidCallError(`${location} does not exist`);
    }
    if (this.isCancelled) return false;
    const hostPath = storage.getHostPath(location);
    this.sharedFiles.push({
      fileName: path.basename(hostPath),
      bytes: readFileSync(hostPath),
    });
    return true;
  }
}
