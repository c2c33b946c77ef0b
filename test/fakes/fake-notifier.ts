import type { Notifier, WeeklyNotification } from '@/services/notifier';

export class FakeNotifier implements Notifier {
  /** What the user answers in the system's dialog. */
  grantsAccess = true;
  isAccessGranted = false;
  hasPendingTap = false;
  scheduled: WeeklyNotification | null = null;
  openSystemSettings = jest.fn(async () => {});
  private listener?: () => void;

  async hasAccess() {
    return this.isAccessGranted;
  }

  async requestAccess() {
    this.isAccessGranted = this.grantsAccess;
  }

  async scheduleWeekly(notification: WeeklyNotification) {
    this.scheduled = notification;
  }

  async cancelWeekly() {
    this.scheduled = null;
  }

  subscribe(listener: () => void) {
    this.listener = listener;
    if (this.hasPendingTap) this.tapNotification();
    return () => {
      this.listener = undefined;
    };
  }

  tapNotification() {
    this.hasPendingTap = !this.listener;
    this.listener?.();
  }
}
