import { addOpacity, type Palette } from '../palettes';
import { drawStringLights } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawSea, drawSky, drawStars, drawSun } from '../parts/landscape';
import {
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from '../svg';

export function drawDance(palette: Palette): Markup[] {
  const { middle, near, dark, light, accent, gold } = palette;
  const drawCouple = (dressColor: string, transform: Transform): Markup =>
    drawGroup(transform, [
      drawFigure(palette, {
        at: [-25, 0],
        rotation: 2,
        outfit: 'jacket',
        color: near,
        headwear: 'short',
        arms: ['onHip', 'raised'],
        legs: 'walking',
      }),
      drawFigure(palette, {
        at: [26, 0],
        scale: 0.96,
        rotation: -2,
        outfit: 'dress',
        color: dressColor,
        headwear: 'ponytail',
        arms: ['reaching', 'raised'],
        isMirrored: true,
      }),
    ]);
  return [
    drawSky(palette, 400),
    drawStars(palette, [0, 0, 800, 150]),
    drawSun(palette, [240, 360, 40]),
    drawSea(palette, 380, 240),
    drawStroke(
      `M0 420H800M0 432H800${drawRepeated(41, index => `M${index * 20} 420v50`)}`,
      dark,
      2.4,
    ),
    drawRect([0, 468, 800, 132], [palette.far, near]),
    drawEllipse([400, 545, 200, 32], addOpacity(gold, 0.35)),
    drawPath(
      `M0 0H800V470H788V130Q780 30 600 24H200Q20 30 12 130V470H0Z`,
      dark,
    ),
    drawStringLights(palette, [10, 110], [400, 24]),
    drawStringLights(palette, [400, 24], [790, 110]),
    drawStringLights(palette, [60, 56], [740, 56]),
    drawCouple(middle, { at: [130, 494], scale: 1.35 }),
    drawCouple(light, { at: [676, 500], scale: 1.45, isMirrored: true }),
    drawCouple(accent, { at: [400, 556], scale: 2.7 }),
  ];
}
