import fc from 'fast-check';
import {
  canSplitCluster,
  CLUSTER_SPACING,
  clusterMoments,
  getCoverMoment,
} from '@/domain/map/clusters';
import {
  getWorldSize,
  toWorldPoint,
  wrapOffset,
} from '@/domain/map/projection';

function buildMoments(
  locations: { lat: number; lng: number; hasPhoto?: boolean }[],
) {
  return locations.map((location, index) => ({
    id: String(index),
    hasPhoto: location.hasPhoto ?? false,
    ...toWorldPoint(location),
  }));
}

const WHITBY = { lat: 54.488, lng: -0.615 };
const YORK = { lat: 53.96, lng: -1.087 };

const zoomArbitrary = fc.integer({ min: 1, max: 5 });
const momentsArbitrary = fc
  .array(
    fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map(buildMoments);

describe('clusterMoments', () => {
  it('puts every moment in exactly one cluster', () => {
    fc.assert(
      fc.property(momentsArbitrary, zoomArbitrary, (moments, zoom) => {
        const ids = clusterMoments(moments, zoom).flatMap(cluster =>
          cluster.moments.map(({ id }) => id),
        );

        expect(ids.sort()).toEqual(moments.map(({ id }) => id).sort());
      }),
      { seed: 1 },
    );
  });

  it('never lets two markers overlap', () => {
    fc.assert(
      fc.property(momentsArbitrary, zoomArbitrary, (moments, zoom) => {
        const anchors = clusterMoments(moments, zoom).map(
          ({ anchor }) => anchor,
        );

        const distances = anchors.flatMap((first, index) =>
          anchors
            .slice(index + 1)
            .map(second =>
              Math.max(
                Math.abs(wrapOffset(first.x - second.x)),
                Math.abs(first.y - second.y),
              ),
            ),
        );
        expect(
          Math.min(...distances) * getWorldSize(zoom),
        ).toBeGreaterThanOrEqual(CLUSTER_SPACING);
      }),
      { seed: 1 },
    );
  });

  it.each([
    [4, 1],
    [9, 2],
  ])(
    'at zoom %d gives neighboring towns %d clusters',
    (zoom, expectedCount) => {
      expect(clusterMoments(buildMoments([WHITBY, YORK]), zoom)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('joins moments on both sides of the antimeridian', () => {
    const moments = buildMoments([
      { lat: -16.8, lng: 179.99 },
      { lat: -16.8, lng: -179.99 },
    ]);

    expect(clusterMoments(moments, 8)).toHaveLength(1);
  });
});

it.each([
  ['different towns', YORK, true],
  ['the same spot', WHITBY, false],
  ['neighboring streets', { lat: 54.489, lng: -0.613 }, false],
])('canSplitCluster for moments in %s', (_, location, isExpected) => {
  const [cluster] = clusterMoments(buildMoments([WHITBY, location]), 1);

  expect(canSplitCluster(cluster)).toBe(isExpected);
});

it('getCoverMoment prefers a moment with a photo', () => {
  const [cluster] = clusterMoments(
    buildMoments([WHITBY, { ...WHITBY, hasPhoto: true }]),
    1,
  );

  expect(getCoverMoment(cluster).id).toBe('1');
});
