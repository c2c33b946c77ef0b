import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { COVER_THEMES } from '@/theme/cover-styles';
import { LOGO_RINGS, LOGO_SIZE } from '@/theme/logo';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const FOREST_COLOR = COVER_THEMES.forestBrass.gradientCenterColor;
export const BRASS_COLOR = COVER_THEMES.forestBrass.accentColor;

/** The mark's share of the icon's visible width. */
export const MARK_RATIO = 0.74;
/** The launch screen's icon, in points. Android's splash mask is a circle of 192. */
export const LAUNCH_TILE = { size: 120, cornerRadius: 32 };

// The logo's own strokes blur at the size of a notification or a Settings row.
const STROKE_SCALE = 1.45;
export const ICON_RINGS = LOGO_RINGS.map(ring => ({
  ...ring,
  strokeWidth: (ring.strokeWidth * STROKE_SCALE).toFixed(2),
}));

/** Returns the transform that centres a mark of `markSize` on a square canvas. */
export function computeMarkTransform(
  canvasSize: number,
  markSize: number,
): { offset: string; scale: string } {
  // The rings are eccentric: the outer one's centre is not the view box's.
  const outerRingCenter = 51.5;
  const scale = markSize / LOGO_SIZE;
  return {
    offset: (canvasSize / 2 - outerRingCenter * scale).toFixed(3),
    scale: scale.toFixed(4),
  };
}

export async function writeProjectFile(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}
