import { joinDetails } from '@/domain/text';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import type { BookChapter } from '../book-content';
import { layoutLogo } from './ornaments';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import { layoutParagraph } from './text';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export function layoutChapterOpener(
  chapter: BookChapter,
  chapterNumber: number,
  { pageSize, body, palette, measureText }: LayoutContext,
): Page {
  const column = { x: body.x + 10, width: body.width - 10 };
  const momentCount = chapter.moments.length;
  const subtitle = joinDetails([
    chapter.ageRange,
    `${spellNumber(momentCount)} ${momentCount === 1 ? 'moment' : 'moments'}`,
  ]);
  const text = stackBlocks([
    layoutParagraph(
      `Chapter ${spellNumber(chapterNumber)}`.toUpperCase(),
      { ...column, style: TEXT_STYLES.chapterLabel, color: palette.accent },
      measureText,
    ),
    createSpacer(14),
    layoutParagraph(
      chapter.title,
      { ...column, style: TEXT_STYLES.chapterTitle, color: PRINT_COLORS.text },
      measureText,
    ),
    layoutParagraph(
      subtitle.charAt(0).toUpperCase() + subtitle.slice(1),
      {
        ...column,
        style: TEXT_STYLES.chapterSubtitle,
        color: PRINT_COLORS.mutedText,
      },
      measureText,
    ),
  ]);
  const rings = layoutLogo(pageSize.width * 0.8, 560, palette.tint, 0.3);
  return {
    size: pageSize,
    elements: [
      ...moveDown(rings, pageSize.height - 410),
      ...moveDown(text, pageSize.height * 0.28),
    ],
    headings: [toChapterHeading(chapter)],
    hasFooter: false,
  };
}

export function toChapterHeading({ title }: BookChapter): Heading {
  return { id: title, title, level: 'chapter' };
}

function spellNumber(value: number): string {
  return NUMBER_WORDS[value - 1] ?? String(value);
}
