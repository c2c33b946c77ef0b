import { countBy } from 'es-toolkit';
import { computeGenerations } from '@/domain/family/generations';
import { buildFamilyGraph } from '@/domain/family/graph';
import { getLinkKey } from '@/domain/gedcom/plan/import-keys';
import { listImportWarnings } from '@/domain/gedcom/plan/import-summary';
import { isPrivate } from '@/domain/moment';
import {
  addMoments,
  createTestStory,
  readMoments,
} from '../../support/factories';
import {
  addAncestors,
  addTestPerson,
  addTestSelf,
  readRelativeNames,
} from '../../support/family-factories';
import {
  ADOPTED_SELF,
  buildAncestors,
  buildChildren,
  SMALL_FAMILY,
} from '../../support/gedcom';
import {
  importTestFile,
  listNames,
  mapKinships,
  planTestImport,
  answerQuestions,
} from '../../support/gedcom-import';

const STRANGER = '0 @X@ INDI|1 NAME Stranger';
const CONFIDENTIAL_CHILD =
  '0 @C@ INDI|1 NAME Tess|1 RESN confidential|1 BIRT|2 DATE 1978|0 @F2@ FAM|1 WIFE @I1@|1 CHIL @C@';

async function importIntoNewStory(records, choices = {}) {
  return importTestFile(await createTestStory(), records, choices);
}

describe('who is added', () => {
  // prettier-ignore
  it.each([
    ['ancestors past the great-grandparents', buildAncestors(6), { added: 4, beyondGenerations: 2 }],
    ['strangers', [...SMALL_FAMILY, STRANGER], { added: 3, unconnected: 1 }],
    ['people past the free limit', buildChildren(29), { added: 25, overLimit: 5 }],
    ['a confidential person', [...SMALL_FAMILY, CONFIDENTIAL_CHILD], { added: 3, leftOut: 1 }],
  ])('leaves out %s', async (_name, records, expectedCounts) => {
    const { outcomes } = await planTestImport(await createTestStory(), records);

    expect(countBy([...outcomes.values()], outcome => outcome)).toEqual(expectedCounts);
  });

  it('marks the chosen person as self', async () => {
    const { people } = await importIntoNewStory(SMALL_FAMILY);

    expect(people.filter(({ isSelf }) => isSelf)).toMatchObject([
      { name: 'Zoë Hale' },
    ]);
  });

  it('leaves out an excluded person, and those linked only through them', async () => {
    const family = await importIntoNewStory(buildAncestors(4), {
      people: new Map([['@I3@', false]]),
    });

    expect(listNames(family)).toEqual(['Person1', 'Person2']);
  });

  it('adds an unlinked person who is included', async () => {
    const family = await importIntoNewStory([...SMALL_FAMILY, STRANGER], {
      people: new Map([['@X@', true]]),
    });

    expect(listNames(family)).toContain('Stranger');
  });

  it('joins siblings without parents through a placeholder', async () => {
    const family = await importIntoNewStory([
      '0 @I1@ INDI|1 NAME Zoë|0 @I9@ INDI|1 NAME Peter|0 @F1@ FAM|1 CHIL @I1@|1 CHIL @I9@',
    ]);

    expect(listNames(family)).toEqual(['Peter', 'Unknown parent', 'Zoë']);
  });
});

