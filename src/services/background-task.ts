export interface BackgroundTask {
  /**
   * Call it as the user leaves the app, which then keeps running until `operation` settles, or
   * until the system's limit: about 30 seconds on iOS and 3 minutes on Android.
   */
  runTask(operation: () => Promise<void>): Promise<void>;
}
