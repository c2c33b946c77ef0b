import type { Spec } from 'heartwood-native/src/NativeScreenWake';
import { z } from 'zod';
import { defineMethod } from '../native-method';

export class FakeScreenWake {
  isKeptAwake = false;

  readonly module: Spec = {
    setKeepAwake: defineMethod([z.boolean()], isEnabled => {
      this.isKeptAwake = isEnabled;
    }),
  };
}
