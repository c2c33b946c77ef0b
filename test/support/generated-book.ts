import { range } from 'es-toolkit';
import fc from 'fast-check';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import { BLEED_STYLES, TRIM_SIZES } from '@/domain/print-shop';
import type { ShareableMoment, ShareablePhoto } from '@/domain/shareable-story';
import { runSteps } from '@/domain/steps';
import {
  DEFAULT_STORYBOOK_PREFERENCES,
  type StorybookPreferences,
} from '@/domain/storybook';
import {
  buildBookContent,
  type BookSource,
} from '@/lib/storybook/book-content';
import type { FontSet } from '@/lib/storybook/fonts/font-set';
import { layoutStorybook } from '@/lib/storybook/layout/layout-storybook';
import type { Page } from '@/lib/storybook/layout/page';
import { getVolumeLimit } from '@/lib/storybook/layout/volume-limits';
import { buildDate, buildFamily } from './family-factories';

/** The lengths are word counts. */
interface MomentShape {
  year: number;
  titleLength: number;
  placeLength: number;
  paragraphLengths: number[];
  recollectionLength: number;
  photos: { width: number; height: number; captionLength: number }[];
  personIds: string[];
}

interface BookShape {
  moments: MomentShape[];
  hasFamily: boolean;
  dedicationLength: number;
}

export const RELATIVE_NAMES = ['Edith', 'Walter', 'Peter'];

const generateCount = (max: number) => fc.nat({ max });
const generateRarely = <Value>(rare: fc.Arbitrary<Value>, usual: Value) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, rare);
const photoEdge = fc.oneof(
  fc.constantFrom(960, 1600, 2560),
  fc.integer({ min: 60, max: 2560 }),
);
const photo = fc.record({
  width: photoEdge,
  height: photoEdge,
  captionLength: generateRarely(generateCount(33), 0),
});
const commonFields = {
  year: fc.integer({ min: 1880, max: 2026 }),
  personIds: fc.subarray(RELATIVE_NAMES),
};

function generateBooks(
  moment: fc.Arbitrary<MomentShape>,
): fc.Arbitrary<BookShape> {
  return fc.record({
    moments: fc.array(moment, { maxLength: 30, size: 'max' }),
    hasFamily: fc.boolean(),
    dedicationLength: generateRarely(generateCount(80), 0),
  });
}

/** Each text goes up to about the longest that can be stored. */
export const anyBook = generateBooks(
  fc.record({
    ...commonFields,
    titleLength: fc.integer({ min: 1, max: 20 }),
    placeLength: generateRarely(generateCount(33), 0),
    paragraphLengths: fc.array(
      fc.oneof(generateCount(20), generateCount(300)),
      {
        maxLength: 3,
      },
    ),
    recollectionLength: generateRarely(generateCount(200), 0),
    photos: fc.oneof(
      fc.array(photo, { maxLength: 1 }),
      fc.array(photo, { maxLength: 7 }),
    ),
  }),
);

/** Most moments are a short title, and few have a sentence or a photo. */
export const sparseBook = generateBooks(
  fc.record({
    ...commonFields,
    titleLength: fc.integer({ min: 1, max: 4 }),
    placeLength: generateRarely(generateCount(2), 0),
    paragraphLengths: fc.array(generateCount(15), { maxLength: 1 }),
    recollectionLength: fc.constant(0),
    photos: generateRarely(fc.array(photo, { maxLength: 4 }), []),
  }),
);

/** Each decade has one moment, so headings take most of the space. */
export const bookOfThinDecades = sparseBook.map(book => ({
  ...book,
  moments: book.moments.slice(0, 12).map((moment, index) => ({
    ...moment,
    year: 2025 - 10 * index,
    photos: [],
  })),
}));

export const anyPreferences: fc.Arbitrary<StorybookPreferences> = fc.record({
  coverStyle: fc.constant('forestBrass'),
  paperSize: fc.constantFrom('a4', 'letter'),
  quality: fc.constantFrom('print', 'email', 'printShop', 'printShop'),
  trimSize: fc.constantFrom(...TRIM_SIZES),
  bleedStyle: fc.constantFrom(...BLEED_STYLES),
});

/** Every word of the moments and the dedication is distinct, and matches this pattern. */
export const WORD_PATTERN = /\bw\d+\b/gi;

/** Returns the book's records, and each word in them. */
export function buildBookSource(shape: BookShape) {
  const words: string[] = [];
  const buildText = (wordCount: number) =>
    range(wordCount)
      .map(() => `w${words.push(`w${words.length + 1}`)}`)
      .join(' ');
  const { people, relations } = buildFamily(
    shape.hasFamily ? ['Edith + Walter > Me, Peter'] : [],
    { Me: { birth: buildDate('1947-02-12') } },
  );
  const shapes = shape.moments.toSorted(
    (first, second) => first.year - second.year,
  );
  const source: BookSource = {
    story: {
      name: 'Margaret’s story',
      subtitle: null,
      dedication: buildText(shape.dedicationLength),
      coverPhotoId: null,
    },
    moments: shapes.map((moment, index) =>
      buildMoment(`moment-${index}`, moment, buildText),
    ),
    narrations: shapes.map(({ recollectionLength }, index) => ({
      id: `narration-${index}`,
      storyId: 'story',
      sourceId: null,
      ownerId: `moment-${index}`,
      sourceTextHash: null,
      narratorName: 'Peter',
      text: buildText(recollectionLength),
      recording: null,
      createdAt: 0,
    })),
    people,
    relations,
    portraits: [],
    openerPhotoIds: {},
    findPhoto: ({ id, width, height, caption }) => ({
      id,
      imageId: id,
      path: id,
      blurhash: id,
      width,
      height,
      caption,
    }),
    today: '2027-01-10',
  };
  return { source, words };
}

function buildMoment(
  id: string,
  shape: MomentShape,
  buildText: (wordCount: number) => string,
): ShareableMoment {
  return {
    id,
    storyId: 'story',
    sourceId: null,
    title: buildText(shape.titleLength),
    text: shape.paragraphLengths.map(buildText).join('\n\n'),
    startDate: `${shape.year}-01-01`,
    endDate: null,
    precision: 'year',
    isApproximate: false,
    isSeasonal: false,
    place: {
      label: buildText(shape.placeLength),
      lat: null,
      lng: null,
      source: 'typed',
    },
    category: null,
    categoryId: null,
    personIds: shape.personIds,
    privateFlag: UNSET_FLAG,
    createdAt: 0,
    photos: shape.photos.map(
      ({ width, height, captionLength }, order): ShareablePhoto => ({
        id: `${id}-photo-${order}`,
        recordId: `${id}-photo-${order}`,
        storyId: 'story',
        ownerId: id,
        order,
        width,
        height,
        caption: buildText(captionLength),
        blurhash: '',
        sha256: '',
        checksums: null,
        takenAt: null,
        exifLat: null,
        exifLng: null,
        excludeFromPresent: false,
        status: 'local',
        adjusted: null,
        back: null,
      }),
    ),
  };
}

export function layoutVolumes(
  source: BookSource,
  overrides: Partial<StorybookPreferences>,
  fontSet: FontSet,
) {
  const preferences = { ...DEFAULT_STORYBOOK_PREFERENCES, ...overrides };
  return runSteps(
    layoutStorybook({
      content: runSteps(buildBookContent(source)),
      preferences,
      limit: getVolumeLimit(preferences),
      measureText: (text, style) => fontSet.measureText(text, style),
    }),
  );
}

export function getPageText({ elements }: Page) {
  return elements
    .flatMap(element => (element.kind === 'text' ? element.text : []))
    .join(' ');
}
