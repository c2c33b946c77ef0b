import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import { useShareQueueStore } from '@/hooks/shared-photos/use-share-queue-store';
import { toShareSource } from '@/lib/shared-photos/receive-photos';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function SharesToReviewCallout(): ReactNode {
  const navigation = useNavigation();
  const shares = useShareQueueStore(state => state.sharesToReview);
  const [firstShare] = shares;
  if (!firstShare) return null;
  const photoCount = sumBy(shares, share => share.photoCount);
  return (
    <Callout
      icon={Images}
      title={`${formatCount(photoCount, 'shared photo')} to look over`}
      message="They’re kept safe until you add them."
    >
      <Button
        label="Look over them"
        variant="text"
        size="compact"
        onPress={() =>
          navigation.navigate('SharedPhotos', toShareSource(firstShare))
        }
      />
    </Callout>
  );
}
