import {
  createInsetQuad,
  getPrintSize,
  moveCorner,
  turnQuad,
} from '@/domain/prints/print-quad';

const SOURCE_SIZE = { width: 4000, height: 3000 };

/** A 3:2 print, as a camera that is tilted by `degrees` sees it. */
function projectPrint(degrees) {
  const tilt = (degrees * Math.PI) / 180;
  const focalLength = 3000;
  return [
    [-3, -2],
    [3, -2],
    [3, 2],
    [-3, 2],
  ].map(([x, y]) => {
    const scale = focalLength / (8 - y * Math.sin(tilt));
    return {
      x: 0.5 + (x * scale) / SOURCE_SIZE.width,
      y: 0.5 + (y * Math.cos(tilt) * scale) / SOURCE_SIZE.height,
    };
  });
}

describe('getPrintSize', () => {
  it.each([0, 20, 40])('undoes a camera tilt of %d degrees', degrees => {
    const size = getPrintSize(projectPrint(degrees), SOURCE_SIZE, 2560);

    expect(size.width / size.height).toBeCloseTo(1.5, 2);
  });

  it.each([
    [0.25, { width: 2000, height: 1500 }],
    [0, { width: 2560, height: 1920 }],
  ])(
    'keeps the pixels inside a margin of %d, up to maxEdge',
    (margin, size) => {
      expect(getPrintSize(createInsetQuad(margin), SOURCE_SIZE, 2560)).toEqual(
        size,
      );
    },
  );
});

it('turnQuad makes the bottom left corner the top left', () => {
  expect(turnQuad(createInsetQuad(0), 1)[0]).toEqual({ x: 0, y: 1 });
});

describe('moveCorner', () => {
  it('stops at the edge of the picture', () => {
    const [corner] = moveCorner(createInsetQuad(0.2), 0, { x: -1, y: 0.1 });

    expect(corner).toEqual({ x: 0, y: 0.1 });
  });

  it('refuses to fold the outline', () => {
    expect(moveCorner(createInsetQuad(0.2), 0, { x: 0.7, y: 0.7 })).toBeNull();
  });
});
