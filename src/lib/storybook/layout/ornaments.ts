import type { Size } from '@/domain/geometry';
import { LOGO_RINGS, LOGO_SIZE } from '@/theme/logo';
import { PRINT_COLORS } from '@/theme/storybook-theme';
import type { Block, PageElement } from './page';

/** The tree-ring mark. */
export function layoutLogo(
  centerX: number,
  size: number,
  color: string,
): Block {
  return {
    height: size,
    elements: LOGO_RINGS.map(({ path, isFilled, strokeWidth }) => ({
      kind: 'path',
      path,
      x: centerX - size / 2,
      y: 0,
      scale: size / LOGO_SIZE,
      fill: isFilled ? color : undefined,
      stroke: color,
      strokeWidth,
    })),
  };
}

/** A diamond between two rules, centered in a block of `height`. */
export function layoutDivider(
  centerX: number,
  height: number,
  color: string,
  scale: number,
): Block {
  const origin = { kind: 'path', x: centerX, y: height / 2, scale } as const;
  const elements: PageElement[] = [
    { ...origin, path: 'M-40 0H-8M8 0H40', stroke: color, strokeWidth: 0.55 },
    { ...origin, path: 'M0 -3L3 0L0 3L-3 0Z', fill: color },
  ];
  return { height, elements };
}

/** A hairline across the top of a block. */
export function layoutRule(width: number): PageElement {
  return {
    kind: 'box',
    x: 0,
    y: 0,
    width,
    height: 0.5,
    radius: 0,
    fill: PRINT_COLORS.rule,
  };
}

/** A rounded rule that runs `inset` inside the edges of `size`. */
export function layoutFrame(
  size: Size,
  color: string,
  {
    inset,
    radius,
    strokeWidth,
  }: Record<'inset' | 'radius' | 'strokeWidth', number>,
): PageElement {
  return {
    kind: 'box',
    x: inset,
    y: inset,
    width: size.width - 2 * inset,
    height: size.height - 2 * inset,
    radius,
    stroke: color,
    strokeWidth,
  };
}
