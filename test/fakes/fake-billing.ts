import type { Billing, BillingResult } from '@/services/billing';

export const PURCHASED: BillingResult = {
  status: 'purchased',
  purchasedAt: Date.UTC(2026, 4, 12),
};

export class FakeBilling implements Billing {
  isReachable = true;
  price: string | null = '£19.99';
  /** The outcome of the next purchase. */
  purchaseResult: BillingResult = PURCHASED;
  /** What the store account holds, where that differs from what this phone has seen. */
  restoreResult: BillingResult | null = null;
  private entitlement: BillingResult = { status: 'notPurchased' };
  private listeners = new Set<() => void>();

  /** A change made outside the app, such as an approval or a refund. */
  setEntitlement(entitlement: BillingResult) {
    this.entitlement = entitlement;
    this.listeners.forEach(listener => listener());
  }

  async getPrice() {
    return this.isReachable ? this.price : null;
  }

  async getEntitlement() {
    return this.respond(this.entitlement);
  }

  async purchasePremium() {
    const result = this.respond(this.purchaseResult);
    if (['purchased', 'pending'].includes(result.status)) {
      this.entitlement = result;
    }
    return result;
  }

  async restorePurchase() {
    return this.respond(this.restoreResult ?? this.entitlement);
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private respond(result: BillingResult): BillingResult {
    return this.isReachable ? result : { status: 'unreachable' };
  }
}
