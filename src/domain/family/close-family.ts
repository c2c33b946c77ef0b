import { uniq } from 'es-toolkit';
import {
  buildFamilyGraph,
  listCloseRelatives,
  type FamilyGraph,
} from './graph';
import { listNodeLinks } from './links';
import {
  computeTreeLayout,
  type TreeLayout,
  type TreeLayoutOptions,
} from './tree-layout';

/** Lays out only the parents, siblings, partners and children of `focusId`. Badges count the rest. */
export function computeCloseFamilyLayout(
  graph: FamilyGraph,
  focusId: string,
  options: TreeLayoutOptions,
): TreeLayout {
  const focus = graph.nodesById.get(focusId);
  if (!focus) throw new Error(`focusId ${focusId} is not in the graph`);
  const coParents = focus.children.flatMap(({ parents }) => parents);
  const members = uniq([focus, ...listCloseRelatives(focus), ...coParents]);
  const layout = computeTreeLayout(
    buildFamilyGraph(
      members
        .sort((first, second) => first.index - second.index)
        .map(({ person }) => person),
      members.flatMap(listNodeLinks),
    ),
    focusId,
    options,
  );
  const countHiddenRelatives = (personId: string): number =>
    listCloseRelatives(graph.nodesById.get(personId) ?? focus).filter(
      node => !members.includes(node) && !node.person.isPlaceholder,
    ).length;
  return {
    ...layout,
    nodes: layout.nodes.map(node => ({
      ...node,
      hiddenRelativeCount: countHiddenRelatives(node.person.id),
    })),
  };
}
