import { pick } from 'es-toolkit';
import { z } from 'zod';
import {
  EMPTY_SCAN_SESSION,
  listNeededPictureIds,
  scanSessionSchema,
  type ScanSession,
} from '@/domain/prints/scan-session';
import type { Connection, Transaction } from '../database';
import { filterStoredIds } from './record-rows';
import { readSetting, writeSetting, type Setting } from './settings';

type SessionsByStoryId = Record<string, ScanSession>;

const SCAN_SESSIONS: Setting<SessionsByStoryId> = {
  key: 'scanSessions',
  schema: z.record(z.string(), scanSessionSchema),
  defaultValue: {},
};

/** A story without a session has the empty one. */
export async function readScanSession(
  connection: Connection,
  storyId: string,
): Promise<ScanSession> {
  const sessions = await readSetting(connection, SCAN_SESSIONS);
  return sessions[storyId] ?? EMPTY_SCAN_SESSION;
}

export async function updateScanSession(
  transaction: Transaction,
  storyId: string,
  update: (session: ScanSession) => ScanSession,
): Promise<void> {
  const sessions = await readUnpurgedSessions(transaction);
  await writeSetting(transaction, SCAN_SESSIONS, {
    ...sessions,
    [storyId]: update(sessions[storyId] ?? EMPTY_SCAN_SESSION),
  });
}

/** Lists the pictures whose files a session still needs. */
export async function listScanPictureIds(
  connection: Connection,
): Promise<string[]> {
  const sessions = Object.values(await readUnpurgedSessions(connection));
  return sessions.flatMap(listNeededPictureIds);
}

async function readUnpurgedSessions(
  connection: Connection,
): Promise<SessionsByStoryId> {
  const sessions = await readSetting(connection, SCAN_SESSIONS);
  const storyIds = Object.keys(sessions);
  return pick(sessions, await filterStoredIds(connection, 'story', storyIds));
}
