import type { FamilyGraph } from '@/domain/family/graph';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import type { Rect, Size } from '@/domain/geometry';
import {
  moveDown,
  transformElements,
  type Heading,
  type LayoutContext,
  type Page,
  type PageElement,
} from '../layout/page';
import { layoutLine } from '../layout/text';
import type { Steps } from '@/domain/steps';
import {
  addCaption,
  CAPTION_HEIGHT,
  layoutBranch,
  type SizedBranch,
} from './branch-block';
import { packShelves, type Packing } from './pack-shelves';
import { measureLongestWord, PersonNodes } from './person-nodes';
import { splitBranches } from './split-branches';

export const TREE_HEADING: Heading = {
  id: 'family-tree',
  title: 'Family tree',
  level: 'chapter',
};

const MARGINS = { side: 36, title: 36, top: 76, bottom: 54 };
const MAX_SCALE = 1.6;
const LEGEND = 'A page number shows where that person’s family continues.';

/** Prints everyone: self's branch on the first page, then the other branches. */
export function* layoutTreePages(
  graph: FamilyGraph,
  firstPageNumber: number,
  context: LayoutContext,
): Steps<Page[]> {
  const people = graph.nodes.map(({ person }) => person);
  const personNodes = new PersonNodes(
    yield* measureLongestWord(people, context),
    context,
  );
  const packings = yield* packBranches(graph, personNodes, context.pageSize);
  const pageNumbersByPerson = indexPeople(packings, firstPageNumber);

  const pages = [];
  for (const [index, packing] of packings.entries()) {
    const pageNumber = firstPageNumber + index;
    // Following the references visits each page that shows the person, in a cycle.
    const getReference = (personId: string): number | undefined => {
      const others = pageNumbersByPerson
        .get(personId)
        ?.filter(other => other !== pageNumber);
      return others?.find(other => other > pageNumber) ?? others?.[0];
    };
    const { size, area, scale } = fitToPage(packing, context.pageSize);
    const left = area.x + (area.width - packing.width * scale) / 2;
    const top = area.y + (area.height - packing.height * scale) * 0.4;
    const elements = packing.items.flatMap(({ item, x, y }) =>
      transformElements(
        layoutBranch(item, personNodes, getReference, context),
        {
          x: left + x * scale,
          y: top + y * scale,
          scale,
        },
      ),
    );
    const hasReferences = elements.some(({ kind }) => kind === 'link');
    pages.push({
      size,
      elements: [...layoutHeader(size, hasReferences, context), ...elements],
      headings: index === 0 ? [TREE_HEADING] : [],
      hasFooter: true,
    });
    yield;
  }
  return pages;
}

function* packBranches(
  graph: FamilyGraph,
  personNodes: PersonNodes,
  paperSize: Size,
): Steps<Packing<SizedBranch>[]> {
  const area = getTreeArea(toLandscape(paperSize));
  const [first, ...others] = yield* splitBranches(graph, {
    getLayoutOptions: people => personNodes.getLayoutOptions(people),
    canFit: (layout, isFirstBranch) =>
      isFirstBranch
        ? fitToPage(layout, paperSize).scale >= 1
        : layout.width <= area.width &&
          layout.height + CAPTION_HEIGHT <= area.height,
  });
  if (!first) return [];
  const { width, height } = first.layout;
  return [
    ...packShelves([{ ...first, width, height, caption: null }], area),
    ...packShelves(others.map(addCaption), area),
  ];
}

/** Maps the id of each person to the numbers of the pages that show them. */
function indexPeople(
  packings: Packing<SizedBranch>[],
  firstPageNumber: number,
): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const [pageIndex, { items }] of packings.entries()) {
    for (const { person } of items.flatMap(({ item }) => item.layout.nodes)) {
      index.set(person.id, [
        ...(index.get(person.id) ?? []),
        firstPageNumber + pageIndex,
      ]);
    }
  }
  return index;
}

/** Turns the page to landscape only when that lets `content` be larger. */
function fitToPage(
  content: Size,
  paperSize: Size,
): { size: Size; area: Rect; scale: number } {
  const fitTo = (size: Size): ReturnType<typeof fitToPage> => {
    const area = getTreeArea(size);
    const scale = Math.min(
      area.width / content.width,
      area.height / content.height,
      MAX_SCALE,
    );
    return { size, area, scale };
  };
  const portrait = fitTo(paperSize);
  const landscape = fitTo(toLandscape(paperSize));
  return landscape.scale > portrait.scale ? landscape : portrait;
}

function toLandscape({ width, height }: Size): Size {
  return { width: height, height: width };
}

function getTreeArea({ width, height }: Size): Rect {
  return {
    x: MARGINS.side,
    y: MARGINS.top,
    width: width - 2 * MARGINS.side,
    height: height - MARGINS.top - MARGINS.bottom,
  };
}

function layoutHeader(
  size: Size,
  hasLegend: boolean,
  { body, measureText }: LayoutContext,
): PageElement[] {
  const column = { x: body.x, width: size.width - 2 * body.x };
  const title = layoutLine(
    TREE_HEADING.title,
    { ...column, style: TEXT_STYLES.treeTitle, color: PRINT_COLORS.text },
    measureText,
  );
  const legend = layoutLine(
    LEGEND,
    {
      ...column,
      style: TEXT_STYLES.treeCaption,
      color: PRINT_COLORS.mutedText,
      align: 'right',
    },
    measureText,
  );
  return [
    ...moveDown(title, MARGINS.title),
    ...(hasLegend ? moveDown(legend, MARGINS.title + 11) : []),
  ];
}
