import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../support/factories';
import { press, pressButton, renderApp, typeText } from '../support/render-app';
import { readCategory } from '../support/search';

async function renderStoryWithCategorizedMoment() {
  const story = await createTestStory();
  const family = await readCategory(story, 'Family');
  await addMoment(story, { title: 'Sunday lunch', categoryId: family.id });
  await addMoment(story, { title: 'A walk alone' });
  await renderApp(story);
}

it('shows only the moments of the chosen category', async () => {
  await renderStoryWithCategorizedMoment();

  await press('radio', 'Family');

  await waitFor(() =>
    expect(screen.getAllByTestId('moment-card')).toHaveLength(1),
  );
  expect(screen.getByText('Sunday lunch')).toBeOnTheScreen();
});

it('says so when the chosen category is empty', async () => {
  await renderStoryWithCategorizedMoment();

  await press('radio', 'Travel');

  expect(
    await screen.findByText('No moments in “Travel” yet'),
  ).toBeOnTheScreen();
});

it('starts a new moment in the chosen category', async () => {
  await renderStoryWithCategorizedMoment();
  await press('radio', 'Family');

  await pressButton('Add a moment');

  expect(
    await screen.findByRole('button', { name: 'Category, Family' }),
  ).toBeOnTheScreen();
});

it('drops a filter that would hide the moment that was just saved', async () => {
  await renderStoryWithCategorizedMoment();
  await press('radio', 'Family');

  await pressButton('Add a moment');
  await pressButton('Category, Family');
  await press('radio', 'None');
  await typeText('Title', 'No category');
  await typeText('When year', '1962');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^No category/ }),
  ).toBeOnTheScreen();
});

it('marks a Private moment', async () => {
  const story = await createTestStory();
  await addMoment(story, { isPrivate: true });

  await renderApp(story);

  expect(
    await screen.findByRole('button', { name: /, Private$/ }),
  ).toBeOnTheScreen();
});

it('shows the missing badge when a photo file cannot be loaded', async () => {
  const story = await createTestStory();
  await addMoment(story, { photos: [await importTestPhoto(story)] });
  await renderApp(story);

  fireEvent(await screen.findByTestId('photo-thumbnail'), 'error');

  expect(await screen.findByText('Missing')).toBeOnTheScreen();
});

it('shows the words of a moment that has a photo', async () => {
  const story = await createTestStory();
  await addMoment(story, {
    text: 'The tide was out.',
    photos: [await importTestPhoto(story)],
  });

  await renderApp(story);

  expect(await screen.findByText('The tide was out.')).toBeOnTheScreen();
});

it('opens a moment from the year-by-year grid', async () => {
  await renderStoryWithCategorizedMoment();
  await pressButton('Year by year');
  await screen.findByRole('heading', { name: 'Year by year' });

  await pressButton(/^A walk alone/);

  expect(
    await screen.findByRole('heading', { name: 'A walk alone' }),
  ).toBeOnTheScreen();
});
