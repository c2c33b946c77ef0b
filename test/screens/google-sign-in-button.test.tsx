import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/create-test-services';
import { openTab, pressButton, renderApp } from '../support/render-app';

it('Sign in with Google signs the user in during onboarding', async () => {
  const services = await createTestServices();
  services.authenticator.provider = 'Google';
  await renderApp(services);
  await pressButton('Get started');
  await pressButton('Skip');

  await pressButton('Sign in with Google');

  await openTab('Settings');
  expect(await screen.findByText(/^Signed in as /)).toBeOnTheScreen();
});
