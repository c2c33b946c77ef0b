import { Mutex } from 'async-mutex';
import NativeVideoEncoder from 'heartwood-native/src/NativeVideoEncoder';
import type { VideoPlan } from '@/domain/video/video-plan';
import { throwIfCancelled } from '@/lib/cancellation';
import type { EncodingOptions } from '@/services/video-encoder';

const PROGRESS_INTERVAL_MS = 250;

// A cancelled encoding may still be stopping when the next one is requested.
const mutex = new Mutex();

export function encodeVideo(
  plan: VideoPlan,
  outputPath: string,
  { signal, onProgress }: EncodingOptions,
): Promise<void> {
  const cancelEncoding = (): void => NativeVideoEncoder.cancelEncoding();
  return mutex.runExclusive(async () => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', cancelEncoding);
    const timer = setInterval(() => {
      NativeVideoEncoder.getProgress().then(onProgress, console.error);
    }, PROGRESS_INTERVAL_MS);
    try {
      await NativeVideoEncoder.encodeVideo(JSON.stringify(plan), outputPath);
    } finally {
      clearInterval(timer);
      signal.removeEventListener('abort', cancelEncoding);
    }
  });
}
