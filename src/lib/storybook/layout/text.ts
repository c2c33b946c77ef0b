import { LineBreaker } from 'linebreak';
import type { TextStyle } from '@/theme/storybook-theme';
import { splitClusters } from '../fonts/characters';
import { getStartSide, markDirection } from '../fonts/direction';
import { splitThaiWords } from '../fonts/thai-words';
import { stackBlocks, type Block, type MeasureText } from './page';

/** How and where a text is set. */
export interface TextFormat {
  style: TextStyle;
  color: string;
  x: number;
  width: number;
  /** Without it, a line is aligned with the side that it is read from. */
  align?: keyof typeof ALIGNMENT_FACTORS;
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const BALANCE_STEP = 16;
const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;
const THAI_PATTERN = /[\u0E01-\u0E4E]/;

/** Breaks one paragraph into lines by the Unicode line breaking algorithm. */
export function wrapText(
  text: string,
  { style, width }: Pick<TextFormat, 'style' | 'width'>,
  measureText: MeasureText,
  firstLineIndent = 0,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = firstLineIndent;
  const addPart = (part: string, partWidth: number): void => {
    if (line !== '' && lineWidth + partWidth > width) {
      lines.push(line.trim());
      line = '';
      lineWidth = 0;
    }
    line += part;
    lineWidth += partWidth;
  };
  for (const word of splitAtBreaks(text.trim())) {
    const wordWidth = measureText(word, style);
    if (wordWidth <= width - firstLineIndent) {
      addPart(word, wordWidth);
    } else {
      for (const cluster of splitClusters(word)) {
        addPart(cluster, measureText(cluster, style));
      }
    }
  }
  return markDirection([...lines, line.trim()].filter(Boolean), text);
}

/** Returns the parts between which a line may break. LineBreaker's own iterator takes several times as long. */
export function splitAtBreaks(text: string): string[] {
  const breaker = new LineBreaker(text);
  const words = [];
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (isInsideKoreanWord(text, next.position)) continue;
    words.push(text.slice(start, next.position));
    start = next.position;
  }
  return THAI_PATTERN.test(text) ? words.flatMap(splitThaiWords) : words;
}

/** UAX #14 allows a break before each Hangul syllable, but Korean is set with whole words. */
function isInsideKoreanWord(text: string, index: number): boolean {
  return (
    HANGUL_PATTERN.test(text.charAt(index)) && /\S/.test(text.charAt(index - 1))
  );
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
  const { style, color, align = getStartSide(text) } = format;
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

/** Narrows the lines as far as their count allows, so that no word is left alone on the last. */
export function layoutBalancedParagraph(
  text: string,
  format: TextFormat,
  measureText: MeasureText,
): Block {
  const { style, width } = format;
  const wrapAt = (lineWidth: number): string[] =>
    wrapText(text, { style, width: lineWidth }, measureText);
  const minWidth = Math.max(
    width / 2,
    ...splitAtBreaks(text).map(word => measureText(word, style)),
  );
  let lines = wrapAt(width);
  for (let trial = width; trial > minWidth; trial -= BALANCE_STEP) {
    const narrowerLines = wrapAt(trial);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return stackBlocks(lines.map(line => layoutLine(line, format, measureText)));
}
