import type { Steps } from '@/domain/steps';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import { isolateDirection } from '../fonts/direction';
import {
  moveDown,
  type LayoutContext,
  type Page,
  type PageElement,
} from './page';
import { getSafeArea, isRightPage } from './page-geometry';
import { layoutLine, truncateText } from './text';

/** From the bottom of the safe area. The footer then stays half an inch inside the trim. */
const FOOTER_GAP = 19;
const TITLE_FRACTION = 0.8;

/** Numbers `pages` from 1 at the outer edge. A left page names the book, and a right page its chapter. */
export function* addFooters(
  pages: Page[],
  bookTitle: string,
  context: LayoutContext,
): Steps<Page[]> {
  const numberedPages = [];
  let chapterTitle = bookTitle;
  for (const [index, page] of pages.entries()) {
    const pageNumber = index + 1;
    for (const { level, title } of page.headings) {
      if (level === 'chapter') chapterTitle = title;
    }
    const title = isRightPage(pageNumber) ? chapterTitle : bookTitle;
    const footer = page.hasFooter
      ? layoutFooter(pageNumber, title, context)
      : [];
    numberedPages.push({ ...page, elements: [...page.elements, ...footer] });
    yield;
  }
  return numberedPages;
}

function layoutFooter(
  pageNumber: number,
  title: string,
  { geometry, measureText }: LayoutContext,
): PageElement[] {
  const { x, y, width, height } = getSafeArea(geometry, pageNumber);
  const style = TEXT_STYLES.footer;
  const shortTitle = isolateDirection(
    truncateText(title, { style, width: width * TITLE_FRACTION }, measureText),
  );
  const isRight = isRightPage(pageNumber);
  const line = layoutLine(
    isRight ? `${shortTitle} · ${pageNumber}` : `${pageNumber} · ${shortTitle}`,
    {
      x,
      width,
      style,
      color: PRINT_COLORS.mutedText,
      align: isRight ? 'right' : 'left',
    },
    measureText,
  );
  return moveDown(line, y + height + FOOTER_GAP);
}
