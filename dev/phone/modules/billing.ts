import type { NativePurchase, Spec } from 'heartwood-native/src/NativeBilling';
import { z } from 'zod';
import { ModuleEvent, type WithModuleEvents } from '../module-event';
import { defineAsyncMethod, defineMethod, NativeError } from '../native-method';
import type { PhoneContext } from '../phone-context';

const productIdSchema = z.string().pipe(z.literal('app.heartwood.premium'));

/** Follows BillingModule.swift and BillingModule.kt. */
export class FakeBilling {
  /** What happens in the store's purchase sheet. */
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed' =
    'purchased';
  isReachable = true;
  /** The purchase that this phone knows of. */
  purchase: NativePurchase = { status: 'notPurchased' };
  /** A purchase of the same account that this phone learns of through `syncPurchases`. */
  unsyncedPurchase: NativePurchase | null = null;

  private isObserving = false;
  private readonly purchasesChanged = new ModuleEvent();

  constructor(private readonly phone: PhoneContext) {}

  readonly module: WithModuleEvents<Spec> = {
    getPrice: defineAsyncMethod([productIdSchema], () => {
      this.assertReachable();
      return '£19.99';
    }),
    getPurchase: defineAsyncMethod([productIdSchema], () => this.purchase),
    purchaseProduct: defineAsyncMethod([productIdSchema], () =>
      this.purchaseProduct(),
    ),
    syncPurchases: defineAsyncMethod([], () => {
      if (this.phone.platform === 'ios') this.assertReachable();
      this.purchase = this.unsyncedPurchase ?? this.purchase;
      this.unsyncedPurchase = null;
    }),
    startObserving: defineMethod([], () => {
      this.isObserving = true;
    }),
    onPurchasesChanged: this.purchasesChanged.subscribe,
  };

  approvePendingPurchase(): void {
    this.purchase = { status: 'purchased', purchasedAt: Date.now() };
    if (this.isObserving) this.purchasesChanged.emit();
  }

  /** StoreKit reports a revoked transaction. Play only omits the purchase, and sends no event. */
  refundPurchase(): void {
    const isIos = this.phone.platform === 'ios';
    this.purchase = { status: isIos ? 'refunded' : 'notPurchased' };
    if (isIos && this.isObserving) this.purchasesChanged.emit();
  }

  private purchaseProduct(): NativePurchase {
    this.assertReachable();
    switch (this.purchaseOutcome) {
      case 'cancelled':
        throw new NativeError('ECANCELED', 'the user cancelled');
      case 'failed':
        throw new NativeError('EUNSPECIFIED', 'the payment was declined');
      case 'pending':
        // StoreKit has no transaction until the purchase is approved.
        if (this.phone.platform === 'android') {
          this.purchase = { status: 'pending' };
        }
        return { status: 'pending' };
      case 'purchased':
        this.purchase = { status: 'purchased', purchasedAt: Date.now() };
        return this.purchase;
    }
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new NativeError('ENETUNREACH', 'the store is unreachable');
    }
  }
}
