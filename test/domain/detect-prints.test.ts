import type { Rect } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';
import { detectPrints } from '@/domain/prints/detection/detect-prints';
import { runInSlices } from '@/lib/time-slicing';
import { buildPixels, type PixelColor } from '../support/pixels';

type Layer = Rect & { getColor: (x: number, y: number) => PixelColor };

const SIZE = { width: 400, height: 300 };
const TABLE: PixelColor = [90, 55, 30];
const PAGE: PixelColor = [225, 210, 170];
const PAPER: PixelColor = [250, 250, 245];

function buildSheet(rect: Rect, color: PixelColor): Layer {
  return { ...rect, getColor: () => color };
}

/** Smooth colours without straight edges. */
function buildPicture(rect: Rect, blue = 170): Layer {
  return {
    ...rect,
    getColor: (x, y) => [
      110 + 70 * Math.sin(x / 19 + y / 31),
      120 + 60 * Math.cos(x / 37 - y / 17),
      blue,
    ],
  };
}

/** Later layers lie on top. */
function buildScene(layers: Layer[]): PixelBuffer {
  return buildPixels(SIZE, (x, y) => {
    const top = layers.findLast(
      layer =>
        x >= layer.x &&
        x < layer.x + layer.width &&
        y >= layer.y &&
        y < layer.y + layer.height,
    );
    return top?.getColor(x, y) ?? TABLE;
  });
}

/** Each print's corners in pixels, rounded to tens. */
async function detectCorners(pixels: PixelBuffer) {
  const quads = await runInSlices(
    detectPrints(pixels),
    new AbortController().signal,
  );
  const roundToTens = (value: number) => Math.round(value / 10) * 10;
  return quads.map(quad =>
    quad.map(({ x, y }) => [
      roundToTens(x * pixels.width),
      roundToTens(y * pixels.height),
    ]),
  );
}

