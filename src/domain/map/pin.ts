import { getCoordinates, type Coordinates, type Place } from '../place';
import { getDistanceKm } from './geography';

/** A shorter move corrects the position of the same place. */
const MIN_RENAME_DISTANCE_KM = 5;

/** Whether to offer `pinName` in place of the label that `place` has. */
export function shouldOfferName(
  place: Place | null,
  pin: Coordinates,
  pinName: string,
): boolean {
  const savedPin = getCoordinates(place);
  if (!place?.label || !savedPin || place.label === pinName) return false;
  return getDistanceKm(savedPin, pin) >= MIN_RENAME_DISTANCE_KM;
}
