// The pages before the contents and after the family section.
import { range } from 'es-toolkit';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import type { BookContent, BookCover } from '../book-content';
import { layoutDivider, layoutLogo, layoutRule } from './ornaments';
import {
  createPage,
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type LayoutContext,
  type Page,
  type PageElement,
} from './page';
import { layoutBalancedParagraph, layoutParagraph } from './text';
import { layoutTitleBlock } from './title-block';

/** Text at this fraction of the spare height looks centered. */
const OPTICAL_CENTER = 0.36;
const DEDICATION_WIDTH_FRACTION = 0.8;
const NOTES_TITLE = 'What do you remember?';
const NOTES_TEXT =
  'There is always more to tell. If these pages brought something back, a name, a place or a day that was left out, write it here for whoever opens this book next.';
const NOTES_LINE_HEIGHT = 30;

/** Sets the first page of a print shop's interior. */
export function layoutTitlePage(
  cover: BookCover,
  context: LayoutContext,
): Page {
  const { contentSize, palette, measureText } = context;
  const { width, height } = contentSize;
  const content = stackBlocks([
    layoutLogo(width / 2, 56, palette.accent),
    createSpacer(30),
    layoutTitleBlock(
      cover,
      { x: 0, width },
      { titleColor: PRINT_COLORS.text, accentColor: palette.accent },
      measureText,
    ),
  ]);
  const top = (height - content.height) * OPTICAL_CENTER;
  return createUnnumberedPage(moveDown(content, top), 1, context);
}

/** Sets the dedication, above the colophon at the foot of the page. */
export function layoutDedicationPage(
  { dedication, colophon }: Pick<BookContent, 'dedication' | 'colophon'>,
  pageNumber: number,
  context: LayoutContext,
): Page {
  const { contentSize, palette, measureText } = context;
  const width = contentSize.width * DEDICATION_WIDTH_FRACTION;
  const column = {
    x: (contentSize.width - width) / 2,
    width,
    align: 'center',
  } as const;
  const footnote = layoutParagraph(
    colophon,
    { ...column, style: TEXT_STYLES.caption, color: PRINT_COLORS.mutedText },
    measureText,
  );
  const footnoteTop = contentSize.height - footnote.height;
  const layoutLines = (lines: string[], style: TextStyle): Block =>
    stackBlocks([
      ...lines.map(line =>
        layoutBalancedParagraph(
          line,
          { ...column, style, color: PRINT_COLORS.text },
          measureText,
        ),
      ),
      layoutDivider(contentSize.width / 2, 48, palette.accent, 1),
    ]);
  const lines = dedication.split('\n');
  const verse = layoutLines(lines, TEXT_STYLES.dedication);
  const content =
    verse.height <= footnoteTop
      ? verse
      : layoutLines([lines.join(' ')], TEXT_STYLES.note);
  return createUnnumberedPage(
    [
      ...moveDown(content, (footnoteTop - content.height) * OPTICAL_CENTER),
      ...moveDown(footnote, footnoteTop),
    ],
    pageNumber,
    context,
  );
}

/** Sets a ruled page for readers to write on. It makes an odd page count even. */
export function layoutNotesPage(
  pageNumber: number,
  context: LayoutContext,
): Page {
  const { contentSize, measureText } = context;
  const column = { x: 0, width: contentSize.width };
  const head = stackBlocks([
    layoutParagraph(
      NOTES_TITLE,
      { ...column, style: TEXT_STYLES.momentTitle, color: PRINT_COLORS.text },
      measureText,
    ),
    createSpacer(4),
    layoutParagraph(
      NOTES_TEXT,
      { ...column, style: TEXT_STYLES.note, color: PRINT_COLORS.mutedText },
      measureText,
    ),
  ]);
  const rules = range(
    Math.ceil(head.height) + 1.5 * NOTES_LINE_HEIGHT,
    contentSize.height - 1,
    NOTES_LINE_HEIGHT,
  ).map(y => ({ ...layoutRule(column.width), y }));
  return createPage(
    { elements: [...head.elements, ...rules], headings: [] },
    pageNumber,
    context,
  );
}

function createUnnumberedPage(
  elements: PageElement[],
  pageNumber: number,
  context: LayoutContext,
): Page {
  const page = createPage({ elements, headings: [] }, pageNumber, context);
  return { ...page, hasFooter: false };
}
