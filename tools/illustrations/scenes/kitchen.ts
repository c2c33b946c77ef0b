import { mixColors, type Palette } from '../palettes';
import { drawFigure } from '../parts/figure';
import {
  drawChair,
  drawCup,
  drawRoom,
  drawTable,
  drawWindow,
} from '../parts/interior';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from '../svg';
import { drawHarbour } from './harbour';

export function drawKitchen(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold, water } = palette;
  const leftSeat: Transform = { at: [180, 612], scale: 3.4 };
  const rightSeat: Transform = { at: [610, 590], scale: 2.6, isMirrored: true };
  return [
    drawRoom(palette, mixColors(gold, light, 0.3), 480),
    drawWindow(palette, [250, 80, 300, 240], drawHarbour(palette)),
    drawRepeated(2, row => [
      drawRepeated(
        3,
        index =>
          drawCircle([660 + index * 46, 142 + row * 80, 19], light) +
          drawCircle(
            [660 + index * 46, 142 + row * 80, 11],
            row ? accent : water,
          ),
      ),
      drawRect([630, 160 + row * 80, 170, 7], near),
    ]),
    drawCircle([100, 150, 38], near),
    drawCircle([100, 150, 31], light),
    drawStroke('M100 127V150L114 159', dark, 3),
    drawChair(dark, leftSeat),
    drawFigure(palette, {
      ...leftSeat,
      outfit: 'seatedDress',
      color: near,
      headwear: 'bun',
      legs: 'seated',
      arms: ['across', 'reaching'],
    }),
    drawChair(dark, rightSeat),
    drawFigure(palette, {
      ...rightSeat,
      outfit: 'seatedDress',
      color: accent,
      headwear: 'ponytail',
      legs: 'seated',
      arms: ['folded', 'reaching'],
      isChild: true,
    }),
    drawTable(palette, { at: [400, 410] }),
    drawGroup({ at: [350, 410] }, [
      drawStroke('M-24 -38Q-52 -40 -26 -12M24 -16Q40 -18 44 -42', water, 6),
      drawPath('M-20 0Q-42 -30 -14 -48H14Q42 -30 20 0Z', [water, near]),
      drawCircle([0, -52, 5], near),
      drawStroke('M-28 -24H28', light, 4),
    ]),
    drawCup(accent, { at: [282, 409] }),
    drawCup(water, { at: [520, 409] }),
    drawPath('M416 410Q416 378 448 378Q480 378 480 410Z', [
      gold,
      mixColors(gold, accent, 0.6),
    ]),
    drawStroke('M432 394l6 -8M446 394l6 -9M460 395l5 -7', light, 2),
  ];
}
