import type { Connection } from '@/db/database';
import { deleteDraft, listDrafts, upsertDraft } from '@/db/repositories/drafts';
import { findMoment } from '@/db/repositories/moments';
import {
  createEmptyMomentForm,
  momentFormSchema,
  toMomentForm,
  type MomentForm,
  type MomentPreset,
} from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import type { AppServices } from '../app-services';
import { markPromptAnswered } from '../prompts/prompts';
import { writeMoment } from './save-moment';

type DraftServices = Pick<AppServices, 'database'>;

export interface EditorState {
  /** What is saved: the moment, or an empty form for a new one. */
  savedForm: MomentForm;
  /** What an earlier visit left unsaved. */
  draftForm: MomentForm | null;
}

export async function readDraftForms(
  connection: Connection,
  storyId: string,
): Promise<MomentForm[]> {
  const drafts = await listDrafts(connection, storyId);
  return drafts.map(({ form }) => momentFormSchema.parse(form));
}

export async function readEditorState(
  connection: Connection,
  storyId: string,
  { momentId, preset }: { momentId: string; preset?: MomentPreset },
): Promise<EditorState> {
  const moment = await findMoment(connection, momentId);
  const draftForms = await readDraftForms(connection, storyId);
  return {
    savedForm: moment
      ? toMomentForm(moment)
      : createEmptyMomentForm(momentId, storyId, preset),
    draftForm: draftForms.find(({ id }) => id === momentId) ?? null,
  };
}

export function saveDraft(
  { database }: DraftServices,
  form: MomentForm,
): Promise<void> {
  return database.write(transaction =>
    upsertDraft(transaction, {
      momentId: form.id,
      storyId: form.storyId,
      form,
      photoIds: form.photos.map(({ id }) => id),
      updatedAt: transaction.clock.getTime(),
    }),
  );
}

export function discardDraft(
  { database }: DraftServices,
  momentId: string,
): Promise<void> {
  return database.write(transaction => deleteDraft(transaction, momentId));
}

/** Saves the moment and drops its draft together, so a failure keeps the draft. */
export function commitDraft(
  { database }: DraftServices,
  input: MomentInput,
  promptId?: string,
): Promise<void> {
  return database.write(async transaction => {
    await writeMoment(transaction, input);
    await deleteDraft(transaction, input.id);
    if (promptId)
      await markPromptAnswered(transaction, input.storyId, promptId);
  });
}
