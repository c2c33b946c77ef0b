import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_LIMITS } from '@/domain/limits';
import { describeOmissions } from '@/domain/photo-import/describe-omissions';
import { needsDate } from '@/domain/photo-import/proposal';
import { formatNumber } from '@/domain/text';
import type { PhotoReview } from '@/hooks/photo-import/use-photo-review';
import type { ScanResult } from '@/lib/photo-import/scan-photos';
import { requestPremium } from '@/stores/premium-store';
import { PhotoAccessCallout } from '../photos/PhotoAccessCallout';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

interface ReviewNotesProps {
  scan: ScanResult;
  review: PhotoReview;
  isAccessDenied: boolean;
}

/** Says what will not be saved, before anything is. */
export function ReviewNotes({
  scan,
  review,
  isAccessDenied,
}: ReviewNotesProps): ReactNode {
  const undatedCount = review.proposals.filter(needsDate).length;
  const omissions = describeOmissions({ ...scan, undatedCount });
  return (
    <View className="gap-3 px-5 pb-4">
      <Text className="text-muted-foreground">
        Tap a moment to change its title, date or photos. Untick any you don’t
        want.
      </Text>
      {isAccessDenied && <PhotoAccessCallout />}
      <FreeLimitCallout review={review} />
      {omissions !== '' && <Callout icon={Info} message={omissions} />}
    </View>
  );
}

function FreeLimitCallout({ review }: { review: PhotoReview }): ReactNode {
  const { proposals, overLimitIds, photoLimit } = review;
  const overLimitCount = overLimitIds.size;
  const arePhotosLimited =
    photoLimit === FREE_LIMITS.photos &&
    proposals.some(({ photos }) => photos.length > photoLimit);
  if (overLimitCount === 0 && !arePhotosLimited) return null;
  const message =
    overLimitCount > 0
      ? `A free story holds ${FREE_LIMITS.moments} moments with one photo each, so ${formatNumber(overLimitCount)} of these won’t be saved.`
      : 'A free story keeps one photo for each moment.';
  return (
    <Callout icon={Sparkles} message={message}>
      <Button
        label="See Premium"
        variant="text"
        size="compact"
        onPress={() =>
          void requestPremium(overLimitCount > 0 ? 'moments' : 'photos')
        }
      />
    </Callout>
  );
}
