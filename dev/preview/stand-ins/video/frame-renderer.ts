import type { Rect } from '@/domain/geometry';
import { interpolateKeyframes } from '@/domain/present/plan/keyframes';
import type { VideoPlan } from '@/domain/video/video-plan';
import type { FileSystem } from '@/services/file-system';
import { DecodedFiles } from './decoded-files';

/** Returns the function that draws the plan's frame at `timeMs` on `canvas`. */
export function createFrameRenderer(
  fileSystem: FileSystem,
  plan: VideoPlan,
  canvas: OffscreenCanvas,
): (timeMs: number) => Promise<void> {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('the canvas has no 2d context');
  const images = new DecodedFiles(
    async path => {
      const bytes = new Uint8Array(await fileSystem.readBytes(path));
      return createImageBitmap(new Blob([bytes]));
    },
    image => image.close(),
  );

  return async timeMs => {
    const layers = await images.loadOnly(
      plan.layers.filter(
        ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
      ),
    );
    context.clearRect(0, 0, plan.width, plan.height);
    for (const [layer, image] of layers) {
      const { startMs, endMs, startRect, endRect, opacity } = layer;
      const fraction = (timeMs - startMs) / (endMs - startMs);
      const interpolate = (key: keyof Rect): number =>
        startRect[key] + (endRect[key] - startRect[key]) * fraction;
      context.globalAlpha = interpolateKeyframes(opacity, timeMs - startMs);
      context.drawImage(
        image,
        interpolate('x'),
        interpolate('y'),
        interpolate('width'),
        interpolate('height'),
      );
    }
  };
}
