import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import {
  shareEntrySchema,
  shareFileNamesSchema,
  shareReviewSchema,
  type ShareEntry,
  type ShareReview,
} from '@/domain/share-queue';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { readJson } from '../files/read-json';
import { writeJson } from '../files/write-json';

const ENTRY_FILE_NAME = 'entry.json';
const REVIEW_FILE_NAME = 'review.json';
const NAMES_FILE_NAME = 'names.json';

/** An entry's file is written last, so a newer directory without one may still get it. */
const ABANDONED_AGE_MS = millisecondsInDay;

export type QueueServices = Pick<
  AppServices,
  'clock' | 'fileSystem' | 'shareInbox'
>;

export type QueuedShare = ShareEntry & {
  id: string;
  directory: string;
  /** Empty for a share that was queued without its names. */
  fileNames: string[];
  /** Null for a share that comes straight from the Share Extension. */
  reviewStatus: ShareReview['status'] | null;
};

/** Queues a share that the user has confirmed on the share screen. */
export async function enqueueShare(
  { clock, fileSystem, shareInbox }: QueueServices,
  details: Pick<ShareEntry, 'storyId' | 'categoryId' | 'title'>,
  files: { path: string; fileName: string }[],
): Promise<void> {
  const directory = `${await shareInbox.getDirectory()}/${createUuid()}`;
  const entry: ShareEntry = {
    version: 1,
    ...details,
    sharedAt: clock.getTime(),
    photoCount: files.length,
  };
  try {
    await fileSystem.createDirectory(directory);
    for (const [index, { path }] of files.entries()) {
      await fileSystem.copyFile(path, getQueuedPhotoPath({ directory }, index));
    }
    await writeJson(
      fileSystem,
      `${directory}/${NAMES_FILE_NAME}`,
      files.map(({ fileName }) => fileName),
    );
    await writeReview(fileSystem, directory, {
      ...details,
      status: 'confirmed',
    });
    await writeJson(fileSystem, `${directory}/${ENTRY_FILE_NAME}`, entry);
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

export function writeReview(
  fileSystem: FileSystem,
  directory: string,
  { status, title, categoryId }: ShareReview,
): Promise<void> {
  const review = { status, title, categoryId };
  return writeJson(fileSystem, `${directory}/${REVIEW_FILE_NAME}`, review);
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
      // An entry that cannot be read stays on disk, and does not block the others.
      const entry = await readJson(fileSystem, path, shareEntrySchema);
      if (!entry) continue;
      const review = await readJson(
        fileSystem,
        `${directory}/${REVIEW_FILE_NAME}`,
        shareReviewSchema,
      );
      const fileNames = await readJson(
        fileSystem,
        `${directory}/${NAMES_FILE_NAME}`,
        shareFileNamesSchema,
      );
      const { title, categoryId } =
        review?.status === 'confirmed' ? review : entry;
      const reviewStatus = review?.status ?? null;
      shares.push({
        ...entry,
        title,
        categoryId,
        id: name,
        directory,
        fileNames: fileNames ?? [],
        reviewStatus,
      });
    } else if (clock.getTime() - modifiedAt > ABANDONED_AGE_MS) {
      await fileSystem.deletePath(directory);
    }
  }
  return sortBy(shares, ['sharedAt']);
}

export function getQueuedPhotoPath(
  { directory }: Pick<QueuedShare, 'directory'>,
  index: number,
): string {
  return `${directory}/${index}`;
}

export async function deleteQueuedShare(
  fileSystem: FileSystem,
  { directory }: QueuedShare,
): Promise<void> {
  // Deleting one file is atomic, and deleting a directory is not.
  await fileSystem.deletePath(`${directory}/${ENTRY_FILE_NAME}`);
  await fileSystem.deletePath(directory);
}
