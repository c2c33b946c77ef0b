import { Mutex } from 'async-mutex';
import type { Connection } from '@/db/database';
import { findActiveStory, findStory } from '@/db/repositories/stories';
import type { Story } from '@/domain/story';
import { pruneImportProgress } from './import-progress';
import {
  importShare,
  type ImportServices,
  type ShareImportResult,
} from './import-share';
import { listQueuedShares, type QueuedShare } from './share-queue';

const importMutex = new Mutex();

/** Turns queued shares into moments. After any failure, the next call resumes. */
export function importShareQueue(
  services: ImportServices,
): Promise<ShareImportResult> {
  return importMutex.runExclusive(async () => {
    const result = {
      addedMoments: [],
      sharesToReview: [],
      waitingPhotoCount: 0,
      skippedFileCount: 0,
      storedCount: 0,
      repeatedCount: 0,
    };
    const shares = await listQueuedShares(services);
    if (shares.length === 0) return result;
    const shareIds = shares.map(({ id }) => id);
    const progress = await services.database.write(transaction =>
      pruneImportProgress(transaction, shareIds),
    );
    for (const share of shares) {
      const story = await services.database.read(connection =>
        findTargetStory(connection, share),
      );
      if (!story) continue;
      await importShare({ services, share, story, result }, progress[share.id]);
    }
    return result;
  });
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
