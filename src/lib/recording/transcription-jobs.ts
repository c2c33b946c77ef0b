import { z } from 'zod';
import type { Transaction } from '@/db/database';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';

const jobSchema = z.object({
  narrationId: z.string(),
  /** A `downloading` job waits for its language. The last three wait for the user. */
  status: z.enum([
    'pending',
    'downloading',
    'unavailable',
    'failed',
    'noWords',
  ]),
  /** The language of `text`, which covers the recording up to `completedMs`. */
  language: z.string().nullable(),
  completedMs: z.number(),
  text: z.string(),
});
export type TranscriptionJob = z.infer<typeof jobSchema>;

/** Only the device that made or imported a recording transcribes it, unless the user asks on another. */
export const TRANSCRIPTION_JOBS: Setting<TranscriptionJob[]> = {
  key: 'transcriptionJobs',
  schema: z.array(jobSchema),
  defaultValue: [],
};

/** Null follows the phone's language. */
export const SPOKEN_LANGUAGE: Setting<string | null> = {
  key: 'spokenLanguage',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Whether a recording has already said that this phone cannot transcribe. */
export const HAS_REPORTED_UNAVAILABLE: Setting<boolean> = {
  key: 'hasReportedTranscriptionUnavailable',
  schema: z.boolean(),
  defaultValue: false,
};

/** Set when the recogniser refuses a file. On Android, each further attempt could open the microphone. */
export const HAS_RECOGNIZER_REFUSED: Setting<boolean> = {
  key: 'hasRecognizerRefused',
  schema: z.boolean(),
  defaultValue: false,
};

/** A job that already exists keeps its progress. */
export async function queueTranscription(
  transaction: Transaction,
  narrationId: string,
): Promise<void> {
  const jobs = await readSetting(transaction, TRANSCRIPTION_JOBS);
  const existing = jobs.find(job => job.narrationId === narrationId);
  await writeJob(transaction, {
    narrationId,
    language: null,
    completedMs: 0,
    text: '',
    ...existing,
    status: 'pending',
  });
}

/** A job that the user asks for is always tried, and reports why it cannot run. */
export async function requestTranscription(
  transaction: Transaction,
  narrationId: string,
): Promise<void> {
  await writeSetting(transaction, HAS_REPORTED_UNAVAILABLE, false);
  await writeSetting(transaction, HAS_RECOGNIZER_REFUSED, false);
  await queueTranscription(transaction, narrationId);
}

export async function writeJob(
  transaction: Transaction,
  job: TranscriptionJob,
): Promise<void> {
  const jobs = await readSetting(transaction, TRANSCRIPTION_JOBS);
  const otherJobs = jobs.filter(
    ({ narrationId }) => narrationId !== job.narrationId,
  );
  await writeSetting(transaction, TRANSCRIPTION_JOBS, [...otherJobs, job]);
}

export async function deleteJob(
  transaction: Transaction,
  narrationId: string,
): Promise<void> {
  const jobs = await readSetting(transaction, TRANSCRIPTION_JOBS);
  await writeSetting(
    transaction,
    TRANSCRIPTION_JOBS,
    jobs.filter(job => job.narrationId !== narrationId),
  );
}

/** Every recording that is still waiting for its words is tried again in `language`. */
export async function setSpokenLanguage(
  transaction: Transaction,
  language: string,
): Promise<void> {
  await writeSetting(transaction, SPOKEN_LANGUAGE, language);
  await writeSetting(transaction, HAS_RECOGNIZER_REFUSED, false);
  for (const { narrationId } of await readSetting(
    transaction,
    TRANSCRIPTION_JOBS,
  )) {
    await queueTranscription(transaction, narrationId);
  }
}
