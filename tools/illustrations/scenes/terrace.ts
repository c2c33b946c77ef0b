import { mixColors, type Palette } from '../palettes';
import { drawFence, drawHouse, drawStreetLamp } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawCloud, drawSky, drawSun } from '../parts/landscape';
import { drawCar } from '../parts/vehicles';
import { drawPath, drawRect, drawRepeated, type Markup } from '../svg';

export function drawTerrace(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 420),
    drawSun(palette, [660, 170, 34]),
    drawCloud(palette, [190, 110], 1.2),
    drawPath(
      'M420 400V130l5 -26l5 26h34l5 -26l5 26V200l15 -20l15 20V130l5 -26l5 26h34l5 -26l5 26V400ZM440 190v-34l7 -10l7 10v34ZM524 190v-34l7 -10l7 10v34Z',
      middle,
    ),
    drawRepeated(4, index =>
      drawHouse(
        { ...palette, accent: middle },
        index === 1 ? light : mixColors(accent, gold, 0.3 + index * 0.12),
        { at: [60 + index * 216, 460], scale: 3.5 },
      ),
    ),
    drawRect([0, 460, 800, 40], far),
    drawRect([0, 500, 800, 100], [near, dark]),
    drawRect([260, 397, 32, 63], accent),
    drawFence(dark, [0, 432, 240, 36]),
    drawFence(dark, [320, 432, 480, 36]),
    drawStreetLamp(palette, { at: [110, 494], scale: 1.5 }),
    drawFigure(palette, {
      at: [300, 494],
      scale: 1.1,
      outfit: 'dress',
      color: middle,
      headwear: 'bob',
      arms: ['down', 'raised'],
    }),
    drawFigure(palette, {
      at: [380, 540],
      scale: 1.35,
      outfit: 'jacket',
      color: light,
      headwear: 'short',
      arms: ['across', 'playing'],
      legs: 'walking',
      isMirrored: true,
    }),
    drawRect([338, 424, 36, 30], gold, 2),
    drawRect([530, 426, 70, 26], gold, 3),
    drawRect([544, 406, 44, 20], accent, 3),
    drawCar(palette, { at: [590, 564], scale: 1.42 }),
  ];
}
