import { act, screen, waitFor } from '@testing-library/react-native';
import { writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import { setWeeklyQuestionEnabled } from '@/lib/prompts/weekly-question';
import { simulateAppState } from '../support/app-state';
import { createTestStory } from '../support/factories';
import { openTab, press, pressButton, renderApp } from '../support/render-app';

const INTERVIEW_LABEL = 'A question for you';

async function createStoryWithWeeklyQuestion({ grantsAccess = true } = {}) {
  const story = await createTestStory();
  story.notifier.grantsAccess = grantsAccess;
  await setWeeklyQuestionEnabled(story, true);
  return story;
}

it('is off by default', async () => {
  await renderApp(await createTestStory());

  await openTab('Settings');

  expect(
    await screen.findByRole('switch', { name: 'A weekly question' }),
  ).not.toBeChecked();
});

it('is scheduled when the offer after the first answer is accepted', async () => {
  const story = await createTestStory();
  await renderApp(story);
  for (const name of [
    'Where were you born?',
    'Start recording',
    'Finish',
    '1950s',
  ])
    await pressButton(name);

  await pressButton('Yes, please');

  await waitFor(() => expect(story.notifier.scheduled).not.toBeNull());
});

it('is cancelled by the switch', async () => {
  const story = await createStoryWithWeeklyQuestion();
  await renderApp(story);
  await waitFor(() => expect(story.notifier.scheduled).not.toBeNull());
  await openTab('Settings');

  await press('switch', 'A weekly question');

  await waitFor(() => expect(story.notifier.scheduled).toBeNull());
});

it('is scheduled once a denied permission is granted in the system settings', async () => {
  const setAppState = simulateAppState();
  const story = await createStoryWithWeeklyQuestion({ grantsAccess: false });
  await renderApp(story);
  await openTab('Settings');
  await pressButton(/^Allow notifications/);

  story.notifier.isAccessGranted = true;
  await setAppState('active');

  await waitFor(() => expect(story.notifier.scheduled).not.toBeNull());
});

it('opens the interview on a tap', async () => {
  const story = await createStoryWithWeeklyQuestion();
  await renderApp(story);

  await act(async () => story.notifier.tapNotification());

  expect(await screen.findByText(INTERVIEW_LABEL)).toBeOnTheScreen();
});

it('opens the interview only after the app is unlocked', async () => {
  simulateAppState();
  const story = await createStoryWithWeeklyQuestion();
  await story.database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, true),
  );
  story.deviceLock.verification = 'notVerified';
  story.notifier.tapNotification();
  await renderApp(story);
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(screen.queryByText(INTERVIEW_LABEL)).toBeNull();

  story.deviceLock.verification = 'verified';
  await pressButton('Unlock');

  expect(await screen.findByText(INTERVIEW_LABEL)).toBeOnTheScreen();
});
