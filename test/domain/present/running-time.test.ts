import {
  estimateRunningTimeMs,
  formatRunningTime,
} from '@/domain/present/running-time';
import {
  buildSlideContent,
  buildSlidePhoto,
  PLAN_SETTINGS,
} from '../../support/slideshow-plan';

it('estimateRunningTimeMs extrapolates the planned durations of its sample', () => {
  const photos = ['a', 'b', 'c'].map(id => buildSlidePhoto(id));
  const sample = [buildSlideContent(), buildSlideContent({ photos })];

  expect(estimateRunningTimeMs(sample, 10, PLAN_SETTINGS)).toBe(84_000);
});

it.each([
  [24_000, 'under a minute'],
  [60_000, 'about 1 minute'],
  [300_000, 'about 5 minutes'],
  [40_000_000, 'about 11 hours'],
])('formatRunningTime formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatRunningTime(durationMs)).toBe(expectedText);
});
