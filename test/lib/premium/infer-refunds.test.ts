import { inferRefunds } from '@/lib/premium/infer-refunds';
import { createTestServices } from '../../support/create-test-services';

async function createPlayStore() {
  const { billing: store } = await createTestServices();
  const flags = new Map<string, string>();
  const flagStore = {
    getItem: async (key: string) => flags.get(key) ?? null,
    setItem: async (key: string, value: string) => void flags.set(key, value),
  };
  return { store, billing: inferRefunds(store, flagStore) };
}

it('inferRefunds reports a purchase that is no longer listed as refunded', async () => {
  const { store, billing } = await createPlayStore();
  await billing.purchasePremium();

  store.setEntitlement({ status: 'notPurchased' });

  expect(await billing.getEntitlement()).toEqual({ status: 'refunded' });
});

it('inferRefunds reports no refund before any purchase', async () => {
  const { billing } = await createPlayStore();

  expect(await billing.getEntitlement()).toEqual({ status: 'notPurchased' });
});

it('inferRefunds reports no refund from an empty cache while offline', async () => {
  const { store, billing } = await createPlayStore();
  await billing.purchasePremium();

  store.setEntitlement({ status: 'notPurchased' });
  store.price = null;

  expect(await billing.getEntitlement()).toEqual({ status: 'unreachable' });
});
