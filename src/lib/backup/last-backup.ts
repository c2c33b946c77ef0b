import type { Setting } from '@/db/repositories/settings';
import { timestampSchema } from '@/domain/record';

/** When this device last saved a backup of the story; null if it never has. */
export function getLastBackupSetting(storyId: string): Setting<number | null> {
  return {
    key: `lastBackupAt:${storyId}`,
    schema: timestampSchema.nullable(),
    defaultValue: null,
  };
}
