import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  'world-places': {
    description: 'Moments all over the world',
    seed: 'world-places',
  },
  'place-search-offline': {
    description: 'Place suggestions are unavailable',
    seed: 'empty-story',
    overrideServices: ({ placeSearch }) => ({
      placeSearch: {
        ...placeSearch,
        suggestPlaces: () =>
          Promise.reject(new Error('the network is unreachable')),
      },
    }),
  },
};
