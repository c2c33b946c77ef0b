import { z } from 'zod';
import type { NotifyKitSpec } from '../library-specs';
import {
  defineAsyncMethod,
  defineMethod,
  EVENT_EMITTER_METHODS,
  InvalidCallError,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

const AUTHORIZATION_STATUSES = { undetermined: -1, denied: 0, granted: 1 };
const PRESS_EVENT_TYPE = 1;

const notificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  android: z.object({ channelId: z.string() }).optional(),
});
const triggerSchema = z.object({
  timestamp: z.number(),
  repeatFrequency: z.int(),
});
type Scheduled = z.infer<typeof notificationSchema> &
  z.infer<typeof triggerSchema>;

/** react-native-notify-kit. Android's headless task, for events in the background, is not modeled. */
export class FakeNotifications {
  /** What the user answers in the system's dialog. */
  answer: 'granted' | 'denied' = 'granted';
  access: keyof typeof AUTHORIZATION_STATUSES = 'undetermined';
  isChannelBlocked = false;
  /** Android keeps it in the activity's intent, so reading does not clear it. */
  isLaunchedByTap = false;
  readonly scheduled = new Map<string, Scheduled>();
  private readonly channelIds = new Set<string>();

  readonly module = {
    ...EVENT_EMITTER_METHODS,
    getConstants: defineMethod([], () => ({
      ANDROID_API_LEVEL: this.phone.platform === 'android' ? 36 : 0,
    })),
    getNotificationSettings: defineAsyncMethod([], () => this.getSettings()),
    requestPermission: defineAsyncMethod([z.object({})], () => {
      if (this.access === 'undetermined') this.access = this.answer;
      return this.getSettings();
    }),
    isChannelBlocked: defineAsyncMethod(
      [z.string()],
      () => this.isChannelBlocked,
    ),
    createChannel: defineAsyncMethod(
      [z.object({ id: z.string(), name: z.string() })],
      ({ id }) => {
        this.channelIds.add(id);
      },
    ),
    createTriggerNotification: defineAsyncMethod(
      [notificationSchema, triggerSchema],
      (notification, trigger) => {
        const channelId = notification.android?.channelId;
        if (channelId !== undefined && !this.channelIds.has(channelId)) {
          throw new InvalidCallError(`channel ${channelId} does not exist`);
        }
        this.scheduled.set(notification.id, { ...notification, ...trigger });
      },
    ),
    cancelNotification: defineAsyncMethod([z.string()], id => {
      this.scheduled.delete(id);
    }),
    cancelAllNotificationsWithIds: defineAsyncMethod(
      [z.array(z.string()), z.int(), z.string().nullable()],
      ids => {
        for (const id of ids) this.scheduled.delete(id);
      },
    ),
    getInitialNotification: defineAsyncMethod([], () =>
      this.isLaunchedByTap ? { notification: {} } : null,
    ),
  } satisfies Partial<Record<keyof NotifyKitSpec, unknown>>;

  constructor(private readonly phone: PhoneContext) {}

  /** iOS reports a tap while the app is still inactive. */
  tapNotification(): void {
    const suffix = this.phone.platform === 'ios' ? '-background' : '';
    this.phone
      .getBridge()
      .emitDeviceEvent(`app.notifee.notification-event${suffix}`, {
        type: PRESS_EVENT_TYPE,
        detail: {},
      });
  }

  private getSettings(): { authorizationStatus: number } {
    return { authorizationStatus: AUTHORIZATION_STATUSES[this.access] };
  }
}
