import type { ShadowNode } from './shadow-tree';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** About that of a timeline card, so that a list mounts as many rows as on a phone. */
const DEFAULT_HEIGHT = 200;

/** There is no layout engine. A view has the size that it states, or else a plausible one. */
export function getFrame({ props }: ShadowNode): typeof SCREEN {
  const isStretched = Boolean(props.flex ?? props.flexGrow);
  const defaultHeight = isStretched ? SCREEN.height : DEFAULT_HEIGHT;
  return {
    x: 0,
    y: 0,
    width: typeof props.width === 'number' ? props.width : SCREEN.width,
    height: typeof props.height === 'number' ? props.height : defaultHeight,
  };
}
