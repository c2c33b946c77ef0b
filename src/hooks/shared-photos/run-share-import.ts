import { uniq } from 'es-toolkit';
import { describeDuplicates } from '@/domain/photo-import/describe-omissions';
import { formatCount, joinWithAnd } from '@/domain/text';
import type { AppServices } from '@/lib/app-services';
import type { ShareImportResult } from '@/lib/shared-photos/import-share';
import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import { showNotice } from '@/stores/notices';
import { requestPremium } from '@/stores/premium-store';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useShareQueueStore } from './use-share-queue-store';

/** Imports the share queue and says what happened. An unlock runs it again. */
export async function runShareImport(services: AppServices): Promise<void> {
  const result = await importShareQueue(services);
  const { addedMoments, sharesToReview, waitingPhotoCount } = result;
  const message = describeResult(result);
  if (message) showNotice(message);
  if (addedMoments[0]) setMomentToReveal(addedMoments[0].id);

  // The same waiting photos offer Premium once for each launch.
  const previousCount = useShareQueueStore.getState().waitingPhotoCount;
  useShareQueueStore.setState({ sharesToReview, waitingPhotoCount });
  if (waitingPhotoCount > previousCount) await requestPremium('moments');
}

function describeResult(result: ShareImportResult): string {
  const { addedMoments, skippedFileCount } = result;
  const storyNames = uniq(addedMoments.map(moment => `“${moment.storyName}”`));
  return [
    addedMoments.length > 0 &&
      `Added ${formatCount(addedMoments.length, 'moment')} to ${joinWithAnd(storyNames)}.`,
    ...describeDuplicates(result),
    skippedFileCount > 0 &&
      `${formatCount(skippedFileCount, 'shared file')} couldn’t be opened as a picture.`,
  ]
    .filter(Boolean)
    .join(' ');
}
