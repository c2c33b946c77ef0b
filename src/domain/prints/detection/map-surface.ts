import { clamp, sum } from 'es-toolkit';
import type { Point, Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import { readColor, type Color } from './color';
import { getDistance } from './line';
import { containsPoint, type Outline } from './outline';

/** Where the picture has the colours of the table, page or lid that the prints lie on. */
export interface SurfaceMap extends Size {
  /** Whether each cell has a surface colour, row by row. */
  cells: boolean[];
  /** From 0 for a surface of a few colours to 1 for a varied scene. */
  clutter: number;
}

const CELL_SIZE = 5;
const LIGHTNESS_BIN_SIZE = 20;
const HUE_BIN_COUNT = 32;
const HUE_BINS_PER_UNIT = 16;
/** A surface colour fills at least this share of the area outside the prints. */
const MIN_SURFACE_SHARE = 0.003;
/** It is also at least this common outside the prints, relative to inside them. */
const MIN_OUTSIDE_RATIO = 0.5;
/** And it is spread more widely, in pixels, than the colours of a print that was missed. */
const MIN_SURFACE_SPREAD = 100;
const MAIN_COLOR_COUNT = 24;

/** The cells of one colour bin. The sums are of the coordinates of those outside the prints. */
interface BinTally {
  insideCount: number;
  outsideCount: number;
  sumX: number;
  sumY: number;
  sumOfSquares: number;
  isSurface: boolean;
}

/** Learns the surface's colours from what lies outside `prints`, which need only be roughly right. */
export function* mapSurface(
  pixels: PixelBuffer,
  prints: Outline[],
): Steps<SurfaceMap> {
  const width = Math.ceil(pixels.width / CELL_SIZE);
  const height = Math.ceil(pixels.height / CELL_SIZE);
  const bins = new Map<number, BinTally>();
  const cellTallies: BinTally[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const point = {
        x: (column + 0.5) * CELL_SIZE,
        y: (row + 0.5) * CELL_SIZE,
      };
      cellTallies.push(
        tallyCell(bins, readColor(pixels, point), point, prints),
      );
    }
    yield;
  }
  const tallies = [...bins.values()];
  const counts = tallies.map(tally => tally.outsideCount).sort((a, b) => b - a);
  const outsideTotal = Math.max(sum(counts), 1);
  const insideTotal = Math.max(cellTallies.length - outsideTotal, 1);
  for (const tally of tallies) {
    const outsideShare = tally.outsideCount / outsideTotal;
    tally.isSurface =
      outsideShare >= MIN_SURFACE_SHARE &&
      outsideShare >= (MIN_OUTSIDE_RATIO * tally.insideCount) / insideTotal &&
      getSpread(tally) >= MIN_SURFACE_SPREAD;
  }
  return {
    width,
    height,
    cells: cellTallies.map(tally => tally.isSurface),
    clutter: 1 - sum(counts.slice(0, MAIN_COLOR_COUNT)) / outsideTotal,
  };
}

function tallyCell(
  bins: Map<number, BinTally>,
  color: Color,
  point: Point,
  prints: Outline[],
): BinTally {
  const bin = getColorBin(color);
  let tally = bins.get(bin);
  if (!tally) {
    tally = {
      insideCount: 0,
      outsideCount: 0,
      sumX: 0,
      sumY: 0,
      sumOfSquares: 0,
      isSurface: false,
    };
    bins.set(bin, tally);
  }
  if (prints.some(print => containsPoint(print, point))) {
    tally.insideCount++;
  } else {
    tally.outsideCount++;
    tally.sumX += point.x;
    tally.sumY += point.y;
    tally.sumOfSquares += point.x * point.x + point.y * point.y;
  }
  return tally;
}

/** The root mean square distance from the centroid. */
function getSpread({
  outsideCount,
  sumX,
  sumY,
  sumOfSquares,
}: BinTally): number {
  return Math.sqrt(
    sumOfSquares / outsideCount -
      (sumX / outsideCount) ** 2 -
      (sumY / outsideCount) ** 2,
  );
}

/** The share of surface colours from `start` to `end`, at `offset` pixels to the left. Beyond the image there are none. */
export function getSurfaceShare(
  { width, height, cells }: SurfaceMap,
  start: Point,
  end: Point,
  offset = 0,
): number {
  const sampleCount = 10;
  const stepX = (end.x - start.x) / CELL_SIZE / sampleCount;
  const stepY = (end.y - start.y) / CELL_SIZE / sampleCount;
  const offsetSteps =
    offset && (offset * sampleCount) / getDistance(start, end);
  let x = start.x / CELL_SIZE + stepX / 2 + stepY * offsetSteps;
  let y = start.y / CELL_SIZE + stepY / 2 - stepX * offsetSteps;
  let surfaceCount = 0;
  for (let index = 0; index < sampleCount; index++, x += stepX, y += stepY) {
    if (x >= 0 && y >= 0 && x < width && y < height) {
      if (cells[(y | 0) * width + (x | 0)]) surfaceCount++;
    }
  }
  return surfaceCount / sampleCount;
}

/** Hue is relative to lightness, so that a shadow changes only the lightness bin. */
function getColorBin({ lightness, redness, yellowness }: Color): number {
  // The constant keeps the noise in dark colours from spreading over many bins.
  const scale = HUE_BINS_PER_UNIT / (lightness + 60);
  const center = HUE_BIN_COUNT / 2 + 0.5;
  const rednessBin = clamp(redness * scale + center, 0, HUE_BIN_COUNT - 1) | 0;
  const yellownessBin =
    clamp(yellowness * scale + center, 0, HUE_BIN_COUNT - 1) | 0;
  const lightnessBin = (lightness / LIGHTNESS_BIN_SIZE) | 0;
  return (
    (lightnessBin * HUE_BIN_COUNT + rednessBin) * HUE_BIN_COUNT + yellownessBin
  );
}
