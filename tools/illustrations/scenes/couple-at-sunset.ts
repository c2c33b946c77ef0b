import type { Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawPath, type Markup } from '../svg';

export function drawCoupleAtSunset(palette: Palette): Markup[] {
  const { near, dark, light, far } = palette;
  return [
    drawSky(palette, 700),
    drawSun({ ...palette, light: palette.gold }, [300, 390, 124]),
    drawCloud({ ...palette, light: palette.gold }, [90, 250], 0.8),
    drawCloud({ ...palette, light: palette.gold }, [510, 180], 0.9),
    drawSea({ ...palette, light: palette.gold }, 490, 300),
    drawPath('M430 492L470 462Q540 446 600 450V492Z', far),
    drawPath('M0 690Q280 630 600 700V800H0Z', [near, dark]),
    drawFigure(palette, {
      at: [238, 672],
      scale: 2.9,
      outfit: 'gown',
      color: light,
      headwear: 'bun',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [370, 676],
      scale: 3.1,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawBirds(dark, [180, 130, 220, 110]),
  ];
}
