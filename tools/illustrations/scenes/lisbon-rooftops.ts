import { mixColors, type Palette } from '../palettes';
import { drawHouseRow } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawTree } from '../parts/plants';
import { drawSailboat } from '../parts/vehicles';
import {
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from '../svg';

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
