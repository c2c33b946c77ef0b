import type { Authenticator } from '@/services/authenticator';
import type { Billing } from '@/services/billing';
import type { DeviceLock } from '@/services/device-lock';

/** A store in which every purchase succeeds. Scenarios override the other outcomes. */
export const previewBilling: Billing = {
  getPrice: () => Promise.resolve('£19.99'),
  getEntitlement: () => Promise.resolve({ status: 'notPurchased' }),
  purchasePremium: () =>
    Promise.resolve({ status: 'purchased', purchasedAt: Date.now() }),
  restorePurchase: () => Promise.resolve({ status: 'notPurchased' }),
  subscribe: () => () => undefined,
};

export const previewAuthenticator: Authenticator = {
  provider: 'Apple',
  signIn: () => Promise.resolve({ name: 'Margaret Hale' }),
  signOut: () => Promise.resolve(),
};

export const previewDeviceLock: DeviceLock = {
  verifyOwner: reason =>
    Promise.resolve(
      window.confirm(`${reason}\n\nOn a phone, this asks for the passcode.`)
        ? 'verified'
        : 'notVerified',
    ),
  // A browser has no app switcher, and its file dialogs leave the page visible.
  setSwitcherCoverEnabled: () => undefined,
  isSystemDialogOpen: () => false,
};
