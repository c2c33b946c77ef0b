import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { getErrorCode } from '@/domain/errors';
import {
  CORRUPT_ARCHIVE_CODE,
  type ArchiveOptions,
  type Archiver,
  type ExtractRequest,
  type PackRequest,
} from '@/services/archiver';
import { resolveDevicePath } from './file-system';

export function createNodeArchiver(rootDirectory: string): Archiver {
  const resolve = (devicePath: string): string =>
    resolveDevicePath(rootDirectory, devicePath);
  return {
    createArchive: ({ sourcePaths, archivePath }, options) =>
      createArchive(
        {
          sourcePaths: sourcePaths.map(resolve),
          archivePath: resolve(archivePath),
        },
        options,
      ),
    listEntries: archivePath =>
      withArchive(resolve(archivePath), (_, entries) =>
        entries.map(entry => ({
          path: getEntryPath(entry),
          size: entry.uncompressedSize,
          isEncrypted: entry.isEncrypted(),
        })),
      ),
    extractArchive: ({ archivePath, outputDirectory, entryPath }, options) =>
      extractArchive(
        {
          archivePath: resolve(archivePath),
          outputDirectory: resolve(outputDirectory),
          entryPath,
        },
        options,
      ),
  };
}

async function createArchive(
  { sourcePaths, archivePath }: PackRequest,
  options?: ArchiveOptions,
): Promise<void> {
  const archive = new yazl.ZipFile();
  const output = createWriteStream(archivePath);
  archive.on('error', (error: Error) => output.destroy(error));
  for (const sourcePath of sourcePaths) {
    archive.addFile(sourcePath, path.basename(sourcePath), { compress: false });
  }
  archive.end();
  await pipeline(archive.outputStream, output, { signal: options?.signal });
  options?.onProgress(1);
}

function extractArchive(
  { archivePath, outputDirectory, entryPath }: ExtractRequest,
  options?: ArchiveOptions,
): Promise<void> {
  return withArchive(archivePath, async (archive, entries) => {
    for (const [index, entry] of entries.entries()) {
      const name = getEntryPath(entry);
      if (name.endsWith('/') || (entryPath ?? name) !== name) continue;
      const outputPath = resolveDevicePath(outputDirectory, name);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await pipeline(
        await archive.openReadStreamPromise(entry),
        (source: Readable) => verifyChecksum(source, entry),
        createWriteStream(outputPath),
        { signal: options?.signal },
      );
      options?.onProgress((index + 1) / entries.length);
    }
  });
}

/** yauzl leaves the checksum to its caller. */
async function* verifyChecksum(
  chunks: AsyncIterable<Buffer>,
  entry: yauzl.Entry,
): AsyncGenerator<Buffer> {
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new Error(`entry ${getEntryPath(entry)} fails its checksum`);
  }
}

async function withArchive<T>(
  archivePath: string,
  callback: (archive: yauzl.ZipFile, entries: yauzl.Entry[]) => Promise<T> | T,
): Promise<T> {
  // Without decoding, yauzl lists an unsafe path as the phone's library does.
  const archive = await yauzl
    .openPromise(archivePath, { autoClose: false, decodeStrings: false })
    .catch(rethrowReadError);
  try {
    const entries = [];
    for await (const entry of archive.eachEntry()) entries.push(entry);
    return await callback(archive, entries);
  } catch (error) {
    return rethrowReadError(error);
  } finally {
    archive.close();
  }
}

function getEntryPath(entry: yauzl.Entry): string {
  return entry.fileNameRaw.toString();
}

function rethrowReadError(error: unknown): never {
  if (getErrorCode(error) === 'ENOSPC') throw error;
  throw Object.assign(new Error(String(error)), { code: CORRUPT_ARCHIVE_CODE });
}
