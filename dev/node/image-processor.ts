import { readFile, writeFile } from 'node:fs/promises';
import { encode } from 'blurhash';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { getDecodeEdge } from '@/domain/adjustment/decode-edge';
import type { Size } from '@/domain/geometry';
import type { ImageProcessor } from '@/services/photos';
import { resolveDevicePath } from './file-system';
import { applyColorMatrix, warpPixels } from './warp-pixels';

export function createNodeImageProcessor(
  rootDirectory: string,
): ImageProcessor {
  const readImage = (devicePath: string): Promise<Buffer> =>
    readFile(resolveDevicePath(rootDirectory, devicePath));
  const writeImage = (devicePath: string, bytes: Buffer): Promise<void> =>
    writeFile(resolveDevicePath(rootDirectory, devicePath), bytes);

  const readPixels: ImageProcessor['readPixels'] = async (path, maxEdge) =>
    reduceImage(await readImage(path), maxEdge, async (image, sourceSize) => {
      const { data, info } = await image
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      return { width, height, data: new Uint8Array(data), sourceSize };
    });

  return {
    readPixels,
    async resizeImage({ sourcePath, outputPath, maxEdge, quality }) {
      const { data, info } = await reduceImage(
        await readImage(sourcePath),
        maxEdge,
        image => encodeJpeg(image, quality),
      );
      await writeImage(outputPath, data);
      return { width: info.width, height: info.height };
    },
    async transformImage({ quad, outputSize, colorMatrix, ...request }) {
      const source = await readPixels(
        request.sourcePath,
        getDecodeEdge(quad, outputSize),
      );
      const { data } = warpPixels(source, quad, outputSize);
      if (colorMatrix) applyColorMatrix(data, colorMatrix);
      const image = sharp(data, { raw: { ...outputSize, channels: 4 } });
      const jpeg = await encodeJpeg(image, request.quality);
      await writeImage(request.outputPath, jpeg.data);
    },
    async encodeBlurhash(devicePath) {
      const { data, info } = await sharp(await readImage(devicePath))
        .resize(32, 32, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return encode(new Uint8ClampedArray(data), info.width, info.height, 4, 3);
    },
  };
}

/** Passes `encodeImage` the upright, opaque image within `maxEdge`, and the source's upright size. */
async function reduceImage<Result>(
  source: Buffer,
  maxEdge: number,
  encodeImage: (image: Sharp, sourceSize: Size) => Promise<Result>,
): Promise<Result> {
  try {
    const image = await decodeImage(source);
    const { autoOrient: sourceSize } = await image.metadata();
    return await encodeImage(
      image
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' }),
      sourceSize,
    );
  } catch (cause) {
    throw Object.assign(
      new Error('source is not a decodable image', { cause }),
      { code: 'EDECODE' },
    );
  }
}

function encodeJpeg(
  image: Sharp,
  quality: number,
): Promise<{ data: Buffer; info: Size }> {
  return image
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
}

/** sharp's prebuilt binary reads a HEIC header, but has no HEVC decoder. */
async function decodeImage(source: Buffer): Promise<Sharp> {
  const image = sharp(source, { autoOrient: true, failOn: 'truncated' });
  if ((await image.metadata()).compression !== 'hevc') return image;
  const { data, width, height } = await decodeHeic({ buffer: source });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
