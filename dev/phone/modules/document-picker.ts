import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { DEVICE_DIRECTORIES } from '../../device-directories';
import type { DocumentPickerSpec } from '../library-specs';
import {
  defineAsyncMethod,
  fileUriSchema,
  InvalidCallError,
  NativeError,
} from '../native-method';
import type { PhoneContext } from '../phone-context';
import type { ExternalFile } from '../phone-storage';

type PickResponse = Awaited<ReturnType<DocumentPickerSpec['pick']>>[number];

const pickOptionsSchema = z.object({ type: z.array(z.string()).min(1) });
const saveOptionsSchema = z.object({
  sourceUris: z.tuple([fileUriSchema]),
  fileName: z.string(),
  mimeType: z.string(),
  // Without it, iOS moves the source.
  copy: z.literal(true),
});
const targetSchema = z.object({ uri: z.string() });

/** Follows the Swift and Kotlin modules of @react-native-documents/picker. */
export class FakeDocumentPicker {
  /** What the user picks. With null, they cancel. */
  selection: ExternalFile | null = null;
  isSaveCancelled = false;
  readonly savedFiles: ExternalFile[] = [];

  private pendingSave: z.infer<typeof saveOptionsSchema> | null = null;

  constructor(private readonly phone: PhoneContext) {}

  readonly module: Pick<
    DocumentPickerSpec,
    'pick' | 'saveDocument' | 'writeDocuments'
  > = {
    pick: defineAsyncMethod([z.unknown().pipe(pickOptionsSchema)], () => [
      this.pickFile(),
    ]),
    // Android chooses the target here, and writes it in writeDocuments. iOS does both there.
    saveDocument: defineAsyncMethod(
      [z.unknown().pipe(saveOptionsSchema)],
      options => this.chooseTarget(options),
    ),
    writeDocuments: defineAsyncMethod(
      [z.unknown().pipe(z.union([saveOptionsSchema, targetSchema]))],
      options => [
        this.writeTarget(
          'uri' in options ? options : this.chooseTarget(options),
        ),
      ],
    ),
  };

  /** Returns the URL with which the system opens the app for a file in another app. */
  openFile({ fileName, bytes }: ExternalFile): string {
    const { platform, storage } = this.phone;
    if (platform === 'android') return storage.addContent(bytes);
    const inboxUrl = `file://${DEVICE_DIRECTORIES.documentsDirectory}/Inbox`;
    const url = `${inboxUrl}/${encodeURIComponent(fileName)}`;
    mkdirSync(storage.getHostPath(inboxUrl), { recursive: true });
    writeFileSync(storage.getHostPath(url), bytes);
    return url;
  }

  /** iOS copies the file into the app's sandbox. Android returns its content URI. */
  private pickFile(): PickResponse {
    if (!this.selection) throw createCancellationError();
    const { platform, storage } = this.phone;
    const { fileName, bytes } = this.selection;
    const uri =
      platform === 'android'
        ? storage.addContent(bytes)
        : `file://${DEVICE_DIRECTORIES.cacheDirectory}/${randomUUID()}-${encodeURIComponent(fileName)}`;
    writeFileSync(storage.getHostPath(uri), bytes);
    return {
      uri,
      name: fileName,
      size: bytes.length,
      error: null,
      type: 'application/octet-stream',
      nativeType: null,
      isVirtual: false,
      convertibleToMimeTypes: null,
      hasRequestedType: true,
    };
  }

  private chooseTarget(options: z.infer<typeof saveOptionsSchema>): {
    uri: string;
  } {
    if (this.isSaveCancelled) throw createCancellationError();
    this.pendingSave = options;
    return { uri: this.phone.storage.addContent(new Uint8Array()) };
  }

  private writeTarget({ uri }: { uri: string }): object {
    const { platform, storage } = this.phone;
    if (!this.pendingSave) throw new InvalidCallError('no target was chosen');
    const [sourceUri] = this.pendingSave.sourceUris;
    if (!storage.getStats(sourceUri)) {
      throw new InvalidCallError(`${sourceUri} does not exist`);
    }
    const hostPath = storage.getHostPath(sourceUri);
    const name =
      platform === 'ios' ? path.basename(hostPath) : this.pendingSave.fileName;
    if (storage.isFull) return { uri, name, error: 'No space left on device' };
    this.savedFiles.push({ fileName: name, bytes: readFileSync(hostPath) });
    return { uri, name, error: null };
  }
}

function createCancellationError(): NativeError {
  return new NativeError('OPERATION_CANCELED', 'user canceled the operation');
}
