import { test, type Browser, type Page } from '@playwright/test';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../dev/server/temporary-server';
import { openApp, openTab, pressButton } from './app';

/** Runs a new server for each test of the enclosing block. */
export function setUpServer() {
  let server: TemporaryServer;
  test.beforeEach(async () => {
    server = await startTemporaryServer();
  });
  test.afterEach(async ({ browser }) => {
    // An open page goes on syncing, and the browser logs a refused connection as an error.
    for (const context of browser.contexts()) await context.close();
    await server.dispose();
  });
  return () => server;
}

export async function openCloudSettings(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Your cloud/);
}

export async function openServerSetup(page: Page) {
  await openCloudSettings(page);
  await page.getByRole('radio', { name: 'A family server' }).click();
  await pressButton(page, /^Set it up with a setup code/);
}

export async function submitServerSetup(
  page: Page,
  { url, setupCode }: Pick<TemporaryServer, 'url' | 'setupCode'>,
) {
  await openServerSetup(page);
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('Setup code', { exact: true }).fill(setupCode);
  await pressButton(page, 'Continue');
}

/** Goes through the three steps, and returns the 12 words. */
export async function connectServer(page: Page, server: TemporaryServer) {
  await submitServerSetup(page, server);
  await page.getByRole('heading', { name: 'Write these down' }).waitFor();
  const items = await page.getByRole('listitem').allTextContents();
  const words = items.map(item => item.replace(/\d/g, ''));
  await pressButton(page, 'I’ve written them down');

  await page.getByRole('heading', { name: 'A quick check' }).waitFor();
  for (const field of await page
    .getByRole('textbox', { name: /^Word/ })
    .all()) {
    const label = await field.getAttribute('aria-label');
    await field.fill(words[Number(label?.replace('Word ', '')) - 1] ?? '');
  }
  await pressButton(page, 'Connect');
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
  return words;
}

export async function joinFromNewPhone(
  browser: Browser,
  server: TemporaryServer,
  words: string[],
) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, 'fresh-install');
  await pressButton(page, 'Join a family server');
  await page.getByLabel('Server address').fill(server.url);
  await page
    .getByLabel('Your 12 words')
    .fill(words.map((word, index) => `${index + 1}. ${word}`).join('\n'));
  await pressButton(page, 'Join');
  await page.getByRole('heading', { name: 'My story' }).waitFor();
  return page;
}
