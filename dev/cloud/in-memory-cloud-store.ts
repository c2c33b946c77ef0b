import type { CloudStore, UploadQueue } from '@/services/cloud';

export class InMemoryCloudStore implements CloudStore {
  hasListingLag = true;
  readonly objects = new Map<string, Uint8Array>();

  listKeys(prefix: string): Promise<string[]> {
    const keys = [...this.objects.keys()];
    return Promise.resolve(keys.filter(key => key.startsWith(prefix)));
  }

  readObject(key: string): Promise<Uint8Array | null> {
    return Promise.resolve(this.objects.get(key)?.slice() ?? null);
  }

  writeObject(key: string, bytes: Uint8Array): Promise<void> {
    if (!this.objects.has(key)) this.objects.set(key, Uint8Array.from(bytes));
    return Promise.resolve();
  }

  deleteObject(key: string): Promise<void> {
    this.objects.delete(key);
    return Promise.resolve();
  }

  getUploadQueue(): Promise<UploadQueue> {
    return Promise.resolve({ keys: [], isStorageFull: false });
  }
}
