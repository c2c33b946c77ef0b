import { sumBy } from 'es-toolkit';
import type { Steps } from '@/domain/steps';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  createPage,
  createSpacer,
  getBaseline,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import { countWords, MIN_PAGE_WORD_COUNT } from './sparse-page';
import { layoutLine, truncateText } from './text';

const CONTENTS_HEADING: Heading = {
  id: 'contents',
  title: 'Contents',
  level: 'chapter',
};
const MAX_PAGE_COUNT = 6;
const TITLE_HEIGHT = 44;
const CHAPTER_GAP = 7;
/** A chapter's line and its first moment: the most that a page break can waste. */
const BALANCE_SLACK = 48;
const PAGE_NUMBER_WIDTH = 44;
const LEADER_GAP = 7;
const ENTRY_STYLES = {
  chapter: TEXT_STYLES.contentsChapter,
  moment: TEXT_STYLES.contentsMoment,
};

/**
 * Groups the entries by contents page. It needs no page numbers, so it runs first.
 * A book with a handful of entries has no contents, and a very long one lists only its chapters.
 */
export function paginateContents(
  headings: Heading[],
  context: LayoutContext,
): Heading[][] {
  const wordCount = sumBy(headings, ({ title }) => countWords(title) + 1);
  if (wordCount < MIN_PAGE_WORD_COUNT) return [];
  const groups = groupEvenly(headings, context);
  if (groups.length <= MAX_PAGE_COUNT) return groups;
  return groupEvenly(
    headings.filter(({ level }) => level === 'chapter'),
    context,
  );
}

export function* layoutContents(
  groups: Heading[][],
  {
    firstPageNumber,
    pageNumbersByHeadingId,
  }: { firstPageNumber: number; pageNumbersByHeadingId: Map<string, number> },
  context: LayoutContext,
): Steps<Page[]> {
  const { contentSize, measureText } = context;
  const title = layoutLine(
    CONTENTS_HEADING.title,
    {
      x: 0,
      width: contentSize.width,
      style: TEXT_STYLES.pageTitle,
      color: PRINT_COLORS.text,
    },
    measureText,
  );
  const pages = [];
  for (const [index, group] of groups.entries()) {
    const entries = group.map(heading => {
      const pageNumber = pageNumbersByHeadingId.get(heading.id);
      if (!pageNumber) throw new Error(`heading ${heading.id} is on no page`);
      return layoutEntry({ ...heading, pageNumber }, context);
    });
    const isFirstPage = index === 0;
    const { elements } = stackBlocks(
      isFirstPage ? [{ ...title, height: TITLE_HEIGHT }, ...entries] : entries,
    );
    const headings = isFirstPage ? [CONTENTS_HEADING] : [];
    pages.push(
      createPage({ elements, headings }, firstPageNumber + index, context),
    );
    yield;
  }
  return pages;
}

/** Even pages avoid a last page with a single line on it. */
function groupEvenly(
  headings: Heading[],
  { contentSize }: LayoutContext,
): Heading[][] {
  const fullPages = groupByHeight(headings, contentSize.height);
  const evenHeight =
    (TITLE_HEIGHT + sumBy(headings, getEntryHeight)) / fullPages.length;
  return groupByHeight(
    headings,
    Math.min(evenHeight + BALANCE_SLACK, contentSize.height),
  );
}

function groupByHeight(headings: Heading[], maxHeight: number): Heading[][] {
  let group: Heading[] = [];
  const groups = [group];
  let usedHeight = TITLE_HEIGHT;
  for (const heading of headings) {
    // A chapter's line is never the last on a page.
    const reservedHeight =
      heading.level === 'chapter' ? ENTRY_STYLES.moment.lineHeight : 0;
    if (usedHeight + getEntryHeight(heading) + reservedHeight > maxHeight) {
      group = [];
      groups.push(group);
      usedHeight = 0;
    }
    group.push(heading);
    usedHeight += getEntryHeight(heading);
  }
  return groups;
}

function getEntryHeight({ level }: Heading): number {
  return (
    ENTRY_STYLES[level].lineHeight + (level === 'chapter' ? CHAPTER_GAP : 0)
  );
}

function layoutEntry(
  entry: Heading & { pageNumber: number },
  { contentSize: { width }, palette, measureText }: LayoutContext,
): Block {
  const { pageNumber, level } = entry;
  const style = ENTRY_STYLES[level];
  const color = level === 'chapter' ? palette.accent : PRINT_COLORS.text;
  const format = { x: 0, width, style, color };
  const title = truncateText(
    entry.title,
    { style, width: width - PAGE_NUMBER_WIDTH },
    measureText,
  );
  const leaderStart = measureText(title, style) + LEADER_GAP;
  const leaderEnd = width - measureText(`${pageNumber}`, style) - LEADER_GAP;
  const height = style.lineHeight;
  const line: Block = {
    height,
    elements: [
      ...layoutLine(title, { ...format, align: 'left' }, measureText).elements,
      ...layoutLine(`${pageNumber}`, { ...format, align: 'right' }, measureText)
        .elements,
      {
        kind: 'path',
        path: `M${leaderStart} 0H${leaderEnd}`,
        x: 0,
        y: getBaseline(style),
        scale: 1,
        stroke: PRINT_COLORS.rule,
        strokeWidth: 0.4,
      },
      { kind: 'link', x: 0, y: 0, width, height, pageNumber },
    ],
  };
  return stackBlocks([createSpacer(getEntryHeight(entry) - height), line]);
}
