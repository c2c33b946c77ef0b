import fc from 'fast-check';
import {
  clampCamera,
  fitCamera,
  fromViewportPoint,
  getNearestCopy,
  interpolateCamera,
  panCamera,
  toViewportPoint,
  zoomCamera,
} from '@/domain/map/camera';
import { MAX_ZOOM, toCoordinates, toWorldPoint } from '@/domain/map/projection';

const VIEWPORT = { width: 390, height: 700 };
const CAMERA = { x: 0.5, y: 0.3, zoom: 6 };
const FOCUS = { x: 80, y: 500 };

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -179.9, max: 179.9, noNaN: true }),
});

it('toCoordinates inverts toWorldPoint in any copy of the world', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.integer({ min: -3, max: 3 }),
      (coordinates, copyIndex) => {
        const { x, y } = toWorldPoint(coordinates);

        expect(toCoordinates({ x: x + copyIndex, y })).toEqual({
          lat: expect.closeTo(coordinates.lat, 6),
          lng: expect.closeTo(coordinates.lng, 6),
        });
      },
    ),
    { seed: 1 },
  );
});

it('panCamera moves a place by the offset of the drag', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -50 });

  expect(toViewportPoint(CAMERA, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(225),
    y: expect.closeTo(300),
  });
});

it('zoomCamera stops at MAX_ZOOM', () => {
  expect(zoomCamera(CAMERA, 40, FOCUS, VIEWPORT).zoom).toBe(MAX_ZOOM);
});

it.each([0.3, 0.7, 1])(
  'a zoom keeps the place under its focus at progress %d',
  progress => {
    const place = fromViewportPoint(FOCUS, CAMERA, VIEWPORT);

    const camera = interpolateCamera(
      CAMERA,
      zoomCamera(CAMERA, 10, FOCUS, VIEWPORT),
      progress,
    );

    expect(toViewportPoint(place, camera, VIEWPORT)).toEqual({
      x: expect.closeTo(FOCUS.x),
      y: expect.closeTo(FOCUS.y),
    });
  },
);

it('clampCamera stops the north edge of the world at the top of the viewport', () => {
  const camera = clampCamera({ ...CAMERA, y: -1 }, VIEWPORT);

  expect(toViewportPoint({ x: 0, y: 0 }, camera, VIEWPORT).y).toBeCloseTo(0);
});

describe('fitCamera', () => {
  it('shows every point', () => {
    const points = [
      toWorldPoint({ lat: 54.5, lng: -0.6 }),
      toWorldPoint({ lat: 38.7, lng: -9.1 }),
    ];

    const camera = fitCamera(points, VIEWPORT, MAX_ZOOM);

    const hiddenPoints = points
      .map(point =>
        toViewportPoint(getNearestCopy(point, camera), camera, VIEWPORT),
      )
      .filter(
        ({ x, y }) =>
          x < 0 || y < 0 || x > VIEWPORT.width || y > VIEWPORT.height,
      );
    expect(hiddenPoints).toEqual([]);
  });

  it('spans the antimeridian when that is the shorter way', () => {
    const points = [
      toWorldPoint({ lat: -18, lng: 178 }),
      toWorldPoint({ lat: -14, lng: -172 }),
    ];

    expect(
      toCoordinates(fitCamera(points, VIEWPORT, MAX_ZOOM)).lng,
    ).toBeCloseTo(-177);
  });

  it('centers a single point at maxZoom', () => {
    const point = toWorldPoint({ lat: 54.5, lng: -0.6 });

    expect(fitCamera([point], VIEWPORT, 8)).toEqual({
      x: expect.closeTo(point.x, 9),
      y: point.y,
      zoom: 8,
    });
  });
});
