import { formatDate, getLocalDate } from './dates';

/** Formats "today at 14:05" or "12 May 2004 at 14:05", in the phone's time zone. */
export function formatTimestamp(
  timestamp: number,
  currentTime: number,
): string {
  const date = getLocalDate(timestamp);
  const day =
    date === getLocalDate(currentTime) ? 'today' : formatDate(date, 'day');
  return `${day} at ${new Date(timestamp).toTimeString().slice(0, 5)}`;
}

/** Formats "1:06". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
