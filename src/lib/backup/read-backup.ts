import { sumBy } from 'es-toolkit';
import { UnreadableBackupError } from '@/domain/backup/backup-error';
import { MANIFEST_FILE_NAME, type Manifest } from '@/domain/backup/manifest';
import { parseManifest } from '@/domain/backup/parse-manifest';
import { repairManifest, type Repairs } from '@/domain/backup/repair-manifest';
import { getErrorCode } from '@/domain/errors';
import { CORRUPT_ARCHIVE_CODE, type ArchiveEntry } from '@/services/archiver';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { hasZipSignature } from '../files/zip-files';
import { assertManifestSize, validateEntries } from './archive-rules';
import {
  extractAttachments,
  getEntryPath,
  type BackupArchive,
  type ExtractedPhoto,
  type PhotoServices,
} from './extract-attachments';
import { assertFreeSpace } from './free-space';

type ReadServices = Pick<AppServices, 'archiver' | 'fileSystem'>;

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

export async function readManifest(
  { archiver, fileSystem }: ReadServices,
  archivePath: string,
  entryPath: string,
): Promise<Manifest> {
  const outputDirectory = await createWorkDirectory(fileSystem);
  const path = `${outputDirectory}/${entryPath}`;
  try {
    await archiver
      .extractArchive({ archivePath, outputDirectory, entryPath })
      .catch(rethrowDamageError);
    // The archive's directory may understate the size.
    assertManifestSize((await fileSystem.getFileInfo(path))?.size ?? 0);
    return parseManifest(await fileSystem.readBytes(path));
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}

async function listArchive(
  { archiver, fileSystem }: ReadServices,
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

function rethrowDamageError(error: unknown): never {
  if (getErrorCode(error) !== CORRUPT_ARCHIVE_CODE) throw error;
  throw new UnreadableBackupError(
    String(error),
    'The file is damaged or was cut short. Try a fresh copy of it.',
  );
}
