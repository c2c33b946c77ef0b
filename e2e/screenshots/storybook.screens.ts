import { captureScreen } from '../support/capture-screen';
import {
  getPreviewPage,
  openStorybook,
  startStorybook,
} from '../support/storybook';

captureScreen('storybook-options', { isMain: true }, async page => {
  await openStorybook(page);
  await page.getByText('Make my storybook').waitFor();
});

captureScreen('storybook-empty', { scenario: 'empty-story' }, async page => {
  await openStorybook(page);
  await page.getByText('Nothing to print yet').waitFor();
});

captureScreen(
  'storybook-progress',
  { scenario: 'storybook-slow' },
  startStorybook,
);

captureScreen(
  'storybook-omissions',
  { scenario: 'storybook-omissions' },
  async page => {
    await startStorybook(page);
    await page.getByText('A few things can’t be printed').waitFor();
  },
);

captureScreen(
  'storybook-error',
  { scenario: 'storybook-disk-full' },
  async page => {
    await startStorybook(page);
    await page.getByText('out of space').waitFor();
  },
);

captureScreen('storybook-preview', { isMain: true }, async page => {
  await startStorybook(page);
  await getPreviewPage(page, 1).waitFor();
});
