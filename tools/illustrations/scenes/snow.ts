import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawHouseRow } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawPines } from '../parts/plants';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawScattered,
  drawStroke,
  type Markup,
} from '../svg';

export function drawSnow(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 320),
    drawSun(palette, [590, 210, 36]),
    drawHill([240, 220, 270, 260, 220], [far, light]),
    drawPines(middle, [20, 262, 300, 30], 0.6),
    drawHill([330, 310, 340, 330, 300], [light, far, far]),
    drawHouseRow(
      { ...palette, light: mixColors(accent, far, 0.6), accent: light },
      { from: [400, 368], count: 6, scale: 0.9, slope: -0.04 },
    ),
    drawPines(near, [-10, 376, 170, 40], 2),
    drawHill([390, 410, 460, 510, 530], [light, far]),
    drawStroke(
      'M0 440Q140 448 236 500M0 452Q130 460 222 508',
      addOpacity(middle, 0.5),
      2,
    ),
    drawGroup({ at: [290, 520], rotation: 12 }, [
      drawFigure(palette, {
        at: [-14, 38],
        scale: 1.25,
        outfit: 'coat',
        color: accent,
        headwear: 'ponytail',
        arms: ['raised', 'reaching'],
        legs: 'seated',
        isChild: true,
      }),
      drawRect([-44, -12, 100, 24], light),
      drawStroke('M-48 8H48Q68 6 60 -12M-30 8V-12M30 8V-12', dark, 3.5),
      drawRect([-46, -17, 94, 7], gold, 3),
    ]),
    drawFigure(palette, {
      at: [480, 556],
      scale: 1.45,
      outfit: 'jacket',
      color: water,
      headwear: 'cap',
      arms: ['out', 'out'],
      legs: 'walking',
      isChild: true,
    }),
    drawStroke('M350 520Q410 520 448 481', dark, 1.2),
    drawGroup({ at: [660, 560] }, [
      drawEllipse([0, 0, 50, 6], addOpacity(middle, 0.5)),
      drawCircle([0, -36, 40], [light, light, middle]),
      drawCircle([0, -92, 25], [light, light, middle]),
      drawPath('M-26 -110h52v-5h-11v-24h-30v24h-11Z', dark),
      drawStroke(
        'M-10 -98h0.1M5 -98h0.1M0 -52h0.1M0 -36h0.1M-36 -52L-64 -74M36 -52L62 -68',
        dark,
        4,
      ),
      drawStroke('M-20 -73Q0 -64 20 -73L24 -46M-4 -90l-12 2', accent, 6),
    ]),
    drawScattered([0, 0, 800, 600], 240, ([x, y], variation) =>
      drawCircle([x, y, 0.8 + variation * 2], addOpacity(light, 0.85)),
    ),
  ];
}
