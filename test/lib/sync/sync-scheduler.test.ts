import { disconnectCloud } from '@/lib/cloud/cloud-config';
import { SyncScheduler } from '@/lib/sync/sync-scheduler';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { addCleanup } from '../../support/cleanups';
import { addICloud } from '../../support/cloud';
import { addMoment, createTestStory } from '../../support/factories';

async function createScheduler() {
  const phone = addICloud(await createTestStory());
  const scheduler = new SyncScheduler(phone);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  addCleanup(() => jest.useRealTimers());

  /** Resolves when the scheduler next reports `state`. */
  function waitForState(state: SyncStatus['state']) {
    return new Promise<void>(resolve => {
      const unsubscribe = scheduler.subscribe(() => {
        if (scheduler.getStatus().state !== state) return;
        unsubscribe();
        resolve();
      });
    });
  }
  const start = () => addCleanup(scheduler.start());
  return { phone, drive: phone.iCloudDrive, scheduler, start, waitForState };
}

it('uploads at launch', async () => {
  const { drive, start, waitForState } = await createScheduler();

  start();
  await waitForState('upToDate');

  expect(drive.files.size).toBe(1);
});

it('uploads a burst of changes as one batch, a second later', async () => {
  const { phone, drive, start, waitForState } = await createScheduler();
  start();
  await waitForState('upToDate');

  await addMoment(phone);
  await addMoment(phone);
  jest.advanceTimersByTime(1000);
  await waitForState('upToDate');

  expect(drive.files.size).toBe(2);
});

it('finishes pending work without waiting for the debounce', async () => {
  const { phone, drive, scheduler, start, waitForState } =
    await createScheduler();
  start();
  await waitForState('upToDate');
  await addMoment(phone);

  await scheduler.finishPendingWork();

  expect(drive.files.size).toBe(2);
});

it('has no pending work once its pass has finished', async () => {
  const { scheduler, start } = await createScheduler();
  start();

  await scheduler.finishPendingWork();
  await jest.advanceTimersByTimeAsync(1000);
  await scheduler.finishPendingWork();

  expect(scheduler.hasPendingWork()).toBe(false);
});

it('starts no pass because of its own writes', async () => {
  const { drive, start, waitForState } = await createScheduler();
  start();
  await waitForState('upToDate');
  const listFiles = jest.spyOn(drive, 'listFiles');

  await jest.advanceTimersByTimeAsync(4000);

  expect(listFiles).not.toHaveBeenCalled();
});

it('uploads on reconnect', async () => {
  const { phone, drive, start, waitForState } = await createScheduler();
  drive.isReachable = false;
  start();
  await waitForState('waiting');

  drive.isReachable = true;
  phone.connectivity.reconnect();
  await waitForState('upToDate');

  expect(drive.files.size).toBe(1);
});

it('replaces a damaged batch when the user asks for a check', async () => {
  const { drive, scheduler, start, waitForState } = await createScheduler();
  start();
  await waitForState('upToDate');
  const [damagedName] = drive.files.keys();
  drive.files.set(damagedName, Uint8Array.of(0));

  scheduler.restartSync();
  await waitForState('upToDate');

  expect([...drive.files.keys()]).toEqual([
    expect.not.stringContaining(damagedName),
  ]);
});

it('doubles the delay between retries, up to five minutes', async () => {
  const { drive, start, waitForState } = await createScheduler();
  drive.isReachable = false;
  start();
  await waitForState('waiting');

  const delaysInSeconds = [];
  for (let retry = 0; retry < 8; retry++) {
    const failureTime = Date.now();
    jest.advanceTimersToNextTimer();
    await waitForState('waiting');
    delaysInSeconds.push((Date.now() - failureTime) / 1000);
  }

  expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

it('disconnects without waiting for a call that hangs', async () => {
  const { phone, drive, scheduler, start, waitForState } =
    await createScheduler();
  const hasCallStarted = new Promise<void>(resolve => {
    drive.listFiles = () => new Promise(() => resolve());
  });
  start();
  await hasCallStarted;

  const isOff = waitForState('off');
  await scheduler.changeCloud(() => disconnectCloud(phone));
  await isOff;

  expect(scheduler.getStatus()).toEqual({ state: 'off' });
});
