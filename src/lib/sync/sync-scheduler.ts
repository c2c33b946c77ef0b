import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { debounce } from 'es-toolkit';
import {
  countUnsyncedRecords,
  SYNCED_TABLES,
} from '@/db/repositories/batch-keys';
import { writeSetting } from '@/db/repositories/settings';
import { getPhotoFileName, type PhotoSize } from '@/domain/photo';
import type { AppServices } from '../app-services';
import { CancelledError } from '../cancellation';
import { LAST_SYNC_AT, type CloudServices } from '../cloud/cloud-config';
import { createCloudStore } from '../cloud/create-cloud-store';
import { createCancellableStore } from './cancellable-store';
import { runSyncPass } from './run-sync-pass';
import { SyncSession } from './sync-session';
import { getFailureStatus, type SyncStatus } from './sync-status';

const CHANGE_DEBOUNCE_MS = 1000;
const FIRST_REPEAT_DELAY_MS = 5000;
const MAX_POLL_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type SchedulerServices = CloudServices &
  Pick<AppServices, 'clock' | 'connectivity'>;

/** Decides when a sync pass runs, runs one at a time, and holds the status. */
export class SyncScheduler {
  private readonly services: SchedulerServices;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private readonly downloadedFileNames = new Set<string>();
  private status: SyncStatus = { state: 'checking' };
  private session: SyncSession | null = null;
  private sessionController = new AbortController();
  private isStarted = false;
  private isPassQueued = false;
  private hasUncheckedChange = false;
  private isVerificationRequested = false;
  /** Passes since the last request. Each one doubles the delay before the next. */
  private repeatCount = 0;
  private repeatTimer?: ReturnType<typeof setTimeout>;

  constructor(services: SchedulerServices) {
    this.services = services;
  }

  readonly getStatus = (): SyncStatus => this.status;

  /** Whether a pass has downloaded this file since launch. */
  isPhotoDownloaded(photoId: string, size: PhotoSize): boolean {
    return this.downloadedFileNames.has(getPhotoFileName(photoId, size));
  }

  /** Calls `listener` after each status and each downloaded photo file. Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Syncs now, after each change and on reconnect. Returns the function that stops. */
  start(): () => void {
    const { connectivity, database } = this.services;
    const checkForChanges = debounce(() => {
      this.syncIfChanged().catch(console.error);
    }, CHANGE_DEBOUNCE_MS);
    const unsubscribeFromDatabase = database.subscribe(tableNames => {
      if (SYNCED_TABLES.some(table => tableNames.has(getTableName(table)))) {
        this.hasUncheckedChange = true;
        checkForChanges();
      }
    });
    const unsubscribeFromNetwork = connectivity.subscribeToReconnect(() =>
      this.requestSync(),
    );
    this.isStarted = true;
    this.requestSync();

    return () => {
      this.isStarted = false;
      unsubscribeFromDatabase();
      unsubscribeFromNetwork();
      checkForChanges.cancel();
      this.endSession();
    };
  }

  /** Runs a pass as soon as the current one ends, and resets the backoff. */
  requestSync(): void {
    this.repeatCount = 0;
    this.queuePass();
  }

  /** Like `requestSync`, but visibly, and it rereads every batch and what was found unreadable. */
  restartSync(): void {
    this.isVerificationRequested = true;
    this.restartSession();
  }

  /** Whether a pass is running, or a recent change is about to start one. */
  hasPendingWork(): boolean {
    if (!this.isStarted || this.status.state === 'off') return false;
    return this.hasUncheckedChange || this.mutex.isLocked();
  }

  /** Syncs a recent change without the debounce, and resolves when no pass is running or queued. */
  async finishPendingWork(): Promise<void> {
    if (this.hasUncheckedChange) await this.syncIfChanged();
    await this.mutex.waitForUnlock();
  }

  /** Runs `change` while no pass is running, then syncs with the cloud that it chose. */
  async changeCloud(change: () => Promise<void>): Promise<void> {
    this.endSession();
    // The priority puts the change ahead of a pass that is already queued.
    await this.mutex.runExclusive(
      () => change().finally(() => this.restartSession()),
      1,
    );
  }

  /** Sync's own writes leave no record unsynced, so they start no further pass. */
  private async syncIfChanged(): Promise<void> {
    if (this.status.state === 'off') return;
    const recordCount = await this.services.database.read(countUnsyncedRecords);
    this.hasUncheckedChange = false;
    if (recordCount > 0) this.requestSync();
  }

  private queuePass(): void {
    if (this.isPassQueued) return;
    this.isPassQueued = true;
    void this.mutex.runExclusive(async () => {
      this.isPassQueued = false;
      clearTimeout(this.repeatTimer);
      if (!this.isStarted) return;
      const { signal } = this.sessionController;
      const status = await this.runPass(signal).catch(reportFailure);
      if (signal.aborted) return;
      // A pass that yielded to the next one has not finished its photos.
      if (status.state !== 'upToDate' || !this.hasQueuedPass()) {
        this.setStatus(status);
      }
      this.scheduleRepeat(status);
    });
  }

  private async runPass(signal: AbortSignal): Promise<SyncStatus> {
    const { clock, database } = this.services;
    const session = this.session ?? (await this.openSession(signal));
    if (!session) return { state: 'off' };
    const shouldVerify = this.isVerificationRequested;
    this.isVerificationRequested = false;

    const { queuedObjectCount, unreadableObjectCount } = await runSyncPass({
      ...this.services,
      session,
      onProgress: progress => {
        if (!signal.aborted) this.setStatus({ state: 'syncing', progress });
      },
      onFileDownloaded: fileName => {
        this.downloadedFileNames.add(fileName);
        this.notifyListeners();
      },
      shouldYield: () => this.hasQueuedPass(),
      shouldVerify,
    });
    if (queuedObjectCount > 0) return { state: 'waiting', queuedObjectCount };
    await database.write(transaction =>
      writeSetting(transaction, LAST_SYNC_AT, clock.getTime()),
    );
    return { state: 'upToDate', unreadableObjectCount };
  }

  private async openSession(signal: AbortSignal): Promise<SyncSession | null> {
    const store = await createCloudStore(this.services);
    if (!store || signal.aborted) return null;
    this.session = new SyncSession(
      createCancellableStore(store, signal),
      this.services.clock,
    );
    return this.session;
  }

  private restartSession(): void {
    this.endSession();
    this.setStatus({ state: 'checking' });
    this.requestSync();
  }

  private endSession(): void {
    clearTimeout(this.repeatTimer);
    this.sessionController.abort();
    this.sessionController = new AbortController();
    this.session = null;
  }

  private scheduleRepeat({ state }: SyncStatus): void {
    if (state === 'off') return;
    const delayMs = Math.min(
      FIRST_REPEAT_DELAY_MS * 2 ** this.repeatCount++,
      state === 'upToDate' ? MAX_POLL_DELAY_MS : MAX_RETRY_DELAY_MS,
    );
    this.repeatTimer = setTimeout(() => this.queuePass(), delayMs);
  }

  private hasQueuedPass(): boolean {
    return this.isPassQueued;
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}

function reportFailure(error: unknown): SyncStatus {
  const status = getFailureStatus(error);
  if (status.state === 'failed' && !(error instanceof CancelledError)) {
    console.error(error);
  }
  return status;
}
