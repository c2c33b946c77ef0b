import { compact } from 'es-toolkit';
import type { FamilyGraph, FamilyNode } from '@/domain/family/graph';
import { getShortName } from '@/domain/family/person-text';
import { FAN_COLORS, PRINT_COLORS } from '@/theme/storybook-theme';
import {
  stackBlocks,
  moveElements,
  type Block,
  type Heading,
  type PageElement,
} from '../layout/page';
import { layoutFanLabel } from './fan-label';
import {
  FAN_SWEEP,
  getPolarPoint,
  getWedgePath,
  listRings,
  type Ring,
} from './fan-wedges';
import { layoutAvatar, type FamilyContext } from './avatar';
import { layoutSectionKey, layoutSectionTitle } from './section-title';

/** With fewer, the fan would only repeat the top of the tree. */
const MIN_ANCESTOR_COUNT = 4;
/** The radius of the center, as a fraction of a ring's depth. */
const CENTER_FRACTION = 0.56;
const RING_DEPTH = { min: 46, max: 72 };
/** A ring of this depth has labels of the tree's size. A deeper one has larger labels. */
const UNSCALED_RING_DEPTH = 56;
const PORTRAIT_GAP = 3;
const WEDGE_GAP = 1.5;
const KEY_TEXT =
  'Read outwards from the centre. Each ring is one generation earlier, and each grandparent’s line has a colour of its own.';
/** By the number of rings. */
const SUBTITLES: Record<number, string> = {
  2: 'Two generations',
  3: 'Three generations',
};

interface Fan {
  heading: Heading;
  self: FamilyNode;
  rings: Ring[];
}

/** Returns null when too few of self's ancestors are known. */
export function findFan({ self }: FamilyGraph): Fan | null {
  if (!self) return null;
  const rings = listRings(self);
  if (compact(rings.flat()).length < MIN_ANCESTOR_COUNT) return null;
  const title = `Where ${getShortName(self.person)} comes from`;
  return { heading: { id: 'ancestors', title, level: 'chapter' }, self, rings };
}

/** The fan shrinks to `freeHeight` where its names still fit. Otherwise it is sized for a new page. */
export function layoutFan(
  { heading, self, rings }: Fan,
  freeHeight: number,
  context: FamilyContext,
): Block {
  const { width } = context.contentSize;
  const title = layoutSectionTitle(
    heading.title,
    { subtitle: SUBTITLES[rings.length], align: 'center' },
    context,
  );
  const key = layoutSectionKey(KEY_TEXT, context);
  // These two are in ring depths.
  const unitRadius = CENTER_FRACTION + rings.length;
  const unitHeight =
    unitRadius +
    Math.max(getPolarPoint(unitRadius, FAN_SWEEP / 2).y, CENTER_FRACTION);
  const fittingDepth = Math.floor(
    (freeHeight - title.height - key.height) / unitHeight,
  );
  const depth = Math.min(
    width / 2 / unitRadius,
    RING_DEPTH.max,
    fittingDepth >= RING_DEPTH.min ? fittingDepth : Infinity,
  );
  const portraitRadius = depth * CENTER_FRACTION - PORTRAIT_GAP;
  const elements = [
    ...rings.flatMap((ring, index) => layoutRing(ring, index, depth, context)),
    ...layoutAvatar(
      self.person,
      { x: -portraitRadius, y: -portraitRadius, size: 2 * portraitRadius },
      context,
    ),
  ];
  const height = depth * unitHeight;
  const center = { x: width / 2, y: depth * unitRadius };
  return stackBlocks([
    title,
    { height, elements: moveElements(elements, center) },
    key,
  ]);
}

/** Each grandparent's line has its own color. */
function layoutRing(
  ring: Ring,
  ringIndex: number,
  depth: number,
  { measureText }: FamilyContext,
): PageElement[] {
  const innerRadius = depth * (CENTER_FRACTION + ringIndex);
  const span = FAN_SWEEP / ring.length;
  const scale = Math.max(depth / UNSCALED_RING_DEPTH, 1);
  return ring.flatMap((node, index): PageElement[] => {
    const startAngle = index * span - FAN_SWEEP / 2;
    const wedge = {
      innerRadius,
      outerRadius: innerRadius + depth,
      startAngle,
      endAngle: startAngle + span,
    };
    const { lines, unknown } = FAN_COLORS;
    const lineIndex = Math.floor((index / ring.length) * lines.length);
    return [
      {
        kind: 'path',
        path: getWedgePath(wedge),
        x: 0,
        y: 0,
        scale: 1,
        fill: node ? lines[lineIndex] : unknown,
        stroke: PRINT_COLORS.card,
        strokeWidth: WEDGE_GAP,
      },
      ...(node ? layoutFanLabel(node.person, wedge, scale, measureText) : []),
    ];
  });
}
