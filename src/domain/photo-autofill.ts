import {
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
  toDateInput,
} from './date-input';
import type { DatePrecision, PartialDate } from './dates';
import type { MomentForm } from './moment-form';
import { getPhotoDate, type PhotoMetadata } from './photo';
import { getTakenDate } from './photo-dates/photo-date';
import type { Place } from './place';

type PhotoDateFields = Pick<
  MomentForm,
  'startDate' | 'precision' | 'isApproximate' | 'isDateFromPhoto'
>;

const COARSEST_FIRST: DatePrecision[] = ['year', 'month', 'day'];

/** Returns the date that the form's photos give it, or null when its date stays. */
export function getDateFromPhotos(
  form: MomentForm,
  inexactDatesById: Partial<Record<string, PartialDate>> = {},
): PhotoDateFields | null {
  const { isDateFromPhoto } = form;
  if (!isDateFromPhoto && !isDateInputEmpty(form.startDate)) return null;
  const taken = form.photos
    .map(({ id, takenAt }) =>
      getTakenDate({ takenAt, inexactDate: inexactDatesById[id] }),
    )
    .find(Boolean);
  if (taken) {
    // A coarser precision that the user chose for the last photo's day still applies.
    const isChosen = isDateFromPhoto && form.startDate.day !== '';
    const precisions = [taken.precision, isChosen && form.precision];
    return {
      startDate: toDateInput(taken.date, taken.precision),
      precision:
        COARSEST_FIRST.find(value => precisions.includes(value)) ?? 'day',
      isApproximate:
        taken.isApproximate || (!isDateFromPhoto && form.isApproximate),
      isDateFromPhoto: true,
    };
  }
  return isDateFromPhoto
    ? {
        startDate: EMPTY_DATE_INPUT,
        precision: 'year',
        isApproximate: false,
        isDateFromPhoto: false,
      }
    : null;
}

/** A draft stores the date that a photo gave it, but not which photo. Any without `takenAt` may have. */
export function inferInexactDates(
  form: MomentForm,
): Record<string, PartialDate> {
  const { startDate, precision, isApproximate, photos } = form;
  const { date } = parseDateInput(startDate, precision);
  const day = parseDateInput(startDate, 'day').date;
  const isExact = day && photos.some(photo => getPhotoDate(photo) === day);
  if (!form.isDateFromPhoto || !date || isExact) return {};
  return Object.fromEntries(
    photos.map(({ id }) => [id, { date, precision, isApproximate }]),
  );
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
