import type { Page } from '@playwright/test';
import { chooseFiles, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import {
  buildPhotoFile,
  listIllustrationFiles,
  NOT_A_PHOTO_FILE,
} from '../support/photos';

const OPTIONS = { scenario: 'empty-story' };

async function openReview(page: Page) {
  await pressButton(page, 'Start from your photos');

  await chooseFiles(page, 'Choose photos', [
    ...(await listIllustrationFiles()),
    NOT_A_PHOTO_FILE,
  ]);
  await page.getByRole('button', { name: /^Save/ }).waitFor();
}

captureScreen('photo-import-start', OPTIONS, page =>
  pressButton(page, 'Start from your photos'),
);

captureScreen('photo-import-review', { ...OPTIONS, isMain: true }, openReview);

captureScreen('photo-import-edit', OPTIONS, async page => {
  await openReview(page);
  await pressButton(page, /^Edit Lisbon/);
});

captureScreen(
  'photo-import-merged',
  {
    ...OPTIONS,
    isMain: true,
    getScrollTarget: page =>
      page.getByRole('button', { name: 'Undo the merge' }),
  },
  async page => {
    await openReview(page);
    await pressButton(page, /^Edit Lisbon/);
    await pressButton(page, 'Merge with the one above');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await pressButton(page, /^Edit Lisbon/);
  },
);

captureScreen('photo-import-split', OPTIONS, async page => {
  await openReview(page);
  await pressButton(page, /^Edit Lisbon/);
  await pressButton(page, 'Split into two moments');
});

captureScreen('photo-import-guess', OPTIONS, async page => {
  const [, , file] = await listIllustrationFiles();
  await pressButton(page, 'Start from your photos');
  await chooseFiles(page, 'Choose photos', [
    { ...(await buildPhotoFile()), name: 'IMG-20190714-WA0003.jpg' },
    file,
  ]);
  await page.getByRole('button', { name: /^Save/ }).waitFor();
});

captureScreen('photo-import-scan', OPTIONS, async page => {
  await pressButton(page, 'Start from your photos');
  await chooseFiles(page, 'Choose photos', [await buildPhotoFile()]);
  await pressButton(page, 'Add the missing years');
});

captureScreen('photo-import-nothing-new', OPTIONS, async page => {
  await pressButton(page, 'Start from your photos');
  await chooseFiles(page, 'Choose photos', [NOT_A_PHOTO_FILE]);
  await page.getByText('Nothing new here').waitFor();
});

captureScreen('editor-question', OPTIONS, async page => {
  await pressButton(page, 'Where were you born?');
  await pressButton(page, 'Write instead');
});

captureScreen('timeline-on-this-day', { scenario: 'anniversary' }, page =>
  page.getByTestId('moment-card').first().waitFor(),
);
