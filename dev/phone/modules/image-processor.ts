import type { Spec } from 'heartwood-native/src/NativeImageProcessor';
import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { createNodeImageProcessor } from '../../node/image-processor';
import { defineAsyncMethod, NativeError, pathSchema } from '../native-method';
import type { PhoneContext } from '../phone-context';

/** Follows ImageProcessorModule.swift and ImageProcessorModule.kt, over sharp. */
export function createImageProcessorModule({ storage }: PhoneContext): Spec {
  const imageProcessor = createNodeImageProcessor(storage.rootDirectory);
  return {
    resizeImage: defineAsyncMethod(
      [pathSchema, pathSchema, z.int().positive(), z.number().min(0).max(1)],
      async (sourcePath, outputPath, maxEdge, quality) => {
        storage.assertFreeSpace();
        try {
          const request = { sourcePath, outputPath, maxEdge, quality };
          return await imageProcessor.resizeImage(request);
        } catch (error) {
          const isUndecodable =
            getErrorCode(error) === 'EDECODE' || !storage.getStats(sourcePath);
          const code = isUndecodable ? 'EDECODE' : 'EUNSPECIFIED';
          throw new NativeError(code, String(error));
        }
      },
    ),
  };
}
