import { mixColors, type Palette } from '../palettes';
import { drawHouseRow } from '../parts/buildings';
import { drawHill, drawMountain, drawSky, drawSun } from '../parts/landscape';
import { drawPines } from '../parts/plants';
import {
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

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
