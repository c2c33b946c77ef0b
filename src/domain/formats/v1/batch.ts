import { z } from 'zod';
import * as contents from './contents';

const envelope = z.object({
  id: contents.id,
  version: z.object({
    updatedAt: contents.timestamp,
    revisionId: z.string(),
    deletedAt: contents.timestamp.nullable(),
    /** -1 marks the tombstone of a record that was dropped with its owner. */
    deletionCount: z.number().int().min(-1),
  }),
});

/** A tombstone's `content` is null. */
export const record = z.discriminatedUnion('kind', [
  envelope.extend({
    kind: z.literal('story'),
    content: contents.story.nullable(),
  }),
  envelope.extend({
    kind: z.literal('category'),
    content: contents.category.nullable(),
  }),
  envelope.extend({
    kind: z.literal('moment'),
    content: contents.moment.nullable(),
  }),
  envelope.extend({
    kind: z.literal('person'),
    content: contents.person.nullable(),
  }),
  envelope.extend({
    kind: z.literal('relation'),
    content: contents.relation.nullable(),
  }),
  envelope.extend({
    kind: z.literal('photo'),
    content: contents.photo.nullable(),
  }),
]);
