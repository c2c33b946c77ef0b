import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  useBillingRequest,
  usePremiumOffer,
  type BillingStatus,
} from '@/hooks/premium/use-billing';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { BILLING_MESSAGES } from './billing-messages';

export function PurchaseActions({
  onDecline,
}: {
  onDecline: () => void;
}): ReactNode {
  const offer = usePremiumOffer();
  const purchase = useBillingRequest('purchasePremium');
  const restore = useBillingRequest('restorePurchase');
  const latestRequest =
    restore.submittedAt > purchase.submittedAt ? restore : purchase;
  const status = latestRequest.isIdle
    ? getOfferStatus(offer)
    : latestRequest.data;
  const price = offer.data?.price;

  function retryOffer(): void {
    restore.reset();
    void offer.refetch();
  }

  return (
    <View className="gap-1">
      {status && status !== 'purchased' && (
        <View role="alert" accessible className="pb-3">
          <Callout {...BILLING_MESSAGES[status]} />
        </View>
      )}
      {price ? (
        <Button
          label={`Unlock Premium · ${price}`}
          isBusy={purchase.isPending}
          isDisabled={restore.isPending || status === 'pending'}
          onPress={purchase.mutate}
        />
      ) : (
        <Button
          label={offer.isFetching ? 'Finding the price' : 'Try again'}
          isBusy={offer.isFetching}
          onPress={retryOffer}
        />
      )}
      <View className="flex-row flex-wrap justify-center pt-1">
        <Button
          label="Restore purchase"
          variant="text"
          size="compact"
          isBusy={restore.isPending}
          isDisabled={purchase.isPending}
          onPress={restore.mutate}
        />
        <Button
          label="Not now"
          variant="mutedText"
          size="compact"
          onPress={onDecline}
        />
      </View>
    </View>
  );
}

/** What there is to say before the user has pressed anything. */
function getOfferStatus({
  data,
  isFetching,
}: ReturnType<typeof usePremiumOffer>): BillingStatus | undefined {
  if (isFetching) return undefined;
  if (!data?.price) return 'unreachable';
  const { status } = data;
  return status === 'pending' || status === 'refunded' ? status : undefined;
}