function getCorners({ x, y, width, height }: Rect) {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

describe('detectPrints', () => {
  const left = { x: 50, y: 80, width: 120, height: 150 };
  const right = { x: 220, y: 60, width: 120, height: 150 };

  it('returns the corners of a rotated print clockwise from the top left', async () => {
    const { getColor } = buildPicture(left);
    const pixels = buildPixels(SIZE, (x, y) => {
      const along = (3 * (x - 130) + (y - 40)) / 600;
      const down = (3 * (y - 40) - (x - 130)) / 400;
      return along > 0 && along < 1 && down > 0 && down < 1
        ? getColor(x, y)
        : TABLE;
    });

    expect(await detectCorners(pixels)).toEqual([
      [
        [130, 40],
        [310, 100],
        [270, 220],
        [90, 160],
      ],
    ]);
  });

  it('orders a row from the left although its right print is higher', async () => {
    const pixels = buildScene([buildPicture(right), buildPicture(left)]);

    expect(await detectCorners(pixels)).toEqual([left, right].map(getCorners));
  });

  it('includes a white border that hardly differs from the page', async () => {
    const paper = { x: 90, y: 60, width: 220, height: 170 };
    const pixels = buildScene([
      buildSheet({ x: 0, y: 0, ...SIZE }, [240, 240, 238]),
      buildSheet(paper, PAPER),
      buildPicture({ x: 100, y: 70, width: 200, height: 150 }),
    ]);

    expect(await detectCorners(pixels)).toEqual([getCorners(paper)]);
  });

  describe('on a pale page', () => {
    const page = buildSheet({ x: 0, y: 0, ...SIZE }, [245, 245, 240]);
    const paper = { x: 90, y: 60, width: 220, height: 170 };
    const picture = { x: 100, y: 70, width: 200, height: 150 };

    it('includes a border that is five levels lighter', async () => {
      const pixels = buildScene([
        page,
        buildSheet(paper, PAPER),
        buildPicture(picture),
      ]);

      expect(await detectCorners(pixels)).toEqual([getCorners(paper)]);
    });

    it('includes an overexposed sky above an uneven horizon', async () => {
      const land = buildPicture(picture);
      const pixels = buildScene([
        page,
        buildSheet(paper, PAPER),
        {
          ...picture,
          getColor: (x, y) =>
            y > 140 + 25 * Math.sin(x / 20) ? land.getColor(x, y) : PAPER,
        },
      ]);

      expect(await detectCorners(pixels)).toEqual([getCorners(paper)]);
    });
  });

  it('leaves out the margins of a page that is little larger than its print', async () => {
    const print = { x: 60, y: 30, width: 300, height: 210 };
    const pixels = buildScene([
      buildSheet({ x: 20, y: 20, width: 360, height: 260 }, PAGE),
      buildPicture(print),
    ]);

    expect(await detectCorners(pixels)).toEqual([getCorners(print)]);
  });

  it('does not take narrow page margins for a border', async () => {
    const prints = [
      { x: 40, y: 60, width: 130, height: 170 },
      { x: 180, y: 90, width: 170, height: 110 },
    ];
    const pixels = buildScene([
      buildSheet({ x: 0, y: 0, ...SIZE }, PAPER),
      buildSheet({ x: 32, y: 52, ...SIZE }, PAGE),
      ...prints.map(print => buildPicture(print)),
    ]);

    expect(await detectCorners(pixels)).toEqual(prints.map(getCorners));
  });

  it('does not trim a yellowed border as a page margin', async () => {
    const paper = { x: 100, y: 70, width: 200, height: 160 };
    const pixels = buildScene([
      buildSheet(paper, [230, 200, 130]),
      buildPicture({ x: 110, y: 80, width: 180, height: 140 }),
    ]);

    expect(await detectCorners(pixels)).toEqual([getCorners(paper)]);
  });

  it('returns two touching prints in the corner of a page and not the page', async () => {
    const first = { x: 20, y: 20, width: 140, height: 110 };
    const second = { ...first, x: first.x + first.width };
    const pixels = buildScene([
      buildSheet({ x: 20, y: 20, width: 360, height: 260 }, PAGE),
      buildPicture(first),
      buildPicture(second, 240),
    ]);

    expect(await detectCorners(pixels)).toEqual(
      [first, second].map(getCorners),
    );
  });

  it('gives a print at the side of a scan the size of its neighbour, despite a line in its picture', async () => {
    const prints = [
      { x: 40, y: 20, width: 180, height: 120 },
      { x: 220, y: 160, width: 180, height: 120 },
    ];
    const pixels = buildScene([
      ...prints.map(print => buildPicture(print)),
      buildPicture({ x: 370, y: 160, width: 30, height: 120 }, 240),
    ]);

    expect(await detectCorners(pixels)).toEqual(prints.map(getCorners));
  });

  it('returns the prints on an album page and not the page', async () => {
    const page = buildSheet({ x: 20, y: 20, width: 360, height: 260 }, PAGE);
    const pixels = buildScene([page, buildPicture(left), buildPicture(right)]);

    expect(await detectCorners(pixels)).toEqual([left, right].map(getCorners));
  });

  it('separates two prints that touch', async () => {
    const neighbor = { ...left, x: left.x + left.width };
    const pixels = buildScene([
      buildPicture(left),
      buildPicture(neighbor, 240),
    ]);

    expect(await detectCorners(pixels)).toEqual(
      [left, neighbor].map(getCorners),
    );
  });

  it('separates two rows of touching prints of one size', async () => {
    const prints = [40, 150].flatMap(y =>
      [50, 150, 250].map(x => ({ x, y, width: 100, height: 110 })),
    );
    const pixels = buildScene(
      prints.map((print, index) => buildPicture(print, index % 2 ? 240 : 120)),
    );

    expect(await detectCorners(pixels)).toEqual(prints.map(getCorners));
  });

  it('does not take the gaps to neighbouring prints for a border', async () => {
    const prints = [40, 160].flatMap(y =>
      [40, 150, 260].map(x => ({ x, y, width: 100, height: 110 })),
    );
    const pixels = buildScene([
      buildSheet({ x: 0, y: 0, ...SIZE }, PAGE),
      ...prints.map(print => buildPicture(print)),
    ]);

    expect(await detectCorners(pixels)).toEqual(prints.map(getCorners));
  });

  it('returns a whole print and not a window in its picture', async () => {
    const print = { x: 80, y: 60, width: 240, height: 180 };
    const window = { x: 120, y: 90, width: 70, height: 80 };
    const pixels = buildScene([buildPicture(print), buildPicture(window, 20)]);

    expect(await detectCorners(pixels)).toEqual([getCorners(print)]);
  });

  it('finds a print in the corner of a scan', async () => {
    const print = { x: 0, y: 0, width: 210, height: 140 };

    expect(await detectCorners(buildScene([buildPicture(print)]))).toEqual([
      getCorners(print),
    ]);
  });

  it('returns at most eight prints', async () => {
    const prints = [20, 150, 280].flatMap(x =>
      [15, 115, 215].map(y => buildPicture({ x, y, width: 100, height: 70 })),
    );

    expect(await detectCorners(buildScene(prints))).toHaveLength(8);
  });

  it.each([
    ['a blank sheet', buildScene([buildSheet(left, PAGE)])],
    [
      'a chequered cloth',
      buildPixels(SIZE, (x, y) => (x % 80 < 40 === y % 80 < 40 ? PAGE : TABLE)),
    ],
    ['a single pixel', buildPixels({ width: 1, height: 1 }, () => TABLE)],
  ])('finds nothing in %s', async (_, pixels) => {
    expect(await detectCorners(pixels)).toEqual([]);
  });
});
