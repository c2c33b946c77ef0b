import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  'microphone-denied': {
    description: 'The microphone is not allowed',
    seed: 'demo',
    overrideServices: ({ voiceRecorder }) => ({
      voiceRecorder: {
        ...voiceRecorder,
        requestAccess: () => Promise.resolve('denied'),
      },
    }),
  },
  'silent-recording': {
    description: 'Every recording holds only silence',
    seed: 'demo',
    overrideServices: ({ audioProcessor }) => ({
      audioProcessor: {
        ...audioProcessor,
        measureLevels: () => Promise.resolve([0]),
      },
    }),
  },
  'transcription-unavailable': {
    description: 'The phone has no speech recogniser',
    seed: 'demo',
    overrideServices: ({ speechTranscriber }) => ({
      speechTranscriber: {
        ...speechTranscriber,
        listLanguages: () =>
          Promise.resolve({ installed: [], downloadable: [] }),
      },
    }),
  },
};
