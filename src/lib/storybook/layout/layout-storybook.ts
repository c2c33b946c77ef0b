import { getClosingText, type StorybookPreferences } from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import {
  PRINT_COLORS,
  PRINT_PALETTES,
  TEXT_STYLES,
} from '@/theme/storybook-theme';
import type { BookContent } from '../book-content';
import type { Steps } from '@/domain/steps';
import { layoutChapterOpener, toChapterHeading } from './chapter-opener';
import { layoutContentsPage, paginateContents } from './contents-pages';
import { layoutCoverPage } from './cover-pages';
import { MomentPaginator, toMomentHeading } from './moment-pages';
import {
  moveDown,
  PAPER_SIZES,
  type Heading,
  type LayoutContext,
  type MeasureText,
  type Page,
} from './page';
import {
  layoutFamilySection,
  listFamilyHeadings,
  type FamilySection,
} from './family-section';
import { getContentSize } from './page-geometry';
import { layoutLine, truncateText } from './text';

const MARGINS = { side: 62, top: 62, bottom: 74 };
const FOOTER_OFFSET = 48;

/** A pure function from a story to its pages. The cover is page 1. */
export function* layoutStorybook(
  content: BookContent,
  preferences: StorybookPreferences,
  measureText: MeasureText,
): Steps<Page[]> {
  const context = createContext(preferences, measureText);
  const theme = COVER_THEMES[preferences.coverStyle];
  const contentsGroups = paginateContents(listHeadings(content), context);
  const firstPageNumber = 2 + contentsGroups.length;

  const chapterPages = yield* layoutChapters(content, context);
  const familyPages = yield* layoutFamilySection(
    toFamilySection(content),
    {
      firstPageNumber: firstPageNumber + chapterPages.length,
      pageNumbersByPersonId: new Map(),
    },
    context,
  );
  const bodyPages = [...chapterPages, ...familyPages];
  const contentsPages = yield* layoutContents(
    contentsGroups,
    indexHeadings(bodyPages, firstPageNumber),
    context,
  );

  const pages = [
    layoutCoverPage(content.cover, theme, context),
    ...contentsPages,
    ...bodyPages,
    layoutCoverPage(getClosingText(content.cover.title), theme, context),
  ];
  return yield* addFooters(pages, content.cover.title, context);
}

function createContext(
  { paperSize, coverStyle }: StorybookPreferences,
  measureText: MeasureText,
): LayoutContext {
  const pageSize = PAPER_SIZES[paperSize];
  const geometry = {
    trimSize: pageSize,
    bleed: { top: 0, bottom: 0, inside: 0, outside: 0 },
    margins: {
      top: MARGINS.top,
      bottom: MARGINS.bottom,
      inside: MARGINS.side,
      outside: MARGINS.side,
    },
  };
  return {
    geometry,
    contentSize: getContentSize(geometry),
    pageSize,
    body: {
      x: MARGINS.side,
      y: MARGINS.top,
      width: pageSize.width - 2 * MARGINS.side,
      height: pageSize.height - MARGINS.top - MARGINS.bottom,
    },
    palette: PRINT_PALETTES[coverStyle],
    measureText,
  };
}

function toFamilySection({ family }: BookContent): FamilySection {
  return {
    graph: family,
    portraitsByPersonId: new Map(),
    includesTree: true,
    taggedPeople: [],
  };
}

function listHeadings(content: BookContent): Heading[] {
  return [
    ...content.chapters.flatMap(chapter => [
      toChapterHeading(chapter),
      ...chapter.moments.map(toMomentHeading),
    ]),
    ...listFamilyHeadings(toFamilySection(content)),
  ];
}

function* layoutChapters(
  { chapters }: BookContent,
  context: LayoutContext,
): Steps<Page[]> {
  const pages = [];
  for (const [index, chapter] of chapters.entries()) {
    const paginator = new MomentPaginator(context);
    for (const moment of chapter.moments) {
      paginator.addMoment(moment);
      yield;
    }
    pages.push(
      [layoutChapterOpener(chapter, index + 1, context)],
      paginator.finishPages(),
    );
  }
  return pages.flat();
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

function* layoutContents(
  groups: Heading[][],
  pageNumbers: Map<string, number>,
  context: LayoutContext,
): Steps<Page[]> {
  const pages = [];
  for (const [index, headings] of groups.entries()) {
    const entries = headings.map(heading => {
      const pageNumber = pageNumbers.get(heading.id);
      if (!pageNumber) throw new Error(`heading ${heading.id} is on no page`);
      return { ...heading, pageNumber };
    });
    pages.push(layoutContentsPage(entries, index === 0, context));
    yield;
  }
  return pages;
}

function* addFooters(
  pages: Page[],
  title: string,
  context: LayoutContext,
): Steps<Page[]> {
  const shortTitle = truncateText(
    title,
    { style: TEXT_STYLES.footer, width: context.body.width * 0.8 },
    context.measureText,
  );
  const numberedPages = [];
  for (const [index, page] of pages.entries()) {
    numberedPages.push(addFooter(page, index + 1, shortTitle, context));
    yield;
  }
  return numberedPages;
}

/** The page number sits at the outer edge: right on odd pages, left on even ones. */
function addFooter(
  page: Page,
  pageNumber: number,
  title: string,
  { measureText }: LayoutContext,
): Page {
  if (!page.hasFooter) return page;
  const isRightPage = pageNumber % 2 === 1;
  const footer = layoutLine(
    isRightPage ? `${title} · ${pageNumber}` : `${pageNumber} · ${title}`,
    {
      x: MARGINS.side,
      width: page.size.width - 2 * MARGINS.side,
      style: TEXT_STYLES.footer,
      color: PRINT_COLORS.mutedText,
      align: isRightPage ? 'right' : undefined,
    },
    measureText,
  );
  return {
    ...page,
    elements: [
      ...page.elements,
      ...moveDown(footer, page.size.height - FOOTER_OFFSET),
    ],
  };
}
