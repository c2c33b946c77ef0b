import { delay } from 'es-toolkit';
import type { Scenarios } from '../scenario';

const SLOW_WRITE_DELAY_MS = 1500;
/** An email's volumes are planned from the sizes of the photos' files. */
const LARGE_FILE_BYTE_COUNT = 3_500_000;

export const scenarios: Scenarios = {
  'storybook-omissions': {
    description: 'A storybook with missing photos and unprintable characters',
    seed: 'storybook-omissions',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: { ...fileSystem, listDirectory: () => Promise.resolve([]) },
    }),
  },
  'storybook-soft-photos': {
    description: 'A storybook whose photos are too small to print sharply',
    seed: 'storybook-soft-photos',
  },
  'storybook-volumes': {
    description: 'A storybook that is too large for one email',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        listDirectory: async path =>
          (await fileSystem.listDirectory(path)).map(entry => ({
            ...entry,
            size: LARGE_FILE_BYTE_COUNT,
          })),
      },
    }),
  },
  'storybook-slow': {
    description: 'A storybook that takes a long time to write',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        appendBytes: async (path, bytes) => {
          await delay(SLOW_WRITE_DELAY_MS);
          await fileSystem.appendBytes(path, bytes);
        },
      },
    }),
  },
  'storybook-disk-full': {
    description: 'There is no free space for a storybook',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        appendBytes: () =>
          Promise.reject(
            Object.assign(new Error('disk is full'), { code: 'ENOSPC' }),
          ),
      },
    }),
  },
};
