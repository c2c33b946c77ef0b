import { groupBy } from 'es-toolkit';
import { getYear } from '../dates';
import {
  listSiblings,
  type FamilyGraph,
  type FamilyNode,
} from '../family/graph';
import { getShortName } from '../family/person-text';
import type { Person } from '../person';

const RELATIVE_LISTS = [
  (node: FamilyNode) => node.parents,
  (node: FamilyNode) => node.partners,
  (node: FamilyNode) => node.children,
  listSiblings,
];

/**
 * Finds the people of a file who are already in the story: the chosen self, those
 * of an earlier import, those with the same name and year of birth, and then
 * their relatives who have the same first name.
 */
export function matchPeople(
  fileGraph: FamilyGraph,
  storyGraph: FamilyGraph,
): Map<FamilyNode, FamilyNode> {
  const matches = new Map<FamilyNode, FamilyNode>();
  const matchedStoryNodes = new Set<FamilyNode>();

  /** Pairs two people when each is the only unmatched one with their key. */
  function matchByKey(
    fileNodes: FamilyNode[],
    storyNodes: FamilyNode[],
    getKey: (person: Person) => string | null,
  ): void {
    const groupByKey = (
      nodes: FamilyNode[],
    ): Record<string, FamilyNode[] | undefined> =>
      groupBy(nodes, ({ person }) => `key:${getKey(person) ?? ''}`);
    const storyGroups = groupByKey(
      storyNodes.filter(node => !matchedStoryNodes.has(node)),
    );
    for (const [key, group = []] of Object.entries(
      groupByKey(fileNodes.filter(node => !matches.has(node))),
    )) {
      const [fileNode] = group;
      const [storyNode, ...others] = storyGroups[key] ?? [];
      if (
        !fileNode ||
        !storyNode ||
        group.length > 1 ||
        others.length > 0 ||
        getKey(fileNode.person) === null
      )
        continue;
      matches.set(fileNode, storyNode);
      matchedStoryNodes.add(storyNode);
    }
  }

  matchByKey(fileGraph.nodes, storyGraph.nodes, ({ isSelf }) =>
    isSelf ? 'self' : null,
  );
  matchByKey(fileGraph.nodes, storyGraph.nodes, ({ importId }) => importId);
  matchByKey(fileGraph.nodes, storyGraph.nodes, getNameAndYear);
  // A Map's iterator also visits the entries that are added while it runs.
  for (const [fileNode, storyNode] of matches) {
    for (const listRelatives of RELATIVE_LISTS) {
      matchByKey(
        listRelatives(fileNode),
        listRelatives(storyNode),
        getFullName,
      );
      matchByKey(
        listRelatives(fileNode),
        listRelatives(storyNode),
        getFirstName,
      );
    }
    // A real parent fills in an "Unknown parent".
    const placeholders = storyNode.parents.filter(
      ({ person }) => person.isPlaceholder,
    );
    for (const parent of fileNode.parents)
      matchByKey([parent], placeholders, () => 'parent');
  }
  return matches;
}

function getFullName({ name }: Person): string {
  return name.toLowerCase();
}

function getFirstName(person: Person): string {
  return getShortName(person).toLowerCase();
}

function getNameAndYear(person: Person): string | null {
  return person.birth && `${getFullName(person)} ${getYear(person.birth.date)}`;
}
