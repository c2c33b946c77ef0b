import { readFile, writeFile } from 'node:fs/promises';
import { encode } from 'blurhash';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import type { Size } from '@/domain/geometry';
import type { ImageProcessor, ResizeRequest } from '@/services/photos';
import { resolveDevicePath } from './file-system';

export function createNodeImageProcessor(
  rootDirectory: string,
): ImageProcessor {
  const readImage = (devicePath: string): Promise<Buffer> =>
    readFile(resolveDevicePath(rootDirectory, devicePath));

  return {
    async resizeImage(request) {
      const { bytes, ...size } = await encodeJpeg(
        await readImage(request.sourcePath),
        request,
      );
      await writeFile(
        resolveDevicePath(rootDirectory, request.outputPath),
        bytes,
      );
      return size;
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

async function encodeJpeg(
  source: Buffer,
  { maxEdge, quality }: ResizeRequest,
): Promise<Size & { bytes: Buffer }> {
  try {
    const { data, info } = await (
      await decodeImage(source)
    )
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  } catch (cause) {
    throw Object.assign(
      new Error('source is not a decodable image', { cause }),
      { code: 'EDECODE' },
    );
  }
}

/** sharp's prebuilt binary reads a HEIC header, but has no HEVC decoder. */
async function decodeImage(source: Buffer): Promise<Sharp> {
  const image = sharp(source, { autoOrient: true, failOn: 'truncated' });
  if ((await image.metadata()).compression !== 'hevc') return image;
  const { data, width, height } = await decodeHeic({ buffer: source });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
