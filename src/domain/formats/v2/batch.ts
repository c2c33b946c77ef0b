import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import type * as v1Batch from '../v1/batch';
import * as v1 from '../v1/contents';
import * as contents from './contents';

const count = z.number().int().nonnegative();
const revision = z.object({ time: v1.timestamp, id: z.string() });

const envelope = z.object({
  id: v1.id,
  version: z.object({
    deletedAt: v1.timestamp.nullable(),
    deletionCount: count,
    history: z.object({
      base: revision,
      fieldRevisions: z.record(z.string(), revision),
      editIds: z.array(z.string()),
      purgedEditIds: z.array(z.string()),
      purgedDeletionCount: count,
    }),
  }),
});

const contentRecord = z.discriminatedUnion('kind', [
  envelope.extend({ kind: z.literal('story'), content: contents.story }),
  envelope.extend({ kind: z.literal('category'), content: contents.category }),
  envelope.extend({ kind: z.literal('moment'), content: contents.moment }),
  envelope.extend({ kind: z.literal('person'), content: contents.person }),
  envelope.extend({ kind: z.literal('relation'), content: contents.relation }),
  envelope.extend({ kind: z.literal('photo'), content: contents.photo }),
  envelope.extend({
    kind: z.literal('photoImage'),
    content: contents.photoImage,
  }),
  envelope.extend({
    kind: z.literal('narration'),
    content: contents.narration,
  }),
  envelope.extend({
    kind: z.literal('replacedWording'),
    content: contents.replacedWording,
  }),
]);

const tombstone = envelope.extend({
  kind: z.enum(contentRecord.options.map(option => option.shape.kind.value)),
  content: z.null(),
  flag: v1.flag,
  ownerIds: z.array(v1.id),
});

export const record = z.union([
  contentRecord.refine(({ id, content }) => content.id === id),
  tombstone,
]);

const EARLIEST_REVISION = { time: 0, id: '' };

/** Returns input for `record`. The database migration gives a row the same version. */
export function upgradeRecord(
  previous: z.infer<typeof v1Batch.record>,
): unknown {
  const { kind, id, content } = previous;
  const { updatedAt, revisionId, deletedAt, deletionCount } = previous.version;
  const deletion =
    deletionCount < 0
      ? { deletedAt: null, deletionCount: 0 }
      : { deletedAt, deletionCount };
  const addedFields: Record<string, unknown> = content
    ? contents.ADDED_FIELDS[kind]
    : {};
  const history = {
    base: content ? { time: updatedAt, id: revisionId } : EARLIEST_REVISION,
    // A format 1 edit cannot have changed these, so any other edit beats it.
    // `isSeasonal` shares the revision of the dates.
    fieldRevisions: mapValues(
      omit(addedFields, ['isSeasonal']),
      () => EARLIEST_REVISION,
    ),
    editIds: [],
    purgedEditIds: [],
    purgedDeletionCount: content ? 0 : deletion.deletionCount,
  };
  const upgraded = { kind, id, version: { ...deletion, history } };
  if (content) return { ...upgraded, content: { ...content, ...addedFields } };
  // Format 1 discarded the flag, so a record that returns has it set.
  const flag = { activeIds: [revisionId], clearedIds: [] };
  return { ...upgraded, content, flag, ownerIds: [] };
}
