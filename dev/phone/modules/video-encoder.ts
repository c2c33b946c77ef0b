import { writeFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import type { Spec } from 'heartwood-native/src/NativeVideoEncoder';
import { z } from 'zod';
import type { VideoPlan } from '@/domain/video/video-plan';
import {
  defineAsyncMethod,
  defineMethod,
  InvalidCallError,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

const keyframesSchema = z.array(
  z.object({ timeMs: z.number(), value: z.number().min(0).max(1) }),
);
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});
const layerSchema = z.object({
  path: pathSchema,
  startMs: z.number(),
  endMs: z.number(),
  startRect: rectSchema,
  endRect: rectSchema,
  opacity: keyframesSchema,
});
const clipSchema = z.object({
  path: pathSchema,
  startMs: z.int(),
  durationMs: z.int().positive(),
  gain: keyframesSchema,
});

/** What VideoPlan.swift and VideoPlan.kt can read. */
export const videoPlanSchema: z.ZodType<VideoPlan> = z.object({
  width: z.int().multipleOf(2),
  height: z.int().multipleOf(2),
  frameRate: z.int(),
  videoBitrate: z.int(),
  audioBitrate: z.int(),
  durationMs: z.int().positive(),
  layers: z.array(layerSchema),
  audioTracks: z.array(z.array(clipSchema).nonempty()),
});

/** Follows VideoEncoderModule.swift and VideoEncoderModule.kt. It writes the plan in place of a video. */
export function createVideoEncoderModule({ storage }: PhoneContext): Spec {
  let progress = 0;
  let isCancelled = false;
  let isEncoding = false;

  async function drawLayers({ layers }: VideoPlan): Promise<void> {
    for (const [index, { path }] of layers.entries()) {
      progress = index / layers.length;
      await setImmediate();
      if (isCancelled) {
        throw new NativeError('ECANCELED', 'cancelEncoding was called');
      }
      if (!storage.getStats(path)) {
        throw new NativeError('EDECODE', `${path} is not an image`);
      }
      storage.assertFreeSpace();
    }
  }

  return {
    encodeVideo: defineAsyncMethod(
      [z.string(), pathSchema],
      async (planJson, outputPath) => {
        if (isEncoding) throw new InvalidCallError('an encoding is running');
        if (storage.getStats(outputPath)) {
          throw new InvalidCallError(`${outputPath} exists`);
        }
        const plan = videoPlanSchema.parse(JSON.parse(planJson));
        isCancelled = false;
        isEncoding = true;
        try {
          await drawLayers(plan);
          writeFileSync(storage.getHostPath(outputPath), planJson);
        } finally {
          isEncoding = false;
        }
      },
    ),
    getProgress: defineAsyncMethod([], () => progress),
    cancelEncoding: defineMethod([], () => {
      isCancelled = true;
    }),
  };
}
