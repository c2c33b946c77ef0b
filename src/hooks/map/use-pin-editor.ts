import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { shouldOfferName } from '@/domain/map/pin';
import type { Moment } from '@/domain/moment';
import { getCoordinates, type Coordinates } from '@/domain/place';
import { findPlaceName } from '@/lib/map/find-place-name';
import { setMomentPlace } from '@/lib/map/set-moment-place';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export interface PinEditor {
  pin: Coordinates | null;
  movePin: (pin: Coordinates) => void;
  /** The label that Save would store. */
  label: string;
  /** The name of the pin's surroundings, once it is far from the saved place. */
  offeredName: string | null;
  isNameAccepted: boolean;
  setIsNameAccepted: (isAccepted: boolean) => void;
  isMoved: boolean;
  canSave: boolean;
  savePin: () => void;
}

/** Holds a moved pin in memory. Only `savePin` writes it. */
export function usePinEditor({ id, place }: Moment): PinEditor {
  const services = useServices();
  const navigation = useNavigation();
  const [movedPin, movePin] = useState<Coordinates | null>(null);
  const [isNameAccepted, setIsNameAccepted] = useState(false);
  const allowLeave = useConfirmLeave(movedPin !== null);

  const { data: pinName, isFetching } = useQuery({
    queryKey: ['placeName', movedPin],
    queryFn: () => movedPin && findPlaceName(services, movedPin),
    placeholderData: keepPreviousData,
  });
  const offeredName =
    movedPin && pinName && shouldOfferName(place, movedPin, pinName)
      ? pinName
      : null;
  const label =
    (isNameAccepted && offeredName) || place?.label || pinName || '';

  const { mutate, isPending } = useMutation({
    mutationFn: (pin: Coordinates) =>
      setMomentPlace(services, id, { label, ...pin, source: 'pin' }),
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return {
    pin: movedPin ?? getCoordinates(place),
    movePin,
    label,
    offeredName,
    isNameAccepted,
    setIsNameAccepted,
    isMoved: movedPin !== null,
    canSave: movedPin !== null && !isFetching && !isPending,
    savePin: () => {
      if (movedPin) mutate(movedPin);
    },
  };
}
