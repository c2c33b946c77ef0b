import type { Checksum } from '@/domain/photo-image';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { recordAttachmentImport } from '../photos/discarded-files';
import { computeChecksum } from '../photos/photo-checksums';
import {
  getAttachmentPath,
  getAttachmentDirectory,
} from '../photos/photo-files';

export function getRecordingPath(
  fileSystem: FileSystem,
  narrationId: string,
): string {
  return getAttachmentPath(fileSystem, narrationId, 'audio');
}

/** Moves an M4A file to `getRecordingPath`. It is deleted after a day, unless the narration `id` is inserted. */
export async function storeRecording(
  services: Pick<AppServices, 'database' | 'fileSystem'>,
  { id, sourcePath }: { id: string; sourcePath: string },
): Promise<Checksum> {
  const { fileSystem } = services;
  const checksum = await computeChecksum(fileSystem, sourcePath);
  await recordAttachmentImport(services, [id]);
  await fileSystem.createDirectory(getAttachmentDirectory(fileSystem));
  await fileSystem.moveFile(sourcePath, getRecordingPath(fileSystem, id));
  return checksum;
}
