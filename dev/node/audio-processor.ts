import { readFile, writeFile } from 'node:fs/promises';
import type { AudioProcessor } from '@/services/voice';
import { readAudioDurationMs, remuxAdts } from '../remux-adts';

/** The containers are real. Node has no AAC decoder, so every window has `getLevel()`. */
export function createNodeAudioProcessor(
  getHostPath: (path: string) => string,
  getLevel: () => number = () => 0.5,
): AudioProcessor {
  async function getDurationMs(path: string): Promise<number> {
    const bytes = await readFile(getHostPath(path));
    return readAudioDurationMs(bytes).catch((error: unknown) => {
      throw Object.assign(new Error(String(error)), { code: 'EDECODE' });
    });
  }
  return {
    async joinSegments(segmentPaths, outputPath) {
      const segments = await Promise.all(
        segmentPaths.map(path => readFile(getHostPath(path))),
      );
      await writeFile(getHostPath(outputPath), await remuxAdts(segments));
    },
    getDurationMs,
    async measureLevels(path, windowMs) {
      const length = Math.ceil((await getDurationMs(path)) / windowMs);
      return Array.from({ length }, getLevel);
    },
  };
}
