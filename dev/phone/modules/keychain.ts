import { z } from 'zod';
import type { KeychainSpec } from '../library-specs';
import { defineAsyncMethod, defineMethod, NativeError } from '../native-method';

type FakedMethod = `${'set' | 'get' | 'reset'}GenericPasswordForOptions`;

// Without a service, every secret would share the library's one default entry.
const optionsSchema = z
  .unknown()
  .pipe(z.object({ service: z.string().min(1) }).loose());

/** Follows RNKeychainManager.mm and KeychainModule.kt of react-native-keychain. */
export class FakeKeychain {
  /** By service. */
  readonly entries = new Map<string, { username: string; password: string }>();
  /** What each read and write rejects with, as before the first unlock or after a lost key. */
  error: NativeError | null = null;

  readonly module: Pick<KeychainSpec, FakedMethod | 'getConstants'> = {
    getConstants: defineMethod([], () => ({})),
    setGenericPasswordForOptions: defineAsyncMethod(
      [optionsSchema, z.string(), z.string()],
      ({ service }, username, password) => {
        if (this.error) throw this.error;
        if (!username || !password) {
          throw new NativeError(
            'E_INVALID_PARAMETERS',
            'you passed empty or null username/password',
          );
        }
        this.entries.set(service, { username, password });
        return { service, storage: 'keychain' };
      },
    ),
    getGenericPasswordForOptions: defineAsyncMethod(
      [optionsSchema],
      ({ service }) => {
        if (this.error) throw this.error;
        const entry = this.entries.get(service);
        return entry ? { ...entry, service, storage: 'keychain' } : false;
      },
    ),
    resetGenericPasswordForOptions: defineAsyncMethod(
      [optionsSchema],
      ({ service }) => {
        this.entries.delete(service);
        return true;
      },
    ),
  };
}
