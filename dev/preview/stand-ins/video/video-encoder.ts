import type { FileSystem } from '@/services/file-system';
import type { VideoEncoder } from '@/services/video-encoder';

/** Writes a real MP4 with WebCodecs. The encoders are large, so they load on first use. */
export function createBrowserVideoEncoder(
  fileSystem: FileSystem,
): VideoEncoder {
  return {
    async encodeVideo(plan, outputPath, options) {
      const { encodeVideo } = await import('./encode-video');
      await encodeVideo(fileSystem, plan, outputPath, options);
    },
  };
}
