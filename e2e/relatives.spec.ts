import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';
import {
  chooseForMoment,
  downloadSentFile,
  openReceivedFile,
} from './support/relatives';
import { startStorybook, waitForPreview } from './support/storybook';

function readPdfText(pdfPath: string): string {
  const jsonPath = test.info().outputPath('book.json');
  execFileSync(process.execPath, [
    'test/support/extract-pdf.mjs',
    pdfPath,
    jsonPath,
  ]);
  const { pages } = JSON.parse(readFileSync(jsonPath, 'utf8'));
  return pages
    .flatMap(({ texts }) => texts.map(({ text }) => text))
    .join(' ')
    .replace(/\s+/g, ' ');
}

test('a brother’s moments join the story, and the book prints both voices', async ({
  browser,
  page,
}) => {
  const brotherPage = await (await browser.newContext()).newPage();
  await openApp(brotherPage, 'brother');
  const bytes = await downloadSentFile(brotherPage, [
    'Baking with Gran',
    'My first boat',
    'Leaving for Canada',
  ]);
  await brotherPage.context().close();
  await openApp(page);

  await openReceivedFile(page, bytes);
  await page.getByText('1 photo and 1 recording').waitFor();
  await page.getByText('Add to “Baking day at Gran’s”').waitFor();
  await chooseForMoment(page, 'Leaving for Canada', 'Skip');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, the same person');
  await pressButton(page, 'Add to the story');
  await page.getByText('Added 2 moments from Peter').waitFor();
  await startStorybook(page);
  await waitForPreview(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');

  const text = readPdfText(await (await download).path());
  expect(text).toMatch(
    /Baking day at Gran’s.*Every Friday: four loaves.*Peter remembers I was in charge of the currants/i,
  );
  expect(text).toContain('bailed her out with a saucepan');
  expect(text).not.toMatch(/Baking with Gran|Leaving for Canada/);
});
