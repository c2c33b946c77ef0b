import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { chooseFiles, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { buildPhotoFile, NOT_A_PHOTO_FILE } from '../support/photos';

async function openWedding(page: Page) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('wedding');
  await pressButton(page, /^Our wedding day/);
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

async function writeMoment(page: Page) {
  await pressButton(page, 'Add a moment');
  await page
    .getByLabel('Title')
    .fill('The winter the harbour froze and we all walked out to the boats');
  await page
    .getByLabel('What happened')
    .fill('Dad went first, with a rope round his middle. Mum wouldn’t watch.');
  await page.getByLabel('When year').fill('1963');
}

captureScreen(
  'timeline',
  { isMain: true, includesSmallLargeText: true },
  page => page.getByTestId('moment-card').first().waitFor(),
);

captureScreen('timeline-jumped', { isMain: true }, async page => {
  await pressButton(page, 'Go to the 1980s');
  await page.getByRole('button', { name: /^Nights at the Gazette/ }).waitFor();
});

captureScreen(
  'timeline-short-events',
  { scenario: 'empty-story', isMain: true },
  async page => {
    for (const [title, year] of [
      ['Learning to swim', '1962'],
      ['Passed my driving test', '1974'],
    ]) {
      await pressButton(page, 'Add a moment');
      await page.getByLabel('Title').fill(title);
      await page.getByLabel('When year').fill(year);
      await pressButton(page, 'Save');
      await pressButton(page, 'Back');
    }
  },
);

captureScreen('overview', { isMain: true }, async page => {
  await pressButton(page, 'Year by year');
  await page.getByTestId('moment-tile').first().waitFor();
});

captureScreen('overview-empty', { scenario: 'empty-story' }, async page => {
  await writeMoment(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Year by year');
  await page.getByTestId('moment-tile').click();
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
  await page.getByText('No moments yet').waitFor();
});

captureScreen('timeline-empty', { scenario: 'empty-story' });

captureScreen(
  'timeline-empty-category',
  { scenario: 'empty-story' },
  async page => {
    await writeMoment(page);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await page.getByRole('radio', { name: 'Love' }).click();
    await page.getByText('No moments in “Love” yet').waitFor();
  },
);

captureScreen('timeline-draft', {}, async page => {
  await writeMoment(page);
  await page.getByText('You were in the middle').waitFor({ state: 'attached' });
  await page.waitForTimeout(1000);
  await page.reload();
  await page.getByText('You were in the middle').waitFor();
});

captureScreen('timeline-missing-photos', { scenario: 'photos-missing' }, page =>
  page.getByLabel('Photo missing').first().waitFor(),
);

captureScreen('timeline-menu', {}, page => pressButton(page, 'More'));

captureScreen(
  'detail',
  { isMain: true, includesSmallLargeText: true },
  openWedding,
);

captureScreen(
  'detail-without-photo',
  { scenario: 'empty-story' },
  async page => {
    await writeMoment(page);
    await page.getByRole('switch', { name: 'Private' }).click();
    await pressButton(page, 'Save');
  },
);

captureScreen(
  'detail-end',
  {
    isMain: true,
    getScrollTarget: page => page.getByRole('button', { name: /^Later/ }),
  },
  openWedding,
);

captureScreen('detail-menu', {}, async page => {
  await openWedding(page);
  await pressButton(page, 'More for this moment');
});

captureScreen('detail-untold', { scenario: 'empty-story' }, async page => {
  await pressButton(page, 'Add a moment');
  await page.getByLabel('Title').fill('Learning to swim');
  await page.getByLabel('When year').fill('1962');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Write what you remember' }).waitFor();
});

captureScreen(
  'detail-private-question',
  { scenario: 'empty-story' },
  async page => {
    await writeMoment(page);
    await page.getByRole('switch', { name: 'Private' }).click();
    await pressButton(page, 'Save');
    await pressButton(page, 'Share card');
  },
);

captureScreen('detail-not-found', {}, async page => {
  const launchUrl = `${page.url()}#heartwood://moment/${randomUUID()}`;
  await page.goto('about:blank');
  await page.goto(launchUrl);
  await page.getByText('This moment isn’t here').waitFor();
});

captureScreen('detail-delete', {}, async page => {
  await openWedding(page);
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Delete this moment');
});

captureScreen('detail-deleted', { isMain: true }, async page => {
  await openWedding(page);
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
});

async function leaveDraft(page: Page) {
  await writeMoment(page);
  await page
    .getByLabel('Place')
    .fill('12, Church Street, Robin Hood’s Bay, Whitby');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit');
  await page.getByLabel('What happened').fill('Dad went first.');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');
  await page.getByText('Unsaved changes', { exact: true }).waitFor();
}

captureScreen('timeline-unsaved', { scenario: 'empty-story' }, leaveDraft);

captureScreen('detail-unsaved', { scenario: 'empty-story' }, async page => {
  await leaveDraft(page);
  await pressButton(page, /Unsaved changes$/);
  await page.getByText('You have unsaved changes').waitFor();
});

captureScreen('photo-viewer', {}, async page => {
  await openWedding(page);
  await pressButton(page, /^Open photo 1/);
});

captureScreen('editor-new', { scenario: 'empty-story' }, page =>
  pressButton(page, 'Add a moment'),
);

captureScreen(
  'editor',
  { isMain: true, includesSmallLargeText: true },
  async page => {
    await openWedding(page);
    await pressButton(page, 'Edit');
  },
);

captureScreen('editor-photo-menu', {}, async page => {
  await openWedding(page);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Photo 2');
});

captureScreen('editor-leave', { scenario: 'empty-story' }, async page => {
  await writeMoment(page);
  await pressButton(page, 'Cancel');
});

captureScreen('editor-errors', { scenario: 'empty-story' }, async page => {
  await pressButton(page, 'Add a moment');
  await pressButton(page, 'Add an end date');
  await pressButton(page, 'Save');
});

captureScreen('editor-too-long', { scenario: 'empty-story' }, async page => {
  await writeMoment(page);
  await page
    .getByLabel('What happened')
    .fill('The harbour froze. '.repeat(1600));
  await page.getByRole('switch', { name: 'Private' }).click();
  await pressButton(page, 'Save');
  await page.getByText(/^Not saved yet/).waitFor();
});

captureScreen(
  'editor-date-question',
  { scenario: 'empty-story' },
  async page => {
    await writeMoment(page);
    await page.getByLabel('When year').fill('2962');
    await pressButton(page, 'Save');
    await page.getByText('Is the date right?').waitFor();
  },
);

captureScreen('editor-pin-question', {}, async page => {
  await openWedding(page);
  await pressButton(page, 'Edit');
  await page.getByLabel('Place', { exact: true }).fill('The old chapel');
  await pressButton(page, 'Save');
  await page.getByText('Is this somewhere else?').waitFor();
});

captureScreen('editor-new-person', { scenario: 'empty-story' }, async page => {
  await writeMoment(page);
  await pressButton(page, 'Who was there');
  await page.getByLabel('Search by name').fill('Mrs Patel');
  await pressButton(page, 'Add “Mrs Patel”');
  await page.getByRole('checkbox', { name: 'Mrs Patel' }).waitFor();
});

captureScreen(
  'editor-month',
  { scenario: 'empty-story', isMain: true },
  async page => {
    await pressButton(page, 'Add a moment');
    await page.getByRole('radio', { name: 'Month' }).click();
    await pressButton(page, 'When month');
  },
);

captureScreen('editor-age', {}, async page => {
  await writeMoment(page);
  await page.getByRole('radio', { name: 'My age' }).click();
  await page.getByLabel('Age', { exact: true }).fill('6');
});

captureScreen(
  'editor-age-without-birth',
  { scenario: 'empty-story' },
  async page => {
    await pressButton(page, 'Add a moment');
    await page.getByRole('radio', { name: 'My age' }).click();
    await pressButton(page, 'Save');
  },
);

captureScreen('editor-category', { scenario: 'empty-story' }, async page => {
  await pressButton(page, 'Add a moment');
  await pressButton(page, /^Category/);
});

captureScreen(
  'editor-photos-denied',
  { scenario: 'photos-denied' },
  async page => {
    await pressButton(page, 'Add a moment');
    await chooseFiles(page, 'Add photo 1', [await buildPhotoFile()]);
    await page.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
  },
);

captureScreen(
  'editor-not-a-picture',
  { scenario: 'empty-story' },
  async page => {
    await pressButton(page, 'Add a moment');
    await chooseFiles(page, 'Add photo 1', [NOT_A_PHOTO_FILE]);
    await page.getByRole('alert').waitFor();
  },
);
