import { z } from 'zod';
import type { Setting } from '@/db/repositories/settings';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { printOrderSchema, type PrintOrder } from '@/domain/print-order';
import {
  DEFAULT_STORYBOOK_PREFERENCES,
  storybookPreferencesSchema,
  type StorybookOptions,
  type StorybookPreferences,
} from '@/domain/storybook';
import type { BookRequest } from '@/lib/storybook/read-book-content';
import { useStoredSelection } from '../moment-selection/use-selection';
import { useActiveStory } from '../stories/use-active-story';
import { useEditableSetting } from '../use-editable-setting';
import { useSetSetting, useSetting } from '../use-setting';

export const STORYBOOK_PREFERENCES: Setting<StorybookPreferences> = {
  key: 'storybookPreferences',
  schema: storybookPreferencesSchema,
  defaultValue: DEFAULT_STORYBOOK_PREFERENCES,
};

export interface StorybookOptionsState {
  request: BookRequest;
  changeOptions: (changes: Partial<StorybookOptions>) => void;
  setSelection: (selection: MomentSelection) => void;
}

/** Remembers every choice except including Private moments. Returns null while loading. */
export function useStorybookOptions(): StorybookOptionsState | null {
  const story = useActiveStory();
  const [selection, setSelection] = useStoredSelection('storybookSelection');
  const [preferences, setPreferences] = useEditableSetting(
    STORYBOOK_PREFERENCES,
  );
  const [openerPhotoIds, setOpenerPhotoIds] = useEditableSetting({
    key: `storybookOpenerPhotoIds:${story.id}`,
    schema: z.record(z.string(), z.string()),
    defaultValue: {},
  });
  if (!selection || !preferences || !openerPhotoIds) return null;

  return {
    request: { story, selection, options: { ...preferences, openerPhotoIds } },
    changeOptions: ({ openerPhotoIds: changedIds, ...changes }) => {
      if (changedIds) setOpenerPhotoIds(changedIds);
      setPreferences({ ...preferences, ...changes });
    },
    setSelection,
  };
}

/** The open story's interior files that were last shared or saved. Undefined while loading. */
export function usePrintOrder(): [
  PrintOrder | null | undefined,
  (order: PrintOrder) => void,
] {
  const setting: Setting<PrintOrder | null> = {
    key: `printOrder:${useActiveStory().id}`,
    schema: printOrderSchema.nullable(),
    defaultValue: null,
  };
  return [useSetting(setting), useSetSetting(setting)];
}
