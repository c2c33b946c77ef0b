import { act, fireEvent, screen } from '@testing-library/react-native';
import { writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import {
  createTestServices,
  type TestServices,
} from '../support/create-test-services';
import { addMoment, addMoments, createTestStory } from '../support/factories';
import { readMomentSummaries, sendMoments } from '../support/relatives';
import {
  doublePressButton,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';
import { formatMomentUrl } from '@/domain/search/moment-link';

const FILE_URL = 'content://messages/1';

/** Launches the app with a file of Peter's moments. */
async function launchWithFile(services: TestServices, titles = ['Whitby']) {
  const sender = await createTestStory();
  for (const title of titles) {
    await addMoment(sender, { title, text: 'It rained.' });
  }
  services.filePicker.openedFiles.set(
    FILE_URL,
    await sendMoments(sender, 'Peter'),
  );
  services.linkSource.launchUrl = FILE_URL;
  await renderApp(services);
}

async function openAsk({ isPrivate }: { isPrivate: boolean }) {
  const story = await createTestStory();
  const { id } = await addMoment(story, { title: 'Whitby', isPrivate });
  story.linkSource.launchUrl = formatMomentUrl(id);
  await renderApp(story);
  await pressButton('More for this moment');
  await pressButton('Ask a relative');
  await pressButton('Send the question');
  return story;
}

it('opens a file only once the app is unlocked', async () => {
  const story = await createTestStory();
  await story.database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, true),
  );
  story.deviceLock.verification = 'notVerified';
  await launchWithFile(story);
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(
    screen.queryByText('It rained.', { includeHiddenElements: true }),
  ).toBeNull();

  story.deviceLock.verification = 'verified';
  await pressButton('Unlock');

  expect(await screen.findByText('It rained.')).toBeOnTheScreen();
});

it('keeps a file that arrives before onboarding until there is a story', async () => {
  await launchWithFile(await createTestServices());
  await pressButton('Get started');
  await screen.findByText(/Your relative’s file is waiting/);

  await pressButton('Skip');
  await pressButton('Later');

  expect(await screen.findByText('It rained.')).toBeOnTheScreen();
});

it('adds once on a double tap, and undoes it from the menu', async () => {
  const story = await createTestStory();
  await launchWithFile(story);
  await doublePressButton('Add to the story');
  await screen.findByText('Added 1 moment from Peter');

  await pressButton('More');
  await pressButton('From a relative');
  await pressButton('Undo it');
  await pressButton('Take it out');

  await screen.findByText('Undone. The story is as it was.');
  expect(await act(() => readMomentSummaries(story))).toEqual([]);
});

it('explains the free limit before saving', async () => {
  const story = await createTestStory();
  await addMoments(story, 50);

  await launchWithFile(story);

  expect(
    await screen.findByText(/A free story holds 50 moments. This one is full/),
  ).toBeOnTheScreen();
});

it('does not save on a second tap of "Keep what fits"', async () => {
  const story = await createTestStory();
  await addMoments(story, 49);
  await launchWithFile(story, ['Whitby', 'The wedding']);

  fireEvent.press(await screen.findByText('Keep what fits'));

  expect(
    screen.getByRole('button', { name: 'Add to the story' }),
  ).toBeDisabled();
});

it('asks a relative, and keeps their reply under their name', async () => {
  const story = await openAsk({ isPrivate: false });

  await typeText('Told by', 'Peter');
  await typeText('Their words', 'It rained.');
  await doublePressButton('Save their reply');

  expect(await screen.findByText('Told by Peter')).toBeOnTheScreen();
  expect(story.messageSharer.sharedMessages).toEqual([
    expect.stringContaining('“Whitby”'),
  ]);
});

it('sends no question about a Private moment when the user declines', async () => {
  const story = await openAsk({ isPrivate: true });

  await pressButton('Cancel');

  expect(story.messageSharer.sharedMessages).toEqual([]);
});
