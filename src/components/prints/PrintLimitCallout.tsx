import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { FREE_LIMITS } from '@/domain/limits';
import { useMomentCapacity } from '@/hooks/premium/use-moment-capacity';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Shown when the story cannot hold a moment for each of `printCount` prints. */
export function PrintLimitCallout({
  printCount,
}: {
  printCount: number;
}): ReactNode {
  const capacity = useMomentCapacity() ?? Infinity;
  if (printCount <= capacity) return null;
  const capacityText =
    capacity === 0
      ? 'this one is full'
      : `this one has room for ${capacity} more`;
  return (
    <Callout
      icon={Info}
      message={`A free story holds ${FREE_LIMITS.moments} moments, and ${capacityText}. Prints that don’t fit will wait here for you.`}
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
