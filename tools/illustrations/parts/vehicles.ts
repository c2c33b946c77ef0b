import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from '../svg';

const CAR_COLOR = '#3F7C76';

export function drawSailboat(
  palette: Palette,
  sailColor: string,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawReflection(palette),
    drawPath('M0 -112Q-34 -66 -44 -18H0Z', [
      sailColor,
      mixColors(sailColor, palette.gold, 0.4),
    ]),
    drawPath('M4 -98Q34 -56 46 -17L6 -20Q14 -58 4 -98Z', palette.light),
    drawStroke('M1 -118V-10', palette.dark, 1.6),
    drawPath('M-48 -12L54 -15Q44 0 32 2H-40Z', palette.dark),
  ]);
}

export function drawTrawler(
  palette: Palette,
  hullColor: string,
  transform: Transform,
): Markup {
  const { dark, light, near, gold } = palette;
  return drawGroup(transform, [
    drawReflection(palette),
    drawStroke(
      'M22 -18V-88M22 -84L60 -27M22 -84L-46 -62V-18M22 -36L-6 -66',
      dark,
      0.9,
    ),
    drawPath('M-47 -60L-66 -24H-47Z', gold),
    drawRect([-34, -43, 30, 28], light),
    drawRect([-37, -46, 36, 4], dark, 1),
    drawRepeated(3, index => drawRect([index * 9 - 31, -38, 6, 8], near, 1)),
    drawPath('M-58 -20Q0 -12 62 -29Q58 -8 46 2H-50Z', [
      hullColor,
      mixColors(hullColor, dark, 0.4),
    ]),
    drawStroke('M-56 -17Q0 -9 60 -25', light, 1.8),
  ]);
}

export function drawCar(
  palette: Palette,
  car: Transform & { hasPassengers?: boolean },
): Markup {
  const { dark, light, sky, gold } = palette;
  return drawGroup(car, [
    drawEllipse([0, 0, 104, 5], addOpacity(dark, 0.4)),
    drawPath(
      'M-92 -16Q-94 -42 -66 -50Q-54 -80 -16 -80Q18 -80 32 -54Q78 -54 88 -38Q94 -28 92 -16Z',
      [
        mixColors(CAR_COLOR, light, 0.3),
        CAR_COLOR,
        mixColors(CAR_COLOR, dark, 0.25),
      ],
    ),
    drawPath('M-55 -53Q-46 -73 -20 -74V-53ZM-15 -53V-74Q12 -73 24 -53Z', [
      sky[1],
      sky[2],
    ]),
    car.hasPassengers
      ? drawPath(
          'M-42 -53q0 -5 5 -6a5 5.5 0 1 1 4 0q5 1 5 6ZM-8 -53q0 -5 5 -6a5 5.5 0 1 1 4 0q5 1 5 6Z',
          dark,
        )
      : '',
    drawStroke(
      'M-18 -50V-19M26 -50L24 -19M-82 -20Q-80 -42 -54 -40Q-36 -38 -32 -19M30 -19Q38 -44 64 -42Q84 -40 88 -22M-12 -45h7',
      addOpacity(dark, 0.35),
      1,
    ),
    drawRepeated(2, index => [
      drawCircle([index * 114 - 56, -15, 16], dark),
      drawCircle([index * 114 - 56, -15, 9], light),
      drawCircle([index * 114 - 56, -15, 4.5], gold),
    ]),
    drawEllipse([88, -35, 3.5, 5], gold),
    drawStroke('M-97 -17h16M82 -17h15', light, 4),
  ]);
}

function drawReflection({ dark }: Palette): Markup {
  return drawRepeated(6, index =>
    drawEllipse(
      [(index % 2) * 8 - 4, 3 + index * 4.5, 52 - index * 7, 1.7],
      addOpacity(dark, 0.4 - index * 0.05),
    ),
  );
}
