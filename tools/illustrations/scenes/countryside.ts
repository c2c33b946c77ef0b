import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFence, drawHouseRow } from '../parts/buildings';
import { drawDog, drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawHill,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import {
  drawBloom,
  drawMeadow,
  drawPines,
  drawSprig,
  drawTree,
} from '../parts/plants';
import { drawSailboat } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  drawStroke,
  getNoise,
  type Markup,
} from '../svg';

export function drawSnow(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 320),
    drawSun(palette, [590, 210, 36]),
    drawHill([240, 220, 270, 260, 220], [far, light]),
    drawPines(middle, [20, 262, 300, 30], 0.6),
    drawHill([330, 310, 340, 330, 300], [light, far, far]),
    drawHouseRow(
      { ...palette, light: mixColors(accent, far, 0.6), accent: light },
      { from: [400, 368], count: 6, scale: 0.9, slope: -0.04 },
    ),
    drawPines(near, [-10, 376, 170, 40], 2),
    drawHill([390, 410, 460, 510, 530], [light, far]),
    drawStroke(
      'M0 440Q140 448 236 500M0 452Q130 460 222 508',
      addOpacity(middle, 0.5),
      2,
    ),
    drawGroup({ at: [290, 520], rotation: 12 }, [
      drawFigure(palette, {
        at: [-14, 38],
        scale: 1.25,
        outfit: 'coat',
        color: accent,
        headwear: 'ponytail',
        arms: ['raised', 'reaching'],
        legs: 'seated',
        isChild: true,
      }),
      drawRect([-44, -12, 100, 24], light),
      drawStroke('M-48 8H48Q68 6 60 -12M-30 8V-12M30 8V-12', dark, 3.5),
      drawRect([-46, -17, 94, 7], gold, 3),
    ]),
    drawFigure(palette, {
      at: [480, 556],
      scale: 1.45,
      outfit: 'jacket',
      color: water,
      headwear: 'cap',
      arms: ['out', 'out'],
      legs: 'walking',
      isChild: true,
    }),
    drawStroke('M350 520Q410 520 448 481', dark, 1.2),
    drawGroup({ at: [660, 560] }, [
      drawEllipse([0, 0, 50, 6], addOpacity(middle, 0.5)),
      drawCircle([0, -36, 40], [light, light, middle]),
      drawCircle([0, -92, 25], [light, light, middle]),
      drawPath('M-26 -110h52v-5h-11v-24h-30v24h-11Z', dark),
      drawStroke(
        'M-10 -98h0.1M5 -98h0.1M0 -52h0.1M0 -36h0.1M-36 -52L-64 -74M36 -52L62 -68',
        dark,
        4,
      ),
      drawStroke('M-20 -73Q0 -64 20 -73L24 -46M-4 -90l-12 2', accent, 6),
    ]),
    drawScattered([0, 0, 800, 600], 240, ([x, y], variation) =>
      drawCircle([x, y, 0.8 + variation * 2], addOpacity(light, 0.85)),
    ),
  ];
}

