import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Recording } from '@/domain/narration';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { drafts, settings } from '../schema/device';
import { moments, narrations, stories, tombstones } from '../schema/records';
import { readSetting, type Setting } from './settings';

const sessionSchema = z.object({
  /** The id that the narration will have. */
  id: z.string(),
  storyId: z.string(),
  momentId: z.string(),
  /** The narration is saved, and only the segments are left to delete. */
  isClosed: z.boolean(),
});
export type RecordingSession = z.infer<typeof sessionSchema>;

export const RECORDING_SESSIONS: Setting<RecordingSession[]> = {
  key: 'recordingSessions',
  schema: z.array(sessionSchema),
  defaultValue: [],
};

/** The tables that `findWaitingRecording` reads. */
export const WAITING_RECORDING_TABLES = [drafts, moments, narrations, settings];

/** Lists a story's unfinished recordings, without those of deleted moments. */
export async function listOpenSessions(
  connection: Connection,
  storyId: string,
): Promise<RecordingSession[]> {
  const sessions = (await readSetting(connection, RECORDING_SESSIONS)).filter(
    session => session.storyId === storyId && !session.isClosed,
  );
  if (sessions.length === 0) return [];
  const deletedMoments = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(
      and(
        isOneOf(
          moments.id,
          sessions.map(session => session.momentId),
        ),
        isNotNull(moments.deletedAt),
      ),
    );
  return sessions.filter(
    session => !deletedMoments.some(({ id }) => id === session.momentId),
  );
}

/** False once the session's story or moment has been purged. */
export async function hasOwner(
  connection: Connection,
  { storyId, momentId }: RecordingSession,
): Promise<boolean> {
  const [story] = await connection
    .select({ id: stories.id })
    .from(stories)
    .where(eq(stories.id, storyId));
  const [tombstone] = await connection
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.id, momentId));
  return story !== undefined && tombstone === undefined;
}

export interface WaitingRecording {
  momentId: string;
  /** Null for an unfinished recording. */
  narrationId: string | null;
}

/** Finds an unfinished recording, or else a narration with neither a moment nor a draft. */
export async function findWaitingRecording(
  connection: Connection,
  storyId: string,
): Promise<WaitingRecording | null> {
  const [session] = await listOpenSessions(connection, storyId);
  if (session) return { momentId: session.momentId, narrationId: null };
  const [orphan] = await connection
    .select({ momentId: narrations.ownerId, narrationId: narrations.id })
    .from(narrations)
    .leftJoin(moments, eq(moments.id, narrations.ownerId))
    .leftJoin(drafts, eq(drafts.momentId, narrations.ownerId))
    .where(
      and(
        eq(narrations.storyId, storyId),
        isNull(narrations.deletedAt),
        isNull(moments.id),
        isNull(drafts.momentId),
      ),
    )
    .limit(1);
  return orphan ?? null;
}

/** Returns null once the narration is deleted or has a text. */
export async function findRecordingToTranscribe(
  connection: Connection,
  narrationId: string,
): Promise<Recording | null> {
  const [row] = await connection
    .select({ recording: narrations.recording })
    .from(narrations)
    .where(
      and(
        eq(narrations.id, narrationId),
        eq(narrations.text, ''),
        isNull(narrations.deletedAt),
      ),
    );
  return row?.recording ?? null;
}
