// A stored format holds no form limit, so raising one cannot make another phone reject a record.
import { z } from 'zod';
import { createListSchema } from '../list';
import * as v1 from '../v1/contents';

const checksum = z.object({
  byteCount: z.number().int().nonnegative(),
  sha256: z.string(),
});

export const story = v1.story.extend({
  isOwnLife: z.boolean(),
  ownQuestions: createListSchema(z.string()),
  subtitle: z.string().nullable(),
  dedication: z.string(),
  coverPhotoId: v1.id.nullable(),
});

export const category = v1.category;

export const moment = v1.moment.extend({
  isSeasonal: z.boolean(),
  sourceId: v1.id.nullable(),
});

export const person = v1.person.extend({
  shortName: z.string().nullable(),
  birthName: z.string().nullable(),
  birthPlace: z.string().nullable(),
  isDeceased: z.boolean(),
  note: z.string(),
});

export const relation = v1.relation.extend({
  kind: z.enum(['parent', 'partner', 'standIn']),
  qualifier: z.enum(['adoptive', 'married', 'former']).nullable(),
});

export const photo = v1.photo.extend({
  checksums: z.object({ full: checksum, thumbnail: checksum }).nullable(),
  caption: z.string(),
});

const image = photo.pick({
  id: true,
  width: true,
  height: true,
  blurhash: true,
  checksums: true,
});

const adjustment = z.object({
  quarterTurns: z.number().int().min(0).max(3),
  straightenDegrees: z.number(),
  crop: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
  }),
  isRevived: z.boolean(),
});

export const photoImage = image.extend({
  storyId: v1.id,
  ownerId: v1.id,
  photoId: v1.id,
  adjustment: adjustment.nullable(),
  createdAt: v1.timestamp,
});

/** A manifest and a draft hold a photo's images inside the photo. */
export const nestedImages = z.object({
  adjusted: image.extend({ adjustment }).nullable(),
  back: image.nullable(),
});

export const NO_NESTED_IMAGES = { adjusted: null, back: null };

export const narration = z.object({
  id: v1.id,
  storyId: v1.id,
  ownerId: v1.id,
  narratorName: z.string().nullable(),
  text: z.string(),
  recording: z
    .object({
      durationMs: z.number().nonnegative(),
      waveform: createListSchema(z.number()),
      checksum,
    })
    .nullable(),
  sourceId: v1.id.nullable(),
  sourceTextHash: z.number().int().nullable(),
  createdAt: v1.timestamp,
});

export const replacedWording = z.object({
  id: v1.id,
  storyId: v1.id,
  ownerId: v1.id,
  momentId: v1.id.nullable(),
  field: z.string(),
  text: z.string(),
  writtenAt: v1.timestamp,
  isSeen: z.boolean(),
});

/** What a format 1 record gains. The database migration gives its rows the same values. */
export const ADDED_FIELDS = {
  story: {
    isOwnLife: true,
    ownQuestions: [],
    subtitle: null,
    dedication: '',
    coverPhotoId: null,
  },
  category: {},
  moment: { isSeasonal: false, sourceId: null },
  person: {
    shortName: null,
    birthName: null,
    birthPlace: null,
    isDeceased: false,
    note: '',
  },
  relation: { qualifier: null },
  photo: { checksums: null, caption: '' },
};
