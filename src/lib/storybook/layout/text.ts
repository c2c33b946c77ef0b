import { LineBreaker } from 'linebreak';
import type { TextStyle } from '@/theme/storybook-theme';
import { splitClusters } from '../fonts/characters';
import { stackBlocks, type Block, type MeasureText } from './page';

/** How and where a text is set. */
export interface TextFormat {
  style: TextStyle;
  color: string;
  x: number;
  width: number;
  align?: 'center' | 'right';
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/** Breaks one paragraph into lines by the Unicode line breaking algorithm. */
export function wrapText(
  text: string,
  { style, width }: Pick<TextFormat, 'style' | 'width'>,
  measureText: MeasureText,
): string[] {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  for (const { substring } of new LineBreaker(text.trim())) {
    const isTooWide = measureText(substring, style) > width;
    for (const part of isTooWide ? splitClusters(substring) : [substring]) {
      const partWidth = measureText(part, style);
      if (line !== '' && lineWidth + partWidth > width) {
        lines.push(line.trim());
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += partWidth;
    }
  }
  return [...lines, line.trim()].filter(Boolean);
}

/** Shortens `text` to one line, ending in an ellipsis when it is too wide. */
export function truncateText(
  text: string,
  { style, width }: Pick<TextFormat, 'style' | 'width'>,
  measureText: MeasureText,
): string {
  if (measureText(text, style) <= width) return text;
  const [firstLine = ''] = wrapText(
    text,
    { style, width: width - measureText('…', style) },
    measureText,
  );
  return `${firstLine}…`;
}

export function layoutLine(
  text: string,
  format: TextFormat,
  measureText: MeasureText,
): Block {
  const { style, color, align = 'left' } = format;
  const width = measureText(text, style);
  const height = style.lineHeight;
  const x = format.x + (format.width - width) * ALIGNMENT_FACTORS[align];
  return {
    height,
    elements: [{ kind: 'text', text, style, color, x, y: 0, width, height }],
  };
}

export function layoutParagraph(
  text: string,
  format: TextFormat,
  measureText: MeasureText,
): Block {
  return stackBlocks(
    wrapText(text, format, measureText).map(line =>
      layoutLine(line, format, measureText),
    ),
  );
}
