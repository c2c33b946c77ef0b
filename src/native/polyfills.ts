// Hermes has no `crypto`, `Buffer` or `TextDecoder`. index.js imports this file first.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { install as installCryptoAndBuffer } from 'react-native-quick-crypto';

const LAZY_GLOBAL_NAMES = ['crypto', 'Buffer'];

// First, because its module reads `Buffer`.
Object.assign(globalThis, { TextDecoder });

// The library is over 100 modules, and a launch needs none: it loads on the first read.
for (const name of LAZY_GLOBAL_NAMES) {
  Object.defineProperty(globalThis, name, {
    configurable: true,
    get(): unknown {
      for (const lazyName of LAZY_GLOBAL_NAMES) {
        Reflect.deleteProperty(globalThis, lazyName);
      }
      installCryptoAndBuffer();
      return Reflect.get(globalThis, name);
    },
  });
}