describe('links', () => {
  const CYCLE = [...buildAncestors(2), '0 @F9@ FAM|1 HUSB @I1@|1 CHIL @I2@'];

  it('leaves out an excluded link', async () => {
    const key = getLinkKey({
      kind: 'partner',
      fromPersonId: '@I2@',
      toPersonId: '@I3@',
    });

    const { relations } = await importIntoNewStory(SMALL_FAMILY, {
      links: new Map([[key, false]]),
    });

    expect(relations.map(({ kind }) => kind)).toEqual(['parent', 'parent']);
  });

  it('leaves out a link that would make someone their own ancestor', async () => {
    expect((await importIntoNewStory(CYCLE)).relations).toHaveLength(1);
  });

  it('names the people of a link that it leaves out', async () => {
    const plan = await planTestImport(await createTestStory(), CYCLE);

    expect(listImportWarnings(plan)).toEqual([
      expect.stringMatching(/^Person1 isn’t linked as a parent of Person2/),
    ]);
  });

  it('leaves out a link that would move the tree’s own people past the seven generations', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Person1' });
    const { id } = await addTestPerson(story, 'Person3');
    await addAncestors(story, id, ['Ann', 'Bea']);
    const answers = await answerQuestions(story, buildAncestors(3), true);

    const { people, relations } = await importTestFile(
      story,
      buildAncestors(3),
      { answers },
    );

    const generations = computeGenerations(
      buildFamilyGraph(people, relations).self,
    );
    expect([...generations.values()]).toEqual([0, -1]);
  });
});

describe('a child with two sets of parents', () => {
  it('gives the storyteller the adoptive family by default', async () => {
    expect(mapKinships(await importIntoNewStory(ADOPTED_SELF))).toMatchObject({
      'Owen Vale': 'adoptive father',
      'Iris Vale': 'adoptive mother',
    });
  });

  it('gives the storyteller the set that they choose', async () => {
    expect(
      mapKinships(
        await importIntoNewStory(ADOPTED_SELF, { parentSetIndex: 0 }),
      ),
    ).toEqual({
      'Carl Reed': 'father',
      'Dora Reed': 'mother',
    });
  });

  it.each([
    ['an adoptive sister', '@I4@', /sister/],
    ['a birth mother', '@I6@', /^daughter/],
  ])(
    'takes the set through which they belong to %s',
    async (_title, selfId, expectedKinship) => {
      const family = await importIntoNewStory(ADOPTED_SELF, { selfId });

      expect(mapKinships(family)['Nora Vale']).toMatch(expectedKinship);
    },
  );

  it('names the other set in their note', async () => {
    const { people } = await importIntoNewStory(ADOPTED_SELF);

    expect(people[0].note).toBe('Birth parents: Carl Reed and Dora Reed.');
  });

  it('never takes one parent of each set', async () => {
    const story = await createTestStory();
    await importTestFile(story, ADOPTED_SELF, {
      people: new Map([['@I3@', false]]),
    });

    await importTestFile(story, ADOPTED_SELF, { parentSetIndex: 0 });

    expect(await readRelativeNames(story, 'Nora Vale', 'parents')).toEqual([
      'Owen Vale',
    ]);
  });
});

describe('births and marriages', () => {
  async function importMoments(records, choices = {}) {
    const story = await createTestStory();
    await importTestFile(story, records, { includesMoments: true, ...choices });
    return readMoments(story);
  }

  it('become moments when asked', async () => {
    expect(await importMoments(SMALL_FAMILY)).toMatchObject([
      { title: 'Arthur John Hale is born', isApproximate: true },
      { title: 'Arthur John Hale and Edith Cole marry', precision: 'month' },
      { title: 'Zoë Hale is born', place: { label: 'Whitby, England' } },
    ]);
  });

  it('keep the pin of a place', async () => {
    const [moment] = await importMoments([
      '0 @I1@ INDI|1 NAME Ann|1 BIRT|2 DATE 1960|2 PLAC Whitby|3 MAP|4 LATI N54.486|4 LONG W0.615',
    ]);

    expect(moment.place).toMatchObject({ lat: 54.486, lng: -0.615 });
  });

  it('are Private for a confidential person', async () => {
    const moments = await importMoments([...SMALL_FAMILY, CONFIDENTIAL_CHILD], {
      people: new Map([['@C@', true]]),
    });

    expect(moments.filter(isPrivate)).toMatchObject([
      { title: 'Tess is born' },
    ]);
  });

  it('stop at the free limit', async () => {
    const story = await createTestStory();
    await addMoments(story, 49);

    await importTestFile(story, SMALL_FAMILY, { includesMoments: true });

    expect(await readMoments(story)).toHaveLength(50);
  });
});
