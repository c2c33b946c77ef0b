import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawAbbey, drawHouseRow, drawLighthouse } from '../parts/buildings';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawSailboat, drawTrawler } from '../parts/vehicles';
import { drawPath, drawRect, drawRepeated, type Markup } from '../svg';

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
