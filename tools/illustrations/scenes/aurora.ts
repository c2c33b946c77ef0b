import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawHouse } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawHill,
  drawMountain,
  drawSea,
  drawSky,
  drawStars,
} from '../parts/landscape';
import {
  drawGlow,
  drawRect,
  drawRepeated,
  getNoise,
  type Markup,
} from '../svg';

export function drawAurora(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold } = palette;
  const green = '#7DF0B8';
  const drawRays = (baseY: number, phase: number): Markup =>
    drawRepeated(200, index => {
      const height = 130 + Math.sin(index / 9) * 24 + getNoise(index) * 26;
      const bottom = baseY + Math.sin(index / 24 + phase) * 52 - index * 0.4;
      return drawRect(
        [index * 4, bottom - height, 4, height],
        [
          '#B070E000',
          '#8F8FE022',
          addOpacity(green, 0.25),
          addOpacity(green, 0.7),
          addOpacity(green, 0),
        ],
      );
    });
  return [
    drawSky(palette, 440),
    drawStars(palette, [0, 0, 800, 360]),
    drawRays(200, 2),
    drawRays(330, 0),
    drawMountain({ ...palette, light: mixColors(light, far, 0.5) }, near, {
      at: [130, 270],
      scale: 0.8,
    }),
    drawMountain({ ...palette, light: mixColors(light, far, 0.5) }, middle, {
      at: [660, 290],
      scale: 0.7,
    }),
    drawSea({ ...palette, light: green }, 420, 400),
    drawHill([500, 520, 530, 500, 480], [mixColors(light, far, 0.45), far]),
    drawGlow([640, 500, 120], addOpacity(gold, 0.7)),
    drawHouse({ ...palette, accent: light }, accent, {
      at: [630, 520],
      scale: 1.3,
    }),
    drawFigure(palette, {
      at: [270, 562],
      scale: 1.45,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [334, 564],
      scale: 1.55,
      outfit: 'jacket',
      color: gold,
      headwear: 'cap',
      arms: ['out', 'raised'],
    }),
  ];
}
