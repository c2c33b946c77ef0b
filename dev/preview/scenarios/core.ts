import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  demo: { description: 'Margaret’s story', seed: 'demo' },
  'fresh-install': { description: 'The first launch', seed: 'empty' },
  'empty-story': {
    description: 'A free story with nothing in it',
    seed: 'empty-story',
  },
  'small-story': { description: '100 moments', seed: 'small-story' },
  'large-story': { description: '10,000 moments', seed: 'large-story' },
  anniversary: {
    description: 'Today is Margaret’s wedding anniversary',
    seed: 'demo',
    overrideServices: () => ({
      clock: { getTime: () => new Date(2029, 5, 16, 12).getTime() },
    }),
  },
  'photos-denied': {
    description: 'Photo access is denied',
    seed: 'empty-story',
    overrideServices: ({ photoPicker }) => ({
      photoPicker: {
        ...photoPicker,
        requestAccess: () => Promise.resolve('denied'),
      },
    }),
  },
  'camera-denied': {
    description: 'Camera access is denied',
    seed: 'empty-story',
    overrideServices: () => ({
      camera: { capturePhoto: () => Promise.resolve({ status: 'denied' }) },
    }),
  },
  'photos-missing': {
    description: 'The photo files are gone',
    seed: 'demo',
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        toUri: () => 'data:image/jpeg,',
        getFileInfo: path =>
          path.endsWith('.jpg')
            ? Promise.resolve(null)
            : fileSystem.getFileInfo(path),
      },
    }),
  },
  'photo-conflict': {
    description:
      'A photo with two captions, and its original still downloading',
    seed: 'photo-conflict',
  },
  'disk-full': {
    description: 'There is no free space for a photo',
    seed: 'empty-story',
    overrideServices: ({ imageProcessor }) => ({
      imageProcessor: {
        ...imageProcessor,
        resizeImage: () =>
          Promise.reject(
            Object.assign(new Error('disk is full'), { code: 'ENOSPC' }),
          ),
      },
    }),
  },
  'database-error': {
    description: 'The database cannot be opened',
    seed: 'empty',
    overrideServices: () => ({
      openSqlDriver: () =>
        Promise.reject(new Error('unable to open database file')),
    }),
  },
};
