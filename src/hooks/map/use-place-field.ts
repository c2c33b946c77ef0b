import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { MomentForm } from '@/domain/moment-form';
import { isPlaceOfPhoto } from '@/domain/photo-autofill';
import { getCoordinates, type Place } from '@/domain/place';
import { createTypedPlace, getRepinnedPlace } from '@/domain/typed-place';

interface PlaceFieldState {
  place: Place | null;
  /** Whether one of the moment's present photos gave the place. */
  isFromPhoto: boolean;
  /** Whether the label has been typed since the coordinates were set. */
  isRetyped: boolean;
  repinnedPlace: Place | null;
  setPlace: (place: Place | null) => void;
  typeLabel: (label: string) => void;
}

export function usePlaceField(): PlaceFieldState {
  const { control, setValue } = useFormContext<MomentForm>();
  const { field } = useController({ control, name: 'place' });
  const pinnedPlace = useWatch({ control, name: 'pinnedPlace' });
  const photos = useWatch({ control, name: 'photos' });
  const place = field.value;

  function changePlace(newPlace: Place | null, newPinned: Place | null): void {
    setValue('isPlaceFromPhoto', false);
    setValue('pinnedPlace', newPinned);
    field.onChange(newPlace);
  }

  return {
    place,
    isFromPhoto: pinnedPlace === null && isPlaceOfPhoto(place, photos),
    isRetyped: pinnedPlace !== null,
    repinnedPlace: getRepinnedPlace({ place, pinnedPlace }),
    setPlace: newPlace => changePlace(newPlace, null),
    typeLabel: label => {
      const newPinned = pinnedPlace ?? (getCoordinates(place) && place);
      changePlace(createTypedPlace(label, newPinned), newPinned);
    },
  };
}
