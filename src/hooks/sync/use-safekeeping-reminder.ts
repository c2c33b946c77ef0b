import { useSyncExternalStore } from 'react';
import { settings } from '@/db/schema/device';
import { moments } from '@/db/schema/records';
import {
  isReminderDue,
  REMINDER_DISMISSED_AT,
} from '@/lib/sync/safekeeping-reminder';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';
import { useSetSetting } from '../use-setting';
import { useSyncScheduler } from './use-sync';

/** The states in which nothing reaches a cloud until the user acts. */
const UNPROTECTED_STATES = [
  'off',
  'signedOut',
  'accountChanged',
  'storageFull',
];

export function useSafekeepingReminder(): {
  isDue: boolean;
  dismiss: () => void;
} {
  const { clock } = useServices();
  const story = useActiveStory();
  const { subscribe, getStatus } = useSyncScheduler();
  const isUnprotected = useSyncExternalStore(subscribe, () =>
    UNPROTECTED_STATES.includes(getStatus().state),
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
