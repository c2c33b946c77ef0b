import type { Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawMeadow, drawTree } from '../parts/plants';
import {
  drawCircle,
  drawPath,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawAppleTree(palette: Palette): Markup[] {
  const { far, middle, near, accent, gold, water, dark } = palette;
  return [
    drawSky(palette, 560),
    drawSun(palette, [520, 470, 34]),
    drawCloud(palette, [110, 100], 1),
    drawHill([540, 510, 540, 520], far),
    drawHill([600, 580, 590, 610], [middle, near]),
    drawTree(palette, near, { at: [290, 680], scale: 4 }),
    drawRepeated(32, index => {
      // A golden-angle spiral spaces the apples evenly over the crown.
      const angle = index * 2.4;
      const distance = Math.sqrt((index + 0.5) / 32);
      return drawCircle(
        [
          290 + Math.cos(angle) * distance * 200,
          330 + Math.sin(angle) * distance * 140,
          9,
        ],
        [gold, accent, accent],
      );
    }),
    drawStroke('M385 470V612M426 470V612', dark, 2),
    drawFigure(palette, {
      at: [404, 668],
      scale: 1.35,
      outfit: 'seatedDress',
      color: gold,
      headwear: 'ponytail',
      arms: ['playing', 'playing'],
      legs: 'seated',
      isChild: true,
    }),
    drawStroke('M380 613H432', dark, 5),
    drawFigure(palette, {
      at: [160, 716],
      scale: 2.2,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'reaching'],
    }),
    drawRepeated(4, index => drawCircle([72 + index * 12, 690, 8], accent)),
    drawPath('M60 692h60l-8 30h-44Z', gold),
    drawFigure(palette, {
      at: [520, 720],
      scale: 1.2,
      outfit: 'jacket',
      color: water,
      headwear: 'short',
      arms: ['down', 'raised'],
      isChild: true,
      isMirrored: true,
    }),
    drawMeadow(palette, [0, 770, 600, 44], 1.1),
  ];
}
