import type { BackgroundTask } from '@/services/background-task';

export class FakeBackgroundTask implements BackgroundTask {
  runningCount = 0;

  async runTask(operation: () => Promise<void>) {
    this.runningCount++;
    await operation().finally(() => this.runningCount--);
  }
}
