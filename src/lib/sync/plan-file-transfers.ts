import { keyBy } from 'es-toolkit';
import type { Attachment } from '@/db/repositories/attachments';
import {
  getAttachmentFileName,
  type AttachmentStatus,
  type FileVariant,
} from '@/domain/attachment';
import type { Checksum } from '@/domain/photo-image';
import {
  getAttachmentKey,
  getRepairRequestKey,
  parseAttachmentKey,
} from './object-keys';

/** Thumbnails go first, so that the timeline fills in early. */
const TRANSFER_ORDER: FileVariant[] = ['thumbnail', 'full', 'audio'];

/** How long another device may take to upload a file before it shows as missing. */
const UPLOAD_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** One file of an attachment. */
export interface FileTransfer {
  attachment: Attachment;
  variant: FileVariant;
  checksum: Checksum | undefined;
  key: string;
  fileName: string;
}

/** Which files exist on each side. Those known to be damaged are left out. */
export interface FileInventory {
  cloudKeys: Set<string>;
  localFileNames: Set<string>;
}

/** Gives each attachment the `ownerId` in its cloud keys, so that a change of owner moves no object. */
export function applyCloudOwners(
  attachments: Attachment[],
  cloudKeys: ReadonlySet<string>,
): Attachment[] {
  const keysById = keyBy(
    [...cloudKeys].map(parseAttachmentKey),
    ({ id }) => id,
  );
  return attachments.map(attachment => ({
    ...attachment,
    ...keysById[attachment.id],
  }));
}

export function listFileTransfers(attachments: Attachment[]): FileTransfer[] {
  const transfers = attachments.flatMap(attachment =>
    attachment.files.map(({ variant, checksum }) => ({
      attachment,
      variant,
      checksum,
      key: getAttachmentKey(attachment, variant),
      fileName: getAttachmentFileName(attachment.id, variant),
    })),
  );
  return TRANSFER_ORDER.flatMap(variant =>
    transfers.filter(transfer => transfer.variant === variant),
  );
}

export function needsDownload(
  { key, fileName }: FileTransfer,
  { cloudKeys, localFileNames }: FileInventory,
): boolean {
  return !localFileNames.has(fileName) && cloudKeys.has(key);
}

export function needsUpload(
  { key, fileName }: FileTransfer,
  { cloudKeys, localFileNames }: FileInventory,
): boolean {
  return (
    localFileNames.has(fileName) &&
    (!cloudKeys.has(key) || cloudKeys.has(getRepairRequestKey(key)))
  );
}

export function computeAttachmentStatus(
  attachment: Attachment,
  { cloudKeys, localFileNames }: FileInventory,
  time: number,
): AttachmentStatus {
  const absentFiles = listFileTransfers([attachment]).filter(
    ({ fileName }) => !localFileNames.has(fileName),
  );
  if (absentFiles.length === 0) return 'local';
  if (absentFiles.some(({ key }) => cloudKeys.has(key))) return 'downloading';
  const isUploadExpected =
    attachment.status === 'downloading' &&
    time - (attachment.receivedAt ?? time) < UPLOAD_GRACE_PERIOD_MS;
  return isUploadExpected ? 'downloading' : 'missing';
}
