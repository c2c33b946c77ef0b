import { formatDate, getLocalDate } from '../dates';
import { formatCount, joinDetails } from '../text';
import type { BackupCounts } from './manifest';

/** Formats the day that the phone's clock showed at `time`: "12 May 2004". */
export function formatDay(time: number): string {
  return formatDate(getLocalDate(time), 'day');
}

export function formatBackupCounts(counts: BackupCounts): string {
  return joinDetails([
    formatCount(counts.momentCount, 'moment'),
    formatCount(counts.photoCount, 'photo'),
    formatCount(counts.personCount, 'person', 'people'),
  ]);
}
