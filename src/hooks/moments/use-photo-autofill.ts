import { useFormContext } from 'react-hook-form';
import { isDateInputEmpty } from '@/domain/date-input';
import type { MomentForm } from '@/domain/moment-form';
import type { ImportedPhoto } from '@/domain/photo';
import { getDateFromPhotos } from '@/domain/photo-autofill';
import { findPhotoPlace } from '@/lib/places/find-photo-place';
import { useServices } from '../use-services';

/**
 * Returns a function to call after photos are added or removed. It fills an
 * empty date and place from them, and clears what a removed photo filled.
 */
export function usePhotoAutofill(): (added: ImportedPhoto[]) => Promise<void> {
  const services = useServices();
  const { getValues, setValue } = useFormContext<MomentForm>();

  function updateDate(): void {
    const date = getDateFromPhotos(getValues());
    if (!date) return;
    setValue('isDateFromPhoto', date.isDateFromPhoto);
    setValue('precision', date.precision);
    setValue('startDate', date.startDate, {
      shouldValidate: !isDateInputEmpty(date.startDate),
    });
  }

  async function updatePlace(added: ImportedPhoto[]): Promise<void> {
    // Otherwise only `added` counts, so a place that the user removed stays removed.
    const photos = getValues('isPlaceFromPhoto') ? getValues('photos') : added;
    const place = await findPhotoPlace(services, photos);
    if (getValues('place') !== null && !getValues('isPlaceFromPhoto')) return;
    setValue('isPlaceFromPhoto', place !== null);
    setValue('pinnedPlace', null);
    setValue('place', place);
  }

  return added => {
    updateDate();
    return updatePlace(added);
  };
}
