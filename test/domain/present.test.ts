import { getAudioState } from '@/domain/present/audio-state';
import { planMomentSlide } from '@/domain/present/plan/slide-plan';
import {
  estimateRunningTimeMs,
  formatRunningTime,
} from '@/domain/present/running-time';
import {
  buildSlideContent,
  buildSlidePhoto,
  PLAN_SETTINGS,
} from '../support/slideshow-plan';

it.each([
  [0, null],
  [1700, { id: 'first', positionMs: 1000 }],
  [6000, { id: 'first', positionMs: 5300 }],
  [6700, { id: 'second', positionMs: 0 }],
])('getAudioState at %d ms has the recording %j', (timeMs, expected) => {
  const recordings = ['first', 'second'].map(id => ({ id, durationMs: 5000 }));
  const plan = planMomentSlide(
    buildSlideContent({ recordings }),
    0,
    PLAN_SETTINGS,
  );

  expect(getAudioState(plan, timeMs).recording).toEqual(
    expected && { ...expected, durationMs: 5000 },
  );
});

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
