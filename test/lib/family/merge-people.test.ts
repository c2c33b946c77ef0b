import { pick, range, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { buildFamilyGraph } from '@/domain/family/graph';
import { findMergeError } from '@/domain/family/merge';
import { listNodeLinks } from '@/domain/family/links';
import { findPlacementError } from '@/domain/family/placement-choices';
import { mergePeople, undoMerge } from '@/lib/family/merge-people';
import { linkRelative } from '@/lib/family/relatives';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoments,
  type TestStory,
} from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
  readKinship,
  readPortraitIds,
  readTestFamily,
} from '../../support/family-factories';

const PERSON_COUNT = 6;
const PROPERTY_OPTIONS = { seed: 18, numRuns: 30 };
const PROPERTY_TIMEOUT_MS = 120_000;
const personIndex = fc.nat(PERSON_COUNT - 1);

/** The first two people are the ones to merge. */
const storyDescription = fc.record({
  links: fc.array(
    fc.tuple(
      personIndex,
      personIndex,
      fc.constantFrom(
        ['parent', null],
        ['parent', 'adoptive'],
        ['partner', null],
        ['partner', 'married'],
      ),
    ),
    { minLength: 3, maxLength: 9 },
  ),
  tags: fc.array(fc.uniqueArray(personIndex), { minLength: 1, maxLength: 4 }),
  portraitIndexes: fc.subarray([0, 1]),
  chosenIndex: fc.nat(1),
});

async function createDescribedStory({
  links,
  tags,
  portraitIndexes,
  chosenIndex,
}) {
  const story = await createTestStory();
  const ids: string[] = [];
  for (const index of range(PERSON_COUNT)) {
    const portrait = portraitIndexes.includes(index)
      ? await importTestPhoto(story)
      : null;
    ids.push(
      (await addTestPerson(story, `P${index}`, undefined, { portrait })).id,
    );
  }
  for (const [fromIndex, toIndex, [kind, qualifier]] of links) {
    const placement = { kind, qualifier, anchorId: ids[toIndex] };
    if (
      findPlacementError(await readTestFamily(story), placement, ids[fromIndex])
    )
      continue;
    await linkRelative(
      story,
      { id: ids[fromIndex], storyId: story.storyId },
      placement,
    );
  }
  for (const indexes of tags)
    await addMoment(story, { personIds: indexes.map(index => ids[index]) });
  const pair: [string, string] = [ids[0], ids[1]];
  fc.pre(findMergeError(await readTestFamily(story), pair) === null);
  return {
    story,
    pair,
    choices: { name: ids[chosenIndex], portrait: ids[chosenIndex] },
  };
}

/** Reads what the user sees, with `mapId` applied to each person's id. */
async function readVisibleState(story: TestStory, mapId = (id: string) => id) {
  const { people, relations } = await readTestFamily(story);
  const { nodes, nodesById } = buildFamilyGraph(people, relations);
  const links = nodes
    .flatMap(listNodeLinks)
    .flatMap(({ kind, fromPersonId, toPersonId, qualifier }) => {
      const key = `${mapId(fromPersonId)} ${kind} ${mapId(toPersonId)}`;
      if (mapId(fromPersonId) === mapId(toPersonId)) return [];
      return qualifier ? [key, `${key} ${qualifier}`] : [key];
    });
  const tags = (await readMoments(story)).flatMap(({ id, personIds }) =>
    personIds
      .filter(personId => nodesById.has(personId))
      .map(personId => `${id} ${mapId(personId)}`),
  );
  return { links: uniq(links).sort(), tags: uniq(tags).sort() };
}

async function readPeople(story: TestStory) {
  const { people } = await readTestFamily(story);
  return Promise.all(
    sortBy(people, ['id']).map(async person => ({
      ...pick(person, ['id', 'name']),
      portraitIds: await readPortraitIds(story, person.id),
    })),
  );
}

describe('mergePeople', () => {
  it(
    'loses no tag, link or photo',
    () =>
      fc.assert(
        fc.asyncProperty(storyDescription, async description => {
          const { story, pair, choices } =
            await createDescribedStory(description);
          const mapId = (id: string) => (pair.includes(id) ? 'merged' : id);
          const expected = await readVisibleState(story, mapId);
          const photoIds = await Promise.all(
            pair.map(id => readPortraitIds(story, id)),
          );
          const [shownId] = [
            ...photoIds[description.chosenIndex],
            ...photoIds.flat(),
          ];

          const { person, duplicateId } = await mergePeople(
            story,
            story.storyId,
            pair,
            choices,
          );

          expect(await readVisibleState(story, mapId)).toEqual(expected);
          expect((await readPortraitIds(story, person.id))[0]).toBe(shownId);
          // The portrait that was not chosen is in Recently deleted, with the duplicate.
          expect(await readPortraitIds(story, duplicateId)).toEqual(
            photoIds.flat().filter(id => id !== shownId),
          );
        }),
        PROPERTY_OPTIONS,
      ),
    PROPERTY_TIMEOUT_MS,
  );

  it(
    'followed by undoMerge is the identity',
    () =>
      fc.assert(
        fc.asyncProperty(storyDescription, async description => {
          const { story, pair, choices } =
            await createDescribedStory(description);
          const readState = async () => [
            await readVisibleState(story),
            await readPeople(story),
          ];
          const expected = await readState();

          await undoMerge(
            story,
            await mergePeople(story, story.storyId, pair, choices),
          );

          expect(await readState()).toEqual(expected);
        }),
        PROPERTY_OPTIONS,
      ),
    PROPERTY_TIMEOUT_MS,
  );

  it('keeps the chosen values, fills the empty ones and joins the notes', async () => {
    const story = await createTestStory();
    const mum = await addTestPerson(story, 'Mum', undefined, {
      note: 'Sang.',
      birth: buildDate('1929'),
    });
    story.clock.advanceDays(1);
    const edith = await addTestPerson(story, 'Edith', undefined, {
      note: 'Baked.',
      birth: buildDate('1930'),
      birthPlace: 'Whitby',
    });

    await mergePeople(story, story.storyId, [mum.id, edith.id], {
      name: edith.id,
      birth: mum.id,
    });

    expect((await readTestFamily(story)).people).toMatchObject([
      {
        name: 'Edith',
        birth: mum.birth,
        birthPlace: 'Whitby',
        note: 'Sang.\n\nBaked.',
      },
    ]);
  });

  it('makes the remaining person self when the duplicate was', async () => {
    const story = await createTestStory();
    const maggie = await addTestPerson(story, 'Maggie');
    story.clock.advanceDays(1);
    const self = await addTestSelf(story);
    await addTestPerson(story, 'Mum', { kind: 'parent', anchorId: self.id });

    await mergePeople(story, story.storyId, [self.id, maggie.id], {});

    expect(await readKinship(story, 'Mum')).toBe('parent');
  });

  it('refuses two people who would have three parents, and names them', async () => {
    const story = await createTestStory();
    const first = await addTestPerson(story, 'Edith');
    const second = await addTestPerson(story, 'Edie');
    await addTestPerson(story, 'Henry', { kind: 'parent', anchorId: first.id });
    await addTestPerson(story, 'Rose', { kind: 'parent', anchorId: first.id });
    await addTestPerson(story, 'Rosie', {
      kind: 'parent',
      anchorId: second.id,
    });

    await expect(
      mergePeople(story, story.storyId, [first.id, second.id], {}),
    ).rejects.toMatchObject({
      userMessage: expect.stringMatching(/3 parents: .*Rosie/),
    });
  });
});
