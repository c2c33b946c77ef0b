import { screen } from '@testing-library/react-native';
import { isPrivate } from '@/domain/moment';
import { takeDailySnapshot } from '@/lib/recovery/maintain-database';
import { syncOnce } from '../../dev/cloud/sync-once';
import { backUpStory, readActiveRecords } from '../support/backup';
import { addICloud } from '../support/cloud';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../support/factories';
import { damageTable, emptyDatabaseFile, relaunch } from '../support/recovery';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function createWeddingStory() {
  const story = await createTestStory();
  await addMoment(story, {
    title: 'Our wedding',
    photos: [await importTestPhoto(story)],
  });
  return story;
}

it('repairs a damaged index by itself when the timeline meets it', async () => {
  const story = await createWeddingStory();
  await damageTable(story, 'moments_timeline');

  await renderApp(story);

  await screen.findByText(/has repaired itself/);
  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('offers the snapshot when the timeline meets a damaged table, and restores it', async () => {
  const story = await createWeddingStory();
  await takeDailySnapshot(story);
  await damageTable(story, 'moments');
  await renderApp(story);
  await screen.findByText('1 moment and 1 photo');

  await pressButton('Bring my story back');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('points in Settings to a photo that is newer than the restored snapshot', async () => {
  const story = await createWeddingStory();
  await takeDailySnapshot(story);
  await addMoment(story, { photos: [await importTestPhoto(story)] });
  await emptyDatabaseFile(story);
  await renderApp(story);

  await pressButton('Bring my story back');
  await openTab('Settings');

  expect(await screen.findByText('1 photo is in no story')).toBeOnTheScreen();
});

it('brings the story from the cloud once that is chosen over the snapshot', async () => {
  const story = addICloud(await createWeddingStory());
  await syncOnce(story, story.store);
  await takeDailySnapshot(story);
  await emptyDatabaseFile(story);
  await renderApp(story);

  await pressButton(/^From iCloud/);
  await pressButton('Go on without it');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('brings the story from a backup file', async () => {
  const story = await createWeddingStory();
  story.filePicker.nextFile = {
    fileName: 'backup.zip',
    bytes: (await backUpStory(story)).bytes,
  };
  await emptyDatabaseFile(story);
  await renderApp(story);

  await pressButton(/^From a backup file/);
  await pressButton('Choose a backup file');
  await pressButton('Restore story');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('saves a found photo as a Private moment', async () => {
  const story = await createWeddingStory();
  await addMoment(story, {
    photos: [await importTestPhoto(story, { width: 61 })],
  });
  await emptyDatabaseFile(story);
  await renderApp(story);
  await pressButton(/^From the photos on this phone/);
  await pressButton('Add to my story');
  await pressButton('Add the missing years');
  await typeText('When year', '1962');
  await pressButton('Next photo');
  await pressButton('Done');

  await pressButton('Save 1 moment');

  await screen.findByText('1 moment added');
  const { moments } = await readActiveRecords(await relaunch(story));
  expect(moments.map(isPrivate)).toEqual([true]);
});
