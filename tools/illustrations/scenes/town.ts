import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawBunting,
  drawFence,
  drawHouse,
  drawHouseRow,
  drawSashWindow,
  drawStreetLamp,
} from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawChair, drawCup, drawPendantLamp } from '../parts/interior';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawStars,
  drawSun,
} from '../parts/landscape';
import { drawTree } from '../parts/plants';
import { drawCar, drawSailboat } from '../parts/vehicles';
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
  getNoise,
  type Box,
  type Markup,
  type Transform,
} from '../svg';

export function drawNewsroom(palette: Palette): Markup[] {
  const { middle, near, dark, light, accent, gold } = palette;
  const seat: Transform = { at: [270, 640], scale: 3.7 };
  return [
    drawSky(palette, 420),
    drawStars(palette, [0, 0, 800, 220]),
    drawSun(palette, [670, 120, 26]),
    drawRepeated(13, index => {
      const top = 210 + getNoise(index) * 120;
      return [
        drawRect([index * 62, top, 58, 240], index % 2 ? near : middle),
        drawRepeated(28, pane =>
          getNoise(pane + index * 30) > 0.6
            ? drawRect(
                [
                  index * 62 + 8 + (pane % 4) * 12,
                  top + 12 + Math.floor(pane / 4) * 22,
                  6,
                  10,
                ],
                addOpacity(gold, 0.8),
              )
            : '',
        ),
      ];
    }),
    drawStroke(
      'M0 14H800M0 170H800M6 0V420M200 0V420M400 0V420M600 0V420M794 0V420',
      dark,
      9,
    ),
    drawRect([0, 410, 800, 190], [near, dark]),
    drawGlow([400, 400, 300], addOpacity(gold, 0.7)),
    drawPendantLamp(palette, { at: [440, 190] }),
    drawChair(dark, seat),
    drawFigure(palette, {
      ...seat,
      outfit: 'seatedDress',
      color: accent,
      headwear: 'bob',
      legs: 'seated',
      arms: ['across', 'typing'],
    }),
    drawRect([540, 430, 140, 132], mixColors(accent, dark, 0.75)),
    drawStroke('M384 430V560M554 470h112M554 516h112', dark, 6),
    drawRect([350, 420, 350, 14], [gold, accent], 3),
    drawPath('M436 384l10 -62h44l-10 62Z', light),
    drawStroke('M453 334h28M451 343h28M450 352h18', near, 1.5),
    drawPath('M378 420V410L420 396L428 378H490L496 420Z', dark),
    drawStroke('M386 405l30 -11M424 376h74', light, 2.5),
    drawCup(light, { at: [540, 419] }),
    drawRepeated(8, index =>
      drawRect(
        [590 + getNoise(index) * 12, 414 - index * 6, 84, 5],
        mixColors(light, middle, (index % 2) * 0.3),
        1,
      ),
    ),
  ];
}

export function drawTerrace(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, gold } = palette;
  return [
    drawSky(palette, 420),
    drawSun(palette, [660, 170, 34]),
    drawCloud(palette, [190, 110], 1.2),
    drawPath(
      'M420 400V130l5 -26l5 26h34l5 -26l5 26V200l15 -20l15 20V130l5 -26l5 26h34l5 -26l5 26V400ZM440 190v-34l7 -10l7 10v34ZM524 190v-34l7 -10l7 10v34Z',
      middle,
    ),
    drawRepeated(4, index =>
      drawHouse(
        { ...palette, accent: middle },
        index === 1 ? light : mixColors(accent, gold, 0.3 + index * 0.12),
        { at: [60 + index * 216, 460], scale: 3.5 },
      ),
    ),
    drawRect([0, 460, 800, 40], far),
    drawRect([0, 500, 800, 100], [near, dark]),
    drawRect([260, 397, 32, 63], accent),
    drawFence(dark, [0, 432, 240, 36]),
    drawFence(dark, [320, 432, 480, 36]),
    drawStreetLamp(palette, { at: [110, 494], scale: 1.5 }),
    drawFigure(palette, {
      at: [300, 494],
      scale: 1.1,
      outfit: 'dress',
      color: middle,
      headwear: 'bob',
      arms: ['down', 'raised'],
    }),
    drawFigure(palette, {
      at: [380, 540],
      scale: 1.35,
      outfit: 'jacket',
      color: light,
      headwear: 'short',
      arms: ['across', 'playing'],
      legs: 'walking',
      isMirrored: true,
    }),
    drawRect([338, 424, 36, 30], gold, 2),
    drawRect([530, 426, 70, 26], gold, 3),
    drawRect([544, 406, 44, 20], accent, 3),
    drawCar(palette, { at: [590, 564], scale: 1.42 }),
  ];
}

