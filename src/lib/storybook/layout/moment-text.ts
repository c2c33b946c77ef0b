import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import {
  formatLabel,
  type BookMoment,
  type Recollection,
} from '../book-moments';
import { getStartSide } from '../fonts/direction';
import { layoutLineGroups } from './line-groups';
import {
  createSpacer,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
} from './page';
import type { FlowItem } from './page-flow';
import { layoutParagraph, type TextFormat } from './text';

export const MOMENT_GAP = 32;
const BODY_GAP = 7;
const RECOLLECTION_GAP = 14;
const RECOLLECTION_INDENT = 14;
const RULE_WIDTH = 1;
/** A longer text would be tiring to read in italics. */
const MAX_ITALIC_LENGTH = 500;

type Column = Pick<TextFormat, 'x' | 'width'>;

export interface MomentText {
  /** The date, the place, the title and who was there. */
  head: FlowItem[];
  /** The storyteller's words, then each other narrator's. */
  body: FlowItem[];
}

export function toMomentHeading({ id, title }: BookMoment): Heading {
  return { id, title, level: 'moment' };
}

export function layoutMomentText(
  moment: BookMoment,
  column: Column,
  titleStyle: TextStyle,
  context: LayoutContext,
): MomentText {
  const { palette, measureText } = context;
  const { text: color, mutedText } = PRINT_COLORS;
  const align = getStartSide(moment.title);
  const title = stackBlocks([
    layoutParagraph(
      formatLabel(moment),
      { ...column, align, style: TEXT_STYLES.label, color: palette.accent },
      measureText,
    ),
    createSpacer(2),
    layoutParagraph(
      moment.title,
      { ...column, style: titleStyle, color },
      measureText,
    ),
  ]);
  const peopleItems = layoutFlowText(
    moment.peopleText,
    { ...column, align, style: TEXT_STYLES.note, color: mutedText },
    1,
    context,
  );
  const body = [
    ...layoutFlowText(
      moment.text,
      { ...column, style: TEXT_STYLES.body, color },
      BODY_GAP,
      context,
    ),
    ...moment.recollections.flatMap(recollection =>
      layoutRecollection(recollection, column, context),
    ),
  ];
  const head = [
    {
      ...title,
      gapAbove: MOMENT_GAP,
      isGapStretchable: true,
      heading: toMomentHeading(moment),
    },
    ...peopleItems,
  ];
  const lastIndex = head.length + body.length - 1;
  return {
    // A long list of names may run on to the next page.
    head: head.map((item, index) => ({
      ...item,
      keepsWithNext: index < Math.min(lastIndex, 2),
    })),
    body,
  };
}

/** Sets another narrator's words beside a rule, below their name. */
function layoutRecollection(
  { byline, text }: Recollection,
  { x, width }: Column,
  context: LayoutContext,
): FlowItem[] {
  const { highlight } = PRINT_COLORS;
  const align = getStartSide(text);
  const column = {
    x: align === 'left' ? x + RECOLLECTION_INDENT : x,
    width: width - RECOLLECTION_INDENT,
  };
  const style =
    text.length > MAX_ITALIC_LENGTH ? TEXT_STYLES.body : TEXT_STYLES.quotation;
  const label = layoutParagraph(
    byline,
    { ...column, align, style: TEXT_STYLES.label, color: highlight },
    context.measureText,
  );
  const addRule = (block: Block): Block => ({
    height: block.height,
    elements: [
      ...block.elements,
      {
        kind: 'box',
        x: align === 'left' ? x : x + width - RULE_WIDTH,
        y: 0,
        width: RULE_WIDTH,
        height: block.height,
        radius: 0,
        fill: highlight,
      },
    ],
  });
  const lineGroups = layoutLineGroups(
    text,
    { ...column, style, color: PRINT_COLORS.text },
    context.measureText,
  );
  return [
    { ...addRule(label), gapAbove: RECOLLECTION_GAP, keepsWithNext: true },
    ...lineGroups.map(group => ({ ...addRule(group), gapAbove: 0 })),
  ];
}

/** Turns the space above each paragraph into a gap, which the top of a page drops. */
export function layoutFlowText(
  text: string,
  format: TextFormat,
  gapAbove: number,
  { measureText }: LayoutContext,
): FlowItem[] {
  return layoutLineGroups(text, format, measureText).map((group, index) => {
    const top = group.elements[0]?.y ?? 0;
    if (top === 0) return { ...group, gapAbove: index === 0 ? gapAbove : 0 };
    return { ...stackBlocks([createSpacer(-top), group]), gapAbove: top };
  });
}
