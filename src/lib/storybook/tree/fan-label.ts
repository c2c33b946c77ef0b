import { formatLifespan, getInitial } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  scaleStyle,
  stackBlocks,
  type MeasureText,
  type TextElement,
} from '../layout/page';
import {
  layoutLine,
  truncateText,
  wrapText,
  type TextFormat,
} from '../layout/text';
import { getInscribedWidth, getPolarPoint, type Wedge } from './fan-wedges';

const MAX_NAME_LINE_COUNT = 2;
const PADDING = 2;

/** Sets a name and lifespan across `wedge`, relative to the fan's center. `scale` is at least 1. */
export function layoutFanLabel(
  person: Person,
  wedge: Wedge,
  scale: number,
  measureText: MeasureText,
): TextElement[] {
  const nameStyle = scaleStyle(TEXT_STYLES.treeName, scale);
  const detailStyle = scaleStyle(TEXT_STYLES.treeDetail, scale);
  const maxHeight =
    MAX_NAME_LINE_COUNT * nameStyle.lineHeight + detailStyle.lineHeight;
  const width = getInscribedWidth(wedge, maxHeight) - 2 * PADDING;
  const column = { x: -width / 2, width, align: 'center' } as const;
  const nameFormat = { ...column, style: nameStyle, color: PRINT_COLORS.text };
  const detailFormat = {
    ...column,
    style: detailStyle,
    color: PRINT_COLORS.mutedText,
  };
  const lifespan = formatLifespan(person, 'c.');
  const label = stackBlocks([
    ...fitName(person, nameFormat, measureText).map(line =>
      layoutLine(line, nameFormat, measureText),
    ),
    ...(lifespan && measureText(lifespan, detailStyle) <= width
      ? [layoutLine(lifespan, detailFormat, measureText)]
      : []),
  ]);

  const rotation = (wedge.startAngle + wedge.endAngle) / 2;
  const topRadius = (wedge.innerRadius + wedge.outerRadius + label.height) / 2;
  return label.elements
    .filter(element => element.kind === 'text')
    .map(line => {
      const radius = topRadius - line.y - line.height / 2;
      const center = getPolarPoint(radius, rotation);
      const x = center.x - line.width / 2;
      return { ...line, x, y: center.y - line.height / 2, rotation };
    });
}

/** A name that does not fit keeps only its first and last words. The tree prints it in full. */
function fitName(
  person: Person,
  format: TextFormat,
  measureText: MeasureText,
): string[] {
  const fits = (text: string): boolean =>
    measureText(`${text} `, format.style) <= format.width;
  const lines = wrapText(person.name, format, measureText);
  const words = person.name.split(/\s+/);
  if (lines.length <= MAX_NAME_LINE_COUNT && words.every(fits)) return lines;

  const [firstWord = '', ...otherWords] = words;
  const lastWord = otherWords.at(-1);
  const truncate = (text: string): string =>
    truncateText(text, format, measureText);
  if (lastWord === undefined) return [truncate(firstWord)];
  const firstLine = fits(firstWord) ? firstWord : `${getInitial(person)}.`;
  return [firstLine, truncate(lastWord)];
}
