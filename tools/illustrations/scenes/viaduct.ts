import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawTree } from '../parts/plants';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  getNoise,
  type Markup,
} from '../svg';

export function drawViaduct(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  const arches = drawRepeated(
    9,
    index => `M${index * 96 - 20} 560V372a36 36 0 0 1 72 0V560Z`,
  );
  return [
    drawSky(palette, 340),
    drawSun(palette, [620, 150, 46]),
    drawCloud(palette, [150, 110], 1.1),
    drawHill([260, 220, 270, 240, 200], [far, palette.sky[2]]),
    drawHill([360, 400, 440, 400, 350], [mixColors(middle, far, 0.5), gold]),
    drawPath(
      'M400 440Q470 460 400 490T430 600H280Q300 510 380 484T400 440Z',
      light,
    ),
    drawPath(`M-30 312H830V560H-30Z${arches}`, [
      accent,
      mixColors(accent, dark, 0.6),
    ]),
    drawRect([0, 306, 800, 9], mixColors(accent, gold, 0.5)),
    drawRepeated(3, carriage => [
      drawRect([80 + carriage * 124, 266, 118, 34], [near, dark], 7),
      drawRepeated(6, index =>
        drawRect([88 + carriage * 124 + index * 17.5, 274, 12, 12], light, 2),
      ),
      drawStroke(`M${96 + carriage * 124} 301h12m62 0h12`, dark, 10),
    ]),
    drawPath(
      'M452 300V258H488V272H512q6 -14 12 0H544V254H556V272Q568 274 568 300Z',
      dark,
    ),
    drawRect([462, 266, 16, 12], gold),
    drawRepeated(4, index => drawCircle([476 + index * 25, 297, 9], dark)),
    drawRepeated(12, index =>
      drawCircle(
        [
          548 - index * 17 - index ** 1.6,
          244 - Math.sqrt(index) * 17 + getNoise(index) * 8,
          7 + index * 2.2,
        ],
        addOpacity(light, 0.9 - index * 0.06),
      ),
    ),
    drawHill([440, 500, 570, 540, 460], [middle, near]),
    drawTree(palette, near, { at: [70, 560], scale: 1.4 }),
    drawTree(palette, near, { at: [720, 570], scale: 1.2 }),
    drawHill([560, 580, 600, 590, 560], dark),
  ];
}
