import type { Palette } from '../palettes';
import { drawDog, drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawMeadow } from '../parts/plants';
import { drawGroup, drawPath, drawStroke, type Markup } from '../svg';

export function drawKite(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 440),
    drawSun(palette, [620, 370, 42]),
    drawCloud(palette, [170, 200], 1.5),
    drawCloud(palette, [700, 270], 0.7),
    drawHill([400, 370, 400, 420, 390], [far, palette.sky[1]]),
    drawHill([430, 450, 470, 440, 460], [middle, far]),
    drawHill([500, 486, 500, 540, 570], [near, dark]),
    drawStroke('M363 378Q480 300 560 130', light, 1),
    drawGroup({ at: [560, 130], rotation: 28 }, [
      drawStroke('M0 70C-30 110 40 130 10 170S20 220 50 230', light, 1.5),
      drawPath('M0 -56L44 -10L0 70L-44 -10Z', light),
      drawPath('M0 -56L44 -10H-44L0 70Z', accent),
      drawPath(
        'M-18 92l20 10v-12l-20 12ZM8 138l20 10v-12l-20 12ZM-8 186l20 10v-12l-20 12Z',
        gold,
      ),
    ]),
    drawFigure(palette, {
      at: [170, 492],
      scale: 1.85,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      arms: ['onHip', 'reaching'],
    }),
    drawFigure(palette, {
      at: [262, 494],
      scale: 0.85,
      outfit: 'jacket',
      color: gold,
      headwear: 'short',
      arms: ['raised', 'raised'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [336, 500],
      scale: 1.14,
      outfit: 'dress',
      color: accent,
      headwear: 'ponytail',
      arms: ['out', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawDog(dark, { at: [430, 510], scale: 1.2, rotation: 6 }),
    drawMeadow(palette, [0, 576, 800, 40], 0.9),
  ];
}
