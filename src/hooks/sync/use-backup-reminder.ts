import { useSyncExternalStore } from 'react';
import { settings } from '@/db/schema/device';
import { moments } from '@/db/schema/records';
import { LAST_SYNC_AT } from '@/lib/cloud/cloud-config';
import {
  isCloudFailing,
  isReminderDue,
  REMINDER_DISMISSED_AT,
} from '@/lib/sync/backup-reminder';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';
import { useSetSetting, useSetting } from '../use-setting';
import { useSyncScheduler } from './use-sync';

export function useBackupReminder(): {
  isDue: boolean;
  dismiss: () => void;
} {
  const { clock } = useServices();
  const story = useActiveStory();
  const { subscribe, getStatus } = useSyncScheduler();
  const lastSyncAt = useSetting(LAST_SYNC_AT) ?? null;
  const isUnprotected = useSyncExternalStore(subscribe, () =>
    isCloudFailing(getStatus().state, lastSyncAt, clock.getTime()),
  );
  const setDismissedAt = useSetSetting(REMINDER_DISMISSED_AT);
  const { data: isDue = false } = useDatabaseQuery({
    key: ['isReminderDue', story.id],
    tables: [moments, settings],
    read: connection => isReminderDue(connection, story, clock.getTime()),
    isEnabled: isUnprotected,
  });
  return {
    isDue: isUnprotected && isDue,
    dismiss: () => setDismissedAt(clock.getTime()),
  };
}
