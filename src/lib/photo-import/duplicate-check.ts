import { listPhotoHashes } from '@/db/repositories/photo-hashes';
import type { AppServices } from '../app-services';

/** `stored`: the story has the file. `repeated`: an earlier call checked the same file. */
export type DuplicateStatus = 'new' | 'stored' | 'repeated';

export type DuplicateCheck = (path: string) => Promise<DuplicateStatus>;

/** Compares files by SHA-256 with the story's photos and with each other. */
export async function createDuplicateCheck(
  { database, fileSystem }: Pick<AppServices, 'database' | 'fileSystem'>,
  storyId: string,
): Promise<DuplicateCheck> {
  const storedHashes = new Set(
    await database.read(connection => listPhotoHashes(connection, storyId)),
  );
  const checkedHashes = new Set<string>();
  return async path => {
    const sha256 = await fileSystem.computeSha256(path);
    if (checkedHashes.has(sha256)) return 'repeated';
    checkedHashes.add(sha256);
    return storedHashes.has(sha256) ? 'stored' : 'new';
  };
}
