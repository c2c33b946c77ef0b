import { getPhotoFileName, type DevicePhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import type { FileSystem } from '@/services/file-system';
import { throwIfCancelled } from '../cancellation';
import { readStrippedJpeg } from '../photos/stripped-jpeg';
import type { SourceFile } from './write-archive';

interface PhotoContents {
  photos: DevicePhoto[];
  files: SourceFile[];
}

/**
 * Replaces each file that holds metadata by a copy without it, in `outputDirectory`.
 * Import stores none, but a restore stores the files of a backup as they are.
 */
export async function stripPhotoMetadata(
  fileSystem: FileSystem,
  { photos, files }: PhotoContents,
  outputDirectory: string,
  signal: AbortSignal,
): Promise<PhotoContents> {
  const strippedFiles = [];
  for (const file of files) {
    throwIfCancelled(signal);
    strippedFiles.push(await stripFile(fileSystem, file, outputDirectory));
  }
  const copiedNames = new Set(
    strippedFiles
      .filter(file => file.directory === outputDirectory)
      .map(file => file.name),
  );
  const dropStaleChecksums = <Image extends StoredImage>(
    image: Image,
  ): Image =>
    copiedNames.has(getPhotoFileName(image.id, 'full')) ||
    copiedNames.has(getPhotoFileName(image.id, 'thumbnail'))
      ? { ...image, checksums: null }
      : image;
  return {
    photos: photos.map(photo => ({
      ...dropStaleChecksums(photo),
      back: photo.back && dropStaleChecksums(photo.back),
    })),
    files: strippedFiles,
  };
}

async function stripFile(
  fileSystem: FileSystem,
  file: SourceFile,
  outputDirectory: string,
): Promise<SourceFile> {
  const { directory, name } = file;
  const jpeg = await readStrippedJpeg(fileSystem, `${directory}/${name}`);
  if (!jpeg || jpeg.bodyOffset === 0) return file;
  const outputPath = `${outputDirectory}/${name}`;
  await fileSystem.writeBytes(outputPath, jpeg.prefix);
  await fileSystem.appendFile(outputPath, jpeg.path, jpeg.bodyOffset);
  return {
    directory: outputDirectory,
    name,
    size: jpeg.prefix.length + jpeg.bodyByteCount,
  };
}
