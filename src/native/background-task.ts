import NativeBackgroundTask from 'heartwood-native/src/NativeBackgroundTask';
import { AppRegistry } from 'react-native';
import type { BackgroundTask } from '@/services/background-task';

const runningOperations = new Set<Promise<void>>();

// Android fires timers, on which fetch depends, in the background only during a headless task.
AppRegistry.registerHeadlessTask('BackgroundTask', () => async () => {
  await Promise.allSettled(runningOperations);
});

export const backgroundTask: BackgroundTask = {
  async runTask(operation) {
    const completion = operation();
    runningOperations.add(completion);
    try {
      NativeBackgroundTask.beginTask();
      await completion;
    } finally {
      runningOperations.delete(completion);
      if (runningOperations.size === 0) NativeBackgroundTask.endTask();
    }
  },
};
