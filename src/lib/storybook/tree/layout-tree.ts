import { compact } from 'es-toolkit';
import type { FamilyGraph } from '@/domain/family/graph';
import { formatFamilySize } from '@/domain/family/person-text';
import type { Steps } from '@/domain/steps';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import {
  stackBlocks,
  moveElements,
  type Block,
  type Heading,
} from '../layout/page';
import {
  addCaption,
  CAPTION_HEIGHT,
  layoutBranch,
  type SizedBranch,
} from './branch-block';
import type { FamilyContext } from './avatar';
import { packShelves, type PackedPage } from './pack-shelves';
import { PersonNodes } from './person-nodes';
import { KEY_GAP, layoutSectionKey, layoutSectionTitle } from './section-title';
import { splitBranches, type Branch } from './split-branches';

export const TREE_HEADING: Heading = {
  id: 'family-tree',
  title: 'Family tree',
  level: 'chapter',
};

/** A family that fits one page is set at the first of these scales that keeps it there. */
const ENLARGED_SCALES = [1.4, 1.25, 1.1];
const MAX_ENLARGED_PERSON_COUNT = 30;
/** The space below each page's branches, for a key of up to two lines. */
const KEY_HEIGHT = KEY_GAP + 2 * TEXT_STYLES.treeKey.lineHeight;

interface Tree {
  /** The contents of each page. All but the last are as high as a page. */
  blocks: Block[];
  /** Ascending. */
  pageNumbersByPersonId: Map<string, number[]>;
}

/** Prints everyone: self's branch first, then the other branches. */
export function* layoutTree(
  graph: FamilyGraph,
  firstPageNumber: number,
  context: FamilyContext,
): Steps<Tree> {
  const { width, height } = context.contentSize;
  const title = layoutSectionTitle(
    TREE_HEADING.title,
    { subtitle: formatFamilySize(graph), align: 'center' },
    context,
  );
  const { personNodes, branches } = yield* splitTree(graph, title, context);
  const packedPages = packShelves(
    branches.map((branch, index): SizedBranch =>
      index === 0
        ? { ...branch, ...branch.layout, caption: null }
        : addCaption(branch, context),
    ),
    { width, height: height - KEY_HEIGHT },
    title.height,
  );
  const pageNumbersByPersonId = indexPeople(packedPages, firstPageNumber);

  const blocks = [];
  for (const [index, page] of packedPages.entries()) {
    const getReference = (personId: string): number | undefined =>
      findNextPage(
        pageNumbersByPersonId.get(personId),
        firstPageNumber + index,
      );
    const elements = page.items.flatMap(({ item, x, y }) =>
      moveElements(
        layoutBranch(item, personNodes, getReference, context).elements,
        { x, y },
      ),
    );
    const hasReferences = elements.some(({ kind }) => kind === 'link');
    if (index === 0) elements.unshift(...title.elements);
    const key = layoutKey(page, hasReferences, context);
    const isLast = index === packedPages.length - 1;
    const keyTop = isLast ? page.height : height - key.height;
    blocks.push(stackBlocks([{ elements, height: keyTop }, key]));
    yield;
  }
  return { blocks, pageNumbersByPersonId };
}

function* splitTree(
  graph: FamilyGraph,
  title: Block,
  context: FamilyContext,
): Steps<{ personNodes: PersonNodes; branches: Branch[] }> {
  const { width, height } = context.contentSize;
  const getMaxHeight = (isFirstBranch: boolean): number =>
    height - KEY_HEIGHT - (isFirstBranch ? title.height : CAPTION_HEIGHT);
  const splitWith = (personNodes: PersonNodes): Steps<Branch[]> =>
    splitBranches(graph, {
      getLayoutOptions: people => personNodes.getLayoutOptions(people),
      maxWidth: width,
      getMaxHeight,
    });
  const isSmall = graph.nodes.length <= MAX_ENLARGED_PERSON_COUNT;
  for (const scale of isSmall ? ENLARGED_SCALES : []) {
    const personNodes = new PersonNodes(scale, context);
    const branches = yield* splitWith(personNodes);
    const isWhole =
      branches.length === 1 &&
      branches.every(({ layout }) => layout.height <= getMaxHeight(true));
    if (isWhole) {
      return { personNodes, branches };
    }
  }
  const personNodes = new PersonNodes(1, context);
  return { personNodes, branches: yield* splitWith(personNodes) };
}

/** Maps the id of each person to the numbers of the pages that show them. */
function indexPeople(
  pages: PackedPage<SizedBranch>[],
  firstPageNumber: number,
): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const [pageIndex, { items }] of pages.entries()) {
    for (const { person } of items.flatMap(({ item }) => item.layout.nodes)) {
      index.set(person.id, [
        ...(index.get(person.id) ?? []),
        firstPageNumber + pageIndex,
      ]);
    }
  }
  return index;
}

/** Following the references visits each page that shows a person, in a cycle. */
function findNextPage(
  pageNumbers: number[] = [],
  currentPageNumber: number,
): number | undefined {
  return (
    pageNumbers.find(other => other > currentPageNumber) ??
    pageNumbers.find(other => other < currentPageNumber)
  );
}

/** Explains only the marks that `page` uses. */
function layoutKey(
  page: PackedPage<SizedBranch>,
  hasReferences: boolean,
  context: FamilyContext,
): Block {
  const qualifiers = new Set(
    page.items
      .flatMap(({ item }) => item.layout.connectors)
      .flatMap(connector => connector.qualifiers),
  );
  const sentences = compact([
    qualifiers.has('married') && 'A double line is a marriage.',
    (qualifiers.has('adoptive') || qualifiers.has('former')) &&
      'A dashed line is an adoption or a former partner.',
    hasReferences &&
      'A page number shows where that person’s family continues.',
  ]);
  return layoutSectionKey(sentences.join(' '), context);
}
