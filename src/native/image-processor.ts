import NativeImageProcessor from 'heartwood-native/src/NativeImageProcessor';
import { Blurhash } from 'react-native-blurhash';
import type { ImageProcessor } from '@/services/photos';
import { createTemporaryPath, fileSystem } from './file-system';

// The encoder visits every pixel once for each component.
const BLURHASH_SOURCE_EDGE = 32;

export const imageProcessor: ImageProcessor = {
  resizeImage: ({ sourcePath, outputPath, maxEdge, quality }) =>
    NativeImageProcessor.resizeImage(sourcePath, outputPath, maxEdge, quality),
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
