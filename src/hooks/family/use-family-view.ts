import { useState } from 'react';
import type { TreeScope } from '@/domain/family/tree-scene';
import type { TabParams } from '@/navigation/routes';

interface ViewState {
  /** The route params that this state has already taken in. */
  params: TabParams['Family'];
  isList: boolean;
  /** Null until the user chooses, while the tree's size decides. */
  scope: TreeScope | null;
  /** Null for self. */
  focusId: string | null;
  /** Stays set after closing, so the sheet keeps its content while it closes. */
  sheetPersonId: string | null;
  isSheetOpen: boolean;
}

export interface FamilyView extends Omit<ViewState, 'params'> {
  toggleList: () => void;
  setScope: (scope: TreeScope) => void;
  /** Shows the tree around a person, or around self for null. */
  focusPerson: (personId: string | null) => void;
  openSheet: (personId: string) => void;
  closeSheet: () => void;
}

const INITIAL_STATE: ViewState = {
  params: undefined,
  isList: false,
  scope: null,
  focusId: null,
  sheetPersonId: null,
  isSheetOpen: false,
};

/** What the Family tab shows. Each navigation to it with `params` updates that once. */
export function useFamilyView(params: TabParams['Family']): FamilyView {
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes: Partial<ViewState>): void =>
    setState(current => ({ ...current, ...changes }));

  if (params && params !== state.params) {
    const { personId, isSheetOpen = true } = params;
    updateState({
      params,
      focusId: personId,
      sheetPersonId: personId,
      isSheetOpen,
    });
  }
  return {
    ...state,
    toggleList: () => updateState({ isList: !state.isList }),
    setScope: scope => updateState({ scope }),
    focusPerson: focusId =>
      updateState({ focusId, isList: false, isSheetOpen: false }),
    openSheet: sheetPersonId =>
      updateState({ sheetPersonId, isSheetOpen: true }),
    closeSheet: () => updateState({ isSheetOpen: false }),
  };
}
