import type { Spec } from 'heartwood-native/src/NativeAudioProcessor';
import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { createNodeAudioProcessor } from '../../node/audio-processor';
import {
  defineAsyncMethod,
  InvalidCallError,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

/** Follows AudioProcessorModule.swift and AudioProcessorModule.kt. */
export function createAudioProcessorModule({ storage }: PhoneContext): Spec {
  const processor = createNodeAudioProcessor(path => storage.getHostPath(path));
  return {
    joinSegments: defineAsyncMethod(
      [z.array(pathSchema).nonempty(), pathSchema],
      (segmentPaths, outputPath) => {
        if (storage.getStats(outputPath))
          throw new InvalidCallError(`${outputPath} exists`);
        storage.assertFreeSpace();
        return processor.joinSegments(segmentPaths, outputPath);
      },
    ),
    getDurationMs: defineAsyncMethod([pathSchema], path =>
      processor.getDurationMs(path).catch(rethrowDecodeError),
    ),
    measureLevels: defineAsyncMethod(
      [pathSchema, z.number().positive()],
      (path, windowMs) =>
        processor.measureLevels(path, windowMs).catch(rethrowDecodeError),
    ),
  };
}

function rethrowDecodeError(error: unknown): never {
  throw getErrorCode(error) === 'EDECODE'
    ? new NativeError('EDECODE', String(error))
    : error;
}
