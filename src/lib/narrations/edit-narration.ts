import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { deleteRecords, restoreRecords, updateRecords } from '@/db/records';
import { findMoment } from '@/db/repositories/moments';
import { deleteNarrationDraft } from '@/db/repositories/narration-drafts';
import { listNarrations } from '@/db/repositories/narrations';
import { UserFacingError } from '@/domain/errors';
import type { Moment } from '@/domain/moment';
import {
  getNarrationChanges,
  narrationFormSchema,
  type NarrationEdit,
} from '@/domain/narration-form';
import type { AppServices } from '../app-services';
import { recordReplacedWordings } from '../sync/replaced-wordings';
import type { NarrationKey } from './narration-drafts';
import { insertNarration } from './save-narration';

type EditServices = Pick<AppServices, 'database'>;

/**
 * Writes only what `edit` changed, so that a transcript or another device's edit that
 * arrived meanwhile survives. The draft goes in the same transaction, so a failure keeps it.
 */
export function saveNarrationEdit(
  { database }: EditServices,
  { momentId, narrationId: id }: NarrationKey,
  edit: NarrationEdit,
): Promise<void> {
  return database.write(async transaction => {
    const form = narrationFormSchema.parse(edit.form);
    // Another device may have deleted either while this one was being edited.
    await restoreRecords(transaction, 'moment', [momentId]);
    await restoreRecords(transaction, 'narration', [id]);
    const narrations = await listNarrations(transaction, [momentId]);
    const stored = narrations.find(narration => narration.id === id);
    if (!stored?.recording && form.text.trim() === '') {
      throw new UserFacingError(
        `narration ${id} would have neither text nor recording`,
        'There are no words to save yet.',
      );
    }

    if (stored) {
      await writeChanges(transaction, id, edit);
    } else {
      await insertNarration(transaction, {
        id,
        storyId: await readStoryId(transaction, momentId),
        ownerId: momentId,
        narratorName: parseNarratorName(form.narratorName),
        text: form.text,
        recording: null,
      });
    }
    await deleteNarrationDraft(transaction, id);
  });
}

/** Stores a text that is too long for `moment` as the storyteller's narration, once. */
export async function insertLongTextNarration(
  transaction: Transaction,
  { id, storyId, text }: Pick<Moment, 'id' | 'storyId' | 'text'>,
): Promise<void> {
  const narrations = await listNarrations(transaction, [id]);
  if (narrations.some(narration => narration.text === text)) return;
  await insertNarration(transaction, {
    id: createUuid(),
    storyId,
    ownerId: id,
    narratorName: null,
    text,
    recording: null,
  });
}

export function renameNarrator(
  { database }: EditServices,
  narrationId: string,
  name: string,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'narration', [narrationId], {
      narratorName: parseNarratorName(name),
    }),
  );
}

export function deleteNarration(
  { database }: EditServices,
  narrationId: string,
): Promise<void> {
  return database.write(transaction =>
    deleteRecords(transaction, 'narration', [narrationId]),
  );
}

async function writeChanges(
  transaction: Transaction,
  id: string,
  edit: NarrationEdit,
): Promise<void> {
  const { narratorName, text } = getNarrationChanges(edit);
  const changes = {
    ...(narratorName !== undefined && {
      narratorName: parseNarratorName(narratorName),
    }),
    ...(text && { text: text.value }),
  };
  await recordReplacedWordings(transaction, 'narration', {
    id,
    base: { text: text?.base },
    changes,
  });
  await updateRecords(transaction, 'narration', [id], changes);
}

async function readStoryId(
  transaction: Transaction,
  momentId: string,
): Promise<string> {
  const moment = await findMoment(transaction, momentId);
  if (moment) return moment.storyId;
  throw new UserFacingError(
    `momentId ${momentId} has no record`,
    'This moment was deleted for good on another phone. Copy your words into a new moment.',
  );
}

function parseNarratorName(name: string): string | null {
  return name.trim() || null;
}
