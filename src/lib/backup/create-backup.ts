import { buildManifest } from '@/domain/backup/build-manifest';
import {
  countManifest,
  listManifestPhotos,
  type BackupCounts,
  type Manifest,
} from '@/domain/backup/manifest';
import { getLocalDate } from '@/domain/dates';
import { getPhotoFileName, type DevicePhoto } from '@/domain/photo';
import type { Story } from '@/domain/story';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import { readShareableStory } from '../shareable-story';
import { readStoryRecords } from './read-story-records';
import { createStepOptions } from './step-options';
import type { Verification } from './verify-archive';
import { writeArchive, type SourceFile } from './write-archive';
import { getPhotoDirectory } from '../photos/photo-files';

export interface BackupRequest {
  story: Story;
  /** A family copy holds only the shareable story. */
  isFamilyCopy: boolean;
}

/** Photos whose full-size file was not on this device. */
interface AbsentPhotoCounts {
  downloadingPhotoCount: number;
  missingPhotoCount: number;
}

export interface BackupFile
  extends BackupRequest, AbsentPhotoCounts, Verification {
  /** Holds the archive. The caller deletes it. */
  directory: string;
  path: string;
  byteCount: number;
  createdAt: number;
  counts: BackupCounts;
}

export async function createBackup(
  services: Pick<AppServices, 'archiver' | 'clock' | 'database' | 'fileSystem'>,
  request: BackupRequest,
  options: TaskOptions,
): Promise<BackupFile> {
  const { clock, database, fileSystem } = services;
  const time = clock.getTime();
  const records = await database.read(connection =>
    request.isFamilyCopy
      ? readShareableStory(
          connection,
          request.story,
          { includesPrivate: false },
          createStepOptions(options, 0, 0.05),
        )
      : readStoryRecords(connection, request.story),
  );
  const manifest = buildManifest(records, { ...request, time });
  const photoFiles = await listPhotoFiles(fileSystem, manifest);
  const directory = await createWorkDirectory(fileSystem);
  const path = `${directory}/${getArchiveName(request, time)}`;

  try {
    const verification = await writeArchive(
      services,
      { manifest, photoFiles, workDirectory: directory, archivePath: path },
      options,
    );
    throwIfCancelled(options.signal);
    return {
      ...request,
      ...verification,
      ...countAbsentPhotos(manifest, photoFiles, records.photos),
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

async function listPhotoFiles(
  fileSystem: FileSystem,
  manifest: Manifest,
): Promise<SourceFile[]> {
  const directory = getPhotoDirectory(fileSystem);
  const expectedNames = new Set(
    listManifestPhotos(manifest).flatMap(({ id }) => [
      getPhotoFileName(id, 'full'),
      getPhotoFileName(id, 'thumbnail'),
    ]),
  );
  return (await fileSystem.listDirectory(directory))
    .filter(({ name, size }) => expectedNames.has(name) && size > 0)
    .map(({ name, size }) => ({ directory, name, size }));
}

function countAbsentPhotos(
  manifest: Manifest,
  photoFiles: SourceFile[],
  devicePhotos: DevicePhoto[],
): AbsentPhotoCounts {
  const fileNames = new Set(photoFiles.map(file => file.name));
  const absentIds = new Set(
    listManifestPhotos(manifest)
      .map(({ id }) => id)
      .filter(id => !fileNames.has(getPhotoFileName(id, 'full'))),
  );
  const downloadingPhotoCount = devicePhotos.filter(
    ({ id, status }) => absentIds.has(id) && status === 'downloading',
  ).length;
  return {
    downloadingPhotoCount,
    missingPhotoCount: absentIds.size - downloadingPhotoCount,
  };
}
