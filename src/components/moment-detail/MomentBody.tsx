import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useDeleteMoment } from '@/hooks/moments/use-delete-moment';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MomentHeading } from './MomentHeading';

export function MomentBody({ moment }: { moment: MomentDetails }): ReactNode {
  const deleteMoment = useDeleteMoment(moment);
  return (
    <View className="w-full max-w-content grow gap-4 self-center px-5">
      <MomentHeading moment={moment} />
      {moment.text !== '' && (
        <Text variant="story" selectable>
          {moment.text}
        </Text>
      )}
      {moment.place && (
        <ListGroup>
          <ListRow icon={MapPin} title={moment.place.label} />
        </ListGroup>
      )}
      <Button
        label="Delete this moment"
        icon={Trash}
        variant="destructiveText"
        size="compact"
        className="mt-auto"
        onPress={deleteMoment}
      />
    </View>
  );
}
