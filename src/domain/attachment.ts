import type { PhotoSize } from './photo';

/** Which of a record's files: one of a photo's two, or a narration's recording. */
export type FileVariant = PhotoSize | 'audio';

/** Whether this device has the files of a photo, an image or a recording. It does not sync. */
export type AttachmentStatus = 'local' | 'downloading' | 'missing';

/** The file's name on a device and in a backup. A UUID cannot hold a path. */
export function getAttachmentFileName(
  id: string,
  variant: FileVariant,
): string {
  return `${id}.${variant}.${variant === 'audio' ? 'm4a' : 'jpg'}`;
}
