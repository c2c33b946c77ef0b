import {
  formatLifeEvents,
  formatOtherNames,
} from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { joinDetails } from '@/domain/text';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import { layoutLineGroups } from '../layout/line-groups';
import { layoutRule } from '../layout/ornaments';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type Heading,
} from '../layout/page';
import type { FlowItem } from '../layout/page-flow';
import { layoutParagraph, type TextFormat } from '../layout/text';
import { formatPageNumbers } from './index-entries';
import { layoutAvatar, type FamilyContext } from './avatar';

export const PEOPLE_HEADING: Heading = {
  id: 'people',
  title: 'The people in this book',
  level: 'chapter',
};

const AVATAR_SIZE = 34;
const COLUMN_GAP = 11;
const TEXT_X = AVATAR_SIZE + COLUMN_GAP;
const ROW_PADDING = 7;
const NOTE_GAP = 3;
/** Page numbers that need more of the width than this go below the details. */
const NUMBERS_WIDTH_FRACTION = 0.3;

interface IndexEntry {
  person: Person;
  relationLabel: string | null;
  /** Ascending and distinct. */
  pageNumbers: number[];
}

/** Explains the page numbers. */
export function getIndexKey(includesTree: boolean): string {
  const key = 'Beside each name are the pages of the moments they shared.';
  return includesTree
    ? `${key} A relative’s last number is their page in the tree.`
    : key;
}

/** A page break may fall between two of the items. The name stays with the first lines below it. */
export function layoutIndexEntry(
  entry: IndexEntry,
  context: FamilyContext,
): FlowItem[] {
  const { contentSize, measureText } = context;
  const { indexNote, indexNumbers } = TEXT_STYLES;
  const numbers = formatPageNumbers(entry.pageNumbers);
  const isBeside =
    measureText(numbers, indexNumbers) <=
    contentSize.width * NUMBERS_WIDTH_FRACTION;
  const column = {
    x: TEXT_X,
    width: contentSize.width - TEXT_X,
    color: PRINT_COLORS.text,
  };
  const sections = [
    { text: entry.person.note, style: indexNote },
    { text: isBeside ? '' : `Pages ${numbers}`, style: indexNumbers },
  ];
  const [opening = createSpacer(0), ...rest] = sections
    .filter(({ text }) => text.trim() !== '')
    .flatMap(({ text, style }) =>
      layoutLineGroups(text, { ...column, style }, measureText).map(
        (group, index) =>
          stackBlocks([createSpacer(index === 0 ? NOTE_GAP : 0), group]),
      ),
    );
  const head = stackBlocks([
    { height: ROW_PADDING, elements: [layoutRule(contentSize.width)] },
    layoutRow(entry, isBeside ? numbers : '', context),
    opening,
  ]);
  return [
    { ...head, gapAbove: ROW_PADDING },
    ...rest.map(group => ({ ...group, gapAbove: 0 })),
  ];
}

/** Centers the avatar, the name with its details, and `numbers` on one another. */
function layoutRow(
  { person, relationLabel }: IndexEntry,
  numbers: string,
  context: FamilyContext,
): Block {
  const { contentSize, palette, measureText } = context;
  const { indexName, indexDetail, indexNumbers } = TEXT_STYLES;
  const layoutText = (
    text: string,
    style: TextStyle,
    format: Partial<TextFormat>,
  ): Block =>
    layoutParagraph(
      text,
      {
        x: TEXT_X,
        width: contentSize.width - TEXT_X,
        align: 'left',
        style,
        color: PRINT_COLORS.text,
        ...format,
      },
      measureText,
    );
  const width =
    contentSize.width -
    TEXT_X -
    COLUMN_GAP -
    measureText(numbers, indexNumbers);
  const details = stackBlocks([
    layoutText(person.name, indexName, { width }),
    layoutText(formatOtherNames(person), indexDetail, {
      width,
      color: palette.accent,
    }),
    layoutText(
      joinDetails([relationLabel, formatLifeEvents(person)]),
      indexDetail,
      { width, color: PRINT_COLORS.mutedText },
    ),
  ]);
  const frame = { x: 0, y: 0, size: AVATAR_SIZE };
  const columns = [
    { height: frame.size, elements: layoutAvatar(person, frame, context) },
    details,
    layoutText(numbers, indexNumbers, { align: 'right' }),
  ];
  const height = Math.max(AVATAR_SIZE, details.height);
  return {
    height,
    elements: columns.flatMap(column =>
      moveDown(column, (height - column.height) / 2),
    ),
  };
}
