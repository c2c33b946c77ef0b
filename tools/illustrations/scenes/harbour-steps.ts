import { addOpacity, type Palette } from '../palettes';
import {
  drawHouseRow,
  drawLighthouse,
  drawStreetLamp,
} from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawSailboat } from '../parts/vehicles';
import {
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawHarbourSteps(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold, middle } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [400, 220, 32]),
    drawCloud(palette, [150, 130], 1),
    drawSea(palette, 300, 400),
    drawRect([0, 356, 330, 8], near),
    drawLighthouse(palette, { at: [315, 357], scale: 0.5 }),
    drawSailboat(palette, accent, { at: [500, 380], scale: 0.45 }),
    drawRect([0, 460, 600, 340], middle),
    drawHouseRow(palette, {
      from: [0, 440],
      count: 11,
      scale: 0.8,
      slope: 0.07,
    }),
    drawHouseRow(palette, {
      from: [20, 520],
      count: 8,
      scale: 1.15,
      slope: 0.07,
    }),
    drawHouseRow(palette, {
      from: [200, 650],
      count: 4,
      scale: 1.7,
      slope: 0.12,
    }),
    drawRect(
      [0, 380, 600, 420],
      [
        addOpacity(palette.sky[2], 0),
        addOpacity(palette.sky[2], 0.7),
        palette.far,
      ],
    ),
    drawPath(`M0 800V560${'h50v17'.repeat(12)}V800Z`, [near, dark]),
    drawRepeated(12, index =>
      drawRect([index * 50, 560 + index * 17, 52, 3], gold),
    ),
    drawStroke(
      `M0 490L600 694${drawRepeated(6, index => `M${index * 100 + 20} ${497 + index * 34}v64`)}`,
      dark,
      3,
    ),
    drawStreetLamp(palette, { at: [76, 578], scale: 1.8 }),
    drawFigure(palette, {
      at: [226, 628],
      scale: 1.9,
      outfit: 'coat',
      color: near,
      headwear: 'hat',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [292, 645],
      scale: 1.08,
      outfit: 'dress',
      color: accent,
      headwear: 'ponytail',
      arms: ['raised', 'out'],
      isChild: true,
    }),
    drawBirds(light, [300, 80, 240, 90]),
  ];
}
