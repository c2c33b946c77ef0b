import { addOpacity, mixColors, PALETTES, type Palette } from '../palettes';
import { drawFence, drawHouse } from '../parts/buildings';
import { drawDog, drawFigure } from '../parts/figure';
import {
  drawChair,
  drawCup,
  drawPendantLamp,
  drawRoom,
  drawTable,
  drawVase,
  drawWindow,
} from '../parts/interior';
import {
  drawCloud,
  drawHill,
  drawSea,
  drawSky,
  drawStars,
  drawSun,
} from '../parts/landscape';
import { drawMeadow, drawTree } from '../parts/plants';
import { drawSailboat } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from '../svg';
import { drawHarbour } from './coast';

export function drawFamilyOutsideHouse(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, dark } = palette;
  return [
    drawSky(palette, 480),
    drawCloud(palette, [440, 130], 1.2),
    drawHill([420, 390, 430, 400], far),
    drawTree(palette, middle, { at: [540, 540], scale: 2.4 }),
    drawHouse(palette, light, { at: [220, 540], scale: 5 }),
    drawHill([540, 536, 540], [gold, middle, near]),
    drawFence(light, [0, 510, 600, 60]),
    drawFigure(palette, {
      at: [236, 690],
      scale: 3.3,
      outfit: 'jacket',
      color: near,
      headwear: 'hat',
      arms: ['out', 'down'],
    }),
    drawFigure(palette, {
      at: [336, 692],
      scale: 3.05,
      outfit: 'dress',
      color: accent,
      headwear: 'bun',
      arms: ['folded', 'folded'],
      isHoldingBaby: true,
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [136, 700],
      scale: 1.85,
      outfit: 'jacket',
      color: accent,
      headwear: 'cap',
      arms: ['down', 'raised'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [428, 704],
      scale: 1.9,
      outfit: 'dress',
      color: light,
      headwear: 'bob',
      isChild: true,
      isMirrored: true,
    }),
    drawDog(dark, { at: [520, 712], scale: 1.7, isMirrored: true }),
    drawMeadow(palette, [0, 770, 600, 40], 1.2),
  ];
}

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

export function drawCradle(palette: Palette): Markup[] {
  const { middle, dark, light, accent, gold } = palette;
  const { night } = PALETTES;
  return [
    drawRoom(palette, middle, 470),
    drawWindow(
      palette,
      [110, 80, 230, 270],
      [
        drawSky(night, 600),
        drawStars(night, [100, 0, 600, 460]),
        drawSun(night, [490, 120, 46]),
        drawHill([520, 470, 520, 480], night.near),
      ],
    ),
    drawPath('M130 470H340L520 600H190Z', addOpacity(light, 0.14)),
    drawPendantLamp(palette, { at: [560, 130] }),
    drawFigure(palette, {
      at: [372, 552],
      scale: 3.3,
      rotation: 2,
      outfit: 'dress',
      color: gold,
      headwear: 'bob',
      arms: ['folded', 'out'],
    }),
    drawGroup({ at: [560, 548] }, [
      drawEllipse([0, 2, 130, 9], addOpacity(dark, 0.4)),
      drawStroke('M-104 -20Q0 18 104 -20M-50 -70L-66 -9M50 -70L66 -9', dark, 7),
      drawEllipse([56, -146, 36, 14], light),
      drawCircle([42, -160, 16], dark),
      drawPath('M-100 -140Q-40 -180 28 -158L34 -140Z', [
        mixColors(accent, light, 0.4),
        accent,
      ]),
      drawPath('M62 -140L44 -222Q116 -214 112 -140Z', [
        light,
        mixColors(light, accent, 0.3),
      ]),
      drawPath('M-112 -142H112Q108 -66 60 -66H-60Q-108 -66 -112 -142Z', [
        light,
        gold,
      ]),
      drawRepeated(11, index =>
        drawStroke(
          `M${index * 19 - 95} -138L${index * 14 - 70} -72`,
          addOpacity(accent, 0.3),
          2,
        ),
      ),
      drawStroke('M-112 -141H112', light, 7),
    ]),
  ];
}

export function drawCottage(palette: Palette): Markup[] {
  const { far, middle, near, light, gold, accent, water } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [650, 250, 36]),
    drawCloud(palette, [540, 120], 1.2),
    drawSea(palette, 320, 650),
    drawPath('M300 322V270Q440 268 500 290L530 322Z', far),
    drawSailboat(palette, accent, { at: [730, 372], scale: 0.42 }),
    drawHill([340, 370, 400, 440, 500], [middle, near]),
    drawTree(palette, near, { at: [80, 420], scale: 2 }),
    drawStroke('M214 170q-14 -24 8 -42t10 -50', addOpacity(light, 0.45), 8),
    drawHouse(palette, light, { at: [256, 440], scale: 3.4 }),
    drawPath('M240 440H272Q330 500 470 600H290Q290 500 240 440Z', [
      mixColors(gold, light, 0.5),
      gold,
    ]),
    drawMeadow(palette, [130, 440, 100, 10], 0.7),
    drawFence(light, [0, 470, 260, 44]),
    drawFence(light, [400, 470, 400, 44]),
    drawFigure(palette, {
      at: [336, 540],
      scale: 1.3,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [394, 546],
      scale: 1.42,
      outfit: 'jacket',
      color: water,
      headwear: 'cap',
      arms: ['out', 'down'],
    }),
    drawMeadow(palette, [0, 560, 280, 50], 1.2),
    drawMeadow(palette, [480, 560, 320, 50], 1.2),
  ];
}
