import type { Page } from '@playwright/test';
import {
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
    `0 @C${index}@ INDI|1 NAME ${['Ann', 'Peter', 'Rose'][index % 3]} /Hale/|1 BIRT|2 DATE ${1950 + index}|${index === 1 ? '1 DEAT|2 DATE 01/02/2010|' : ''}1 FAMC @F1@`,
);
const STRANGERS = buildAncestors(2).map(record =>
  record.replaceAll('@I', '@X').replaceAll('@F', '@G'),
);

async function openImport(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Import a tree');
}

async function chooseTree(
  page: Page,
  text = buildGedcom(...SMALL_FAMILY, ...COUSINS, ...STRANGERS),
) {
  await openImport(page);
  await chooseFiles(page, 'Choose a file', [
    { name: 'tree.ged', mimeType: 'text/plain', buffer: Buffer.from(text) },
  ]);
}

async function openReview(page: Page) {
  await chooseTree(page);
  await pressButton(page, /^Zoë Hale/);
}

captureScreen('gedcom-start', OPTIONS, openImport);

captureScreen('gedcom-error', OPTIONS, page => chooseTree(page, 'name,born'));

captureScreen('gedcom-pick-self', OPTIONS, chooseTree);

captureScreen('gedcom-review', { ...OPTIONS, isMain: true }, openReview);

captureScreen('gedcom-left-out', OPTIONS, async page => {
  await openReview(page);
  await pressButton(page, /^Need Premium/);
});

captureScreen('gedcom-warnings', OPTIONS, async page => {
  await openReview(page);
  await pressButton(page, /^Worth checking/);
});
