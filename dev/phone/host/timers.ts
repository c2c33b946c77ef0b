import type { Bridge } from '../bridge';

const FRAME_DURATION_MS = 16;

type TimerCallback = (...args: unknown[]) => void;

/** React Native's TimerManager. Closing the bridge cancels every timer. */
export class Timers {
  private readonly handles = new Map<number, NodeJS.Timeout>();
  private readonly dueTasks = new Map<number, () => void>();
  private lastId = 0;
  private isPaused = false;

  constructor(private readonly bridge: Bridge) {
    bridge.addCloseListener(() => this.handles.forEach(clearTimeout));
  }

  readonly globals = {
    setTimeout: (callback: TimerCallback, delayMs = 0, ...args: unknown[]) =>
      this.startTimer(setTimeout, delayMs, () => callback(...args)),
    setInterval: (callback: TimerCallback, delayMs = 0, ...args: unknown[]) =>
      this.startTimer(setInterval, delayMs, () => callback(...args)),
    requestAnimationFrame: (callback: TimerCallback) =>
      this.startTimer(setTimeout, FRAME_DURATION_MS, () =>
        callback(performance.now()),
      ),
    clearTimeout: (id: number) => this.clearTimer(id),
    clearInterval: (id: number) => this.clearTimer(id),
    cancelAnimationFrame: (id: number) => this.clearTimer(id),
  };

  /** Android fires no timer while its activity is paused, and the overdue ones on resuming. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.runDueTasks();
  }

  private startTimer(
    schedule: (callback: () => void, delayMs: number) => NodeJS.Timeout,
    delayMs: number,
    task: () => void,
  ): number {
    const id = ++this.lastId;
    const handle = schedule(() => {
      this.dueTasks.set(id, task);
      this.runDueTasks();
    }, delayMs);
    this.handles.set(id, handle);
    return id;
  }

  private runDueTasks(): void {
    if (this.isPaused) return;
    for (const [id, task] of this.dueTasks) {
      this.dueTasks.delete(id);
      this.bridge.runTask(task);
    }
  }

  private clearTimer(id: number): void {
    clearTimeout(this.handles.get(id));
    this.handles.delete(id);
    this.dueTasks.delete(id);
  }
}
