import { CloudError } from '@/lib/sync/cloud-error';
import type { CloudStore } from '@/services/cloud';
import { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';
import type { Random } from './random';

const MAX_LISTING_LAG_MS = 5 * 60 * 1000;

/** A cloud whose calls wait until the simulation completes them, in any order. */
export class UnreliableCloud {
  readonly store = new InMemoryCloudStore();
  readonly pendingCalls: (() => Promise<void>)[] = [];
  /** Calls that timed out but still arrive, and writes that a phone has queued. */
  readonly delayedEffects: (() => Promise<unknown>)[] = [];
  time = Date.UTC(2026, 0, 1);
  isReliable = false;
  mutationCount = 0;
  private readonly changeTimesByKey = new Map<string, number>();

  constructor(private readonly random: Random) {}

  connect(device: { isOnline: boolean }): CloudStore {
    const queuedKeys = new Set<string>();
    const call = <T>(effect: () => Promise<T>) => this.enqueue(device, effect);
    return {
      hasListingLag: true,
      listKeys: prefix => call(async () => this.listWithLag(prefix)),
      readObject: key => call(() => this.store.readObject(key)),
      writeObject: (key, bytes) =>
        call(async () => {
          if (!this.isFaulty(15)) return this.writeObject(key, bytes);
          // Like iCloud, accept the write now and upload it later.
          queuedKeys.add(key);
          this.delayedEffects.push(async () => {
            await this.writeObject(key, bytes);
            queuedKeys.delete(key);
          });
        }),
      deleteObject: key => call(() => this.deleteObject(key)),
      getUploadQueue: () =>
        call(async () => ({ keys: [...queuedKeys], isStorageFull: false })),
    };
  }

  private enqueue<T>(device: { isOnline: boolean }, effect: () => Promise<T>) {
    if (this.isReliable) return effect();
    return new Promise<T>((resolve, reject) => {
      this.pendingCalls.push(async () => {
        if (device.isOnline && !this.isFaulty(6))
          return resolve(await effect());
        if (device.isOnline && this.isFaulty(60)) {
          this.delayedEffects.push(effect);
        }
        reject(new CloudError('unreachable', 'simulated failure'));
      });
    });
  }

  /** A recent change may be missed: a new key is absent, or a deleted one present. */
  private listWithLag(prefix: string) {
    return [...this.changeTimesByKey]
      .filter(([key, changeTime]) => {
        const isStale =
          this.time - changeTime < MAX_LISTING_LAG_MS && this.isFaulty(25);
        return (
          key.startsWith(prefix) && this.store.objects.has(key) !== isStale
        );
      })
      .map(([key]) => key);
  }

  private writeObject(key: string, bytes: Uint8Array) {
    this.mutationCount++;
    this.changeTimesByKey.set(key, this.time);
    return this.store.writeObject(key, bytes);
  }

  private deleteObject(key: string) {
    this.mutationCount++;
    this.changeTimesByKey.set(key, this.time);
    return this.store.deleteObject(key);
  }

  private isFaulty(percentage: number) {
    return !this.isReliable && this.random.isChosen(percentage);
  }
}
