import { isEqual } from 'es-toolkit';
import type { Checksum } from '@/domain/photo-image';
import type { PhotoChecksums } from '@/domain/photo';
import type { FileSystem } from '@/services/file-system';
import { getPhotoPath } from './photo-files';

const JPEG_START_MARKER = [0xff, 0xd8];
const JPEG_END_MARKER = [0xff, 0xd9];

export async function computePhotoChecksums(
  fileSystem: FileSystem,
  photoId: string,
): Promise<PhotoChecksums> {
  const fullPath = getPhotoPath(fileSystem, photoId, 'full');
  const thumbnailPath = getPhotoPath(fileSystem, photoId, 'thumbnail');
  return {
    full: await computeChecksum(fileSystem, fullPath),
    thumbnail: await computeChecksum(fileSystem, thumbnailPath),
  };
}

/**
 * Whether the file at `path` exists and matches `checksum`. A format 1 photo
 * has none, so its file only has to start and end as a JPEG.
 */
export async function isFileIntact(
  fileSystem: FileSystem,
  path: string,
  checksum: Checksum | undefined,
): Promise<boolean> {
  const file = await fileSystem.getFileInfo(path);
  if (!file) return false;
  if (!checksum) return hasJpegMarkers(fileSystem, path, file.size);
  return (
    file.size === checksum.byteCount &&
    (await fileSystem.computeSha256(path)) === checksum.sha256
  );
}

export async function computeChecksum(
  fileSystem: FileSystem,
  path: string,
): Promise<Checksum> {
  const file = await fileSystem.getFileInfo(path);
  if (!file) throw new Error(`path ${path} does not exist`);
  return { byteCount: file.size, sha256: await fileSystem.computeSha256(path) };
}

async function hasJpegMarkers(
  fileSystem: FileSystem,
  path: string,
  byteCount: number,
): Promise<boolean> {
  if (byteCount < 4) return false;
  const firstBytes = await fileSystem.readRange(path, 0, 2);
  const lastBytes = await fileSystem.readRange(path, byteCount - 2, 2);
  return (
    isEqual([...firstBytes], JPEG_START_MARKER) &&
    isEqual([...lastBytes], JPEG_END_MARKER)
  );
}
