import type { Scenario, Scenarios } from '../scenario';

const encodeOneFramePerSecond: Scenario['overrideServices'] = ({
  videoEncoder,
}) => ({
  videoEncoder: {
    encodeVideo: (plan, ...args) =>
      videoEncoder.encodeVideo({ ...plan, frameRate: 1 }, ...args),
  },
});

export const scenarios: Scenarios = {
  'video-short': { description: 'One captioned photo', seed: 'video-1' },
  'video-draft': {
    description: 'Videos are made quickly, at one frame a second',
    seed: 'demo',
    overrideServices: encodeOneFramePerSecond,
  },
  'video-draft-20': {
    description: '20 photos, for a video at one frame a second',
    seed: 'video-20',
    overrideServices: encodeOneFramePerSecond,
  },
  'video-draft-200': {
    description: '200 photos, for a video at one frame a second',
    seed: 'video-200',
    overrideServices: encodeOneFramePerSecond,
  },
  'video-stalled': {
    description: 'A video never gets past half way',
    seed: 'video-1',
    overrideServices: () => ({
      videoEncoder: {
        encodeVideo: (_plan, _outputPath, { signal, onProgress }) =>
          new Promise((_, reject) => {
            onProgress(0.4);
            signal.onabort = () => reject(new Error('signal aborted'));
          }),
      },
    }),
  },
  'video-missing-files': {
    description: 'A video’s photos and recordings are not on the phone',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        getFileInfo: path =>
          path.includes('/photos/')
            ? Promise.resolve(null)
            : fileSystem.getFileInfo(path),
      },
    }),
  },
  'video-no-space': {
    description: 'There is no free space for a video',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        getFreeByteCount: () => Promise.resolve(80_000_000),
      },
    }),
  },
};
