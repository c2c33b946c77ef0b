import { getConnectorPaths } from '@/domain/family/connector-path';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import type { Size } from '@/domain/geometry';
import {
  stackBlocks,
  transformElements,
  type Block,
  type LayoutContext,
  type PageElement,
} from '../layout/page';
import { layoutLine, truncateText } from '../layout/text';
import type { PersonNodes } from './person-nodes';
import type { Branch } from './split-branches';

export const CAPTION_HEIGHT = 24;
const MIN_CAPTION_WIDTH = 190;
const CORNER_RADIUS = 4;
const DASH_LENGTH = 1.6;

/** A branch with the room that it and its caption take. */
export type SizedBranch = Branch & Size & { caption: string | null };

export function addCaption(branch: Branch): SizedBranch {
  const names = branch.heads.map(({ name }) => name).join(' and ');
  const { width, height } = branch.layout;
  return {
    ...branch,
    caption: names,
    width: Math.max(width, MIN_CAPTION_WIDTH),
    height: height + CAPTION_HEIGHT,
  };
}

export function layoutBranch(
  { layout, caption, width }: SizedBranch,
  personNodes: PersonNodes,
  getReference: (personId: string) => number | undefined,
  { palette, measureText }: LayoutContext,
): Block {
  const left = (width - layout.width) / 2;
  const { solidPath, dashedPath } = getConnectorPaths(
    layout.connectors,
    CORNER_RADIUS,
  );
  const connectors = [
    { path: solidPath },
    { path: dashedPath, dashLength: DASH_LENGTH },
  ]
    .filter(({ path }) => path !== '')
    .map((line): PageElement => ({
      kind: 'path',
      ...line,
      x: left,
      y: 0,
      scale: 1,
      stroke: PRINT_COLORS.connector,
      strokeWidth: 0.6,
    }));
  const nodes = layout.nodes.flatMap(({ person, x, y }) =>
    transformElements(personNodes.layoutNode(person, getReference(person.id)), {
      x: left + x,
      y,
      scale: 1,
    }),
  );
  const tree = { height: layout.height, elements: [...connectors, ...nodes] };
  if (caption === null) return tree;

  const style = TEXT_STYLES.treeCaption;
  const captionLine = layoutLine(
    truncateText(caption, { style, width }, measureText),
    { x: 0, width, style, color: palette.accent, align: 'center' },
    measureText,
  );
  return stackBlocks([{ ...captionLine, height: CAPTION_HEIGHT }, tree]);
}
