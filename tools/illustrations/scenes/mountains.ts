import { mixColors, type Palette } from '../palettes';
import { drawHouse } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawCloud,
  drawHill,
  drawMountain,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawMeadow, drawPines } from '../parts/plants';
import { drawStroke, type Markup } from '../svg';

export function drawMountains(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 400),
    drawSun(palette, [130, 110, 28]),
    drawHill([330, 300, 320, 280], far),
    drawMountain(palette, far, { at: [170, 190], scale: 0.9 }),
    drawMountain(palette, far, { at: [700, 160] }),
    drawMountain(palette, mixColors(far, water, 0.5), {
      at: [440, 60],
      scale: 1.35,
    }),
    drawCloud(palette, [660, 90], 0.9),
    drawPines(mixColors(near, far, 0.5), [380, 404, 420, 30], 0.7),
    drawHill([380, 420, 440, 424, 410], [mixColors(middle, gold, 0.3), middle]),
    drawHouse(palette, light, { at: [610, 470], scale: 0.8 }),
    drawPines(near, [690, 500, 130, 50], 2),
    drawHill([480, 490, 510, 560, 590], [middle, near]),
    drawFigure(palette, {
      at: [120, 514],
      scale: 1.45,
      outfit: 'jacket',
      color: water,
      headwear: 'hat',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawStroke('M152 430L160 514', palette.dark, 2),
    drawFigure(palette, {
      at: [210, 520],
      scale: 1.35,
      outfit: 'jacket',
      color: accent,
      headwear: 'bob',
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [290, 528],
      scale: 1.15,
      outfit: 'jacket',
      color: light,
      headwear: 'ponytail',
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [370, 536],
      scale: 0.95,
      outfit: 'jacket',
      color: gold,
      headwear: 'cap',
      arms: ['down', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawMeadow(palette, [0, 580, 800, 36], 0.9),
  ];
}
