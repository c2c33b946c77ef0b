import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useDeleteMoment } from '@/hooks/moments/use-delete-moment';
import { PlaceCard } from '../map/PlaceCard';
import { PersonChips } from '../family/PersonChips';
import { EarlierVersionsRow } from '../sync/EarlierVersionsRow';
import { Button } from '../ui/Button';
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
      <PersonChips personIds={moment.personIds} />
      <PlaceCard moment={moment} />
      <EarlierVersionsRow momentId={moment.id} />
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
