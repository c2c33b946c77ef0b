import { screen } from '@testing-library/react-native';
import { deleteRecords } from '@/db/records';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../support/factories';
import { layOutMap, WHITBY } from '../support/places';
import { pressButton, renderApp } from '../support/render-app';

async function openLifeMap(story: TestStory) {
  await renderApp(story);
  await pressButton('More');
  await pressButton('Map of my life');
}

it('says how to fill the map when no moment has coordinates', async () => {
  const story = await createTestStory();
  await addMoment(story, {
    place: { label: 'Home', lat: null, lng: null, source: 'typed' },
  });

  await openLifeMap(story);

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('leaves out a deleted moment', async () => {
  const story = await createTestStory();
  await addMoment(story, { place: WHITBY });
  const { id } = await addMoment(story, { place: WHITBY });
  await story.database.write(transaction =>
    deleteRecords(transaction, 'moment', [id]),
  );

  await openLifeMap(story);
  await layOutMap();

  expect(await screen.findByText('1 moment on the map')).toBeOnTheScreen();
});

it('opens a moment from its marker', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', place: WHITBY });
  await openLifeMap(story);
  await layOutMap();

  await pressButton('Our wedding day · Whitby, North Yorkshire');

  expect(
    await screen.findByRole('heading', { name: 'Our wedding day' }),
  ).toBeOnTheScreen();
});

it('opens one of several moments at the very same spot', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', place: WHITBY });
  await addMoment(story, { title: 'Fishing off the pier', place: WHITBY });
  await openLifeMap(story);
  await layOutMap();

  await pressButton('2 moments · Whitby, North Yorkshire');
  await pressButton(/^Fishing off the pier · /);

  expect(
    await screen.findByRole('heading', { name: 'Fishing off the pier' }),
  ).toBeOnTheScreen();
});
