import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  'meaning-unavailable': {
    description: 'The search model cannot be loaded',
    seed: 'demo',
    overrideServices: ({ embedder }) => ({
      embedder: {
        ...embedder,
        embedText: () => Promise.reject(new Error('the model is unreadable')),
      },
    }),
  },
  'system-search-unavailable': {
    description: 'The phone has no system search',
    seed: 'demo',
    overrideServices: ({ systemIndex }) => ({
      systemIndex: {
        ...systemIndex,
        isAvailable: () => Promise.resolve(false),
      },
    }),
  },
};
