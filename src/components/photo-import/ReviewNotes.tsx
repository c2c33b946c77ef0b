import Info from 'lucide-react-native/icons/info';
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
  const limitText = describeFreeLimit(review);
  const message = [describeOmissions({ ...scan, undatedCount }), limitText]
    .filter(Boolean)
    .join('\n');
  const limitKind = review.overLimitIds.size > 0 ? 'moments' : 'photos';

  return (
    <View className="gap-3 px-5 pb-4">
      <Text className="text-muted-foreground">
        Tap a moment to change it. Untick any you don’t want.
      </Text>
      {isAccessDenied && <PhotoAccessCallout />}
      {message !== '' && (
        <Callout icon={Info} message={message}>
          {limitText && (
            <Button
              label="See Premium"
              variant="text"
              size="compact"
              onPress={() => void requestPremium(limitKind)}
            />
          )}
        </Callout>
      )}
    </View>
  );
}

function describeFreeLimit({
  proposals,
  overLimitIds,
  photoLimit,
}: PhotoReview): string | undefined {
  if (overLimitIds.size > 0)
    return `A free story holds ${FREE_LIMITS.moments} moments with one photo each, so ${formatNumber(overLimitIds.size)} of these won’t be saved.`;
  const arePhotosLimited =
    photoLimit === FREE_LIMITS.photos &&
    proposals.some(({ photos }) => photos.length > photoLimit);
  return arePhotosLimited
    ? 'A free story keeps one photo for each moment.'
    : undefined;
}
