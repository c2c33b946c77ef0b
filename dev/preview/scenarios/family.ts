import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  'large-family': { description: '2,000 people', seed: 'large-family' },
  'blended-family': {
    description: 'Remarriages, cousins who marry and an unknown parent',
    seed: 'blended-family',
  },
};
