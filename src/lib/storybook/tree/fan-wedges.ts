import { round, sortBy } from 'es-toolkit';
import { getQualifier, type FamilyNode } from '@/domain/family/graph';
import type { Point } from '@/domain/geometry';

/** In degrees. At most 200, so that no name is upside down. */
export const FAN_SWEEP = 200;
const MAX_RING_COUNT = 3;

/** Angles are in degrees, clockwise from straight up. */
export interface Wedge {
  innerRadius: number;
  outerRadius: number;
  startAngle: number;
  endAngle: number;
}

/** One generation from left to right. Null is an ancestor who is not known. */
export type Ring = (FamilyNode | null)[];

/** Lists the parents, grandparents and great-grandparents, as far as any of them is named. */
export function listRings(self: FamilyNode): Ring[] {
  const rings: Ring[] = [];
  let ring: Ring = [self];
  while (rings.length < MAX_RING_COUNT) {
    ring = ring.flatMap(listParents);
    rings.push(ring.map(node => (node?.person.isPlaceholder ? null : node)));
  }
  while (rings.at(-1)?.every(node => node === null)) rings.pop();
  return rings;
}

/** A father is on the left and a mother on the right. Of more than two parents, birth parents come first. */
function listParents(child: FamilyNode | null): Ring {
  if (!child) return [null, null];
  const [first = null, second = null] = sortBy(child.parents, [
    parent => Number(getQualifier(parent, child) === 'adoptive'),
  ]);
  const isSwapped =
    first?.person.gender !== second?.person.gender &&
    (first?.person.gender === 'female' || second?.person.gender === 'male');
  return isSwapped ? [second, first] : [first, second];
}

/** Returns a point relative to the fan's center. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = toRadians(angle);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns SVG path data relative to the fan's center. A wedge spans less than 180°. */
export function getWedgePath(wedge: Wedge): string {
  const {
    innerRadius: inner,
    outerRadius: outer,
    startAngle,
    endAngle,
  } = wedge;
  const format = (radius: number, angle: number): string => {
    const { x, y } = getPolarPoint(radius, angle);
    return `${round(x, 2)} ${round(y, 2)}`;
  };
  return (
    `M${format(outer, startAngle)}A${outer} ${outer} 0 0 1 ${format(outer, endAngle)}` +
    `L${format(inner, endAngle)}A${inner} ${inner} 0 0 0 ${format(inner, startAngle)}Z`
  );
}

/** Returns the width of the widest tangential box of `height` that fits the middle of `wedge`. */
export function getInscribedWidth(wedge: Wedge, height: number): number {
  const middleRadius = (wedge.innerRadius + wedge.outerRadius) / 2;
  const halfAngle = toRadians(wedge.endAngle - wedge.startAngle) / 2;
  const halfWidth = Math.min(
    Math.sqrt(wedge.outerRadius ** 2 - (middleRadius + height / 2) ** 2),
    (middleRadius - height / 2) * Math.tan(halfAngle),
  );
  return 2 * halfWidth;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
