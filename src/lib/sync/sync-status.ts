import { CloudError } from './cloud-error';
import type { SyncProgress } from './sync-session';

export type SyncStatus =
  | { state: 'checking' }
  | { state: 'off' }
  | { state: 'syncing'; progress: SyncProgress }
  | { state: 'upToDate'; unreadableObjectCount: number }
  /** `queuedObjectCount` are with the store; unsynced records are counted in the database. */
  | { state: 'waiting'; queuedObjectCount: number }
  | { state: 'signedOut' | 'accountChanged' | 'storageFull' | 'updateNeeded' }
  | { state: 'failed'; error: unknown };

export function getFailureStatus(error: unknown): SyncStatus {
  if (!(error instanceof CloudError)) return { state: 'failed', error };
  switch (error.reason) {
    case 'unreachable':
      return { state: 'waiting', queuedObjectCount: 0 };
    case 'unreadable':
      return { state: 'failed', error };
    // During sync the server throttles only failed authentication.
    case 'throttled':
      return { state: 'signedOut' };
    case 'signedOut':
    case 'accountChanged':
    case 'storageFull':
    case 'updateNeeded':
      return { state: error.reason };
  }
}
