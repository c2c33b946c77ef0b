import { createTestStory } from '../../support/factories';
import {
  addTestSelf,
  buildDate,
  readRelativeNames,
} from '../../support/family-factories';
import {
  buildSister,
  SMALL_FAMILY,
  SMALL_FAMILY_NAMES,
} from '../../support/gedcom';
import {
  answerQuestions,
  createTypedStory,
  importTestFile,
  listNames,
  listQuestions,
  mapKinships,
  planTestImport,
} from '../../support/gedcom-import';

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
