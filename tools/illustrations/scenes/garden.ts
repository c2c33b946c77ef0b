import { addOpacity, mixColors, type Palette } from '../palettes';
import { drawFence } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawBloom, drawMeadow, drawSprig, drawTree } from '../parts/plants';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  getNoise,
  type Markup,
} from '../svg';

export function drawGarden(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water, dark } = palette;
  return [
    drawSky(palette, 380),
    drawSun(palette, [420, 130, 32]),
    drawCloud(palette, [640, 130], 1),
    drawHill([310, 280, 320, 300], far),
    drawTree(palette, near, { at: [720, 400], scale: 1.9 }),
    drawTree(palette, middle, { at: [330, 390], scale: 1.2 }),
    drawHill([390, 390], [middle, near]),
    drawFence(light, [0, 352, 800, 50]),
    drawPath('M60 440V310L170 230L280 310V440Z', [
      addOpacity(light, 0.75),
      addOpacity(water, 0.8),
    ]),
    drawRepeated(
      6,
      index =>
        drawSprig(near, { at: [82 + index * 35, 430], scale: 0.8 }) +
        drawCircle([76 + index * 35, 380 + (index % 2) * 18, 5], accent),
    ),
    drawStroke(
      'M60 440V310L170 230L280 310V440ZM60 310H280M115 270V440M170 230V440M225 270V440',
      light,
      4,
    ),
    drawRepeated(3, row => [
      drawRect(
        [-20, 470 + row * 42, 380 + row * 20, 18],
        mixColors(accent, dark, 0.65),
        9,
      ),
      drawRepeated(8, index =>
        drawBloom(
          { ...palette, accent: near, gold: far },
          mixColors(middle, gold, 0.3),
          [20 + index * (44 + row * 3), 466 + row * 42, 17 + row * 2],
        ),
      ),
    ]),
    drawFigure(palette, {
      at: [470, 556],
      scale: 2.4,
      outfit: 'dress',
      color: accent,
      headwear: 'hat',
      arms: ['onHip', 'out'],
    }),
    drawGroup({ at: [526, 452], rotation: 20 }, [
      drawRect([-16, -8, 34, 30], light, 3),
      drawStroke('M-12 -8Q0 -32 14 -8M18 14L46 -6', light, 4),
    ]),
    drawStroke(
      'M576 464q18 14 22 52M576 464q28 8 36 46M576 464q8 20 8 52',
      addOpacity(light, 0.6),
      1.2,
    ),
    drawRepeated(5, index => {
      const x = 630 + index * 38;
      const top = 340 + getNoise(index) * 110;
      return [
        drawStroke(`M${x} 590V${top}`, dark, 3),
        drawSprig(mixColors(near, dark, 0.4), { at: [x, 590], scale: 1.1 }),
        drawBloom(palette, gold, [x, top, 28]),
      ];
    }),
    drawMeadow(palette, [0, 596, 800, 20], 0.8),
  ];
}
