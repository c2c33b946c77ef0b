import { connectFakePhone, flushBridge } from '../support/fake-phone';

const WEEKLY_REPEAT_FREQUENCY = 2;

function connectNotifier(platform) {
  const phone = connectFakePhone(platform);
  const notifier = jest.requireActual('@/native/notifier').createNotifier();
  return { notifications: phone.notifications, notifier };
}

function buildNotification(title = 'Title') {
  return { title, body: 'Body', firstTime: Date.now() + 3_600_000 };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports access that is %s', async (answer, expected) => {
    const { notifications, notifier } = connectNotifier(platform);
    notifications.answer = answer;

    await notifier.requestAccess();

    expect(await notifier.hasAccess()).toBe(expected);
  });

  it('replaces the previous weekly schedule', async () => {
    const { notifications, notifier } = connectNotifier(platform);
    await notifier.scheduleWeekly(buildNotification('First'));

    await notifier.scheduleWeekly(buildNotification('Second'));

    expect([...notifications.scheduled.values()]).toMatchObject([
      { title: 'Second', repeatFrequency: WEEKLY_REPEAT_FREQUENCY },
    ]);
  });

  it('cancels the schedule', async () => {
    const { notifications, notifier } = connectNotifier(platform);
    await notifier.scheduleWeekly(buildNotification());

    await notifier.cancelWeekly();

    expect(notifications.scheduled.size).toBe(0);
  });

  it('holds a tap until there is a listener', async () => {
    const { notifications, notifier } = connectNotifier(platform);
    const listener = jest.fn();
    notifier.subscribe(jest.fn())();
    notifications.tapNotification();
    await flushBridge();

    notifier.subscribe(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('has no access while the Android channel is blocked', async () => {
  const { notifications, notifier } = connectNotifier('android');
  Object.assign(notifications, { access: 'granted', isChannelBlocked: true });

  expect(await notifier.hasAccess()).toBe(false);
});

it('delivers the tap that launched the Android app once', async () => {
  const { notifications, notifier } = connectNotifier('android');
  notifications.isLaunchedByTap = true;
  const listener = jest.fn();
  const unsubscribe = notifier.subscribe(listener);
  await flushBridge();
  unsubscribe();

  notifier.subscribe(listener);
  await flushBridge();

  expect(listener).toHaveBeenCalledTimes(1);
});
