import { delay } from 'es-toolkit';
import type { Scenarios } from '../scenario';

const SLOW_WRITE_DELAY_MS = 1500;

export const scenarios: Scenarios = {
  'storybook-omissions': {
    description: 'A storybook with missing photos and unprintable characters',
    seed: 'storybook-omissions',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: { ...fileSystem, listDirectory: () => Promise.resolve([]) },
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
