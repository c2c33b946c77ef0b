import { clamp } from 'es-toolkit';

export const TAB_BAR_HEIGHT = 62;

/** The total width of the four labels at a fontScale of 1. */
const LABELS_WIDTH = 176;
/** The bar's border and padding, and the smallest gaps between the labels. */
const LABEL_SPACING = 38;
/** A larger label would not fit below its icon. */
const MAX_FONT_SCALE = 1.5;

interface TabBarSpacing {
  /** From each side of the window. */
  margin: number;
  actionWidth: number;
  /** Between the bar and the action button. */
  actionGap: number;
}

const REGULAR: TabBarSpacing = { margin: 16, actionWidth: 62, actionGap: 10 };
const COMPACT: TabBarSpacing = { margin: 6, actionWidth: 46, actionGap: 4 };

/** Large text takes its width from the margins first, and then from the action button. */
export function getTabBarMetrics({
  width,
  fontScale,
}: {
  width: number;
  fontScale: number;
}): TabBarSpacing & { maxLabelScale: number } {
  const labelScale = Math.min(fontScale, MAX_FONT_SCALE);
  const needsWidth = getMaxLabelScale(width, REGULAR) < labelScale;
  const spacing = needsWidth ? getCompactSpacing(width, labelScale) : REGULAR;
  return { ...spacing, maxLabelScale: getMaxLabelScale(width, spacing) };
}

function getCompactSpacing(
  windowWidth: number,
  labelScale: number,
): TabBarSpacing {
  const { margin, actionWidth, actionGap } = COMPACT;
  const barWidth = LABELS_WIDTH * labelScale + LABEL_SPACING;
  const remainingWidth = windowWidth - 2 * margin - actionGap - barWidth;
  return {
    ...COMPACT,
    actionWidth: clamp(remainingWidth, actionWidth, REGULAR.actionWidth),
  };
}

function getMaxLabelScale(
  windowWidth: number,
  { margin, actionWidth, actionGap }: TabBarSpacing,
): number {
  const barWidth = windowWidth - 2 * margin - actionWidth - actionGap;
  return clamp((barWidth - LABEL_SPACING) / LABELS_WIDTH, 1, MAX_FONT_SCALE);
}
