import vm from 'node:vm';
import type { RuntimeGlobal } from '../bridge';

/** V8 has these, and the app cannot count on them in Hermes. */
const DELETE_BUILT_INS = new vm.Script(`
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  delete globalThis.FinalizationRegistry;
  delete globalThis.console;
  delete Array.prototype.toSorted;
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
  }
`);

/** Returns a new realm with the globals of Hermes, and none of Node's. */
export function createHermesGlobal(): RuntimeGlobal {
  // A contextified object would route each global's lookup through a slow interceptor.
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  DELETE_BUILT_INS.runInContext(context);
  const runtimeGlobal = context as RuntimeGlobal;

  class HermesTextEncoder extends TextEncoder {
    override encode(text?: string): Uint8Array<ArrayBuffer> {
      return new runtimeGlobal.Uint8Array(super.encode(text));
    }
  }
  return Object.assign(runtimeGlobal, {
    HermesInternal: { hasPromise: () => true },
    TextEncoder: HermesTextEncoder,
    atob,
    btoa,
  });
}
