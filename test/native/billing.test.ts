import type { Billing } from '@/services/billing';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import {
  connectFakePhone,
  flushBridge,
  loadFlagStore,
  restartApp,
} from '../support/fake-phone';

const PURCHASE = { status: 'purchased', purchasedAt: 1_700_000_000_000 };

function loadBilling(): Billing {
  return jest.requireActual('@/native/billing').createBilling(loadFlagStore());
}

function loadAdapter(platform: Platform) {
  const phone = connectFakePhone(platform);
  return { phone, store: phone.billing, billing: loadBilling() };
}

describe.each(PLATFORMS)('billing on %s', platform => {
  it('gives the price as the store formats it', async () => {
    expect(await loadAdapter(platform).billing.getPrice()).toBe('£19.99');
  });

  it('gives no price while the store is unreachable', async () => {
    const { store, billing } = loadAdapter(platform);
    store.isReachable = false;

    expect(await billing.getPrice()).toBeNull();
  });

  it.each(['purchased', 'pending', 'cancelled'] as const)(
    'reports a purchase that is %s',
    async status => {
      const { store, billing } = loadAdapter(platform);
      store.purchaseOutcome = status;

      expect(await billing.purchasePremium()).toMatchObject({ status });
    },
  );

  it('reports a declined payment as failed', async () => {
    const { store, billing } = loadAdapter(platform);
    store.purchaseOutcome = 'failed';
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(await billing.purchasePremium()).toEqual({ status: 'failed' });
  });

  it('reports a purchase while offline as unreachable', async () => {
    const { store, billing } = loadAdapter(platform);
    store.isReachable = false;

    expect(await billing.purchasePremium()).toEqual({ status: 'unreachable' });
  });

  it('tells a subscriber that a pending purchase is approved', async () => {
    const { store, billing } = loadAdapter(platform);
    const entitlement = new Promise(resolve =>
      billing.subscribe(() => resolve(billing.getEntitlement())),
    );
    store.purchaseOutcome = 'pending';
    await billing.purchasePremium();

    store.approvePendingPurchase();

    expect(await entitlement).toMatchObject({ status: 'purchased' });
  });

  it('does not call a listener that has unsubscribed', async () => {
    const { store, billing } = loadAdapter(platform);
    const listener = jest.fn();
    billing.subscribe(listener)();

    store.approvePendingPurchase();
    await flushBridge();

    expect(listener).not.toHaveBeenCalled();
  });

  it('restores a purchase made on another phone', async () => {
    const { store, billing } = loadAdapter(platform);
    store.unsyncedPurchase = PURCHASE;

    expect(await billing.restorePurchase()).toEqual(PURCHASE);
  });

  it('restores nothing for an account without a purchase', async () => {
    const { billing } = loadAdapter(platform);

    expect(await billing.restorePurchase()).toEqual({ status: 'notPurchased' });
  });

  it('reports a restore while offline as unreachable', async () => {
    const { store, billing } = loadAdapter(platform);
    store.isReachable = false;

    expect(await billing.restorePurchase()).toEqual({ status: 'unreachable' });
  });

  it('keeps the entitlement while offline', async () => {
    const { store, billing } = loadAdapter(platform);
    store.purchase = PURCHASE;
    store.isReachable = false;

    expect(await billing.getEntitlement()).toEqual(PURCHASE);
  });

  it('reports a refund after a restart', async () => {
    const { phone, store, billing } = loadAdapter(platform);
    await billing.purchasePremium();
    store.refundPurchase();
    restartApp(phone);

    expect(await loadBilling().getEntitlement()).toEqual({
      status: 'refunded',
    });
  });
});

it('does not take an empty offline cache of Play for a refund', async () => {
  const { store, billing } = loadAdapter('android');
  await billing.purchasePremium();
  store.purchase = { status: 'notPurchased' };
  store.isReachable = false;

  expect(await billing.getEntitlement()).toEqual({ status: 'unreachable' });
});
