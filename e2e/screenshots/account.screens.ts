import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const FRESH_INSTALL = { scenario: 'fresh-install' };
const GOOGLE_SIGN_IN = { scenario: 'google-sign-in' };
const RECENTLY_DELETED = { scenario: 'recently-deleted' };
const EMPTY_STORY = { scenario: 'empty-story' };

/** Opens Settings, then presses each button in turn. */
function pressInSettings(...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await openTab(page, 'Settings');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

captureScreen('welcome', { ...FRESH_INSTALL, isMain: true }, page =>
  pressButton(page, 'Get started'),
);
captureScreen('sign-in', FRESH_INSTALL, async page => {
  await pressButton(page, 'Get started');
  await page.getByLabel('Name of the story').fill('Margaret’s story');
  await pressButton(page, 'Start new story');
});
captureScreen('sign-in-google', GOOGLE_SIGN_IN, async page => {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Skip');
});
captureScreen(
  'settings-sign-in-google',
  {
    ...GOOGLE_SIGN_IN,
    getScrollTarget: page => page.getByText('It only fills in your name.'),
  },
  async page => {
    await pressButton(page, 'Get started');
    await pressButton(page, 'Skip');
    await pressButton(page, 'Later');
    await openTab(page, 'Settings');
  },
);

captureScreen(
  'settings',
  { scenario: 'free-limit', isMain: true },
  pressInSettings(),
);
captureScreen('settings-premium', { scenario: 'demo-premium' }, async page => {
  await openTab(page, 'Settings');
  await page
    .getByRole('button', { name: 'About and privacy' })
    .scrollIntoViewIfNeeded();
});

captureScreen(
  'story-delete',
  EMPTY_STORY,
  pressInSettings(/Switch or add/, /^Rename or delete/, 'Delete'),
);

captureScreen('about', EMPTY_STORY, pressInSettings('About and privacy'));
captureScreen(
  'about-credits',
  {
    ...EMPTY_STORY,
    isMain: true,
    getScrollTarget: page => page.getByText(/The Apple and Google logos/),
  },
  pressInSettings('About and privacy'),
);
captureScreen('stories', RECENTLY_DELETED, pressInSettings(/Switch or add/));
captureScreen(
  'story-name-error',
  EMPTY_STORY,
  pressInSettings(/Switch or add/, 'Add a story', 'Start new story'),
);
captureScreen('categories', RECENTLY_DELETED, pressInSettings(/^Categories/));
captureScreen(
  'category-edit',
  EMPTY_STORY,
  pressInSettings(/^Categories/, 'Love, 0 moments', 'Rename or change colour'),
);
captureScreen(
  'recently-deleted',
  { ...RECENTLY_DELETED, isMain: true },
  pressInSettings(/^Recently deleted/),
);
captureScreen(
  'recently-deleted-photo-question',
  RECENTLY_DELETED,
  pressInSettings(/^Recently deleted/, /^Delete now: Photo from/),
);
captureScreen(
  'recently-deleted-stories',
  {
    ...RECENTLY_DELETED,
    getScrollTarget: page => page.getByText('Delete all now'),
  },
  pressInSettings(/^Recently deleted/),
);
captureScreen(
  'recently-deleted-empty',
  EMPTY_STORY,
  pressInSettings('Recently deleted'),
);
captureScreen('locked', { scenario: 'locked' });

captureScreen('premium', { scenario: 'free-limit', isMain: true }, page =>
  pressButton(page, 'Add a moment'),
);
captureScreen('premium-unreachable', { scenario: 'store-unreachable' }, page =>
  pressButton(page, 'Add a moment'),
);
captureScreen(
  'premium-pending',
  { scenario: 'purchase-pending' },
  async page => {
    await pressButton(page, 'Add a moment');
    // A click would scroll the clipping ancestors of the sheet while it is opening.
    await page
      .getByRole('button', { name: /^Unlock Premium ·/ })
      .dispatchEvent('click');
    await page.getByText('Waiting for the payment').waitFor();
  },
);
