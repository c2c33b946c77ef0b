import type { ComponentType } from 'react';
import type { Size } from '@/domain/geometry';
import type { ColorMatrix, PixelBuffer, Quad } from '@/domain/pixels';

/** A handle to a photo in the library. Nothing is copied until it is loaded. */
export interface PickedPhoto {
  id: string;
  fileName: string;
}

export interface PhotoPicker {
  /** Asks, the first time only, for the access that a photo's location needs on Android. */
  requestAccess(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Works without access. Returns no photos when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Copies the original into the cache directory. The caller deletes the copy. */
  copyPhotoToCache(photo: PickedPhoto): Promise<string>;
}

/** The caller deletes the file at `path`. */
export type CaptureResult =
  | { status: 'captured'; path: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Camera {
  /** Takes one full-size picture, and adds nothing to the photo library. */
  capturePhoto(): Promise<CaptureResult>;
}

interface ResizeRequest {
  sourcePath: string;
  outputPath: string;
  /** The longest edge in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface TransformRequest {
  sourcePath: string;
  outputPath: string;
  /** Its first corner becomes the output's top left, so the order of the corners turns the image. */
  quad: Quad;
  /** In whole pixels. */
  outputSize: Size;
  colorMatrix: ColorMatrix | null;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata. Rejects with code `EDECODE` when
   * the source is not an image, and `ENOSPC` when the disk is full.
   */
  resizeImage(request: ResizeRequest): Promise<Size>;
  /** Writes `quad` of the upright source as a JPEG without metadata. Rejects like `resizeImage`. */
  transformImage(request: TransformRequest): Promise<void>;
  /** Returns opaque sRGB pixels, not enlarged, and the source's upright size. Rejects like `resizeImage`. */
  readPixels(
    path: string,
    maxEdge: number,
  ): Promise<PixelBuffer & { sourceSize: Size }>;
  encodeBlurhash(path: string): Promise<string>;
}

/** Fills its parent with the decoded blurhash. */
export type BlurhashView = ComponentType<{ blurhash: string }>;
