import { mixColors, type Palette } from '../palettes';
import { drawBunting } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawChair, drawCup, drawRoom, drawTable } from '../parts/interior';
import {
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from '../svg';

export function drawBirthday(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold, middle } = palette;
  const seat: Transform = { at: [186, 618], scale: 3.3 };
  return [
    drawRoom(palette, mixColors(accent, dark, 0.55), 490),
    drawGlow([400, 320, 560], mixColors(gold, light, 0.3)),
    drawBunting(palette, [-10, 40], [400, 30]),
    drawBunting(palette, [400, 30], [810, 40]),
    drawFigure(palette, {
      at: [300, 520],
      scale: 2.9,
      outfit: 'dress',
      color: accent,
      headwear: 'bob',
      arms: ['out', 'folded'],
    }),
    drawFigure(palette, {
      at: [510, 520],
      scale: 3.1,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [640, 556],
      scale: 1.8,
      outfit: 'dress',
      color: gold,
      headwear: 'ponytail',
      arms: ['raised', 'raised'],
      isChild: true,
      isMirrored: true,
    }),
    drawChair(dark, seat),
    drawFigure(palette, {
      ...seat,
      outfit: 'seatedDress',
      color: palette.water,
      headwear: 'bun',
      legs: 'seated',
      arms: ['across', 'reaching'],
    }),
    drawTable(palette, { at: [400, 416] }),
    drawRect([344, 362, 112, 50], [accent, middle], 5),
    drawPath(
      `M342 372q0 -14 12 -14h92q12 0 12 14${'a7.25 8 0 0 1 -14.5 0'.repeat(8)}Z`,
      light,
    ),
    drawStroke('M330 413H470', dark, 4),
    drawRepeated(7, index => [
      drawRect([357 + index * 14, 336, 3.5, 22], near),
      drawGlow([359 + index * 14, 328, 26], light),
      drawEllipse([359 + index * 14, 328, 3, 6], [light, accent]),
    ]),
    drawCup(light, { at: [288, 415] }),
    drawCup(light, { at: [516, 415] }),
  ];
}
