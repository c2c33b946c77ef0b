import type { Size } from '../geometry';
import { formatCount, joinWithAnd } from '../text';

export type VideoShape = 'landscape' | 'portrait';

export const FRAME_SIZES: Record<VideoShape, Size> = {
  landscape: { width: 1280, height: 720 },
  portrait: { width: 720, height: 1280 },
};

/** Bitrates are in bits a second. Photos move slowly, so they need far less than a film. */
export const VIDEO_ENCODING = {
  frameRate: 30,
  videoBitrate: 1_500_000,
  audioBitrate: 128_000,
};

export const MAX_VIDEO_DURATION_MS = 60 * 60 * 1000;

/** Close to an upper bound: an encoder spends less than its bitrate on a still card. */
export function estimateVideoByteCount(durationMs: number): number {
  const { videoBitrate, audioBitrate } = VIDEO_ENCODING;
  return Math.ceil(((videoBitrate + audioBitrate) / 8) * (durationMs / 1000));
}

/** Formats "45 seconds", "3 minutes" or "3 min 20 s". */
export function formatVideoLength(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return formatCount(seconds, 'second');
  return seconds === 0
    ? formatCount(minutes, 'minute')
    : `${minutes} min ${seconds} s`;
}

/** Formats "2 photos and 1 recording". Empty when both counts are 0. */
export function formatMediaCounts({
  photoCount,
  recordingCount,
}: MediaCounts): string {
  return joinWithAnd([
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
    ...(recordingCount > 0 ? [formatCount(recordingCount, 'recording')] : []),
  ]);
}

export interface MediaCounts {
  photoCount: number;
  recordingCount: number;
}
