import NativeBilling, {
  type NativePurchase,
} from 'heartwood-native/src/NativeBilling';
import { Platform } from 'react-native';
import { z } from 'zod';
import { getErrorCode } from '@/domain/errors';
import { inferRefunds } from '@/lib/premium/infer-refunds';
import type { Billing, BillingResult } from '@/services/billing';
import type { FlagStore } from '@/services/device';

/** A non-consumable product with this id exists in both stores. */
const PREMIUM_PRODUCT_ID = 'app.heartwood.premium';

const storeBilling: Billing = {
  getPrice: () => NativeBilling.getPrice(PREMIUM_PRODUCT_ID).catch(() => null),
  getEntitlement: () =>
    toBillingResult(NativeBilling.getPurchase(PREMIUM_PRODUCT_ID)),
  purchasePremium: () =>
    toBillingResult(NativeBilling.purchaseProduct(PREMIUM_PRODUCT_ID)),
  restorePurchase: () =>
    toBillingResult(
      NativeBilling.syncPurchases().then(() =>
        NativeBilling.getPurchase(PREMIUM_PRODUCT_ID),
      ),
    ),
  subscribe(listener) {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    NativeBilling.startObserving();
    return () => subscription.remove();
  },
};

export function createBilling(flagStore: FlagStore): Billing {
  return Platform.OS === 'android'
    ? inferRefunds(storeBilling, flagStore)
    : storeBilling;
}

function toBillingResult(
  request: Promise<NativePurchase>,
): Promise<BillingResult> {
  const purchaseSchema = z.discriminatedUnion('status', [
    z.object({ status: z.literal('purchased'), purchasedAt: z.number() }),
    z.object({ status: z.enum(['pending', 'refunded', 'notPurchased']) }),
  ]);

  return request.then(
    purchase => purchaseSchema.parse(purchase),
    (error: unknown) => {
      const code = getErrorCode(error);
      if (code === 'ECANCELED') return { status: 'cancelled' };
      if (code === 'ENETUNREACH') return { status: 'unreachable' };
      console.warn(error);
      return { status: 'failed' };
    },
  );
}
