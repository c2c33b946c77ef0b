import { MAX_TITLE_LENGTH } from '@/domain/moment';
import { MAX_CAPTION_LENGTH } from '@/domain/caption';
import { MAX_PLACE_LABEL_LENGTH } from '@/domain/place';
import { planMomentSlide } from '@/domain/present/plan/slide-plan';
import { loadTextMeasurer } from '@/lib/share-card/measure-card-text';
import { layoutSlide } from '@/lib/video/layout-slide';
import { CANVAS_SIZES, MOMENT_TEXT_STYLES } from '@/theme/video-theme';
import { createTestServices } from '../../support/create-test-services';
import {
  buildSlideContent,
  buildSlidePhoto,
  PLAN_SETTINGS,
} from '../../support/slideshow-plan';

const LONG_TEXT = 'Whitby harbour with Mum and William '.repeat(20);
const TITLE = LONG_TEXT.slice(0, MAX_TITLE_LENGTH).trim();
const TALL_PHOTO = buildSlidePhoto('tall', {
  width: 300,
  height: 900,
  caption: LONG_TEXT.slice(0, MAX_CAPTION_LENGTH),
});

async function layoutLongestText(shape, photos) {
  const { assetReader } = await createTestServices();
  const content = buildSlideContent({
    dates: {
      startDate: '1979-09-01',
      endDate: '1984-12-01',
      precision: 'month',
      isApproximate: true,
    },
    title: TITLE,
    placeName: LONG_TEXT.slice(0, MAX_PLACE_LABEL_LENGTH),
    text: LONG_TEXT,
    photos,
  });
  const { artwork, captionsByPhotoId, pictureArea } = layoutSlide(
    planMomentSlide(content, 0, {
      ...PLAN_SETTINGS,
      secondsPerSlide: 10,
      showsWords: true,
    }),
    {
      shape,
      coverStyle: 'forestBrass',
      measureText: await loadTextMeasurer(assetReader),
    },
  );
  const lines = [artwork, ...captionsByPhotoId.values()]
    .flatMap(({ elements }) => elements)
    .filter(({ kind }) => kind === 'text');
  return { lines, pictureArea };
}

describe.each(['landscape', 'portrait'] as const)('in %s', shape => {
  it.each([
    ['with', [TALL_PHOTO]],
    ['without', []],
  ])('the longest text stays on a slide %s a photo', async (_, photos) => {
    const canvas = CANVAS_SIZES[shape];

    const { lines } = await layoutLongestText(shape, photos);

    const margins = lines.flatMap(({ x, y, width, height }) => [
      x,
      y,
      canvas.width - x - width,
      canvas.height - y - height,
    ]);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(30);
  });

  it('the longest title is whole', async () => {
    const { lines } = await layoutLongestText(shape, [TALL_PHOTO]);

    const titleLines = lines.filter(
      ({ style }) => style.font === 'Literata-SemiBold',
    );
    expect(titleLines.map(({ text }) => text).join(' ')).toBe(TITLE);
  });

  it('no text covers the photo', async () => {
    const { lines, pictureArea: area } = await layoutLongestText(shape, [
      TALL_PHOTO,
    ]);

    expect(
      lines.filter(
        ({ x, y }) => x < area.x + area.width && y < area.y + area.height,
      ),
    ).toEqual([]);
  });
});

it.each([
  ['Thai', 'งานแต่งงานของคุณยายที่เชียงใหม่'],
  ['Chinese', '我们全家在北京过春节的那一年冬天'],
])('a %s title without spaces wraps at its full size', async (_, title) => {
  const { assetReader } = await createTestServices();
  const slide = planMomentSlide(buildSlideContent({ title }), 0, PLAN_SETTINGS);

  const { artwork } = layoutSlide(slide, {
    shape: 'portrait',
    coverStyle: 'forestBrass',
    measureText: await loadTextMeasurer(assetReader),
  });

  const firstLine = artwork.elements.find(
    element => element.kind === 'text' && title.startsWith(element.text),
  );
  expect(firstLine.style).toEqual(MOMENT_TEXT_STYLES.withoutPhotos.title);
});
