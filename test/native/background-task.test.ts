import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone, flushBridge } from '../support/fake-phone';

function loadAdapter(platform: Platform) {
  const phone = connectFakePhone(platform);
  const { backgroundTask } = jest.requireActual('@/native/background-task');

  /** Returns the function that finishes the operation. */
  function startOperation() {
    let resolveOperation;
    const task = backgroundTask.runTask(
      () => new Promise(resolve => (resolveOperation = resolve)),
    );
    return () => {
      resolveOperation();
      return task;
    };
  }
  return { nativeTask: phone.backgroundTask, backgroundTask, startOperation };
}

describe.each(PLATFORMS)('the background task on %s', platform => {
  it('runs until the last of two operations has finished', async () => {
    const { nativeTask, startOperation } = loadAdapter(platform);
    const finishFirst = startOperation();
    const finishSecond = startOperation();

    await finishFirst();
    expect(nativeTask.isRunning).toBe(true);
    await finishSecond();
    expect(nativeTask.isRunning).toBe(false);
  });

  it('ends when the operation fails', async () => {
    const { nativeTask, backgroundTask } = loadAdapter(platform);

    await Promise.allSettled([
      backgroundTask.runTask(() => Promise.reject(new Error('offline'))),
    ]);

    expect(nativeTask.isRunning).toBe(false);
  });

  it('begins again after the system ended it during an operation', () => {
    const { nativeTask, startOperation } = loadAdapter(platform);
    startOperation();
    nativeTask.isRunning = false;

    startOperation();

    expect(nativeTask.isRunning).toBe(true);
  });
});

it('keeps the headless task of Android pending until the operation has finished', async () => {
  const finishOperation = loadAdapter('android').startOperation();
  const [[, getTask]] =
    jest.requireMock('react-native').AppRegistry.registerHeadlessTask.mock
      .calls;
  const onFinished = jest.fn();
  getTask()().then(onFinished);

  await flushBridge();
  expect(onFinished).not.toHaveBeenCalled();
  await finishOperation();
  await flushBridge();
  expect(onFinished).toHaveBeenCalled();
});
