import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
  drawSurf,
} from '../parts/landscape';
import { drawSailboat } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg';

export function drawBeach(palette: Palette): Markup[] {
  const { far, middle, dark, light, accent, gold, water } = palette;
  const sandcastleColor = mixColors(gold, accent, 0.35);
  return [
    drawSky(palette, 290),
    drawSun(palette, [190, 130, 36]),
    drawCloud(palette, [560, 140], 1.4),
    drawSea(palette, 280, 190),
    drawPath('M470 282L520 246Q660 222 800 226V282Z', far),
    drawPath('M620 304L664 240Q730 214 800 206V310Z', [middle, far]),
    drawSailboat(palette, light, { at: [340, 308], scale: 0.45 }),
    drawSurf(palette, [450, 430, 436, 400, 380]),
    drawEllipse([620, 540, 130, 16], addOpacity(dark, 0.15)),
    drawGroup({ at: [660, 540], rotation: -10 }, [
      drawStroke('M0 0V-236', dark, 4),
      drawPath('M-124 -168Q-96 -232 0 -232Q96 -232 124 -168Z', accent),
      drawPath(
        'M-76 -168Q-58 -226 0 -232Q-22 -210 -26 -168ZM76 -168Q58 -226 0 -232Q22 -210 26 -168Z',
        light,
      ),
    ]),
    drawFigure(palette, {
      at: [570, 540],
      scale: 1.65,
      outfit: 'dress',
      color: light,
      headwear: 'bob',
      arms: ['onHip', 'down'],
      isMirrored: true,
    }),
    drawPath(
      'M320 540l6 -44h8v6h8v-6h8v14h8v-40h8v6h8v-6h8v40h8v-14h8v6h8v-6h8l6 44Z',
      [sandcastleColor, gold],
    ),
    drawStroke('M370 470V442', dark, 1.5),
    drawPath('M370 442l20 6l-20 7Z', accent),
    drawFigure(palette, {
      at: [278, 544],
      scale: 1.05,
      outfit: 'dress',
      color: accent,
      headwear: 'ponytail',
      arms: ['out', 'reaching'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [150, 510],
      scale: 1.15,
      outfit: 'jacket',
      color: water,
      headwear: 'short',
      arms: ['raised', 'out'],
      legs: 'walking',
      isChild: true,
    }),
    drawCircle([452, 548, 14], [light, water]),
    drawBirds(light, [300, 90, 180, 110]),
  ];
}
