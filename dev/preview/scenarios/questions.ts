import type { Scenarios } from '../scenario';

const NOTIFICATION_DELAY_MS = 5000;

export const scenarios: Scenarios = {
  'notifications-denied': {
    description: 'Notifications are not allowed',
    seed: 'demo',
    overrideServices: ({ notifier }) => ({
      notifier: { ...notifier, hasAccess: () => Promise.resolve(false) },
    }),
  },
  'weekly-question-due': {
    description: 'Once it is on, the weekly question arrives in five seconds',
    seed: 'demo',
    overrideServices: ({ notifier }) => ({
      notifier: {
        ...notifier,
        scheduleWeekly: notification =>
          notifier.scheduleWeekly({
            ...notification,
            firstTime: Date.now() + NOTIFICATION_DELAY_MS,
          }),
      },
    }),
  },
};
