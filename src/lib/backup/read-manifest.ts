import { range } from 'es-toolkit';
import { UnreadableBackupError } from '@/domain/backup/backup-error';
import type { Manifest } from '@/domain/backup/manifest';
import { parseManifest } from '@/domain/backup/parse-manifest';
import { EMPTY_JSON_SCAN, scanJsonChunk, type JsonScan } from '@/domain/json';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { createWorkDirectory } from '../files/export-files';
import { assertManifestSize, rethrowDamageError } from './archive-rules';

/** Over 100,000 moments with a photo each. It bounds the memory that JSON.parse needs. */
const MAX_VALUE_COUNT = 4_000_000;
/** The longest text that the app writes is 30,000 characters, of at most 6 bytes each. */
const MAX_VALUE_BYTE_COUNT = 1_000_000;
const CHUNK_BYTE_COUNT = 1_000_000;

/** Extracts and validates the manifest at `entryPath`. Throws UnreadableBackupError. */
export async function readManifest(
  { archiver, fileSystem }: Pick<AppServices, 'archiver' | 'fileSystem'>,
  archivePath: string,
  entryPath: string,
): Promise<Manifest> {
  const outputDirectory = await createWorkDirectory(fileSystem);
  const path = `${outputDirectory}/${entryPath}`;
  try {
    await archiver
      .extractArchive({ archivePath, outputDirectory, entryPath })
      .catch(rethrowDamageError);
    return parseManifest(await readBytesWithinLimits(fileSystem, path));
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}

/** Stops reading at the first chunk that exceeds a limit. */
async function readBytesWithinLimits(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  // The archive's directory may understate the size.
  assertManifestSize(size);
  const bytes = new Uint8Array(size);
  let scan = EMPTY_JSON_SCAN;
  for (const offset of range(0, size, CHUNK_BYTE_COUNT)) {
    const chunk = await fileSystem.readRange(path, offset, CHUNK_BYTE_COUNT);
    scan = scanJsonChunk(scan, chunk);
    assertValueLimits(scan);
    bytes.set(chunk, offset);
  }
  return bytes;
}

function assertValueLimits({ valueCount, maxValueByteCount }: JsonScan): void {
  if (
    valueCount > MAX_VALUE_COUNT ||
    maxValueByteCount > MAX_VALUE_BYTE_COUNT
  ) {
    throw new UnreadableBackupError(
      `valueCount ${valueCount} exceeds ${MAX_VALUE_COUNT}, or maxValueByteCount ${maxValueByteCount} exceeds ${MAX_VALUE_BYTE_COUNT}`,
      'The story inside it is damaged, or larger than Heartwood can restore.',
    );
  }
}
