import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  'demo-premium': {
    description: 'Margaret’s story, with Premium',
    seed: 'demo-premium',
  },
};
