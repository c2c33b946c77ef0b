import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawAbbey,
  drawHouseRow,
  drawLighthouse,
  drawStreetLamp,
} from '../parts/buildings';
import { drawDog, drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
  drawSurf,
} from '../parts/landscape';
import { drawSailboat, drawTrawler } from '../parts/vehicles';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

export function drawHarbour(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, water } = palette;
  return [
    drawSky(palette, 370),
    drawSun(palette, [640, 250, 34]),
    drawCloud(palette, [560, 120], 1.1),
    drawCloud(palette, [90, 80], 0.7),
    drawSea(palette, 360, 640),
    drawAbbey(mixColors(middle, near, 0.5), { at: [270, 198], scale: 1.15 }),
    drawPath('M0 190Q180 184 390 204Q440 220 462 290L540 392H0Z', [
      far,
      middle,
      near,
    ]),
    drawHouseRow(palette, {
      from: [10, 268],
      count: 9,
      scale: 0.55,
      slope: 0.04,
    }),
    drawHouseRow(palette, {
      from: [-10, 322],
      count: 9,
      scale: 0.72,
      slope: 0.03,
    }),
    drawHouseRow(palette, { from: [20, 384], count: 8, scale: 0.9 }),
    drawPath('M0 386H530L740 380V392L530 408H0Z', [near, dark]),
    drawLighthouse(palette, { at: [722, 382], scale: 0.6 }),
    drawRepeated(24, index =>
      drawRect(
        [
          (index % 8) * 65 - (index % 3) * 5,
          414 + Math.floor(index / 8) * 9,
          44,
          3,
        ],
        addOpacity(light, 0.22),
        2,
      ),
    ),
    drawTrawler(palette, water, {
      at: [150, 470],
      scale: 0.85,
      isMirrored: true,
    }),
    drawTrawler(palette, accent, { at: [420, 530], scale: 1.7 }),
    drawSailboat(palette, accent, { at: [690, 470], scale: 0.6 }),
    drawBirds(light, [440, 130, 260, 90]),
  ];
}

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

export function drawBeach(palette: Palette): Markup[] {
  const { far, middle, dark, light, accent, gold, water } = palette;
  const sandcastleColor = mixColors(gold, accent, 0.35);
  return [
    drawSky(palette, 290),
    drawSun(palette, [190, 130, 36]),
    drawCloud(palette, [560, 140], 1.4),
    drawSea(palette, 280, 190),
    drawPath('M470 282L520 246Q660 222 800 226V282Z', far),
    drawPath('M620 304L664 240Q730 214 800 206V310Z', [middle, far]),
    drawSailboat(palette, light, { at: [340, 308], scale: 0.45 }),
    drawSurf(palette, [450, 430, 436, 400, 380]),
    drawEllipse([620, 540, 130, 16], addOpacity(dark, 0.15)),
    drawGroup({ at: [660, 540], rotation: -10 }, [
      drawStroke('M0 0V-236', dark, 4),
      drawPath('M-124 -168Q-96 -232 0 -232Q96 -232 124 -168Z', accent),
      drawPath(
        'M-76 -168Q-58 -226 0 -232Q-22 -210 -26 -168ZM76 -168Q58 -226 0 -232Q22 -210 26 -168Z',
        light,
      ),
    ]),
    drawFigure(palette, {
      at: [570, 540],
      scale: 1.65,
      outfit: 'dress',
      color: light,
      headwear: 'bob',
      arms: ['onHip', 'down'],
      isMirrored: true,
    }),
    drawPath(
      'M320 540l6 -44h8v6h8v-6h8v14h8v-40h8v6h8v-6h8v40h8v-14h8v6h8v-6h8l6 44Z',
      [sandcastleColor, gold],
    ),
    drawStroke('M370 470V442', dark, 1.5),
    drawPath('M370 442l20 6l-20 7Z', accent),
    drawFigure(palette, {
      at: [278, 544],
      scale: 1.05,
      outfit: 'dress',
      color: accent,
      headwear: 'ponytail',
      arms: ['out', 'reaching'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [150, 510],
      scale: 1.15,
      outfit: 'jacket',
      color: water,
      headwear: 'short',
      arms: ['raised', 'out'],
      legs: 'walking',
      isChild: true,
    }),
    drawCircle([452, 548, 14], [light, water]),
    drawBirds(light, [300, 90, 180, 110]),
  ];
}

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

export function drawCoupleAtSunset(palette: Palette): Markup[] {
  const { near, dark, light, far } = palette;
  return [
    drawSky(palette, 500),
    drawSun(palette, [300, 420, 104]),
    drawCloud({ ...palette, light: palette.gold }, [90, 250], 0.8),
    drawCloud({ ...palette, light: palette.gold }, [510, 180], 0.9),
    drawSea(palette, 490, 300),
    drawPath('M430 492L470 462Q540 446 600 450V492Z', far),
    drawPath('M0 690Q280 630 600 700V800H0Z', [near, dark]),
    drawFigure(palette, {
      at: [238, 672],
      scale: 2.9,
      outfit: 'gown',
      color: light,
      headwear: 'bun',
      arms: ['down', 'out'],
    }),
    drawFigure(palette, {
      at: [370, 676],
      scale: 3.1,
      outfit: 'jacket',
      color: near,
      headwear: 'short',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawBirds(dark, [180, 130, 220, 110]),
  ];
}

export function drawShoreWalk(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 340),
    drawSun(palette, [520, 270, 40]),
    drawCloud(palette, [620, 120], 1.3),
    drawCloud(palette, [220, 90], 0.8),
    drawSea(palette, 330, 520),
    drawAbbey(far, { at: [260, 280], scale: 0.5 }),
    drawPath('M0 264Q200 270 320 284L364 332H0Z', far),
    drawPath('M0 190Q90 196 150 240L176 300L230 372H0Z', [middle, near]),
    drawSurf(palette, [380, 410, 460, 480, 530]),
    drawRepeated(9, index =>
      drawEllipse(
        [20 + index * 24, 570 - index * 5 + (index % 2) * 8, 6, 2],
        addOpacity(accent, 0.3),
      ),
    ),
    drawFigure(palette, {
      at: [276, 528],
      scale: 1.9,
      outfit: 'jacket',
      color: near,
      headwear: 'cap',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [356, 524],
      scale: 1.78,
      outfit: 'coat',
      color: accent,
      headwear: 'bob',
      arms: ['out', 'down'],
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [460, 534],
      scale: 0.9,
      outfit: 'coat',
      color: mixColors(gold, accent, 0.3),
      headwear: 'ponytail',
      arms: ['out', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawDog(dark, { at: [550, 544], scale: 1.3 }),
    drawBirds(light, [330, 130, 200, 90]),
  ];
}
