import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawMeadow, drawTree } from '../parts/plants';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  drawStroke,
  type Markup,
} from '../svg';

export function drawChapel(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  const stoneColor = mixColors(light, far, 0.35);
  return [
    drawSky(palette, 420),
    drawSun(palette, [640, 220, 44]),
    drawCloud(palette, [130, 130], 1.1),
    drawHill([370, 340, 380, 350, 380], far),
    drawTree(palette, near, { at: [90, 450], scale: 2 }),
    drawRect([340, 330, 260, 120], [stoneColor, far]),
    drawPath('M330 334V262H580L612 334Z', [
      accent,
      mixColors(accent, dark, 0.4),
    ]),
    drawRepeated(4, index =>
      drawPath(`M${386 + index * 54} 416v-42q0 -16 12 -24q12 8 12 24v42Z`, [
        near,
        gold,
      ]),
    ),
    drawRect([240, 190, 110, 260], [light, stoneColor]),
    drawRect([330, 190, 20, 260], addOpacity(near, 0.25)),
    drawPath('M232 192L295 50L358 192Z', near),
    drawPath('M320 192L295 50L358 192Z', addOpacity(dark, 0.4)),
    drawStroke('M295 52V26M286 35h18M240 282h110', near, 3),
    drawPath(
      'M274 262v-28q0 -16 14 -24q14 8 14 24v28ZM262 450v-52q0 -26 26 -38q26 12 26 38v52Z',
      dark,
    ),
    drawCircle([288, 320, 16], gold),
    drawStroke('M288 309V320L296 325', dark, 2),
    drawHill([446, 448, 444, 450], [middle, near]),
    drawPath('M262 448H314Q400 490 580 600H270Q300 500 262 448Z', [gold, far]),
    drawTree(palette, middle, { at: [730, 470], scale: 1.5 }),
    drawFigure(palette, {
      at: [206, 520],
      scale: 1.25,
      outfit: 'dress',
      color: accent,
      headwear: 'hat',
      arms: ['down', 'raised'],
    }),
    drawFigure(palette, {
      at: [160, 526],
      scale: 1.38,
      outfit: 'jacket',
      color: far,
      headwear: 'short',
    }),
    drawFigure(palette, {
      at: [570, 524],
      scale: 1.28,
      outfit: 'dress',
      color: gold,
      headwear: 'bun',
      arms: ['down', 'raised'],
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [380, 566],
      scale: 1.7,
      outfit: 'gown',
      color: light,
      headwear: 'bun',
      arms: ['folded', 'out'],
    }),
    drawFigure(palette, {
      at: [456, 570],
      scale: 1.82,
      outfit: 'jacket',
      color: dark,
      headwear: 'short',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawScattered([220, 350, 350, 170], 80, ([x, y], variation) =>
      drawEllipse([x, y, 2.4, 1 + variation], variation > 0.4 ? light : accent),
    ),
    drawMeadow(palette, [0, 580, 250, 30]),
    drawMeadow(palette, [590, 580, 210, 30]),
  ];
}
