import type { Spec } from 'heartwood-native/src/NativeSignIn';
import { z } from 'zod';
import { defineAsyncMethod, NativeError } from '../native-method';

/** Follows SignInModule.swift and SignInModule.kt. */
export class FakeSignIn {
  outcome: 'signedIn' | 'cancelled' | 'failed' = 'signedIn';
  /** Empty when the provider withholds it. */
  userName = 'Margaret Ellis';

  readonly module: Spec = {
    signIn: defineAsyncMethod([z.string()], () => {
      if (this.outcome === 'signedIn') return this.userName;
      throw this.outcome === 'cancelled'
        ? new NativeError('ECANCELED', 'the user cancelled')
        : new NativeError('EUNSPECIFIED', 'the provider failed');
    }),
    signOut: defineAsyncMethod([], () => undefined),
  };
}
