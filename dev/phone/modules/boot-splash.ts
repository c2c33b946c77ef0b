import { z } from 'zod';
import type { BootSplashSpec } from '../library-specs';
import { defineAsyncMethod, defineMethod } from '../native-method';

export class FakeBootSplash {
  isVisible = true;

  readonly module: BootSplashSpec = {
    getConstants: defineMethod([], () => ({ darkModeEnabled: false })),
    hide: defineAsyncMethod([z.boolean()], () => {
      this.isVisible = false;
    }),
    isVisible: defineMethod([], () => this.isVisible),
  };
}
