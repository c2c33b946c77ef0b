import { noop } from 'es-toolkit';
import { listCategories } from '@/db/repositories/categories';
import { findStory } from '@/db/repositories/stories';
import {
  ALL_MOMENTS,
  NO_MOMENTS,
  toggleMoment,
} from '@/domain/moment-selection/id-scope';
import { WHOLE_STORY } from '@/domain/moment-selection/scope';
import {
  createSelection,
  replaceScope,
  storedSelectionSchema,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import { setPhotoExcluded } from '@/lib/moments/edit-moment';
import {
  listShareableMoments,
  readShareableStory,
  summarizeShareableMoments,
} from '@/lib/shareable-story';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';
import { addTestPerson, addTestSelf } from '../../support/family-factories';

const TASK = { signal: new AbortController().signal, onProgress: noop };

async function listTitles(
  { database, storyId }: TestStory,
  overrides: Partial<MomentSelection>,
) {
  const moments = await database.read(connection =>
    listShareableMoments(connection, createSelection(storyId, overrides), TASK),
  );
  return moments.map(({ title }) => title);
}

function readSelectedStory({ database, storyId }: TestStory, momentId: string) {
  const selection = createSelection(storyId, {
    scope: toggleMoment(NO_MOMENTS, momentId),
  });
  return database.read(async connection =>
    readShareableStory(
      connection,
      await findStory(connection, storyId),
      selection,
      TASK,
    ),
  );
}

it('a person scope selects the moments in which they are tagged', async () => {
  const story = await createTestStory();
  const { id: personId } = await addTestPerson(story, 'Joyce');
  await addMoment(story, { title: 'Tagged', personIds: [personId] });
  await addMoment(story, { title: 'Untagged' });

  expect(
    await listTitles(story, { scope: { kind: 'person', personId } }),
  ).toEqual(['Tagged']);
});

it('a person who is only in Private moments does not name the scope', async () => {
  const story = await createTestStory();
  const { id: personId } = await addTestPerson(story, 'Joyce');
  await addMoment(story, { personIds: [personId], isPrivate: true });
  const selection = createSelection(story.storyId, {
    scope: { kind: 'person', personId },
  });

  const summary = await story.database.read(connection =>
    summarizeShareableMoments(connection, selection),
  );

  expect(summary.scopeName).toBeUndefined();
});

it.each([
  [false, ['Included photo', 'Excluded photo']],
  [true, ['Included photo']],
])(
  'requiresPhoto with isForPresent %s selects %j',
  async (isForPresent, expectedTitles) => {
    const story = await createTestStory();
    const excludedPhoto = await importTestPhoto(story);
    await addMoment(story, { title: 'No photo' });
    await addMoment(story, {
      title: 'Included photo',
      startDate: '1960-01-01',
      photos: [await importTestPhoto(story)],
    });
    await addMoment(story, {
      title: 'Excluded photo',
      startDate: '1961-01-01',
      photos: [excludedPhoto],
    });
    await setPhotoExcluded(story, excludedPhoto.id, true);

    expect(
      await listTitles(story, { requiresPhoto: true, isForPresent }),
    ).toEqual(expectedTitles);
  },
);

it.each([
  [NO_MOMENTS, ['Toggled']],
  [ALL_MOMENTS, ['Other']],
])(
  'toggling a moment in %j selects %j',
  async (initialScope, expectedTitles) => {
    const story = await createTestStory();
    const { id } = await addMoment(story, { title: 'Toggled' });
    await addMoment(story, { title: 'Other' });

    expect(
      await listTitles(story, { scope: toggleMoment(initialScope, id) }),
    ).toEqual(expectedTitles);
  },
);

it('a Private moment that is selected by id still needs includesPrivate', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story, { isPrivate: true });

  expect(
    await listTitles(story, { scope: toggleMoment(NO_MOMENTS, id) }),
  ).toEqual([]);
});

it('readShareableStory holds the storyteller and only the people of the selected moments', async () => {
  const story = await createTestStory();
  const self = await addTestSelf(story);
  const joyce = await addTestPerson(story, 'Joyce');
  const edith = await addTestPerson(story, 'Edith', {
    kind: 'parent',
    anchorId: self.id,
  });
  await addMoment(story, { personIds: [edith.id] });
  const { id } = await addMoment(story, { personIds: [joyce.id] });

  const { people, relations } = await readSelectedStory(story, id);

  expect({ ids: new Set(people.map(person => person.id)), relations }).toEqual({
    ids: new Set([self.id, joyce.id]),
    relations: [],
  });
});

it('readShareableStory holds only the categories of the selected moments', async () => {
  const story = await createTestStory();
  const [first, second] = await story.database.read(connection =>
    listCategories(connection, story.storyId),
  );
  await addMoment(story, { categoryId: first.id });
  const { id } = await addMoment(story, { categoryId: second.id });

  expect((await readSelectedStory(story, id)).categories).toEqual([second]);
});

it('storedSelectionSchema reads the bare scope of the first release', () => {
  const scope = { kind: 'decade', decade: 1970 };

  expect(storedSelectionSchema.parse(scope)).toEqual({
    scope,
    requiresPhoto: false,
  });
});

it.each([
  [toggleMoment(NO_MOMENTS, 'private-moment'), false],
  [{ kind: 'decade', decade: 1970 }, true],
] as const)(
  'replaceScope from %j leaves includesPrivate %s',
  (scope, expected) => {
    const selection = createSelection('story', {
      scope,
      includesPrivate: true,
    });

    expect(replaceScope(selection, WHOLE_STORY).includesPrivate).toBe(expected);
  },
);
