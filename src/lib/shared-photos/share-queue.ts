import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { shareEntrySchema, type ShareEntry } from '@/domain/share-queue';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { writeJson } from '../files/write-json';

const ENTRY_FILE_NAME = 'entry.json';

/** An entry's file is written last, so a newer directory without one may still get it. */
const ABANDONED_AGE_MS = millisecondsInDay;

export type QueueServices = Pick<
  AppServices,
  'clock' | 'fileSystem' | 'shareInbox'
>;

export type QueuedShare = ShareEntry & { id: string; directory: string };

/** Does on Android what the Share Extension does on iOS. */
export async function enqueueShare(
  { clock, fileSystem, shareInbox }: QueueServices,
  details: Pick<ShareEntry, 'storyId' | 'categoryId' | 'title'>,
  photoPaths: string[],
): Promise<void> {
  const directory = `${await shareInbox.getDirectory()}/${createUuid()}`;
  const entry: ShareEntry = {
    version: 1,
    ...details,
    sharedAt: clock.getTime(),
    photoCount: photoPaths.length,
  };
  try {
    await fileSystem.createDirectory(directory);
    for (const [index, path] of photoPaths.entries()) {
      await fileSystem.copyFile(path, `${directory}/${index}`);
    }
    await writeJson(fileSystem, `${directory}/${ENTRY_FILE_NAME}`, entry);
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

/** Lists the complete entries, oldest first, and deletes the abandoned ones. */
export async function listQueuedShares({
  clock,
  fileSystem,
  shareInbox,
}: QueueServices): Promise<QueuedShare[]> {
  const queueDirectory = await shareInbox.getDirectory();
  const files = await fileSystem.listDirectory(queueDirectory);
  const shares = [];
  for (const { name, modifiedAt } of files.filter(file => file.isDirectory)) {
    const directory = `${queueDirectory}/${name}`;
    const path = `${directory}/${ENTRY_FILE_NAME}`;
    if (await fileSystem.getFileInfo(path)) {
      const entry = parseEntry(await fileSystem.readBytes(path));
      if (entry) shares.push({ ...entry, id: name, directory });
    } else if (clock.getTime() - modifiedAt > ABANDONED_AGE_MS) {
      await fileSystem.deletePath(directory);
    }
  }
  return sortBy(shares, ['sharedAt']);
}

export async function deleteQueuedShare(
  fileSystem: FileSystem,
  { directory }: QueuedShare,
): Promise<void> {
  // Deleting one file is atomic, and deleting a directory is not.
  await fileSystem.deletePath(`${directory}/${ENTRY_FILE_NAME}`);
  await fileSystem.deletePath(directory);
}

/** An entry that cannot be read stays on disk, and does not block the others. */
function parseEntry(bytes: Uint8Array): ShareEntry | null {
  try {
    return shareEntrySchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    console.error(error);
    return null;
  }
}
