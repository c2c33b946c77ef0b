import { screen, waitFor } from '@testing-library/react-native';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';
import { press, pressButton, renderApp } from '../support/render-app';

async function openMoment() {
  const story = await createTestStory({ isPremium: true });
  await addMoment(story, {
    title: 'The regatta',
    photos: [await importTestPhoto(story), await importTestPhoto(story)],
  });
  await renderApp(story);
  await pressButton(/^The regatta/);
  return story;
}

it('excludes only the photo that is shown from slideshows', async () => {
  const story = await openMoment();

  await press('switch', 'Show this photo in slideshows');
  await screen.findByText('Not in slideshows');

  const [{ photos }] = await readMoments(story);
  expect(photos.map(photo => photo.excludeFromPresent)).toEqual([true, false]);
});

it('steps through the photos in the viewer', async () => {
  await openMoment();

  await pressButton('Open photo 1 of 2');
  await pressButton('Next photo');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

it('deletes the moment after confirmation', async () => {
  const story = await openMoment();

  await pressButton('More for this moment');
  await pressButton('Delete this moment');
  await pressButton('Delete');
  await screen.findByText('Moment deleted');

  expect(await readMoments(story)).toEqual([]);
});

it('brings a deleted moment back on Undo', async () => {
  const story = await openMoment();
  await pressButton('More for this moment');
  await pressButton('Delete this moment');
  await pressButton('Delete');

  await pressButton('Undo');

  await waitFor(async () => expect(await readMoments(story)).toHaveLength(1));
});

it('leads on to the next moment of the timeline', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'The regatta', startDate: '1970-06-01' });
  await addMoment(story, { title: 'The flood', startDate: '1980-06-01' });
  await renderApp(story);
  await pressButton(/^The regatta/);

  await pressButton('Later: The flood');

  expect(
    await screen.findByRole('heading', { name: 'The flood' }),
  ).toBeOnTheScreen();
});

it('does not name the next moment when it is Private', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'The regatta', startDate: '1970-06-01' });
  await addMoment(story, { startDate: '1980-06-01', isPrivate: true });
  await renderApp(story);

  await pressButton(/^The regatta/);

  expect(
    await screen.findByRole('button', { name: 'Later: A Private moment' }),
  ).toBeOnTheScreen();
});

it('opens the editor from a moment without text', async () => {
  await openMoment();

  await pressButton('Write what you remember');

  expect(await screen.findByLabelText('What happened')).toBeOnTheScreen();
});
