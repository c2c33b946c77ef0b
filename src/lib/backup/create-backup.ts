import { buildManifest } from '@/domain/backup/build-manifest';
import { countManifest, type BackupCounts } from '@/domain/backup/manifest';
import { getLocalDate } from '@/domain/dates';
import { createSelection } from '@/domain/moment-selection/selection';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import { readShareableStory } from '../shareable-story';
import {
  collectPhotoFiles,
  type OmittedPhotoCounts,
} from './collect-photo-files';
import { collectRecordingFiles } from './collect-recording-files';
import { readStoryRecords } from './read-story-records';
import { splitTask } from '../progress';
import { stripPhotoMetadata } from './strip-photo-metadata';
import type { Verification } from './verify-archive';
import { writeArchive } from './write-archive';

export interface BackupRequest {
  story: Story;
  /** A family copy holds only the shareable story. */
  isFamilyCopy: boolean;
}

export interface BackupFile
  extends BackupRequest, OmittedPhotoCounts, Verification {
  /** Holds the archive. The caller deletes it. */
  directory: string;
  path: string;
  byteCount: number;
  createdAt: number;
  counts: BackupCounts;
  omittedRecordingCount: number;
}

export async function createBackup(
  services: Pick<AppServices, 'archiver' | 'clock' | 'database' | 'fileSystem'>,
  request: BackupRequest,
  options: TaskOptions,
): Promise<BackupFile> {
  const { clock, database, fileSystem } = services;
  const time = clock.getTime();
  const phases = splitTask(options, { read: 1, check: 4, write: 15 });
  const records = await database.read(connection =>
    request.isFamilyCopy
      ? readShareableStory(
          connection,
          request.story,
          createSelection(request.story.id),
          phases.read,
        )
      : readStoryRecords(connection, request.story),
  );
  const { files: storedFiles, omittedCounts } = await collectPhotoFiles(
    fileSystem,
    records.photos,
    phases.check,
  );
  const directory = await createWorkDirectory(fileSystem);
  const path = `${directory}/${getArchiveName(request, time)}`;

  try {
    const stored = { photos: records.photos, files: storedFiles };
    const { photos, files } = request.isFamilyCopy
      ? await stripPhotoMetadata(fileSystem, stored, directory, options.signal)
      : stored;
    const recordings = await collectRecordingFiles(
      fileSystem,
      records.narrations,
      request.isFamilyCopy ? directory : null,
      options.signal,
    );
    const manifest = buildManifest(
      { ...records, photos, narrations: recordings.narrations },
      { ...request, time },
    );
    const verification = await writeArchive(
      services,
      {
        manifest,
        attachmentFiles: [...files, ...recordings.files],
        workDirectory: directory,
        archivePath: path,
      },
      phases.write,
    );
    throwIfCancelled(options.signal);
    return {
      ...request,
      ...verification,
      ...omittedCounts,
      omittedRecordingCount: recordings.omittedRecordingCount,
      directory,
      path,
      byteCount: (await fileSystem.getFileInfo(path))?.size ?? 0,
      createdAt: time,
      counts: countManifest(manifest),
    };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throwIfCancelled(options.signal);
    throw error;
  }
}

function getArchiveName(request: BackupRequest, time: number): string {
  const label = request.isFamilyCopy ? 'family copy' : 'backup';
  // The suffix is added afterwards, so that a long name cannot cut it off.
  return toFileName(request.story.name, 'zip').replace(
    /\.zip$/,
    ` - Heartwood ${label} ${getLocalDate(time)}.zip`,
  );
}
