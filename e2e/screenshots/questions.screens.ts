import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

async function openInterview(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, /^Questions/);
}

async function recordAnswer(page: Page) {
  await openInterview(page);
  await pressButton(page, 'Start recording');
  await page.getByText('0:02').waitFor();
  await pressButton(page, 'Finish');
  await page.getByText('When was this?').waitFor();
}

captureScreen(
  'interview',
  { isMain: true, includesSmallLargeText: true },
  async page => {
    await openInterview(page);
    await pressButton(page, 'All questions');
    await pressButton(page, 'What did your grandmother’s kitchen smell of?');
  },
);

captureScreen('interview-date', { isMain: true }, recordAnswer);

captureScreen('interview-decade', { scenario: 'empty-story' }, recordAnswer);

captureScreen('interview-saved', {}, async page => {
  await recordAnswer(page);
  await pressButton(page, 'Save');
  await page.getByText('A question every week?').waitFor();
});

captureScreen(
  'interview-free-limit',
  { scenario: 'free-limit' },
  openInterview,
);

captureScreen('questions', {}, async page => {
  await openInterview(page);
  await pressButton(page, 'All questions');
});

captureScreen('questions-own', {}, async page => {
  await openInterview(page);
  await pressButton(page, 'All questions');
  await page.getByRole('radio', { name: 'Your own' }).click();
  await page
    .getByLabel('A question of your own')
    .fill('Why did Grandad never talk about the mill?');
  await pressButton(page, 'Add question');
});

captureScreen(
  'weekly-question-denied',
  {
    scenario: 'notifications-denied',
    getScrollTarget: page => page.getByText('Allow notifications'),
  },
  async page => {
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'A weekly question' }).click();
  },
);
