import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRepeated,
  drawScattered,
  drawStroke,
  type Box,
  type Circle,
  type Markup,
  type Transform,
} from '../svg';

const CROWN_LOBES: Circle[] = [
  [0, -112, 27],
  [-25, -96, 25],
  [26, -94, 26],
  [-42, -72, 21],
  [43, -70, 21],
  [0, -80, 30],
  [-20, -62, 19],
  [21, -60, 18],
];

export function drawTree(
  palette: Palette,
  color: string,
  transform: Transform,
): Markup {
  const litColor = mixColors(color, palette.gold, 0.35);
  const shadeColor = mixColors(color, palette.dark, 0.3);
  return drawGroup(transform, [
    drawEllipse([0, 0, 46, 4], addOpacity(palette.dark, 0.2)),
    ...CROWN_LOBES.map(lobe => drawCircle(lobe, [litColor, color, shadeColor])),
    drawPath(
      'M-7 0Q-2 -20 -4 -38L-24 -66L-2 -48L1 -82L4 -50L26 -70L5 -38Q3 -18 8 0Z',
      mixColors(color, palette.dark, 0.75),
    ),
    drawScattered([-40, -116, 80, 62], 34, (at, variation) =>
      drawGroup({ at, rotation: variation * 90 - 45 }, [
        drawEllipse([0, 0, 2.6, 1.1], litColor),
      ]),
    ),
  ]);
}

export function drawPines(color: string, box: Box, scale: number): Markup {
  return drawScattered(box, Math.ceil(box[2] / (13 * scale)), (at, variation) =>
    drawGroup({ at, scale: scale * (0.7 + variation * 0.5) }, [
      drawPath(
        'M0 -70L8 -50H4L13 -32H7L17 -14H9L20 0H2V8H-2V0H-20L-9 -14H-17L-7 -32H-13L-4 -50H-8Z',
        color,
      ),
    ]),
  );
}

export function drawBloom(
  palette: Palette,
  color: string,
  [x, y, radius]: Circle,
): Markup {
  return drawGroup({ at: [x, y], scale: radius / 10, rotation: x }, [
    drawRepeated(7, index =>
      drawGroup({ at: [0, 0], rotation: (index * 360) / 7 }, [
        drawEllipse(
          [0, -5.5, 3.1, 4.8],
          [color, mixColors(color, palette.accent, 0.3)],
        ),
      ]),
    ),
    drawCircle(
      [0, 0, 2.4],
      color === palette.gold ? palette.dark : palette.gold,
    ),
  ]);
}

/** Grass and flowers, rooted in `box`. */
export function drawMeadow(palette: Palette, box: Box, scale = 1): Markup {
  const { near, dark, light, accent, gold } = palette;
  const stemColor = mixColors(near, dark, 0.5);
  return [
    drawScattered(box, Math.round(box[2] / 3), (at, variation) =>
      drawGroup(
        { at, scale: scale * (0.5 + variation), rotation: variation * 50 - 30 },
        [
          drawPath(
            'M-2 0Q-2 -18 6 -32Q1 -16 2 0Z',
            mixColors(near, dark, variation),
          ),
        ],
      ),
    ),
    drawScattered(box, Math.round(box[2] / 11), ([x, y], variation) => {
      const top = y - (18 + variation * 34) * scale;
      const color = [light, accent, gold][Math.round(x) % 3] ?? light;
      return [
        drawStroke(
          `M${x - 4} ${y}Q${x - 4} ${top + 10} ${x} ${top}`,
          stemColor,
          scale,
        ),
        drawBloom(palette, color, [x, top, (3 + variation * 3) * scale]),
      ];
    }),
  ].join('');
}

/** A leafy stem that grows upward from its anchor. */
export function drawSprig(color: string, transform: Transform): Markup {
  return drawGroup(transform, [
    drawStroke('M0 0V-92', color, 1.4),
    drawRepeated(11, index =>
      drawGroup(
        {
          at: [0, -22 - index * 7],
          scale: 1 - index * 0.035,
          rotation: index === 10 ? 0 : (index % 2) * 104 - 52,
        },
        [drawPath('M0 0Q-11 -16 0 -32Q11 -16 0 0Z', color)],
      ),
    ),
  ]);
}
