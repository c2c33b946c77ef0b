import type { Palette } from '../palettes';
import { drawHouseRow, drawLighthouse } from '../parts/buildings';
import {
  drawBirds,
  drawCloud,
  drawSea,
  drawSky,
  drawSun,
} from '../parts/landscape';
import { drawSailboat } from '../parts/vehicles';
import { drawGroup, drawPath, drawStroke, type Markup } from '../svg';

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
