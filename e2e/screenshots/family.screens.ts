import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import {
  getPerson,
  openList,
  openPersonSheet,
  openTree,
} from '../support/family';

const emptyStory = { scenario: 'empty-story' };
const blended = { scenario: 'blended-family' };

async function openMoment(page: Page) {
  await pressButton(page, /^Our wedding day/);
}

async function addSelf(page: Page, name: string) {
  await openTab(page, 'Family');
  await pressButton(page, 'Add yourself');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await pressButton(page, 'Save');
}

async function addFirstSibling(page: Page) {
  await addSelf(page, 'Margaret Hale');
  await pressButton(page, 'Add a sibling');
  await page.getByLabel('Name', { exact: true }).fill('Peter Hale');
  await pressButton(page, 'Save');
  await getPerson(page, 'Peter').and(page.getByTestId('tree-node')).waitFor();
}

captureScreen('family-tree', { isMain: true }, openTree);

captureScreen('family-empty', emptyStory, page => openTab(page, 'Family'));

captureScreen('family-blended', blended, openTree);

captureScreen('family-large', { scenario: 'large-family' }, openTree);

captureScreen('family-list', { ...blended, isMain: true }, openList);

captureScreen('family-person', { isMain: true }, async page => {
  await openTree(page);
  await getPerson(page, 'Edith').click({ delay: 2000 });
});

captureScreen('family-person-unconnected', blended, page =>
  openPersonSheet(page, 'Olive'),
);

captureScreen(
  'family-add-sibling',
  { ...blended, isMain: true },
  async page => {
    await openPersonSheet(page, 'Margaret');
    await pressButton(page, 'Add a sibling');
  },
);

captureScreen('family-add-refused', blended, async page => {
  await openPersonSheet(page, 'Margaret');
  await pressButton(page, 'Add a parent');
});

captureScreen('family-edit-draft', blended, async page => {
  async function openEditor() {
    await openPersonSheet(page, 'Edith');
    await pressButton(page, 'Edit Edith Hale');
  }
  await openEditor();
  await page.getByLabel('Label in lists').fill('Nana');
  await page.waitForTimeout(1000);
  await page.reload();
  await openEditor();
  await page.getByText('Your unsaved changes').waitFor();
});

captureScreen('family-edit', blended, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'Edit Edith Hale');
});

captureScreen('family-edit-links', blended, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'Edit Edith Hale');
  await page
    .getByRole('button', { name: 'Delete this person' })
    .scrollIntoViewIfNeeded();
});

captureScreen('family-moments', blended, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'See all');
});

captureScreen('family-chips', blended, openMoment);

captureScreen('family-who-was-there', blended, async page => {
  await openMoment(page);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Who was there');
});

captureScreen('family-partner-focus', blended, async page => {
  await openTree(page);
  await getPerson(page, 'Tom').click();
});

captureScreen('family-overview', {}, async page => {
  await openTree(page);
  await pressButton(page, 'Zoom out');
});

captureScreen('family-only-self', { ...emptyStory, isMain: true }, page =>
  addSelf(page, 'Margaret Hale'),
);

captureScreen('family-first-sibling', emptyStory, addFirstSibling);

captureScreen('family-unknown-parent', emptyStory, async page => {
  await addFirstSibling(page);
  await getPerson(page, 'Unknown parent').click({ delay: 2000 });
});

captureScreen('family-long-name', emptyStory, async page => {
  await addSelf(page, 'Dorothy Featherstonehaugh');
  await pressButton(page, /^Details of/);
});

captureScreen('family-link', blended, async page => {
  await openPersonSheet(page, 'Olive');
  await pressButton(page, 'Link to your tree');
});

captureScreen('family-choose-person', blended, async page => {
  await openPersonSheet(page, 'Margaret');
  await pressButton(page, 'Add a partner');
  await pressButton(page, 'Choose someone already in the tree');
});

captureScreen(
  'family-without-self',
  { ...blended, isMain: true },
  async page => {
    await openPersonSheet(page, 'Margaret');
    await pressButton(page, 'Edit Margaret Hale');
    await pressButton(page, 'This isn’t me');
    await pressButton(page, 'That’s not me');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Show as a tree');
  },
);

captureScreen('family-nobody-found', blended, async page => {
  await openList(page);
  await page.getByLabel('Search your family').fill('Zebedee');
});

captureScreen(
  'family-large-whole',
  { scenario: 'large-family' },
  async page => {
    await openTree(page);
    await pressButton(page, 'Whole tree');
  },
);

captureScreen('family-close', {}, async page => {
  await openTree(page);
  await getPerson(page, 'Peter').click();
  await pressButton(page, 'Immediate family');
});

captureScreen('family-add-partner', blended, async page => {
  await openPersonSheet(page, 'Bernard');
  await pressButton(page, 'Add a partner');
});

captureScreen('family-edit-link', blended, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'Edit Edith Hale');
  await pressButton(page, /^Frank Hale/);
});

captureScreen('family-someone-else', emptyStory, async page => {
  await openTab(page, 'Family');
  await pressButton(page, 'This is someone else’s story');
  await page.getByLabel('Name', { exact: true }).fill('Edith Hale');
  await pressButton(page, /^More details/);
  await page.getByLabel('Born year').fill('1929');
  await page
    .getByRole('switch', { name: 'The date of birth is a guess' })
    .click();
  await page.getByRole('switch', { name: 'They have died' }).click();
  await page.getByLabel('Died year').fill('2000');
  await page
    .getByRole('switch', { name: 'The date of death is a guess' })
    .click();
  await pressButton(page, 'Save');
});
