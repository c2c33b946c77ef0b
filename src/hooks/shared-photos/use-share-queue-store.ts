import { create } from 'zustand';
import type { ShareImportResult } from '@/lib/shared-photos/import-share';

/** What the last import left in the queue. */
export const useShareQueueStore = create<
  Pick<ShareImportResult, 'sharesToReview' | 'waitingPhotoCount'>
>(() => ({ sharesToReview: [], waitingPhotoCount: 0 }));
