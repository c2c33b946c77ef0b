// Format 1 is released: never change a schema in this directory, and import no live one.
import { z } from 'zod';
import { createListSchema } from '../list';

export const id = z.uuid();
const name = z.string().trim().min(1);
export const timestamp = z.number().int();
export const flag = z.object({
  activeIds: createListSchema(z.string()),
  clearedIds: createListSchema(z.string()),
});

const precision = z.enum(['day', 'month', 'year']);
const partialDate = z.object({
  date: z.iso.date(),
  precision,
  isApproximate: z.boolean(),
});
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

export const story = z.object({
  id,
  name,
  createdAt: timestamp,
  uncategorizedUnsearchableFlag: flag,
  answeredPromptIds: createListSchema(z.string()),
});

export const category = z.object({
  id,
  storyId: id,
  name,
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  order: z.number().int(),
  unsearchableFlag: flag,
});

export const moment = z.object({
  id,
  storyId: id,
  title: name,
  text: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  precision,
  isApproximate: z.boolean(),
  place: z
    .object({
      label: z.string().trim(),
      lat: latitude.nullable(),
      lng: longitude.nullable(),
      source: z.enum(['photo', 'search', 'pin', 'typed']),
    })
    .nullable(),
  categoryId: id.nullable(),
  personIds: createListSchema(id),
  privateFlag: flag,
  createdAt: timestamp,
});

export const person = z.object({
  id,
  storyId: id,
  name,
  gender: z.enum(['female', 'male']).nullable(),
  birth: partialDate.nullable(),
  death: partialDate.nullable(),
  listLabel: z.string().trim().nullable(),
  isSelf: z.boolean(),
  isPlaceholder: z.boolean(),
  importId: z.string().nullable(),
  createdAt: timestamp,
});

export const relation = z.object({
  id,
  storyId: id,
  fromPersonId: id,
  toPersonId: id,
  kind: z.enum(['parent', 'partner']),
});

export const photo = z.object({
  id,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  blurhash: z.string(),
  sha256: z.string(),
  takenAt: z.iso.datetime({ local: true }).nullable(),
  exifLat: latitude.nullable(),
  exifLng: longitude.nullable(),
  storyId: id,
  ownerId: id,
  order: z.number().int().nonnegative(),
  excludeFromPresent: z.boolean(),
});
