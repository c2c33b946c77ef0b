import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawViewport,
  type Box,
  type Markup,
  type Transform,
} from '../svg';
import { drawBloom, drawSprig } from './plants';

export function drawRoom(
  palette: Palette,
  wallColor: string,
  floorY: number,
): Markup {
  const { dark, light, accent } = palette;
  const floorColor = mixColors(mixColors(accent, wallColor, 0.4), dark, 0.45);
  return [
    drawRect([0, 0, 800, floorY], [mixColors(wallColor, dark, 0.2), wallColor]),
    drawRepeated(20, column =>
      drawRepeated(Math.floor(floorY / 44), row =>
        drawPath(
          `M${column * 44 + (row % 2) * 22} ${row * 44 + 8}l4 7l-4 7l-4 -7Z`,
          addOpacity(light, 0.13),
        ),
      ),
    ),
    drawRect(
      [0, floorY, 800, 240],
      [floorColor, mixColors(floorColor, dark, 0.6)],
    ),
    drawRepeated(17, index =>
      drawStroke(
        `M${index * 50} ${floorY}L${index * 110 - 480} ${floorY + 240}`,
        addOpacity(dark, 0.25),
        1,
      ),
    ),
    drawRect([0, floorY - 14, 800, 14], mixColors(wallColor, light, 0.45)),
  ].join('');
}

/** `view` is a whole scene, 800 by 600, which is scaled to the height of `box`. */
export function drawWindow(palette: Palette, box: Box, view: Markup[]): Markup {
  const [x, y, width, height] = box;
  const scale = height / 600;
  return [
    drawGlow(
      [x + width / 2, y + height / 2, height * 1.2],
      addOpacity(palette.light, 0.6),
    ),
    drawViewport(box, [
      drawGroup({ at: [width / 2 - 400 * scale, 0], scale }, view),
    ]),
    drawStroke(`M${x} ${y}h${width}v${height}h${-width}Z`, palette.light, 9),
    drawStroke(
      `M${x + width / 2} ${y}v${height}M${x} ${y + height * 0.36}h${width}`,
      palette.light,
      4,
    ),
    drawRect([x - 16, y + height, width + 32, 11], palette.light, 2),
    drawCurtain(palette, { at: [x - 34, y - 18], scale: height / 250 }),
    drawCurtain(palette, {
      at: [x + width + 34, y - 18],
      scale: height / 250,
      isMirrored: true,
    }),
    drawStroke(`M${x - 46} ${y - 18}h${width + 92}`, palette.dark, 5),
  ].join('');
}

/** Anchored at the bulb. */
export function drawPendantLamp(
  { dark, gold, light, accent }: Palette,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawPath('M-38 0H38L170 280H-170Z', [
      addOpacity(gold, 0.5),
      addOpacity(gold, 0),
    ]),
    drawGlow([0, 6, 110], gold),
    drawStroke('M0 -30V-400', dark, 2),
    drawCircle([0, 1, 11], light),
    drawPath('M-42 0Q-38 -30 -7 -34V-42H7V-34Q38 -30 42 0Z', [
      mixColors(accent, dark, 0.4),
      accent,
    ]),
  ]);
}

export function drawVase(palette: Palette, transform: Transform): Markup {
  const { near, light, gold, accent, water } = palette;
  return drawGroup(transform, [
    drawRepeated(5, index =>
      drawSprig(near, { at: [0, -30], scale: 0.55, rotation: index * 22 - 44 }),
    ),
    drawBloom(palette, light, [-20, -72, 12]),
    drawBloom(palette, gold, [3, -88, 12]),
    drawBloom(palette, accent, [20, -66, 11]),
    drawPath('M-11 0Q-24 -20 -9 -36L-11 -44H11L9 -36Q24 -20 11 0Z', [
      mixColors(water, light, 0.3),
      water,
    ]),
  ]);
}

export function drawCup(color: string, transform: Transform): Markup {
  return drawGroup(transform, [
    drawPath(
      'M-13 -22H13Q13 -3 5 -3H20Q12 2 0 1Q-12 2 -20 -3H-5Q-13 -3 -13 -22Z',
      color,
    ),
    drawStroke('M12 -18Q24 -18 11 -8', color, 2.4),
    drawStroke('M0 -29q-6 -8 0 -15t0 -15', addOpacity(color, 0.5), 1.8),
  ]);
}

/** Anchored at the middle of the table top. */
export function drawTable(
  { light, dark, accent, far }: Palette,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawEllipse([0, 136, 190, 10], addOpacity(dark, 0.35)),
    drawStroke('M-126 40L-136 132M126 40L136 132', dark, 10),
    drawPath('M-152 0H152L160 62H-160Z', [light, mixColors(light, far, 0.5)]),
    drawRepeated(15, index =>
      drawRect([index * 20.4 - 148, 0, 10, 62], addOpacity(accent, 0.25)),
    ),
    drawRepeated(3, index =>
      drawRect(
        [-153 - index * 2.6, 8 + index * 20, 306 + index * 5.2, 10],
        addOpacity(accent, 0.25),
      ),
    ),
  ]);
}

/** Fits a seated figure that has the same transform. */
export function drawChair(color: string, transform: Transform): Markup {
  return drawGroup(transform, [
    drawStroke(
      'M-15 -78L-11 -42H14L15 -21M-11 -42L-14 -21M-12 -30H14',
      color,
      2.4,
    ),
  ]);
}

function drawCurtain(
  { accent, dark, gold }: Palette,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawPath('M0 0H62Q58 130 20 196Q36 250 34 300H0Z', [
      mixColors(accent, gold, 0.3),
      accent,
    ]),
    drawStroke(
      'M16 2Q16 120 7 196L10 298M38 2Q36 120 14 196L22 298',
      addOpacity(dark, 0.16),
      3,
    ),
    drawStroke('M1 194L21 197', gold, 5),
  ]);
}
