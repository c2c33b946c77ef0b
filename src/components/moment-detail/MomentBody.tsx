import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useDeleteMoment } from '@/hooks/moments/use-delete-moment';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { PersonChips } from '../family/PersonChips';
import { PlaceCard } from '../map/PlaceCard';
import { MomentNarrations } from '../narrations/MomentNarrations';
import { EarlierVersionsRow } from '../sync/EarlierVersionsRow';
import { ReplacedWordingCallout } from '../sync/ReplacedWordingCallout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AdjacentMoments } from './AdjacentMoments';
import { DeleteMomentButton } from './DeleteMomentButton';
import { MomentHeading } from './MomentHeading';
import { UnsavedChangesCallout } from './UnsavedChangesCallout';

interface MomentBodyProps {
  moment: MomentDetails;
  /** Of the photo that is shown above. */
  caption: string | undefined;
}

export function MomentBody({
  moment,
  caption = '',
}: MomentBodyProps): ReactNode {
  const navigation = useNavigation();
  const deleteMoment = useDeleteMoment(moment, () => navigation.goBack());
  const narrations = useNarrations(moment.id);
  const hasText = moment.text.trim() !== '';
  return (
    <View className="w-full max-w-content grow gap-4 self-center px-5">
      {caption !== '' && (
        <View className="-mt-1 border-b border-border pb-3.5">
          <Text
            variant="story"
            selectable
            className="text-[15px] leading-[22px] text-muted-foreground"
          >
            {caption}
          </Text>
        </View>
      )}
      <MomentHeading moment={moment} />
      <ReplacedWordingCallout ownerId={moment.id} />
      {moment.photos.map(({ id }) => (
        <ReplacedWordingCallout
          key={id}
          ownerId={id}
          title="Two phones changed a caption"
        />
      ))}
      <UnsavedChangesCallout momentId={moment.id} />
      {!hasText && narrations?.length === 0 && (
        <ListGroup>
          <ListRow
            icon={PenLine}
            title="Write what you remember"
            tone="action"
            onPress={() =>
              navigation.navigate('MomentEditor', { momentId: moment.id })
            }
          />
        </ListGroup>
      )}
      {hasText && (
        <Text variant="story" selectable>
          {moment.text}
        </Text>
      )}
      {narrations && (
        <MomentNarrations moment={moment} narrations={narrations} />
      )}
      <PersonChips personIds={moment.personIds} />
      <PlaceCard moment={moment} />
      <EarlierVersionsRow ownerId={moment.id} />
      {moment.photos.map(({ id }, index) => (
        <EarlierVersionsRow
          key={id}
          ownerId={id}
          title={`Earlier captions of photo ${index + 1}`}
        />
      ))}
      <View className="mt-auto gap-3 pt-2">
        <AdjacentMoments moment={moment} />
        <DeleteMomentButton onPress={deleteMoment} />
      </View>
    </View>
  );
}
