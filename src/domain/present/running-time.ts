import { meanBy } from 'es-toolkit';
import { formatCount } from '../text';
import type { SlideContent } from './plan/slide-content';
import { planMomentSlide, type PlanSettings } from './plan/slide-plan';

/** Extrapolates from `sample`, which is not empty. The opening card is counted, and the closing card is not. */
export function estimateRunningTimeMs(
  sample: SlideContent[],
  momentCount: number,
  settings: PlanSettings,
): number {
  const meanSlideMs = meanBy(
    sample,
    content => planMomentSlide(content, 0, settings).durationMs,
  );
  return settings.secondsPerSlide * 1000 + momentCount * meanSlideMs;
}

/** Formats "about 5 minutes". */
export function formatRunningTime(durationMs: number): string {
  const minutes = durationMs / 60_000;
  if (minutes < 1) return 'under a minute';
  return minutes < 90
    ? `about ${formatCount(Math.round(minutes), 'minute')}`
    : `about ${formatCount(Math.round(minutes / 60), 'hour')}`;
}
