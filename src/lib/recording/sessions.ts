// A session is a recording that is not finished yet: ADTS segments in a directory of its own.
import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import {
  RECORDING_SESSIONS,
  hasOwner,
  type RecordingSession,
} from '@/db/repositories/recording-sessions';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { measureAdtsDuration } from './adts';

type SessionServices = Pick<AppServices, 'database' | 'fileSystem'>;

interface Segment {
  path: string;
  durationMs: number;
}

export async function createSession(
  { database }: SessionServices,
  owner: Pick<RecordingSession, 'storyId' | 'momentId'>,
): Promise<RecordingSession> {
  const session = { ...owner, id: createUuid(), isClosed: false };
  await database.write(transaction =>
    updateSessions(transaction, sessions => [...sessions, session]),
  );
  return session;
}

export async function createSegmentPath(
  fileSystem: FileSystem,
  sessionId: string,
): Promise<string> {
  const directory = getSessionDirectory(fileSystem, sessionId);
  await fileSystem.createDirectory(directory);
  const entries = await fileSystem.listDirectory(directory);
  return `${directory}/${String(entries.length).padStart(5, '0')}.aac`;
}

/** Lists the segments in order, without those that ended before their first frame. */
export async function listSegments(
  fileSystem: FileSystem,
  sessionId: string,
): Promise<Segment[]> {
  const directory = getSessionDirectory(fileSystem, sessionId);
  const entries = await fileSystem.listDirectory(directory);
  const segments = [];
  for (const { name } of sortBy(entries, ['name'])) {
    const path = `${directory}/${name}`;
    const durationMs = await measureAdtsDuration(fileSystem, path);
    if (durationMs > 0) segments.push({ path, durationMs });
  }
  return segments;
}

/** Belongs in the transaction that inserts the narration, so that a crash cannot offer it twice. */
export function closeSession(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  return updateSessions(transaction, sessions =>
    sessions.map(session =>
      session.id === sessionId ? { ...session, isClosed: true } : session,
    ),
  );
}

/** Deletes the files first, which frees the space for the write on a full disk. */
export async function deleteSession(
  { database, fileSystem }: SessionServices,
  sessionId: string,
): Promise<void> {
  await fileSystem.deletePath(getSessionDirectory(fileSystem, sessionId));
  await database.write(transaction =>
    updateSessions(transaction, sessions =>
      sessions.filter(({ id }) => id !== sessionId),
    ),
  );
}

/** Deletes the sessions that were saved just before a crash, or whose story or moment was purged. */
export async function deleteObsoleteSessions(
  services: SessionServices,
): Promise<void> {
  const { database } = services;
  const sessions = await database.read(connection =>
    readSetting(connection, RECORDING_SESSIONS),
  );
  for (const session of sessions) {
    const isOwned = await database.read(connection =>
      hasOwner(connection, session),
    );
    if (session.isClosed || !isOwned) await deleteSession(services, session.id);
  }
}

async function updateSessions(
  transaction: Transaction,
  update: (sessions: RecordingSession[]) => RecordingSession[],
): Promise<void> {
  const sessions = await readSetting(transaction, RECORDING_SESSIONS);
  await writeSetting(transaction, RECORDING_SESSIONS, update(sessions));
}

function getSessionDirectory(
  fileSystem: FileSystem,
  sessionId: string,
): string {
  return `${fileSystem.documentsDirectory}/recording-sessions/${sessionId}`;
}
