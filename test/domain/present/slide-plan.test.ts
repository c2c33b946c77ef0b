import { range } from 'es-toolkit';
import { interpolateKeyframes } from '@/domain/present/plan/keyframes';
import { getOpeningWords } from '@/domain/present/plan/opening-words';
import { getFraming, getPhotoRect } from '@/domain/present/plan/photo-plan';
import { planMomentSlide } from '@/domain/present/plan/slide-plan';
import { SLIDESHOW_PREFERENCES } from '@/lib/present/slideshow-settings';
import {
  buildSlideContent,
  buildSlidePhoto,
  PLAN_SETTINGS,
} from '../../support/slideshow-plan';

const TEXT =
  'It rained all morning and the car would not start, so we walked to the chapel under one umbrella.';
const RECORDING = { id: 'voice', durationMs: 20_000 };

function planSlide(content, settings = {}, momentIndex = 0) {
  return planMomentSlide(buildSlideContent(content), momentIndex, {
    ...PLAN_SETTINGS,
    ...settings,
  });
}

function buildPhotos(photoCount: number) {
  return range(photoCount).map(index =>
    buildSlidePhoto(`photo-${index}`, { caption: `Caption ${index}` }),
  );
}

describe('photos', () => {
  it.each([
    [0, 4000],
    [1, 4000],
    [4, 16_000],
  ])('a slide with %d photos lasts %d ms', (photoCount, expectedMs) => {
    const slide = planSlide({ photos: buildPhotos(photoCount) });

    expect(slide.durationMs).toBe(expectedMs);
  });

  it('an excluded photo is neither shown nor given time', () => {
    const photos = [
      buildSlidePhoto('excluded', { excludeFromPresent: true }),
      buildSlidePhoto('included'),
    ];

    expect(planSlide({ photos })).toMatchObject({
      durationMs: 4000,
      photos: [{ id: 'included' }],
    });
  });

  it.each([
    [0, [1, 0, 0]],
    [3750, [1, 0.5, 0]],
    [4250, [0.5, 1, 0]],
    [6000, [0, 1, 0]],
    [12_000, [0, 0, 1]],
  ])('at %d ms three photos have opacities %j', (timeMs, expected) => {
    const { photos } = planSlide({ photos: buildPhotos(3) });

    expect(
      photos.map(({ opacity }) => interpolateKeyframes(opacity, timeMs)),
    ).toEqual(expected);
  });

  it('two captions are never visible together, even at the fastest pace', () => {
    const slide = planSlide({ photos: buildPhotos(4) }, { secondsPerSlide: 2 });

    const visibleCounts = range(0, slide.durationMs, 50).map(
      timeMs =>
        slide.photos.filter(
          photo => interpolateKeyframes(photo.captionOpacity, timeMs) > 0,
        ).length,
    );

    expect(Math.max(...visibleCounts)).toBe(1);
  });

  it.each([
    [true, 'Caption 0'],
    [false, null],
  ])('showsCaptions %s gives the caption %j', (showsCaptions, expected) => {
    const slide = planSlide({ photos: buildPhotos(1) }, { showsCaptions });

    expect(slide.photos[0].caption).toBe(expected);
  });

  it.each(range(4))('slide %d keeps the whole photo in its area', index => {
    const area = { x: 0, y: 0, width: 400, height: 300 };
    const [photo] = planSlide({ photos: buildPhotos(1) }, {}, index).photos;

    const margins = range(0, 4001, 100).flatMap(timeMs => {
      const rect = getPhotoRect(photo, area, getFraming(photo, timeMs));
      return [rect.x, rect.y, area.width - rect.x - rect.width];
    });

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });
});

describe('words', () => {
  it('a moment whose only photo is excluded shows its words', () => {
    const photos = [buildSlidePhoto('excluded', { excludeFromPresent: true })];

    expect(planSlide({ text: TEXT, photos }).words).toBe(TEXT);
  });

  it.each([
    [true, TEXT],
    [false, null],
  ])('showsWords %s gives a photo slide the words %j', (showsWords, words) => {
    const content = { text: TEXT, photos: buildPhotos(2) };

    expect(planSlide(content, { showsWords }).words).toBe(words);
  });

  it('by default a photo keeps the pace, with the words that can be read in it', () => {
    const content = { text: TEXT, photos: buildPhotos(1) };

    expect(
      planSlide(content, SLIDESHOW_PREFERENCES.defaultValue),
    ).toMatchObject({
      durationMs: 4000,
      words: 'It rained all morning and the car would not start, so…',
    });
  });

  it('a text that is one word too long for the pace is shown whole', () => {
    const text = 'I learned my English from the letters that I typed at work.';
    const content = { text, photos: buildPhotos(1) };

    expect(planSlide(content, { showsWords: true }).words).toBe(text);
  });

  it('Chinese characters are given more time than letters', () => {
    const getDurationMs = (text: string) => planSlide({ text }).durationMs;

    expect(getDurationMs('我'.repeat(100))).toBeGreaterThan(
      1.5 * getDurationMs('a'.repeat(100)),
    );
  });

  it('a slide lasts long enough to read its words at 150 words a minute', () => {
    const readingMs = (TEXT.split(' ').length / 150) * 60_000;

    expect(planSlide({ text: TEXT }).durationMs).toBeGreaterThan(readingMs);
  });

  it.each([
    ['We met.\n\nIt rained.', 'We met. It rained.'],
    ['We met at a dance. It rained all evening.', 'We met at a dance.'],
    [
      'Mr. Hall taught us to swim, in the harbour',
      'Mr. Hall taught us to swim…',
    ],
    ['あ'.repeat(12) + '。' + 'い'.repeat(30), 'あ'.repeat(12) + '。'],
    [`1979 ${'ก'.repeat(40)}`, `1979 ${'ก'.repeat(25)}…`],
  ])('the opening words of %j are %j', (text, expected) => {
    expect(getOpeningWords(text, 30)).toBe(expected);
  });
});

describe('recordings', () => {
  it('two recordings play in turn, and the slide outlasts them', () => {
    const recordings = [RECORDING, { id: 'second', durationMs: 5000 }];

    expect(planSlide({ recordings })).toMatchObject({
      recordings: [{ startMs: 700 }, { startMs: 21_700 }],
      durationMs: 27_700,
    });
  });

  it('the music is lowered for the whole recording, and only then', () => {
    const { musicGain, durationMs } = planSlide({ recordings: [RECORDING] });

    const gains = [0, 700, 20_700, durationMs].map(timeMs =>
      interpolateKeyframes(musicGain, timeMs),
    );

    expect(gains).toEqual([1, 0.15, 0.15, 1]);
  });

  it('without playsVoice a recording changes nothing', () => {
    expect(
      planSlide({ recordings: [RECORDING] }, { playsVoice: false }),
    ).toEqual(planSlide({}));
  });
});
