export const MAX_RECORDING_MS = 30 * 60_000;
/** The warning starts a minute before the limit. */
export const RECORDING_WARNING_MS = MAX_RECORDING_MS - 60_000;

/** Formats "1:06". */
export function formatAudioDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
