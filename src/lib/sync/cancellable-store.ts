import type { CloudStore } from '@/services/cloud';
import { CancelledError, throwIfCancelled } from '../cancellation';

/** Once `signal` aborts, every call rejects at once, without waiting for the cloud. */
export function createCancellableStore(
  store: CloudStore,
  signal: AbortSignal,
): CloudStore {
  function callStore<T>(operation: () => Promise<T>): Promise<T> {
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
    listKeys: prefix => callStore(() => store.listKeys(prefix)),
    readObject: key => callStore(() => store.readObject(key)),
    writeObject: (key, bytes) => callStore(() => store.writeObject(key, bytes)),
    deleteObject: key => callStore(() => store.deleteObject(key)),
    hasListingLag: store.hasListingLag,
    getUploadQueue: () => callStore(() => store.getUploadQueue()),
  };
}
