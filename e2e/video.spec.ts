import { expect } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp, { type Region } from 'sharp';
import { PROJECT_DIRECTORY } from '../dev/project-directory';
import { chooseFiles, openApp, pressButton, test } from './support/app';
import {
  decodeFrames,
  downloadVideo,
  measureAudioPeaks,
} from './support/video';

const CORNER = { left: 0, top: 0, width: 20, height: 20 };
const PHOTO_CENTER = { left: 400, top: 300, width: 60, height: 60 };
const CAPTION_LINE = { left: 200, top: 645, width: 470, height: 40 };
const MOMENT_TITLE = { left: 860, top: 300, width: 370, height: 150 };
const CARD_TITLE = { left: 100, top: 370, width: 1080, height: 110 };
/** In pixels: "Margaret’s story" and "The story goes on". */
const COVER_TITLE_WIDTH = 600;
const CLOSING_TITLE_WIDTH = 630;
const WIDTH_TOLERANCE = 14;
/** The boxes and keys that hold a location or other user data. */
const METADATA_PATTERN = /udta|©xyz|loci|ISO6709|Exif/;

async function readPixels(frame: Buffer, region: Region) {
  return sharp(frame).extract(region).removeAlpha().raw().toBuffer();
}

async function getDominantChannel(frame: Buffer, region: Region) {
  const channels = [...(await readPixels(frame, region)).subarray(0, 3)];
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

/** Returns the width of the light text in `region`, or 0. */
async function measureTextWidth(frame: Buffer, region: Region) {
  const pixels = await readPixels(frame, region);
  const columns = new Set<number>();
  for (let index = 0; index < pixels.length / 3; index++) {
    if (pixels[3 * index + 2] > 160) columns.add(index % region.width);
  }
  return columns.size > 0 ? Math.max(...columns) - Math.min(...columns) : 0;
}

test('a slideshow is saved as an MP4 that plays it', async ({ page }) => {
  await openApp(page, 'video-short');
  await pressButton(page, 'Present');
  await chooseFiles(page, /^Music/, [
    `${PROJECT_DIRECTORY}/e2e/support/speech.wav`,
  ]);
  await page.getByText('speech').waitFor();
  await pressButton(page, 'Save as video');

  const bytes = await downloadVideo(page);

  await test.step('it lasts 12 seconds, as H.264 and AAC', async () => {
    const input = new Input({
      source: new BufferSource(bytes),
      formats: [MP4],
    });
    const tracks = await input.getTracks();
    expect(await Promise.all(tracks.map(track => track.getCodec()))).toEqual([
      'avc',
      'aac',
    ]);
    expect(await input.computeDuration()).toBeCloseTo(12, 0);
  });

  await test.step('it holds no location', () => {
    const text = bytes.toString('latin1');
    expect(text.slice(text.lastIndexOf('moov'))).not.toMatch(METADATA_PATTERN);
  });

  await test.step('the music plays, and is silent at the end', async () => {
    const peaks = await measureAudioPeaks(page, bytes);
    expect(Math.max(...peaks.slice(4, 8))).toBeGreaterThan(0.1);
    expect(peaks[11]).toBeLessThan(0.005);
  });

  const [cover, photo, closing] = await decodeFrames(page, bytes, [2, 6, 10]);

  await test.step('the cover has the story’s name', async () => {
    expect(await getDominantChannel(cover, CORNER)).toBe('green');
    const titleWidth = await measureTextWidth(cover, CARD_TITLE);
    expect(Math.abs(titleWidth - COVER_TITLE_WIDTH)).toBeLessThan(
      WIDTH_TOLERANCE,
    );
  });

  await test.step('the slide has the photo, its caption and the title', async () => {
    expect(await getDominantChannel(photo, PHOTO_CENTER)).toBe('red');
    expect(await measureTextWidth(photo, CAPTION_LINE)).toBeGreaterThan(300);
    expect(await measureTextWidth(photo, MOMENT_TITLE)).toBeGreaterThan(200);
  });

  await test.step('the closing card has its own title', async () => {
    expect(await getDominantChannel(closing, CORNER)).toBe('green');
    const titleWidth = await measureTextWidth(closing, CARD_TITLE);
    expect(Math.abs(titleWidth - CLOSING_TITLE_WIDTH)).toBeLessThan(
      WIDTH_TOLERANCE,
    );
  });
});
