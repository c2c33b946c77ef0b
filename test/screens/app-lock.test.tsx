import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import type { OwnerVerification } from '@/services/device-lock';
import { resumeNotices, showNotice } from '@/stores/notices';
import { simulateAppState } from '../support/app-state';
import { createTestStory } from '../support/factories';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const LOCK_TITLE = 'Heartwood is locked';
const TIMELINE_TEXT = 'Add your first moment';

let setAppState: ReturnType<typeof simulateAppState>;
beforeEach(() => {
  setAppState = simulateAppState();
  // A test that ends locked leaves its notice deferred.
  resumeNotices();
});

async function launchLockedApp(verification: OwnerVerification) {
  const story = await createTestStory();
  await story.database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, true),
  );
  story.deviceLock.verification = verification;
  await renderApp(story);
  return story;
}

async function launchAndUnlockApp() {
  const story = await launchLockedApp('verified');
  await screen.findByText(TIMELINE_TEXT);
  story.deviceLock.verification = 'notVerified';
  return story;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

function waitForPromptToClose() {
  return screen.findByRole('button', { name: 'Unlock', disabled: false });
}

it('never prompts while the lock is off, which is the default', async () => {
  const story = await createTestStory();
  await renderApp(story);

  await leaveAndReturn();

  expect(story.deviceLock.promptCount).toBe(0);
});

it('covers the app switcher once the lock is turned on', async () => {
  const story = await createTestStory();
  await renderApp(story);
  await openTab('Settings');

  await press('switch', 'Lock the app');

  await waitFor(() =>
    expect(story.deviceLock.isSwitcherCoverEnabled).toBe(true),
  );
});

it('refuses to turn the lock on when the phone has no passcode', async () => {
  const story = await createTestStory();
  story.deviceLock.verification = 'noPasscode';
  await renderApp(story);
  await openTab('Settings');

  await press('switch', 'Lock the app');

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Lock the app' }),
  ).not.toBeChecked();
});

it('mounts no screen at launch until the owner is verified', async () => {
  await launchLockedApp('notVerified');

  await waitForPromptToClose();

  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual(
    [],
  );
});

it('opens when the phone’s passcode has been removed', async () => {
  await launchLockedApp('noPasscode');

  expect(await screen.findByText(TIMELINE_TEXT)).toBeOnTheScreen();
});

it('hides an open sheet from screen readers on return', async () => {
  await launchAndUnlockApp();
  await openTab('Settings');
  await pressButton(/^Unlock Premium/);
  await screen.findByText('There’s more to tell');

  await leaveAndReturn();
  await waitForPromptToClose();

  expect(screen.getAllByRole('heading')).toEqual([
    screen.getByText(LOCK_TITLE),
  ]);
});

it('keeps unsaved text across a lock', async () => {
  const story = await launchAndUnlockApp();
  await pressButton('Add a moment');
  await typeText('Title', 'The school play');
  await leaveAndReturn();
  await waitForPromptToClose();

  story.deviceLock.verification = 'verified';
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'The school play',
  );
});

it('does not prompt again when the prompt itself backgrounds the app', async () => {
  const { deviceLock } = await launchAndUnlockApp();
  let closePrompt: (verification: OwnerVerification) => void;
  deviceLock.verification = new Promise(resolve => (closePrompt = resolve));
  await leaveAndReturn();
  const expectedPromptCount = deviceLock.promptCount;

  await setAppState('background');
  await act(async () => closePrompt('notVerified'));
  await waitForPromptToClose();
  await setAppState('active');

  expect(deviceLock.promptCount).toBe(expectedPromptCount);
});

it('stays unlocked on return from a system picker', async () => {
  const { deviceLock } = await launchAndUnlockApp();
  deviceLock.hasSystemDialog = true;

  await leaveAndReturn();

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
});

it('locks on return from a system picker that outlasted the timeout', async () => {
  const { clock, deviceLock } = await launchAndUnlockApp();
  deviceLock.hasSystemDialog = true;

  await setAppState('background');
  clock.advanceDays(1);
  await setAppState('active');

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('keeps the lock on when turning it off is not verified', async () => {
  const { database, deviceLock } = await launchAndUnlockApp();
  await openTab('Settings');

  await press('switch', 'Lock the app');

  await waitFor(() => expect(deviceLock.promptCount).toBe(2));
  expect(
    await act(() =>
      database.read(connection => readSetting(connection, IS_APP_LOCK_ENABLED)),
    ),
  ).toBe(true);
});

it('turns the lock off once the owner is verified', async () => {
  const { deviceLock } = await launchAndUnlockApp();
  await openTab('Settings');
  deviceLock.verification = 'verified';

  await press('switch', 'Lock the app');

  await waitFor(() => expect(deviceLock.isSwitcherCoverEnabled).toBe(false));
});

it('shows a failure of the prompt on the lock screen', async () => {
  const { deviceLock } = await launchLockedApp('notVerified');
  await waitForPromptToClose();
  deviceLock.verifyOwner = () => Promise.reject(new Error('no sensor'));

  await pressButton('Unlock');

  expect(await screen.findByText(/couldn’t check/)).toBeOnTheScreen();
});

describe('a notice that arrives while the app is locked', () => {
  const NOTICE = '“Margaret’s story” is restored.';

  async function lockAndNotify() {
    const story = await launchAndUnlockApp();
    await leaveAndReturn();
    await waitForPromptToClose();
    await act(async () => showNotice(NOTICE));
    return story;
  }

  it('is not shown', async () => {
    await lockAndNotify();

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  it('is not announced', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    announce.mockClear();

    await lockAndNotify();

    expect(announce).not.toHaveBeenCalled();
  });

  it('is not announced when the lock screen unmounts', async () => {
    await lockAndNotify();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    announce.mockClear();

    screen.unmount();

    expect(announce).not.toHaveBeenCalled();
  });

  it('is shown after the unlock', async () => {
    const { deviceLock } = await lockAndNotify();
    deviceLock.verification = 'verified';

    await pressButton('Unlock');

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });
});
