import assert from 'node:assert/strict';
import type { RunningApp } from './running-app';

/**
 * The work of a launch to the journey's timeline, with about 2% to spare. Unlike a duration,
 * it is the same on every machine. Raise a limit only while `npm run bench -- phone` meets
 * its target for launch.
 */
const MAX_MODULE_COUNT = 1300;
const MAX_VIEW_MOUNT_COUNT = 235;

export function assertLaunchBudget(app: RunningApp): void {
  const moduleCount = app.evaluatedModuleIds.length;
  assert(
    moduleCount <= MAX_MODULE_COUNT &&
      app.viewMountCount <= MAX_VIEW_MOUNT_COUNT,
    `launch evaluated ${moduleCount} modules (at most ${MAX_MODULE_COUNT}) and mounted or changed ${app.viewMountCount} views (at most ${MAX_VIEW_MOUNT_COUNT})`,
  );
}
