// Usage: npm run -s export -- KIND BACKUP DIRECTORY
// Restores BACKUP on a temporary device and writes an output with default options
// to DIRECTORY, or exits 1 with the user's message.
import { copyFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { suggestPaperbackSize } from '@/domain/cover-size';
import { createSelection } from '@/domain/moment-selection/selection';
import { getCoverInterior } from '@/domain/print-order';
import type { Story } from '@/domain/story';
import { DEFAULT_STORYBOOK_OPTIONS } from '@/domain/storybook';
import { createBackup } from '@/lib/backup/create-backup';
import { readBackup } from '@/lib/backup/read-backup';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { makeCover } from '@/lib/storybook/make-cover';
import { makeStorybook } from '@/lib/storybook/make-storybook';
import { resolveDevicePath } from '../node/file-system';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';
import { copyToDevice, runCommand, TASK_OPTIONS } from './run-command';

/** Resolves with the device path of each output file, by file name. */
type Exporter = (
  device: NodeDevice,
  story: Story,
) => Promise<Record<string, string>>;

const EXPORTERS: Record<string, Exporter> = {
  storybook: exportStorybook,
  'print-shop': exportPrintShop,
  'family-copy': exportFamilyCopy,
};

async function exportStorybook(
  device: NodeDevice,
  story: Story,
): ReturnType<Exporter> {
  const selection = createSelection(story.id);
  const { volumes } = await makeStorybook(
    device,
    { story, selection, options: DEFAULT_STORYBOOK_OPTIONS },
    TASK_OPTIONS,
  );
  // A book for printing at home is always one volume.
  return Object.fromEntries(volumes.map(({ path }) => ['storybook.pdf', path]));
}

/** Each cover has the suggested paperback size. Volume 2 is interior-2.pdf and cover-2.pdf. */
async function exportPrintShop(
  device: NodeDevice,
  story: Story,
): ReturnType<Exporter> {
  const selection = createSelection(story.id);
  const options = {
    ...DEFAULT_STORYBOOK_OPTIONS,
    quality: 'printShop',
  } as const;
  const { coverStyle, trimSize, bleedStyle } = options;
  const { volumes } = await makeStorybook(
    device,
    { story, selection, options },
    TASK_OPTIONS,
  );
  const pageCounts = volumes.map(({ pageCount }) => pageCount);
  const order = { trimSize, bleedStyle, pageCounts };
  const pathsByName: Record<string, string> = {};
  for (const [volumeIndex, interior] of volumes.entries()) {
    const size = suggestPaperbackSize(getCoverInterior(order, volumeIndex));
    const cover = await makeCover(
      device,
      { story, selection, coverStyle, order, volumeIndex, size },
      TASK_OPTIONS,
    );
    const suffix = volumeIndex === 0 ? '' : `-${volumeIndex + 1}`;
    pathsByName[`interior${suffix}.pdf`] = interior.path;
    pathsByName[`cover${suffix}.pdf`] = cover.path;
  }
  return pathsByName;
}

async function exportFamilyCopy(
  device: NodeDevice,
  story: Story,
): ReturnType<Exporter> {
  const { path } = await createBackup(
    device,
    { story, isFamilyCopy: true },
    TASK_OPTIONS,
  );
  return { 'family-copy.zip': path };
}

runCommand(async (kind = '', backupPath = '', outputDirectory = '') => {
  const exporter = EXPORTERS[kind];
  if (!exporter || !outputDirectory) {
    throw new Error(
      `usage: export <${Object.keys(EXPORTERS).join('|')}> BACKUP DIRECTORY`,
    );
  }
  await withTemporaryDevice(async device => {
    const backup = await readBackup(
      device,
      await copyToDevice(device, backupPath),
      TASK_OPTIONS,
    );
    const { story } = await restoreBackup(
      device,
      { backup, replacedStoryId: null },
      TASK_OPTIONS,
    );
    const pathsByName = await exporter(device, story);
    await mkdir(outputDirectory, { recursive: true });
    for (const [fileName, path] of Object.entries(pathsByName)) {
      await copyFile(
        resolveDevicePath(device.rootDirectory, path),
        join(outputDirectory, fileName),
      );
    }
  });
});
