import { groupBy, maxBy, range, uniq } from 'es-toolkit';
import { getStartPartialDate, getYear } from '../dates';
import { compareDates } from '../family/matching/compare-details';
import type { Moment } from '../moment';
import { parseKeywords } from '../search/phrases';
import type { Steps } from '../steps';
import type { TargetMoment } from './receive-target';

type DatedTitle = Pick<
  Moment,
  | 'title'
  | 'startDate'
  | 'endDate'
  | 'precision'
  | 'isApproximate'
  | 'isSeasonal'
>;

export interface Suggestion {
  moment: TargetMoment;
  /** A likely one is chosen at first. Any other is only offered. */
  isLikely: boolean;
}

type MomentSuggester = (
  subject: DatedTitle,
  isAllowed: (moment: TargetMoment) => boolean,
) => Suggestion | null;

/** Two relatives remember the year of one event differently. */
const YEAR_TOLERANCE = 2;
const MIN_TITLE_SIMILARITY = 0.5;
/** Above that of "First car" and "First job". */
const LIKELY_TITLE_SIMILARITY = 0.6;

/** Returns a lookup of the moment that is most like another, by date and title. */
export function* createMomentSuggester(
  moments: TargetMoment[],
): Steps<MomentSuggester> {
  const keyedEntries = [];
  for (const moment of moments) {
    const entry = { moment, keywords: listKeywords(moment) };
    for (const key of listKeys(moment, entry.keywords, 0)) {
      keyedEntries.push({ key, entry });
    }
    yield;
  }
  // Indexing by year and keyword avoids comparing every pair.
  const entriesByKey = groupBy(keyedEntries, ({ key }) => key);

  return (subject, isAllowed) => {
    const keywords = listKeywords(subject);
    const candidates = uniq(
      listKeys(subject, keywords, YEAR_TOLERANCE)
        .flatMap(key => entriesByKey[key] ?? [])
        .map(({ entry }) => entry),
    )
      .filter(({ moment }) => isAllowed(moment))
      .flatMap(
        entry =>
          rateCandidate(
            subject,
            entry.moment,
            computeSimilarity(keywords, entry.keywords),
          ) ?? [],
      );
    return maxBy(candidates, ({ score }) => score) ?? null;
  };
}

function rateCandidate(
  subject: DatedTitle,
  moment: TargetMoment,
  similarity: number,
): (Suggestion & { score: number }) | null {
  const isSameDay =
    isExactDay(subject) &&
    isExactDay(moment) &&
    subject.startDate === moment.startDate;
  const hasSimilarTitle = similarity >= MIN_TITLE_SIMILARITY;
  if (!isSameDay && !hasSimilarTitle) return null;
  const isLikely =
    similarity >= LIKELY_TITLE_SIMILARITY &&
    compareDates(getStartPartialDate(subject), getStartPartialDate(moment)) ===
      'equal';
  return {
    moment,
    isLikely,
    score: similarity + Number(isLikely) + Number(isSameDay) / 2,
  };
}

function listKeys(
  moment: DatedTitle,
  keywords: string[],
  yearTolerance: number,
): string[] {
  const year = getYear(moment.startDate);
  return [
    ...(isExactDay(moment) ? [moment.startDate] : []),
    ...range(year - yearTolerance, year + yearTolerance + 1).flatMap(other =>
      keywords.map(keyword => `${other} ${keyword}`),
    ),
  ];
}

function listKeywords({ title }: DatedTitle): string[] {
  return parseKeywords(title).map(phrase => phrase.join(''));
}

/** The Dice coefficient: 0 without a shared keyword, and 1 when all are shared. */
function computeSimilarity(first: string[], second: string[]): number {
  const sharedCount = first.filter(keyword => second.includes(keyword)).length;
  return sharedCount && (2 * sharedCount) / (first.length + second.length);
}

function isExactDay({ precision, isApproximate }: DatedTitle): boolean {
  return precision === 'day' && !isApproximate;
}
