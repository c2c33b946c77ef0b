import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawDog, drawFigure } from '../parts/figure';
import { drawRoom, drawVase } from '../parts/interior';
import { drawSailboat } from '../parts/vehicles';
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawPiano(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold, middle } = palette;
  const woodColor = mixColors(accent, dark, 0.62);
  return [
    drawRoom(palette, mixColors(near, middle, 0.4), 490),
    drawGlow([660, 200, 400], addOpacity(gold, 0.8)),
    drawEllipse([380, 556, 310, 34], accent),
    drawEllipse([380, 556, 270, 24], mixColors(accent, gold, 0.4)),
    drawRect([290, 60, 170, 124], gold),
    drawGroup({ at: [299, 69], scale: 0.19 }, [
      drawRect([0, 0, 800, 560], palette.sky),
      drawRect([0, 400, 800, 160], palette.water),
      drawSailboat(palette, accent, { at: [400, 450], scale: 3 }),
    ]),
    drawRect(
      [180, 240, 390, 280],
      [woodColor, mixColors(woodColor, dark, 0.6)],
    ),
    drawRect([170, 230, 410, 13], woodColor, 3),
    drawStroke(
      'M202 262h84v84h-84ZM464 262h84v84h-84ZM202 420h346v80h-346Z',
      addOpacity(gold, 0.4),
      1.5,
    ),
    drawPath('M318 280l56 5l56 -5v72h-112Z', light),
    drawRepeated(5, index =>
      drawStroke(
        `M326 ${296 + index * 11}h40m16 0h40`,
        addOpacity(dark, 0.4),
        1.5,
      ),
    ),
    drawRect([172, 366, 406, 24], light),
    drawRepeated(40, index => [
      drawRect([181 + index * 10, 366, 0.7, 24], near),
      [2, 6].includes(index % 7)
        ? ''
        : drawRect([178.5 + index * 10, 366, 5.5, 14], dark),
    ]),
    drawRect([166, 390, 418, 14], woodColor, 3),
    drawStroke('M184 404V526M566 404V526', woodColor, 14),
    drawVase(palette, { at: [220, 230], scale: 1.1 }),
    drawStroke('M660 220V528M632 530h56', dark, 6),
    drawPath('M626 140h68l26 88h-120Z', [gold, light]),
    drawFigure(palette, {
      at: [346, 602],
      scale: 3.2,
      outfit: 'blouse',
      color: gold,
      headwear: 'bun',
      arms: ['playing', 'playing'],
      legs: 'hidden',
    }),
    drawFigure(palette, {
      at: [432, 554],
      scale: 2.15,
      outfit: 'blouse',
      color: palette.sky[1],
      headwear: 'ponytail',
      arms: ['playing', 'playing'],
      legs: 'hidden',
      isChild: true,
    }),
    drawStroke('M300 476L294 556M474 476L480 556M298 524H476', dark, 9),
    drawRect([282, 454, 210, 24], [accent, woodColor], 9),
    drawDog(dark, { at: [110, 560], scale: 2 }),
  ];
}
