import { delay } from 'es-toolkit';
import type { ICloudDrive } from '@/services/cloud';
import type { FileSystem } from '@/services/file-system';
import { createDirectoryICloudDrive } from '../../cloud/directory-icloud-drive';
import type { Scenario, Scenarios } from '../scenario';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function createICloudScenario(
  description: string,
  seed: string,
  overrideDrive?: (
    drive: ICloudDrive,
    fileSystem: FileSystem,
  ) => Partial<ICloudDrive>,
): Scenario {
  return {
    description,
    seed,
    overrideServices: ({ fileSystem }) => {
      const drive = createDirectoryICloudDrive(fileSystem);
      return {
        iCloudDrive: { ...drive, ...overrideDrive?.(drive, fileSystem) },
      };
    },
  };
}

function makeUnreachable(): Partial<ICloudDrive> {
  return { listFiles: () => Promise.reject(new Error('no connection')) };
}

function addDamagedBatch(
  drive: ICloudDrive,
  fileSystem: FileSystem,
): Partial<ICloudDrive> {
  const file = {
    name: 'batches+damaged.object',
    isUploaded: true,
    isOverQuota: false,
  };
  return {
    listFiles: async () => [...(await drive.listFiles()), file],
    downloadFile: async (name, targetPath) => {
      if (name !== file.name) return drive.downloadFile(name, targetPath);
      await fileSystem.writeBytes(targetPath, Uint8Array.of(0));
      return true;
    },
  };
}

export const scenarios: Scenarios = {
  icloud: createICloudScenario('An iPhone that syncs with iCloud', 'demo'),
  'icloud-slow-upload': createICloudScenario(
    'Photos upload slowly',
    'demo',
    drive => ({
      addFile: (...args) => delay(2000).then(() => drive.addFile(...args)),
    }),
  ),
  'icloud-offline': createICloudScenario(
    'iCloud cannot be reached',
    'demo',
    makeUnreachable,
  ),
  'icloud-full': createICloudScenario(
    'iCloud is full',
    'empty-story',
    drive => ({
      listFiles: async () =>
        (await drive.listFiles()).map(({ name }) => ({
          name,
          isUploaded: false,
          isOverQuota: true,
        })),
    }),
  ),
  'icloud-damaged': createICloudScenario(
    'A file in iCloud is damaged',
    'empty-story',
    addDamagedBatch,
  ),
  'icloud-signed-out': createICloudScenario(
    'The phone is signed out of iCloud',
    'empty-story',
    () => ({ getAccountId: () => Promise.resolve(null) }),
  ),
  'icloud-account-changed': createICloudScenario(
    'The iCloud account changes after the first upload',
    'empty-story',
    drive => ({
      getAccountId: async () =>
        (await drive.listFiles()).length > 0 ? 'another' : drive.getAccountId(),
    }),
  ),
  'new-phone': createICloudScenario(
    'The first launch, with a story in iCloud',
    'story-in-icloud',
  ),
  'new-phone-slow': createICloudScenario(
    'The first launch, while iCloud does not answer',
    'empty',
    () => ({ listFiles: () => new Promise(() => undefined) }),
  ),
  'new-phone-offline': createICloudScenario(
    'The first launch, offline',
    'empty',
    makeUnreachable,
  ),
  'new-phone-damaged': createICloudScenario(
    'The first launch, with only a damaged file in iCloud',
    'empty',
    addDamagedBatch,
  ),
  'earlier-versions': {
    description: 'Another phone reworded a moment',
    seed: 'earlier-versions',
  },
  'story-replaced': {
    description: 'Another phone replaced the open story with a backup',
    seed: 'story-replaced',
  },
  'no-second-copy': {
    description: 'A week-old story with no cloud or backup',
    seed: 'demo',
    overrideServices: () => ({
      clock: { getTime: () => Date.now() + WEEK_MS },
    }),
  },
};
