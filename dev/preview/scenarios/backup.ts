import {
  SHARED_PHOTO_NAMES,
  STORED_PHOTO_NAME,
} from '../../demo/shared-photo-names';
import { StandInShareInbox } from '../../stand-in-share-inbox';
import type { Scenario, Scenarios } from '../scenario';

function createShareScenario(description: string, names: string[]): Scenario {
  return {
    description,
    seed: 'shared-photos',
    overrideServices: ({ fileSystem }) => ({
      shareInbox: new StandInShareInbox(
        fileSystem,
        names.map(name => `${fileSystem.cacheDirectory}/${name}`),
      ),
    }),
  };
}

export const scenarios: Scenarios = {
  'shared-photos': createShareScenario(
    'Another app shares three photos',
    SHARED_PHOTO_NAMES,
  ),
  'shared-photos-partly-new': createShareScenario(
    'The story has one of two shared photos',
    ['kite.jpg', STORED_PHOTO_NAME],
  ),
  'shared-photos-queued': {
    description: 'The iOS Share Extension has queued three photos',
    seed: 'shared-photos-queued',
  },
  'shared-photo-duplicate': createShareScenario(
    'The story has the shared photo',
    [STORED_PHOTO_NAME],
  ),
  'shared-photo-downloading': createShareScenario(
    'A shared photo is still downloading',
    ['not-local.jpg'],
  ),
  'backup-no-space': {
    description: 'There is no free space for a backup',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        getFreeByteCount: () => Promise.resolve(12_000_000),
      },
    }),
  },
  'backup-damaged-photos': {
    description: 'The stored photos no longer match their checksums',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: { ...fileSystem, computeSha256: () => Promise.resolve('') },
    }),
  },
  'restore-slow': {
    description: 'Checking a backup’s photos lasts until it is cancelled',
    seed: 'demo',
    overrideServices: ({ archiver }) => ({
      archiver: {
        ...archiver,
        extractArchive: (request, options) =>
          options
            ? new Promise((_, reject) => {
                options.onProgress(0.6);
                options.signal.addEventListener('abort', () =>
                  reject(new Error('extraction aborted')),
                );
              })
            : archiver.extractArchive(request),
      },
    }),
  },
  'backup-fills-disk': {
    description: 'There is free space for a backup, but not for checking it',
    seed: 'demo',
    overrideServices: ({ archiver, fileSystem }) => {
      let freeByteCount = 1_000_000_000;
      return {
        archiver: {
          ...archiver,
          createArchive: async (...args) => {
            await archiver.createArchive(...args);
            freeByteCount = 12_000_000;
          },
        },
        fileSystem: {
          ...fileSystem,
          getFreeByteCount: () => Promise.resolve(freeByteCount),
        },
      };
    },
  },
};
