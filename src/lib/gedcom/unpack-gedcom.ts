import { getErrorCode, UserFacingError } from '@/domain/errors';
import { EXPORT_BRANCH_ADVICE } from '@/domain/gedcom/size-limits';
import { CORRUPT_ARCHIVE_CODE, type ArchiveEntry } from '@/services/archiver';
import type { AppServices } from '../app-services';
import { hasZipSignature, isUnsafeEntryPath } from '../files/zip-files';

const MAX_FILE_MEGABYTES = 50;
/** The name that GEDZIP requires. */
const GEDZIP_ENTRY_PATH = 'gedcom.ged';

/**
 * Returns the path and size of the GEDCOM file: `path` itself, or the one in a
 * GEDZIP or a zipped export, which is extracted to `outputDirectory`.
 */
export async function unpackGedcom(
  { archiver, fileSystem }: Pick<AppServices, 'archiver' | 'fileSystem'>,
  path: string,
  outputDirectory: string,
): Promise<{ path: string; size: number }> {
  let gedcomPath = path;
  if (await hasZipSignature(fileSystem, path)) {
    const entry = findGedcomEntry(
      await archiver.listEntries(path).catch(rethrowDamageError),
    );
    assertGedcomSize(entry.size);
    await archiver
      .extractArchive({
        archivePath: path,
        outputDirectory,
        entryPath: entry.path,
      })
      .catch(rethrowDamageError);
    gedcomPath = `${outputDirectory}/${entry.path}`;
  }
  // An archive's directory may understate the size.
  const size = (await fileSystem.getFileInfo(gedcomPath))?.size ?? 0;
  assertGedcomSize(size);
  return { path: gedcomPath, size };
}

function findGedcomEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const candidates = entries.filter(
    ({ path }) =>
      /\.ged(?:com)?$/i.test(path) &&
      !path.startsWith('__MACOSX/') &&
      !isUnsafeEntryPath(path),
  );
  const entry =
    candidates.find(({ path }) => path === GEDZIP_ENTRY_PATH) ?? candidates[0];
  if (!entry) {
    throw new UserFacingError(
      'the archive has no .ged entry',
      'This is a zip file, but there is no GEDCOM file inside it. In your family history program, choose to export as GEDCOM.',
    );
  }
  if (entry.path !== GEDZIP_ENTRY_PATH && candidates.length > 1) {
    throw new UserFacingError(
      `the archive has ${candidates.length} .ged entries`,
      'This zip file holds more than one tree. Unzip it, and choose the one that you want.',
    );
  }
  if (entry.isEncrypted) {
    throw new UserFacingError(
      `entry ${entry.path} is encrypted`,
      'This zip file is locked with a password. Unzip it, and choose the file inside.',
    );
  }
  return entry;
}

function assertGedcomSize(size: number): void {
  if (size <= MAX_FILE_MEGABYTES * 1_000_000) return;
  throw new UserFacingError(
    `file size ${size} exceeds ${MAX_FILE_MEGABYTES} MB`,
    `That file is larger than ${MAX_FILE_MEGABYTES} MB. ${EXPORT_BRANCH_ADVICE}`,
  );
}

function rethrowDamageError(error: unknown): never {
  if (getErrorCode(error) !== CORRUPT_ARCHIVE_CODE) throw error;
  throw new UserFacingError(
    String(error),
    'This zip file is damaged or was cut short. Download it again.',
  );
}
