import { mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import {
  drawHill,
  drawSea,
  drawSky,
  drawStars,
  drawSun,
} from '../parts/landscape';
import { drawPines } from '../parts/plants';
import { drawCar } from '../parts/vehicles';
import { drawGlow, drawPath, drawStroke, type Markup } from '../svg';

export function drawCampsite(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 380),
    drawStars(palette, [0, 0, 800, 140]),
    drawSun(palette, [430, 310, 30]),
    drawPath(
      'M0 380V250L90 190L150 230L230 170L400 340L470 330L600 200L660 240L730 180L800 230V380Z',
      [far, palette.sky[1]],
    ),
    drawPath(
      'M0 380V290L70 260L200 320L330 372H520L680 290L800 270V380Z',
      middle,
    ),
    drawSea(palette, 370, 430),
    drawHill([470, 490, 500, 490, 470], [near, dark]),
    drawPines(dark, [-10, 490, 130, 40], 3),
    drawCar(palette, {
      at: [690, 530],
      scale: 0.95,
      isMirrored: true,
    }),
    drawGlow([250, 500, 170], gold),
    drawPath('M250 430L150 440L110 536H250Z', accent),
    drawPath('M250 430L180 540H320Z', [gold, mixColors(gold, accent, 0.5)]),
    drawPath('M250 450L226 540H274Z', light),
    drawStroke('M250 430L356 544', light, 0.8),
    drawFigure(palette, {
      at: [474, 548],
      scale: 1.35,
      outfit: 'coat',
      color: gold,
      headwear: 'ponytail',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [504, 550],
      scale: 1.46,
      outfit: 'jacket',
      color: accent,
      headwear: 'short',
      isMirrored: true,
    }),
    drawGlow([400, 540, 70], gold),
    drawPath('M388 556Q380 540 394 526Q396 536 402 516Q420 540 412 556Z', [
      light,
      gold,
    ]),
    drawStroke('M380 562L420 554M380 554L420 562', dark, 4),
  ];
}
