import { mixColors, type Palette } from '../palettes';
import {
  drawBirds,
  drawCloud,
  drawHill,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawBloom, drawMeadow, drawTree } from '../parts/plants';
import { drawCar } from '../parts/vehicles';
import {
  drawGroup,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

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
