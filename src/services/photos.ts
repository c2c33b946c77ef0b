import type { ComponentType } from 'react';
import type { Size } from '@/domain/geometry';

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

export interface ResizeRequest {
  sourcePath: string;
  outputPath: string;
  /** The longest edge in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata. Rejects with code `EDECODE` when
   * the source is not an image, and `ENOSPC` when the disk is full.
   */
  resizeImage(request: ResizeRequest): Promise<Size>;
  encodeBlurhash(path: string): Promise<string>;
}

/** Fills its parent with the decoded blurhash. */
export type BlurhashView = ComponentType<{ blurhash: string }>;
