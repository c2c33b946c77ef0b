import type { FamilyGraph } from '@/domain/family/graph';
import type { Person } from '@/domain/person';
import type { Steps } from '@/domain/steps';
import { layoutTreePages, TREE_HEADING } from '../tree/tree-pages';
import type { BookPhoto, Heading, LayoutContext, Page } from './page';
import {
  layoutPeoplePages,
  listDescribedPeople,
  PEOPLE_HEADING,
} from './people-pages';

export interface FamilySection {
  /** Holds no friend. */
  graph: FamilyGraph;
  portraitsByPersonId: Map<string, BookPhoto>;
  /** False in every volume but the last. Such a volume has only the index of people. */
  includesTree: boolean;
  /** The relatives and friends who are in a moment of this volume, except the storyteller. */
  taggedPeople: Person[];
}

export interface FamilyPageNumbers {
  firstPageNumber: number;
  /** Ascending and distinct, for each of `taggedPeople`. */
  pageNumbersByPersonId: Map<string, number[]>;
}

/** Lists the headings that `layoutFamilySection` sets. The contents need them before any page exists. */
export function listFamilyHeadings({
  graph,
  includesTree,
}: FamilySection): Heading[] {
  if (!includesTree) return [];
  return [
    ...(graph.nodes.length > 0 ? [TREE_HEADING] : []),
    ...(listDescribedPeople(graph).length > 0 ? [PEOPLE_HEADING] : []),
  ];
}

export function* layoutFamilySection(
  { graph, includesTree }: FamilySection,
  { firstPageNumber }: FamilyPageNumbers,
  context: LayoutContext,
): Steps<Page[]> {
  if (!includesTree) return [];
  return [
    ...(yield* layoutTreePages(graph, firstPageNumber, context)),
    ...(yield* layoutPeoplePages(graph, context)),
  ];
}
