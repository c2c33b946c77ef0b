import { undoLastImport } from '@/lib/gedcom/undo-import';
import { buildDate, readTestFamily } from '../../support/family-factories';
import { SMALL_FAMILY } from '../../support/gedcom';
import {
  createImportedStory,
  createTypedStory,
  importTestFile,
  planTestImport,
} from '../../support/gedcom-import';

describe('the details that a certain match lacks', () => {
  const choices = { includesMissingDetails: true };

  it('are not filled in by default', async () => {
    const story = await createTypedStory('parent', 'Arthur Hale');

    expect(await planTestImport(story, SMALL_FAMILY)).toMatchObject({
      incompletePersonCount: 2,
      gainedDetails: new Map(),
    });
  });

  it('are filled in with includesMissingDetails', async () => {
    const story = await createTypedStory('parent', 'Arthur Hale');

    const { people } = await importTestFile(story, SMALL_FAMILY, choices);

    expect(people.find(({ isSelf }) => isSelf).birth).toEqual(
      buildDate('1956-03-03'),
    );
  });

  it('do not replace a typed date', async () => {
    const birth = buildDate('1926');
    const story = await createTypedStory('parent', 'Arthur Hale', { birth });

    const { people } = await importTestFile(story, SMALL_FAMILY, choices);

    expect(people.find(({ name }) => name === 'Arthur Hale')).toMatchObject({
      birth,
      gender: 'male',
    });
  });

  it('are emptied again by an undo', async () => {
    const story = await createTypedStory('parent', 'Arthur Hale');
    await importTestFile(story, SMALL_FAMILY, choices);

    await undoLastImport(story, story.storyId);

    const { people } = await readTestFamily(story);
    expect(people.map(({ birth }) => birth)).toEqual([null, null]);
  });

  it('are not offered for a second import of the same file', async () => {
    const { story } = await createImportedStory();

    const plan = await planTestImport(story, SMALL_FAMILY);

    expect(plan.incompletePersonCount).toBe(0);
  });
});
