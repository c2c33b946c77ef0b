import { copyFileSync } from 'node:fs';
import type { Spec } from 'heartwood-native/src/NativePhotoPicker';
import { z } from 'zod';
import { defineAsyncMethod, NativeError, pathSchema } from '../native-method';
import type { PhoneContext } from '../phone-context';
import type { ExternalFile } from '../phone-storage';

/** Follows PhotoPickerModule.swift and PhotoPickerModule.kt. */
export class FakePhotoPicker {
  /** What the user picks. With no photos, they cancel. */
  selection: ExternalFile[] = [];
  /** What the user answers on iOS. Android asks nothing. */
  isCameraAllowed = true;

  constructor(private readonly phone: PhoneContext) {}

  readonly module: Spec = {
    // For a maxCount of 0, PHPicker sets no limit and Android returns no photo.
    pickPhotos: defineAsyncMethod([z.int().positive()], maxCount =>
      this.selection.slice(0, maxCount).map(({ fileName, bytes }) => ({
        id: this.phone.storage.addContent(bytes),
        fileName,
      })),
    ),
    copyPhoto: defineAsyncMethod(
      [z.string(), pathSchema],
      (photoId, outputPath) => this.copyPhoto(photoId, outputPath),
    ),
    requestCameraAccess: defineAsyncMethod(
      [],
      () => this.phone.platform === 'android' || this.isCameraAllowed,
    ),
  };

  private copyPhoto(photoId: string, outputPath: string): void {
    const { platform, storage } = this.phone;
    if (!storage.getStats(photoId)?.isFile()) {
      const code = platform === 'ios' ? 'ENOENT' : 'EUNSPECIFIED';
      throw new NativeError(code, `photoId ${photoId} could not be opened`);
    }
    if (platform === 'ios' && storage.getStats(outputPath)) {
      throw new NativeError('EUNSPECIFIED', `${outputPath} already exists`);
    }
    storage.assertFreeSpace();
    copyFileSync(storage.getHostPath(photoId), storage.getHostPath(outputPath));
  }
}
