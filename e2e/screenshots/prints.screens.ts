import type { Page } from '@playwright/test';
import { SCENE_PRINTS } from '../../test/support/print-scene';
import { chooseFiles, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { buildSceneFile, takePicture, waitForPrint } from '../support/prints';

const OPTIONS = { scenario: 'empty-story' };
const [BEACH] = SCENE_PRINTS;

async function openFirstPrint(page: Page, prints = SCENE_PRINTS) {
  await takePicture(page, prints);
  await pressButton(page, /^Use th/);
  await waitForPrint(page, 1);
}

async function saveFirstPrint(page: Page) {
  await page.getByLabel('Title', { exact: true }).fill('Filey');
  await page.getByLabel('Year', { exact: true }).fill('1931');
  await pressButton(page, 'Next print');
  await waitForPrint(page, 2);
}

async function openSecondPrint(page: Page, prints = SCENE_PRINTS) {
  await openFirstPrint(page, prints);
  await saveFirstPrint(page);
}

captureScreen('prints-start', { ...OPTIONS, isMain: true }, page =>
  pressButton(page, 'Old prints'),
);

captureScreen(
  'prints-camera-denied',
  { scenario: 'camera-denied' },
  async page => {
    await pressButton(page, 'Old prints');
    await pressButton(page, 'Take a picture');
  },
);

captureScreen('prints-found', { ...OPTIONS, isMain: true }, takePicture);

captureScreen('prints-corners', OPTIONS, async page => {
  await takePicture(page);
  await pressButton(page, 'Print 4');
  await pressButton(page, 'Leave it out');
  await pressButton(page, 'Print 1');
});

captureScreen('prints-none-found', OPTIONS, page => takePicture(page, []));

captureScreen('prints-free-limit', { scenario: 'free-limit' }, async page => {
  await pressButton(page, 'More');
  await takePicture(page);
});

captureScreen('prints-print', { ...OPTIONS, isMain: true }, async page => {
  await openSecondPrint(page);
  await pressButton(page, 'Turn');
  await page
    .getByLabel('Title', { exact: true })
    .fill('Gran and the little ones on the sands at Filey');
});

captureScreen('prints-date', OPTIONS, async page => {
  await openFirstPrint(page);
  await pressButton(page, /^More/);
});

captureScreen('prints-skip-question', OPTIONS, async page => {
  await openFirstPrint(page);
  await page.getByLabel('Title', { exact: true }).fill('Filey');
  await pressButton(page, 'Skip');
  await page.getByText('Leave this print out?').waitFor();
});

captureScreen(
  'prints-join-question',
  { scenario: 'demo-premium' },
  async page => {
    await pressButton(page, 'More');
    await openSecondPrint(page);
    await page.getByLabel('Title', { exact: true }).fill('The cottage');
    await page
      .getByRole('switch', { name: /^Same moment as the last/ })
      .click();
    await page.getByText('Joins “Filey”').waitFor();
    await pressButton(page, 'Next print');
    await page.getByText('Join the last moment?').waitFor();
  },
);

captureScreen('prints-duplicate', OPTIONS, async page => {
  await openSecondPrint(page, [BEACH, { ...BEACH, x: 1700, degrees: 5 }]);
  await page.getByText('This looks like').waitFor();
});

captureScreen('prints-back-empty', OPTIONS, async page => {
  await openFirstPrint(page);
  await pressButton(page, 'The back');
});

captureScreen('prints-back', OPTIONS, async page => {
  await openFirstPrint(page);
  await pressButton(page, 'The back');
  await chooseFiles(page, 'Take a picture', [
    await buildSceneFile([{ ...BEACH, name: 'bouquet' }]),
  ]);
  await page.getByRole('button', { name: 'Turn the back' }).waitFor();
});

captureScreen('prints-waiting', OPTIONS, async page => {
  await openSecondPrint(page);
  await pressButton(page, 'Finish later');
});

captureScreen('prints-deleted', OPTIONS, async page => {
  await takePicture(page, [BEACH]);
  await chooseFiles(page, 'Keep it and scan more', [await buildSceneFile()]);
  await pressButton(page, 'Use these 4');
  await saveFirstPrint(page);
  await pressButton(page, 'Finish later');
  await pressButton(page, /^Filey/);
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Carry on');
  await waitForPrint(page, 2);
  await pressButton(page, 'Back');
  await page.getByText('This print was deleted').waitFor();
});
