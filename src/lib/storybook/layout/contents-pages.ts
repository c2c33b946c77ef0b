import { sumBy } from 'es-toolkit';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  createSpacer,
  getBaseline,
  moveDown,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import { layoutLine, truncateText } from './text';

const TITLE_HEIGHT = 58;
const CHAPTER_GAP = 12;
/** A chapter's line and its first moment: the most that a page break can waste. */
const BALANCE_SLACK = 60;
const PAGE_NUMBER_WIDTH = 44;
const LEADER_GAP = 7;
const ENTRY_STYLES = {
  chapter: TEXT_STYLES.contentsChapter,
  moment: TEXT_STYLES.contentsMoment,
};

/** Groups `headings` by contents page. It needs no page numbers, so it runs first. */
export function paginateContents(
  headings: Heading[],
  { body }: LayoutContext,
): Heading[][] {
  const fullPages = groupByHeight(headings, body.height);
  // Even pages avoid a last page with a single line on it.
  const evenHeight =
    (TITLE_HEIGHT + sumBy(headings, getEntryHeight)) / fullPages.length;
  return groupByHeight(
    headings,
    Math.min(evenHeight + BALANCE_SLACK, body.height),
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

export function layoutContentsPage(
  entries: (Heading & { pageNumber: number })[],
  isFirstPage: boolean,
  context: LayoutContext,
): Page {
  const { pageSize, body, measureText } = context;
  const title = layoutLine(
    'Contents',
    { ...body, style: TEXT_STYLES.pageTitle, color: PRINT_COLORS.text },
    measureText,
  );
  const content = stackBlocks([
    ...(isFirstPage ? [{ ...title, height: TITLE_HEIGHT }] : []),
    ...entries.map(entry => layoutEntry(entry, context)),
  ]);
  return {
    size: pageSize,
    elements: moveDown(content, body.y),
    headings: isFirstPage
      ? [{ id: 'contents', title: 'Contents', level: 'chapter' }]
      : [],
    hasFooter: true,
  };
}

function getEntryHeight({ level }: Heading): number {
  return (
    ENTRY_STYLES[level].lineHeight + (level === 'chapter' ? CHAPTER_GAP : 0)
  );
}

function layoutEntry(
  entry: Heading & { pageNumber: number },
  { body, palette, measureText }: LayoutContext,
): Block {
  const { pageNumber, level } = entry;
  const style = ENTRY_STYLES[level];
  const color = level === 'chapter' ? palette.accent : PRINT_COLORS.text;
  const format = { x: body.x, width: body.width, style, color };
  const title = truncateText(
    entry.title,
    { style, width: body.width - PAGE_NUMBER_WIDTH },
    measureText,
  );
  const leaderStart = measureText(title, style) + LEADER_GAP;
  const leaderEnd =
    body.width - measureText(`${pageNumber}`, style) - LEADER_GAP;
  const height = style.lineHeight;
  const line: Block = {
    height,
    elements: [
      ...layoutLine(title, format, measureText).elements,
      ...layoutLine(`${pageNumber}`, { ...format, align: 'right' }, measureText)
        .elements,
      {
        kind: 'path',
        path: `M${leaderStart} 0H${leaderEnd}`,
        x: body.x,
        y: getBaseline(style),
        scale: 1,
        stroke: PRINT_COLORS.rule,
        strokeWidth: 0.4,
      },
      { kind: 'link', x: body.x, y: 0, width: body.width, height, pageNumber },
    ],
  };
  return stackBlocks([createSpacer(getEntryHeight(entry) - height), line]);
}
