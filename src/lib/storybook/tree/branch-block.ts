import { getConnectorPaths } from '@/domain/family/connector-path';
import type { Size } from '@/domain/geometry';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  stackBlocks,
  moveElements,
  type Block,
  type LayoutContext,
  type PageElement,
} from '../layout/page';
import { layoutLine, truncateText } from '../layout/text';
import type { PersonNodes } from './person-nodes';
import type { Branch } from './split-branches';

export const CAPTION_HEIGHT = 26;
const CORNER_RADIUS = 4;
const DASH_LENGTH = 1.6;

/** A branch with the size that it and its caption take. */
export type SizedBranch = Branch & Size & { caption: string | null };

/** A long caption widens its branch. */
export function addCaption(
  branch: Branch,
  { contentSize, measureText }: LayoutContext,
): SizedBranch {
  const style = TEXT_STYLES.treeCaption;
  const { width, height } = branch.layout;
  const caption = truncateText(
    branch.heads.map(({ name }) => name).join(' and '),
    { style, width: contentSize.width },
    measureText,
  );
  return {
    ...branch,
    caption,
    width: Math.max(width, measureText(caption, style)),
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
  const { nodeWidth } = personNodes.getLayoutOptions(
    layout.nodes.map(({ person }) => person),
  );
  const nodes = layout.nodes.flatMap(({ person, x, y }) =>
    moveElements(
      personNodes.layoutNode(person, nodeWidth, getReference(person.id))
        .elements,
      { x: left + x, y },
    ),
  );
  const tree = { height: layout.height, elements: [...connectors, ...nodes] };
  if (caption === null) return tree;

  const style = TEXT_STYLES.treeCaption;
  const captionLine = layoutLine(
    caption,
    { x: 0, width, style, color: palette.accent, align: 'center' },
    measureText,
  );
  return stackBlocks([{ ...captionLine, height: CAPTION_HEIGHT }, tree]);
}
