import { compact } from 'es-toolkit';
import { useCallback, useId, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getPersonDraftSetting } from '@/db/repositories/person-drafts';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { getPersonDraft, type PersonDraft } from '@/domain/family/person-draft';
import type { PersonForm } from '@/domain/family/person-form';
import type { StackParams } from '@/navigation/routes';
import { useActiveStory } from '../stories/use-active-story';
import { useAutosave } from '../use-autosave';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

type EditorParams = StackParams['PersonEditor'];

/** Read once for each visit: later writes must not replace what is being typed. */
export function useInitialPersonDraft(
  params: EditorParams,
): PersonDraft | undefined {
  const setting = useDraftSetting(params);
  const visitId = useId();
  return useDatabaseQuery({
    key: [setting.key, visitId],
    tables: [],
    read: connection => readSetting(connection, setting),
  }).data;
}

/** Returns a function that stops the autosave and discards the draft. */
export function usePersonAutosave(
  params: EditorParams,
  form: Pick<UseFormReturn<PersonForm>, 'subscribe'>,
  savedForm: PersonForm,
): () => Promise<void> {
  const { database } = useServices();
  const setting = useDraftSetting(params);
  const storeDraft = useCallback(
    (values: PersonForm) =>
      database.write(transaction =>
        writeSetting(transaction, setting, getPersonDraft(savedForm, values)),
      ),
    [database, savedForm, setting],
  );
  const stopAutosave = useAutosave(form, storeDraft);
  return () => {
    stopAutosave();
    return storeDraft(savedForm);
  };
}

function useDraftSetting(params: EditorParams): Setting<PersonDraft> {
  const { id: storyId } = useActiveStory();
  const editorKey = getEditorKey(params);
  return useMemo(
    () => getPersonDraftSetting(storyId, editorKey),
    [storyId, editorKey],
  );
}

/** A draft returns only in the editor that it was typed in. */
function getEditorKey(params: EditorParams): string {
  if (params.mode === 'edit') return params.personId;
  if (params.mode !== 'relative') return params.mode;
  const { kind = 'relative', anchorId, linkedPersonId } = params;
  return compact([kind, anchorId, linkedPersonId]).join(':');
}
