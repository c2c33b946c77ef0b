import type { Spec } from 'heartwood-native/src/NativeBackgroundTask';
import { defineMethod } from '../native-method';

/** Follows BackgroundTaskModule.swift and BackgroundTaskModule.kt. */
export class FakeBackgroundTask {
  /** Set it to false to end the task at the system's time limit. */
  isRunning = false;

  readonly module: Spec = {
    beginTask: defineMethod([], () => {
      this.isRunning = true;
    }),
    endTask: defineMethod([], () => {
      this.isRunning = false;
    }),
  };
}
