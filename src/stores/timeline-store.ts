import { create } from 'zustand';

interface TimelineState {
  /** The moment that the timeline scrolls to when it is next shown. */
  momentIdToReveal: string | null;
}

export const useTimelineStore = create<TimelineState>(() => ({
  momentIdToReveal: null,
}));

export function setMomentToReveal(momentIdToReveal: string | null): void {
  useTimelineStore.setState({ momentIdToReveal });
}
