import { findRecordingToTranscribe } from '@/db/repositories/recording-sessions';
import { readSetting } from '@/db/repositories/settings';
import type { AppServices } from '../app-services';
import { deleteObsoleteSessions } from './sessions';
import { deleteJob, TRANSCRIPTION_JOBS } from './transcription-jobs';

/** Deletes the segments and partial transcripts that a purge leaves, since neither is a record. */
export async function deleteObsoleteRecordingData(
  services: Pick<AppServices, 'database' | 'fileSystem'>,
): Promise<void> {
  await deleteObsoleteSessions(services);
  await services.database.write(async transaction => {
    const jobs = await readSetting(transaction, TRANSCRIPTION_JOBS);
    for (const { narrationId } of jobs) {
      const recording = await findRecordingToTranscribe(
        transaction,
        narrationId,
      );
      if (!recording) await deleteJob(transaction, narrationId);
    }
  });
}
