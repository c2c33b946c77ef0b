import type { Connection } from '@/db/database';
import {
  buildManifest,
  type StoryRecords,
} from '@/domain/backup/build-manifest';
import { countManifest, type BackupCounts } from '@/domain/backup/manifest';
import { getLocalDate } from '@/domain/dates';
import {
  createSelection,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import type { DevicePhoto } from '@/domain/photo';
import { selectSentRecords } from '@/domain/relatives/sent-story';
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
  /** Narrows a family copy to the moments that are sent to a relative. */
  sending?: { selection: MomentSelection; senderName: string };
}

export interface BackupFile
  extends BackupRequest, OmittedPhotoCounts, Verification {
  /** The story's name inside the file. */
  title: string;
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
    readRecords(connection, request, phases.read),
  );
  const { files: storedFiles, omittedCounts } = await collectPhotoFiles(
    fileSystem,
    records.photos,
    phases.check,
  );
  const directory = await createWorkDirectory(fileSystem);
  const path = `${directory}/${getArchiveName(request, records.story.name, time)}`;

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
      { ...request, senderName: request.sending?.senderName, time },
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
      title: records.story.name,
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

async function readRecords(
  connection: Connection,
  { story, isFamilyCopy, sending }: BackupRequest,
  options: TaskOptions,
): Promise<StoryRecords & { photos: DevicePhoto[] }> {
  if (!isFamilyCopy) return readStoryRecords(connection, story);
  const selection = sending?.selection ?? createSelection(story.id);
  const records = await readShareableStory(
    connection,
    story,
    selection,
    options,
  );
  return sending ? selectSentRecords(records, sending.senderName) : records;
}

/** A sent file is a plain zip too, so that a relative without the app can open it. */
function getArchiveName(
  { isFamilyCopy, sending }: BackupRequest,
  title: string,
  time: number,
): string {
  const copyLabel = sending ? 'Heartwood' : 'Heartwood family copy';
  const label = isFamilyCopy ? copyLabel : 'Heartwood backup';
  // The suffix is added afterwards, so that a long name cannot cut it off.
  return toFileName(title, 'zip').replace(
    /\.zip$/,
    ` - ${label} ${getLocalDate(time)}.zip`,
  );
}
