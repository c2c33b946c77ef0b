import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { MomentForm } from '@/domain/moment-form';
import { getCoordinates, type Place } from '@/domain/place';

interface PlaceFieldState {
  place: Place | null;
  setPlace: (place: Place | null) => void;
  /** Typed text has no coordinates, as it may name somewhere else. */
  typeLabel: (label: string) => void;
  /** The typed label at the coordinates that typing removed, for a mere change of wording. */
  relabeledPlace: Place | null;
}

export function usePlaceField(): PlaceFieldState {
  const { field } = useController<MomentForm, 'place'>({ name: 'place' });
  const [replacedPlace, setReplacedPlace] = useState<Place | null>(null);
  const place = field.value;

  return {
    place,
    setPlace: newPlace => {
      setReplacedPlace(null);
      field.onChange(newPlace);
    },
    typeLabel: label => {
      if (getCoordinates(place)) setReplacedPlace(place);
      field.onChange(
        label.trim() ? { label, lat: null, lng: null, source: 'typed' } : null,
      );
    },
    relabeledPlace:
      replacedPlace && place?.source === 'typed'
        ? { ...replacedPlace, label: place.label }
        : null,
  };
}
