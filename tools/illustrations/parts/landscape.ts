import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  type Box,
  type Circle,
  type Fill,
  type Markup,
  type Point,
  type Transform,
} from '../svg';

/** The longest edge of a scene, in SVG units. */
const SCENE_EXTENT = 800;

export function drawSky(palette: Palette, horizonY: number): Markup {
  return (
    drawRect([0, 0, SCENE_EXTENT, SCENE_EXTENT], palette.sky[2]) +
    drawRect([0, 0, SCENE_EXTENT, horizonY], palette.sky)
  );
}

export function drawSun({ light }: Palette, [x, y, radius]: Circle): Markup {
  return [
    drawGlow([x, y, radius * 6], light),
    drawRepeated(3, index =>
      drawCircle([x, y, radius * (1.5 + index * 0.7)], addOpacity(light, 0.09)),
    ),
    drawCircle([x, y, radius], light),
  ].join('');
}

export function drawCloud(
  { light }: Palette,
  at: Point,
  scale: number,
): Markup {
  return drawGroup({ at, scale }, [
    drawPath(
      'M-120 0Q-104 -14 -82 -11C-80 -34 -54 -40 -40 -30C-34 -66 18 -72 30 -38C48 -48 68 -38 70 -20Q104 -24 130 0Z',
      [addOpacity(light, 0.95), addOpacity(light, 0.25)],
    ),
    drawRect([-60, 7, 220, 4], addOpacity(light, 0.35), 2),
  ]);
}

export function drawStars({ light }: Palette, box: Box): Markup {
  return drawScattered(box, Math.round(box[2] / 7), ([x, y], variation) =>
    drawCircle([x, y, 0.5 + variation ** 3 * 1.4], addOpacity(light, 0.8)),
  );
}

export function drawBirds(color: string, box: Box): Markup {
  return drawScattered(box, 5, (at, variation) =>
    drawGroup(
      { at, scale: 0.5 + variation * 0.7, rotation: variation * 40 - 20 },
      [drawPath('M-16 -2Q-7 -9 0 0Q7 -10 17 -5Q7 -5 0 4Q-7 -4 -16 -2Z', color)],
    ),
  );
}

/** Fills the land below a smooth curve through evenly spaced `crestYs`. */
export function drawHill(crestYs: number[], fill: Fill): Markup {
  const step = SCENE_EXTENT / (crestYs.length - 1);
  const curves = crestYs.slice(1).map((y, index) => {
    const previousY = crestYs[index] ?? y;
    const startSlope = (y - (crestYs[index - 1] ?? previousY)) / 6;
    const endSlope = ((crestYs[index + 2] ?? y) - previousY) / 6;
    const x = step * (index + 1);
    return `C${x - (step * 2) / 3} ${previousY + startSlope} ${x - step / 3} ${y - endSlope} ${x} ${y}`;
  });
  return drawPath(
    `M0 ${SCENE_EXTENT}V${crestYs[0]}${curves.join('')}V${SCENE_EXTENT}Z`,
    fill,
  );
}

/** Anchored at the summit. */
export function drawMountain(
  palette: Palette,
  color: string,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawPath(
      'M0 0L38 44L62 50L128 138L160 150L300 320H-300L-170 170L-128 146L-74 66L-46 56Z',
      [color, mixColors(color, palette.sky[2], 0.7)],
    ),
    drawPath(
      'M0 0L38 44L62 50L96 96L62 82L54 112L24 80L4 124L-22 84L-52 116L-58 88L-96 99L-74 66L-46 56Z',
      palette.light,
    ),
    drawPath(
      'M0 0L38 44L62 50L128 138L160 150L300 320H40L62 230L14 160L26 104L-6 58Z',
      [addOpacity(palette.near, 0.5), addOpacity(palette.near, 0.1)],
    ),
  ]);
}

/** `glintX` is the x of the light source that the water reflects. */
export function drawSea(
  palette: Palette,
  horizonY: number,
  glintX: number,
): Markup {
  const { water, light, sky, dark } = palette;
  return [
    drawRect(
      [0, horizonY, SCENE_EXTENT, 340],
      [mixColors(water, sky[2], 0.55), water, mixColors(water, dark, 0.45)],
    ),
    drawScattered([-40, horizonY + 4, 840, 300], 110, ([x, y], variation) =>
      drawRect([x, y, 14 + variation * 60, 1.3], addOpacity(light, 0.16), 1),
    ),
    drawScattered([-1, horizonY + 1, 2, 190], 52, ([offset, y], variation) => {
      const spread = 20 + (y - horizonY) * 0.28;
      return drawEllipse(
        [glintX + offset * spread, y, 8 + variation * spread, 1.2],
        addOpacity(light, 0.85 - (y - horizonY) / 260),
      );
    }),
  ].join('');
}

export function drawSurf(
  { light, gold, accent }: Palette,
  shoreYs: number[],
): Markup {
  const sand = mixColors(gold, light, 0.45);
  const shiftShore = (offset: number): number[] => shoreYs.map(y => y + offset);
  return [
    drawHill(shiftShore(-26), addOpacity(light, 0.2)),
    drawHill(shiftShore(-7), addOpacity(light, 0.9)),
    drawHill(shoreYs, mixColors(gold, accent, 0.15)),
    drawHill(shiftShore(16), [sand, gold]),
  ].join('');
}
