import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { DeviceImage, DevicePhoto } from './photo';
import { RETENTION_DAYS, RETENTION_MS } from './record';
import { formatCount, joinDetails } from './text';
import { formatTimestamp } from './time-text';

export type DeletedItemKind =
  'story' | 'moment' | 'person' | 'photo' | 'photoImage' | 'narration';

/** An entry of Recently deleted. */
export interface DeletedItem {
  kind: DeletedItemKind;
  id: string;
  title: string;
  photo: DevicePhoto | DeviceImage | null;
  /** Set for a story. */
  momentCount?: number;
  /** The retention period starts when this device first sees the deletion. */
  deletionSeenAt: number | null;
}

export function formatRemainingRetention(
  { deletionSeenAt }: Pick<DeletedItem, 'deletionSeenAt'>,
  currentTime: number,
): string {
  const purgeTime = (deletionSeenAt ?? currentTime) + RETENTION_MS;
  const dayCount = clamp(
    Math.ceil((purgeTime - currentTime) / millisecondsInDay),
    1,
    RETENTION_DAYS,
  );
  return dayCount === 1 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

/** Formats "48 moments · Deleted today at 14:05" for a story, and null for other items. */
export function formatStoryDetails(
  { momentCount, deletionSeenAt }: DeletedItem,
  currentTime: number,
): string | null {
  if (momentCount === undefined) return null;
  return joinDetails([
    formatCount(momentCount, 'moment'),
    `Deleted ${formatTimestamp(deletionSeenAt ?? currentTime, currentTime)}`,
  ]);
}
