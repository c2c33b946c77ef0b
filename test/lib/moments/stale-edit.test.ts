import { isPrivate } from '@/domain/moment';
import { toMomentForm, validMomentFormSchema } from '@/domain/moment-form';
import { saveMoment } from '@/lib/moments/save-moment';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';

/** Opens a form, applies `changes` behind it as sync would, then saves the form. */
async function saveStaleForm(story, changes) {
  const input = await addMoment(story);
  const form = toMomentForm(await readMoment(story, input.id));
  await saveMoment(story, { ...input, ...changes });
  await saveMoment(story, validMomentFormSchema.parse(form));
  return readMoment(story, input.id);
}

describe('saving a form that was opened before another change', () => {
  it('keeps the moment Private', async () => {
    const moment = await saveStaleForm(await createTestStory(), {
      isPrivate: true,
    });

    expect(isPrivate(moment)).toBe(true);
  });

  it('keeps a photo that was added meanwhile', async () => {
    const story = await createTestStory();
    const photos = [await importTestPhoto(story)];

    const moment = await saveStaleForm(story, { photos });

    expect(moment.photos).toMatchObject(photos);
  });
});
