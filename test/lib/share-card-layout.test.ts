import type { MomentInput } from '@/domain/moment-input';
import { layoutShareCard } from '@/lib/share-card/layout-share-card';
import { loadTextMeasurer } from '@/lib/share-card/measure-card-text';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';

async function layoutCard(
  overrides: Partial<MomentInput>,
  { hasPhoto = false, showsWholePhoto = false, showsWords = true } = {},
) {
  const story = await createTestStory();
  const photo = await importTestPhoto(story, { width: 40, height: 90 });
  await addMoment(story, { ...overrides, photos: hasPhoto ? [photo] : [] });
  const [moment] = await readMoments(story);
  const { elements, picture } = layoutShareCard(
    moment,
    {
      coverStyle: 'antiqueGold',
      photo: moment.photos[0] ?? null,
      showsWholePhoto,
      showsWords,
    },
    await loadTextMeasurer(story.assetReader),
  );
  return {
    picture,
    lines: elements.filter(element => element.kind === 'text'),
  };
}

describe.each([true, false])('with hasPhoto %s', hasPhoto => {
  it.each([
    ['words', 'The summer we drove to Skye '.repeat(4).trim()],
    ['one word', 'W'.repeat(120)],
    ['Chinese', '我们的婚礼'.repeat(24)],
    ['emoji', '🎂'.repeat(60)],
    ['Korean', '할머니의 생신 잔치 '.repeat(10).trim()],
    ['Thai', 'ครอบครัวของเรา'.repeat(8)],
    ['Hebrew', 'סבתא שרה עלתה לחיפה '.repeat(6).trim()],
  ])('a long title of %s is whole and inside the card', async (_, title) => {
    const { lines } = await layoutCard(
      {
        title,
        text: 'It rained. '.repeat(180),
        startDate: '1987-09-24',
        endDate: '1988-12-28',
        isApproximate: true,
        place: {
          label: 'M'.repeat(200),
          lat: null,
          lng: null,
          source: 'typed',
        },
      },
      { hasPhoto },
    );

    const cardText = lines.map(({ text }) => text).join('');
    expect(cardText.replaceAll(' ', '')).toContain(title.replaceAll(' ', ''));
    expect(
      lines.filter(({ x, y, height }) => x < 70 || y < 70 || y + height > 1280),
    ).toEqual([]);
  });
});

it('ends a long text in an ellipsis', async () => {
  const { lines } = await layoutCard({ text: 'It rained. '.repeat(180) });

  expect(lines.at(-1)?.text).toMatch(/…$/);
});

it.each([true, false])(
  'a photo card holds the opening words when showsWords is %s',
  async showsWords => {
    const { lines } = await layoutCard(
      { text: 'It rained.' },
      { hasPhoto: true, showsWords },
    );

    expect(lines.some(({ text }) => text === 'It rained.')).toBe(showsWords);
  },
);

it('crops nothing when showsWholePhoto is set', async () => {
  const { picture } = await layoutCard(
    {},
    { hasPhoto: true, showsWholePhoto: true },
  );

  expect(picture?.image.height).toBeCloseTo(picture?.frame.height ?? 0);
  expect(picture?.image.width).toBeCloseTo(picture?.frame.width ?? 0);
});

it('wraps a long address instead of dropping its town', async () => {
  const label = 'Flat 2, 12, Church Street, Robin Hood’s Bay, Whitby, England';
  const { lines } = await layoutCard({
    place: { label, lat: null, lng: null, source: 'typed' },
  });

  expect(lines.map(({ text }) => text).join(' ')).toContain(
    label.toUpperCase(),
  );
});
