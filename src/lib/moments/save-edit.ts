import { isEmptyObject, pick } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { restoreRecords, updateRecords } from '@/db/records';
import { deleteDraft } from '@/db/repositories/drafts';
import { findMoment } from '@/db/repositories/moments';
import { mergeFlags } from '@/domain/enable-wins-flag';
import { createPersonInput } from '@/domain/family/person-input';
import { assertWithinLimit } from '@/domain/limits';
import { isLongText, type Moment } from '@/domain/moment';
import {
  applyPeopleChange,
  applyPhotosChange,
  getMomentChanges,
  type MomentChanges,
  type MomentEdit,
} from '@/domain/moment-changes';
import { validMomentFormSchema } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import type { AppServices } from '../app-services';
import { writePerson } from '../family/save-person';
import { insertLongTextNarration } from '../narrations/edit-narration';
import { recordReplacedCaption } from '../photos/save-photo-edit';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { readIsPremium } from '../premium/entitlement';
import { markPromptAnswered } from '../prompts/prompts';
import { recordReplacedWordings } from '../sync/replaced-wordings';
import { writeMoment } from './save-moment';

/**
 * Writes only what `edit` changed, so that a change made elsewhere in the meantime
 * survives. The draft goes in the same transaction, so a failure keeps it.
 */
export function saveEdit(
  { database }: Pick<AppServices, 'database'>,
  edit: MomentEdit,
): Promise<void> {
  const { id, storyId, prompt } = edit.form;
  return database.write(async transaction => {
    const input = validMomentFormSchema.parse(edit.form);
    const changes = getMomentChanges({
      ...edit,
      form: { ...edit.form, text: input.text },
    });
    assertWithinLimit('photos', await readIsPremium(transaction), {
      currentCount: edit.savedForm.photos.length,
      newCount: edit.form.photos.length,
    });
    for (const person of changes.people?.newPeople ?? []) {
      await writePerson(transaction, createPersonInput({ ...person, storyId }));
    }
    for (const { id: photoId, caption: base } of edit.savedForm.photos) {
      const caption = changes.photos?.editsById[photoId]?.caption;
      if (caption === undefined) continue;
      await recordReplacedCaption(transaction, photoId, { base, caption });
    }
    await writeChanges(transaction, input, changes);
    if (isLongText(edit.form.text))
      await insertLongTextNarration(transaction, edit.form);
    await deleteDraft(transaction, id);
    if (prompt) await markPromptAnswered(transaction, storyId, prompt.id);
  });
}

async function writeChanges(
  transaction: Transaction,
  input: MomentInput,
  changes: MomentChanges,
): Promise<void> {
  // Another device may have deleted the moment while it was being edited.
  await restoreRecords(transaction, 'moment', [input.id]);
  const stored = await findMoment(transaction, input.id);
  if (!stored) {
    // The moment is new, or it was purged together with its saved photos' files.
    const photos = changes.photos?.added ?? [];
    return writeMoment(transaction, { ...input, photos });
  }

  const fields = getChangedFields(stored, input, changes);
  if (!isEmptyObject(fields)) {
    await recordReplacedWordings(transaction, 'moment', {
      id: input.id,
      base: { title: changes.title?.base, text: changes.text?.base },
      changes: fields,
    });
    await updateRecords(transaction, 'moment', [input.id], fields);
  }
  if (changes.photos) {
    const photos = applyPhotosChange(stored.photos, changes.photos);
    await setOwnerPhotos(transaction, stored, photos);
  }
}

function getChangedFields(
  stored: Moment,
  input: MomentInput,
  { title, text, dates, place, categoryId, privateFlag, people }: MomentChanges,
): Partial<Moment> {
  return {
    ...(title && { title: input.title }),
    ...(text && { text: input.text }),
    ...(dates &&
      pick(input, [
        'startDate',
        'endDate',
        'precision',
        'isApproximate',
        'isSeasonal',
      ])),
    ...(place && { place: input.place }),
    ...(categoryId !== undefined && { categoryId }),
    ...(privateFlag && {
      privateFlag: mergeFlags(stored.privateFlag, privateFlag),
    }),
    ...(people && { personIds: applyPeopleChange(stored.personIds, people) }),
  };
}
