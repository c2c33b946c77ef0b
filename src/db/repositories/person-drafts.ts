import {
  personDraftSchema,
  type PersonDraft,
} from '@/domain/family/person-form';
import type { Setting } from './settings';

/** Triggers delete the setting when a story or person whose id is in its key is purged. */
export function getPersonDraftSetting(
  storyId: string,
  editorKey: string,
): Setting<PersonDraft> {
  return {
    key: `personDraft:${storyId}:${editorKey}`,
    schema: personDraftSchema,
    defaultValue: {},
  };
}
