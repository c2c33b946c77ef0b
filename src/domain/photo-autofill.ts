import { EMPTY_DATE_INPUT, isDateInputEmpty, toDateInput } from './date-input';
import type { MomentForm } from './moment-form';
import { getPhotoDate, type PhotoMetadata } from './photo';
import type { Place } from './place';

type PhotoDateFields = Pick<
  MomentForm,
  'startDate' | 'precision' | 'isDateFromPhoto'
>;

/** Returns the date that the form's photos give it, or null when its date stays. */
export function getDateFromPhotos(form: MomentForm): PhotoDateFields | null {
  const { isDateFromPhoto } = form;
  if (!isDateFromPhoto && !isDateInputEmpty(form.startDate)) return null;
  const date = form.photos.map(getPhotoDate).find(Boolean);
  if (date) {
    return {
      startDate: toDateInput(date, 'day'),
      // A precision that the user chose for the last photo's date still applies.
      precision: isDateFromPhoto ? form.precision : 'day',
      isDateFromPhoto: true,
    };
  }
  return isDateFromPhoto
    ? { startDate: EMPTY_DATE_INPUT, precision: 'year', isDateFromPhoto: false }
    : null;
}

/** Whether `place` was read from one of `photos`. */
export function isPlaceOfPhoto(
  place: Place | null,
  photos: PhotoMetadata[],
): boolean {
  return (
    place?.source === 'photo' &&
    photos.some(
      ({ exifLat, exifLng }) => exifLat === place.lat && exifLng === place.lng,
    )
  );
}
