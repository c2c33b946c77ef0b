import { uniq } from 'es-toolkit';
import { computeCloseFamilyLayout } from './close-family';
import { listCloseRelatives, type FamilyGraph } from './graph';
import type { Point, Size } from '../geometry';
import {
  getOpeningCamera,
  getVisibleBox,
  intersectBoxes,
  type Box,
  type TreeOutline,
} from './tree-camera';
import {
  computeTreeLayout,
  type TreeConnector,
  type TreeLayout,
  type TreeLayoutOptions,
  type TreeNode,
} from './tree-layout';

export const SCREEN_LAYOUT_OPTIONS: TreeLayoutOptions = {
  nodeWidth: 86,
  nodeHeight: 110,
  avatarSize: 62,
  columnGap: 8,
  rowGap: 44,
  laneGap: 12,
};

export type TreeScope = 'whole' | 'close';

const LAYOUT_FUNCTIONS = {
  whole: computeTreeLayout,
  close: computeCloseFamilyLayout,
};

/** A layout at a position. Its own coordinates start at the corner of `bounds`. */
export interface TreeScene extends TreeOutline {
  graph: FamilyGraph;
  focusId: string;
  scope: TreeScope;
  layout: TreeLayout;
}

/** The focus stays where it was in `previous`, so that the tree rearranges around it. */
export function createTreeScene(
  graph: FamilyGraph,
  focusId: string,
  scope: TreeScope,
  previous?: TreeScene,
): TreeScene {
  const layout = LAYOUT_FUNCTIONS[scope](graph, focusId, SCREEN_LAYOUT_OPTIONS);
  const layoutPoint = findAvatarCenter(layout, focusId, {
    left: 0,
    top: 0,
  }) ?? { x: 0, y: 0 };
  const focusPoint = previous
    ? (findAvatarCenter(previous.layout, focusId, previous.bounds) ??
      previous.focusPoint)
    : layoutPoint;
  const left = focusPoint.x - layoutPoint.x;
  const top = focusPoint.y - layoutPoint.y;
  const bounds = {
    left,
    top,
    right: left + layout.width,
    bottom: top + layout.height,
  };
  const rowTops = uniq(layout.nodes.map(({ y }) => top + y));
  return { graph, focusId, scope, layout, bounds, focusPoint, rowTops };
}

/** Chooses the close family when it opens with more of the focus's parents, partners and children in view. */
export function chooseOpeningScope(
  graph: FamilyGraph,
  focusId: string,
  viewport: Size,
): TreeScope {
  const {
    parents = [],
    partners = [],
    children = [],
  } = graph.nodesById.get(focusId) ?? {};
  const relatives = [...parents, ...partners, ...children].map(
    ({ person }) => person,
  );
  const countVisibleRelatives = (scope: TreeScope): number => {
    const scene = createTreeScene(graph, focusId, scope);
    const box = getVisibleBox(
      getOpeningCamera(scene, viewport, 1),
      viewport,
      0,
    );
    return listNodesInBox(scene.layout, box).filter(({ person }) =>
      relatives.includes(person),
    ).length;
  };
  return countVisibleRelatives('close') > countVisibleRelatives('whole')
    ? 'close'
    : 'whole';
}

/** False when the whole tree is drawn, and holds only the focus's close family. */
export function hasDistantRelatives({
  graph,
  focusId,
  scope,
  layout,
}: TreeScene): boolean {
  const focus = graph.nodesById.get(focusId);
  return (
    scope === 'close' ||
    (focus !== undefined &&
      layout.nodes.length > listCloseRelatives(focus).length + 1)
  );
}

/** Lists the nodes that touch `box`, which is in the layout's own coordinates. */
export function listNodesInBox(layout: TreeLayout, box: Box): TreeNode[] {
  const { nodeWidth, nodeHeight } = SCREEN_LAYOUT_OPTIONS;
  return layout.nodes.filter(({ x, y }) =>
    intersectBoxes(box, {
      left: x,
      top: y,
      right: x + nodeWidth,
      bottom: y + nodeHeight,
    }),
  );
}

/** Lists the connectors that intersect the horizontal range of `box`. */
export function listConnectorsInBox(
  layout: TreeLayout,
  box: Box,
): TreeConnector[] {
  return layout.connectors.filter(
    ({ lines }) =>
      lines.some(line => line.some(({ x }) => x >= box.left)) &&
      lines.some(line => line.some(({ x }) => x <= box.right)),
  );
}

export function toLayoutBox({ bounds }: TreeScene, box: Box): Box {
  return {
    left: box.left - bounds.left,
    right: box.right - bounds.left,
    top: box.top - bounds.top,
    bottom: box.bottom - bounds.top,
  };
}

function findAvatarCenter(
  layout: TreeLayout,
  personId: string,
  origin: Pick<Box, 'left' | 'top'>,
): Point | undefined {
  const node = layout.nodes.find(({ person }) => person.id === personId);
  return (
    node && {
      x: origin.left + node.x + SCREEN_LAYOUT_OPTIONS.nodeWidth / 2,
      y: origin.top + node.y + SCREEN_LAYOUT_OPTIONS.avatarSize / 2,
    }
  );
}
