import type { Page } from '@playwright/test';
import { openApp, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { recordUntil } from '../support/recording';

async function openRecorder(page: Page) {
  await page.getByTestId('moment-card').first().click();
  await pressButton(page, /^Tell (more|it aloud)$/);
}

async function finishRecording(page: Page) {
  await openRecorder(page);
  await recordUntil(page, 2);
  await pressButton(page, 'Finish');
}

captureScreen('recording-ready', {}, openRecorder);

captureScreen('recording-live', { isMain: true }, async page => {
  await openRecorder(page);
  await recordUntil(page, 2);
});

captureScreen('recording-language', {}, async page => {
  await openRecorder(page);
  await pressButton(page, /^Spoken in/);
});

captureScreen('recording-recovered', {}, async page => {
  await openRecorder(page);
  await recordUntil(page, 2);
  await openApp(page);
  await pressButton(page, 'Go back to it');
});

captureScreen(
  'recording-denied',
  { scenario: 'microphone-denied' },
  async page => {
    await openRecorder(page);
    await pressButton(page, 'Start recording');
  },
);

captureScreen(
  'recording-silent',
  { scenario: 'silent-recording' },
  async page => {
    await finishRecording(page);
    await page
      .getByRole('heading', { name: 'We couldn’t hear anything' })
      .waitFor();
  },
);

captureScreen(
  'recording-without-transcript',
  {
    scenario: 'transcription-unavailable',
    getScrollTarget: page => page.getByRole('button', { name: 'Got it' }),
  },
  async page => {
    await finishRecording(page);
    await page.getByRole('button', { name: 'Got it' }).waitFor();
  },
);

captureScreen(
  'recording-on-timeline',
  { getScrollTarget: page => page.getByText(/^Told aloud/).first() },
  page =>
    page
      .getByText(/^Told aloud/)
      .first()
      .waitFor(),
);

captureScreen('recording-without-moment', {}, async page => {
  await pressButton(page, 'Add a moment');
  await pressButton(page, 'Tell it aloud');
  await recordUntil(page, 2);
  await pressButton(page, 'Finish');
  await page.getByTestId('narration-card').waitFor();
  await pressButton(page, 'Cancel');
  await page.getByText('A recording is waiting for its moment').waitFor();
});

captureScreen('recording-leave', {}, async page => {
  await openRecorder(page);
  await recordUntil(page, 2);
  await pressButton(page, 'Cancel');
  await page.getByText('Keep this recording?').waitFor();
});
