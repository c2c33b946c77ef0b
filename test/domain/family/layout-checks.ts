import type { FamilyGraph } from '@/domain/family/graph';
import type { Point } from '@/domain/geometry';
import {
  computeTreeLayout,
  type TreeLayout,
} from '@/domain/family/tree-layout';
import { buildFamily } from '../../support/family-factories';

const OPTIONS = {
  nodeWidth: 80,
  nodeHeight: 100,
  avatarSize: 60,
  columnGap: 20,
  rowGap: 50,
  laneGap: 10,
};

const TOLERANCE = 0.001;

export function computeLayout(graph: FamilyGraph, focusId: string) {
  return computeTreeLayout(graph, focusId, OPTIONS);
}

export function computeLayoutOf(lines: string[], focusId = 'Me') {
  return computeLayout(buildFamily(lines).graph, focusId);
}

export function getNode(layout: TreeLayout, personId: string) {
  const node = layout.nodes.find(({ person }) => person.id === personId);
  if (!node) throw new Error(`person ${personId} is not in the layout`);
  return node;
}

/** Lists the ids in each row, from left to right. */
export function listRows({ nodes }: TreeLayout) {
  const rows: string[][] = [];
  for (const { row, person } of [...nodes].sort((a, b) => a.x - b.x)) {
    (rows[row] ??= []).push(person.id);
  }
  return rows;
}

/** Lists the ids of the parents that lines join `childId` to. */
export function listDrawnParents({ connectors }: TreeLayout, childId: string) {
  return connectors
    .filter(({ childIds }) => childIds.includes(childId))
    .flatMap(({ parentIds }) => parentIds)
    .sort();
}

export function countOverlaps({ nodes }: TreeLayout) {
  return countPairs(
    nodes,
    (first, second) =>
      Math.abs(first.y - second.y) < OPTIONS.nodeHeight &&
      Math.abs(first.x - second.x) <
        OPTIONS.nodeWidth + OPTIONS.columnGap - TOLERANCE,
  );
}

/** Counts the pairs of connectors whose lines touch or cross. */
export function countCrossings(layout: TreeLayout) {
  return countConnectorPairs(
    layout,
    (width, height) => width >= 0 && height >= 0,
  );
}

/** Counts the pairs of connectors whose lines run along each other. */
export function countMerges(layout: TreeLayout) {
  return countConnectorPairs(
    layout,
    (width, height) =>
      width > -TOLERANCE && height > -TOLERANCE && (width > 1 || height > 1),
  );
}

/** `isMatch` receives the size of the intersection of two segments, negative when apart. */
function countConnectorPairs(
  { connectors }: TreeLayout,
  isMatch: (width: number, height: number) => boolean,
) {
  const { min, max } = Math;
  const toBox = (start: Point, end: Point = start) => ({
    left: min(start.x, end.x),
    right: max(start.x, end.x),
    top: min(start.y, end.y),
    bottom: max(start.y, end.y),
  });
  const boxLists = connectors.map(({ lines }) =>
    lines.flatMap(line =>
      line.map((point, index) => toBox(point, line[index + 1])),
    ),
  );
  return countPairs(boxLists, (firstList, secondList) =>
    firstList.some(first =>
      secondList.some(second =>
        isMatch(
          min(first.right, second.right) - max(first.left, second.left),
          min(first.bottom, second.bottom) - max(first.top, second.top),
        ),
      ),
    ),
  );
}

function countPairs<T>(items: T[], isMatch: (first: T, second: T) => boolean) {
  return items.reduce(
    (count, first, index) =>
      count +
      items.slice(index + 1).filter(second => isMatch(first, second)).length,
    0,
  );
}
