import { uniqBy } from 'es-toolkit';
import type { Steps } from '@/domain/steps';
import type { StorybookPreferences } from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import type { BookChapter } from '../book-chapters';
import type { BookContent, BookCover } from '../book-content';
import { isTitleOnly } from '../book-moments';
import { toChapterHeading } from './chapter-opener';
import { layoutChapters } from './chapter-pages';
import { layoutContents, paginateContents } from './contents-pages';
import { layoutClosingPage, layoutCoverPage } from './cover-pages';
import {
  layoutDedicationPage,
  layoutNotesPage,
  layoutTitlePage,
} from './end-pages';
import {
  layoutFamilySection,
  listFamilyHeadings,
  type FamilySection,
} from './family-section';
import { addFooters } from './footers';
import { toMomentHeading } from './moment-text';
import type { Heading, LayoutContext, Page } from './page';
import { getBleed } from './page-geometry';

/** The part of a book that one volume holds. */
export interface VolumeContent {
  chapters: BookChapter[];
  includesDedication: boolean;
  includesTree: boolean;
}

/** Lays out every page from page 2 to the end of the family section. */
export function* layoutInnerPages(
  content: BookContent,
  volume: VolumeContent,
  context: LayoutContext,
): Steps<Page[]> {
  const { chapters, includesDedication } = volume;
  const family = toFamilySection(content, volume);
  const dedicationPages =
    includesDedication && content.dedication !== ''
      ? [layoutDedicationPage(content, 2, context)]
      : [];
  const contentsPageNumber = 2 + dedicationPages.length;
  const contentsGroups = paginateContents(
    [...chapters.flatMap(listChapterHeadings), ...listFamilyHeadings(family)],
    context,
  );
  const firstPageNumber = contentsPageNumber + contentsGroups.length;

  const chapterPages = yield* layoutChapters(
    chapters,
    firstPageNumber,
    context,
  );
  const familyPages = yield* layoutFamilySection(
    family,
    {
      firstPageNumber: firstPageNumber + chapterPages.length,
      pageNumbersByPersonId: indexPeople(
        chapters,
        indexHeadings(chapterPages, firstPageNumber),
      ),
    },
    context,
  );
  const bodyPages = [...chapterPages, ...familyPages];
  const contentsPages = yield* layoutContents(
    contentsGroups,
    {
      firstPageNumber: contentsPageNumber,
      pageNumbersByHeadingId: indexHeadings(bodyPages, firstPageNumber),
    },
    context,
  );
  return [...dedicationPages, ...contentsPages, ...bodyPages];
}

/** Adds the first and last pages to `innerPages`, and numbers them all. */
export function* completeVolume(
  innerPages: Page[],
  cover: BookCover,
  { quality, coverStyle }: StorybookPreferences,
  context: LayoutContext,
): Steps<Page[]> {
  if (quality !== 'printShop') {
    const theme = COVER_THEMES[coverStyle];
    const pages = [
      layoutCoverPage(cover, theme, context),
      ...innerPages,
      layoutClosingPage(cover, theme, context),
    ];
    return yield* addFooters(pages, cover.title, context);
  }
  const pages = [layoutTitlePage(cover, context), ...innerPages];
  if (pages.length % 2 === 1)
    pages.push(layoutNotesPage(pages.length + 1, context));
  const numberedPages = yield* addFooters(pages, cover.title, context);
  // A print shop accepts no annotations.
  return numberedPages.map((page, index) => ({
    ...page,
    bleed: getBleed(context.geometry, index + 1),
    elements: page.elements.filter(({ kind }) => kind !== 'link'),
  }));
}

function toFamilySection(
  { family, portraitsByPersonId }: BookContent,
  { chapters, includesTree }: VolumeContent,
): FamilySection {
  const people = chapters.flatMap(({ moments }) =>
    moments.flatMap(moment => moment.people),
  );
  return {
    graph: family,
    portraitsByPersonId,
    includesTree,
    taggedPeople: uniqBy(people, ({ id }) => id),
  };
}

/** A row of a dated list is not worth a line of the contents. */
function listChapterHeadings(chapter: BookChapter): Heading[] {
  return [
    toChapterHeading(chapter),
    ...chapter.moments
      .filter(moment => !isTitleOnly(moment))
      .map(toMomentHeading),
  ];
}

/** Maps the id of each heading to the number of its page. */
function indexHeadings(
  pages: Page[],
  firstPageNumber: number,
): Map<string, number> {
  return new Map(
    pages.flatMap((page, index) =>
      page.headings.map(({ id }) => [id, firstPageNumber + index] as const),
    ),
  );
}

/** Maps the id of each person to the pages on which their moments begin. */
function indexPeople(
  chapters: BookChapter[],
  pageNumbersByHeadingId: Map<string, number>,
): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const { id, people } of chapters.flatMap(({ moments }) => moments)) {
    const pageNumber = pageNumbersByHeadingId.get(id);
    if (!pageNumber) throw new Error(`moment ${id} is on no page`);
    for (const person of people) {
      const pageNumbers = index.get(person.id) ?? [];
      if (pageNumbers.at(-1) !== pageNumber) pageNumbers.push(pageNumber);
      index.set(person.id, pageNumbers);
    }
  }
  return index;
}
