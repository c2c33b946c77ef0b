import { getAttachmentFileName, type FileVariant } from '@/domain/attachment';
import type { PhotoSize } from '@/domain/photo';
import type { FileSystem } from '@/services/file-system';

/** Holds photos and recordings. No path is stored, because the documents directory moves when iOS updates the app. */
export function getAttachmentDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/photos`;
}

export function getAttachmentPath(
  fileSystem: FileSystem,
  id: string,
  variant: FileVariant,
): string {
  return `${getAttachmentDirectory(fileSystem)}/${getAttachmentFileName(id, variant)}`;
}

export function getPhotoPath(
  fileSystem: FileSystem,
  photoId: string,
  size: PhotoSize,
): string {
  return getAttachmentPath(fileSystem, photoId, size);
}

export function getPhotoUri(
  fileSystem: FileSystem,
  photoId: string,
  size: PhotoSize,
): string {
  return fileSystem.toUri(getPhotoPath(fileSystem, photoId, size));
}

export async function deletePhotoFiles(
  fileSystem: FileSystem,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    await fileSystem.deletePath(getPhotoPath(fileSystem, photoId, 'full'));
    await fileSystem.deletePath(getPhotoPath(fileSystem, photoId, 'thumbnail'));
  }
}
