import { v4 as createUuid } from 'uuid';
import { truncateToLength } from '@/domain/text';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';

const MAX_BASE_NAME_LENGTH = 60;
/** Far longer than the time from launch to maintenance. */
const STALE_AGE_MS = 10 * 60 * 1000;

/** Turns the user's text into a file name that is valid on every system. */
export function toFileName(text: string, extension: string): string {
  const safeText = text.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, ' ');
  const baseName = truncateToLength(safeText, MAX_BASE_NAME_LENGTH)
    .replace(/\s+/g, ' ')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${baseName || 'Heartwood'}.${extension}`;
}

/** Creates an empty directory in the cache. The caller deletes it. */
export async function createWorkDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = `${getWorkRoot(fileSystem)}/${createUuid()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Deletes what a crash left behind. Runs just after launch, when no task can be that old. */
export async function deleteStaleWorkDirectories({
  clock,
  fileSystem,
}: Pick<AppServices, 'clock' | 'fileSystem'>): Promise<void> {
  const root = getWorkRoot(fileSystem);
  for (const { name, modifiedAt } of await fileSystem.listDirectory(root)) {
    if (clock.getTime() - modifiedAt > STALE_AGE_MS) {
      await fileSystem.deletePath(`${root}/${name}`);
    }
  }
}

function getWorkRoot({ cacheDirectory }: FileSystem): string {
  return `${cacheDirectory}/work`;
}
