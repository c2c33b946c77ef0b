import { getQualifier, type RelationQualifier } from '../graph';
import type { Point } from '../../geometry';
import type { Geometry } from './geometry';
import { getHubAndSpoke, getStemX, isSideBySide } from './unions';
import type { Union, Vertex } from './vertices';

/** The lines of one couple or single parent. `getConnectorPaths` draws them. */
export interface TreeConnector {
  parentIds: string[];
  childIds: string[];
  /** Right-angled polylines: the couple's, if there is one, then one for each child. */
  lines: Point[][];
  /** One for each of `lines`. A child's is `adoptive` when either parent adopted them. */
  qualifiers: RelationQualifier[];
}

export function routeConnector(
  union: Union,
  geometry: Geometry,
): TreeConnector {
  const { first, second, children } = union;
  const { avatarSize, nodeHeight } = geometry.options;
  const stem = {
    x: geometry.getX(getStemX(union)),
    y: geometry.getRowTop(first.row) + (second ? avatarSize / 2 : nodeHeight),
  };
  const lines = children.map(child =>
    routeDescent(stem, union, child, geometry),
  );
  const qualifiers = children.map(
    ({ node }) =>
      getQualifier(first.node, node) ??
      (second && getQualifier(second.node, node)),
  );
  if (second) {
    lines.unshift(routeCouple(first, second, stem, geometry));
    qualifiers.unshift(getQualifier(first.node, second.node));
  }
  return {
    parentIds: second
      ? [getPersonId(first), getPersonId(second)]
      : [getPersonId(first)],
    childIds: children.map(getPersonId),
    lines,
    qualifiers,
  };
}

/** A couple who are not side by side are joined over the heads of those between. */
function routeCouple(
  first: Vertex,
  second: Vertex,
  stem: Point,
  geometry: Geometry,
): Point[] {
  const radius = geometry.options.avatarSize / 2;
  const { hub, spoke } = getHubAndSpoke(first, second);
  const direction = Math.sign(spoke.x - hub.x);
  const hubX = geometry.getX(hub.x);
  const end = { x: geometry.getX(spoke.x) - direction * radius, y: stem.y };
  if (isSideBySide(first, second)) {
    return [{ x: hubX + direction * radius, y: stem.y }, end];
  }
  // (0.6, 0.8) is a point on the unit circle, clear of the line from the parents.
  const start = {
    x: hubX + direction * radius * 0.6,
    y: stem.y - radius * 0.8,
  };
  const y = stem.y - radius - geometry.options.rowGap * 0.3;
  return [start, { x: start.x, y }, { x: stem.x, y }, stem, end];
}

/** Follows any waypoints down to the child that they lead to. */
function routeDescent(
  start: Point,
  union: Union,
  child: Vertex,
  geometry: Geometry,
): Point[] {
  const laneY = geometry.getLaneY(union);
  const end = { x: geometry.getX(child.x), y: geometry.getRowTop(child.row) };
  const firstCorner = { x: start.x, y: laneY };
  const secondCorner = { x: end.x, y: laneY };
  const nextUnion = child.isWaypoint ? child.unions[0] : undefined;
  const nextChild = nextUnion?.children[0];
  if (nextUnion && nextChild) {
    const rest = routeDescent(end, nextUnion, nextChild, geometry);
    return [start, firstCorner, secondCorner, ...rest];
  }
  return [start, firstCorner, secondCorner, end];
}

function getPersonId({ node }: Vertex): string {
  return node.person.id;
}
