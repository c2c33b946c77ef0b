import { range, sumBy } from 'es-toolkit';
import type { BookCoverText } from '../../storybook';
import { shiftKeyframes, sliceKeyframes, type Keyframe } from './keyframes';
import type { SlideContent } from './slide-content';
import {
  planClosingCard,
  planMomentSlide,
  planOpeningCard,
  type PlannedRecording,
  type PlanSettings,
  type SlidePlan,
} from './slide-plan';

export interface Slideshow {
  /** Null for a single moment that is sent by itself, which starts with its slide. */
  openingText: BookCoverText | null;
  closingText: BookCoverText;
  contents: SlideContent[];
  settings: PlanSettings;
  /** The length of one play of the music. Null without music. */
  musicDurationMs: number | null;
}

export type TimedSlide = SlidePlan & { startMs: number };

/** One play of the music, from its beginning. */
interface MusicClip {
  startMs: number;
  durationMs: number;
  /** Times are relative to `startMs`. */
  gain: Keyframe[];
}

/** Each `startMs` at this level is relative to the start of the slideshow. */
export interface SlideshowPlan {
  durationMs: number;
  slides: TimedSlide[];
  recordings: PlannedRecording[];
  musicClips: MusicClip[];
}

export function planSlideshow(slideshow: Slideshow): SlideshowPlan {
  const { openingText, closingText, contents, settings, musicDurationMs } =
    slideshow;
  const slides = assignStartTimes([
    ...(openingText ? [planOpeningCard(openingText, settings)] : []),
    ...contents.map((content, momentIndex) =>
      planMomentSlide(content, momentIndex, settings),
    ),
    planClosingCard(closingText),
  ]);
  const durationMs = sumBy(slides, slide => slide.durationMs);
  return {
    durationMs,
    slides,
    recordings: slides.flatMap(listRecordings),
    musicClips:
      musicDurationMs === null
        ? []
        : unrollMusic(slides, durationMs, musicDurationMs),
  };
}

function assignStartTimes(slides: SlidePlan[]): TimedSlide[] {
  let nextStartMs = 0;
  return slides.map(slide => {
    const startMs = nextStartMs;
    nextStartMs += slide.durationMs;
    return { ...slide, startMs };
  });
}

function listRecordings(slide: TimedSlide): PlannedRecording[] {
  if (slide.kind === 'card') return [];
  return slide.recordings.map(recording => ({
    ...recording,
    startMs: slide.startMs + recording.startMs,
  }));
}

/** Each play is a clip of its own, because an encoder's gain restarts with each item. */
function unrollMusic(
  slides: TimedSlide[],
  durationMs: number,
  musicDurationMs: number,
): MusicClip[] {
  const gain = slides.flatMap(slide =>
    shiftKeyframes(slide.musicGain, slide.startMs),
  );
  return range(0, durationMs, musicDurationMs).map(startMs => {
    const endMs = Math.min(startMs + musicDurationMs, durationMs);
    return {
      startMs,
      durationMs: endMs - startMs,
      gain: sliceKeyframes(gain, startMs, endMs),
    };
  });
}
