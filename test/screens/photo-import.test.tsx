import { act, screen } from '@testing-library/react-native';
import {
  addMoments,
  buildJpeg,
  createTestStory,
  readMoments,
} from '../support/factories';
import { press, pressButton, renderApp, typeText } from '../support/render-app';

const TWO_DAYS = [
  { takenAt: '2004:05:12 14:00:00' },
  { takenAt: '2004:05:20 14:00:00' },
];

async function pickPhotos(story, photoOptions) {
  story.photoPicker.nextFiles = await act(() =>
    Promise.all(photoOptions.map(buildJpeg)),
  );
  await pressButton('Choose photos');
}

async function startFromPhotos(photoOptions) {
  const story = await createTestStory();
  await renderApp(story);
  await pressButton('Start from your photos');
  await pickPhotos(story, photoOptions);
  return story;
}

async function saveOneMoment(story) {
  await pressButton('Save 1 moment');
  await screen.findByText('1 moment added');
  return readMoments(story);
}

it('does not save a moment that is unticked', async () => {
  const story = await startFromPhotos(TWO_DAYS);

  await press('checkbox', 'Include 12 May 2004');

  expect(await saveOneMoment(story)).toMatchObject([{ title: '20 May 2004' }]);
});

it('saves two merged moments as one', async () => {
  const story = await startFromPhotos(TWO_DAYS);

  await pressButton(/^Edit 20 May 2004/);
  await pressButton('Merge with the one above');

  expect(await saveOneMoment(story)).toMatchObject([
    { startDate: '2004-05-12', endDate: '2004-05-20' },
  ]);
});

it('proposes both moments again when their merge is undone', async () => {
  await startFromPhotos(TWO_DAYS);
  await pressButton(/^Edit 20 May 2004/);
  await pressButton('Merge with the one above');

  await pressButton(/^Edit 12 May 2004/);
  await pressButton('Undo the merge');

  expect(
    await screen.findByRole('button', { name: 'Save 2 moments' }),
  ).toBeOnTheScreen();
});

it('saves a scan under the title and the year that the user gives', async () => {
  const story = await startFromPhotos([{}]);

  await pressButton(/^Edit When was this/);
  await typeText('Title', 'Mum on the pier');
  await typeText('When year', '1962');
  await pressButton('Done');

  expect(await saveOneMoment(story)).toMatchObject([
    { title: 'Mum on the pier', startDate: '1962-01-01', precision: 'year' },
  ]);
});

it('goes from one scan to the next without closing the sheet', async () => {
  await startFromPhotos([{ width: 40 }, { width: 50 }]);

  await pressButton('Add the missing years');
  await typeText('When year', '1962');
  await pressButton('Next photo');
  await typeText('When year', '1963');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Save 2 moments' }),
  ).toBeOnTheScreen();
});

it('explains the free limit before anything is saved', async () => {
  const story = await createTestStory();
  await addMoments(story, 49);
  await renderApp(story);
  await pressButton('More');
  await pressButton('Your photos');

  await pickPhotos(story, TWO_DAYS);

  expect(
    await screen.findByText(/1 of these won’t be saved/),
  ).toBeOnTheScreen();
});

it('asks before it saves a year in the future', async () => {
  await startFromPhotos([{}]);
  await pressButton(/^Edit When was this/);
  await typeText('When year', '2962');
  await pressButton('Done');

  await pressButton('Save 1 moment');

  expect(
    await screen.findByText('The year 2962 is in the future.'),
  ).toBeOnTheScreen();
});
