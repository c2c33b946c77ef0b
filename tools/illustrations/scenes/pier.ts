import { addOpacity, type Palette } from '../palettes';
import { drawLighthouse } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawTrawler } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawPier(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 380),
    drawSun(palette, [600, 320, 46]),
    drawCloud(palette, [590, 140], 1.3),
    drawCloud(palette, [290, 210], 0.6),
    drawSea(palette, 370, 600),
    drawTrawler(palette, near, { at: [730, 392], scale: 0.4 }),
    drawLighthouse(palette, { at: [130, 430], scale: 2.5 }),
    drawRepeated(6, index => [
      drawRect([index * 84 + 16, 440, 12, 110], [dark, near]),
      index < 5
        ? drawStroke(`M${index * 84 + 22} 448l84 76m0 -76l-84 76`, dark, 3)
        : '',
      drawRepeated(5, row =>
        drawEllipse(
          [index * 84 + 20 + (row % 2) * 5, 552 + row * 8, 18 - row * 2, 2],
          addOpacity(dark, 0.4),
        ),
      ),
    ]),
    drawRect([0, 428, 470, 18], dark),
    drawFigure(palette, {
      at: [330, 428],
      scale: 1.6,
      outfit: 'jacket',
      color: near,
      headwear: 'cap',
      arms: ['onHip', 'out'],
    }),
    drawFigure(palette, {
      at: [398, 428],
      scale: 1.1,
      outfit: 'coat',
      color: accent,
      headwear: 'ponytail',
      arms: ['across', 'reaching'],
      isChild: true,
    }),
    drawStroke('M414 362Q480 280 548 262', dark, 2),
    drawStroke('M548 262Q556 400 550 508', addOpacity(light, 0.8), 0.8),
    drawCircle([550, 508, 4], gold),
    drawPath('M254 404h26l-4 24h-18Z', gold),
    drawBirds(light, [220, 70, 200, 100]),
  ];
}
