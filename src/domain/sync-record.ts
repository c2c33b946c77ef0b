import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  isFlagSet,
  mergeFlags,
  UNSET_FLAG,
  type EnableWinsFlag,
} from './enable-wins-flag';
import * as v2 from './formats/v2/contents';
import {
  idSchema,
  recordVersionSchema,
  type RecordKind,
  type RecordVersion,
} from './record';

/** The deletionCount of a tombstone that every other state of its record beats. */
const WEAK_DELETION_COUNT = -1;

const versionSchema = recordVersionSchema.extend({
  deletionCount: z.number().int().min(WEAK_DELETION_COUNT),
});

export const syncRecordSchema = z
  .discriminatedUnion('kind', [
    createRecordSchema('story', v2.story),
    createRecordSchema('category', v2.category),
    createRecordSchema('moment', v2.moment),
    createRecordSchema('person', v2.person),
    createRecordSchema('relation', v2.relation),
    createRecordSchema('photo', v2.photo),
  ])
  .refine(
    ({ id, version, content }) =>
      content ? content.id === id : version.deletedAt !== null,
    'content.id must equal id, and a tombstone must have deletedAt',
  );

export type SyncContent = NonNullable<
  z.infer<typeof syncRecordSchema>['content']
>;

/** A record as devices exchange it. */
export interface SyncRecord {
  kind: RecordKind;
  id: string;
  version: RecordVersion;
  /** Null for a tombstone. */
  content: SyncContent | null;
}

/** Returns the later of two states of one record, with the flags of both. */
export function mergeRecords(
  first: SyncRecord,
  second: SyncRecord,
): SyncRecord {
  const winner = compareVersions(first, second) >= 0 ? first : second;
  if (!winner.content) return winner;
  const flag = mergeFlags(getFlag(first), getFlag(second));
  return { ...winner, content: replaceFlag(winner.content, flag) };
}

/** Returns the ids of the records whose purge drops this one. */
export function getOwnerIds(content: SyncContent): string[] {
  if (!('storyId' in content)) return [];
  if ('ownerId' in content) return [content.storyId, content.ownerId];
  if ('fromPersonId' in content) {
    return [content.storyId, content.fromPersonId, content.toPersonId];
  }
  return [content.storyId];
}

/**
 * Returns what must remain of a record that is dropped with its owner, if
 * anything. Another device may yet restore the owner, with a stale copy of the
 * record, which must not undo a deletion or clear a flag. If it has no copy of
 * a photo, only the photo's tombstone identifies the objects to delete.
 */
export function createResidualTombstone(record: SyncRecord): SyncRecord | null {
  const { kind, id, version } = record;
  if (version.deletedAt !== null) return { kind, id, version, content: null };
  if (kind !== 'photo' && !isFlagSet(getFlag(record))) return null;
  const weakVersion = {
    ...version,
    deletedAt: version.updatedAt,
    deletionCount: WEAK_DELETION_COUNT,
  };
  return { kind, id, version: weakVersion, content: null };
}

export function isSameState(first: SyncRecord, second: SyncRecord): boolean {
  return (
    compareVersions(first, second) === 0 &&
    isEqual(getFlag(first), getFlag(second))
  );
}

/** Returns a positive number when `first` is the later state. */
export function compareVersions(first: SyncRecord, second: SyncRecord): number {
  return (
    first.version.deletionCount - second.version.deletionCount ||
    Number(!first.content) - Number(!second.content) ||
    first.version.updatedAt - second.version.updatedAt ||
    compareCodeUnits(first.version.revisionId, second.version.revisionId)
  );
}

/** `localeCompare` could order two ids differently on two devices. */
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function getFlag({ content, version }: SyncRecord): EnableWinsFlag {
  // A purge discards the flag, so a record restored over a tombstone gets it set.
  if (!content) return { activeIds: [version.revisionId], clearedIds: [] };
  if ('privateFlag' in content) return content.privateFlag;
  if ('unsearchableFlag' in content) return content.unsearchableFlag;
  if ('uncategorizedUnsearchableFlag' in content) {
    return content.uncategorizedUnsearchableFlag;
  }
  return UNSET_FLAG;
}

function replaceFlag(content: SyncContent, flag: EnableWinsFlag): SyncContent {
  if ('privateFlag' in content) return { ...content, privateFlag: flag };
  if ('unsearchableFlag' in content) {
    return { ...content, unsearchableFlag: flag };
  }
  if ('uncategorizedUnsearchableFlag' in content) {
    return { ...content, uncategorizedUnsearchableFlag: flag };
  }
  return content;
}

function createRecordSchema<Kind extends RecordKind, Content extends z.ZodType>(
  kind: Kind,
  contentSchema: Content,
): z.ZodObject<{
  kind: z.ZodLiteral<Kind>;
  id: typeof idSchema;
  version: typeof versionSchema;
  content: z.ZodNullable<Content>;
}> {
  return z.object({
    kind: z.literal(kind),
    id: idSchema,
    version: versionSchema,
    content: contentSchema.nullable(),
  });
}
