import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { updateRecords } from '@/db/records';
import { purgeExpiredRecords } from '@/lib/recently-deleted/purge';
import { deletePerson } from '@/lib/family/delete-person';
import { qualifyLink, unlinkRelatives } from '@/lib/family/relatives';
import { undoLastImport } from '@/lib/gedcom/undo-import';
import { addMoment, createTestStory } from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';
import { SMALL_FAMILY } from '../../support/gedcom';
import {
  answerQuestions,
  importTestFile,
  listNames,
  mapKinships,
  planTestImport,
} from '../../support/gedcom-import';

const SMALL_FAMILY_NAMES = ['Arthur John Hale', 'Edith Cole', 'Zoë Hale'];

async function createImportedStory(records = SMALL_FAMILY) {
  const story = await createTestStory();
  const family = await importTestFile(story, records);
  const findId = name => family.people.find(person => person.name === name).id;
  return { story, family, findId };
}

/** Zoë, with one relative whom the user typed. */
async function createTypedStory(kind, name, details = {}) {
  const story = await createTestStory();
  const self = await addTestSelf(story, { name: 'Zoë Hale' });
  await addTestPerson(story, name, { kind, anchorId: self.id }, details);
  return story;
}

async function listQuestions(story, records, choices = {}) {
  const { questions } = await planTestImport(story, records, choices);
  return questions.map(
    ({ storyNode, fileNode }) =>
      `${storyNode.person.name} = ${fileNode.person.name}`,
  );
}

function buildSister(name, lines) {
  return [
    ...SMALL_FAMILY,
    `0 @S@ INDI|1 NAME ${name} /Hale/|1 SEX F|1 FAMC @F1@|${lines}`,
  ];
}

describe('a second import', () => {
  it('adds nothing from the same file', async () => {
    const { story, family } = await createImportedStory();

    expect(await importTestFile(story, SMALL_FAMILY)).toEqual(family);
  });

  it('adds nothing for undated siblings without parents', async () => {
    const records = [
      '0 @I1@ INDI|1 NAME Zoë|1 FAMC @F@|0 @I2@ INDI|1 NAME Peter|1 FAMC @F@',
    ];
    const { story, family } = await createImportedStory(records);

    expect(await importTestFile(story, records)).toEqual(family);
  });

  it('adds nothing with another person picked as self', async () => {
    const { story, family } = await createImportedStory();

    expect(
      await importTestFile(story, SMALL_FAMILY, { selfId: '@I3@' }),
    ).toEqual(family);
  });

  it('recognizes a person who was renamed', async () => {
    const { story, findId } = await createImportedStory();
    await story.database.write(transaction =>
      updateRecords(transaction, 'person', [findId('Edith Cole')], {
        name: 'Mum',
      }),
    );

    expect(await planTestImport(story, SMALL_FAMILY)).toMatchObject({
      people: [],
      questions: [],
    });
  });

  it('recognizes the same tree with other ids and shorter names', async () => {
    const { story } = await createImportedStory();
    const records = SMALL_FAMILY.map(record =>
      record.replace(/@I([23])@/g, '@P$1@').replace('Arthur John', 'Arthur'),
    );

    expect(await planTestImport(story, records)).toMatchObject({
      people: [],
      questions: [],
    });
  });

  it('does not merge a sister into one who died before her birth', async () => {
    const { story } = await createImportedStory(
      buildSister('Mary Ann', '1 BIRT|2 DATE 1952|1 DEAT|2 DATE 1953'),
    );

    const family = await importTestFile(
      story,
      buildSister('Mary Louise', '1 BIRT|2 DATE 1963'),
    );

    expect(listNames(family)).toContain('Mary Louise Hale');
  });

  it('does not bring back a marriage that the user unmarked', async () => {
    const { story, family } = await createImportedStory();
    const link = family.relations.find(({ kind }) => kind === 'partner');
    await qualifyLink(story, story.storyId, { ...link, qualifier: null });

    expect((await planTestImport(story, SMALL_FAMILY)).links).toEqual([]);
  });

  describe.each([
    ['yesterday', 1],
    ['two months ago', 60],
  ])('after a removal %s', (_title, dayCount) => {
    async function reimportLater(story, choices = {}) {
      story.clock.advanceDays(dayCount);
      await purgeExpiredRecords(story);
      return importTestFile(story, SMALL_FAMILY, choices);
    }

    it('does not bring back the person', async () => {
      const { story, findId } = await createImportedStory();
      await deletePerson(story, findId('Edith Cole'));

      expect(listNames(await reimportLater(story))).not.toContain('Edith Cole');
    });

    it('brings back the person when included', async () => {
      const { story, findId } = await createImportedStory();
      await deletePerson(story, findId('Edith Cole'));

      const family = await reimportLater(story, {
        people: new Map([['@I3@', true]]),
      });

      expect(listNames(family)).toEqual(SMALL_FAMILY_NAMES);
    });

    it('does not bring back the link', async () => {
      const { story, family } = await createImportedStory();
      await unlinkRelatives(
        story,
        story.storyId,
        family.relations.find(({ kind }) => kind === 'partner'),
      );

      expect((await reimportLater(story)).relations).toHaveLength(2);
    });
  });
});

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

