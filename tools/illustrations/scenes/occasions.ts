import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawBunting, drawStringLights } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawChair, drawCup, drawRoom, drawTable } from '../parts/interior';
import {
  drawBirds,
  drawCloud,
  drawHill,
  drawSea,
  drawSky,
  drawStars,
  drawSun,
} from '../parts/landscape';
import { drawBloom, drawMeadow, drawSprig, drawTree } from '../parts/plants';
import { drawCar } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  drawStroke,
  type Circle,
  type Markup,
  type Point,
  type Transform,
} from '../svg';

export function drawFair(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 460),
    drawSun(palette, [530, 240, 44]),
    drawCloud(palette, [200, 210], 1),
    drawHill([400, 370, 410, 390, 420], far),
    drawFerrisWheel(palette, [530, 240]),
    drawHill([470, 462, 470], [middle, near]),
    drawStripedTent(palette, accent, { at: [150, 480], scale: 1.3 }),
    drawStripedTent(palette, water, { at: [750, 478], scale: 0.8 }),
    drawBunting(palette, [-20, 20], [420, -10]),
    drawFigure(palette, {
      at: [330, 566],
      scale: 1.7,
      outfit: 'dress',
      color: light,
      headwear: 'bun',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawStroke('M420 455Q434 420 428 384', light, 1),
    drawEllipse([428, 364, 17, 21], [gold, accent]),
    drawFigure(palette, {
      at: [394, 568],
      scale: 1.05,
      outfit: 'dress',
      color: gold,
      headwear: 'ponytail',
      arms: ['raised', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawFigure(palette, {
      at: [600, 520],
      scale: 1,
      outfit: 'jacket',
      color: accent,
      headwear: 'hat',
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [630, 522],
      scale: 0.94,
      outfit: 'dress',
      color: gold,
      headwear: 'bob',
      isMirrored: true,
    }),
    drawMeadow(palette, [0, 596, 800, 20], 0.7),
  ];
}

export function drawDance(palette: Palette): Markup[] {
  const { middle, near, dark, light, accent, gold } = palette;
  const drawCouple = (dressColor: string, transform: Transform): Markup =>
    drawGroup(transform, [
      drawFigure(palette, {
        at: [-25, 0],
        rotation: 2,
        outfit: 'jacket',
        color: near,
        headwear: 'short',
        arms: ['onHip', 'raised'],
        legs: 'walking',
      }),
      drawFigure(palette, {
        at: [26, 0],
        scale: 0.96,
        rotation: -2,
        outfit: 'dress',
        color: dressColor,
        headwear: 'ponytail',
        arms: ['reaching', 'raised'],
        isMirrored: true,
      }),
    ]);
  return [
    drawSky(palette, 400),
    drawStars(palette, [0, 0, 800, 150]),
    drawSun(palette, [240, 360, 40]),
    drawSea(palette, 380, 240),
    drawStroke(
      `M0 420H800M0 432H800${drawRepeated(41, index => `M${index * 20} 420v50`)}`,
      dark,
      2.4,
    ),
    drawRect([0, 468, 800, 132], [palette.far, near]),
    drawEllipse([400, 545, 200, 32], addOpacity(gold, 0.35)),
    drawPath(
      `M0 0H800V470H788V130Q780 30 600 24H200Q20 30 12 130V470H0Z`,
      dark,
    ),
    drawStringLights(palette, [10, 110], [400, 24]),
    drawStringLights(palette, [400, 24], [790, 110]),
    drawStringLights(palette, [60, 56], [740, 56]),
    drawCouple(middle, { at: [130, 494], scale: 1.35 }),
    drawCouple(light, { at: [676, 500], scale: 1.45, isMirrored: true }),
    drawCouple(accent, { at: [400, 556], scale: 2.7 }),
  ];
}

export function drawChapel(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  const stoneColor = mixColors(light, far, 0.35);
  return [
    drawSky(palette, 420),
    drawSun(palette, [640, 220, 44]),
    drawCloud(palette, [130, 130], 1.1),
    drawHill([370, 340, 380, 350, 380], far),
    drawTree(palette, near, { at: [90, 450], scale: 2 }),
    drawRect([340, 330, 260, 120], [stoneColor, far]),
    drawPath('M330 334V262H580L612 334Z', [
      accent,
      mixColors(accent, dark, 0.4),
    ]),
    drawRepeated(4, index =>
      drawPath(`M${386 + index * 54} 416v-42q0 -16 12 -24q12 8 12 24v42Z`, [
        near,
        gold,
      ]),
    ),
    drawRect([240, 190, 110, 260], [light, stoneColor]),
    drawRect([330, 190, 20, 260], addOpacity(near, 0.25)),
    drawPath('M232 192L295 50L358 192Z', near),
    drawPath('M320 192L295 50L358 192Z', addOpacity(dark, 0.4)),
    drawStroke('M295 52V26M286 35h18M240 282h110', near, 3),
    drawPath(
      'M274 262v-28q0 -16 14 -24q14 8 14 24v28ZM262 450v-52q0 -26 26 -38q26 12 26 38v52Z',
      dark,
    ),
    drawCircle([288, 320, 16], gold),
    drawStroke('M288 309V320L296 325', dark, 2),
    drawHill([446, 448, 444, 450], [middle, near]),
    drawPath('M262 448H314Q400 490 580 600H270Q300 500 262 448Z', [gold, far]),
    drawTree(palette, middle, { at: [730, 470], scale: 1.5 }),
    drawFigure(palette, {
      at: [206, 520],
      scale: 1.25,
      outfit: 'dress',
      color: accent,
      headwear: 'hat',
      arms: ['down', 'raised'],
    }),
    drawFigure(palette, {
      at: [160, 526],
      scale: 1.38,
      outfit: 'jacket',
      color: far,
      headwear: 'short',
    }),
    drawFigure(palette, {
      at: [570, 524],
      scale: 1.28,
      outfit: 'dress',
      color: gold,
      headwear: 'bun',
      arms: ['down', 'raised'],
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [380, 566],
      scale: 1.7,
      outfit: 'gown',
      color: light,
      headwear: 'bun',
      arms: ['folded', 'out'],
    }),
    drawFigure(palette, {
      at: [456, 570],
      scale: 1.82,
      outfit: 'jacket',
      color: dark,
      headwear: 'short',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawScattered([220, 350, 350, 170], 80, ([x, y], variation) =>
      drawEllipse([x, y, 2.4, 1 + variation], variation > 0.4 ? light : accent),
    ),
    drawMeadow(palette, [0, 580, 250, 30]),
    drawMeadow(palette, [590, 580, 210, 30]),
  ];
}

export function drawWeddingCar(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, gold, accent } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [580, 240, 58]),
    drawCloud(palette, [200, 130], 1.4),
    drawHill([290, 260, 300, 290, 270], far),
    drawHill([330, 350, 320, 360, 330], [mixColors(far, accent, 0.4), far]),
    drawTree(palette, near, { at: [110, 400], scale: 1.1 }),
    drawHill([390, 400, 420, 390, 370], [middle, near]),
    drawRect([0, 474, 800, 66], [far, gold]),
    drawRect([0, 540, 800, 60], near),
    drawRepeated(3, index => [
      drawStroke(
        `M226 478Q180 ${476 + index * 8} ${110 + index * 28} ${496 + index * 8}`,
        light,
        1,
      ),
      drawGroup(
        { at: [104 + index * 28, 496 + index * 8], rotation: index * 40 },
        [drawRect([-8, -5, 16, 10], light, 2)],
      ),
    ]),
    drawCar(palette, { hasPassengers: true, at: [420, 514], scale: 2.1 }),
    drawStroke('M460 364L600 426', light, 3),
    drawBloom(palette, light, [600, 424, 10]),
    drawBirds(dark, [380, 110, 220, 80]),
    drawMeadow(palette, [0, 572, 800, 40]),
  ];
}

export function drawBouquet(palette: Palette): Markup[] {
  const { near, middle, light, gold, accent, dark } = palette;
  const blooms: Circle[] = [
    [300, 210, 50],
    [205, 260, 48],
    [396, 256, 52],
    [150, 350, 40],
    [452, 350, 42],
    [225, 420, 48],
    [380, 424, 46],
    [240, 335, 46],
    [366, 338, 46],
    [300, 290, 44],
    [302, 390, 56],
  ];
  const colors = [light, gold, mixColors(accent, light, 0.5)];
  return [
    drawRect([0, 0, 600, 800], [mixColors(accent, dark, 0.5), accent]),
    drawGlow([300, 330, 420], gold),
    drawRepeated(11, index =>
      drawSprig(index % 2 ? near : mixColors(near, dark, 0.5), {
        at: [300, 400],
        scale: 2.2 + (index % 2) * 0.3,
        rotation: index * 22 - 110,
      }),
    ),
    drawRepeated(9, index =>
      drawStroke(
        `M${220 + index * 20} 430Q300 580 ${332 - index * 8} ${710 + (index % 3) * 7}`,
        index % 2 ? middle : near,
        7,
      ),
    ),
    ...blooms.map((bloom, index) =>
      drawBloom(palette, colors[index % 3] ?? light, bloom),
    ),
    drawStroke(
      'M300 574C200 500 190 620 300 574C400 500 410 620 300 574M300 574Q240 630 220 700M300 574Q380 620 392 684',
      light,
      11,
    ),
    drawRect([276, 558, 48, 34], light, 8),
  ];
}

export function drawBirthday(palette: Palette): Markup[] {
  const { near, dark, light, accent, gold, middle } = palette;
  const seat: Transform = { at: [186, 618], scale: 3.3 };
  return [
    drawRoom(palette, mixColors(accent, dark, 0.55), 490),
    drawGlow([400, 320, 560], mixColors(gold, light, 0.3)),
    drawBunting(palette, [-10, 40], [400, 30]),
    drawBunting(palette, [400, 30], [810, 40]),
    drawFigure(palette, {
      at: [300, 520],
      scale: 2.9,
      outfit: 'dress',
      color: accent,
      headwear: 'bob',
      arms: ['out', 'folded'],
    }),
    drawFigure(palette, {
      at: [510, 520],
      scale: 3.1,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [640, 556],
      scale: 1.8,
      outfit: 'dress',
      color: gold,
      headwear: 'ponytail',
      arms: ['raised', 'raised'],
      isChild: true,
      isMirrored: true,
    }),
    drawChair(dark, seat),
    drawFigure(palette, {
      ...seat,
      outfit: 'seatedDress',
      color: palette.water,
      headwear: 'bun',
      legs: 'seated',
      arms: ['across', 'reaching'],
    }),
    drawTable(palette, { at: [400, 416] }),
    drawRect([344, 362, 112, 50], [accent, middle], 5),
    drawPath(
      `M342 372q0 -14 12 -14h92q12 0 12 14${'a7.25 8 0 0 1 -14.5 0'.repeat(8)}Z`,
      light,
    ),
    drawStroke('M330 413H470', dark, 4),
    drawRepeated(7, index => [
      drawRect([357 + index * 14, 336, 3.5, 22], near),
      drawGlow([359 + index * 14, 328, 26], light),
      drawEllipse([359 + index * 14, 328, 3, 6], [light, accent]),
    ]),
    drawCup(light, { at: [288, 415] }),
    drawCup(light, { at: [516, 415] }),
  ];
}

function drawFerrisWheel(
  { light, near, accent, gold }: Palette,
  [x, y]: Point,
): Markup {
  const radius = 170;
  const rimPoints = Array.from({ length: 14 }, (_, index): Point => {
    const angle = (index * Math.PI) / 7;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  const getRing = (size: number): string =>
    `M${-size} 0a${size} ${size} 0 1 0 ${size * 2} 0a${size} ${size} 0 1 0 ${-size * 2} 0`;
  return drawGroup({ at: [x, y] }, [
    drawStroke(
      getRing(radius) +
        getRing(radius - 14) +
        getRing(80) +
        rimPoints.map(point => `M0 0L${point.join()}`).join(''),
      near,
      2,
    ),
    drawStroke('M-80 230L0 0L80 230M-52 150H52', near, 7),
    drawCircle([0, 0, 12], accent),
    ...rimPoints.map((at, index) =>
      drawGroup({ at }, [
        drawStroke('M-11 6V18M11 6V18', light, 1.5),
        drawPath(
          'M-16 7Q0 -8 16 7ZM-16 17H16Q15 33 0 33Q-15 33 -16 17Z',
          index % 2 ? accent : gold,
        ),
      ]),
    ),
  ]);
}

function drawStripedTent(
  { light, dark, gold }: Palette,
  color: string,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawRepeated(9, index => {
      const x = index * 20 - 90;
      return [
        drawRect(
          [x * 0.9, -62, 18, 62],
          mixColors(index % 2 ? color : light, dark, 0.12),
        ),
        drawPath(
          `M0 -134Q${x * 0.4} -88 ${x} -64a10 10 0 0 0 20 0Q${(x + 20) * 0.4} -88 0 -134Z`,
          index % 2 ? light : color,
        ),
      ];
    }),
    drawPath('M-24 0Q-6 -22 0 -50Q6 -22 24 0Z', dark),
    drawStroke('M0 -132V-156', dark, 1.5),
    drawPath('M0 -156l22 6l-22 6Z', gold),
  ]);
}
