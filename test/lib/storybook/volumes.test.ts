import { randomBytes } from 'node:crypto';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  buildBookSource,
  getPageText,
  layoutVolumes,
  WORD_PATTERN,
} from '../../support/generated-book';
import { makeBookVolumes } from '../../support/storybook';
import { loadFontSet } from '../../support/write-page';

/** Each moment has an upright photo, so it fills one page. */
async function layoutPhotoBook(
  momentCount: number,
  quality: 'print' | 'email' | 'printShop',
) {
  const { source, words } = buildBookSource({
    hasFamily: true,
    dedicationLength: 0,
    moments: range(momentCount).map(index => ({
      year: 1950 + (index % 70),
      titleLength: 1,
      placeLength: 0,
      paragraphLengths: [],
      recollectionLength: 0,
      photos: range(2).map(() => ({
        width: 2400,
        height: 1600,
        captionLength: 0,
      })),
      personIds: [],
    })),
  });
  const fontSet = await loadFontSet(await createTestStory(), '');
  return { words, volumes: layoutVolumes(source, { quality }, fontSet) };
}

describe('a book of 1,200 photo moments', () => {
  it('is one volume for printing at home', async () => {
    expect((await layoutPhotoBook(1200, 'print')).volumes).toHaveLength(1);
  });

  it('has volumes of at most 500 pages for a print shop', async () => {
    const { volumes } = await layoutPhotoBook(1200, 'printShop');

    expect(
      Math.max(...volumes.map(({ pages }) => pages.length)),
    ).toBeLessThanOrEqual(500);
  });

  it.each(['email', 'printShop'] as const)(
    'keeps every moment, in order, across its %s volumes',
    async quality => {
      const { words, volumes } = await layoutPhotoBook(1200, quality);

      const bodyPages = volumes.flatMap(({ pages }) =>
        pages.filter(({ elements }) =>
          elements.some(({ kind }) => kind === 'photo'),
        ),
      );
      expect(bodyPages.map(getPageText).join(' ').match(WORD_PATTERN)).toEqual(
        words,
      );
    },
  );

  it('numbers each volume on its first page', async () => {
    const { volumes } = await layoutPhotoBook(1200, 'printShop');

    expect(volumes.map(({ pages }) => getPageText(pages[0]))).toEqual(
      volumes.map((_, index) =>
        expect.stringContaining(`VOLUME ${index + 1} OF ${volumes.length}`),
      ),
    );
  });
});

it.each([
  [20, 0.75],
  [100, 0.875],
  [200, 1],
  [400, 1.125],
])(
  'gives a print shop’s book of %i full pages an inside margin of %f in',
  async (momentCount, expectedInches) => {
    const { volumes } = await layoutPhotoBook(momentCount, 'printShop');

    expect(volumes.map(({ geometry }) => geometry.margins.inside / 72)).toEqual(
      [expectedInches],
    );
  },
);

it('splits an email whose photos compress far worse than estimated', async () => {
  const story = await createTestStory();
  for (let count = 0; count < 8; count++) {
    await addMoment(story, {
      photos: [await importTestPhoto(story, { width: 900, height: 1200 })],
    });
  }
  const raw = { width: 1500, height: 1500, channels: 3 } as const;
  const noise = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .jpeg({ quality: 100 })
    .toBuffer();
  jest
    .spyOn(story.imageProcessor, 'resizeImage')
    .mockImplementation(async ({ outputPath }) => {
      await story.fileSystem.writeBytes(outputPath, noise);
      return raw;
    });

  const volumes = await makeBookVolumes(story, { quality: 'email' });

  expect(8 * noise.length).toBeGreaterThan(MAX_EMAIL_BYTE_COUNT);
  expect(
    Math.max(...volumes.map(({ bytes }) => bytes.length)),
  ).toBeLessThanOrEqual(MAX_EMAIL_BYTE_COUNT);
});
