import { screen } from '@testing-library/react-native';
import { createTestStory, readMoments } from '../support/factories';
import { addLisbonPhoto } from '../support/places';
import { pressButton, renderApp, typeText } from '../support/render-app';

it('acceptance 6: a photo with a location fills an empty place and the map', async () => {
  const story = await createTestStory();
  await renderApp(story);
  await pressButton('Add a moment');
  await typeText('Title', 'A week away');

  await addLisbonPhoto(story);
  await screen.findByDisplayValue('Lisbon, Portugal');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: 'Lisbon, Portugal, open the map',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByTestId('still-map', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(await readMoments(story)).toMatchObject([
    {
      place: {
        label: 'Lisbon, Portugal',
        lat: 38.7139,
        lng: -9.1335,
        source: 'photo',
      },
    },
  ]);
});
