import {
  listCloseRelatives,
  type FamilyGraph,
  type FamilyNode,
} from '../../family/graph';
import { comparePeople } from '../../family/matching/compare-people';
import { flatMapInSteps, type Steps } from '../../steps';
import { isUidKey, toUidKey } from './import-keys';
import { haveSameImportId, type NodePair } from './person-matcher';

/** Pairs the people of an earlier import, or of the story's own export. */
export function listReimportedPairs(
  fileGraph: FamilyGraph,
  storyGraph: FamilyGraph,
): Steps<NodePair[]> {
  const nodesByKey = new Map<string | null, FamilyNode>();
  for (const node of storyGraph.nodes) {
    nodesByKey.set(toUidKey(node.person.id), node);
    if (node.person.importId !== null)
      nodesByKey.set(node.person.importId, node);
  }
  return flatMapInSteps(fileGraph.nodes, fileNode => {
    const storyNode = nodesByKey.get(fileNode.person.importId);
    return storyNode && isSameRecord(fileNode, storyNode)
      ? [{ fileNode, storyNode }]
      : [];
  });
}

/** Two unrelated files can each hold an undated "@I2@ John Smith", so such an id needs support. */
function isSameRecord(fileNode: FamilyNode, storyNode: FamilyNode): boolean {
  const { importId, birth } = fileNode.person;
  return (
    isUidKey(importId ?? '') ||
    (birth !== null && comparePeople(fileNode, storyNode) !== 'different') ||
    hasReimportedRelative(fileNode, storyNode)
  );
}

function hasReimportedRelative(
  fileNode: FamilyNode,
  storyNode: FamilyNode,
): boolean {
  const storyRelatives = listCloseRelatives(storyNode);
  return listCloseRelatives(fileNode).some(relative =>
    storyRelatives.some(other => haveSameImportId(relative, other)),
  );
}
