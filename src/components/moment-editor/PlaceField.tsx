import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  getCoordinates,
  MAX_PLACE_LABEL_LENGTH,
  type Place,
} from '@/domain/place';
import { usePlaceField } from '@/hooks/map/use-place-field';
import { StillMap } from '../map/StillMap';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRowLayout } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { PlaceSuggestions } from './PlaceSuggestions';

/** The space between the field and the keyboard that shows three suggestions. */
export const SUGGESTIONS_CLEARANCE = 190;

export function PlaceField({
  onFocusChange,
}: {
  onFocusChange: (isFocused: boolean) => void;
}): ReactNode {
  const { place, isFromPhoto, isRetyped, repinnedPlace, setPlace, typeLabel } =
    usePlaceField();
  // Until the user turns to this field, a stored label is not sent to the geocoder.
  const [isSearching, setIsSearching] = useState(false);
  const coordinates = getCoordinates(place);

  function choosePlace(newPlace: Place | null): void {
    setPlace(newPlace);
    setIsSearching(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <ListRowLayout leading={<IconTile icon={MapPin} />}>
        <View className="flex-1">
          <TextInput
            label="Place"
            placeholder="Where was it?"
            maxLength={MAX_PLACE_LABEL_LENGTH}
            autoCorrect={false}
            enterKeyHint="done"
            value={place?.label ?? ''}
            onFocus={() => {
              setIsSearching(true);
              onFocusChange(true);
            }}
            onBlur={() => onFocusChange(false)}
            onChangeText={label => {
              setIsSearching(true);
              typeLabel(label);
            }}
            className="min-h-[52px]"
          />
          {isFromPhoto && (
            <Text
              variant="secondary"
              className="pointer-events-none -mt-3.5 pb-2.5"
            >
              From your photo
            </Text>
          )}
        </View>
        {place && (
          <IconButton
            icon={X}
            label="Remove the place"
            variant="plain"
            className="-mr-3"
            onPress={() => choosePlace(null)}
          />
        )}
      </ListRowLayout>
      {isSearching && (!coordinates || isRetyped) && (
        <PlaceSuggestions
          text={place?.label.trim() ?? ''}
          hasPin={coordinates !== null}
          repinnedPlace={repinnedPlace}
          onSelect={choosePlace}
        />
      )}
      {coordinates && (
        <View className="mx-4 mb-3 overflow-hidden rounded-field">
          <StillMap coordinates={coordinates} height={110} />
        </View>
      )}
    </>
  );
}
