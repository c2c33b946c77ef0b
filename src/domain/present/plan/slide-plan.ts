// The timing of one slide, which the live show and the video both follow.
// Times are relative to the start of the slide.
import { range } from 'es-toolkit';
import { formatCaptionDate } from '../../dates';
import type { BookCoverText } from '../../storybook';
import type { SlideshowPreferences } from '../slideshow';
import { createRamp, type Keyframe } from './keyframes';
import { getReadableWords, getReadingDurationMs } from './opening-words';
import { planPhotos, type PlannedPhoto } from './photo-plan';
import type { SlideContent, SlideRecording } from './slide-content';

/** A slide dissolves in over the previous one during the start of its own time. */
export const CROSS_FADE_DURATION_MS = 700;

const CLOSING_CARD_DURATION_MS = 4000;
const MUSIC_ENDING_DURATION_MS = 3000;
const MUSIC_ENDING_STEP_COUNT = 6;
const DUCKED_MUSIC_GAIN = 0.15;
/** The silence after each recording. After the last, the music rises during it. */
const RECORDING_GAP_MS = 1000;
/** A slide has space for the words that are read in this time. */
export const MAX_READING_MS = { withPhotos: 10_000, withoutPhotos: 17_000 };

export type PlanSettings = Pick<
  SlideshowPreferences,
  'secondsPerSlide' | 'showsWords' | 'showsCaptions' | 'playsVoice'
>;

interface SlideTiming {
  durationMs: number;
  /** It starts at 1, and ends at 1 on every slide but the closing card. */
  musicGain: Keyframe[];
}

interface CardPlan extends SlideTiming {
  kind: 'card';
  text: BookCoverText;
}

export interface PlannedRecording extends SlideRecording {
  startMs: number;
}

export interface MomentSlidePlan extends SlideTiming {
  kind: 'moment';
  dateText: string;
  title: string;
  placeName: string | null;
  words: string | null;
  /** Empty for a typographic slide. */
  photos: PlannedPhoto[];
  recordings: PlannedRecording[];
}

export type SlidePlan = CardPlan | MomentSlidePlan;

export function planOpeningCard(
  text: BookCoverText,
  { secondsPerSlide }: PlanSettings,
): CardPlan {
  const durationMs = secondsPerSlide * 1000;
  return { kind: 'card', text, durationMs, musicGain: [] };
}

export function planClosingCard(text: BookCoverText): CardPlan {
  // Loudness is heard logarithmically, so a linear fade would seem to end abruptly.
  const musicGain = range(MUSIC_ENDING_STEP_COUNT + 1).map(step => ({
    timeMs: (MUSIC_ENDING_DURATION_MS * step) / MUSIC_ENDING_STEP_COUNT,
    value: (1 - step / MUSIC_ENDING_STEP_COUNT) ** 2,
  }));
  const durationMs = CLOSING_CARD_DURATION_MS;
  return { kind: 'card', text, durationMs, musicGain };
}

/** The slide lasts for its photos' time or its recordings. Words lengthen only a slide without photos. */
export function planMomentSlide(
  content: SlideContent,
  momentIndex: number,
  settings: PlanSettings,
): MomentSlidePlan {
  const { title, placeName } = content;
  const photos = content.photos.filter(photo => !photo.excludeFromPresent);
  const recordings = planRecordings(
    settings.playsVoice
      ? content.recordings.filter(({ durationMs }) => durationMs > 0)
      : [],
  );
  const speechEndMs = getEndMs(recordings);
  const minDurationMs = Math.max(
    settings.secondsPerSlide * 1000 * Math.max(photos.length, 1),
    speechEndMs + RECORDING_GAP_MS,
  );
  const { words, durationMs } =
    photos.length > 0
      ? fitWordsToDuration(content, minDurationMs, settings)
      : fitDurationToWords(content, minDurationMs);
  return {
    kind: 'moment',
    durationMs,
    dateText: formatCaptionDate(content.dates),
    title,
    placeName,
    words,
    photos: planPhotos(photos, { ...settings, momentIndex, durationMs }),
    recordings,
    musicGain: recordings.length > 0 ? planDucking(speechEndMs) : [],
  };
}

type TimedWords = Pick<MomentSlidePlan, 'words' | 'durationMs'>;

function fitWordsToDuration(
  { text }: SlideContent,
  durationMs: number,
  { showsWords }: PlanSettings,
): TimedWords {
  const readingMs = Math.min(durationMs, MAX_READING_MS.withPhotos);
  const words = showsWords ? getReadableWords(text, readingMs) : '';
  return { words: words || null, durationMs };
}

function fitDurationToWords(
  { title, text }: SlideContent,
  minDurationMs: number,
): TimedWords {
  const words = getReadableWords(text, MAX_READING_MS.withoutPhotos);
  return {
    words: words || null,
    durationMs: Math.max(minDurationMs, getReadingDurationMs(title + words)),
  };
}

/** The recordings play in turn, from the end of the cross-fade. */
function planRecordings(recordings: SlideRecording[]): PlannedRecording[] {
  let nextStartMs = CROSS_FADE_DURATION_MS;
  return recordings.map(({ id, durationMs: exactDurationMs }) => {
    // Whole milliseconds keep every time in the plan exact.
    const durationMs = Math.ceil(exactDurationMs);
    const startMs = nextStartMs;
    nextStartMs += durationMs + RECORDING_GAP_MS;
    return { id, startMs, durationMs };
  });
}

function getEndMs(recordings: PlannedRecording[]): number {
  const lastRecording = recordings.at(-1);
  return lastRecording ? lastRecording.startMs + lastRecording.durationMs : 0;
}

function planDucking(speechEndMs: number): Keyframe[] {
  return [
    ...createRamp(0, CROSS_FADE_DURATION_MS, 1, DUCKED_MUSIC_GAIN),
    ...createRamp(speechEndMs, RECORDING_GAP_MS, DUCKED_MUSIC_GAIN, 1),
  ];
}
