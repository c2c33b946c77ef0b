import { strFromU8, unzipSync } from 'fflate';
import { updateRecords } from '@/db/records';
import { addMoment } from '../../support/factories';
import { addTestPerson, addTestSelf } from '../../support/family-factories';
import { addNarration } from '../../support/narrations';
import { createPremiumStory, sendMoments } from '../../support/relatives';

async function createFamilyStory() {
  const story = await createPremiumStory();
  const self = await addTestSelf(story);
  const mother = await addTestPerson(story, 'Edith', {
    kind: 'parent',
    anchorId: self.id,
  });
  await addTestPerson(story, 'Walter', { kind: 'parent', anchorId: mother.id });
  const moment = await addMoment(story, {
    title: 'Whitby',
    personIds: [mother.id],
  });
  return { ...story, momentId: moment.id };
}

function readEntry(bytes: Uint8Array, name: string) {
  return strFromU8(unzipSync(bytes)[name]);
}

it('holds only the people in the moments, even when the whole story is sent', async () => {
  const bytes = await sendMoments(await createFamilyStory(), 'Peter');

  const { people } = JSON.parse(readEntry(bytes, 'backup.json'));

  expect(people.map(({ name }) => name)).toEqual(['Edith']);
});

it('holds none of the sender’s dedication, subtitle or questions', async () => {
  const story = await createFamilyStory();
  await story.database.write(transaction =>
    updateRecords(transaction, 'story', [story.storyId], {
      dedication: 'Marker',
      subtitle: 'Marker',
      ownQuestions: ['Marker'],
    }),
  );

  const bytes = await sendMoments(story, 'Peter');

  expect(
    readEntry(bytes, 'backup.json') + readEntry(bytes, 'index.html'),
  ).not.toContain('Marker');
});

it('names the sender on its page for a browser', async () => {
  const story = await createFamilyStory();
  await addNarration(story, story.momentId);

  const page = readEntry(await sendMoments(story, 'Peter'), 'index.html');

  expect(page).toMatch(/Moments from Peter[^]*Told by Peter/);
});

it('holds no note or label of a person', async () => {
  const story = await createPremiumStory();
  const { id } = await addTestPerson(story, 'Edith', undefined, {
    note: 'Marker',
    listLabel: 'Marker',
  });
  await addMoment(story, { personIds: [id] });

  const bytes = await sendMoments(story, 'Peter');

  expect(
    readEntry(bytes, 'backup.json') + readEntry(bytes, 'index.html'),
  ).not.toContain('Marker');
});

it('says on its page how to add it to a story', async () => {
  const bytes = await sendMoments(await createFamilyStory(), 'Peter');

  expect(readEntry(bytes, 'index.html')).toContain('Have Heartwood?');
});

it('escapes markup in the sender’s name', async () => {
  const bytes = await sendMoments(await createFamilyStory(), '../<b>Peter');

  expect(readEntry(bytes, 'index.html')).not.toContain('<b>Peter');
});
