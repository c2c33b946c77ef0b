import NativeImageProcessor from 'heartwood-native/src/NativeImageProcessor';
import { Blurhash } from 'react-native-blurhash';
import { getDecodeEdge } from '@/domain/adjustment/decode-edge';
import type { ColorMatrix } from '@/domain/pixels';
import type { ImageProcessor } from '@/services/photos';
import { createTemporaryPath, fileSystem } from './file-system';

// The encoder visits every pixel once for each component.
const BLURHASH_SOURCE_EDGE = 32;

const IDENTITY_MATRIX: ColorMatrix = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];

export const imageProcessor: ImageProcessor = {
  resizeImage: ({ sourcePath, outputPath, maxEdge, quality }) =>
    NativeImageProcessor.resizeImage(sourcePath, outputPath, maxEdge, quality),
  transformImage: ({ quad, outputSize, colorMatrix, ...request }) =>
    NativeImageProcessor.transformImage(
      request.sourcePath,
      request.outputPath,
      getDecodeEdge(quad, outputSize),
      quad.flatMap(({ x, y }) => [x, y]),
      outputSize.width,
      outputSize.height,
      (colorMatrix ?? IDENTITY_MATRIX).flat(),
      request.quality,
    ),
  async readPixels(path, maxEdge) {
    const outputPath = createTemporaryPath();
    try {
      const { width, height, sourceWidth, sourceHeight } =
        await NativeImageProcessor.writePixels(path, outputPath, maxEdge);
      return {
        width,
        height,
        data: await fileSystem.readBytes(outputPath),
        sourceSize: { width: sourceWidth, height: sourceHeight },
      };
    } finally {
      await fileSystem.deletePath(outputPath);
    }
  },
  async encodeBlurhash(path) {
    // React Native's image loader assumes .png when a path has no extension.
    const outputPath = `${createTemporaryPath()}.jpg`;
    try {
      await imageProcessor.resizeImage({
        sourcePath: path,
        outputPath,
        maxEdge: BLURHASH_SOURCE_EDGE,
        quality: 1,
      });
      return await Blurhash.encode(fileSystem.toUri(outputPath), 4, 3);
    } finally {
      await fileSystem.deletePath(outputPath);
    }
  },
};
