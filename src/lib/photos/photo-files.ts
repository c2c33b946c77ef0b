import { getRelativePhotoPath, type PhotoSize } from '@/domain/photo';
import type { FileSystem } from '@/services/file-system';

export function getPhotoPath(
  fileSystem: FileSystem,
  photoId: string,
  size: PhotoSize,
): string {
  return `${fileSystem.documentsDirectory}/${getRelativePhotoPath(photoId, size)}`;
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
