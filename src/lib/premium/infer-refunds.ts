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
    return { status: (await isStoreReachable()) ? 'refunded' : 'unreachable' };
  }

  /** Offline, Play lists purchases from a cache that may be empty, and reports no error. */
  async function isStoreReachable(): Promise<boolean> {
    return (await billing.getPrice()) !== null;
  }

  async function restorePurchase(): Promise<BillingResult> {
    const result = await sendRequest(() => billing.restorePurchase());
    if (result.status !== 'notPurchased') return result;
    return (await isStoreReachable()) ? result : { status: 'unreachable' };
  }

  return {
    getPrice: () => billing.getPrice(),
    getEntitlement: () => sendRequest(() => billing.getEntitlement()),
    purchasePremium: () => sendRequest(() => billing.purchasePremium()),
    restorePurchase,
    subscribe: listener => billing.subscribe(listener),
  };
}
