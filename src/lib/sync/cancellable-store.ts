import type { CloudStore } from '@/services/cloud';
import { CancelledError, throwIfCancelled } from '../cancellation';

/** Once `signal` aborts, every call rejects at once, without waiting for the cloud. */
export function createCancellableStore(
  store: CloudStore,
  signal: AbortSignal,
): CloudStore {
  function call<T>(operation: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      throwIfCancelled(signal);
      const cancel = (): void => reject(new CancelledError());
      signal.addEventListener('abort', cancel);
      void operation()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', cancel));
    });
  }
  return {
    listKeys: prefix => call(() => store.listKeys(prefix)),
    readObject: key => call(() => store.readObject(key)),
    writeObject: (key, bytes) => call(() => store.writeObject(key, bytes)),
    deleteObject: key => call(() => store.deleteObject(key)),
    getUploadQueue: () => call(() => store.getUploadQueue()),
  };
}
