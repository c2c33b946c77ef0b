import type { CloudStore } from '@/services/cloud';
import type { Clock } from '@/services/device';
import type { AppServices } from '../app-services';
import { hasReason } from './cloud-error';
import { ATTACHMENT_PREFIX } from './object-keys';

/** How long a listing may lag behind a write. */
export const LISTING_LAG_MS = 10 * 60 * 1000;

export interface SyncProgress {
  step: 'pull' | 'push' | 'photoDownload' | 'photoUpload';
  completedCount: number;
  totalCount: number;
}

/** What each step of a sync pass works with. */
export type SyncContext = Pick<
  AppServices,
  'clock' | 'database' | 'fileSystem'
> & {
  session: SyncSession;
  onProgress: (progress: SyncProgress) => void;
  /** Called for each file, once it can be read at its final path. */
  onFileDownloaded?: (fileName: string) => void;
  /** When it returns true, photo transfers stop so that a new pass can start. */
  shouldYield: () => boolean;
  /** Makes the pass check every batch and photo file, and repair what is damaged. */
  shouldVerify?: boolean;
};

/** One cloud, with what is remembered between passes. Losing it only repeats work. */
export class SyncSession {
  readonly store: CloudStore;
  readonly unreadableKeys = new Set<string>();
  /** Batches that held an invalid record. */
  readonly partlyReadKeys = new Set<string>();
  /** Rows that were invalid at the latest push, and for which every batch has been reread. */
  invalidRowIds: string[] = [];
  /** Photo files on this device that failed their checksum. */
  readonly damagedFileNames = new Set<string>();
  /** Damaged rows that another device has purged. It would delete what belongs to them after each upload. */
  readonly protectedOwnerIds = new Set<string>();
  private readonly clock: Clock;
  private readonly writeTimesByKey = new Map<string, number>();
  private attachmentsVerifiedAt: number | null = null;
  private latestAttachmentKey: string | null = null;

  constructor(store: CloudStore, clock: Clock) {
    this.store = store;
    this.clock = clock;
  }

  /** Adds this device's recent writes to the listing, and leaves out unreadable objects. */
  async listKeys(prefix: string): Promise<Set<string>> {
    const keys = new Set(await this.store.listKeys(prefix));
    for (const [key, writeTime] of this.writeTimesByKey) {
      if (!this.isRecent(writeTime)) this.writeTimesByKey.delete(key);
      else if (key.startsWith(prefix)) keys.add(key);
    }
    for (const damagedKeys of [this.unreadableKeys, this.partlyReadKeys]) {
      for (const key of damagedKeys) {
        if (key.startsWith(prefix) && !keys.has(key)) damagedKeys.delete(key);
      }
    }
    for (const key of this.unreadableKeys) keys.delete(key);
    return keys;
  }

  /** Returns null when the object is gone, or when it is unreadable, which is recorded. */
  async readObject<Value>(
    key: string,
    decode: (bytes: Uint8Array) => Value | Promise<Value>,
  ): Promise<Value | null> {
    try {
      const bytes = await this.store.readObject(key);
      return bytes && (await decode(bytes));
    } catch (error) {
      if (!hasReason(error, 'unreadable')) throw error;
      this.unreadableKeys.add(key);
      return null;
    }
  }

  async writeObject(key: string, bytes: Uint8Array): Promise<void> {
    await this.store.writeObject(key, bytes);
    if (this.store.hasListingLag) {
      this.writeTimesByKey.set(key, this.clock.getTime());
    } else if (key.startsWith(ATTACHMENT_PREFIX)) {
      this.latestAttachmentKey = key;
    }
  }

  async deleteObject(key: string): Promise<void> {
    this.writeTimesByKey.delete(key);
    this.partlyReadKeys.delete(key);
    await this.store.deleteObject(key);
  }

  hasProtectedOwner(ownerIds: string[]): boolean {
    return ownerIds.some(id => this.protectedOwnerIds.has(id));
  }

  /** Listing every photo is costly, so a pass that changed none of them skips it. */
  async areAttachmentsVerified(): Promise<boolean> {
    const { attachmentsVerifiedAt, latestAttachmentKey } = this;
    if (
      attachmentsVerifiedAt === null ||
      !this.isRecent(attachmentsVerifiedAt)
    ) {
      return false;
    }
    // A server that is restored from a dump loses its latest objects first.
    if (latestAttachmentKey === null) return true;
    if ((await this.listKeys(latestAttachmentKey)).size > 0) return true;
    this.latestAttachmentKey = null;
    return false;
  }

  setAttachmentsVerified(isVerified: boolean): void {
    this.attachmentsVerifiedAt = isVerified ? this.clock.getTime() : null;
  }

  private isRecent(time: number): boolean {
    // The absolute value keeps a clock that was set back from extending the period.
    return Math.abs(this.clock.getTime() - time) < LISTING_LAG_MS;
  }
}
