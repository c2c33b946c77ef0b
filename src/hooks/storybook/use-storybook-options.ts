import { useState } from 'react';
import type { Setting } from '@/db/repositories/settings';
import { moments, people } from '@/db/schema/records';
import {
  storybookPreferencesSchema,
  type StorybookOptions,
  type StorybookPreferences,
} from '@/domain/storybook';
import {
  readStorybookSummary,
  type StorybookSummary,
} from '@/lib/storybook/storybook-summary';
import { useDatabaseQuery } from '../use-database-query';
import { useSetSetting, useSetting } from '../use-setting';

const STORYBOOK_PREFERENCES: Setting<StorybookPreferences> = {
  key: 'storybookPreferences',
  schema: storybookPreferencesSchema,
  defaultValue: {
    coverStyle: 'forestBrass',
    paperSize: 'a4',
    quality: 'print',
  },
};

export interface StorybookOptionsState {
  options: StorybookOptions;
  summary: StorybookSummary;
  changeOptions: (changes: Partial<StorybookOptions>) => void;
}

/** Remembers every choice except including Private moments. Returns null while loading. */
export function useStorybookOptions(
  storyId: string,
): StorybookOptionsState | null {
  const storedPreferences = useSetting(STORYBOOK_PREFERENCES);
  const storePreferences = useSetSetting(STORYBOOK_PREFERENCES);
  const [changedOptions, setChangedOptions] = useState<StorybookOptions>();
  const includesPrivate = changedOptions?.includesPrivate ?? false;
  const { data: summary } = useDatabaseQuery({
    key: ['storybookSummary', storyId, includesPrivate],
    tables: [moments, people],
    read: connection =>
      readStorybookSummary(connection, storyId, { includesPrivate }),
    keepsPreviousData: true,
  });
  if (!storedPreferences || !summary) return null;

  const options = changedOptions ?? { ...storedPreferences, includesPrivate };
  return {
    options,
    summary,
    changeOptions: changes => {
      const nextOptions = { ...options, ...changes };
      setChangedOptions(nextOptions);
      storePreferences(storybookPreferencesSchema.parse(nextOptions));
    },
  };
}
