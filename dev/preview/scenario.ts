import type { Services } from '@/services/services';

export interface Scenario {
  description: string;
  /** The name of a file in dev/seeds/, which fills the phone the first time. */
  seed: string;
  overrideServices?: (services: Services) => Partial<Services>;
}

export type Scenarios = Record<string, Scenario>;

/** Each file in scenarios/ exports `scenarios`; `?scenario=` picks one by name. */
export const SCENARIOS: Scenarios = Object.fromEntries(
  Object.values(
    import.meta.glob<Scenarios>('./scenarios/*.ts', {
      eager: true,
      import: 'scenarios',
    }),
  ).flatMap(scenarios => Object.entries(scenarios)),
);
