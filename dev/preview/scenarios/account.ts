import type { Billing } from '@/services/billing';
import type { Scenario, Scenarios } from '../scenario';

function createStoreScenario(
  description: string,
  overrides: Partial<Billing>,
): Scenario {
  return {
    description,
    seed: 'free-limit',
    overrideServices: ({ billing }) => ({
      billing: { ...billing, ...overrides },
    }),
  };
}

export const scenarios: Scenarios = {
  'free-limit': {
    description: 'A free story that is full',
    seed: 'free-limit',
  },
  'purchase-pending': createStoreScenario('A purchase waits for approval', {
    purchasePremium: () => Promise.resolve({ status: 'pending' }),
  }),
  'purchase-cancelled': createStoreScenario('A purchase is cancelled', {
    purchasePremium: () => Promise.resolve({ status: 'cancelled' }),
  }),
  'purchase-failed': createStoreScenario('A purchase fails', {
    purchasePremium: () => Promise.resolve({ status: 'failed' }),
  }),
  'purchase-refunded': createStoreScenario('Premium was refunded', {
    getEntitlement: () => Promise.resolve({ status: 'refunded' }),
  }),
  'store-unreachable': createStoreScenario('The store is unreachable', {
    getPrice: () => Promise.resolve(null),
    restorePurchase: () => Promise.resolve({ status: 'unreachable' }),
  }),
  'google-sign-in': {
    description: 'The first launch, with Android’s sign-in',
    seed: 'empty',
    overrideServices: ({ authenticator }) => ({
      authenticator: { ...authenticator, provider: 'Google' },
    }),
  },
  'recently-deleted': {
    description: 'Two stories, and some deleted items',
    seed: 'recently-deleted',
  },
  locked: { description: 'The app lock is on', seed: 'locked' },
};
