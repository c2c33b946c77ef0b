import { getAudioState } from '@/domain/present/audio-state';
import { planMomentSlide } from '@/domain/present/plan/slide-plan';
import { buildSlideContent, PLAN_SETTINGS } from '../../support/slideshow-plan';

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
