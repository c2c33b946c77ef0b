import { v4 as createUuid } from 'uuid';
import type { Attachment } from '@/db/repositories/attachments';
import type { FileVariant } from '@/domain/attachment';

export const BATCH_PREFIX = 'batches/';
/** Named by format 1, which had no recordings. */
export const ATTACHMENT_PREFIX = 'photos/';

export function createBatchKey(): string {
  return `${BATCH_PREFIX}${createUuid()}`;
}

/** The key names every owner, so that the purge of any of them identifies the object. */
export function getAttachmentKey(
  attachment: Pick<Attachment, 'id' | 'storyId' | 'ownerId'>,
  variant: FileVariant,
): string {
  return `${ATTACHMENT_PREFIX}${attachment.storyId}/${attachment.ownerId}/${attachment.id}/${variant}`;
}

export function parseAttachmentKey(
  key: string,
): Pick<Attachment, 'id' | 'ownerId'> {
  const [, , ownerId = '', id = ''] = key.split('/');
  return { id, ownerId };
}

export function isPurgedAttachmentKey(
  key: string,
  purgedIds: ReadonlySet<string>,
): boolean {
  return key.split('/').some(segment => purgedIds.has(segment));
}

/** An object under this key asks a device with an intact file to replace the object `attachmentKey`. */
export function getRepairRequestKey(attachmentKey: string): string {
  return `${attachmentKey}-damaged`;
}
