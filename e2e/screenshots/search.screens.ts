import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

async function searchFor(page: Page, query: string, expectedText: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(query);
  await page.getByText(expectedText, { exact: true }).waitFor();
}

async function openSystemSearch(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Phone search and assistant/);
}

captureScreen('search-suggestions', {}, page => searchFor(page, '', 'Decades'));

captureScreen('search-results', { isMain: true }, page =>
  searchFor(page, 'sea', 'Related in meaning'),
);

captureScreen('search-related', {}, page =>
  searchFor(page, 'when did we get married', 'Related in meaning'),
);

captureScreen('search-date', {}, async page => {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('in my twenties');
  await page.getByTestId('moment-result').first().waitFor();
});

captureScreen('search-age-without-birth', { scenario: 'empty-story' }, page =>
  searchFor(
    page,
    'when I was 20',
    'To search by age, add your date of birth in the Family tab.',
  ),
);

captureScreen('search-spelling', {}, page =>
  searchFor(page, 'whitbey', 'Did you mean “whitby”?'),
);

captureScreen('search-nothing-close', {}, page =>
  searchFor(page, 'tax return', 'Nothing comes close'),
);

captureScreen('search-people', {}, page => searchFor(page, 'tom', 'People'));

captureScreen('search-no-results', {}, page =>
  searchFor(page, 'zzxqy', 'Nothing found'),
);

captureScreen('search-empty-story', { scenario: 'empty-story' }, page =>
  searchFor(page, '', 'Nothing to find yet'),
);

captureScreen(
  'search-meaning-unavailable',
  { scenario: 'meaning-unavailable' },
  page => searchFor(page, '1980s', 'Meaning search unavailable'),
);

captureScreen('system-search', {}, async page => {
  await openSystemSearch(page);
  await page.getByRole('switch', { name: 'Work' }).click();
  await page.getByRole('switch', { name: 'Let my phone find moments' }).click();
  await page
    .getByRole('switch', { name: 'Let my phone find moments', checked: true })
    .waitFor();
});

captureScreen(
  'system-search-unavailable',
  { scenario: 'system-search-unavailable' },
  openSystemSearch,
);
