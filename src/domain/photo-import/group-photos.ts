import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getDistanceKm } from '../map/geography';
import type { PhotoMetadata } from '../photo';
import type { Coordinates } from '../place';

const MAX_GAP_MS = 8 * millisecondsInHour;
/** Photos that are known to share a place may be days apart, as on a holiday. */
const MAX_GAP_IN_PLACE_MS = 48 * millisecondsInHour;
const MAX_DURATION_MS = 15 * millisecondsInDay;
const MAX_DISTANCE_KM = 50;

interface Group<Photo> {
  photos: Photo[];
  startTime: number;
  endTime: number;
  location: Coordinates | null;
}

/** Groups photos by date and place, oldest first. Each undated photo follows as a group of its own. */
export function groupPhotos<Photo extends PhotoMetadata>(
  photos: Photo[],
): Photo[][] {
  const datedPhotos = photos
    // Read as UTC, wall-clock times are as far apart in every time zone.
    .flatMap(photo =>
      photo.takenAt ? [{ photo, time: Date.parse(`${photo.takenAt}Z`) }] : [],
    )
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
  return [
    ...groups.map(group => group.photos),
    ...photos.filter(photo => !photo.takenAt).map(photo => [photo]),
  ];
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