describe('an import into a typed tree', () => {
  it('joins the file to the self that the story has', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Me' });

    expect(listNames(await importTestFile(story, SMALL_FAMILY))).toEqual([
      'Arthur John Hale',
      'Edith Cole',
      'Me',
    ]);
  });

  it('asks before joining a self who has another name and another father', async () => {
    const story = await createTypedStory('parent', 'Olaf Berg', {
      gender: 'male',
    });
    const records = SMALL_FAMILY.map(record =>
      record.replace('/Hale/', '/Ash/'),
    );

    expect(await listQuestions(story, records)).toContain('Zoë Hale = Zoë Ash');
  });

  it('does not join self to a picked namesake by itself', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Zoë Hale' });
    const records = [
      ...SMALL_FAMILY,
      '0 @G@ INDI|1 NAME Zoë /Hale/|0 @F2@ FAM|1 WIFE @G@|1 CHIL @I2@',
    ];

    const { matching } = await planTestImport(story, records, {
      selfId: '@G@',
    });

    expect(matching.matches.size).toBe(0);
  });

  it('marks a stored couple as married', async () => {
    const story = await createTypedStory('partner', 'Tom Ash');

    const family = await importTestFile(story, [
      '0 @I1@ INDI|1 NAME Zoë /Hale/|0 @I2@ INDI|1 NAME Tom /Ash/',
      '0 @F1@ FAM|1 HUSB @I2@|1 WIFE @I1@|1 MARR',
    ]);

    expect(mapKinships(family)).toEqual({ 'Tom Ash': 'spouse' });
  });

  it('asks before joining a self who is contradicted', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Zoë Hale', birth: buildDate('1990') });

    expect(await listQuestions(story, SMALL_FAMILY)).toEqual([
      'Zoë Hale = Zoë Hale',
    ]);
  });

  it('does not join self to a namesake when the file has a certain match', async () => {
    const story = await createTestStory();
    await addTestSelf(story, {
      name: 'Zoë Hale',
      birth: buildDate('1956-03-03'),
    });

    const family = await importTestFile(
      story,
      [...SMALL_FAMILY, '0 @X@ INDI|1 NAME Zoë /Holt/'],
      { selfId: '@X@' },
    );

    expect(listNames(family)).toEqual([...SMALL_FAMILY_NAMES, 'Zoë Holt']);
  });

  it('asks about a self named "Me" when someone else is picked the second time', async () => {
    const story = await createTestStory();
    await addTestSelf(story, { name: 'Me' });
    await importTestFile(story, SMALL_FAMILY);

    expect(
      await listQuestions(story, SMALL_FAMILY, { selfId: '@I2@' }),
    ).toEqual(['Me = Zoë Hale']);
  });

  it('keeps two partners with one first name apart', async () => {
    const story = await createTypedStory('partner', 'John Wright');

    await importTestFile(story, [
      '0 @I1@ INDI|1 NAME Zoë /Hale/|0 @I2@ INDI|1 NAME John /Baker/|1 SEX M|0 @F1@ FAM|1 HUSB @I2@|1 WIFE @I1@',
    ]);

    expect(await readRelativeNames(story, 'Zoë Hale', 'partners')).toEqual([
      'John Baker',
      'John Wright',
    ]);
  });

  it('asks about a father under his nickname', async () => {
    const story = await createTypedStory('parent', 'Art Hale');

    expect(await listQuestions(story, SMALL_FAMILY)).toEqual([
      'Art Hale = Arthur John Hale',
    ]);
  });

  it('after a "yes", keeps the name and adds the dates', async () => {
    const story = await createTypedStory('parent', 'Art Hale');
    const answers = await answerQuestions(story, SMALL_FAMILY, true);

    const { people } = await importTestFile(story, SMALL_FAMILY, { answers });

    expect(people.filter(({ gender }) => gender === 'male')).toMatchObject([
      { name: 'Art Hale', birth: buildDate('1926', true) },
    ]);
  });

  it('does not ask again after a "yes"', async () => {
    const story = await createTypedStory('parent', 'Art Hale');
    await importTestFile(story, SMALL_FAMILY, {
      answers: await answerQuestions(story, SMALL_FAMILY, true),
    });

    expect(await listQuestions(story, SMALL_FAMILY)).toEqual([]);
  });

  it('after a "no", gives the child no second father', async () => {
    const story = await createTypedStory('parent', 'Art Hale', {
      gender: 'male',
    });

    await importTestFile(story, SMALL_FAMILY, {
      answers: await answerQuestions(story, SMALL_FAMILY, false),
    });

    expect(await readRelativeNames(story, 'Zoë Hale', 'parents')).toEqual([
      'Art Hale',
      'Edith Cole',
    ]);
  });
});

