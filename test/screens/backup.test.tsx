import { screen, waitFor } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { listStories } from '@/db/repositories/stories';
import { deletePhotoFiles } from '@/lib/photos/photo-files';
import {
  backUpStory,
  backUpToFiles,
  createSmallStory,
} from '../support/backup';
import { addICloud } from '../support/cloud';
import { addMoment, type TestStory } from '../support/factories';
import {
  doublePressButton,
  openTab,
  press,
  pressButton,
  renderApp,
} from '../support/render-app';
import { listWorkDirectories } from '../support/storybook';

async function openBackup(story: TestStory) {
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Back up to a file, No backup yet');
}

async function openOwnBackup(story: TestStory) {
  await openBackupBytes(story, (await backUpStory(story)).bytes);
}

async function openBackupBytes(story: TestStory, bytes: Uint8Array) {
  story.filePicker.nextFile = { fileName: 'backup.zip', bytes };
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Restore from backup file');
  await pressButton('Choose a backup file');
}

it('shows the date of the last backup in Settings', async () => {
  const story = await createSmallStory();
  // With a future time, maintenance would take the backup's new directory as stale.
  story.clock.setTime(new Date(2021, 4, 12, 12).getTime());
  await openBackup(story);

  await pressButton('Make backup');
  await pressButton('Share');
  await pressButton('Done');

  expect(await screen.findByText('Last backup 12 May 2021')).toBeOnTheScreen();
});

it('deletes the file when the user confirms leaving without it', async () => {
  const story = await createSmallStory();
  await openBackup(story);
  await pressButton('Make backup');
  await screen.findByText('Your backup is ready');

  await pressButton('Back');
  await pressButton('Leave');

  await waitFor(async () =>
    expect(await listWorkDirectories(story)).toEqual([]),
  );
});

it.each([
  ['Full backup', 'Make backup', 'Includes 1 Private moment'],
  ['Family copy', 'Make family copy', 'No Private moments'],
])('says what %s holds', async (choice, buttonName, expectedText) => {
  const story = await createSmallStory();
  await addMoment(story, { isPrivate: true });
  await openBackup(story);

  await press('radio', choice);
  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('makes the backup, and says so, when there is no free space to check its photos', async () => {
  const story = await createSmallStory();
  await openBackup(story);
  jest
    .spyOn(story.fileSystem, 'getFreeByteCount')
    .mockResolvedValueOnce(1e9)
    .mockResolvedValue(0);

  await pressButton('Make backup');

  expect(await screen.findByText('Only partly checked')).toBeOnTheScreen();
});

it('keeps the screen awake only while the backup is being made', async () => {
  const story = await createSmallStory();
  const setKeepAwake = jest.spyOn(story.screenWake, 'setKeepAwake');
  await openBackup(story);

  await pressButton('Make backup');
  await screen.findByText('Your backup is ready');

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('reports a missing photo after a backup', async () => {
  const story = await createSmallStory();
  await deletePhotoFiles(story.fileSystem, [story.photoId]);
  await openBackup(story);

  await pressButton('Make backup');

  expect(await screen.findByText('1 photo is missing')).toBeOnTheScreen();
});

it('reports a missing photo before a restore', async () => {
  const story = await createSmallStory();
  await deletePhotoFiles(story.fileSystem, [story.photoId]);

  await openOwnBackup(story);

  expect(
    await screen.findByText('1 photo isn’t in the file'),
  ).toBeOnTheScreen();
});

it('reports a damaged photo before a restore', async () => {
  const story = await createSmallStory();
  const files = await backUpToFiles(story);
  const damagedFile = { [`${story.photoId}.full.jpg`]: new Uint8Array(9) };

  await openBackupBytes(story, zipSync({ ...files, ...damagedFile }));

  expect(await screen.findByText('1 photo is damaged')).toBeOnTheScreen();
});

it('adds one new story by default, also on a double tap', async () => {
  const story = await createSmallStory();
  await openOwnBackup(story);

  await doublePressButton('Restore story');

  await screen.findByText('“My story” is restored.');
  expect(await story.database.read(listStories)).toHaveLength(2);
});

it('says that replacing affects every phone when there is a cloud', async () => {
  await openOwnBackup(addICloud(await createSmallStory()));

  await press('radio', 'Replace the current story');

  expect(
    await screen.findByText(/replaces it on every phone/),
  ).toBeOnTheScreen();
});

it('does not offer to replace a story with a family copy', async () => {
  const story = await createSmallStory();
  const { bytes } = await backUpStory(story, { isFamilyCopy: true });

  await openBackupBytes(story, bytes);

  await screen.findByText('This is a family copy');
  expect(screen.queryByText('Replace the current story')).toBeNull();
});

it('replaces the current story when asked to', async () => {
  const story = await createSmallStory();
  await openOwnBackup(story);

  await press('radio', 'Replace the current story');
  await pressButton('Replace and restore');

  await screen.findByText('“My story” is restored.');
  expect(await story.database.read(listStories)).toEqual([
    expect.not.objectContaining({ id: story.storyId }),
  ]);
});
