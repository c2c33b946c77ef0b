import { create } from 'zustand';
import type { MomentSelection } from '@/domain/moment-selection/selection';

export interface ChecklistRequest {
  selection: MomentSelection;
  onDone: (selection: MomentSelection) => void;
}

/** The input of the MomentChecklist route, whose params could not hold `onDone`. */
export const useMomentChecklistStore = create<{
  request: ChecklistRequest | null;
}>(() => ({ request: null }));
