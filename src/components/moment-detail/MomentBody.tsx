import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import type { DeviceNarration } from '@/domain/narration';
import { PersonChips } from '../family/PersonChips';
import { PlaceCard } from '../map/PlaceCard';
import { MomentNarrations } from '../narrations/MomentNarrations';
import { EarlierVersionsRow } from '../sync/EarlierVersionsRow';
import { ReplacedWordingCallout } from '../sync/ReplacedWordingCallout';
import { Text } from '../ui/Text';
import { AdjacentMoments } from './AdjacentMoments';
import { MomentHeading } from './MomentHeading';
import { UnsavedChangesCallout } from './UnsavedChangesCallout';

interface MomentBodyProps {
  moment: MomentDetails;
  narrations: DeviceNarration[] | undefined;
  isUntold: boolean;
  /** Of the photo that is shown above. */
  caption: string | undefined;
  /** Shown above the links to the adjacent moments. */
  children: ReactNode;
}

export function MomentBody({
  moment,
  narrations,
  isUntold,
  caption = '',
  children,
}: MomentBodyProps): ReactNode {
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
      {hasText && (
        <Text variant="story" selectable>
          {moment.text}
        </Text>
      )}
      {narrations && (
        <MomentNarrations
          moment={moment}
          narrations={narrations}
          isUntold={isUntold}
        />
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
        {children}
        <AdjacentMoments moment={moment} />
      </View>
    </View>
  );
}
