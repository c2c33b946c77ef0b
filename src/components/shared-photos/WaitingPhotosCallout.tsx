import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { FREE_LIMITS } from '@/domain/limits';
import { formatCount } from '@/domain/text';
import { useShareQueueStore } from '@/hooks/shared-photos/use-share-queue-store';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function WaitingPhotosCallout(): ReactNode {
  const photoCount = useShareQueueStore(state => state.waitingPhotoCount);
  if (photoCount === 0) return null;
  return (
    <Callout
      icon={Images}
      title={`${formatCount(photoCount, 'shared photo is', 'shared photos are')} waiting`}
      message={`A free story holds ${FREE_LIMITS.moments} moments. What you shared is kept safe until there’s room.`}
    >
      <Button
        label="See Premium"
        variant="text"
        size="compact"
        onPress={() => void requestPremium('moments')}
      />
    </Callout>
  );
}
