import { writeFileSync } from 'node:fs';
import { chunk } from 'es-toolkit';
import type { Spec } from 'heartwood-native/src/NativeImageProcessor';
import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { createNodeImageProcessor } from '../../node/image-processor';
import { defineAsyncMethod, NativeError, pathSchema } from '../native-method';
import type { PhoneContext } from '../phone-context';

const edgeSchema = z.int().positive();
const qualitySchema = z.number().min(0).max(1);

const pointSchema = z
  .tuple([z.number(), z.number()])
  .transform(([x, y]) => ({ x, y }));
const cornersSchema = z
  .array(z.number())
  .transform((values): unknown => chunk(values, 2))
  .pipe(z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]));

const rowSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const colorMatrixSchema = z
  .array(z.number())
  .transform((values): unknown => chunk(values, 4))
  .pipe(z.tuple([rowSchema, rowSchema, rowSchema]));

/** Follows ImageProcessorModule.swift and ImageProcessorModule.kt, over sharp. */
export function createImageProcessorModule({ storage }: PhoneContext): Spec {
  const imageProcessor = createNodeImageProcessor(storage.rootDirectory);

  async function processSource<Result>(
    sourcePath: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    storage.assertFreeSpace();
    try {
      return await operation();
    } catch (error) {
      const isUndecodable =
        getErrorCode(error) === 'EDECODE' || !storage.getStats(sourcePath);
      const code = isUndecodable ? 'EDECODE' : 'EUNSPECIFIED';
      throw new NativeError(code, String(error));
    }
  }

  return {
    resizeImage: defineAsyncMethod(
      [pathSchema, pathSchema, edgeSchema, qualitySchema],
      (sourcePath, outputPath, maxEdge, quality) =>
        processSource(sourcePath, () =>
          imageProcessor.resizeImage({
            sourcePath,
            outputPath,
            maxEdge,
            quality,
          }),
        ),
    ),
    writePixels: defineAsyncMethod(
      [pathSchema, pathSchema, edgeSchema],
      (sourcePath, outputPath, maxEdge) =>
        processSource(sourcePath, async () => {
          const { data, width, height, sourceSize } =
            await imageProcessor.readPixels(sourcePath, maxEdge);
          writeFileSync(storage.getHostPath(outputPath), data);
          const { width: sourceWidth, height: sourceHeight } = sourceSize;
          return { width, height, sourceWidth, sourceHeight };
        }),
    ),
    transformImage: defineAsyncMethod(
      [
        pathSchema,
        pathSchema,
        edgeSchema,
        cornersSchema,
        edgeSchema,
        edgeSchema,
        colorMatrixSchema,
        qualitySchema,
      ],
      (sourcePath, outputPath, _, quad, width, height, colorMatrix, quality) =>
        processSource(sourcePath, () =>
          imageProcessor.transformImage({
            sourcePath,
            outputPath,
            quad,
            outputSize: { width, height },
            colorMatrix,
            quality,
          }),
        ),
    ),
  };
}
