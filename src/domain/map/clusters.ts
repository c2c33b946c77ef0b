import {
  getWorldSize,
  MAX_ZOOM,
  wrapColumn,
  wrapOffset,
  type WorldPoint,
} from './projection';

/** Clusters lie this many points apart on one axis at least. It divides TILE_SIZE. */
export const CLUSTER_SPACING = 64;

const NEIGHBOR_OFFSETS = [0, -1, 1];

export interface LocatedMoment extends WorldPoint {
  id: string;
  hasPhoto: boolean;
}

export interface Cluster {
  /** The first of `moments`. The cluster is drawn at its position. */
  anchor: LocatedMoment;
  moments: LocatedMoment[];
}

function isWithinSpacing(
  first: WorldPoint,
  second: WorldPoint,
  cellSize: number,
): boolean {
  return (
    Math.abs(wrapOffset(first.x - second.x)) < cellSize &&
    Math.abs(first.y - second.y) < cellSize
  );
}

/**
 * Groups the moments whose markers would overlap at `zoom`, in one pass that keeps
 * their order. A grid cell holds one anchor at most, so each checks nine cells.
 */
export function clusterMoments(
  moments: LocatedMoment[],
  zoom: number,
): Cluster[] {
  const cellCount = getWorldSize(zoom) / CLUSTER_SPACING;
  const clustersByCell = new Map<number, Cluster>();

  function getCellIndex(
    point: WorldPoint,
    columnOffset: number,
    rowOffset: number,
  ): number {
    const column = wrapColumn(
      Math.floor(point.x * cellCount) + columnOffset,
      cellCount,
    );
    return (Math.floor(point.y * cellCount) + rowOffset) * cellCount + column;
  }

  function findCluster(point: WorldPoint): Cluster | undefined {
    for (const rowOffset of NEIGHBOR_OFFSETS) {
      for (const columnOffset of NEIGHBOR_OFFSETS) {
        const cluster = clustersByCell.get(
          getCellIndex(point, columnOffset, rowOffset),
        );
        if (cluster && isWithinSpacing(cluster.anchor, point, 1 / cellCount))
          return cluster;
      }
    }
    return undefined;
  }

  for (const moment of moments) {
    const cluster = findCluster(moment);
    if (cluster) cluster.moments.push(moment);
    else
      clustersByCell.set(getCellIndex(moment, 0, 0), {
        anchor: moment,
        moments: [moment],
      });
  }
  return [...clustersByCell.values()];
}

/** False when the moments are so close that they stay one cluster at every zoom. */
export function canSplitCluster({ anchor, moments }: Cluster): boolean {
  const cellSize = CLUSTER_SPACING / getWorldSize(MAX_ZOOM);
  return moments.some(moment => !isWithinSpacing(anchor, moment, cellSize));
}

/** Returns the moment whose photo and place stand for the cluster. */
export function getCoverMoment({ anchor, moments }: Cluster): LocatedMoment {
  return moments.find(moment => moment.hasPhoto) ?? anchor;
}
