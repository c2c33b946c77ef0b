import {
  buildFamilyGraph,
  type FamilyGraph,
  type FamilyNode,
} from '../../family/graph';
import {
  comparePeople,
  type IdentityTest,
  type MatchNode,
} from '../../family/matching/compare-people';
import { createNameIndex } from '../../family/matching/find-matches';
import { flatMapInSteps, type Steps } from '../../steps';
import { hashText, toUidKey } from './import-keys';
import type { ImportTarget } from './import-request';

/** Finds the unmatched people of a file who were once in the story. */
export function* findRemovedIds(
  fileGraph: FamilyGraph,
  matches: Map<MatchNode, FamilyNode>,
  { family, deleted, importedHashes }: ImportTarget,
): Steps<Set<string>> {
  if (deleted.people.length + importedHashes.size === 0) return new Set();
  const presentKeys = new Set(family.people.map(({ importId }) => importId));
  const deletedKeys = new Set(
    deleted.people.flatMap(({ id, importId }) => [toUidKey(id), importId]),
  );
  // A deleted person keeps their relations.
  const { nodes } = buildFamilyGraph(
    [...deleted.people, ...family.people],
    family.relations,
  );
  const listDeletedNamesakes = createNameIndex(
    nodes.slice(0, deleted.people.length),
  );
  const isIdentical: IdentityTest = (fileNode, storyNode) =>
    matches.get(fileNode)?.person.id === storyNode.person.id;

  function wasRemoved(node: FamilyNode): boolean {
    const { importId } = node.person;
    if (importId === null || matches.has(node)) return false;
    return (
      deletedKeys.has(importId) ||
      (!presentKeys.has(importId) && importedHashes.has(hashText(importId))) ||
      listDeletedNamesakes(node).some(
        other => comparePeople(node, other, isIdentical) === 'same',
      )
    );
  }
  return new Set(
    yield* flatMapInSteps(fileGraph.nodes, node =>
      wasRemoved(node) ? [node.person.id] : [],
    ),
  );
}
