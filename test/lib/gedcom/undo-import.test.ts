import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { undoLastImport } from '@/lib/gedcom/undo-import';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import {
  addMoment,
  createTestStory,
  readMoments,
} from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  readTestFamily,
} from '../../support/family-factories';
import {
  buildSister,
  SMALL_FAMILY,
  SMALL_FAMILY_NAMES,
} from '../../support/gedcom';
import {
  answerQuestions,
  createImportedStory,
  importTestFile,
  listNames,
} from '../../support/gedcom-import';
import { addNarration, readNarrations } from '../../support/narrations';

describe('undoLastImport', () => {
  it('sends a person who was tagged since to Recently deleted', async () => {
    const { story, findId } = await createImportedStory();
    await addMoment(story, { personIds: [findId('Edith Cole')] });

    await undoLastImport(story, story.storyId);

    const deleted = await story.database.read(connection =>
      listDeletedFamily(connection, story.storyId),
    );
    expect(listNames(deleted)).toEqual(['Edith Cole']);
  });

  it('does not purge a moment that was given a narration since', async () => {
    const story = await createTestStory();
    await importTestFile(story, SMALL_FAMILY, { includesMoments: true });
    const [{ id }] = await readMoments(story);
    const narration = await addNarration(story, id);

    await undoLastImport(story, story.storyId);

    await restoreItem(story, { kind: 'moment', id });
    expect(await readNarrations(story, id)).toMatchObject([
      { id: narration.id },
    ]);
  });

  it('removes a link that it added between two typed people', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Zoë Hale' });
    await addTestPerson(story, 'Edith Cole');
    const answers = await answerQuestions(story, SMALL_FAMILY, true);
    await importTestFile(story, SMALL_FAMILY, { answers });

    await undoLastImport(story, story.storyId);

    expect((await readTestFamily(story)).relations).toEqual([]);
  });

  it('lets the file be imported again in full', async () => {
    const { story } = await createImportedStory();

    await undoLastImport(story, story.storyId);

    expect(listNames(await importTestFile(story, SMALL_FAMILY))).toEqual(
      SMALL_FAMILY_NAMES,
    );
  });

  it('undoes only the last import, however often it is called', async () => {
    const { story, family } = await createImportedStory();
    await importTestFile(story, buildSister('Mary'));

    await undoLastImport(story, story.storyId);
    await undoLastImport(story, story.storyId);

    expect(await readTestFamily(story)).toEqual(family);
  });
});
