import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawBunting,
  drawHouseRow,
  drawSashWindow,
  drawStreetLamp,
} from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawSea, drawSky, drawSun } from '../parts/landscape';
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
  type Box,
  type Markup,
  type Transform,
} from '../svg';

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
