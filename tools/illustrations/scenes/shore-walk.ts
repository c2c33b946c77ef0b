import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawAbbey } from '../parts/buildings';
import { drawDog, drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
  drawSurf,
} from '../parts/landscape';
import { drawEllipse, drawPath, drawRepeated, type Markup } from '../svg';

export function drawShoreWalk(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [520, 270, 40]),
    drawCloud(palette, [620, 120], 1.3),
    drawCloud(palette, [220, 90], 0.8),
    drawSea(palette, 330, 520),
    drawAbbey(far, { at: [260, 280], scale: 0.5 }),
    drawPath('M0 264Q200 270 320 284L364 332H0Z', far),
    drawPath('M0 190Q90 196 150 240L176 300L230 372H0Z', [middle, near]),
    drawSurf(palette, [380, 410, 460, 480, 530]),
    drawRepeated(9, index =>
      drawEllipse(
        [20 + index * 24, 570 - index * 5 + (index % 2) * 8, 6, 2],
        addOpacity(accent, 0.3),
      ),
    ),
    drawFigure(palette, {
      at: [276, 528],
      scale: 1.9,
      outfit: 'jacket',
      color: near,
      headwear: 'cap',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [356, 524],
      scale: 1.78,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['out', 'down'],
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [460, 534],
      scale: 0.9,
      outfit: 'coat',
      color: mixColors(gold, accent, 0.3),
      headwear: 'ponytail',
      arms: ['out', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawDog(dark, { at: [550, 544], scale: 1.3 }),
    drawBirds(light, [330, 130, 200, 90]),
  ];
}
