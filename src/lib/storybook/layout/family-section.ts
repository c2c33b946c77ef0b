import { compact } from 'es-toolkit';
import type { FamilyGraph } from '@/domain/family/graph';
import { computeKinships } from '@/domain/family/kinship';
import type { Person } from '@/domain/person';
import type { Steps } from '@/domain/steps';
import {
  getRelationLabel,
  listTreePeople,
  sortBySurname,
} from '../tree/index-entries';
import { findFan, layoutFan } from '../tree/layout-fan';
import { layoutTree, TREE_HEADING } from '../tree/layout-tree';
import type { FamilyContext } from '../tree/avatar';
import {
  getIndexKey,
  layoutIndexEntry,
  PEOPLE_HEADING,
} from '../tree/people-index';
import { layoutSectionTitle } from '../tree/section-title';
import type { BookPhoto, Heading, LayoutContext, Page } from './page';
import { keepEndTogether, PageFlow } from './page-flow';

const SECTION_GAP = 30;

export interface FamilySection {
  /** Holds no friend. */
  graph: FamilyGraph;
  portraitsByPersonId: Map<string, BookPhoto>;
  /** False in every volume but the last. Such a volume has only the index of people. */
  includesTree: boolean;
  /** The relatives and friends who are in a moment of this volume, except the storyteller. */
  taggedPeople: Person[];
}

interface FamilyPageNumbers {
  firstPageNumber: number;
  /** Ascending and distinct, for each of `taggedPeople`. */
  pageNumbersByPersonId: Map<string, number[]>;
}

/** Lists the headings that `layoutFamilySection` sets. The contents need them before any page exists. */
export function listFamilyHeadings(section: FamilySection): Heading[] {
  return compact([
    hasTree(section) && TREE_HEADING,
    hasTree(section) && findFan(section.graph)?.heading,
    listIndexedPeople(section).length > 0 && PEOPLE_HEADING,
  ]);
}

/** Sets the tree, the ancestors' fan and the index of people. */
export function* layoutFamilySection(
  section: FamilySection,
  { firstPageNumber, pageNumbersByPersonId }: FamilyPageNumbers,
  layoutContext: LayoutContext,
): Steps<Page[]> {
  const { graph, portraitsByPersonId } = section;
  const context = { ...layoutContext, portraitsByPersonId };
  const flow = new PageFlow(firstPageNumber, context);
  const tree = hasTree(section)
    ? yield* layoutTree(graph, firstPageNumber, context)
    : null;
  for (const [index, block] of tree?.blocks.entries() ?? []) {
    const heading = index === 0 ? TREE_HEADING : undefined;
    flow.addItems([{ ...block, gapAbove: 0, heading }]);
    yield;
  }
  const fan = tree && findFan(graph);
  if (fan) {
    const block = layoutFan(fan, flow.freeHeight - SECTION_GAP, context);
    flow.addItems([{ ...block, gapAbove: SECTION_GAP, heading: fan.heading }]);
  }

  const listPageNumbers = ({ id }: Person): number[] => [
    ...(pageNumbersByPersonId.get(id) ?? []),
    ...(tree?.pageNumbersByPersonId.get(id)?.slice(0, 1) ?? []),
  ];
  yield* addIndex(flow, section, listPageNumbers, context);
  return flow.finishPages();
}

/** A storyteller without a relative has no tree. */
function hasTree({ graph, includesTree }: FamilySection): boolean {
  return includesTree && graph.nodes.length > 1;
}

function listIndexedPeople(section: FamilySection): Person[] {
  const { graph, taggedPeople } = section;
  return hasTree(section)
    ? [...taggedPeople, ...listTreePeople(graph)]
    : taggedPeople;
}

function* addIndex(
  flow: PageFlow,
  section: FamilySection,
  listPageNumbers: (person: Person) => number[],
  context: FamilyContext,
): Steps {
  const people = sortBySurname(listIndexedPeople(section));
  if (people.length === 0) return;
  const kinships = computeKinships(section.graph);
  flow.addItems([
    {
      ...layoutSectionTitle(
        PEOPLE_HEADING.title,
        { subtitle: getIndexKey(hasTree(section)) },
        context,
      ),
      gapAbove: SECTION_GAP,
      maxGapBelow: 0,
      keepsWithNext: true,
      heading: PEOPLE_HEADING,
    },
  ]);
  const items = [];
  for (const person of people) {
    const relationLabel = getRelationLabel(person, kinships);
    const pageNumbers = listPageNumbers(person);
    items.push(
      ...layoutIndexEntry({ person, relationLabel, pageNumbers }, context),
    );
    yield;
  }
  for (const item of keepEndTogether(items)) {
    flow.addItems([item]);
    yield;
  }
}
