import { useState } from 'react';
import type { Setting } from '@/db/repositories/settings';
import { moments, people, relations } from '@/db/schema/records';
import type { SharingOptions } from '@/domain/shareable-story';
import {
  DEFAULT_STORYBOOK_PREFERENCES,
  storybookPreferencesSchema,
  type StorybookPreferences,
} from '@/domain/storybook';
import {
  readStorybookSummary,
  type StorybookSummary,
} from '@/lib/storybook/storybook-summary';
import { useDatabaseQuery } from '../use-database-query';
import { useEditableSetting } from '../use-editable-setting';

const STORYBOOK_PREFERENCES: Setting<StorybookPreferences> = {
  key: 'storybookPreferences',
  schema: storybookPreferencesSchema,
  defaultValue: DEFAULT_STORYBOOK_PREFERENCES,
};

export interface StorybookOptionsState {
  options: StorybookPreferences & SharingOptions;
  summary: StorybookSummary;
  changeOptions: (
    changes: Partial<StorybookPreferences & SharingOptions>,
  ) => void;
}

/** Remembers every choice except including Private moments. Returns null while loading. */
export function useStorybookOptions(
  storyId: string,
): StorybookOptionsState | null {
  const [preferences, setPreferences] = useEditableSetting(
    STORYBOOK_PREFERENCES,
  );
  const [includesPrivate, setIncludesPrivate] = useState(false);
  const { data: summary } = useDatabaseQuery({
    key: ['storybookSummary', storyId, includesPrivate],
    tables: [moments, people, relations],
    read: connection =>
      readStorybookSummary(connection, storyId, { includesPrivate }),
    keepsPreviousData: true,
  });
  if (!preferences || !summary) return null;

  const options = { ...preferences, includesPrivate };
  return {
    options,
    summary,
    changeOptions: changes => {
      const { includesPrivate: isTicked, ...nextPreferences } = {
        ...options,
        ...changes,
      };
      setIncludesPrivate(isTicked);
      setPreferences(nextPreferences);
    },
  };
}
