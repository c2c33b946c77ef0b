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
});

export const category = v1.category;

export const moment = v1.moment.extend({ isSeasonal: z.boolean() });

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
});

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
  story: { isOwnLife: true, ownQuestions: [] },
  category: {},
  moment: { isSeasonal: false },
  person: {
    shortName: null,
    birthName: null,
    birthPlace: null,
    isDeceased: false,
    note: '',
  },
  relation: { qualifier: null },
  photo: { checksums: null },
};
