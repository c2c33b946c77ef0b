import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openApp, pressButton } from '../support/app';
import { downloadBackup } from '../support/backup';
import { captureScreen } from '../support/capture-screen';
import {
  chooseForMoment,
  chooseMomentsToSend,
  chooseReceivedFile,
  downloadSentFile,
  openFromRelative,
  openReceivedFile,
  openSendMoments,
} from '../support/relatives';

const BROTHER = { scenario: 'brother' };

/** Starts in Peter's story, and ends in the review of his moments in `scenario`. */
async function openReview(page: Page, scenario = 'demo') {
  const bytes = await downloadSentFile(page);
  await openApp(page, scenario);
  await chooseReceivedFile(page, bytes);
  await page.getByText(/moments arrived/).waitFor();
  return bytes;
}

async function openPeople(page: Page) {
  const bytes = await openReview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, the same person');
  await page.getByText('Who was there').waitFor();
  return bytes;
}

async function receiveAll(page: Page) {
  const bytes = await openPeople(page);
  await pressButton(page, 'Add to the story');
  await page.getByText(/^Added 4 moments/).waitFor();
  return bytes;
}

/** Opens a later file, in which one moment has new words and another is one that was deleted here. */
async function openLaterFile(page: Page) {
  const files = unzipSync(await openReview(page, 'empty-story'));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add to the story');
  await page.getByTestId('moment-card').first().click();
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
  await page.getByText('Moment deleted').waitFor();
  await page.getByText('Moment deleted').waitFor({ state: 'detached' });
  const manifestText = strFromU8(files['backup.json']).replace(
    'I did not cry',
    'Very well, I did cry',
  );
  const bytes = zipSync({ ...files, 'backup.json': strToU8(manifestText) });
  await openReceivedFile(page, Buffer.from(bytes));
  await page.getByText(/More for a moment you have/).waitFor();
}

async function openAsk(page: Page) {
  await page.getByTestId('moment-card').first().click();
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Ask a relative');
}

captureScreen('relatives-send', BROTHER, openSendMoments);

captureScreen('relatives-send-ready', BROTHER, async page => {
  await chooseMomentsToSend(page);
  await pressButton(page, /^Pack \d/);
  await page.getByText('Ready to send').waitFor();
});

captureScreen('relatives-sent', BROTHER, async page => {
  await downloadSentFile(page);
  await page.getByText('On its way').waitFor();
});

captureScreen('relatives-review', { ...BROTHER, isMain: true }, openReview);

captureScreen(
  'relatives-extra-photos',
  {
    ...BROTHER,
    getScrollTarget: page =>
      page.getByRole('switch', { name: /^Keep 1 more photo/ }).first(),
  },
  openReview,
);

captureScreen('relatives-merge-target', BROTHER, async page => {
  await openReview(page);
  await chooseForMoment(page, 'My first boat', 'Combine');
  await page.getByText('Add it to which moment?').waitFor();
});

captureScreen('relatives-over-limit', BROTHER, page =>
  openReview(page, 'free-limit'),
);

captureScreen('relatives-question', BROTHER, async page => {
  await openReview(page);
  await pressButton(page, 'Continue');
  await page.getByText('Is this the same person?').waitFor();
});

captureScreen('relatives-people', { ...BROTHER, isMain: true }, openPeople);

captureScreen('relatives-person-choice', BROTHER, async page => {
  await openPeople(page);
  await pressButton(page, /^Colin Webster/);
});

captureScreen('relatives-on-timeline', BROTHER, async page => {
  await openReview(page, 'empty-story');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add to the story');
  await page
    .getByText(/^Peter remembers:/)
    .first()
    .waitFor();
});

captureScreen('relatives-nothing-new', BROTHER, async page => {
  await openReceivedFile(page, await receiveAll(page));
  await page.getByText(/^Nothing new/).waitFor();
});

captureScreen('relatives-deleted', BROTHER, openLaterFile);

captureScreen(
  'relatives-updated',
  {
    ...BROTHER,
    isMain: true,
    getScrollTarget: page => page.getByText(/More for a moment you have/),
  },
  openLaterFile,
);

captureScreen('relatives-progress', BROTHER, async page => {
  await openPeople(page);
  // The device's calls get no response, so saving never ends.
  await page.route('**/device/call', noop);
  await pressButton(page, 'Add to the story');
  await page.getByText('Adding their moments').waitFor();
});

captureScreen('relatives-start', BROTHER, async page => {
  await receiveAll(page);
  await openApp(page);
  await openAsk(page);
  await pressButton(page, 'Send the question');
  await page.getByLabel('Their words').waitFor();
  await openApp(page);
  await openFromRelative(page);
});

captureScreen('relatives-undo', BROTHER, async page => {
  await receiveAll(page);
  await openFromRelative(page);
  await pressButton(page, 'Undo it');
  await page.getByText('Take out what was added?').waitFor();
});

captureScreen('relatives-backup', BROTHER, async page => {
  const bytes = await downloadBackup(page);
  await openApp(page);
  await chooseReceivedFile(page, bytes);
  await page.getByText('Whose memories are these?').waitFor();
});

captureScreen(
  'relatives-long-review',
  { scenario: 'small-story' },
  async page => {
    const bytes = await downloadBackup(page);
    await openApp(page, 'empty-story');
    await chooseReceivedFile(page, bytes);
    await page.getByLabel('Told by').fill('Peter');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Keep what fits');
  },
);

captureScreen('relatives-unreadable', {}, async page => {
  await chooseReceivedFile(page, Buffer.from('PK, cut short'));
  await page.getByText('This file can’t be read').waitFor();
});

captureScreen(
  'relatives-file-waiting',
  { scenario: 'fresh-install' },
  async page => {
    await openReceivedFile(page, Buffer.from(''));
    await pressButton(page, 'Get started');
  },
);

captureScreen('relatives-ask', { isMain: true }, openAsk);

captureScreen('relatives-reply', {}, async page => {
  await pressButton(page, 'More');
  await pressButton(page, 'Questions');
  await pressButton(page, 'Ask a relative');
  await page.getByRole('radio', { name: 'Their reply' }).click();
});
