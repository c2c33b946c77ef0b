import { getPersonDraftSetting } from '@/db/repositories/person-drafts';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { deletePerson } from '@/lib/family/delete-person';
import {
  deleteDiscardedFiles,
  listAttachmentFiles,
} from '@/lib/photos/discarded-files';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { deleteStory } from '@/lib/stories/manage-stories';
import { createTestStory, importTestPhoto } from '../support/factories';
import { addTestPerson } from '../support/family-factories';

const DRAFT = { note: 'She kept bees.' };

async function createDraft() {
  const story = await createTestStory();
  const person = await addTestPerson(story, 'Edith');
  const setting = getPersonDraftSetting(story.storyId, person.id);
  await story.database.write(transaction =>
    writeSetting(transaction, setting, DRAFT),
  );
  const readDraft = () =>
    story.database.read(connection => readSetting(connection, setting));
  return { story, person, readDraft };
}

it('purges a draft with its person', async () => {
  const { story, person, readDraft } = await createDraft();
  await deletePerson(story, person.id);

  await purgeDeletedRecords(story, 'person', [person.id]);

  expect(await readDraft()).toEqual({});
});

it('purges a draft with its story', async () => {
  const { story, readDraft } = await createDraft();
  await deleteStory(story, story.storyId);

  await purgeDeletedRecords(story, 'story', [story.storyId]);

  expect(await readDraft()).toEqual({});
});

it('keeps a draft when another person is purged', async () => {
  const { story, readDraft } = await createDraft();
  const other = await addTestPerson(story, 'Arthur');
  await deletePerson(story, other.id);

  await purgeDeletedRecords(story, 'person', [other.id]);

  expect(await readDraft()).toEqual(DRAFT);
});

it('retains the files of a draft’s portrait after the import times out', async () => {
  const story = await createTestStory();
  const portrait = await importTestPhoto(story);
  const setting = getPersonDraftSetting(story.storyId, 'unconnected');
  await story.database.write(transaction =>
    writeSetting(transaction, setting, { portrait }),
  );
  story.clock.advanceDays(2);

  await deleteDiscardedFiles(story);

  expect(await listAttachmentFiles(story.fileSystem)).toHaveLength(2);
});
