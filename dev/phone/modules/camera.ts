import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { z } from 'zod';
import { DEVICE_DIRECTORIES } from '../../device-directories';
import { createCallbackSchema, defineMethod } from '../native-method';
import type { PhoneContext } from '../phone-context';

/** Any other value makes the library shrink the picture, or add it to the photo library. */
const optionsSchema = z.object({
  mediaType: z.literal('photo'),
  maxWidth: z.literal(0),
  maxHeight: z.literal(0),
  quality: z.literal(1),
  saveToPhotos: z.literal(false),
});

/** Follows react-native-image-picker's ImagePickerManager.mm and ImagePickerModuleImpl.java. */
export class FakeCamera {
  isAvailable = true;
  /** What the user photographs. With null, they cancel. */
  picture: Uint8Array | null = null;

  constructor(private readonly phone: PhoneContext) {}

  readonly module = {
    launchCamera: defineMethod(
      [optionsSchema, createCallbackSchema<[ImagePickerResponse]>()],
      (_options, callback) => callback(this.capturePicture()),
    ),
  };

  private capturePicture(): ImagePickerResponse {
    if (!this.isAvailable) return { errorCode: 'camera_unavailable' };
    if (!this.picture) return { didCancel: true };
    const uri = `file://${DEVICE_DIRECTORIES.cacheDirectory}/${randomUUID()}.jpg`;
    writeFileSync(this.phone.storage.getHostPath(uri), this.picture);
    return { assets: [{ uri }] };
  }
}
