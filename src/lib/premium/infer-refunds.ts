import type { Billing, BillingResult } from '@/services/billing';
import type { FlagStore } from '@/services/device';

const HAS_SEEN_PURCHASE_KEY = 'hasSeenPremiumPurchase';

/** For Google Play, which reports a refund only by no longer listing the purchase. */
export function inferRefunds(billing: Billing, flagStore: FlagStore): Billing {
  async function sendRequest(
    request: () => Promise<BillingResult>,
  ): Promise<BillingResult> {
    // Read first, so that a purchase made during `request` is not taken for a refund.
    const hasSeenPurchase = await flagStore.getItem(HAS_SEEN_PURCHASE_KEY);
    const result = await request();
    if (result.status === 'purchased') {
      await flagStore.setItem(HAS_SEEN_PURCHASE_KEY, 'true');
    }
    if (result.status !== 'notPurchased' || !hasSeenPurchase) return result;
    // Offline, the list comes from a cache that may have been cleared.
    const isReachable = (await billing.getPrice()) !== null;
    return { status: isReachable ? 'refunded' : 'unreachable' };
  }

  return {
    getPrice: () => billing.getPrice(),
    getEntitlement: () => sendRequest(() => billing.getEntitlement()),
    purchasePremium: () => sendRequest(() => billing.purchasePremium()),
    restorePurchase: () => sendRequest(() => billing.restorePurchase()),
    subscribe: listener => billing.subscribe(listener),
  };
}
