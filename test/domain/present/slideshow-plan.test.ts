import { interpolateKeyframes } from '@/domain/present/plan/keyframes';
import { planSlideshow } from '@/domain/present/plan/slideshow-plan';
import {
  buildSlideContent,
  buildSlidePhoto,
  buildSlideshow,
} from '../../support/slideshow-plan';

// The cover lasts until 4 s, the wedding until 12 s, the voice slide until 23.7 s, and the closing card until 27.7 s.
const SLIDESHOW = buildSlideshow([
  buildSlideContent({
    title: 'Wedding',
    photos: [buildSlidePhoto('first'), buildSlidePhoto('second')],
  }),
  buildSlideContent({
    title: 'Voice',
    recordings: [{ id: 'voice', durationMs: 10_000 }],
  }),
]);

function planMusic(musicDurationMs: number | null) {
  return planSlideshow({ ...SLIDESHOW, musicDurationMs }).musicClips;
}

it('plays the cover, the moments in order and the closing card, without gaps', () => {
  expect(planSlideshow(SLIDESHOW)).toMatchObject({
    slides: [
      { text: { title: 'Opening' }, startMs: 0 },
      { title: 'Wedding', startMs: 4000 },
      { title: 'Voice', startMs: 12_000 },
      { text: { title: 'Closing' }, startMs: 23_700 },
    ],
    durationMs: 27_700,
  });
});

it('starts with the first moment when there is no opening text', () => {
  const { slides } = planSlideshow({ ...SLIDESHOW, openingText: null });

  expect(slides[0]).toMatchObject({ title: 'Wedding', startMs: 0 });
});

it('starts a recording when its slide has faded in', () => {
  expect(planSlideshow(SLIDESHOW).recordings).toEqual([
    { id: 'voice', startMs: 12_700, durationMs: 10_000 },
  ]);
});

it('has no music clip without music', () => {
  expect(planMusic(null)).toEqual([]);
});

it('loops short music, and cuts its last play at the end', () => {
  expect(planMusic(10_000)).toMatchObject([
    { startMs: 0, durationMs: 10_000 },
    { startMs: 10_000, durationMs: 10_000 },
    { startMs: 20_000, durationMs: 7700 },
  ]);
});

it('keeps the music lowered when it loops during a recording', () => {
  const [, second, third] = planMusic(10_000);

  expect([second.gain.at(-1).value, third.gain[0].value]).toEqual([0.15, 0.15]);
});

it('fades the music to silence during the closing card', () => {
  const [{ gain }] = planMusic(60_000);

  expect(
    [23_700, 25_200, 26_700, 27_700].map(timeMs =>
      interpolateKeyframes(gain, timeMs),
    ),
  ).toEqual([1, 0.25, 0, 0]);
});
