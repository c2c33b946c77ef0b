import type { Transaction } from '@/db/database';
import { restoreRecords } from '@/db/records';
import type { RecordingSession } from '@/db/repositories/recording-sessions';
import {
  createWaveform,
  isSilent,
  LEVEL_WINDOW_MS,
} from '@/domain/recording/levels';
import type { AppServices } from '../app-services';
import { createWorkDirectory } from '../files/export-files';
import { storeRecording } from '../narrations/recording-files';
import { insertNarration } from '../narrations/save-narration';
import { closeSession, deleteSession, listSegments } from './sessions';
import { queueTranscription } from './transcription-jobs';

export type SaveServices = Pick<
  AppServices,
  'audioProcessor' | 'database' | 'fileSystem'
>;

interface MeasuredFile {
  path: string;
  durationMs: number;
  levels: number[];
}

/** Saves the session as the narration with its id. Unless the outcome is `saved`, the segments stay. */
export async function saveSession(
  services: SaveServices,
  session: RecordingSession,
  { allowsSilence }: { allowsSilence: boolean },
): Promise<'saved' | 'silent' | 'empty'> {
  const { audioProcessor, fileSystem } = services;
  const segments = await listSegments(fileSystem, session.id);
  if (segments.length === 0) return 'empty';

  const directory = await createWorkDirectory(fileSystem);
  try {
    const path = `${directory}/recording.m4a`;
    await audioProcessor.joinSegments(
      segments.map(segment => segment.path),
      path,
    );
    const file = await measureRecording(services, path);
    if (!allowsSilence && isSilent(file.levels)) return 'silent';
    await saveRecording(services, session, file, transaction =>
      closeSession(transaction, session.id),
    );
  } finally {
    await fileSystem.deletePath(directory);
  }
  // The narration is saved. `deleteObsoleteSessions` repeats a failed clean-up.
  await deleteSession(services, session.id).catch(console.error);
  return 'saved';
}

export async function measureRecording(
  { audioProcessor }: Pick<AppServices, 'audioProcessor'>,
  path: string,
): Promise<MeasuredFile> {
  const durationMs = await audioProcessor.getDurationMs(path);
  const levels = await audioProcessor.measureLevels(path, LEVEL_WINDOW_MS);
  return { path, durationMs, levels };
}

/** Stores `file`, then inserts its narration and queues its transcription. */
export async function saveRecording(
  services: SaveServices,
  { id, storyId, momentId }: Omit<RecordingSession, 'isClosed'>,
  file: MeasuredFile,
  writeAlso?: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const checksum = await storeRecording(services, {
    id,
    sourcePath: file.path,
  });
  await services.database.write(async transaction => {
    // Another device may have deleted the moment while it was being recorded.
    await restoreRecords(transaction, 'moment', [momentId]);
    await insertNarration(transaction, {
      id,
      storyId,
      ownerId: momentId,
      narratorName: null,
      text: '',
      recording: {
        durationMs: Math.round(file.durationMs),
        waveform: createWaveform(file.levels),
        checksum,
      },
    });
    await queueTranscription(transaction, id);
    await writeAlso?.(transaction);
  });
}
