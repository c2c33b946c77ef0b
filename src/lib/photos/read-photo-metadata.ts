import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { omit } from 'es-toolkit';
import ExifReader, { type ExpandedTags } from 'exifreader';
import { unzlibSync } from 'fflate';
import { MAX_PHOTO_MEGABYTES, type PhotoMetadata } from '@/domain/photo';
import {
  selectPhotoDates,
  type FileMetadata,
} from '@/domain/photo-dates/photo-date';
import type { AppServices } from '../app-services';
import { findLocation, listDateTexts } from './metadata-tags';
import { NotAnImageError, PhotoTooLargeError } from './photo-errors';

/** A JPEG keeps its metadata at the start; HEIC and PNG may keep it anywhere. */
const JPEG_HEADER_LENGTH = 256 * 1024;
const MAX_DECOMPRESSED_LENGTH = 4 * 1024 * 1024;

type MetadataServices = Pick<AppServices, 'clock' | 'fileSystem'>;

/** The part of `readFileMetadata` that a photo's record stores. */
export async function readPhotoMetadata(
  services: MetadataServices,
  path: string,
): Promise<PhotoMetadata> {
  return omit(await readFileMetadata(services, path), ['inexactDate']);
}

/**
 * Reads when and where a photo was taken, and refuses a file that is too large.
 * `fileName` is the original's name, since `path` is that of a copy.
 */
export async function readFileMetadata(
  { clock, fileSystem }: MetadataServices,
  path: string,
  fileName = '',
): Promise<FileMetadata> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  if (size === 0) throw new NotAnImageError(path);
  if (size > MAX_PHOTO_MEGABYTES * 1_000_000) {
    throw new PhotoTooLargeError(size, MAX_PHOTO_MEGABYTES);
  }

  const header = await fileSystem.readRange(path, 0, JPEG_HEADER_LENGTH);
  const isJpeg = header[0] === 0xff && header[1] === 0xd8;
  const bytes = isJpeg ? header : await fileSystem.readBytes(path);
  const tags = await parseTags(bytes, path);
  const location = findLocation(tags);
  const tagTexts = listDateTexts(tags);
  return {
    ...selectPhotoDates({ tagTexts, fileName }, clock.getTime()),
    exifLat: location?.lat ?? null,
    exifLng: location?.lng ?? null,
  };
}

/** Hermes has neither `DOMParser`, for XMP, nor `DecompressionStream`, for PNG text. */
async function parseTags(
  bytes: Uint8Array,
  path: string,
): Promise<ExpandedTags> {
  try {
    return await ExifReader.load(new Uint8Array(bytes).buffer, {
      async: true,
      expanded: true,
      excludeTags: { icc: true, thumbnail: true, makerNotes: true },
      domParser: new DOMParser({ onError: onErrorStopParsing }),
      decompress: {
        maxDecompressedSize: MAX_DECOMPRESSED_LENGTH,
        deflate: (data, { maxOutputLength }) =>
          unzlibSync(data, { out: new Uint8Array(maxOutputLength) }),
      },
    });
  } catch {
    throw new NotAnImageError(path);
  }
}
