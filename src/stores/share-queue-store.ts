import { create } from 'zustand';

/** How many shared photos the free limit held back at the last import. */
export const useShareQueueStore = create<{ waitingPhotoCount: number }>(() => ({
  waitingPhotoCount: 0,
}));
