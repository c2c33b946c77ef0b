import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfWeek } from 'date-fns/startOfWeek';
import { z } from 'zod';
import { writeSetting, type Setting } from '@/db/repositories/settings';
import type { AppServices } from '../app-services';

const DELIVERY_HOUR = 15;

/** A constant, because the lock screen shows it to anyone. */
const CONTENT = {
  title: 'This week’s question is ready',
  body: 'Have you a few minutes? Tap, and just talk.',
};

const choiceSchema = z.enum(['undecided', 'off', 'on']);
export type WeeklyQuestionChoice = z.infer<typeof choiceSchema>;

export const WEEKLY_QUESTION: Setting<WeeklyQuestionChoice> = {
  key: 'weeklyQuestion',
  schema: choiceSchema,
  defaultValue: 'undecided',
};

/** Stores `on` even when access is denied, so that granting it in the system settings is enough. */
export async function setWeeklyQuestionEnabled(
  { database, notifier }: Pick<AppServices, 'database' | 'notifier'>,
  isEnabled: boolean,
): Promise<void> {
  await (isEnabled ? notifier.requestAccess() : notifier.cancelWeekly());
  await database.write(transaction =>
    writeSetting(transaction, WEEKLY_QUESTION, isEnabled ? 'on' : 'off'),
  );
}

/** Schedules it for Sundays at DELIVERY_HOUR, local time. */
export function scheduleWeeklyQuestion({
  clock,
  notifier,
}: Pick<AppServices, 'clock' | 'notifier'>): Promise<void> {
  const time = clock.getTime();
  const sunday = setHours(startOfWeek(time), DELIVERY_HOUR);
  const firstDate = sunday.getTime() > time ? sunday : addWeeks(sunday, 1);
  return notifier.scheduleWeekly({
    ...CONTENT,
    firstTime: firstDate.getTime(),
  });
}
