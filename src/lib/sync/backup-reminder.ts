import type { Connection } from '@/db/database';
import { countMoments } from '@/db/repositories/moments';
import { readSetting, type Setting } from '@/db/repositories/settings';
import { timestampSchema } from '@/domain/record';
import type { Story } from '@/domain/story';
import { getLastBackupSetting } from '../backup/last-backup';
import type { SyncStatus } from './sync-status';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A new story is exempt until it reaches both minimums. */
const MIN_MOMENT_COUNT = 3;
const MIN_STORY_AGE_MS = 3 * DAY_MS;
/** How long a backup or a dismissal suppresses the reminder. */
const SUPPRESSION_PERIOD_MS = 30 * DAY_MS;
/** How long sync may fail before the cloud no longer counts as a copy. */
const MAX_OUTAGE_MS = 7 * DAY_MS;

export const REMINDER_DISMISSED_AT: Setting<number | null> = {
  // Released databases hold this key.
  key: 'safekeepingReminderDismissedAt',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

/** Whether changes reach no cloud, and are unlikely to until the user acts. */
export function isCloudFailing(
  state: SyncStatus['state'],
  lastSyncAt: number | null,
  time: number,
): boolean {
  switch (state) {
    case 'checking':
    case 'syncing':
    case 'upToDate':
      return false;
    case 'waiting':
    case 'updateNeeded':
    case 'failed':
      return lastSyncAt !== null && time - lastSyncAt > MAX_OUTAGE_MS;
    case 'off':
    case 'signedOut':
    case 'accountChanged':
    case 'storageFull':
      return true;
  }
}

/** For a story whose cloud is absent or failing. */
export async function isReminderDue(
  connection: Connection,
  story: Story,
  time: number,
): Promise<boolean> {
  if (time - story.createdAt < MIN_STORY_AGE_MS) return false;
  for (const setting of [
    getLastBackupSetting(story.id),
    REMINDER_DISMISSED_AT,
  ]) {
    const lastTime = await readSetting(connection, setting);
    if (lastTime !== null && time - lastTime < SUPPRESSION_PERIOD_MS)
      return false;
  }
  const momentCount = await countMoments(connection, { storyId: story.id });
  return momentCount >= MIN_MOMENT_COUNT;
}