export function drawKite(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 440),
    drawSun(palette, [620, 370, 42]),
    drawCloud(palette, [170, 200], 1.5),
    drawCloud(palette, [700, 270], 0.7),
    drawHill([400, 370, 400, 420, 390], [far, palette.sky[1]]),
    drawHill([430, 450, 470, 440, 460], [middle, far]),
    drawHill([500, 486, 500, 540, 570], [near, dark]),
    drawStroke('M363 378Q480 300 560 130', light, 1),
    drawGroup({ at: [560, 130], rotation: 28 }, [
      drawStroke('M0 70C-30 110 40 130 10 170S20 220 50 230', light, 1.5),
      drawPath('M0 -56L44 -10L0 70L-44 -10Z', light),
      drawPath('M0 -56L44 -10H-44L0 70Z', accent),
      drawPath(
        'M-18 92l20 10v-12l-20 12ZM8 138l20 10v-12l-20 12ZM-8 186l20 10v-12l-20 12Z',
        gold,
      ),
    ]),
    drawFigure(palette, {
      at: [170, 492],
      scale: 1.85,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      arms: ['onHip', 'reaching'],
    }),
    drawFigure(palette, {
      at: [262, 494],
      scale: 0.85,
      outfit: 'jacket',
      color: gold,
      headwear: 'short',
      arms: ['raised', 'raised'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [336, 500],
      scale: 1.14,
      outfit: 'dress',
      color: accent,
      headwear: 'ponytail',
      arms: ['out', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawDog(dark, { at: [430, 510], scale: 1.2, rotation: 6 }),
    drawMeadow(palette, [0, 576, 800, 40], 0.9),
  ];
}

export function drawGarden(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water, dark } = palette;
  return [
    drawSky(palette, 380),
    drawSun(palette, [420, 130, 32]),
    drawCloud(palette, [640, 130], 1),
    drawHill([310, 280, 320, 300], far),
    drawTree(palette, near, { at: [720, 400], scale: 1.9 }),
    drawTree(palette, middle, { at: [330, 390], scale: 1.2 }),
    drawHill([390, 390], [middle, near]),
    drawFence(light, [0, 352, 800, 50]),
    drawPath('M60 440V310L170 230L280 310V440Z', [
      addOpacity(light, 0.75),
      addOpacity(water, 0.8),
    ]),
    drawRepeated(
      6,
      index =>
        drawSprig(near, { at: [82 + index * 35, 430], scale: 0.8 }) +
        drawCircle([76 + index * 35, 380 + (index % 2) * 18, 5], accent),
    ),
    drawStroke(
      'M60 440V310L170 230L280 310V440ZM60 310H280M115 270V440M170 230V440M225 270V440',
      light,
      4,
    ),
    drawRepeated(3, row => [
      drawRect(
        [-20, 470 + row * 42, 380 + row * 20, 18],
        mixColors(accent, dark, 0.65),
        9,
      ),
      drawRepeated(8, index =>
        drawBloom(
          { ...palette, accent: near, gold: far },
          mixColors(middle, gold, 0.3),
          [20 + index * (44 + row * 3), 466 + row * 42, 17 + row * 2],
        ),
      ),
    ]),
    drawFigure(palette, {
      at: [470, 556],
      scale: 2.4,
      outfit: 'dress',
      color: accent,
      headwear: 'hat',
      arms: ['onHip', 'out'],
    }),
    drawGroup({ at: [526, 452], rotation: 20 }, [
      drawRect([-16, -8, 34, 30], light, 3),
      drawStroke('M-12 -8Q0 -32 14 -8M18 14L46 -6', light, 4),
    ]),
    drawStroke(
      'M576 464q18 14 22 52M576 464q28 8 36 46M576 464q8 20 8 52',
      addOpacity(light, 0.6),
      1.2,
    ),
    drawRepeated(5, index => {
      const x = 630 + index * 38;
      const top = 340 + getNoise(index) * 110;
      return [
        drawStroke(`M${x} 590V${top}`, dark, 3),
        drawSprig(mixColors(near, dark, 0.4), { at: [x, 590], scale: 1.1 }),
        drawBloom(palette, gold, [x, top, 28]),
      ];
    }),
    drawMeadow(palette, [0, 596, 800, 20], 0.8),
  ];
}

export function drawBench(palette: Palette): Markup[] {
  const { far, middle, near, dark, accent, water, gold } = palette;
  return [
    drawSky(palette, 360),
    drawSun(palette, [540, 290, 38]),
    drawCloud(palette, [600, 140], 1.2),
    drawSea(palette, 340, 540),
    drawPath('M640 342L680 312Q740 298 800 300V342Z', far),
    drawSailboat(palette, accent, { at: [690, 400], scale: 0.4 }),
    drawHill([460, 470, 490, 510, 560], [middle, near]),
    drawTree(palette, mixColors(accent, gold, 0.2), {
      at: [120, 510],
      scale: 3.2,
    }),
    drawFigure(palette, {
      at: [366, 604],
      scale: 2.4,
      outfit: 'blouse',
      color: accent,
      headwear: 'bob',
      legs: 'hidden',
    }),
    drawFigure(palette, {
      at: [412, 598],
      scale: 2.2,
      rotation: -2,
      outfit: 'blouse',
      color: water,
      headwear: 'bun',
      legs: 'hidden',
    }),
    drawRepeated(4, index =>
      drawRect(
        [300, 448 + index * 14, 180, 10],
        mixColors(accent, dark, 0.7),
        2,
      ),
    ),
    drawStroke('M314 444V544M466 444V544', dark, 6),
    drawScattered([180, 220, 200, 220], 14, (at, variation) =>
      drawGroup({ at, rotation: variation * 180 }, [
        drawEllipse([0, 0, 5, 2.2], accent),
      ]),
    ),
    drawBirds(near, [400, 170, 200, 70]),
    drawMeadow(palette, [0, 580, 800, 36], 0.8),
  ];
}

export function drawAppleTree(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water, dark } = palette;
  return [
    drawSky(palette, 560),
    drawSun(palette, [520, 470, 34]),
    drawCloud(palette, [110, 100], 1),
    drawHill([540, 510, 540, 520], far),
    drawHill([600, 580, 590, 610], [middle, near]),
    drawTree(palette, near, { at: [290, 680], scale: 4 }),
    drawRepeated(32, index => {
      // A golden-angle spiral spaces the apples evenly over the crown.
      const angle = index * 2.4;
      const distance = Math.sqrt((index + 0.5) / 32);
      return drawCircle(
        [
          290 + Math.cos(angle) * distance * 200,
          330 + Math.sin(angle) * distance * 140,
          9,
        ],
        [gold, accent, accent],
      );
    }),
    drawStroke('M385 470V612M426 470V612', dark, 2),
    drawFigure(palette, {
      at: [404, 668],
      scale: 1.35,
      outfit: 'seatedDress',
      color: gold,
      headwear: 'ponytail',
      arms: ['playing', 'playing'],
      legs: 'seated',
      isChild: true,
    }),
    drawStroke('M380 613H432', dark, 5),
    drawFigure(palette, {
      at: [160, 716],
      scale: 2.2,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'reaching'],
    }),
    drawRepeated(4, index => drawCircle([72 + index * 12, 690, 8], accent)),
    drawPath('M60 692h60l-8 30h-44Z', gold),
    drawFigure(palette, {
      at: [520, 720],
      scale: 1.2,
      outfit: 'jacket',
      color: water,
      headwear: 'short',
      arms: ['down', 'raised'],
      isChild: true,
      isMirrored: true,
    }),
    drawMeadow(palette, [0, 770, 600, 44], 1.1),
  ];
}
