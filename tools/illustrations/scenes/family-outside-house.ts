import type { Palette } from '../palettes';
import { drawFence, drawHouse } from '../parts/buildings';
import { drawDog, drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky } from '../parts/landscape';
import { drawMeadow, drawTree } from '../parts/plants';
import type { Markup } from '../svg';

export function drawFamilyOutsideHouse(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, dark } = palette;
  return [
    drawSky(palette, 480),
    drawCloud(palette, [440, 130], 1.2),
    drawHill([420, 390, 430, 400], far),
    drawTree(palette, middle, { at: [540, 540], scale: 2.4 }),
    drawHouse(palette, light, { at: [220, 540], scale: 5 }),
    drawHill([540, 536, 540], [gold, middle, near]),
    drawFence(light, [0, 510, 600, 60]),
    drawFigure(palette, {
      at: [236, 690],
      scale: 3.3,
      outfit: 'jacket',
      color: near,
      headwear: 'hat',
      arms: ['out', 'down'],
    }),
    drawFigure(palette, {
      at: [336, 692],
      scale: 3.05,
      outfit: 'dress',
      color: accent,
      headwear: 'bun',
      arms: ['folded', 'folded'],
      isHoldingBaby: true,
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [136, 700],
      scale: 1.85,
      outfit: 'jacket',
      color: accent,
      headwear: 'cap',
      arms: ['down', 'raised'],
      isChild: true,
    }),
    drawFigure(palette, {
      at: [428, 704],
      scale: 1.9,
      outfit: 'dress',
      color: light,
      headwear: 'bob',
      isChild: true,
      isMirrored: true,
    }),
    drawDog(dark, { at: [520, 712], scale: 1.7, isMirrored: true }),
    drawMeadow(palette, [0, 770, 600, 40], 1.2),
  ];
}
