import { range } from 'es-toolkit';
import { getPanAndZoom, getPhotoOpacity } from '@/domain/present/photo-motion';
import { formatRunningTime } from '@/domain/present/slideshow';

it.each([
  [0, [1, 0, 0]],
  [0.5, [0, 1, 0]],
  [1, [0, 0, 1]],
])('at progress %d three photos have opacities %j', (progress, expected) => {
  const opacities = range(3).map(photoIndex =>
    getPhotoOpacity(progress, { photoIndex, photoCount: 3 }),
  );

  expect(opacities).toEqual(expected);
});

it.each(range(4))('slide %d never moves its photo out of the frame', index => {
  const extents = range(101).map(percent => {
    const { scale, offset } = getPanAndZoom(percent / 100, index);
    return scale + 2 * Math.abs(offset);
  });

  expect(Math.max(...extents)).toBeLessThanOrEqual(1);
});

it.each([
  [5, 'under a minute'],
  [14, 'about 1 minute'],
  [74, 'about 5 minutes'],
  [10_000, 'about 11 hours'],
])('%d moments at 4 seconds last %s', (momentCount, expectedText) => {
  expect(formatRunningTime(momentCount, 4)).toBe(expectedText);
});
