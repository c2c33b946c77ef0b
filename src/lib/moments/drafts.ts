import { difference, isEmptyObject } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import {
  deleteDraft,
  listDrafts,
  upsertDraft,
  type StoredDraft,
} from '@/db/repositories/drafts';
import { findMoment } from '@/db/repositories/moments';
import { readScanSession } from '@/db/repositories/scan-sessions';
import { parseDraft, type Draft } from '@/domain/formats/parse-draft';
import {
  applyMomentChanges,
  getMomentChanges,
  listNewImageIds,
  type MomentEdit,
} from '@/domain/moment-changes';
import {
  createEmptyMomentForm,
  toMomentForm,
  type MomentForm,
  type MomentPreset,
} from '@/domain/moment-form';
import { EMPTY_HISTORY, getLatestEditTime } from '@/domain/sync/record-version';
import type { AppServices } from '../app-services';

type DraftServices = Pick<AppServices, 'database'>;

/** What the editor opens with. For a new moment, `savedForm` is the empty form. */
export interface EditorState extends MomentEdit {
  isNew: boolean;
  /** Whether `form` includes what an earlier visit left unsaved. */
  hasDraft: boolean;
}

/** Reads each draft as the editor would show it, the most recent first. A scan session offers its own. */
export async function readDraftForms(
  connection: Connection,
  storyId: string,
): Promise<MomentForm[]> {
  const drafts = await listDrafts(connection, storyId);
  if (drafts.length === 0) return [];
  const { prints } = await readScanSession(connection, storyId);
  const momentIds = difference(
    drafts.map(({ momentId }) => momentId),
    prints.flatMap(({ cutout }) => cutout?.momentId ?? []),
  );
  const states = await Promise.all(
    momentIds.map(momentId =>
      readEditorState(connection, storyId, { momentId }),
    ),
  );
  return states.map(({ form }) => form);
}

export async function readEditorState(
  connection: Connection,
  storyId: string,
  { momentId, preset }: { momentId: string; preset?: MomentPreset },
): Promise<EditorState> {
  const moment = await findMoment(connection, momentId);
  const savedForm = moment
    ? toMomentForm(moment)
    : createEmptyMomentForm(momentId, storyId);
  const isNew = moment === null;
  const drafts = await listDrafts(connection, storyId);
  const draft = drafts.find(row => row.momentId === momentId);
  if (draft) return { ...resumeEdit(savedForm, draft), isNew, hasDraft: true };

  const form = isNew
    ? createEmptyMomentForm(momentId, storyId, preset)
    : savedForm;
  return { savedForm, form, isNew, hasDraft: false };
}

function resumeEdit(storedForm: MomentForm, draft: StoredDraft): MomentEdit {
  const { prompt, changes } = parseDraft(draft.form, {
    storedForm,
    isNewerThanDraft:
      getLatestEditTime(draft.momentHistory ?? EMPTY_HISTORY) > draft.updatedAt,
  });
  return applyMomentChanges({ ...storedForm, prompt }, changes);
}

/** Stores what `edit` changed. An edit that changes nothing has no draft. */
export function saveDraft(
  { database }: DraftServices,
  edit: MomentEdit,
): Promise<void> {
  return database.write(transaction => writeDraft(transaction, edit));
}

/** `saveDraft` as one step of a larger transaction. */
export function writeDraft(
  transaction: Transaction,
  edit: MomentEdit,
): Promise<void> {
  const { id, storyId, prompt } = edit.form;
  const changes = getMomentChanges(edit);
  if (isEmptyObject(changes)) return deleteDraft(transaction, id);
  const draft: Draft = { format: 2, prompt, changes };
  return upsertDraft(transaction, {
    momentId: id,
    storyId,
    form: draft,
    photoIds: changes.photos ? listNewImageIds(changes.photos) : [],
    updatedAt: transaction.clock.getTime(),
  });
}

export function discardDraft(
  { database }: DraftServices,
  momentId: string,
): Promise<void> {
  return database.write(transaction => deleteDraft(transaction, momentId));
}
