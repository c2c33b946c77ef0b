import { act, screen } from '@testing-library/react-native';
import { listStorySummaries } from '@/db/repositories/stories';
import { createTestServices } from '../support/create-test-services';
import {
  doublePressButton,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

it('creates "My story" when the user skips', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');

  await pressButton('Skip');
  await pressButton('Later');

  expect(
    await screen.findByRole('heading', { name: 'My story' }),
  ).toBeOnTheScreen();
});

it('uses a name that was typed before Skip', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');
  await typeText('Name of the story', 'Dad’s story');

  await pressButton('Skip');
  await pressButton('Later');

  expect(
    await screen.findByRole('heading', { name: 'Dad’s story' }),
  ).toBeOnTheScreen();
});

it('creates one story on a double tap of Later', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await pressButton('Get started');
  await pressButton('Skip');

  await doublePressButton('Later');

  await screen.findByRole('heading', { name: 'My story' });
  expect(
    await act(() => services.database.read(listStorySummaries)),
  ).toHaveLength(1);
});

it('goes back from Welcome to the offer of a family server', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Join a family server' }),
  ).toBeOnTheScreen();
});

it.each([
  ['blank', '   ', 'Give your story a name.'],
  ['61 characters long', 'a'.repeat(61), 'Keep the name to 60 characters.'],
])('refuses a story name that is %s', async (_, name, expectedMessage) => {
  await renderApp(await createTestServices());
  await pressButton('Get started');

  await typeText('Name of the story', name);
  await pressButton('Start new story');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the account in Settings after signing in', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');

  await pressButton('Skip');
  await pressButton('Sign in with Apple');
  await openTab('Settings');

  expect(
    await screen.findByText('Signed in as Margaret Hale'),
  ).toBeOnTheScreen();
});

it('shows no error when sign-in is cancelled', async () => {
  const services = await createTestServices();
  services.authenticator.signInResult = null;
  await renderApp(services);
  await pressButton('Get started');

  await pressButton('Skip');
  await pressButton('Sign in with Apple');
  await pressButton('Later');
  await screen.findByText('Add your first moment');

  expect(screen.queryByText(/didn’t work|went wrong/)).not.toBeOnTheScreen();
});

it('says so when sign-in fails', async () => {
  const services = await createTestServices();
  services.authenticator.signInResult = new Error('network is unreachable');
  await renderApp(services);
  await pressButton('Get started');

  await pressButton('Skip');
  await pressButton('Sign in with Apple');

  expect(await screen.findByText(/Signing in didn’t work/)).toBeOnTheScreen();
});

it('leaves out the sign-in step in a build without a provider', async () => {
  const services = await createTestServices();
  services.authenticator.provider = null;
  await renderApp(services);
  await pressButton('Get started');

  await pressButton('Skip');

  expect(await screen.findByText('Add your first moment')).toBeOnTheScreen();
});

it('offers sign-in again after signing out', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');
  await pressButton('Skip');
  await pressButton('Sign in with Apple');
  await openTab('Settings');

  await pressButton(/^Sign out, Signed in/);
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Sign in with Apple')).toBeOnTheScreen();
});

it('fills in the signed-in name in "Add yourself"', async () => {
  await renderApp(await createTestServices());
  await pressButton('Get started');
  await pressButton('Skip');
  await pressButton('Sign in with Apple');

  await openTab('Family');
  await pressButton('Add yourself');

  expect(await screen.findByDisplayValue('Margaret Hale')).toBeOnTheScreen();
});
