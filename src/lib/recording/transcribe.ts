import { Mutex } from 'async-mutex';
import { findRecordingToTranscribe } from '@/db/repositories/recording-sessions';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { getErrorCode } from '@/domain/errors';
import { matchLanguage } from '@/domain/recording/languages';
import { findChunkEnd, LEVEL_WINDOW_MS } from '@/domain/recording/levels';
import type { SpeechLanguages } from '@/services/voice';
import type { AppServices } from '../app-services';
import { getRecordingPath } from '../narrations/recording-files';
import { writeTranscript } from '../narrations/save-narration';
import {
  deleteJob,
  HAS_RECOGNIZER_REFUSED,
  HAS_REPORTED_UNAVAILABLE,
  SPOKEN_LANGUAGE,
  TRANSCRIPTION_JOBS,
  writeJob,
  type TranscriptionJob,
} from './transcription-jobs';

type TranscriptionServices = Pick<
  AppServices,
  'audioProcessor' | 'database' | 'fileSystem' | 'speechTranscriber'
>;

/** A run that was aborted can still be waiting for its last chunk when the next one starts. */
const recognizerMutex = new Mutex();

/** Returns the language to transcribe in, or null when the phone has no model for it. */
export function resolveLanguage(
  chosenLanguage: string | null,
  { installed, downloadable }: SpeechLanguages,
): string | null {
  const preferred =
    chosenLanguage ?? Intl.DateTimeFormat().resolvedOptions().locale;
  return matchLanguage(preferred, [...installed, ...downloadable]);
}

/** Works through the queued jobs. After `signal` aborts, the next call resumes at the last chunk. */
export function runTranscriptions(
  services: TranscriptionServices,
  signal: AbortSignal,
): Promise<void> {
  return recognizerMutex.runExclusive(() => runJobs(services, signal));
}

async function runJobs(
  services: TranscriptionServices,
  signal: AbortSignal,
): Promise<void> {
  const { database } = services;
  for (const job of await readJobs(services)) {
    if (signal.aborted) return;
    const recording = await database.read(connection =>
      findRecordingToTranscribe(connection, job.narrationId),
    );
    if (!recording) {
      await database.write(transaction =>
        deleteJob(transaction, job.narrationId),
      );
    } else if (job.status === 'pending' || job.status === 'downloading') {
      await runJob(services, job, recording.durationMs, signal).catch(
        async (error: unknown) => {
          // The system stops a recogniser when the app leaves the foreground.
          if (!signal.aborted) await failJob(services, job.narrationId, error);
        },
      );
    }
  }
}

async function failJob(
  services: TranscriptionServices,
  narrationId: string,
  error: unknown,
): Promise<void> {
  if (getErrorCode(error) !== 'ENOTSUP') {
    return stopJob(services, narrationId, 'failed');
  }
  await services.database.write(transaction =>
    writeSetting(transaction, HAS_RECOGNIZER_REFUSED, true),
  );
  await stopJob(services, narrationId, 'unavailable');
}

async function runJob(
  services: TranscriptionServices,
  job: TranscriptionJob,
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  const { database, speechTranscriber } = services;
  const hasRefused = await database.read(connection =>
    readSetting(connection, HAS_RECOGNIZER_REFUSED),
  );
  if (hasRefused) return stopJob(services, job.narrationId, 'unavailable');
  const languages = await speechTranscriber.listLanguages();
  const language = resolveLanguage(
    await readChosenLanguage(services),
    languages,
  );
  if (language && !languages.installed.includes(language)) {
    if (job.status === 'downloading') return;
    await database.write(transaction =>
      writeJob(transaction, { ...job, status: 'downloading' }),
    );
    return speechTranscriber.downloadLanguage(language);
  }
  if (!language || (await speechTranscriber.requestAccess()) === 'denied') {
    return stopJob(services, job.narrationId, 'unavailable');
  }
  const progress =
    job.language === language ? job : { completedMs: 0, text: '' };
  await transcribeChunks(
    services,
    { ...job, ...progress, language, status: 'pending' },
    durationMs,
    signal,
  );
}

async function transcribeChunks(
  services: TranscriptionServices,
  job: TranscriptionJob & { language: string },
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  const { audioProcessor, database, fileSystem, speechTranscriber } = services;
  const { narrationId, language } = job;
  const chosenLanguage = await readChosenLanguage(services);
  const path = getRecordingPath(fileSystem, narrationId);
  const levels = await audioProcessor.measureLevels(path, LEVEL_WINDOW_MS);
  let { completedMs, text } = job;
  while (completedMs < durationMs) {
    const recording = await database.read(connection =>
      findRecordingToTranscribe(connection, narrationId),
    );
    if (!recording)
      return database.write(transaction => deleteJob(transaction, narrationId));
    if (signal.aborted) return;
    const startMs = completedMs;
    const endMs = findChunkEnd(levels, { startMs, durationMs });
    const words = await speechTranscriber.transcribeRange({
      path,
      startMs,
      endMs,
      language,
    });
    if ((await readChosenLanguage(services)) !== chosenLanguage) return;
    completedMs = endMs;
    // A chunk ends at a pause, which makes a paragraph of a readable length.
    text = [text, words].filter(Boolean).join('\n\n');
    await database.write(transaction =>
      writeJob(transaction, { ...job, completedMs, text }),
    );
  }
  await database.write(async transaction => {
    if (!text)
      return writeJob(transaction, {
        ...job,
        completedMs: 0,
        status: 'noWords',
      });
    await writeTranscript(transaction, narrationId, text);
    await deleteJob(transaction, narrationId);
  });
}

/** Only the first recording that finds transcription unavailable says so. */
function stopJob(
  { database }: TranscriptionServices,
  narrationId: string,
  status: 'unavailable' | 'failed',
): Promise<void> {
  return database.write(async transaction => {
    if (status === 'unavailable') {
      if (await readSetting(transaction, HAS_REPORTED_UNAVAILABLE))
        return deleteJob(transaction, narrationId);
      await writeSetting(transaction, HAS_REPORTED_UNAVAILABLE, true);
    }
    const jobs = await readSetting(transaction, TRANSCRIPTION_JOBS);
    const job = jobs.find(other => other.narrationId === narrationId);
    if (job) await writeJob(transaction, { ...job, status });
  });
}

function readJobs({
  database,
}: TranscriptionServices): Promise<TranscriptionJob[]> {
  return database.read(connection =>
    readSetting(connection, TRANSCRIPTION_JOBS),
  );
}

function readChosenLanguage({
  database,
}: TranscriptionServices): Promise<string | null> {
  return database.read(connection => readSetting(connection, SPOKEN_LANGUAGE));
}
