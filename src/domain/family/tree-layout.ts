import type { Person } from '../person';
import { listCloseRelatives, type FamilyGraph, type FamilyNode } from './graph';
import { assignRows } from './layout/assign-rows';
import { createGeometry, type TreeLayoutOptions } from './layout/geometry';
import { placeVertices } from './layout/place-vertices';
import { routeConnector, type TreeConnector } from './layout/route-connectors';
import { buildUnions } from './layout/unions';
import { selectVertices, type VertexSet } from './layout/vertices';

export type { TreeLayoutOptions } from './layout/geometry';
export type { TreeConnector } from './layout/route-connectors';

export interface TreeNode {
  person: Person;
  /** The left edge of a box of `nodeWidth` by `nodeHeight`. */
  x: number;
  /** The top edge of that box. */
  y: number;
  /** 0 is the top row. */
  row: number;
  /** How many of a partner's parents, siblings, partners and children are not drawn. */
  hiddenRelativeCount: number;
}

export interface TreeLayout {
  /** The focus is first. */
  nodes: TreeNode[];
  connectors: TreeConnector[];
  width: number;
  height: number;
}

/** Lays out every blood relative of `focusId`, and their partners, exactly once. */
export function computeTreeLayout(
  graph: FamilyGraph,
  focusId: string,
  options: TreeLayoutOptions,
): TreeLayout {
  const focusNode = graph.nodesById.get(focusId);
  if (!focusNode) throw new Error(`focusId ${focusId} is not in the graph`);
  const vertexSet = selectVertices(focusNode);
  const { vertices } = vertexSet;
  assignRows(vertexSet);
  const unions = buildUnions(vertices);
  placeVertices(vertexSet);
  const geometry = createGeometry(vertices, unions, options);

  return {
    nodes: vertices
      .filter(vertex => !vertex.isWaypoint)
      .map(({ node, x, row, isBloodRelative }) => ({
        person: node.person,
        x: geometry.getX(x) - options.nodeWidth / 2,
        y: geometry.getRowTop(row),
        row,
        hiddenRelativeCount: isBloodRelative
          ? 0
          : countHiddenRelatives(node, vertexSet),
      })),
    connectors: unions
      .filter(union => !union.first.isWaypoint)
      .map(union => routeConnector(union, geometry)),
    width: geometry.width,
    height: geometry.height,
  };
}

function countHiddenRelatives(
  node: FamilyNode,
  { verticesByNode }: VertexSet,
): number {
  return listCloseRelatives(node).filter(
    relative => !verticesByNode.has(relative) && !relative.person.isPlaceholder,
  ).length;
}
