// Playwright's own `test` is used: the browser logs each refused connection as an error.
import { gzipSync } from 'node:zlib';
import { expect, test, type Page } from '@playwright/test';
import { queryDatabase } from '../dev/server/postgres';
import { openApp, openTab, pressButton } from './support/app';
import { saveMomentWithPhoto } from './support/photos';
import {
  connectServer,
  joinFromNewPhone,
  openCloudSettings,
  setUpServer,
} from './support/sync';

const TITLE = 'Paddling at Robin Hood’s Bay';

const getServer = setUpServer();

async function addMomentWithPhoto(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Timeline');
  await saveMomentWithPhoto(page, TITLE);
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await pressButton(page, 'Back');
}

/** Every value of every table, as bytes. */
async function readWholeDatabase() {
  const { databaseUrl } = getServer();
  const tables = await queryDatabase(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const values: Buffer[] = [];
  for (const { tablename } of tables) {
    const rows = await queryDatabase(
      databaseUrl,
      `SELECT * FROM "${tablename}"`,
    );
    for (const value of rows.flatMap(row => Object.values(row))) {
      values.push(Buffer.isBuffer(value) ? value : Buffer.from(String(value)));
    }
  }
  return Buffer.concat(values);
}

test('a moment and its photo reach a second phone across a server restart', async ({
  page,
  browser,
}) => {
  test.slow();
  const server = getServer();
  await openApp(page, 'empty-story');
  const words = await connectServer(page, server);
  const secondPhone = await joinFromNewPhone(browser, server, words);

  await server.stop();
  await addMomentWithPhoto(page);
  await openCloudSettings(page);
  await expect(
    page.getByText('2 changes are safe on this phone'),
  ).toBeVisible();
  await server.start();

  await expect(
    secondPhone.getByRole('button', { name: TITLE }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 640, { timeout: 120_000 });
});

test('the server’s database holds no title, name or JPEG header', async ({
  page,
}) => {
  await openApp(page, 'empty-story');
  await connectServer(page, getServer());

  await addMomentWithPhoto(page);
  await expect
    .poll(async () => (await readWholeDatabase()).includes('/full'))
    .toBe(true);

  const content = await readWholeDatabase();
  const plaintextMarkers = {
    title: Buffer.from('Paddling'),
    storyName: Buffer.from('My story'),
    jpegHeader: Buffer.from('ffd8ffdb', 'hex'),
    jfifHeader: Buffer.from('ffd8ffe0', 'hex'),
    // A batch that was only compressed would hide its text too.
    gzipHeader: gzipSync('').subarray(0, 8),
  };
  const foundMarkers = Object.entries(plaintextMarkers)
    .filter(([, marker]) => content.includes(marker))
    .map(([name]) => name);
  expect(foundMarkers).toEqual([]);
});

test('a new iPhone opens the story in iCloud, with its photos', async ({
  page,
}) => {
  await openApp(page, 'new-phone');

  await expect(
    page
      .getByRole('button', { name: /^Born above the harbour/ })
      .locator('img')
      .first(),
  ).toHaveJSProperty('naturalWidth', 640, { timeout: 120_000 });
});
