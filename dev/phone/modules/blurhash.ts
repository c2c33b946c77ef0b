import { z } from 'zod';
import { createNodeImageProcessor } from '../../node/image-processor';
import type { BlurhashSpec } from '../library-specs';
import { defineAsyncMethod, NativeError } from '../native-method';
import type { PhoneContext } from '../phone-context';

// React Native's image loader on iOS assumes .png when a path has no extension.
const imageUriSchema = z.string().regex(/^file:\/\/\/.+\.\w+$/);
const componentCountSchema = z.int().min(1).max(9);

export function createBlurhashModule({
  storage,
}: PhoneContext): Pick<BlurhashSpec, 'createBlurhashFromImage'> {
  const imageProcessor = createNodeImageProcessor('/');
  return {
    createBlurhashFromImage: defineAsyncMethod(
      [imageUriSchema, componentCountSchema, componentCountSchema],
      uri =>
        imageProcessor.encodeBlurhash(storage.getHostPath(uri)).catch(() => {
          throw new NativeError('LOAD_ERROR', `Failed to load URI ${uri}`);
        }),
    ),
  };
}
