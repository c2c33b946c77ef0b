import type { Page } from '@playwright/test';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../dev/server/temporary-server';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import {
  connectServer,
  openCloudSettings,
  openServerSetup,
  submitServerSetup,
} from '../support/sync';

const EMPTY_STORY = { scenario: 'empty-story' };

function waitForHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).waitFor();
}

captureScreen('cloud-check', { scenario: 'fresh-install', isMain: true });
captureScreen('cloud-check-looking', { scenario: 'new-phone-slow' });
captureScreen('cloud-check-offline', { scenario: 'new-phone-offline' });
captureScreen(
  'cloud-check-damaged',
  { scenario: 'new-phone-damaged', isMain: true },
  page => waitForHeading(page, 'We couldn’t read your story'),
);
captureScreen('cloud-reminder', { scenario: 'no-second-copy' }, page =>
  page.getByText('Keep a second copy').waitFor(),
);

for (const [scenario, heading] of [
  ['empty-story', 'On this phone only'],
  ['icloud', 'Up to date'],
  ['icloud-slow-upload', 'Syncing…'],
  ['icloud-offline', 'Waiting for iCloud'],
  ['icloud-full', 'Your iCloud is full'],
  ['icloud-damaged', 'Partly up to date'],
  ['icloud-signed-out', 'Signed out of iCloud'],
  ['icloud-account-changed', 'A different iCloud account'],
]) {
  captureScreen(
    `cloud-status-${scenario}`,
    { scenario, isMain: scenario === 'icloud' },
    async page => {
      await openCloudSettings(page);
      await waitForHeading(page, heading);
    },
  );
}

captureScreen('cloud-server-menu', EMPTY_STORY, async page => {
  await openCloudSettings(page);
  await page.getByRole('radio', { name: 'A family server' }).click();
});

captureScreen('cloud-server-setup', EMPTY_STORY, openServerSetup);

captureScreen(
  'cloud-server-join',
  { scenario: 'fresh-install' },
  async page => {
    await pressButton(page, 'Join a family server');
    await page.getByLabel('Server address').fill('story.example.org');
    await page.getByLabel('Your 12 words').fill('1. harbor 2. apple 3. window');
    await pressButton(page, 'Join');
  },
);

captureScreen(
  'cloud-replaced-wording',
  { scenario: 'earlier-versions' },
  page => pressButton(page, /^The summer fair/),
);

captureScreen(
  'cloud-earlier-versions',
  { scenario: 'earlier-versions' },
  async page => {
    await pressButton(page, /^The summer fair/);
    await pressButton(page, 'See the other wording');
  },
);

captureScreen(
  'cloud-story-replaced',
  { scenario: 'story-replaced', isMain: true },
  page => waitForHeading(page, 'This story was replaced'),
);

test.describe('with a server', () => {
  let server: TemporaryServer;
  test.beforeAll(async () => {
    server = await startTemporaryServer();
  });
  test.afterAll(() => server.dispose());

  captureScreen(
    'cloud-server-words',
    { ...EMPTY_STORY, isMain: true },
    async page => {
      await submitServerSetup(page, server);
      await waitForHeading(page, 'Write these down');
    },
  );

  captureScreen('cloud-server-word-check', EMPTY_STORY, async page => {
    await submitServerSetup(page, server);
    await pressButton(page, 'I’ve written them down');
  });

  captureScreen('cloud-server-connected', EMPTY_STORY, page =>
    connectServer(page, server),
  );

  captureScreen('cloud-server-set-up-again', EMPTY_STORY, async page => {
    await connectServer(page, server);
    await page.getByRole('radio', { name: 'A family server' }).click();
    await pressButton(page, /^Set it up with a setup code/);
    await waitForHeading(page, 'Leave your other phones?');
  });

  captureScreen(
    'cloud-server-joined',
    { ...EMPTY_STORY, isMain: true },
    async page => {
      const browser = page.context().browser();
      if (!browser) throw new Error('page has no browser');
      const otherPhone = await (await browser.newContext()).newPage();
      await openApp(otherPhone, 'earlier-versions');
      const words = await connectServer(otherPhone, server);
      await otherPhone.context().close();
      await openCloudSettings(page);
      await page.getByRole('radio', { name: 'A family server' }).click();
      await pressButton(page, /^Join with my 12 words/);
      await page.getByLabel('Server address').fill(server.url);
      await page.getByLabel('Your 12 words').fill(words.join(' '));
      await pressButton(page, 'Join');
      await pressButton(page, 'Share and join');
      await waitForHeading(page, 'A story has arrived');
    },
  );

  captureScreen('cloud-server-show-words', EMPTY_STORY, async page => {
    await connectServer(page, server);
    page.once('dialog', dialog => dialog.accept());
    await pressButton(page, 'Show my 12 words');
    await waitForHeading(page, 'Your 12 words');
  });
});
