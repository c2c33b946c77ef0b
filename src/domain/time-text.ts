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
