import { screen, waitFor } from '@testing-library/react-native';
import { deleteRecords } from '@/db/records';
import { deletePerson } from '@/lib/family/delete-person';
import { getAttachmentDirectory } from '@/lib/photos/photo-files';
import { saveMoment } from '@/lib/moments/save-moment';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
  type TestStory,
} from '../support/factories';
import { addTestPerson } from '../support/family-factories';
import { openTab, pressButton, renderApp } from '../support/render-app';

async function createStoryWithDeletedMoment() {
  const story = await createTestStory();
  const photos = [await importTestPhoto(story)];
  const { id } = await addMoment(story, { title: 'Our wedding', photos });
  await story.database.write(transaction =>
    deleteRecords(transaction, 'moment', [id]),
  );
  return story;
}

async function openRecentlyDeleted(story: TestStory) {
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Recently deleted, 1');
}

it('shows how long a deleted moment is still kept', async () => {
  const story = await createStoryWithDeletedMoment();
  story.clock.advanceDays(12);

  await openRecentlyDeleted(story);

  expect(await screen.findByText('Moment · 18 days left')).toBeOnTheScreen();
});

it('puts a restored moment back on the timeline', async () => {
  await openRecentlyDeleted(await createStoryWithDeletedMoment());

  await pressButton('Restore: Our wedding');
  await pressButton('Done');
  await openTab('Timeline');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('puts a removed photo back in its moment', async () => {
  const story = await createTestStory();
  const photos = [await importTestPhoto(story)];
  const input = await addMoment(story, { title: 'Our wedding', photos });
  await saveMoment(story, { ...input, photos: [] });
  await openRecentlyDeleted(story);

  await pressButton('Restore: Photo from “Our wedding”');
  await screen.findByText('The photo is back where it was.');

  expect((await readMoment(story, input.id)).photos).toMatchObject(photos);
});

it('removes the photo files on "Delete now"', async () => {
  const story = await createStoryWithDeletedMoment();
  const { fileSystem } = story;
  const photoDirectory = getAttachmentDirectory(fileSystem);
  await openRecentlyDeleted(story);

  await pressButton('Delete now: Our wedding');
  await pressButton('Delete for good');

  await waitFor(async () =>
    expect(await fileSystem.listDirectory(photoDirectory)).toEqual([]),
  );
});

it('erases items of every kind on "Delete all now"', async () => {
  const story = await createStoryWithDeletedMoment();
  await deletePerson(story, (await addTestPerson(story, 'Edith')).id);
  await renderApp(story);
  await openTab('Settings');
  await pressButton('Recently deleted, 2');

  await pressButton('Delete all now');
  await pressButton('Delete for good');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
