import type { Bridge } from '../bridge';

/** A callback that has more to do returns its continuation. */
type TaskCallback = (didTimeout: boolean) => TaskCallback | null | undefined;

interface Task {
  callback: TaskCallback | null | undefined;
}

const NORMAL_PRIORITY = 3;

/** RuntimeSchedulerBinding, which React schedules through. Tasks run in order, and never yield. */
export function createRuntimeScheduler(bridge: Bridge): object {
  function enqueueTask(task: Task): Task {
    bridge.scheduleTask(() => {
      task.callback = task.callback?.(false);
      if (task.callback) enqueueTask(task);
    });
    return task;
  }
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL_PRIORITY,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback: (_priority: number, callback: TaskCallback) =>
      enqueueTask({ callback }),
    unstable_cancelCallback: (task: Task) => {
      task.callback = null;
    },
    unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
    unstable_shouldYield: () => false,
    unstable_requestPaint: () => undefined,
    unstable_now: () => performance.now(),
  };
}
