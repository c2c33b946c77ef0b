import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { Moment } from '@/domain/moment';
import {
  deselectMoments,
  isInIdScope,
  normalizeIdScope,
  toggleMoment,
} from '@/domain/moment-selection/id-scope';
import type { IdScope } from '@/domain/moment-selection/scope';
import {
  createSelection,
  replaceScope,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import { isShareable } from '@/domain/shareable-story';
import { confirmAction } from '@/stores/confirmation-store';
import type { ChecklistData } from './use-checklist';

const PRIVATE_QUESTION = {
  title: 'Include this Private moment?',
  message:
    'Anyone you show or send this to will see it. It’s left out again next time.',
  confirmLabel: 'Include it this time',
  cancelLabel: 'Leave it out',
};

interface ChecklistSelection {
  selection: MomentSelection;
  hasChanges: boolean;
  isSelected: (moment: Moment) => boolean;
  toggle: (moment: Moment) => Promise<void>;
  /** Also withdraws the Private moments that were selected one by one. */
  resetScope: (scope: IdScope) => void;
}

export function useChecklistSelection(
  initialSelection: MomentSelection,
  { initialScope, privateIds }: ChecklistData,
): ChecklistSelection {
  const { storyId, includesPrivate } = initialSelection;
  const initialState = { scope: initialScope, includesPrivate };
  const [state, setState] = useState(initialState);
  const selection = createSelection(storyId, {
    ...state,
    scope: normalizeIdScope(state.scope),
  });

  async function toggle(moment: Moment): Promise<void> {
    if (isShareable(moment, selection)) {
      setState(current => ({
        ...current,
        scope: toggleMoment(current.scope, moment.id),
      }));
    } else if (await confirmAction(PRIVATE_QUESTION)) {
      // includesPrivate would otherwise reveal every Private moment in the scope.
      const scope = deselectMoments(state.scope, privateIds);
      setState({
        scope: toggleMoment(scope, moment.id),
        includesPrivate: true,
      });
    }
  }

  return {
    selection,
    hasChanges: !isEqual(state, initialState),
    isSelected: moment =>
      isShareable(moment, selection) && isInIdScope(state.scope, moment.id),
    toggle,
    resetScope: scope =>
      setState({
        scope,
        includesPrivate: replaceScope(initialSelection, scope).includesPrivate,
      }),
  };
}
