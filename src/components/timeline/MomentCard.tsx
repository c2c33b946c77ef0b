import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { joinDetails } from '@/domain/text';
import { useHasDraft } from '@/hooks/moments/use-drafts';
import { useCategoryColor } from '@/hooks/use-theme';
import { AvatarStack } from '../family/AvatarStack';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PhotoMosaic } from './PhotoMosaic';

const DRAFT_LABEL = 'Unsaved changes';

export function MomentCard({ moment }: { moment: MomentDetails }): ReactNode {
  const navigation = useNavigation();
  const color = useCategoryColor(moment.category?.color);
  const dateAndCategory = joinDetails([
    formatMomentDate(moment),
    moment.category?.name,
  ]);
  const placeName = getPlaceLabel(moment.place);
  const hasDraft = useHasDraft(moment.id);
  const spokenParts = [
    moment.title,
    dateAndCategory,
    placeName,
    isPrivate(moment) && 'Private',
    hasDraft && DRAFT_LABEL,
  ];

  return (
    <Pressable
      testID="moment-card"
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('MomentDetail', { momentId: moment.id })
      }
      className="active:opacity-80"
    >
      <Card>
        <PhotoMosaic photos={moment.photos} />
        <View className="gap-1 px-4 py-3.5">
          <View className="flex-row gap-2">
            <Text variant="label" className="flex-1" style={{ color }}>
              {dateAndCategory}
            </Text>
            {isPrivate(moment) && (
              <Icon icon={Lock} size={15} color="mutedForeground" />
            )}
          </View>
          <Text variant="cardTitle" numberOfLines={3}>
            {moment.title}
          </Text>
          {moment.photos.length === 0 && moment.text !== '' && (
            <Text
              variant="story"
              numberOfLines={3}
              className="text-[15px] leading-[23px] text-muted-foreground"
            >
              {moment.text}
            </Text>
          )}
          {(placeName !== null || moment.personIds.length > 0) && (
            <View className="flex-row items-center gap-2">
              {placeName !== null && <PlaceLabel name={placeName} />}
              <AvatarStack personIds={moment.personIds} />
            </View>
          )}
          {hasDraft && <DraftLabel />}
        </View>
      </Card>
    </Pressable>
  );
}

function PlaceLabel({ name }: { name: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={MapPin} size={14} color="mutedForeground" />
      <Text variant="secondary" numberOfLines={2} className="shrink">
        {name}
      </Text>
    </View>
  );
}

function DraftLabel(): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={PenLine} size={14} color="primary" />
      <Text
        variant="secondary"
        className="shrink font-sans-medium text-primary"
      >
        {DRAFT_LABEL}
      </Text>
    </View>
  );
}
