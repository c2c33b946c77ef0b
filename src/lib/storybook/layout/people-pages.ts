import { compareByBirth, type FamilyGraph } from '@/domain/family/graph';
import {
  formatLifeEvents,
  formatOtherNames,
} from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import type { Steps } from '@/domain/steps';
import { layoutLineGroups } from './line-groups';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import { layoutParagraph, type TextFormat } from './text';

export const PEOPLE_HEADING: Heading = {
  id: 'people',
  title: 'Who’s who',
  level: 'chapter',
};

const ENTRY_GAP = 22;
const NOTE_GAP = 5;

/** Lists, eldest first, the people of whom more is known than the tree prints. */
export function listDescribedPeople({ nodes }: FamilyGraph): Person[] {
  return nodes
    .filter(
      ({ person }) =>
        person.note.trim() || person.birthPlace || formatOtherNames(person),
    )
    .sort(compareByBirth)
    .map(({ person }) => person);
}

/** Prints each described person's other names, life dates and note. */
export function* layoutPeoplePages(
  graph: FamilyGraph,
  context: LayoutContext,
): Steps<Page[]> {
  const { pageSize, body, measureText } = context;
  const people = listDescribedPeople(graph);
  if (people.length === 0) return [];
  const title = layoutParagraph(
    PEOPLE_HEADING.title,
    createFormat(TEXT_STYLES.pageTitle, PRINT_COLORS.text, context),
    measureText,
  );
  let page: Page = {
    size: pageSize,
    elements: moveDown(title, body.y),
    headings: [PEOPLE_HEADING],
    hasFooter: true,
  };
  let usedHeight = title.height;
  const pages = [page];
  for (const person of people) {
    usedHeight += ENTRY_GAP;
    for (const block of layoutEntry(person, context)) {
      if (usedHeight + block.height > body.height) {
        page = { ...page, elements: [], headings: [] };
        pages.push(page);
        usedHeight = 0;
      }
      page.elements.push(...moveDown(block, body.y + usedHeight));
      usedHeight += block.height;
    }
    yield;
  }
  return pages;
}

/** A page break may fall between two of the blocks. The name stays with the note's opening. */
function layoutEntry(person: Person, context: LayoutContext): Block[] {
  const { palette, measureText } = context;
  const layoutText = (text: string, style: TextStyle, color: string): Block =>
    layoutParagraph(text, createFormat(style, color, context), measureText);
  const [opening = createSpacer(0), ...rest] = layoutLineGroups(
    person.note,
    createFormat(TEXT_STYLES.body, PRINT_COLORS.text, context),
    measureText,
  );
  const head = stackBlocks([
    layoutText(person.name, TEXT_STYLES.asideTitle, PRINT_COLORS.text),
    layoutText(
      formatOtherNames(person),
      TEXT_STYLES.personDetail,
      palette.accent,
    ),
    layoutText(
      formatLifeEvents(person),
      TEXT_STYLES.personDetail,
      PRINT_COLORS.mutedText,
    ),
    createSpacer(NOTE_GAP),
    opening,
  ]);
  return [head, ...rest];
}

function createFormat(
  style: TextStyle,
  color: string,
  { body }: LayoutContext,
): TextFormat {
  return { x: body.x, width: body.width, style, color };
}
