import { minBy } from 'es-toolkit';
import { UnreadableBackupError } from '@/domain/backup/backup-error';
import { MANIFEST_FILE_NAME } from '@/domain/backup/manifest';
import { getErrorCode } from '@/domain/errors';
import { formatNumber } from '@/domain/text';
import { CORRUPT_ARCHIVE_CODE, type ArchiveEntry } from '@/services/archiver';
import { isUnsafeEntryPath } from '../files/zip-files';

const MAX_ENTRY_COUNT = 500_000;
const MAX_MANIFEST_MEGABYTES = 200;

/** Refuses an archive that must not be extracted, and returns its manifest's entry. */
export function validateEntries(entries: ArchiveEntry[]): ArchiveEntry {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new UnreadableBackupError(
      `entry count ${entries.length} exceeds ${MAX_ENTRY_COUNT}`,
      `It holds more than ${formatNumber(MAX_ENTRY_COUNT)} files, which is more than Heartwood can restore.`,
    );
  }
  const unsafeEntry = entries.find(({ path }) => isUnsafeEntryPath(path));
  if (unsafeEntry) {
    throw new UnreadableBackupError(
      `entry path ${unsafeEntry.path} leaves the output directory`,
      'It holds a file that points outside the backup, so it isn’t safe to open.',
    );
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new UnreadableBackupError(
      'the archive is encrypted',
      'It is locked with a password. Unzip it, then zip it again without one.',
    );
  }
  const manifestEntry = findManifestEntry(entries);
  assertManifestSize(manifestEntry.size);
  return manifestEntry;
}

export function assertManifestSize(size: number): void {
  if (size > MAX_MANIFEST_MEGABYTES * 1_000_000) {
    throw new UnreadableBackupError(
      `manifest size ${size} exceeds ${MAX_MANIFEST_MEGABYTES} MB`,
      `It holds more than ${MAX_MANIFEST_MEGABYTES} MB of writing, which is more than Heartwood can restore.`,
    );
  }
}

export function rethrowDamageError(error: unknown): never {
  if (getErrorCode(error) !== CORRUPT_ARCHIVE_CODE) throw error;
  throw new UnreadableBackupError(
    String(error),
    'The file is damaged or was cut short. Try a fresh copy of it.',
  );
}

/** A backup that was unzipped and zipped again has its files inside a directory. */
function findManifestEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const candidates = entries.filter(
    ({ path }) =>
      `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`) &&
      !path.startsWith('__MACOSX/'),
  );
  const entry = minBy(candidates, getDepth);
  if (!entry) {
    throw new UnreadableBackupError(
      `the archive has no ${MANIFEST_FILE_NAME}`,
      'It is a zip file, but there is no Heartwood story inside it.',
    );
  }
  if (
    candidates.some(
      other => other !== entry && getDepth(other) === getDepth(entry),
    )
  ) {
    throw new UnreadableBackupError(
      `the archive has several ${MANIFEST_FILE_NAME} at depth ${getDepth(entry)}`,
      'It holds more than one backup. Zip each one by itself, then try again.',
    );
  }
  return entry;
}

function getDepth({ path }: ArchiveEntry): number {
  return path.split('/').length;
}
