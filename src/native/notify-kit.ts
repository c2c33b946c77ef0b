import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import type { WeeklyNotification } from '@/services/notifier';

/** The id of both the notification and its Android channel. */
const WEEKLY_ID = 'weekly-question';

export async function hasAccess(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(WEEKLY_ID))
  );
}

export async function requestAccess(): Promise<void> {
  await notifee.requestPermission({ badge: false, carPlay: false });
}

export async function scheduleWeekly({
  title,
  body,
  firstTime,
}: WeeklyNotification): Promise<void> {
  await notifee.createChannel({ id: WEEKLY_ID, name: 'A weekly question' });
  await notifee.createTriggerNotification(
    {
      id: WEEKLY_ID,
      title,
      body,
      android: { channelId: WEEKLY_ID, smallIcon: 'ic_launcher_foreground' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstTime,
      repeatFrequency: RepeatFrequency.WEEKLY,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function cancelWeekly(): Promise<void> {
  return notifee.cancelNotification(WEEKLY_ID);
}

export async function listenForTaps(onTap: () => void): Promise<void> {
  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) onTap();
  }
  // A tap arrives before the app is active, so it is usually a background event.
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
  notifee.onForegroundEvent(handleEvent);
  // iOS queues the launching tap as an event instead.
  if (Platform.OS === 'android' && (await notifee.getInitialNotification()))
    onTap();
}
