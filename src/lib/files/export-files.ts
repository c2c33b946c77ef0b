import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/services/file-system';

const MAX_BASE_NAME_LENGTH = 60;

/** Turns the user's text into a file name that is valid on every system. */
export function toFileName(text: string, extension: string): string {
  const characters = Array.from(text.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, ' '));
  const baseName = characters
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${baseName || 'Heartwood'}.${extension}`;
}

/** Creates an empty directory in the cache. The caller deletes it. */
export async function createWorkDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/work/${createUuid()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}
