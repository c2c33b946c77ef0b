import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFence, drawHouse } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawCloud,
  drawHill,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawMeadow, drawTree } from '../parts/plants';
import { drawSailboat } from '../parts/vehicles';
import { drawPath, drawStroke, type Markup } from '../svg';

export function drawCottage(palette: Palette): Markup[] {
  const { far, middle, near, light, gold, accent, water } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [650, 250, 36]),
    drawCloud(palette, [540, 120], 1.2),
    drawSea(palette, 320, 650),
    drawPath('M300 322V270Q440 268 500 290L530 322Z', far),
    drawSailboat(palette, accent, { at: [730, 372], scale: 0.42 }),
    drawHill([340, 370, 400, 440, 500], [middle, near]),
    drawTree(palette, near, { at: [80, 420], scale: 2 }),
    drawStroke('M214 170q-14 -24 8 -42t10 -50', addOpacity(light, 0.45), 8),
    drawHouse(palette, light, { at: [256, 440], scale: 3.4 }),
    drawPath('M240 440H272Q330 500 470 600H290Q290 500 240 440Z', [
      mixColors(gold, light, 0.5),
      gold,
    ]),
    drawMeadow(palette, [130, 440, 100, 10], 0.7),
    drawFence(light, [0, 470, 260, 44]),
    drawFence(light, [400, 470, 400, 44]),
    drawFigure(palette, {
      at: [336, 540],
      scale: 1.3,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [394, 546],
      scale: 1.42,
      outfit: 'jacket',
      color: water,
      headwear: 'cap',
      arms: ['out', 'down'],
    }),
    drawMeadow(palette, [0, 560, 280, 50], 1.2),
    drawMeadow(palette, [480, 560, 320, 50], 1.2),
  ];
}
