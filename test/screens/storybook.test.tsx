import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateRecords } from '@/db/records';
import { findActiveStory } from '@/db/repositories/stories';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../support/factories';
import { readPdf } from '../support/read-pdf';
import { openTab, press, pressButton, renderApp } from '../support/render-app';
import { listWorkDirectories } from '../support/storybook';

/** The first export also loads pdfkit. */
const EXPORT_TIMEOUT = { timeout: 100_000 };

async function openStorybook(story: TestStory) {
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Make a storybook');
}

async function createStoryWithPrivateMoment() {
  const story = await createTestStory();
  await addMoment(story, { title: 'Whitby' });
  await addMoment(story, { title: 'The secret', isPrivate: true });
  return story;
}

async function includePrivateMoments() {
  await pressButton(/^Moments,/);
  await press('switch', 'Include Private moments');
  await pressButton('Include them this time');
  await press('radio', 'The whole story');
  await screen.findByText('Private included this time');
}

async function makeBook(buttonName = 'Make my storybook') {
  await pressButton(buttonName);
  await screen.findByText(/^Page 1 of/, {}, EXPORT_TIMEOUT);
}

async function shareAndReadBook({ fileExporter }: TestStory) {
  await pressButton('Share');
  await waitFor(() => expect(fileExporter.exportedFiles).toHaveLength(1));
  return act(() => readPdf(fileExporter.exportedFiles[0].bytes));
}

it('shares a book without Private moments by default', async () => {
  const story = await createStoryWithPrivateMoment();
  await openStorybook(story);

  await makeBook();

  const { text } = await shareAndReadBook(story);
  expect(text).toContain('Whitby');
  expect(text).not.toContain('The secret');
});

it('shares Private moments once they are included', async () => {
  const story = await createStoryWithPrivateMoment();
  await openStorybook(story);

  await includePrivateMoments();
  await makeBook();

  expect((await shareAndReadBook(story)).text).toContain('The secret');
});

it('remembers the paper size but not includesPrivate', async () => {
  await openStorybook(await createStoryWithPrivateMoment());
  await includePrivateMoments();
  await press('radio', 'US Letter');

  await pressButton('Back');
  await pressButton('Make a storybook');

  expect(
    await screen.findByRole('radio', { name: 'US Letter', checked: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Private included this time')).toBeNull();
});

it('resets includesPrivate once a book is made', async () => {
  await openStorybook(await createStoryWithPrivateMoment());
  await includePrivateMoments();
  await makeBook();

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Make my storybook' });
  expect(screen.queryByText('Private included this time')).toBeNull();
});

it('keeps the screen awake only while the book is being made', async () => {
  const story = await createStoryWithPrivateMoment();
  const setKeepAwake = jest.spyOn(story.screenWake, 'setKeepAwake');
  await openStorybook(story);

  await makeBook();

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('deletes the file when the user leaves the preview', async () => {
  const story = await createStoryWithPrivateMoment();
  await openStorybook(story);
  await makeBook();

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Make my storybook' });
  await waitFor(async () =>
    expect(await listWorkDirectories(story)).toEqual([]),
  );
});

it('names the moment with an unprintable character, then makes the book on request', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Tbilisi', text: 'კი' });
  await openStorybook(story);

  await pressButton('Make my storybook');
  await screen.findByRole(
    'button',
    { name: 'Tbilisi, In this moment: კ ი' },
    EXPORT_TIMEOUT,
  );
  await makeBook('Make the book');

  expect((await shareAndReadBook(story)).text).toContain('Tbilisi');
});

it('refreshes the review when the user returns from a moment that has changed', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Whitby' });
  const { id } = await addMoment(story, { title: 'Tbilisi', text: 'კი' });
  await openStorybook(story);
  await pressButton('Make my storybook');
  await screen.findByText('Before you print', {}, EXPORT_TIMEOUT);
  await pressButton(/^Tbilisi, In this moment/);

  await act(() =>
    story.database.write(transaction =>
      updateRecords(transaction, 'moment', [id], { text: 'Yes' }),
    ),
  );
  await pressButton('Back');

  expect(
    await screen.findByText('Everything will print', {}, EXPORT_TIMEOUT),
  ).toBeOnTheScreen();
});

it('stores a dedication as it is typed, and leaves the subtitle at its default', async () => {
  const story = await createStoryWithPrivateMoment();
  await openStorybook(story);
  await pressButton('Subtitle and dedication');

  await fireEvent.changeText(
    await screen.findByLabelText('Dedication'),
    'For Tom',
  );

  await waitFor(async () =>
    expect(await story.database.read(findActiveStory)).toMatchObject({
      subtitle: null,
      dedication: 'For Tom',
    }),
  );
});

it('says when the phone is out of space', async () => {
  const story = await createStoryWithPrivateMoment();
  jest
    .spyOn(story.fileSystem, 'appendBytes')
    .mockRejectedValue(
      Object.assign(new Error('disk is full'), { code: 'ENOSPC' }),
    );
  await openStorybook(story);

  await pressButton('Make my storybook');

  expect(
    await screen.findByText(/out of space/, {}, EXPORT_TIMEOUT),
  ).toBeOnTheScreen();
});

it('says that an empty story has nothing to print', async () => {
  await openStorybook(await createTestStory());

  expect(await screen.findByText('Nothing to print yet')).toBeOnTheScreen();
});
