/** What the app store says about Premium, or about an attempt to buy it. */
export type BillingResult =
  | { status: 'purchased'; purchasedAt: number }
  | {
      status:
        | 'pending'
        | 'cancelled'
        | 'failed'
        | 'unreachable'
        | 'notPurchased'
        | 'refunded';
    };

/** An expected failure is a result, not a rejection. */
export interface Billing {
  /** Returns the store's localized price, or null when the store is unreachable. */
  getPrice(): Promise<string | null>;
  /** Shows no system dialog. */
  getEntitlement(): Promise<BillingResult>;
  purchasePremium(): Promise<BillingResult>;
  /** May ask the user to sign in to the store. */
  restorePurchase(): Promise<BillingResult>;
  /** Reports that a purchase completed or was refunded. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
