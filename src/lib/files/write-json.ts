import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/services/file-system';

/** A reader never sees half of the file. */
export async function writeJson(
  fileSystem: FileSystem,
  path: string,
  value: unknown,
): Promise<void> {
  const temporaryPath = `${path}.${createUuid()}`;
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  await fileSystem.writeBytes(temporaryPath, bytes);
  await fileSystem.moveFile(temporaryPath, path);
}
