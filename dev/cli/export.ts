// Usage: npm run -s export -- KIND BACKUP DIRECTORY
// Restores BACKUP on a temporary device and writes an output with default options
// to DIRECTORY, or exits 1 with the user's message.
import { copyFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createSelection } from '@/domain/moment-selection/selection';
import type { Story } from '@/domain/story';
import { DEFAULT_STORYBOOK_OPTIONS } from '@/domain/storybook';
import { createBackup } from '@/lib/backup/create-backup';
import { readBackup } from '@/lib/backup/read-backup';
import { restoreBackup } from '@/lib/backup/restore-backup';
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
  'family-copy': exportFamilyCopy,
};

async function exportStorybook(
  device: NodeDevice,
  story: Story,
): ReturnType<Exporter> {
  const result = await makeStorybook(
    device,
    {
      story,
      selection: createSelection(story.id),
      options: DEFAULT_STORYBOOK_OPTIONS,
      acceptsOmissions: true,
    },
    TASK_OPTIONS,
  );
  if (result.kind !== 'volumes') {
    throw new Error(`makeStorybook returned kind ${result.kind}`);
  }
  // A book for printing at home is always one volume.
  return Object.fromEntries(
    result.volumes.map(({ path }) => ['storybook.pdf', path]),
  );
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
