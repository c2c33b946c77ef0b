import type { Connection } from '@/db/database';
import { countMoments } from '@/db/repositories/moments';
import { readSetting, type Setting } from '@/db/repositories/settings';
import { timestampSchema } from '@/domain/record';
import type { Story } from '@/domain/story';
import { getLastBackupSetting } from '../backup/last-backup';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A new story is left in peace until there is something to lose. */
const MIN_MOMENT_COUNT = 3;
const MIN_STORY_AGE_MS = 3 * DAY_MS;
/** How long a backup or a dismissal keeps the reminder away. */
const QUIET_PERIOD_MS = 30 * DAY_MS;

export const REMINDER_DISMISSED_AT: Setting<number | null> = {
  key: 'safekeepingReminderDismissedAt',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

/** For a story that is in no cloud. */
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
    if (lastTime !== null && time - lastTime < QUIET_PERIOD_MS) return false;
  }
  const momentCount = await countMoments(connection, { storyId: story.id });
  return momentCount >= MIN_MOMENT_COUNT;
}
