import { updateRecords } from '@/db/records';
import { saveNarrationDraft } from '@/lib/narrations/narration-drafts';
import { undoReceive } from '@/lib/relatives/undo-receive';
import { readActiveRecords } from '../../support/backup';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { addNarration } from '../../support/narrations';
import { editFirstPhoto, storeTestImage } from '../../support/photo-images';
import {
  readMomentSummaries,
  receiveBytes,
  sendMoments,
} from '../../support/relatives';

async function createReceiver() {
  const [sender, receiver] = [await createTestStory(), await createTestStory()];
  const person = await addTestPerson(sender, 'Dorothy Hale');
  await addMoment(sender, {
    text: 'It rained.',
    personIds: [person.id],
    photos: [await importTestPhoto(sender)],
  });
  const bytes = await sendMoments(sender, 'Peter');
  const receipt = await receiveBytes(receiver, bytes);
  const { moments, narrations, people } = await readActiveRecords(receiver);
  return {
    ...receiver,
    bytes,
    momentId: moments[0].id,
    narrationId: narrations[0].id,
    personId: people[0].id,
    undo: () => undoReceive(receiver, receiver.storyId, receipt.id),
  };
}

it('keeps a moment that the user added their own words to, without the sender’s', async () => {
  const story = await createReceiver();
  await addNarration(story, story.momentId, { text: 'Mine.' });

  await story.undo();

  expect(await readMomentSummaries(story)).toMatchObject([
    { narrations: ['null: Mine.'], photoCount: 0 },
  ]);
});

it('keeps words that the user edited', async () => {
  const story = await createReceiver();
  await story.database.write(transaction =>
    updateRecords(transaction, 'narration', [story.narrationId], {
      text: 'It poured.',
    }),
  );

  await story.undo();

  expect(await readMomentSummaries(story)).toMatchObject([
    { narrations: ['Peter: It poured.'] },
  ]);
});

it('keeps words of which the user has a draft', async () => {
  const story = await createReceiver();
  const savedForm = { narratorName: 'Peter', text: 'It rained.' };
  await saveNarrationDraft(
    story,
    { momentId: story.momentId, narrationId: story.narrationId },
    { savedForm, form: { ...savedForm, text: 'It poured.' } },
  );

  await story.undo();

  expect(await readMomentSummaries(story)).toMatchObject([
    { narrations: ['Peter: It rained.'] },
  ]);
});

it.each([
  ['a caption', async () => ({ caption: 'On the pier' })],
  ['a back', async story => ({ back: await storeTestImage(story) })],
])('keeps a photo that the user gave %s', async (_, createEdit) => {
  const story = await createReceiver();
  await editFirstPhoto(story, story.momentId, await createEdit(story));

  await story.undo();

  expect(await readMomentSummaries(story)).toMatchObject([{ photoCount: 1 }]);
});

it('keeps a person whom the user tagged elsewhere, and says so', async () => {
  const story = await createReceiver();
  await addMoment(story, { personIds: [story.personId] });

  expect(await story.undo()).toEqual({ hasRetainedRecords: true });
  expect((await readActiveRecords(story)).people).toHaveLength(1);
});

it('still undoes after the same file was received again', async () => {
  const story = await createReceiver();
  await receiveBytes(story, story.bytes);

  await story.undo();

  expect(await readMomentSummaries(story)).toEqual([]);
});

it('lets the file be received again', async () => {
  const story = await createReceiver();
  const expectedSummaries = await readMomentSummaries(story);
  await story.undo();

  await receiveBytes(story, story.bytes);

  expect(await readMomentSummaries(story)).toEqual(expectedSummaries);
});
