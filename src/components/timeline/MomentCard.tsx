import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { TimelineMoment } from '@/db/repositories/timeline';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { formatDuration } from '@/domain/time-text';
import { joinDetails } from '@/domain/text';
import { useHasDraft } from '@/hooks/moments/use-drafts';
import { useCategoryColor } from '@/hooks/use-theme';
import { AvatarStack } from '../family/AvatarStack';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PhotoMosaic } from './PhotoMosaic';

const DRAFT_LABEL = 'Unsaved changes';

export function MomentCard({ moment }: { moment: TimelineMoment }): ReactNode {
  const navigation = useNavigation();
  const color = useCategoryColor(moment.category?.color);
  const dateAndCategory = joinDetails([
    formatMomentDate(moment),
    moment.category?.name,
  ]);
  const placeName = getPlaceLabel(moment.place);
  const hasDraft = useHasDraft(moment.id);
  const voiceLabel =
    moment.recordingDurationMs === null
      ? null
      : `Told aloud · ${formatDuration(moment.recordingDurationMs)}`;
  const spokenParts = [
    moment.title,
    dateAndCategory,
    placeName,
    isPrivate(moment) && 'Private',
    voiceLabel,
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
          {moment.photos.length === 0 && moment.excerpt !== '' && (
            <Text
              variant="story"
              numberOfLines={3}
              className="text-[15px] leading-[23px] text-muted-foreground"
            >
              {moment.excerpt}
            </Text>
          )}
          {(placeName !== null || moment.personIds.length > 0) && (
            <View className="flex-row items-center gap-2">
              {placeName !== null && <PlaceLabel name={placeName} />}
              <AvatarStack personIds={moment.personIds} />
            </View>
          )}
          {voiceLabel !== null && <StatusLabel icon={Mic} label={voiceLabel} />}
          {hasDraft && <StatusLabel icon={PenLine} label={DRAFT_LABEL} />}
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

function StatusLabel({
  icon,
  label,
}: {
  icon: LucideIcon;
  label: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={14} color="primary" />
      <Text
        variant="secondary"
        className="shrink font-sans-medium text-primary"
      >
        {label}
      </Text>
    </View>
  );
}
