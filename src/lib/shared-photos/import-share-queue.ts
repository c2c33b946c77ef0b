import { Mutex } from 'async-mutex';
import { pick, range } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Connection, Transaction } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { findActiveStory, findStory } from '@/db/repositories/stories';
import { getLocalDate } from '@/domain/dates';
import { getLimit, LimitReachedError } from '@/domain/limits';
import { createMomentInput } from '@/domain/moment-input';
import { getPhotoDate, type ImportedPhoto } from '@/domain/photo';
import type { Place } from '@/domain/place';
import { getDefaultTitle } from '@/domain/share-queue';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import { writeMoment } from '../moments/save-moment';
import { importPhoto } from '../photos/import-photo';
import { findPhotoPlace } from '../places/find-photo-place';
import { assertCanAdd, readIsPremium } from '../premium/entitlement';
import {
  deleteQueuedShare,
  listQueuedShares,
  type QueuedShare,
  type QueueServices,
} from './share-queue';
import { isUnusableFileError } from './unusable-file';

type ImportServices = QueueServices &
  Pick<AppServices, 'assetReader' | 'database' | 'imageProcessor'>;

export interface ShareImportResult {
  addedMoments: { id: string; storyName: string }[];
  /** Held back by the free limit. They stay in the queue. */
  waitingPhotoCount: number;
  /** Files that are not pictures, or are too large. */
  skippedFileCount: number;
}

/**
 * For each entry, how many of its files are done. It is committed together with
 * each moment, which makes the import happen exactly once.
 */
const IMPORTED_FILE_COUNTS: Setting<Record<string, number>> = {
  key: 'importedShareFileCounts',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

const importMutex = new Mutex();

/** Turns queued shares into moments. After any failure, the next call carries on. */
export function importShareQueue(
  services: ImportServices,
): Promise<ShareImportResult> {
  return importMutex.runExclusive(async () => {
    const result = {
      addedMoments: [],
      waitingPhotoCount: 0,
      skippedFileCount: 0,
    };
    const shares = await listQueuedShares(services);
    if (shares.length === 0) return result;
    const fileCounts = await services.database.write(transaction =>
      pruneFileCounts(transaction, shares),
    );
    for (const share of shares) {
      await importShare(services, share, fileCounts[share.id] ?? 0, result);
    }
    return result;
  });
}

async function importShare(
  services: ImportServices,
  share: QueuedShare,
  startIndex: number,
  result: ShareImportResult,
): Promise<void> {
  const { database, fileSystem } = services;
  const story = await database.read(connection =>
    findTargetStory(connection, share),
  );
  if (!story) return;
  let index = startIndex;
  try {
    while (index < share.photoCount) {
      index = await importMoment(services, share, story, index, result);
    }
    await deleteQueuedShare(fileSystem, share);
  } catch (error) {
    if (!(error instanceof LimitReachedError)) throw error;
    result.waitingPhotoCount += share.photoCount - index;
  }
}

/** Makes a moment from the files at `startIndex`, and returns the next file's index. */
async function importMoment(
  services: ImportServices,
  share: QueuedShare,
  story: Story,
  startIndex: number,
  result: ShareImportResult,
): Promise<number> {
  const maxPhotoCount = await services.database.read(async connection => {
    await assertCanAdd(connection, story.id, 'moments');
    return getLimit('photos', await readIsPremium(connection));
  });
  const endIndex = Math.min(startIndex + maxPhotoCount, share.photoCount);
  const photos = await importFiles(
    services,
    share,
    range(startIndex, endIndex),
  );
  const place = await findPhotoPlace(services, photos);

  await services.database.write(async transaction => {
    const counts = await readSetting(transaction, IMPORTED_FILE_COUNTS);
    await writeSetting(transaction, IMPORTED_FILE_COUNTS, {
      ...counts,
      [share.id]: endIndex,
    });
    if (photos.length === 0) return;
    const id = await addMoment(transaction, share, story.id, { photos, place });
    result.addedMoments.push({ id, storyName: story.name });
  });
  result.skippedFileCount += endIndex - startIndex - photos.length;
  return endIndex;
}

async function importFiles(
  services: ImportServices,
  share: QueuedShare,
  indexes: number[],
): Promise<ImportedPhoto[]> {
  const photos = [];
  for (const index of indexes) {
    try {
      photos.push(await importPhoto(services, `${share.directory}/${index}`));
    } catch (error) {
      if (!isUnusableFileError(error)) throw error;
    }
  }
  return photos;
}

async function addMoment(
  transaction: Transaction,
  share: QueuedShare,
  storyId: string,
  content: { photos: ImportedPhoto[]; place: Place | null },
): Promise<string> {
  const categories = await listCategories(transaction, storyId);
  const startDate =
    content.photos.map(getPhotoDate).find(Boolean) ??
    getLocalDate(share.sharedAt);
  const input = createMomentInput({
    ...content,
    id: createUuid(),
    storyId,
    title: share.title ?? getDefaultTitle(startDate),
    startDate,
    precision: 'day',
    categoryId:
      categories.find(({ id }) => id === share.categoryId)?.id ?? null,
  });
  await writeMoment(transaction, input);
  return input.id;
}

/** The story that was open at the time of the share or, if it is deleted, the one open now. */
async function findTargetStory(
  connection: Connection,
  share: QueuedShare,
): Promise<Story | null> {
  return (
    (await findStory(connection, share.storyId)) ?? findActiveStory(connection)
  );
}

async function pruneFileCounts(
  transaction: Transaction,
  shares: QueuedShare[],
): Promise<Record<string, number>> {
  const counts = pick(
    await readSetting(transaction, IMPORTED_FILE_COUNTS),
    shares.map(({ id }) => id),
  );
  await writeSetting(transaction, IMPORTED_FILE_COUNTS, counts);
  return counts;
}
