import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/create-test-services';
import { pressButton, renderApp, typeText } from '../support/render-app';

it('acceptance 1: finishing onboarding on a fresh install shows the empty timeline', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');

  await typeText('Name of the story', 'Margaret’s story');
  await pressButton('Start new story');
  await pressButton('Later');

  expect(await screen.findByText('Add your first moment')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Margaret’s story' }),
  ).toBeOnTheScreen();
});
