import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { isDateInputEmpty } from '@/domain/date-input';
import type { PartialDate } from '@/domain/dates';
import type { MomentForm } from '@/domain/moment-form';
import type { ImportedPhoto } from '@/domain/photo';
import { getDateFromPhotos, inferInexactDates } from '@/domain/photo-autofill';
import type { DatedPhoto } from '@/lib/photo-import/import-dated-photo';
import { findPhotoPlace } from '@/lib/map/find-photo-place';
import { useServices } from '../use-services';

/**
 * Returns a function to call after photos are added or removed. It fills an
 * empty date and place from them, and clears what a removed photo filled.
 */
export function usePhotoAutofill(): (added: DatedPhoto[]) => Promise<void> {
  const services = useServices();
  const { getValues, setValue } = useFormContext<MomentForm>();
  const inexactDatesRef = useRef<Partial<Record<string, PartialDate>>>(
    inferInexactDates(getValues()),
  );

  function updateDate(): void {
    const date = getDateFromPhotos(getValues(), inexactDatesRef.current);
    if (!date) return;
    setValue('isApproximate', date.isApproximate);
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
    for (const { photo, inexactDate } of added) {
      inexactDatesRef.current[photo.id] = inexactDate;
    }
    updateDate();
    return updatePlace(added.map(({ photo }) => photo));
  };
}
