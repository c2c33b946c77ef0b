import type { FileSystem } from '@/services/file-system';

const HEADER_BYTE_COUNT = 7;
const SAMPLES_PER_FRAME = 1024;
const READ_BYTE_COUNT = 256 * 1024;
/** By the header's sampling frequency index. */
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000,
  12_000, 11_025, 8000,
];

interface FrameSpan {
  byteCount: number;
  durationMs: number;
}

/** Adds up the complete frames. ADTS stores no duration, and the platforms only estimate one. */
export async function measureAdtsDuration(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  let durationMs = 0;
  let offset = 0;
  for (;;) {
    const bytes = await fileSystem.readRange(path, offset, READ_BYTE_COUNT);
    const frames = measureFrames(bytes);
    if (frames.byteCount === 0) return durationMs;
    durationMs += frames.durationMs;
    offset += frames.byteCount;
  }
}

/** Totals the complete frames at the start of `bytes`. */
function measureFrames(bytes: Uint8Array): FrameSpan {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const total = { byteCount: 0, durationMs: 0 };
  for (;;) {
    const frame = parseFrame(view, total.byteCount);
    if (!frame) return total;
    total.byteCount += frame.byteCount;
    total.durationMs += frame.durationMs;
  }
}

/** Returns null unless a complete frame starts at `index`. */
function parseFrame(view: DataView, index: number): FrameSpan | null {
  if (index + HEADER_BYTE_COUNT > view.byteLength) return null;
  const hasSyncWord = view.getUint16(index) >> 4 === 0xfff;
  const sampleRate = SAMPLE_RATES[(view.getUint8(index + 2) >> 2) & 0xf];
  const byteCount = (view.getUint32(index + 2) >> 5) & 0x1fff;
  const isComplete =
    byteCount >= HEADER_BYTE_COUNT && index + byteCount <= view.byteLength;
  if (!hasSyncWord || !sampleRate || !isComplete) return null;
  return { byteCount, durationMs: (SAMPLES_PER_FRAME * 1000) / sampleRate };
}
