export interface WeeklyNotification {
  title: string;
  body: string;
  /** Milliseconds since the epoch, in the future. */
  firstTime: number;
}

/** The app's one local notification. No server takes part. */
export interface Notifier {
  hasAccess(): Promise<boolean>;
  /** Shows the system's dialog, if the system still offers it. */
  requestAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces the previous schedule. */
  scheduleWeekly(notification: WeeklyNotification): Promise<void>;
  cancelWeekly(): Promise<void>;
  /**
   * `listener` also receives a tap that arrived while there was none, such as
   * the one that launched the app. Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
