import type { VideoPlan } from '@/domain/video/video-plan';

export interface EncodingOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface VideoEncoder {
  /**
   * Writes an H.264 and AAC MP4 without the metadata of its sources; a plan without audio gives
   * a silent track. It may leave other files beside `outputPath`. Rejects with `ENOSPC` on a full
   * disk, and, once it has stopped writing, when `signal` aborts.
   */
  encodeVideo(
    plan: VideoPlan,
    outputPath: string,
    options: EncodingOptions,
  ): Promise<void>;
}
