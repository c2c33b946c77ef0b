import { mixColors, type Palette } from '../palettes';
import { drawBunting } from '../parts/buildings';
import { drawFigure } from '../parts/figure';
import { drawCloud, drawHill, drawSky, drawSun } from '../parts/landscape';
import { drawMeadow } from '../parts/plants';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Point,
  type Transform,
} from '../svg';

export function drawFair(palette: Palette): Markup[] {
  const { far, middle, near, light, accent, gold, water } = palette;
  return [
    drawSky(palette, 460),
    drawSun(palette, [530, 240, 44]),
    drawCloud(palette, [200, 210], 1),
    drawHill([400, 370, 410, 390, 420], far),
    drawFerrisWheel(palette, [530, 240]),
    drawHill([470, 462, 470], [middle, near]),
    drawStripedTent(palette, accent, { at: [150, 480], scale: 1.3 }),
    drawStripedTent(palette, water, { at: [750, 478], scale: 0.8 }),
    drawBunting(palette, [-20, 20], [420, -10]),
    drawFigure(palette, {
      at: [330, 566],
      scale: 1.7,
      outfit: 'dress',
      color: light,
      headwear: 'bun',
      arms: ['down', 'out'],
      legs: 'walking',
    }),
    drawStroke('M420 455Q434 420 428 384', light, 1),
    drawEllipse([428, 364, 17, 21], [gold, accent]),
    drawFigure(palette, {
      at: [394, 568],
      scale: 1.05,
      outfit: 'dress',
      color: gold,
      headwear: 'ponytail',
      arms: ['raised', 'raised'],
      legs: 'walking',
      isChild: true,
    }),
    drawFigure(palette, {
      at: [600, 520],
      scale: 1,
      outfit: 'jacket',
      color: accent,
      headwear: 'hat',
      isMirrored: true,
    }),
    drawFigure(palette, {
      at: [630, 522],
      scale: 0.94,
      outfit: 'dress',
      color: gold,
      headwear: 'bob',
      isMirrored: true,
    }),
    drawMeadow(palette, [0, 596, 800, 20], 0.7),
  ];
}

function drawFerrisWheel(
  { light, near, accent, gold }: Palette,
  [x, y]: Point,
): Markup {
  const radius = 170;
  const rimPoints = Array.from({ length: 14 }, (_, index): Point => {
    const angle = (index * Math.PI) / 7;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  const getRing = (size: number): string =>
    `M${-size} 0a${size} ${size} 0 1 0 ${size * 2} 0a${size} ${size} 0 1 0 ${-size * 2} 0`;
  return drawGroup({ at: [x, y] }, [
    drawStroke(
      getRing(radius) +
        getRing(radius - 14) +
        getRing(80) +
        rimPoints.map(point => `M0 0L${point.join()}`).join(''),
      near,
      2,
    ),
    drawStroke('M-80 230L0 0L80 230M-52 150H52', near, 7),
    drawCircle([0, 0, 12], accent),
    ...rimPoints.map((at, index) =>
      drawGroup({ at }, [
        drawStroke('M-11 6V18M11 6V18', light, 1.5),
        drawPath(
          'M-16 7Q0 -8 16 7ZM-16 17H16Q15 33 0 33Q-15 33 -16 17Z',
          index % 2 ? accent : gold,
        ),
      ]),
    ),
  ]);
}

function drawStripedTent(
  { light, dark, gold }: Palette,
  color: string,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawRepeated(9, index => {
      const x = index * 20 - 90;
      return [
        drawRect(
          [x * 0.9, -62, 18, 62],
          mixColors(index % 2 ? color : light, dark, 0.12),
        ),
        drawPath(
          `M0 -134Q${x * 0.4} -88 ${x} -64a10 10 0 0 0 20 0Q${(x + 20) * 0.4} -88 0 -134Z`,
          index % 2 ? light : color,
        ),
      ];
    }),
    drawPath('M-24 0Q-6 -22 0 -50Q6 -22 24 0Z', dark),
    drawStroke('M0 -132V-156', dark, 1.5),
    drawPath('M0 -156l22 6l-22 6Z', gold),
  ]);
}
