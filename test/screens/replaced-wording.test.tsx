import { screen } from '@testing-library/react-native';
import { retitleOnBothPhones } from '../support/cloud';
import { pressButton, renderApp } from '../support/render-app';

const ANNOUNCEMENT = 'Two phones changed these words';

async function openOtherWording() {
  const { second } = await retitleOnBothPhones();
  await renderApp(second);
  await pressButton(/^Later wording/);
  await screen.findByText(ANNOUNCEMENT);
  await pressButton('See the other wording');
}

it('stops announcing a replaced wording once it has been seen', async () => {
  await openOtherWording();
  await screen.findByText('Earlier wording');

  await pressButton('Back');

  await screen.findByRole('button', { name: /^Earlier versions/ });
  expect(screen.queryByText(ANNOUNCEMENT)).toBeNull();
});

it('shows the current wording beside the replaced one', async () => {
  await openOtherWording();

  await screen.findByText('Earlier wording');

  expect(screen.getByText('Later wording')).toBeOnTheScreen();
});

it('restores a replaced wording', async () => {
  await openOtherWording();

  await pressButton('Use this wording');

  expect(
    await screen.findByRole('heading', { name: 'Earlier wording' }),
  ).toBeOnTheScreen();
});
