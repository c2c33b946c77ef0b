import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TimelineMoment } from '@/db/repositories/timeline';
import { isPrivate } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { formatDuration } from '@/domain/time-text';
import { useCategoryColor } from '@/hooks/use-theme';
import { AvatarStack } from '../family/AvatarStack';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { formatDateAndCategory, MomentButton } from './MomentButton';
import { PhotoMosaic } from './PhotoMosaic';

/** The window width, at fontScale 1, that leaves a title enough space beside a photo. */
const MIN_SIDE_PHOTO_WIDTH = 360;

interface Status {
  icon: LucideIcon;
  label: string;
}

/** A single photo stands beside the words, and several stand above them. */
export function MomentCard({
  moment,
  hasDraft,
}: {
  moment: TimelineMoment;
  hasDraft: boolean;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const color = useCategoryColor(moment.category?.color);
  const { photos, personIds, excerpt } = moment;
  const sidePhoto =
    photos.length === 1 && width / fontScale >= MIN_SIDE_PHOTO_WIDTH
      ? photos[0]
      : undefined;
  const placeName = getPlaceLabel(moment.place);
  const statuses = listStatuses(moment, hasDraft);

  return (
    <MomentButton
      moment={moment}
      statusLabels={statuses.map(({ label }) => label)}
      className="overflow-hidden rounded-card border border-border bg-card active:opacity-80"
    >
      {!sidePhoto && <PhotoMosaic photos={photos} />}
      <View className="gap-1 px-3.5 py-3">
        <View className="flex-row gap-2">
          <Text variant="label" className="flex-1" style={{ color }}>
            {formatDateAndCategory(moment)}
          </Text>
          {isPrivate(moment) && (
            <Icon icon={Lock} size={15} color="mutedForeground" />
          )}
        </View>
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="cardTitle" numberOfLines={3}>
              {moment.title}
            </Text>
            {excerpt !== '' && (
              <Text
                variant="story"
                numberOfLines={2}
                className="text-[15px] leading-[22px] text-muted-foreground"
              >
                {excerpt}
              </Text>
            )}
          </View>
          {sidePhoto && (
            <PhotoImage
              photo={sidePhoto}
              size="thumbnail"
              className="mt-0.5 h-[100px] w-[100px] rounded-field"
            />
          )}
        </View>
        {(placeName !== null || personIds.length > 0) && (
          <View className="flex-row items-center gap-1">
            {placeName !== null && <PlaceLabel name={placeName} />}
            {personIds.length > 0 && <AvatarStack personIds={personIds} />}
          </View>
        )}
        {statuses.map(status => (
          <StatusLabel key={status.label} {...status} />
        ))}
      </View>
    </MomentButton>
  );
}

function listStatuses(
  { recordingDurationMs }: TimelineMoment,
  hasDraft: boolean,
): Status[] {
  return [
    recordingDurationMs !== null && {
      icon: Mic,
      label: `Told aloud · ${formatDuration(recordingDurationMs)}`,
    },
    hasDraft && { icon: PenLine, label: 'Unsaved changes' },
  ].filter(status => status !== false);
}

function PlaceLabel({ name }: { name: string }): ReactNode {
  return (
    <>
      <Icon icon={MapPin} size={14} color="mutedForeground" />
      <Text variant="secondary" numberOfLines={2} className="shrink">
        {name}
      </Text>
    </>
  );
}

function StatusLabel({ icon, label }: Status): ReactNode {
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
