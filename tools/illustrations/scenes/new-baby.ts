import { mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import { drawRoom, drawVase, drawWindow } from '../parts/interior';
import { drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawEllipse, type Markup } from '../svg';

export function drawNewBaby(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water } = palette;
  return [
    drawRoom(palette, middle, 640),
    drawWindow(
      palette,
      [130, 110, 340, 400],
      [
        drawSky(palette, 480),
        drawSun(palette, [400, 330, 70]),
        drawHill([470, 430, 480, 440], far),
        drawHill([520, 560, 510, 540], middle),
      ],
    ),
    drawEllipse([300, 722, 240, 40], mixColors(gold, light, 0.3)),
    drawEllipse([300, 722, 200, 30], gold),
    drawFigure(palette, {
      at: [236, 720],
      scale: 4.5,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [340, 728],
      scale: 4.2,
      outfit: 'dress',
      color: accent,
      headwear: 'bun',
      arms: ['folded', 'folded'],
      isHoldingBaby: true,
      isMirrored: true,
    }),
    drawVase(
      { ...palette, water: mixColors(water, light, 0.6) },
      { at: [530, 680], scale: 1.7 },
    ),
  ];
}
