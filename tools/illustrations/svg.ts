/** A fragment of an SVG document. */
export type Markup = string;
export type Point = [x: number, y: number];
export type Box = [x: number, y: number, width: number, height: number];
export type Circle = [x: number, y: number, radius: number];
type Ellipse = [x: number, y: number, radiusX: number, radiusY: number];

/** A hex colour, or the stops of a vertical gradient from top to bottom. */
export type Fill = string | string[];

export interface Transform {
  at: Point;
  scale?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  isMirrored?: boolean;
}

export function drawRect(box: Box, fill: Fill, cornerRadius = 0): Markup {
  const [x, y, width, height] = box;
  return drawShape(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}"`,
    fill,
  );
}

export function drawEllipse(ellipse: Ellipse, fill: Fill): Markup {
  const [x, y, radiusX, radiusY] = ellipse;
  return drawShape(
    `ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`,
    fill,
  );
}

export function drawCircle([x, y, radius]: Circle, fill: Fill): Markup {
  return drawEllipse([x, y, radius, radius], fill);
}

export function drawPath(pathData: string, fill: Fill): Markup {
  return drawShape(`path fill-rule="evenodd" d="${pathData}"`, fill);
}

export function drawStroke(
  pathData: string,
  color: string,
  width: number,
): Markup {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGlow([x, y, radius]: Circle, color: string): Markup {
  const id = `glow-${color.slice(1)}`;
  const stops = [0.9, 0.45, 0.18, 0.05, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return (
    `<radialGradient id="${id}">${stops.join('')}</radialGradient>` +
    drawCircle([x, y, radius], `url(#${id})`)
  );
}

export function drawGroup(transform: Transform, layers: Markup[]): Markup {
  const { at, scale = 1, rotation = 0, isMirrored = false } = transform;
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${at.join()}) rotate(${rotation}) scale(${scaleX},${scale})">${layers.join('')}</g>`;
}

/** Draws `layers` in the coordinates of `box`, and clips them to it. */
export function drawViewport(box: Box, layers: Markup[]): Markup {
  const [x, y, width, height] = box;
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${layers.join('')}</svg>`;
}

export function drawRepeated(
  count: number,
  drawItem: (index: number) => Markup | Markup[],
): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index))
    .flat()
    .join('');
}

/** Draws items at pseudorandom points of `box`, the same on every run. */
export function drawScattered(
  [x, y, width, height]: Box,
  count: number,
  drawItem: (point: Point, variation: number) => Markup | Markup[],
): Markup {
  const seed = x * 3 + y * 7 + count;
  return drawRepeated(count, index =>
    drawItem(
      [x + width * getNoise(seed + index), y + (height * index) / count],
      getNoise(seed + index + 0.37),
    ),
  );
}

/** Hashes `seed` to a number from 0 up to 1. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function drawShape(element: string, fill: Fill): Markup {
  if (typeof fill === 'string') return `<${element} fill="${fill}"/>`;
  const id = `gradient${fill.join('').replaceAll('#', '-')}`;
  const stops = fill.map(
    (color, index) =>
      `<stop offset="${index / (fill.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient><${element} fill="url(#${id})"/>`;
}
