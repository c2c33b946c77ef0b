import { isEqual, sumBy } from 'es-toolkit';
import { listManifestIds, type Manifest } from '@/domain/backup/manifest';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { validateEntries } from './archive-rules';
import { hasFreeSpace } from './free-space';
import { readManifest } from './read-manifest';

type VerifyServices = Pick<AppServices, 'archiver' | 'fileSystem'>;

interface WrittenArchive {
  archivePath: string;
  files: { name: string; size: number }[];
  manifest: Manifest;
}

export interface Verification {
  /** False when the device had too little free space to extract the archive. */
  areChecksumsVerified: boolean;
}

/** Reads the archive back by the rules of a restore, and throws when it differs from what was written. */
export async function verifyArchive(
  services: VerifyServices,
  archive: WrittenArchive,
  options: TaskOptions,
): Promise<Verification> {
  await verifyEntries(services, archive);
  const byteCount = sumBy(archive.files, file => file.size);
  const canExtract = await hasFreeSpace(services.fileSystem, byteCount);
  if (canExtract) await verifyChecksums(services, archive.archivePath, options);
  return { areChecksumsVerified: canExtract };
}

async function verifyEntries(
  services: VerifyServices,
  { archivePath, files, manifest }: WrittenArchive,
): Promise<void> {
  const entries = await services.archiver.listEntries(archivePath);
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const badFile = files.find(file => sizesByPath.get(file.name) !== file.size);
  if (badFile) {
    throw new Error(`entry ${badFile.name} is not ${badFile.size} bytes`);
  }
  const { path } = validateEntries(entries);
  const storedManifest = await readManifest(services, archivePath, path);
  if (!isEqual(listManifestIds(storedManifest), listManifestIds(manifest))) {
    throw new Error(`entry ${path} lists other records than were written`);
  }
}

/**
 * The phone's archiver compares a checksum only while extracting. Extracting in
 * batches would need less space, but takes time quadratic in the number of entries.
 */
async function verifyChecksums(
  { archiver, fileSystem }: VerifyServices,
  archivePath: string,
  options: TaskOptions,
): Promise<void> {
  const outputDirectory = await createWorkDirectory(fileSystem);
  try {
    throwIfCancelled(options.signal);
    await archiver.extractArchive({ archivePath, outputDirectory }, options);
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}
