import {
  getPhotoFileName,
  type DeviceImage,
  type DevicePhoto,
  type PhotoSize,
} from '@/domain/photo';
import { listImages } from '@/domain/photo-image';
import type { FileSystem } from '@/services/file-system';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { isFileIntact } from '../photos/photo-checksums';
import { getAttachmentDirectory } from '../photos/photo-files';
import type { SourceFile } from './write-archive';

/** Photos whose full-size file is not in the backup. */
export interface OmittedPhotoCounts {
  downloadingPhotoCount: number;
  missingPhotoCount: number;
  damagedPhotoCount: number;
}

/** Lists the intact files of `photos`. A damaged one would pass the archive's own CRC-32. */
export async function collectPhotoFiles(
  fileSystem: FileSystem,
  photos: DevicePhoto[],
  { signal, onProgress }: TaskOptions,
): Promise<{ files: SourceFile[]; omittedCounts: OmittedPhotoCounts }> {
  const directory = getAttachmentDirectory(fileSystem);
  const entries = await fileSystem.listDirectory(directory);
  const byteCountsByName = new Map(
    entries.map(({ name, size }) => [name, size]),
  );
  const files: SourceFile[] = [];
  const omittedCounts = {
    downloadingPhotoCount: 0,
    missingPhotoCount: 0,
    damagedPhotoCount: 0,
  };

  /** Returns why the file is omitted, or null when it is added. */
  async function addFile(
    image: DeviceImage,
    size: PhotoSize,
  ): Promise<keyof OmittedPhotoCounts | null> {
    const name = getPhotoFileName(image.id, size);
    const byteCount = byteCountsByName.get(name);
    if (byteCount === undefined) {
      return image.status === 'downloading'
        ? 'downloadingPhotoCount'
        : 'missingPhotoCount';
    }
    if (
      !(await isFileIntact(
        fileSystem,
        `${directory}/${name}`,
        image.checksums?.[size],
      ))
    ) {
      return 'damagedPhotoCount';
    }
    files.push({ directory, name, size: byteCount });
    return null;
  }

  const images = photos.flatMap(listImages<DeviceImage>);
  for (const [index, image] of images.entries()) {
    throwIfCancelled(signal);
    const omission = await addFile(image, 'full');
    if (omission) omittedCounts[omission] += 1;
    // A restore makes an absent thumbnail again, so it is not counted.
    await addFile(image, 'thumbnail');
    onProgress((index + 1) / images.length);
  }
  return { files, omittedCounts };
}
