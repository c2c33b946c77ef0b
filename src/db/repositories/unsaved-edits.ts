import { str as computeCrc32 } from 'crc-32';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Connection } from '../database';
import { drafts, narrationDrafts } from '../schema/device';
import { moments, narrations } from '../schema/records';
import { listPersonDrafts } from './person-drafts';
import { RECORDING_SESSIONS } from './recording-sessions';
import { readSetting } from './settings';

/** Work that only this device holds, and that is in no record yet. */
interface UnsavedEdit {
  editId: string;
  /** The records whose purge would discard it. */
  ownerIds: string[];
}

/** Lists the drafts of moments, narrations and people, and the unfinished recordings. */
export async function listUnsavedEdits(
  connection: Connection,
): Promise<UnsavedEdit[]> {
  const momentDraftRows = await connection.select().from(drafts);
  const narrationDraftRows = await connection
    .select({
      updatedAt: narrationDrafts.updatedAt,
      narrationId: narrationDrafts.narrationId,
      momentId: narrationDrafts.momentId,
      // The narration or its moment can be unsaved, but not both.
      momentStoryId: moments.storyId,
      narrationStoryId: narrations.storyId,
    })
    .from(narrationDrafts)
    .leftJoin(moments, eq(moments.id, narrationDrafts.momentId))
    .leftJoin(narrations, eq(narrations.id, narrationDrafts.narrationId));
  const personDrafts = await listPersonDrafts(connection);
  const sessions = await readSetting(connection, RECORDING_SESSIONS);
  return [
    ...momentDraftRows.map(({ updatedAt, momentId, storyId }) => ({
      editId: `draft-${updatedAt}`,
      ownerIds: [momentId, storyId],
    })),
    ...narrationDraftRows.map(({ updatedAt, ...ids }) => ({
      editId: `draft-${updatedAt}`,
      ownerIds: compact(Object.values(ids)),
    })),
    ...personDrafts.map(({ keyParts, json }) => ({
      editId: `draft-${computeCrc32(json)}`,
      ownerIds: keyParts,
    })),
    ...sessions
      .filter(({ isClosed }) => !isClosed)
      .map(({ id, momentId, storyId }) => ({
        editId: `recording-${id}`,
        ownerIds: [momentId, storyId],
      })),
  ];
}
