import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { isDateInputEmpty } from '@/domain/date-input';
import { getDateFromPhotos, type MomentForm } from '@/domain/moment-form';
import type { ImportedPhoto } from '@/domain/photo';
import type { Place } from '@/domain/place';
import { findPhotoPlace } from '@/lib/places/find-photo-place';
import { useServices } from '../use-services';

/**
 * Returns a function to call after photos are added or removed. It fills an
 * empty date and place from them, and clears what a removed photo filled.
 */
export function usePhotoAutofill(): (added: ImportedPhoto[]) => Promise<void> {
  const services = useServices();
  const { getValues, setValue } = useFormContext<MomentForm>();
  const filledPlaceRef = useRef<Place>(null);

  function updateDate(): void {
    const date = getDateFromPhotos(getValues());
    if (!date) return;
    setValue('precision', date.precision);
    setValue('startDate', date.startDate, {
      shouldValidate: !isDateInputEmpty(date.startDate),
    });
  }

  function isPlaceAutofilled(): boolean {
    const place = getValues('place');
    return place !== null && isEqual(place, filledPlaceRef.current);
  }

  async function updatePlace(added: ImportedPhoto[]): Promise<void> {
    // Otherwise only `added` counts, so a place that the user removed stays removed.
    const photos = isPlaceAutofilled() ? getValues('photos') : added;
    const place = await findPhotoPlace(services, photos);
    if (getValues('place') !== null && !isPlaceAutofilled()) return;
    filledPlaceRef.current = place;
    setValue('place', place);
  }

  return added => {
    updateDate();
    return updatePlace(added);
  };
}
