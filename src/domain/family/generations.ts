import type { FamilyGraph, FamilyNode } from './graph';

/** The tree runs from generation -3 (great-grandparents) to +3. */
export const MAX_GENERATION_OFFSET = 3;

export function isGenerationAllowed(generation: number): boolean {
  return Math.abs(generation) <= MAX_GENERATION_OFFSET;
}

/**
 * Maps the id of everyone connected to `origin` to their generation: -1 for a
 * parent, +1 for a child. Where two paths disagree, the blood line decides.
 */
export function computeGenerations(
  origin: FamilyNode | null,
): Map<string, number> {
  const generations = new Map<string, number>();
  const queue: { node: FamilyNode; generation: number }[] = [];
  const visitNodes = (nodes: FamilyNode[], generation: number): void => {
    for (const node of nodes) {
      if (generations.has(node.person.id)) continue;
      generations.set(node.person.id, generation);
      queue.push({ node, generation });
    }
  };

  visitNodes(origin ? [origin] : [], 0);
  for (const { node, generation } of queue) {
    visitNodes(node.parents, generation - 1);
  }
  for (const { node, generation } of queue) {
    visitNodes(node.children, generation + 1);
  }
  for (const { node, generation } of queue) {
    visitNodes(node.partners, generation);
    visitNodes(node.parents, generation - 1);
    visitNodes(node.children, generation + 1);
  }
  return generations;
}

/** Counts the generations connected to self, or without a self to the first person. */
export function countGenerations(graph: FamilyGraph): number {
  const origin = graph.self ?? graph.nodes[0] ?? null;
  return new Set(computeGenerations(origin).values()).size;
}
