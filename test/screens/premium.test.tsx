import { act, screen, waitFor } from '@testing-library/react-native';
import { readIsPremium } from '@/lib/premium/entitlement';
import { PURCHASED } from '../fakes/fake-billing';
import {
  addMoment,
  addMoments,
  createTestStory,
  importTestPhoto,
  readMoment,
  type TestStory,
} from '../support/factories';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const UNLOCK_LABEL = 'Unlock Premium · £19.99';

async function createFullStory() {
  const story = await createTestStory();
  await addMoments(story, 50);
  return story;
}

async function openPremiumSheet(story: TestStory) {
  await renderApp(story);
  await pressButton('Add a moment');
}

it('shows the store’s own price', async () => {
  const story = await createFullStory();
  story.billing.price = '22,99 €';

  await openPremiumSheet(story);

  expect(await screen.findByText('Unlock Premium · 22,99 €')).toBeOnTheScreen();
});

it('opens the editor that the user asked for after the unlock', async () => {
  await openPremiumSheet(await createFullStory());

  await pressButton(UNLOCK_LABEL);

  expect(await screen.findByText('New moment')).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'You haven’t been charged.'],
  ['failed', 'That didn’t go through'],
  ['unreachable', 'The store can’t be reached'],
  ['pending', 'Waiting for the payment'],
] as const)(
  'shows a message and grants nothing when the purchase is %s',
  async (status, expectedMessage) => {
    const story = await createFullStory();
    story.billing.purchaseResult = { status };
    await openPremiumSheet(story);

    await pressButton(UNLOCK_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await story.database.read(readIsPremium)).toBe(false);
  },
);

it('carries on when a pending payment is approved', async () => {
  const story = await createFullStory();
  story.billing.purchaseResult = { status: 'pending' };
  await openPremiumSheet(story);
  await pressButton(UNLOCK_LABEL);
  await screen.findByText('Waiting for the payment');

  await act(async () => story.billing.setEntitlement(PURCHASED));

  expect(await screen.findByText('New moment')).toBeOnTheScreen();
});

it('shows the price when a retry reaches the store', async () => {
  const story = await createFullStory();
  story.billing.isReachable = false;
  await openPremiumSheet(story);
  await screen.findByText('The store can’t be reached');

  story.billing.isReachable = true;
  await pressButton('Try again');

  expect(await screen.findByText(UNLOCK_LABEL)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPremiumSheet(await createFullStory());

  await pressButton('Restore purchase');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('restores an earlier purchase from Settings', async () => {
  const story = await createTestStory();
  story.billing.restoreResult = PURCHASED;
  await renderApp(story);
  await openTab('Settings');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

it('keeps Premium while the store is unreachable', async () => {
  const story = await createTestStory({ isPremium: true });
  await addMoments(story, 50);
  story.billing.isReachable = false;
  await renderApp(story);

  await pressButton('Add a moment');

  expect(await screen.findByText('New moment')).toBeOnTheScreen();
});

it('edits and saves a four-photo moment after a refund', async () => {
  const story = await createTestStory({ isPremium: true });
  const photos = await Promise.all(
    ['#A00', '#0A0', '#00A', '#AA0'].map(color =>
      importTestPhoto(story, { color }),
    ),
  );
  const { id } = await addMoment(story, { title: 'Our wedding', photos });
  story.billing.setEntitlement({ status: 'refunded' });
  await renderApp(story);
  await screen.findByText(/Premium was refunded/);

  await pressButton(/Our wedding/);
  await pressButton('Edit');
  await typeText('Title', 'Our wedding day');
  await pressButton('Save');

  await waitFor(async () =>
    expect((await readMoment(story, id)).title).toBe('Our wedding day'),
  );
  expect((await readMoment(story, id)).photos).toHaveLength(4);
});
