import { clamp, groupBy, mean, meanBy, sumBy } from 'es-toolkit';
import type { ColorMatrix, ColorMatrixRow, PixelBuffer } from '../pixels';
import { samplePicture, type Rgb } from './sample-picture';

type Channel = 0 | 1 | 2;

/** The darkest and lightest values of a channel. */
interface Levels {
  low: number;
  high: number;
}

const CHANNELS: Channel[] = [0, 1, 2];
/** Dust and scratches are among the extremes that are ignored. */
const TAIL_FRACTION = 0.004;
/** Shadows up to this level become black. Of lighter ones a share is left, because not every scene has black. */
const MAX_BLACK_LEVEL = 0.135;
const RETAINED_SHADOW_LOSS = 0.75;
/** Likewise, this share of the highlights that all channels lack is left. */
const RETAINED_HIGHLIGHT_LOSS = 0.45;
/** And this share of what one channel lacks relative to the others, which is the cast. */
const RETAINED_CAST = 0.1;
/** The highlights of most photos are slightly warm. */
const HIGHLIGHT_TINT: Rgb = [0.02, 0, -0.02];
const MAX_GAIN = 2.4;
const SATURATION_GAIN = 1.1;
const LIGHTNESS_BAND_COUNT = 24;
const MAX_MONOCHROME_HUE_DEVIATION = 0.03;
const MIN_MONOCHROME_SHARE = 0.99;

/**
 * Returns the colour transform that corrects a faded print's cast and contrast. Each dye fades at
 * its own rate, which narrows its channel's range, so each channel is stretched back separately.
 */
export function computeReviveMatrix(pixels: PixelBuffer): ColorMatrix {
  const colors = samplePicture(pixels);
  const levels = CHANNELS.map(channel => measureLevels(colors, channel));
  const meanLevels = {
    low: meanBy(levels, ({ low }) => low),
    high: meanBy(levels, ({ high }) => high),
  };
  const stretches = levels.map((channelLevels, channel) =>
    computeStretch(channelLevels, meanLevels, HIGHLIGHT_TINT[channel] ?? 0),
  );
  const fading = estimateFading(levels, meanLevels);
  const saturation = isMonochrome(colors) ? 0 : SATURATION_GAIN;

  const buildRow = (output: Channel): ColorMatrixRow => {
    const row: ColorMatrixRow = [0, 0, 0, 0];
    stretches.forEach(({ gain, offset }, input) => {
      const identity = input === output ? 1 : 0;
      const weight = saturation * identity + (1 - saturation) / CHANNELS.length;
      row[input] = fading * weight * gain + (1 - fading) * identity;
      row[3] += fading * weight * offset;
    });
    return row;
  };
  return [buildRow(0), buildRow(1), buildRow(2)];
}

function measureLevels(colors: Rgb[], channel: Channel): Levels {
  const values = Float32Array.from(colors, color => color[channel]).sort();
  const tailCount = Math.floor(values.length * TAIL_FRACTION);
  return {
    low: values[tailCount] ?? 0,
    high: values[values.length - 1 - tailCount] ?? 1,
  };
}

/** From 0 for a healthy photo to 1 for a faded one. */
function estimateFading(levels: Levels[], meanLevels: Levels): number {
  const highestLow = Math.max(...levels.map(({ low }) => low));
  const highestHigh = Math.max(...levels.map(({ high }) => high));
  // Fading tints shadows and highlights alike. A scene's cool shadows and warm lights cancel out.
  const midpoints = levels.map(({ low, high }) => (low + high) / 2);
  const cast = Math.max(...midpoints) - Math.min(...midpoints);
  // A full highlight in any channel suggests that a narrow range is the scene's own.
  const highlightLoss = 0.8 * (1 - meanLevels.high) + 0.45 * (1 - highestHigh);
  const severity = getRamp(meanLevels.low + highlightLoss + cast, 0.4, 0.49);
  // A sunset or a night scene may have a cast, but it has both blacks and lights.
  const paleness = getRamp(highestLow, 0.16, 0.22);
  const dullness = getRamp(highestHigh, 0.72, 0.6);
  return severity * Math.max(paleness, dullness);
}

/** 0 at `start` and 1 at `end`, and constant beyond them. */
function getRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

function computeStretch(
  { low, high }: Levels,
  meanLevels: Levels,
  highlightTint: number,
): { gain: number; offset: number } {
  const targetLow =
    RETAINED_SHADOW_LOSS * Math.max(meanLevels.low - MAX_BLACK_LEVEL, 0) +
    RETAINED_CAST * (low - meanLevels.low);
  const targetHigh =
    1 -
    RETAINED_HIGHLIGHT_LOSS * (1 - meanLevels.high) +
    RETAINED_CAST * (high - meanLevels.high) +
    highlightTint;
  const gain = Math.min((targetHigh - targetLow) / (high - low), MAX_GAIN);
  return { gain, offset: (targetLow + targetHigh - gain * (low + high)) / 2 };
}

/** In a monochrome print, colours of equal lightness have one hue, even if the paper has yellowed. */
function isMonochrome(colors: Rgb[]): boolean {
  const bands = groupBy(colors, color =>
    Math.floor(mean(color) * LIGHTNESS_BAND_COUNT),
  );
  const typicalCount = sumBy(Object.values(bands), band => {
    const redness = meanBy(band, ([red, green]) => red - green);
    const blueness = meanBy(band, ([, green, blue]) => blue - green);
    return band.filter(
      ([red, green, blue]) =>
        Math.hypot(red - green - redness, blue - green - blueness) <
        MAX_MONOCHROME_HUE_DEVIATION,
    ).length;
  });
  return typicalCount >= colors.length * MIN_MONOCHROME_SHARE;
}
