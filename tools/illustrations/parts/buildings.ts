import { addOpacity, mixColors, type Palette } from '../palettes';
import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  getNoise,
  type Box,
  type Markup,
  type Point,
  type Transform,
} from '../svg';

export function drawSashWindow(
  box: Box,
  paneColor: string,
  frameColor: string,
): Markup {
  const [x, y, width, height] = box;
  return (
    drawRect(box, paneColor) +
    drawStroke(
      `M${x} ${y}h${width}v${height}h${-width}ZM${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`,
      frameColor,
      width / 11,
    )
  );
}

/** Anchored at the middle of the doorstep. */
export function drawHouse(
  palette: Palette,
  wallColor: string,
  transform: Transform,
): Markup {
  const { accent, dark, light, near, gold } = palette;
  const roofColor = mixColors(accent, dark, getNoise(transform.at[0]) * 0.35);
  return drawGroup(transform, [
    drawPath('M30 0V-42L42 -64L54 -42V0Z', mixColors(wallColor, near, 0.5)),
    drawRect([-30, -42, 60, 42], [wallColor, mixColors(wallColor, gold, 0.25)]),
    drawRect([-16, -73, 7, 12], mixColors(roofColor, dark, 0.4)),
    drawRect([-14.5, -77, 3.5, 4], accent),
    drawPath('M-33 -41L-21 -65H42L31 -41Z', [
      mixColors(roofColor, gold, 0.25),
      roofColor,
    ]),
    drawRepeated(12, index =>
      drawStroke(
        `M${index * 5.2 - 28} -41.5l11.4 -23`,
        addOpacity(dark, 0.16),
        0.6,
      ),
    ),
    drawStroke('M42 -64.5L55 -41', mixColors(roofColor, dark, 0.4), 1.8),
    drawRect([-30, -41, 60, 3], addOpacity(dark, 0.2)),
    drawRepeated(3, index =>
      drawSashWindow([index * 19 - 23, -35, 8, 10], near, light),
    ),
    drawRepeated(2, index =>
      drawSashWindow([index * 38 - 23, -18, 8, 11], gold, light),
    ),
    drawRect([-4.5, -18, 9, 18], mixColors(near, dark, 0.3)),
    drawCircle([2.5, -9, 0.6], gold),
  ]);
}

export function drawHouseRow(
  palette: Palette,
  row: { from: Point; count: number; scale: number; slope?: number },
): Markup {
  const {
    from: [startX, startY],
    count,
    scale,
    slope = 0,
  } = row;
  const { light, gold, far } = palette;
  return drawRepeated(count, index => {
    const variation = getNoise(startY + index);
    const wallColor = mixColors(light, index % 2 ? gold : far, variation * 0.8);
    const offset = index * 72 * scale;
    return drawHouse(palette, wallColor, {
      at: [startX + offset, startY + offset * slope + variation * 12 * scale],
      scale: scale * (0.9 + variation * 0.25),
    });
  });
}

export function drawAbbey(color: string, transform: Transform): Markup {
  const getLancet = (x: number, y: number, height: number): string =>
    `M${x} ${y}v${-height}q0 -5 3.5 -8q3.5 3 3.5 8v${height}Z`;
  const lancets = [
    drawRepeated(6, index => getLancet(index * 14 - 78, -8, 12)),
    drawRepeated(4, index => getLancet(index * 14 - 50, -34, 5)),
    drawRepeated(
      3,
      index =>
        getLancet(index * 11 + 20, -10, 18) +
        getLancet(index * 11 + 20, -42, 16),
    ),
    getLancet(31, -72, 5),
  ];
  return drawGroup(transform, [
    drawPath(
      `M-96 10V-16L-86 -22V-38L-72 -34L-60 -42V-54H6V-78L10 -98L14 -78V-70L34 -98L55 -70V-78L59 -98L63 -78V-24L70 -16V10Z${lancets.join('')}`,
      color,
    ),
  ]);
}

export function drawLighthouse(palette: Palette, transform: Transform): Markup {
  const { light, dark, accent, gold, near } = palette;
  return drawGroup(transform, [
    drawGlow([0, -112, 46], light),
    drawPath('M-14 0L-9 -100H9L14 0Z', light),
    drawPath(
      'M-12.5 -30L-11.5 -50H11.5L12.5 -30ZM-10.5 -70L-9.7 -86H9.7L10.5 -70Z',
      accent,
    ),
    drawPath('M4 0L3 -100H9L14 0Z', addOpacity(near, 0.4)),
    drawRect([-14, -104, 28, 4], dark),
    drawSashWindow([-7, -119, 14, 15], gold, dark),
    drawPath('M-10 -119Q0 -134 10 -119ZM-3 0V-12H3V0Z', dark),
    drawStroke('M0 -126V-135M-13 -104V-110H13V-104', dark, 0.8),
  ]);
}

/** Hangs items at even intervals on a line that sags between two points. */
function drawGarland(
  color: string,
  [startX, startY]: Point,
  [endX, endY]: Point,
  drawItem: (at: Point, index: number) => Markup,
): Markup {
  const sag = Math.abs(endX - startX) * 0.14;
  const count = Math.round(Math.abs(endX - startX) / 30);
  return (
    drawStroke(
      `M${startX} ${startY}Q${(startX + endX) / 2} ${(startY + endY) / 2 + sag * 2} ${endX} ${endY}`,
      color,
      1,
    ) +
    drawRepeated(count, index => {
      const ratio = (index + 0.5) / count;
      return drawItem(
        [
          startX + (endX - startX) * ratio,
          startY + (endY - startY) * ratio + 4 * sag * ratio * (1 - ratio),
        ],
        index,
      );
    })
  );
}

export function drawBunting(palette: Palette, from: Point, to: Point): Markup {
  const colors = [palette.accent, palette.light, palette.gold, palette.water];
  return drawGarland(palette.dark, from, to, (at, index) =>
    drawGroup({ at }, [
      drawPath('M-10 -1H10L1 25Z', colors[index % 4] ?? palette.light),
    ]),
  );
}

export function drawStringLights(
  palette: Palette,
  from: Point,
  to: Point,
): Markup {
  return drawGarland(
    palette.dark,
    from,
    to,
    ([x, y]) =>
      drawGlow([x, y + 4, 22], palette.gold) +
      drawCircle([x, y + 4, 3.4], palette.light),
  );
}

export function drawStreetLamp(
  { dark, gold, light }: Palette,
  transform: Transform,
): Markup {
  return drawGroup(transform, [
    drawGlow([0, -148, 70], gold),
    drawPath('M-6 0V-8L-3.5 -30L-1.5 -136H1.5L3.5 -30L6 -8V0Z', dark),
    drawPath('M-5 -137L-9 -158H9L5 -137Z', light),
    drawStroke('M-5 -137L-9 -158H9L5 -137ZM-11 -128H11M0 -166V-172', dark, 1.4),
    drawPath('M-12 -158L0 -168L12 -158Z', dark),
  ]);
}

export function drawFence(color: string, [x, y, width, height]: Box): Markup {
  return (
    drawStroke(
      `M${x} ${y + height * 0.3}h${width}M${x} ${y + height * 0.75}h${width}`,
      color,
      3,
    ) +
    drawRepeated(Math.round(width / 14), index =>
      drawPath(
        `M${x + index * 14} ${y + height}V${y + 5}l4 -5l4 5V${y + height}Z`,
        color,
      ),
    )
  );
}
