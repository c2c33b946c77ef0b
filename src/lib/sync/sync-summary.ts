import { getErrorCode, STORAGE_FULL_MESSAGE } from '@/domain/errors';
import { formatCount } from '@/domain/text';
import { formatTimestamp } from '@/domain/time-text';
import type { SyncProgress } from './sync-session';
import type { SyncStatus } from './sync-status';

/** The sync status in the user's words. */
export interface SyncSummary {
  /** `damaged` is up to date, except for objects that could not be read. */
  state: SyncStatus['state'] | 'damaged';
  title: string;
  message: string;
  /** From 0 to 1, while syncing. */
  progress?: number;
}

interface SummaryContext {
  isICloud: boolean;
  lastSyncAt: number | null;
  time: number;
  unsyncedRecordCount: number;
}

type Wording = Omit<SyncSummary, 'state'>;

/** An empty bar would look stalled. */
const MIN_VISIBLE_PROGRESS = 0.06;

const STEP_MESSAGES: Record<SyncProgress['step'], string> = {
  pull: 'Fetching the latest changes',
  push: 'Sending your changes',
  photoDownload: 'Fetching your photos',
  photoUpload: 'Sending your photos',
};

export function summarizeSync(
  status: SyncStatus,
  context: SummaryContext,
): SyncSummary {
  const isDamaged =
    status.state === 'upToDate' && status.unreadableObjectCount > 0;
  return {
    state: isDamaged ? 'damaged' : status.state,
    ...getWording(status, context),
  };
}

function getWording(status: SyncStatus, context: SummaryContext): Wording {
  switch (status.state) {
    case 'checking':
      return { title: 'Checking…', message: 'Looking for anything new.' };
    case 'off':
      return {
        title: 'On this phone only',
        message:
          'If this phone is lost, your story goes with it. Choose a cloud, or back up to a file in Settings.',
      };
    case 'syncing':
      return describeProgress(status.progress);
    case 'upToDate':
      return describeSuccess(status.unreadableObjectCount, context);
    case 'waiting':
      return describeWait(status.queuedObjectCount, context);
    case 'signedOut':
      return describeSignOut(context);
    case 'accountChanged':
      return {
        title: 'A different iCloud account',
        message:
          'This phone is now signed in to another iCloud account. Nothing goes to it unless you say so.',
      };
    case 'storageFull':
      return describeFullStorage(context);
    case 'updateNeeded':
      return {
        title: 'Update needed',
        message:
          'Another phone saved your story with a newer Heartwood. Update the app here, and it will carry on.',
      };
    case 'failed':
      return describeFailure(status.error);
  }
}

function describeProgress({
  step,
  completedCount,
  totalCount,
}: SyncProgress): Wording {
  return {
    title: 'Syncing…',
    message: `${STEP_MESSAGES[step]}. You can carry on as usual.`,
    progress: Math.max(completedCount / totalCount, MIN_VISIBLE_PROGRESS),
  };
}

function describeSuccess(
  unreadableObjectCount: number,
  { lastSyncAt, time }: SummaryContext,
): Wording {
  if (unreadableObjectCount === 0) {
    return {
      title: 'Up to date',
      message: `Last checked ${formatTimestamp(lastSyncAt ?? time, time)}.`,
    };
  }
  return {
    title: 'Partly up to date',
    message: `Heartwood couldn’t read ${formatCount(unreadableObjectCount, 'item')}. Everything else is safe. Tap Check now on each of your phones, and a good copy from any of them will mend it.`,
  };
}

function describeWait(
  queuedObjectCount: number,
  { isICloud, lastSyncAt, time, unsyncedRecordCount }: SummaryContext,
): Wording {
  const changeCount = queuedObjectCount + unsyncedRecordCount;
  const sentences = [
    changeCount > 0
      ? `${formatCount(changeCount, 'change is', 'changes are')} safe on this phone, waiting to be sent.`
      : 'It can’t be reached just now. Heartwood will keep trying.',
    lastSyncAt !== null &&
      `Last up to date ${formatTimestamp(lastSyncAt, time)}.`,
  ];
  return {
    title: isICloud ? 'Waiting for iCloud' : 'Waiting for your server',
    message: sentences.filter(Boolean).join(' '),
  };
}

function describeSignOut({ isICloud }: SummaryContext): Wording {
  return isICloud
    ? {
        title: 'Signed out of iCloud',
        message:
          'Open your phone’s Settings, sign in at the top, and turn on iCloud Drive for Heartwood.',
      }
    : {
        title: 'Signed out of your server',
        message:
          'Your story is safe on this phone. Type your 12 words to carry on, or set the server up again if your data was deleted from it.',
      };
}

function describeFullStorage({ isICloud }: SummaryContext): Wording {
  const advice = isICloud
    ? 'Make some room under iCloud in your phone’s Settings.'
    : 'Ask whoever looks after it for more room, or empty Recently deleted.';
  return {
    title: isICloud ? 'Your iCloud is full' : 'Your server is full',
    message: `What doesn’t fit stays safe on this phone. ${advice}`,
  };
}

function describeFailure(error: unknown): Wording {
  const isPhoneFull = getErrorCode(error) === 'ENOSPC';
  return {
    title: 'Syncing has paused',
    message: isPhoneFull
      ? STORAGE_FULL_MESSAGE
      : 'Something went wrong. Your story is safe on this phone, and Heartwood will try again.',
  };
}
