import { v4 as createUuid } from 'uuid';
import {
  fitSize,
  getAdjustedQuad,
  getAdjustedSize,
} from '@/domain/adjustment/adjustment-geometry';
import {
  isSameAdjustment,
  NO_ADJUSTMENT,
} from '@/domain/adjustment/edit-adjustment';
import { computeReviveMatrix } from '@/domain/adjustment/revive';
import type { Size } from '@/domain/geometry';
import type {
  AdjustedImage,
  PhotoAdjustment,
  StoredImage,
} from '@/domain/photo-image';
import type { ColorMatrix } from '@/domain/pixels';
import { getPhotoPath } from './photo-files';
import {
  storeTransformedImage,
  type TransformServices,
} from './store-transformed-image';

const SAMPLE_EDGE = 192;
const PREVIEW_EDGE = 1600;
const PREVIEW_QUALITY = 0.85;

/** Stores `adjustment` of `original` under a new id. Returns null when it changes nothing. */
export async function renderAdjustedImage(
  services: TransformServices,
  original: StoredImage,
  adjustment: PhotoAdjustment,
): Promise<AdjustedImage | null> {
  if (isSameAdjustment(adjustment, NO_ADJUSTMENT)) return null;
  const image = await renderImage(services, original, adjustment);
  return { ...image, adjustment };
}

/** Stores `adjustment` of `source` as an image that has no link to it. */
export async function renderImage(
  services: TransformServices,
  source: StoredImage,
  adjustment: PhotoAdjustment,
): Promise<StoredImage> {
  return storeTransformedImage(services, {
    sourcePath: getPhotoPath(services.fileSystem, source.id, 'full'),
    quad: getAdjustedQuad(source, adjustment),
    outputSize: getAdjustedSize(source, adjustment),
    colorMatrix: adjustment.isRevived
      ? await measureReviveMatrix(services, source, adjustment)
      : null,
  });
}

/** Writes the whole original, in the colors that Revive gives `adjustment`, to a file that the caller deletes. */
export async function writeRevivedPreview(
  services: TransformServices,
  original: StoredImage,
  adjustment: PhotoAdjustment,
): Promise<string> {
  return writePreview(services, original, NO_ADJUSTMENT, {
    maxEdge: PREVIEW_EDGE,
    colorMatrix: await measureReviveMatrix(services, original, adjustment),
  });
}

/** Samples only the crop, so that a table or an album page around a print does not count. */
async function measureReviveMatrix(
  services: TransformServices,
  original: StoredImage,
  adjustment: PhotoAdjustment,
): Promise<ColorMatrix> {
  const samplePath = await writePreview(services, original, adjustment, {
    maxEdge: SAMPLE_EDGE * 2,
    colorMatrix: null,
  });
  try {
    return computeReviveMatrix(
      await services.imageProcessor.readPixels(samplePath, SAMPLE_EDGE),
    );
  } finally {
    await services.fileSystem.deletePath(samplePath);
  }
}

async function writePreview(
  { fileSystem, imageProcessor }: TransformServices,
  original: StoredImage,
  adjustment: PhotoAdjustment,
  {
    maxEdge,
    colorMatrix,
  }: { maxEdge: number; colorMatrix: ColorMatrix | null },
): Promise<string> {
  const outputPath = `${fileSystem.cacheDirectory}/${createUuid()}.jpg`;
  await imageProcessor.transformImage({
    sourcePath: getPhotoPath(fileSystem, original.id, 'full'),
    outputPath,
    quad: getAdjustedQuad(original, adjustment),
    outputSize: limitSize(getAdjustedSize(original, adjustment), maxEdge),
    colorMatrix,
    quality: PREVIEW_QUALITY,
  });
  return outputPath;
}

function limitSize(size: Size, maxEdge: number): Size {
  const edge = Math.min(maxEdge, Math.max(size.width, size.height));
  const { width, height } = fitSize(size, { width: edge, height: edge });
  return { width: Math.ceil(width), height: Math.ceil(height) };
}
