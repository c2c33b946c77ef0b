import { minBy, range, sum, sumBy, uniq } from 'es-toolkit';
import type { BookChapter } from '../book-chapters';
import type { VolumeContent } from './layout-volume';
import type { Page } from './page';

/** Parts aim below the limit, as each gets its own contents and index. */
const TARGET_FRACTION = 0.9;
/** How far from an even split, as a fraction of a part, a chapter's start is still preferred. */
const CHAPTER_TOLERANCE = 0.08;

/** What limits a volume: its pages for a print shop, or its bytes for an email. */
export interface VolumeLimit {
  maxCost: number;
  getPageCost: (page: Page) => number;
}

/** The tree counts as one part, and each moment as another. */
export function canSplitVolume({
  chapters,
  includesTree,
}: VolumeContent): boolean {
  return (
    sumBy(chapters, ({ moments }) => moments.length) + Number(includesTree) > 1
  );
}

/** Splits `volume`, which is laid out as `pages`, into two or more parts of about equal cost. */
export function splitVolume(
  volume: VolumeContent,
  pages: Page[],
  { maxCost, getPageCost }: VolumeLimit,
): VolumeContent[] {
  const costs = pages.map(getPageCost);
  const partCount = Math.max(
    2,
    Math.ceil(sum(costs) / (maxCost * TARGET_FRACTION)),
  );
  const partCost = sum(costs) / partCount;
  const breaks = listBreaks(volume, pages, costs);
  const cuts = range(1, partCount).flatMap(
    partIndex =>
      minBy(
        breaks,
        ({ costBefore, startsChapter }) =>
          Math.abs(costBefore / partCost - partIndex) +
          (startsChapter ? 0 : CHAPTER_TOLERANCE),
      )?.momentIndex ?? [],
  );
  const starts = [0, ...uniq(cuts)].sort((first, second) => first - second);
  return starts.map((start, index) => ({
    chapters: sliceChapters(
      volume.chapters,
      start,
      starts[index + 1] ?? Infinity,
    ),
    includesDedication: volume.includesDedication && index === 0,
    includesTree: volume.includesTree && index === starts.length - 1,
  }));
}

interface VolumeBreak {
  /** The first moment after the break, or the number of moments for a break before the tree. */
  momentIndex: number;
  costBefore: number;
  startsChapter: boolean;
}

function listBreaks(
  { chapters, includesTree }: VolumeContent,
  pages: Page[],
  costs: number[],
): VolumeBreak[] {
  const costsByHeadingId = new Map<string, number>();
  let totalCost = 0;
  for (const [index, { headings }] of pages.entries()) {
    for (const { id } of headings) costsByHeadingId.set(id, totalCost);
    totalCost += costs[index] ?? 0;
  }
  const breaks = chapters
    .flatMap(({ moments }) =>
      moments.map(({ id }, index) => ({
        costBefore: costsByHeadingId.get(id) ?? 0,
        startsChapter: index === 0,
      })),
    )
    .map((entry, momentIndex) => ({ ...entry, momentIndex }));
  if (includesTree) {
    const costBefore = breaks.at(-1)?.costBefore ?? 0;
    breaks.push({
      momentIndex: breaks.length,
      costBefore,
      startsChapter: false,
    });
  }
  return breaks.slice(1);
}

/** `start` and `end` index the moments of all `chapters`. */
function sliceChapters(
  chapters: BookChapter[],
  start: number,
  end: number,
): BookChapter[] {
  let offset = 0;
  return chapters.flatMap(chapter => {
    const firstIndex = Math.max(start - offset, 0);
    const moments = chapter.moments.slice(
      firstIndex,
      Math.max(end - offset, 0),
    );
    offset += chapter.moments.length;
    if (moments.length === 0) return [];
    return firstIndex === 0
      ? { ...chapter, moments }
      : { ...chapter, moments, subtitle: 'Continued', openerPhoto: null };
  });
}
