import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawHouse, drawHouseRow, drawLighthouse } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawHill,
  drawMountain,
  drawSea,
  drawSky,
  drawStars,
  drawSun,
} from '../parts/landscape';
import { drawMeadow, drawPines, drawTree } from '../parts/plants';
import { drawCar, drawSailboat } from '../parts/vehicles';
import {
  drawCircle,
  drawGlow,
  drawGroup,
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

export function drawCampsite(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 380),
    drawStars(palette, [0, 0, 800, 140]),
    drawSun(palette, [430, 310, 30]),
    drawPath(
      'M0 380V250L90 190L150 230L230 170L400 340L470 330L600 200L660 240L730 180L800 230V380Z',
      [far, palette.sky[1]],
    ),
    drawPath(
      'M0 380V290L70 260L200 320L330 372H520L680 290L800 270V380Z',
      middle,
    ),
    drawSea(palette, 370, 430),
    drawHill([470, 490, 500, 490, 470], [near, dark]),
    drawPines(dark, [-10, 490, 130, 40], 3),
    drawCar(palette, {
      at: [690, 530],
      scale: 0.95,
      isMirrored: true,
    }),
    drawGlow([250, 500, 170], gold),
    drawPath('M250 430L150 440L110 536H250Z', accent),
    drawPath('M250 430L180 540H320Z', [gold, mixColors(gold, accent, 0.5)]),
    drawPath('M250 450L226 540H274Z', light),
    drawStroke('M250 430L356 544', light, 0.8),
    drawFigure(palette, {
      at: [474, 548],
      scale: 1.35,
      outfit: 'coat',
      color: gold,
      headwear: 'ponytail',
      arms: ['down', 'out'],
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [504, 550],
      scale: 1.46,
      outfit: 'jacket',
      color: accent,
      headwear: 'short',
      isMirrored: true,
    }),
    drawGlow([400, 540, 70], gold),
    drawPath('M388 556Q380 540 394 526Q396 536 402 516Q420 540 412 556Z', [
      light,
      gold,
    ]),
    drawStroke('M380 562L420 554M380 554L420 562', dark, 4),
  ];
}

export function drawMountains(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 400),
    drawSun(palette, [130, 110, 28]),
    drawHill([330, 300, 320, 280], far),
    drawMountain(palette, far, { at: [170, 190], scale: 0.9 }),
    drawMountain(palette, far, { at: [700, 160] }),
    drawMountain(palette, mixColors(far, water, 0.5), {
      at: [440, 60],
      scale: 1.35,
    }),
    drawCloud(palette, [660, 90], 0.9),
    drawPines(mixColors(near, far, 0.5), [380, 404, 420, 30], 0.7),
    drawHill([380, 420, 440, 424, 410], [mixColors(middle, gold, 0.3), middle]),
    drawHouse(palette, light, { at: [610, 470], scale: 0.8 }),
    drawPines(near, [690, 500, 130, 50], 2),
    drawHill([480, 490, 510, 560, 590], [middle, near]),
    drawFigure(palette, {
      at: [120, 514],
      scale: 1.45,
      outfit: 'jacket',
      color: water,
      headwear: 'hat',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawStroke('M152 430L160 514', palette.dark, 2),
    drawFigure(palette, {
      at: [210, 520],
      scale: 1.35,
      outfit: 'jacket',
      color: accent,
      headwear: 'bob',
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [290, 528],
      scale: 1.15,
      outfit: 'jacket',
      color: light,
      headwear: 'ponytail',
      legs: 'walking',
    }),
    drawFigure(palette, {
      at: [370, 536],
      scale: 0.95,
      outfit: 'jacket',
      color: gold,
      headwear: 'cap',
      arms: ['down', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawMeadow(palette, [0, 580, 800, 36], 0.9),
  ];
}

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

export function drawSailing(palette: Palette): Markup[] {
  const { far, middle, light, accent, gold } = palette;
  return [
    drawSky(palette, 400),
    drawSun(palette, [140, 300, 38]),
    drawCloud(palette, [180, 140], 1.5),
    drawCloud(palette, [680, 200], 0.8),
    drawSea(palette, 380, 140),
    drawPath('M520 392L570 330Q680 300 800 306V396Z', [far, middle]),
    drawHouseRow(palette, { from: [590, 384], count: 7, scale: 0.45 }),
    drawLighthouse(palette, { at: [640, 320], scale: 0.7 }),
    drawSailboat(palette, gold, { at: [240, 410], scale: 0.55 }),
    drawGroup({ at: [430, 520], rotation: 3 }, [
      drawFigure(palette, {
        at: [-140, 14],
        scale: 1.15,
        outfit: 'blouse',
        color: light,
        headwear: 'hat',
        legs: 'hidden',
      }),
      drawSailboat(palette, accent, { at: [0, 0], scale: 3.5 }),
      drawPath(
        'M-230 10Q-150 -4 -90 6T40 4T150 -4Q190 -16 204 6Q0 20 -230 10Z',
        light,
      ),
      drawStroke('M-156 -32L172 -42', gold, 4),
    ]),
    drawBirds(light, [520, 70, 220, 90]),
  ];
}

export function drawCableCar(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold, water, sky } = palette;
  return [
    drawSky(palette, 520),
    drawSun(palette, [110, 110, 28]),
    drawMountain(palette, far, { at: [90, 330], scale: 1.1 }),
    drawMountain(palette, mixColors(far, water, 0.5), {
      at: [420, 200],
      scale: 1.5,
    }),
    drawHill([600, 630, 610, 570, 560], [mixColors(middle, gold, 0.3), middle]),
    drawHouseRow(palette, {
      from: [250, 680],
      count: 5,
      scale: 0.6,
      slope: -0.08,
    }),
    drawHill([660, 720, 760, 720, 700], near),
    drawPines(mixColors(near, dark, 0.6), [-20, 780, 640, 50], 1.7),
    drawStroke('M0 330L600 90M0 340L600 100', dark, 2),
    drawGroup({ at: [250, 236], scale: 1.25 }, [
      drawStroke('M-18 5L18 -9M0 -2Q16 30 0 66', dark, 6),
      drawRect([-62, 64, 124, 104], [accent, mixColors(accent, dark, 0.3)], 20),
      drawRect([-50, 58, 100, 10], light, 5),
      drawRepeated(3, index => [
        drawRect([index * 36 - 51, 80, 30, 38], [sky[1], light], 5),
        drawPath(
          `M${index * 36 - 47} 118q0 -9 8 -11a6 7 0 1 1 6 0q8 2 8 11Z`,
          dark,
        ),
      ]),
      drawRect([-62, 130, 124, 6], light),
    ]),
  ];
}
