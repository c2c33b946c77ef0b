import { randomFillSync } from 'node:crypto';
import { types } from 'node:util';
import { z } from 'zod';
import { defineMethod, defineNoOp, InvalidCallError } from '../native-method';
import type { PhoneContext } from '../phone-context';

const UNUSED_OBJECT = { dispose: defineNoOp([]) };

/** The `Random` hybrid object of react-native-quick-crypto. It fills the caller's own buffer. */
const random = {
  randomFillSync: defineMethod(
    [z.custom<ArrayBuffer>(types.isArrayBuffer), z.int(), z.int()],
    (buffer, offset, size) =>
      randomFillSync(new Uint8Array(buffer), offset, size).buffer,
  ),
};

/** By registered name. react-native-quick-crypto creates the unused ones when it is imported. */
const HYBRID_OBJECTS: Record<string, object> = {
  Random: random,
  Cipher: UNUSED_OBJECT,
  Hash: UNUSED_OBJECT,
  Utils: UNUSED_OBJECT,
};

export function createNitroModule(phone: PhoneContext): object {
  const createHybridObject = defineMethod([z.string()], name => {
    if (name in HYBRID_OBJECTS) return HYBRID_OBJECTS[name];
    throw new InvalidCallError(`hybrid object ${name} has no fake`);
  });
  // Nitro boxes itself, so that Worklets can ask whether a captured value is a hybrid object.
  const isHybridObject = defineMethod([z.unknown()], () => false);
  const box = defineMethod([z.unknown()], () => ({
    unbox: defineMethod([], () => ({ isHybridObject })),
  }));
  return {
    install: defineMethod([], () => {
      const bridge = phone.getBridge();
      bridge.installGlobal(
        'NitroModulesProxy',
        bridge.wrapObject('NitroModulesProxy', { createHybridObject, box }),
      );
    }),
  };
}
