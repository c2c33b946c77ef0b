import { sumBy } from 'es-toolkit';
import { MANIFEST_FILE_NAME, type Manifest } from '@/domain/backup/manifest';
import { UserFacingError } from '@/domain/errors';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { assertFreeSpace } from './free-space';
import { renderStoryPage } from './html/story-page';
import { splitTask } from '../progress';
import { verifyArchive, type Verification } from './verify-archive';

type WriteServices = Pick<AppServices, 'archiver' | 'fileSystem'>;

export interface SourceFile {
  directory: string;
  name: string;
  size: number;
}

interface ArchiveRequest {
  manifest: Manifest;
  attachmentFiles: SourceFile[];
  workDirectory: string;
  archivePath: string;
}

/** Packs and verifies the archive. Photos and recordings are read in place, by the archiver alone. */
export async function writeArchive(
  services: WriteServices,
  request: ArchiveRequest,
  options: TaskOptions,
): Promise<Verification> {
  const { archivePath, manifest, attachmentFiles } = request;
  const phases = splitTask(options, { pack: 5, verify: 4 });
  const files = [
    ...(await writeTextFiles(services, request)),
    ...attachmentFiles,
  ];
  await assertFreeSpace(
    services.fileSystem,
    sumBy(files, file => file.size),
  );
  throwIfCancelled(options.signal);
  await services.archiver.createArchive(
    {
      archivePath,
      sourcePaths: files.map(({ directory, name }) => `${directory}/${name}`),
    },
    phases.pack,
  );
  return verifyArchive(
    services,
    { archivePath, files, manifest },
    phases.verify,
  ).catch((error: unknown) => {
    throw new UserFacingError(
      `archivePath ${archivePath} failed verification: ${String(error)}`,
      'The file didn’t pass Heartwood’s check, so it wasn’t kept. Your story is unharmed. Please try again.',
    );
  });
}

async function writeTextFiles(
  { fileSystem }: WriteServices,
  { manifest, attachmentFiles, workDirectory }: ArchiveRequest,
): Promise<SourceFile[]> {
  const fileNames = new Set(attachmentFiles.map(file => file.name));
  const texts = {
    'index.html': renderStoryPage(manifest, fileNames),
    [MANIFEST_FILE_NAME]: JSON.stringify(manifest, null, 2),
  };
  const files = [];
  for (const [name, text] of Object.entries(texts)) {
    const bytes = new TextEncoder().encode(text);
    await fileSystem.writeBytes(`${workDirectory}/${name}`, bytes);
    files.push({ directory: workDirectory, name, size: bytes.length });
  }
  return files;
}
