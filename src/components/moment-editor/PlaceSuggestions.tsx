import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Place } from '@/domain/place';
import {
  usePlaceSuggestions,
  type SuggestionStatus,
} from '@/hooks/map/use-place-suggestions';
import { useServices } from '@/hooks/use-services';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface PlaceSuggestionsProps {
  text: string;
  hasPin: boolean;
  repinnedPlace: Place | null;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({
  text,
  hasPin,
  repinnedPlace,
  onSelect,
}: PlaceSuggestionsProps): ReactNode {
  const { providerName } = useServices().placeSearch;
  const { status, places } = usePlaceSuggestions(text);
  const fallbackMessage = hasPin
    ? 'Your own words will be kept, and so will the pin.'
    : 'Your own words will be kept, and you can add a pin later.';
  const messages: Record<SuggestionStatus, string> = {
    idle: `As you type, ${providerName} suggests places. Only this field is sent.`,
    loading: `Asking ${providerName} for suggestions…`,
    found: `Suggestions come from ${providerName}.`,
    notFound: `${providerName} doesn’t know this place. ${fallbackMessage}`,
    unavailable: `Suggestions aren’t available just now. ${fallbackMessage}`,
  };

  return (
    <>
      {repinnedPlace && (
        <SuggestionRow
          icon={Undo2}
          title="Keep the pin where it was"
          onPress={() => onSelect(repinnedPlace)}
        />
      )}
      {places.map(place => (
        <SuggestionRow
          key={place.label}
          icon={MapPin}
          title={place.label}
          onPress={() => onSelect(place)}
        />
      ))}
      <Text
        aria-live="polite"
        variant="secondary"
        className="pb-3 pl-[58px] pr-4 text-[13px] leading-[18px]"
      >
        {messages[status]}
      </Text>
    </>
  );
}

function SuggestionRow({
  icon,
  title,
  onPress,
}: {
  icon: LucideIcon;
  title: string;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={title}
      tone="action"
      onPress={onPress}
      leading={
        <View className="w-[30px] items-center">
          <Icon icon={icon} size={17} color="mutedForeground" />
        </View>
      }
    />
  );
}
