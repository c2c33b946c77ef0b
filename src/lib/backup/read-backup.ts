import { sumBy } from 'es-toolkit';
import { UnreadableBackupError } from '@/domain/backup/backup-error';
import { MANIFEST_FILE_NAME } from '@/domain/backup/manifest';
import { repairManifest, type Repairs } from '@/domain/backup/repair-manifest';
import type { ArchiveEntry } from '@/services/archiver';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { hasZipSignature } from '../files/zip-files';
import { rethrowDamageError, validateEntries } from './archive-rules';
import {
  extractAttachments,
  getEntryPath,
  type BackupArchive,
  type ExtractedPhoto,
  type PhotoServices,
} from './extract-attachments';
import { assertFreeSpace } from './free-space';
import { readManifest } from './read-manifest';

/** What a restore will mark as missing. */
interface UnusableCounts {
  missingPhotoCount: number;
  damagedPhotoCount: number;
  /** Absent or damaged. */
  unusableRecordingCount: number;
}

/** A validated archive, of which nothing has been imported yet. */
export interface Backup extends BackupArchive, UnusableCounts {
  repairs: Repairs;
}

/** Checks the manifest and every photo and recording. Throws UnreadableBackupError, and leaves nothing behind either way. */
export async function readBackup(
  services: PhotoServices,
  archivePath: string,
  options: TaskOptions,
): Promise<Backup> {
  const entries = await listArchive(services, archivePath);
  const manifestEntry = validateEntries(entries);
  await assertFreeSpace(
    services.fileSystem,
    sumBy(entries, entry => entry.size),
    (message, reason) => new UnreadableBackupError(message, reason),
  );
  const { manifest, repairs } = repairManifest(
    await readManifest(services, archivePath, manifestEntry.path),
  );
  const archive = {
    archivePath,
    entryPrefix: manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length),
    entryPaths: new Set(entries.map(entry => entry.path)),
    manifest,
  };
  return {
    ...archive,
    ...(await countUnusableFiles(services, archive, options)),
    repairs,
  };
}

async function countUnusableFiles(
  services: PhotoServices,
  archive: BackupArchive,
  options: TaskOptions,
): Promise<UnusableCounts> {
  const counts = {
    missingPhotoCount: 0,
    damagedPhotoCount: 0,
    unusableRecordingCount: 0,
  };
  function countPhoto({ photo, paths }: ExtractedPhoto): void {
    if (paths.full !== null) return;
    const hasEntry = archive.entryPaths.has(
      getEntryPath(archive, photo.id, 'full'),
    );
    counts[hasEntry ? 'damagedPhotoCount' : 'missingPhotoCount'] += 1;
  }
  function countRecording(_narrationId: string, path: string | null): void {
    if (path === null) counts.unusableRecordingCount += 1;
  }
  await extractAttachments(
    services,
    archive,
    { onPhoto: countPhoto, onRecording: countRecording },
    options,
  );
  return counts;
}

async function listArchive(
  { archiver, fileSystem }: Pick<AppServices, 'archiver' | 'fileSystem'>,
  archivePath: string,
): Promise<ArchiveEntry[]> {
  if (!(await hasZipSignature(fileSystem, archivePath))) {
    throw new UnreadableBackupError(
      `archivePath ${archivePath} has no zip signature`,
      'It isn’t a zip file. Backups and relatives’ moments have names that end in “.zip”. To open a family tree file, choose “Import a tree” in the Family tab.',
    );
  }
  return archiver.listEntries(archivePath).catch(rethrowDamageError);
}
