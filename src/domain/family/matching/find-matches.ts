import type { FamilyGraph, FamilyNode } from '../graph';
import { comparePeople, type MatchNode } from './compare-people';
import { listNameRoots } from './name-variants';
import { getParsedNames } from './parse-names';

export interface FoundMatch<Node> {
  node: Node;
  match: 'same' | 'uncertain';
}

const KEY_LENGTH = 3;

/** Lists the people of `nodes` who may be `subject`, certain matches first. */
export function findMatches<Node extends MatchNode>(
  subject: MatchNode,
  nodes: Iterable<Node>,
): FoundMatch<Node>[] {
  const matches: FoundMatch<Node>[] = [];
  for (const node of nodes) {
    if (node.person.id === subject.person.id) continue;
    const match = comparePeople(subject, node);
    if (match === 'same') matches.unshift({ node, match });
    if (match === 'uncertain') matches.push({ node, match });
  }
  return matches;
}

/** Lists each pair of a tree that may be one person, the earlier node first. */
export function listDuplicatePairs(
  graph: FamilyGraph,
): [FamilyNode, FamilyNode][] {
  const listNamesakes = createNameIndex(graph.nodes);
  return graph.nodes.flatMap(node => {
    const candidates = new Set([
      ...listNamesakes(node),
      ...node.children.flatMap(child => child.parents),
    ]);
    return findMatches(
      node,
      [...candidates].filter(({ index }) => index > node.index),
    ).map((found): [FamilyNode, FamilyNode] => [node, found.node]);
  });
}

/** Returns a lookup of the nodes with a similar first name, which avoids comparing every pair. */
export function createNameIndex<Node extends MatchNode>(
  nodes: Node[],
): (subject: MatchNode) => Node[] {
  const nodesByKey = new Map<string, Node[]>();
  for (const node of nodes) {
    for (const key of listKeys(node)) {
      const group = nodesByKey.get(key);
      if (group) group.push(node);
      else nodesByKey.set(key, [node]);
    }
  }
  return subject =>
    nodesByKey.size === 0
      ? []
      : [...listKeys(subject)].flatMap(key => nodesByKey.get(key) ?? []);
}

function listKeys({ person }: MatchNode): Set<string> {
  return new Set(
    getParsedNames(person)
      .firstNames.flatMap(listNameRoots)
      .map(root => root.slice(0, KEY_LENGTH)),
  );
}