export function drawTram(palette: Palette): Markup[] {
  const { far, middle, near, dark, light, accent, water } = palette;
  return [
    drawSky(palette, 380),
    drawSun(palette, [320, 200, 30]),
    drawSea(palette, 290, 320),
    drawHouseRow(palette, { from: [150, 420], count: 6, scale: 0.8 }),
    drawRect([0, 420, 600, 380], [light, far, middle]),
    drawFacade(palette, light, [110, 200, 90, 330]),
    drawFacade(palette, far, [410, 180, 90, 350]),
    drawFacade(palette, mixColors(water, light, 0.45), [-10, 70, 135, 560]),
    drawFacade(palette, mixColors(accent, light, 0.25), [480, 40, 135, 590]),
    drawBunting(palette, [125, 120], [480, 100]),
    drawScattered([0, 640, 600, 160], 200, ([x, y]) =>
      drawEllipse([x, y, 7, 2], addOpacity(dark, 0.14)),
    ),
    drawStroke('M256 650L190 800M354 650L420 800', near, 5),
    drawStroke('M125 236L480 222M305 350L336 228', dark, 2),
    drawTramFront(palette, { at: [305, 676], scale: 1.15 }),
    drawFigure(palette, {
      at: [70, 750],
      scale: 1.9,
      outfit: 'jacket',
      color: light,
      headwear: 'hat',
    }),
    drawFigure(palette, {
      at: [118, 756],
      scale: 1.76,
      outfit: 'dress',
      color: accent,
      headwear: 'bob',
      arms: ['down', 'raised'],
    }),
    drawStreetLamp(palette, { at: [530, 730], scale: 1.8 }),
  ];
}

export function drawLisbonRooftops(palette: Palette): Markup[] {
  const { far, near, dark, light, accent, middle, gold } = palette;
  return [
    drawSky(palette, 300),
    drawSun(palette, [600, 200, 36]),
    drawCloud(palette, [380, 90], 1),
    drawSea(palette, 270, 600),
    drawStroke('M360 246H800M480 276V160M720 276V160', accent, 5),
    drawStroke(
      'M360 246Q440 226 480 162Q600 310 720 162Q760 226 820 240',
      accent,
      2,
    ),
    drawSailboat(palette, light, { at: [690, 370], scale: 0.5 }),
    drawPath('M0 250Q260 240 420 350L700 520V600H0Z', far),
    drawGroup({ at: [190, 270] }, [
      drawPath(
        'M-44 -70Q-44 -122 -7 -128V-146L0 -158L7 -146V-128Q44 -122 44 -70Z',
        [light, far],
      ),
      drawPath('M-48 -72H48V-30H76V20H-76V-30H-48Z', light),
      drawRepeated(5, index =>
        drawRect([index * 17 - 38, -62, 8, 22], near, 4),
      ),
    ]),
    drawRepeated(4, row =>
      drawHouseRow(palette, {
        from: [-10, 300 + row * 62],
        count: 9,
        scale: 0.62 + row * 0.16,
        slope: 0.08,
      }),
    ),
    drawTree(palette, '#8B73BD', { at: [70, 560], scale: 2.1 }),
    drawRect([0, 540, 800, 60], [middle, mixColors(middle, dark, 0.5)]),
    drawStroke(
      `M0 486H800${drawRepeated(45, index => `M${index * 18} 486v54`)}`,
      dark,
      2.4,
    ),
    drawFigure(palette, {
      at: [650, 580],
      scale: 1.85,
      outfit: 'dress',
      color: gold,
      headwear: 'bob',
      arms: ['out', 'down'],
    }),
    drawFigure(palette, {
      at: [694, 582],
      scale: 2,
      outfit: 'jacket',
      color: light,
      headwear: 'hat',
      isMirrored: true,
    }),
    drawBirds(near, [40, 50, 220, 70]),
  ];
}

function drawFacade(
  { dark, light, near, accent }: Palette,
  color: string,
  box: Box,
): Markup {
  const [x, y, width, height] = box;
  const unit = width / 9;
  return [
    drawRect(box, [color, mixColors(color, near, 0.3)]),
    drawRect([x - 5, y - unit, width + 10, unit], accent),
    drawRepeated(8, index => {
      const left = x + unit * (1.5 + (index % 2) * 4);
      const top = y + unit * 2 + (Math.floor(index / 2) * height) / 4.3;
      const railing = drawRepeated(
        6,
        bar =>
          `M${left + unit * (bar * 0.56 - 0.4)} ${top + unit * 3}v${unit * 1.4}`,
      );
      return [
        drawSashWindow([left, top, unit * 2, unit * 4.2], near, light),
        drawStroke(
          `${railing}h${-unit * 2.8}m0 ${-unit * 1.4}h${unit * 2.8}`,
          dark,
          1.3,
        ),
      ];
    }),
  ].join('');
}

function drawTramFront(
  { dark, light, gold, accent, near, sky }: Palette,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawEllipse([0, 0, 104, 12], addOpacity(dark, 0.4)),
    drawRect([-62, -30, 124, 30], dark, 6),
    drawPath(
      'M-88 -232Q-84 -266 0 -268Q84 -266 88 -232Z',
      mixColors(light, near, 0.25),
    ),
    drawRect([-82, -234, 164, 120], light),
    drawRect([-84, -120, 168, 98], [gold, mixColors(gold, accent, 0.35)], 10),
    drawRect([-82, -234, 164, 18], gold),
    drawRect([-24, -286, 48, 26], dark, 4),
    drawRect([-17, -280, 34, 13], light, 2),
    drawRect([-36, -208, 72, 76], [near, sky[1]], 7),
    drawRepeated(2, index =>
      drawRect([index * 118 - 74, -208, 30, 76], [near, sky[1]], 7),
    ),
    drawPath('M-20 -132q0 -18 14 -20a11 13 0 1 1 12 0q14 2 14 20Z', dark),
    drawStroke(
      'M-83 -108H83M-40 -108V-36M40 -108V-36',
      addOpacity(dark, 0.3),
      1.5,
    ),
    drawGlow([0, -72, 44], light),
    drawCircle([0, -72, 14], dark),
    drawCircle([0, -72, 11], light),
    drawStroke('M-84 -26H84', dark, 8),
  ]);
}
