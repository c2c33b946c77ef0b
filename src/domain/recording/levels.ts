// A level is the peak amplitude, from 0 to 1, of one window of a recording.
import { clamp, range, round } from 'es-toolkit';

export const LEVEL_WINDOW_MS = 100;
const WAVEFORM_LENGTH = 100;
/** -40 dBFS: above indoor background noise, and below a soft voice at arm's length. */
const SILENCE_LEVEL = 0.01;
/** The taps on Record and Finish can each fill a window or two. */
const MIN_AUDIBLE_WINDOW_COUNT = 5;
/** Recognisers stop after a minute. */
const MAX_CHUNK_MS = 50_000;
const MIN_CHUNK_MS = 30_000;
/** Longer than the gap inside a word. */
const PAUSE_WINDOW_COUNT = 3;

export function isSilent(levels: number[]): boolean {
  const audibleLevels = levels.filter(level => level >= SILENCE_LEVEL);
  return audibleLevels.length < MIN_AUDIBLE_WINDOW_COUNT;
}

/** Returns `count` values, each the mean of its share of `values`. */
export function resampleLevels(values: number[], count: number): number[] {
  return range(count).map(index => {
    const startIndex = Math.floor((index * values.length) / count);
    const endIndex = Math.floor(((index + 1) * values.length) / count);
    const length = Math.max(endIndex - startIndex, 1);
    return sumRange(values, startIndex, length) / length;
  });
}

/** Scaled to its loudest part, so that a soft voice has a shape too. */
export function createWaveform(levels: number[]): number[] {
  const values = resampleLevels(levels, WAVEFORM_LENGTH);
  const maxValue = Math.max(SILENCE_LEVEL, ...values);
  return values.map(value => round(value / maxValue, 2));
}

/** Maps an amplitude onto a decibel scale from silence to full scale. Squaring spreads the range of speech. */
export function toMeterValue(level: number): number {
  return clamp(1 - Math.log(level) / Math.log(SILENCE_LEVEL), 0, 1) ** 2;
}

/** Returns the end of the chunk that starts at `startMs`: the middle of its quietest late pause. */
export function findChunkEnd(
  levels: number[],
  { startMs, durationMs }: { startMs: number; durationMs: number },
): number {
  if (durationMs - startMs <= MAX_CHUNK_MS) return durationMs;
  const firstIndex = Math.ceil((startMs + MIN_CHUNK_MS) / LEVEL_WINDOW_MS);
  const endIndex =
    Math.floor((startMs + MAX_CHUNK_MS) / LEVEL_WINDOW_MS) - PAUSE_WINDOW_COUNT;
  const getLoudness = (index: number): number =>
    sumRange(levels, index, PAUSE_WINDOW_COUNT);
  const pauseIndex = range(firstIndex, endIndex).reduce((best, index) =>
    getLoudness(index) <= getLoudness(best) ? index : best,
  );
  return (pauseIndex + PAUSE_WINDOW_COUNT / 2) * LEVEL_WINDOW_MS;
}

function sumRange(
  values: number[],
  startIndex: number,
  length: number,
): number {
  return values
    .slice(startIndex, startIndex + length)
    .reduce((total, value) => total + value, 0);
}
