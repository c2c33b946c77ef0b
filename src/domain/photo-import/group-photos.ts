import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import { getDistanceKm } from '../map/geography';
import {
  DEFAULT_TIME,
  getTakenDate,
  type FileMetadata,
} from '../photo-dates/photo-date';
import type { Coordinates } from '../place';

const MAX_GAP_MS = 8 * millisecondsInHour;
/** Photos that are known to share a place may be days apart, as on a holiday. */
const MAX_GAP_IN_PLACE_MS = 48 * millisecondsInHour;
const MAX_DURATION_MS = 15 * millisecondsInDay;
const MAX_DISTANCE_KM = 50;
const UNDATED_SORT_KEY = '9999';

interface Group<Photo> {
  photos: Photo[];
  startTime: number;
  endTime: number;
  location: Coordinates | null;
}

/**
 * Groups photos by date and place, oldest first and undated last. A photo whose
 * day is unknown is a group of its own.
 */
export function groupPhotos<Photo extends FileMetadata>(
  photos: Photo[],
): Photo[][] {
  const datedPhotos = photos
    .flatMap(photo => {
      const time = getTime(photo);
      return time === null ? [] : [{ photo, time }];
    })
    .sort((first, second) => first.time - second.time);

  const groups: Group<Photo>[] = [];
  for (const { photo, time } of datedPhotos) {
    const { exifLat: lat, exifLng: lng } = photo;
    const location = lat === null || lng === null ? null : { lat, lng };
    const group = groups.at(-1);
    if (group && belongsToGroup(group, time, location)) {
      group.photos.push(photo);
      group.endTime = time;
      group.location ??= location;
    } else {
      groups.push({
        photos: [photo],
        startTime: time,
        endTime: time,
        location,
      });
    }
  }
  return sortBy(
    [
      ...groups.map(group => group.photos),
      ...photos.filter(photo => getTime(photo) === null).map(photo => [photo]),
    ],
    [([first]) => (first && getTakenDate(first)?.date) ?? UNDATED_SORT_KEY],
  );
}

/** Read as UTC, wall-clock times are as far apart in every time zone. */
function getTime({ takenAt, inexactDate }: FileMetadata): number | null {
  if (takenAt) return Date.parse(`${takenAt}Z`);
  return inexactDate?.precision === 'day'
    ? Date.parse(`${inexactDate.date}T${DEFAULT_TIME}Z`)
    : null;
}

function belongsToGroup(
  group: Group<unknown>,
  time: number,
  location: Coordinates | null,
): boolean {
  if (time - group.startTime > MAX_DURATION_MS) return false;
  const gap = time - group.endTime;
  if (!location || !group.location) return gap <= MAX_GAP_MS;
  return (
    gap <= MAX_GAP_IN_PLACE_MS &&
    getDistanceKm(group.location, location) <= MAX_DISTANCE_KM
  );
}
