import { difference, range } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import { findActiveStory } from '@/db/repositories/stories';
import { createMomentInput } from '@/domain/moment-input';
import type { ImportedPhoto } from '@/domain/photo';
import type { DuplicateCounts } from '@/domain/photo-import/describe-omissions';
import { getShareTitle } from '@/domain/share-queue';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import { writeMoment } from '../moments/save-moment';
import { importPhoto } from '../photos/import-photo';
import { isUnusableFileError } from '../photos/photo-errors';
import { readRemainingCapacity } from '../premium/entitlement';
import { markFilesDone } from './import-progress';
import {
  needsReview,
  planShare,
  type PlannedMoment,
  type PlanServices,
  type SharedFile,
  type SharePlan,
} from './plan-share';
import {
  deleteQueuedShare,
  getQueuedPhotoPath,
  writeReview,
  type QueuedShare,
  type QueueServices,
} from './share-queue';

export type ImportServices = QueueServices &
  PlanServices &
  Pick<AppServices, 'imageProcessor'>;

interface QueuedFile extends SharedFile {
  index: number;
}

export interface ShareImportResult extends DuplicateCounts {
  addedMoments: { id: string; storyName: string }[];
  /** They stay in the queue until the user confirms or discards them. */
  sharesToReview: QueuedShare[];
  /** Over the free limit. They stay in the queue. */
  waitingPhotoCount: number;
  /** Files that are not pictures, or are too large. */
  skippedFileCount: number;
}

interface ShareImport {
  services: ImportServices;
  share: QueuedShare;
  story: Story;
  /** Accumulates over all the shares. */
  result: ShareImportResult;
}

/** `doneIndexes` is undefined for a share that has not been planned before. */
export async function importShare(
  shareImport: ShareImport,
  doneIndexes: number[] | undefined,
): Promise<void> {
  const { services, share, story, result } = shareImport;
  if (share.reviewStatus === 'pending') return deferForReview(shareImport);
  const hasCapacity = async (): Promise<boolean> =>
    (await services.database.read(connection =>
      readRemainingCapacity(connection, story.id, 'moments'),
    )) > 0;
  const indexes = difference(range(share.photoCount), doneIndexes ?? []);
  // Avoids hashing a waiting share at each return to the foreground.
  if (doneIndexes && indexes.length > 0 && !(await hasCapacity())) {
    result.waitingPhotoCount += indexes.length;
    return;
  }
  const plan = await planShare(services, {
    storyId: story.id,
    sharedAt: share.sharedAt,
    files: indexes.map(index => ({
      index,
      path: getQueuedPhotoPath(share, index),
      fileName: share.fileNames[index] ?? '',
    })),
  });
  if (share.reviewStatus === null && !doneIndexes && needsReview(plan)) {
    return deferForReview(shareImport);
  }
  await recordOmissions(shareImport, indexes, plan);
  const { moments } = plan;
  for (const [index, moment] of moments.entries()) {
    if (!(await hasCapacity())) {
      result.waitingPhotoCount += listIndexes(moments.slice(index)).length;
      return;
    }
    await importMoment(shareImport, moment);
  }
  await deleteQueuedShare(services.fileSystem, share);
}

/** A share for a story that is not open waits until that story is opened. */
async function deferForReview({
  services,
  share,
  story,
  result,
}: ShareImport): Promise<void> {
  if (share.reviewStatus === null) {
    await writeReview(services.fileSystem, share.directory, {
      status: 'pending',
    });
  }
  const activeStory = await services.database.read(findActiveStory);
  if (activeStory?.id === story.id) result.sharesToReview.push(share);
}

/** Marks the files that no moment takes as done, so that they are reported once. */
async function recordOmissions(
  { services, share, result }: ShareImport,
  indexes: number[],
  plan: SharePlan<QueuedFile>,
): Promise<void> {
  const omittedIndexes = difference(indexes, listIndexes(plan.moments));
  await services.database.write(transaction =>
    markFilesDone(transaction, share.id, omittedIndexes),
  );
  result.skippedFileCount += plan.unusableCount;
  result.storedCount += plan.storedCount;
  result.repeatedCount += plan.repeatedCount;
}

async function importMoment(
  { services, share, story, result }: ShareImport,
  moment: PlannedMoment<QueuedFile>,
): Promise<void> {
  const photos: ImportedPhoto[] = [];
  for (const { path } of moment.files) {
    try {
      photos.push(await importPhoto(services, path));
    } catch (error) {
      if (!isUnusableFileError(error)) throw error;
      result.skippedFileCount++;
    }
  }
  await services.database.write(async transaction => {
    await markFilesDone(transaction, share.id, listIndexes([moment]));
    if (photos.length === 0) return;
    const id = await addMoment(transaction, share, story.id, {
      ...moment,
      photos,
    });
    result.addedMoments.push({ id, storyName: story.name });
  });
}

async function addMoment(
  transaction: Transaction,
  share: QueuedShare,
  storyId: string,
  {
    dates,
    place,
    photos,
  }: PlannedMoment<QueuedFile> & { photos: ImportedPhoto[] },
): Promise<string> {
  const categories = await listCategories(transaction, storyId);
  const input = createMomentInput({
    id: createUuid(),
    storyId,
    title: getShareTitle(share.title, dates),
    ...dates,
    place,
    photos,
    categoryId:
      categories.find(({ id }) => id === share.categoryId)?.id ?? null,
  });
  await writeMoment(transaction, input);
  return input.id;
}

function listIndexes(moments: PlannedMoment<QueuedFile>[]): number[] {
  return moments.flatMap(({ files }) => files.map(({ index }) => index));
}
