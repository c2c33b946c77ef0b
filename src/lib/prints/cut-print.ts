import { maxBy } from 'es-toolkit';
import {
  NO_ADJUSTMENT,
  turnAdjustment,
} from '@/domain/adjustment/edit-adjustment';
import type { Size } from '@/domain/geometry';
import { PHOTO_SIZES, type ImportedPhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import type { Quad } from '@/domain/pixels';
import { getArea } from '@/domain/prints/detection/outline';
import { createInsetQuad, getPrintSize } from '@/domain/prints/print-quad';
import type { Picture } from '@/domain/prints/scan-session';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import { renderImage } from '../photos/render-adjusted-image';
import {
  storeTransformedImage,
  toUndatedPhoto,
  type TransformServices,
} from '../photos/store-transformed-image';
import { findPrints } from './find-prints';
import { getPictureSourcePath, type PictureSource } from './picture-source';

/** A fraction of the picture. A smaller rectangle is a stamp or a label on a back that fills it. */
const MIN_BACK_AREA = 0.05;

/** The date and place of `picture` are those of the scan, so the photo gets neither. */
export async function cutPrint(
  services: TransformServices,
  picture: Picture,
  quad: Quad,
): Promise<ImportedPhoto> {
  const { fileSystem } = services;
  const path = getPictureSourcePath(fileSystem, picture.id);
  const image = await cutImage(services, { path, size: picture.size }, quad);
  return toUndatedPhoto(fileSystem, image);
}

/** Cuts out the largest print in `source`, or takes the whole picture when none is found. */
export async function cutBack(
  services: TransformServices,
  source: PictureSource,
): Promise<StoredImage> {
  const path = await source.copyToCache();
  try {
    // Refuses an oversized file before it is decoded.
    await readPhotoMetadata(services, path);
    const { signal } = new AbortController();
    const { quads, sourceSize } = await findPrints(services, path, signal);
    const prints = quads.filter(quad => getArea(quad) >= MIN_BACK_AREA);
    const quad = maxBy(prints, getArea) ?? createInsetQuad(0);
    return await cutImage(services, { path, size: sourceSize }, quad);
  } finally {
    await services.fileSystem.deletePath(path);
  }
}

/** Returns a copy of `back`, a quarter turn clockwise. */
export function turnBack(
  services: TransformServices,
  back: StoredImage,
): Promise<StoredImage> {
  return renderImage(services, back, turnAdjustment(NO_ADJUSTMENT));
}

function cutImage(
  services: TransformServices,
  source: { path: string; size: Size },
  quad: Quad,
): Promise<StoredImage> {
  return storeTransformedImage(services, {
    sourcePath: source.path,
    quad,
    outputSize: getPrintSize(quad, source.size, PHOTO_SIZES.full),
    colorMatrix: null,
  });
}
