import type { Spec } from 'heartwood-native/src/NativeDeviceLock';
import { z } from 'zod';
import { defineAsyncMethod, defineMethod } from '../native-method';
import type { PhoneContext } from '../phone-context';

/** Follows DeviceLockModule.swift and DeviceLockModule.kt. */
export class FakeDeviceLock {
  /** A cancelled prompt is `notVerified`. */
  verification: 'verified' | 'notVerified' | 'noPasscode' = 'verified';
  isSwitcherCoverEnabled = false;
  isSystemDialogOpen = false;

  constructor(private readonly phone: PhoneContext) {}

  readonly module: Spec = {
    // LAContext and BiometricPrompt both throw for an empty reason.
    verifyOwner: defineAsyncMethod(
      [z.string().min(1)],
      () => this.verification,
    ),
    setSwitcherCoverEnabled: defineMethod([z.boolean()], isEnabled => {
      this.isSwitcherCoverEnabled = isEnabled;
    }),
    isSystemDialogOpen: defineMethod(
      [],
      () => this.phone.platform === 'android' && this.isSystemDialogOpen,
    ),
  };
}
