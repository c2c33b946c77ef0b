import { v4 as createUuid } from 'uuid';
import type { ShareEntry } from '@/domain/share-queue';
import { writeJson } from '@/lib/files/write-json';
import type { QueueServices } from '@/lib/shared-photos/share-queue';

/** Writes a queue entry as the iOS Share Extension does. */
export async function queueExtensionShare(
  { clock, fileSystem, shareInbox }: QueueServices,
  details: Pick<ShareEntry, 'storyId' | 'title'>,
  photoPaths: string[],
): Promise<void> {
  const directory = `${await shareInbox.getDirectory()}/${createUuid()}`;
  await fileSystem.createDirectory(directory);
  for (const [index, path] of photoPaths.entries()) {
    await fileSystem.copyFile(path, `${directory}/${index}`);
  }
  await writeJson(fileSystem, `${directory}/entry.json`, {
    version: 1,
    ...details,
    sharedAt: clock.getTime(),
    photoCount: photoPaths.length,
  } satisfies ShareEntry);
}
