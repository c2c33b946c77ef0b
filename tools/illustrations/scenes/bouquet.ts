import { mixColors, type Palette } from '../palettes';
import { drawBloom, drawSprig } from '../parts/plants';
import {
  drawGlow,
  drawRect,
  drawRepeated,
  drawStroke,
  type Circle,
  type Markup,
} from '../svg';

export function drawBouquet(palette: Palette): Markup[] {
  const { near, middle, light, gold, accent, dark } = palette;
  const blooms: Circle[] = [
    [300, 210, 50],
    [205, 260, 48],
    [396, 256, 52],
    [150, 350, 40],
    [452, 350, 42],
    [225, 420, 48],
    [380, 424, 46],
    [240, 335, 46],
    [366, 338, 46],
    [300, 290, 44],
    [302, 390, 56],
  ];
  const colors = [light, gold, mixColors(accent, light, 0.5)];
  return [
    drawRect([0, 0, 600, 800], [mixColors(accent, dark, 0.5), accent]),
    drawGlow([300, 330, 420], gold),
    drawRepeated(11, index =>
      drawSprig(index % 2 ? near : mixColors(near, dark, 0.5), {
        at: [300, 400],
        scale: 2.2 + (index % 2) * 0.3,
        rotation: index * 22 - 110,
      }),
    ),
    drawRepeated(9, index =>
      drawStroke(
        `M${220 + index * 20} 430Q300 580 ${332 - index * 8} ${710 + (index % 3) * 7}`,
        index % 2 ? middle : near,
        7,
      ),
    ),
    ...blooms.map((bloom, index) =>
      drawBloom(palette, colors[index % 3] ?? light, bloom),
    ),
    drawStroke(
      'M300 574C200 500 190 620 300 574C400 500 410 620 300 574M300 574Q240 630 220 700M300 574Q380 620 392 684',
      light,
      11,
    ),
    drawRect([276, 558, 48, 34], light, 8),
  ];
}
