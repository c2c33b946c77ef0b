import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Moment } from '@/domain/moment';
import { getCoordinates } from '@/domain/place';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StillMap } from './StillMap';

/** A moment's place, with a map when it has coordinates. It opens the full map, where the pin is set. */
export function PlaceCard({ moment }: { moment: Moment }): ReactNode {
  const navigation = useNavigation();
  const { id: momentId, place } = moment;
  const coordinates = getCoordinates(place);
  const label = place?.label || (coordinates ? 'On the map' : 'Where was it?');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${coordinates ? 'open the map' : 'add a pin'}`}
      onPress={() => navigation.navigate('MomentMap', { momentId })}
      className="active:opacity-70"
    >
      <Card>
        {coordinates && <StillMap coordinates={coordinates} height={150} />}
        <View className="min-h-12 flex-row items-center gap-2.5 px-4 py-2.5">
          <Icon icon={MapPin} size={18} />
          <Text className="flex-1">{label}</Text>
          {coordinates ? (
            <Icon icon={Maximize2} size={17} color="mutedForeground" />
          ) : (
            <Text className="font-sans-semibold text-primary">Add a pin</Text>
          )}
        </View>
      </Card>
    </Pressable>
  );
}
