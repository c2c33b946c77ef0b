import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  brother: {
    description: 'Peter’s story, with moments to send to Margaret’s',
    seed: 'brother',
  },
};
