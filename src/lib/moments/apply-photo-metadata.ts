import { isDateInputEmpty, toDateInput } from '@/domain/date-input';
import type { MomentForm } from '@/domain/moment-form';
import { getPhotoDate } from '@/domain/photo';

/** Returns the date of the first dated photo, while the user has set no date. */
export function getDateFromPhotos(
  form: MomentForm,
): Pick<MomentForm, 'startDate' | 'precision'> | null {
  if (form.isDateSetByUser && !isDateInputEmpty(form.startDate)) return null;
  const date = form.photos.map(getPhotoDate).find(Boolean);
  return date
    ? { startDate: toDateInput(date, 'day'), precision: 'day' }
    : null;
}
