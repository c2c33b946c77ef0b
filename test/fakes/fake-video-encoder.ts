import { strToU8 } from 'fflate';
import type { VideoPlan } from '@/domain/video/video-plan';
import type { FileSystem } from '@/services/file-system';
import type { EncodingOptions, VideoEncoder } from '@/services/video-encoder';
import { videoPlanSchema } from '../../dev/phone/modules/video-encoder';

/** Accepts what the phones' encoders accept, and writes the plan in place of a video. */
export class FakeVideoEncoder implements VideoEncoder {
  plans: VideoPlan[] = [];
  /** The files that the plans referred to. */
  bytesByPath = new Map<string, Uint8Array>();
  /** Thrown after a partial file has been written. */
  error: Error | null = null;
  /** Keeps an encoding running until its signal aborts. */
  isStalled = false;

  constructor(private readonly fileSystem: FileSystem) {}

  async encodeVideo(
    plan: VideoPlan,
    outputPath: string,
    { signal, onProgress }: EncodingOptions,
  ) {
    for (const { path } of [...plan.layers, ...plan.audioTracks.flat()]) {
      this.bytesByPath.set(path, await this.fileSystem.readBytes(path));
    }
    await this.fileSystem.writeBytes(outputPath, strToU8(JSON.stringify(plan)));
    this.plans.push(videoPlanSchema.parse(plan));
    onProgress(0.5);
    if (this.isStalled && !signal.aborted) {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
    }
    if (signal.aborted) throw new Error('the encoding was cancelled');
    if (this.error) throw this.error;
  }
}