describe('an "Unknown parent"', () => {
  it('is replaced by a parent of all its children', async () => {
    const story = await createTypedStory('sibling', 'Mary Hale');

    const family = await importTestFile(
      story,
      buildSister('Mary', '1 BIRT|2 DATE 1963'),
      {
        answers: await answerQuestions(
          story,
          buildSister('Mary', '1 BIRT|2 DATE 1963'),
          true,
        ),
      },
    );

    expect(listNames(family)).toEqual(
      [...SMALL_FAMILY_NAMES, 'Mary Hale'].sort(),
    );
  });

  it('raises a question when the file lacks one of its children', async () => {
    const story = await createTypedStory('sibling', 'Peter');

    expect(await listQuestions(story, SMALL_FAMILY)).toContain(
      'Unknown parent = Arthur John Hale',
    );
  });

  it('gives its children to the parent after a "yes"', async () => {
    const story = await createTypedStory('sibling', 'Peter');

    await importTestFile(story, SMALL_FAMILY, {
      answers: await answerQuestions(story, SMALL_FAMILY, true),
    });

    expect(await readRelativeNames(story, 'Peter', 'parents')).toEqual([
      'Arthur John Hale',
    ]);
  });
});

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

  it('lets the file be imported again in full', async () => {
    const { story } = await createImportedStory();

    await undoLastImport(story, story.storyId);

    expect(listNames(await importTestFile(story, SMALL_FAMILY))).toEqual(
      SMALL_FAMILY_NAMES,
    );
  });

  it('undoes only the last import, however often it is called', async () => {
    const { story, family } = await createImportedStory();
    await importTestFile(story, buildSister('Mary', ''));

    await undoLastImport(story, story.storyId);
    await undoLastImport(story, story.storyId);

    expect(await readTestFamily(story)).toEqual(family);
  });
});
