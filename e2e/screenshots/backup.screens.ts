import { readFile } from 'node:fs/promises';
import { mapValues, pickBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openTab, pressButton } from '../support/app';
import { chooseBackup, downloadBackup, openBackup } from '../support/backup';
import { captureScreen } from '../support/capture-screen';

captureScreen('backup-options', { isMain: true }, openBackup);

captureScreen('backup-ready', {}, async page => {
  await openBackup(page);
  await pressButton(page, 'Make backup');
  await page.getByText('Your backup is ready').waitFor();
});

captureScreen(
  'backup-partly-checked',
  {
    scenario: 'backup-fills-disk',
    isMain: true,
    getScrollTarget: page => page.getByText('Only partly checked'),
  },
  async page => {
    await openBackup(page);
    await pressButton(page, 'Make backup');
    await page.getByText('Only partly checked').waitFor();
  },
);

captureScreen(
  'backup-damaged-photos',
  {
    scenario: 'backup-damaged-photos',
    getScrollTarget: page => page.getByText(/photos are damaged/),
  },
  async page => {
    await openBackup(page);
    await pressButton(page, 'Make backup');
    await page.getByText(/photos are damaged/).waitFor();
  },
);

captureScreen(
  'backup-damaged-recordings',
  {
    scenario: 'backup-damaged-photos',
    getScrollTarget: page => page.getByText('1 recording isn’t in the file'),
  },
  async page => {
    await openBackup(page);
    await pressButton(page, 'Make backup');
    await page.getByText('1 recording isn’t in the file').waitFor();
  },
);

captureScreen('backup-done', {}, downloadBackup);

captureScreen(
  'backup-no-space',
  { scenario: 'backup-no-space' },
  async page => {
    await openBackup(page);
    await pressButton(page, 'Make backup');
    await page.getByText('The backup couldn’t be made').waitFor();
  },
);

captureScreen('restore-start', { scenario: 'fresh-install' }, async page => {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Restore from backup file');
});

captureScreen('restore-review', { isMain: true }, async page => {
  const files = unzipSync(await downloadBackup(page));
  await pressButton(page, 'Done');
  const removedName = Object.keys(files).find(name => name.includes('.full.'));
  const otherFiles = pickBy(files, (_, name) => name !== removedName);
  await chooseBackup(page, zipSync(otherFiles, { level: 0 }));
  await page.getByText('Here’s what it holds').waitFor();
});

captureScreen('restore-family-copy', {}, async page => {
  const files = unzipSync(await readFile('test/fixtures/backup-v2.zip'));
  const manifest = JSON.parse(strFromU8(files['backup.json']));
  const json = JSON.stringify({ ...manifest, isFamilyCopy: true });
  await openTab(page, 'Settings');
  await chooseBackup(page, zipSync({ ...files, 'backup.json': strToU8(json) }));
  await page.getByText('This is a family copy').waitFor();
});

captureScreen('restore-checking', { scenario: 'restore-slow' }, async page => {
  await openTab(page, 'Settings');
  await chooseBackup(page, await readFile('test/fixtures/backup-v1.zip'));
  await page.getByText('Checking the backup').waitFor();
});

captureScreen(
  'restore-damaged-photos',
  { getScrollTarget: page => page.getByText('3 photos are damaged') },
  async page => {
    const files = unzipSync(await readFile('test/fixtures/backup-v1.zip'));
    const damagedFiles = mapValues(files, (bytes, name) =>
      name.endsWith('.jpg') ? bytes.slice(0, 100) : bytes,
    );
    await openTab(page, 'Settings');
    await chooseBackup(page, zipSync(damagedFiles));
    await page.getByText('3 photos are damaged').waitFor();
  },
);

captureScreen(
  'restore-replace-everywhere',
  { scenario: 'icloud' },
  async page => {
    const backup = await downloadBackup(page);
    await pressButton(page, 'Done');
    await chooseBackup(page, backup);
    await page
      .getByRole('radio', { name: 'Replace the current story' })
      .click();
    await page.getByText('This replaces it on every phone').waitFor();
  },
);

captureScreen('restore-unreadable', {}, async page => {
  await openTab(page, 'Settings');
  await chooseBackup(page, Buffer.from('PK, cut short'));
  await page.getByText('This backup can’t be read').waitFor();
});

captureScreen(
  'shared-photos',
  { scenario: 'shared-photos', isMain: true },
  page => page.getByLabel('Title', { exact: true }).waitFor(),
);

captureScreen(
  'shared-photos-partly-new',
  { scenario: 'shared-photos-partly-new' },
  page => page.getByText(/already in this story/).waitFor(),
);

captureScreen(
  'shared-photos-queued',
  { scenario: 'shared-photos-queued' },
  page => page.getByText('These become 3 moments').waitFor(),
);

captureScreen(
  'shared-photos-queued-callout',
  { scenario: 'shared-photos-queued' },
  async page => {
    await page.getByText('These become 3 moments').waitFor();
    await page.getByRole('button', { name: 'Close' }).click();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Look over them' }).waitFor();
  },
);

captureScreen(
  'shared-photo-duplicate',
  { scenario: 'shared-photo-duplicate' },
  page => page.getByText('Nothing new here').waitFor(),
);

captureScreen(
  'shared-photo-downloading',
  { scenario: 'shared-photo-downloading' },
  page => page.getByText(/^Photo still downloading/).waitFor(),
);
