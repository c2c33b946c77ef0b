import { maxBy, minBy } from 'es-toolkit';
import { assignLanes } from './assign-lanes';
import type { Union, Vertex } from './vertices';

export interface TreeLayoutOptions {
  nodeWidth: number;
  /** Includes the labels below the avatar. */
  nodeHeight: number;
  /** The diameter of the avatar, which is centered at the top of its node. */
  avatarSize: number;
  /** The least horizontal distance between two nodes. */
  columnGap: number;
  /** The least vertical distance between two rows. */
  rowGap: number;
  /** The vertical distance between lines that run in parallel. */
  laneGap: number;
}

/** Converts columns, rows and lanes to the units of `options`. */
export interface Geometry {
  options: TreeLayoutOptions;
  width: number;
  height: number;
  getX(column: number): number;
  getRowTop(row: number): number;
  getLaneY(union: Union): number;
}

/** Assigns lanes, and makes the gap below each row tall enough for them. */
export function createGeometry(
  vertices: Vertex[],
  unions: Union[],
  options: TreeLayoutOptions,
): Geometry {
  const { nodeWidth, nodeHeight, columnGap, rowGap, laneGap } = options;
  // Spreading an imported tree's vertices into Math.min could overflow the stack.
  const minColumn = minBy(vertices, ({ x }) => x)?.x ?? 0;
  const maxColumn = maxBy(vertices, ({ x }) => x)?.x ?? 0;
  const lastRow = maxBy(vertices, ({ row }) => row)?.row ?? 0;

  const unionsByRow = Array.from({ length: lastRow }, (): Union[] => []);
  for (const union of unions) unionsByRow[union.first.row]?.push(union);
  const rowTops = [0];
  const getRowTop = (row: number): number => rowTops[row] ?? 0;
  unionsByRow.forEach((rowUnions, row) => {
    const extraHeight = (assignLanes(rowUnions) - 1) * laneGap;
    rowTops.push(getRowTop(row) + nodeHeight + rowGap + extraHeight);
  });

  const getX = (column: number): number =>
    (column - minColumn) * (nodeWidth + columnGap) + nodeWidth / 2;
  return {
    options,
    width: getX(maxColumn) + nodeWidth / 2,
    height: getRowTop(lastRow) + nodeHeight,
    getX,
    getRowTop,
    getLaneY: ({ first, lane }) =>
      getRowTop(first.row) + nodeHeight + rowGap * 0.4 + lane * laneGap,
  };
}
