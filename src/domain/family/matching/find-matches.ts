import type { FamilyGraph, FamilyNode } from '../graph';
import {
  canBeSamePerson,
  comparePeople,
  type MatchNode,
} from './compare-people';
import { listNameRoots } from './name-variants';
import { getParsedNames } from './parse-names';

interface FoundMatch<Node> {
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

/**
 * Lists the pairs that may be one person entered twice: those with a close relative
 * in common, and those of whom one is unlinked or both are self. Namesakes in
 * different branches are usual in a family, and are left alone.
 */
export function listDuplicatePairs(
  graph: FamilyGraph,
): [FamilyNode, FamilyNode][] {
  const { nodes } = graph;
  const listNamesakes = createNameIndex(nodes);
  const pairs = nodes.flatMap(node => {
    const relatives = [...node.parents, ...node.partners, ...node.children];
    const candidates =
      relatives.length === 0
        ? listNamesakes(node)
        : listPeers(node).filter(({ index }) => index > node.index);
    return findMatches(node, new Set(candidates)).map(
      (found): [FamilyNode, FamilyNode] => [node, found.node],
    );
  });
  return [...pairs, ...listSelfPairs(graph)];
}

/** Two devices can each add a self, under names that cannot be compared, such as "Mum" and "Susan". */
function listSelfPairs({
  nodes,
  self,
}: FamilyGraph): [FamilyNode, FamilyNode][] {
  if (!self) return [];
  return nodes
    .filter(
      node =>
        node !== self && node.person.isSelf && canBeSamePerson(self, node),
    )
    .map(node => [self, node]);
}

/** Lists everyone with the same role as `node` to one of its relatives. */
function listPeers({ parents, partners, children }: FamilyNode): FamilyNode[] {
  return [
    ...parents.flatMap(parent => parent.children),
    ...partners.flatMap(partner => partner.partners),
    ...children.flatMap(child => child.parents),
  ];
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
