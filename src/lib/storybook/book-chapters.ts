import { groupBy, partition, uniq } from 'es-toolkit';
import {
  formatDecade,
  getDecade,
  getStartPartialDate,
  getYear,
  type MomentDates,
} from '@/domain/dates';
import { formatDecadeAges } from '@/domain/family/ages';
import { isPartialDateBefore } from '@/domain/family/life-dates';
import { getShortName } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { formatCount } from '@/domain/text';
import type { BookMoment, MomentPhoto } from './book-moments';

export const BEFORE_CHAPTER_ID = 'before';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export interface BookChapter {
  /** `BEFORE_CHAPTER_ID`, or a decade such as `1960`. */
  id: string;
  /** Above the title: "Chapter one", or the years of the "Before" chapter. */
  label: string;
  title: string;
  /** The storyteller's ages, or else the number of moments. Empty for the "Before" chapter. */
  subtitle: string;
  moments: BookMoment[];
  /** Null for a chapter that opens with a heading. */
  openerPhoto: MomentPhoto | null;
}

interface DatedMoment {
  dates: MomentDates;
  moment: BookMoment;
}

/** Makes one chapter of everything before the storyteller's birth, and one of each later decade. */
export function groupChapters(
  entries: DatedMoment[],
  self: Person | undefined,
  currentYear: number,
): BookChapter[] {
  const [earlierEntries, laterEntries] = partition(entries, ({ dates }) =>
    isPartialDateBefore(getStartPartialDate(dates), self?.birth ?? null),
  );
  const decades = Object.entries(
    groupBy(laterEntries, ({ dates }) => getDecade(dates.startDate)),
  ).map(([id, decadeEntries], index) => ({
    id,
    label: `Chapter ${NUMBER_WORDS[index] ?? index + 1}`,
    title: formatDecade(Number(id)),
    subtitle:
      (self && formatDecadeAges(self, Number(id), currentYear)) ??
      formatCount(decadeEntries.length, 'moment'),
    moments: decadeEntries.map(({ moment }) => moment),
    openerPhoto: null,
  }));
  return self && earlierEntries.length > 0
    ? [createBeforeChapter(earlierEntries, self), ...decades]
    : decades;
}

function createBeforeChapter(
  entries: DatedMoment[],
  self: Person,
): BookChapter {
  const years = entries.map(({ dates }) => getYear(dates.startDate));
  return {
    id: BEFORE_CHAPTER_ID,
    label: uniq([years[0], years.at(-1)]).join(' to '),
    title: `Before ${getShortName(self)}`,
    subtitle: '',
    moments: entries.map(({ moment }) => moment),
    openerPhoto: null,
  };
}
