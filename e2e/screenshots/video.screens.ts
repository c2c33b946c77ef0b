import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openShareCard } from '../support/present';
import { openVideoOptions } from '../support/video';

async function startVideo(page: Page) {
  await openVideoOptions(page);
  await pressButton(page, 'Make the video');
}

captureScreen('video-options', { isMain: true }, async page => {
  await openVideoOptions(page);
  await page.getByText('Make the video').waitFor();
});

captureScreen('video-single-moment', {}, async page => {
  await openShareCard(page);
  await pressButton(page, 'Send as a video');
  await page.getByText('Make the video').waitFor();
});

captureScreen(
  'video-missing-files',
  { scenario: 'video-missing-files' },
  async page => {
    await openVideoOptions(page);
    await page.getByText('will be left out').waitFor();
  },
);

captureScreen('video-too-long', { scenario: 'large-story' }, async page => {
  await openVideoOptions(page);
  await page.getByText('up to an hour').waitFor();
});

captureScreen('video-progress', { scenario: 'video-stalled' }, startVideo);

captureScreen('video-no-space', { scenario: 'video-no-space' }, async page => {
  await startVideo(page);
  await page.getByText('of free space').waitFor();
});

captureScreen(
  'video-ready',
  { scenario: 'video-draft', isMain: true },
  async page => {
    await startVideo(page);
    await page.getByText('Your video is ready').waitFor({ timeout: 150_000 });
  },
);
