import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import {
  ADOPTED_SELF,
  buildAncestors,
  buildGedcom,
  SMALL_FAMILY,
} from '../../test/support/gedcom';
import { chooseFiles, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const OPTIONS = { scenario: 'empty-story' };

const COUSINS = Array.from(
  { length: 26 },
  (_, index) =>
    `0 @C${index}@ INDI|1 NAME ${['Ann', 'Peter', 'Rose'][index % 3]} /Hale/|1 BIRT|2 DATE ${1950 + index}|${['1 RESN confidential|', '1 DEAT|2 DATE 01/02/2010|', '1 OCCU Nurse|'][index] ?? ''}1 FAMC @F1@`,
);
const STRANGERS = buildAncestors(2).map(record =>
  record.replaceAll('@I', '@X').replaceAll('@F', '@G'),
);

/** The demo story's parents, under other names. */
const DEMO_PARENTS = [
  '0 @I1@ INDI|1 NAME Margaret /Ashworth/|1 SEX F|1 FAMC @F1@',
  '0 @I2@ INDI|1 NAME Art /Hale/|1 SEX M|1 BIRT|2 DATE 1926|1 FAMS @F1@',
  '0 @I3@ INDI|1 NAME Edie May /Storr/|1 SEX F|1 BIRT|2 DATE 1929|1 FAMS @F1@',
];

async function openImport(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Import a tree');
}

async function openImportFromMenu(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Import a tree');
}

function chooseFile(page: Page, contents: string | Uint8Array) {
  return chooseFiles(page, 'Choose a file', [
    { name: 'tree.ged', mimeType: 'text/plain', buffer: Buffer.from(contents) },
  ]);
}

async function chooseTree(
  page: Page,
  contents: string | Uint8Array = buildGedcom(
    ...SMALL_FAMILY,
    ...COUSINS,
    ...STRANGERS,
  ),
) {
  await openImport(page);
  await chooseFile(page, contents);
}

async function openReview(page: Page) {
  await chooseTree(page);
  await pressButton(page, /^Zoë Hale/);
}

captureScreen('gedcom-start', OPTIONS, openImport);

captureScreen('gedcom-error', OPTIONS, page => chooseTree(page, 'name,born'));

captureScreen('gedcom-character-set', OPTIONS, page => {
  const text = buildGedcom(
    '0 @I1@ INDI|1 NAME Neža /Kovačič/',
    '0 @I2@ INDI|1 NAME Jiří /Dvořák/',
  );
  return chooseTree(
    page,
    iconv.encode(text.replace('UTF-8', 'ANSI'), 'windows-1250'),
  );
});

captureScreen('gedcom-pick-self', { ...OPTIONS, isMain: true }, chooseTree);

captureScreen('gedcom-parents', OPTIONS, async page => {
  await chooseTree(page, buildGedcom(...ADOPTED_SELF));
  await pressButton(page, 'Nora Vale');
});

captureScreen('gedcom-question', { isMain: true }, async page => {
  await openTab(page, 'Family');
  await openImportFromMenu(page);
  await chooseFile(page, buildGedcom(...DEMO_PARENTS));
  await page
    .getByRole('button', { name: 'Margaret Ashworth', exact: true })
    .last()
    .click();
  await page.getByText('Is this the same person?').waitFor();
});

captureScreen('gedcom-review', { ...OPTIONS, isMain: true }, openReview);

captureScreen('gedcom-missing-details', OPTIONS, async page => {
  await pressButton(page, 'Telling someone else’s story?');
  await page.getByLabel('Name', { exact: true }).fill('Zoë Hale');
  await pressButton(page, 'Save');
  await openTab(page, 'Family');
  await page.getByText('Now add a relative').waitFor();
  await openImportFromMenu(page);
  await chooseFile(page, buildGedcom(...SMALL_FAMILY));
  await pressButton(page, /^Zoë Hale, b/);
  await page.getByRole('switch', { name: 'Fill in missing details' }).click();
});

for (const [name, title] of Object.entries({
  'gedcom-added': /^Will be added/,
  'gedcom-links': /^New links/,
  'gedcom-left-out': /^Left out/,
  'gedcom-warnings': /^Worth checking/,
})) {
  captureScreen(name, OPTIONS, async page => {
    await openReview(page);
    await pressButton(page, title);
  });
}

captureScreen('gedcom-undo', OPTIONS, async page => {
  await openReview(page);
  await pressButton(page, 'Add 25 people');
  await page.getByText('The family is in the tree').waitFor();
  await openImportFromMenu(page);
  await page
    .getByText('The family is in the tree')
    .waitFor({ state: 'hidden' });
});
