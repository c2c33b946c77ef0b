import type { Narration } from '@/domain/narration';
import type { Place } from '@/domain/place';
import type { PersonKey } from './family';

export type DemoNarration = Pick<Narration, 'narratorName' | 'text'>;

export interface DemoMoment {
  title: string;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, which also sets the precision. */
  date: string;
  endDate?: string;
  isApproximate?: boolean;
  categoryName?: 'Family' | 'Love' | 'Homes' | 'Travel' | 'Work' | 'Growing up';
  place?: Place;
  personKeys?: PersonKey[];
  /** File names in dev/demo/illustrations/, without the extension. */
  illustrations?: string[];
  /** The one of `illustrations` that is excluded from Present. */
  excludedIllustration?: string;
  isPrivate?: boolean;
  text?: string;
  narrations?: DemoNarration[];
}
