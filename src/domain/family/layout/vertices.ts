import type { FamilyNode } from '../graph';

export type Side = 'left' | 'right';

/** A drawn person, or a waypoint that reserves space for a line passing through a row. */
export interface Vertex {
  /** For a waypoint, the child that its line leads to. */
  node: FamilyNode;
  isWaypoint: boolean;
  isBloodRelative: boolean;
  row: number;
  /** The center, in columns. */
  x: number;
  isPlaced: boolean;
  /** The vertex placed immediately to the right as part of the same block. */
  nextInBlock: Vertex | null;
  parents: Vertex[];
  children: Vertex[];
  /** Partners and co-parents in the same row. */
  partners: Vertex[];
  /** The unions in which this vertex is a parent or partner. */
  unions: Union[];
  /** The unions that this vertex descends from, a couple first. */
  parentUnions: Union[];
}

/** A couple or a single parent, with their children in the next row. */
export interface Union {
  first: Vertex;
  second: Vertex | null;
  children: Vertex[];
  /** Which horizontal track between the two rows its line uses, from the top. */
  lane: number;
}

export interface VertexSet {
  focus: Vertex;
  vertices: Vertex[];
  verticesByNode: Map<FamilyNode, Vertex>;
}

export function createVertex(node: FamilyNode, row: number): Vertex {
  return {
    node,
    isWaypoint: false,
    isBloodRelative: false,
    row,
    x: 0,
    isPlaced: false,
    nextInBlock: null,
    parents: [],
    children: [],
    partners: [],
    unions: [],
    parentUnions: [],
  };
}

/** Selects the blood relatives of `focusNode`, with their partners and co-parents. */
export function selectVertices(focusNode: FamilyNode): VertexSet {
  const focus = createVertex(focusNode, 0);
  const vertices = [focus];
  const verticesByNode = new Map([[focusNode, focus]]);
  const addVertices = (nodes: FamilyNode[], row: number): void => {
    for (const node of nodes) {
      if (verticesByNode.has(node)) continue;
      const vertex = createVertex(node, row);
      verticesByNode.set(node, vertex);
      vertices.push(vertex);
    }
  };

  // Both loops also visit the vertices that they append.
  for (const { node, row } of vertices) addVertices(node.parents, row - 1);
  for (const { node, row } of vertices) addVertices(node.children, row + 1);
  for (const vertex of [...vertices]) {
    vertex.isBloodRelative = true;
    addVertices(vertex.node.partners, vertex.row);
    addVertices(vertex.node.parents, vertex.row - 1);
  }
  return { focus, vertices, verticesByNode };
}
