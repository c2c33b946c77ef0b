import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
import { createPersonInput } from '@/domain/family/person-input';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { readFamily } from '@/lib/family/read-family';
import { addSelf, savePerson } from '@/lib/family/save-person';
import { importGedcom, previewImport } from '@/lib/gedcom/import-gedcom';
import {
  addMoments,
  createTestStory,
  readMoments,
} from '../../support/factories';
import {
  buildAncestors,
  buildChildren,
  buildGedcom,
  SMALL_FAMILY,
} from '../../support/gedcom';

const PARENTLESS_SIBLINGS = [
  '0 @I1@ INDI|1 NAME Zoë /Hale/|0 @I9@ INDI|1 NAME Peter|0 @F1@ FAM|1 CHIL @I1@|1 CHIL @I9@',
];

function buildRequest({ storyId }, records) {
  return { file: readGedcom(buildGedcom(...records)), selfId: '@I1@', storyId };
}

async function importRecords(story, records, includesMoments = false) {
  await importGedcom(story, buildRequest(story, records), { includesMoments });
  return story.database.read(connection =>
    readFamily(connection, story.storyId),
  );
}

async function countOutcomes(story, records) {
  const { plan } = await story.database.read(connection =>
    previewImport(connection, buildRequest(story, records)),
  );
  return countBy([...plan.outcomes.values()], outcome => outcome);
}

function listNames({ people }) {
  return people.map(({ name }) => name).sort();
}

describe('previewImport', () => {
  it.each([
    [
      'ancestors past the great-grandparents',
      buildAncestors(6),
      { added: 4, beyondGenerations: 2 },
    ],
    [
      'strangers',
      [...SMALL_FAMILY, '0 @X@ INDI|1 NAME Stranger'],
      { added: 3, unconnected: 1 },
    ],
    [
      'people past the free limit',
      buildChildren(29),
      { added: 25, overLimit: 5 },
    ],
  ])('leaves out %s', async (_name, records, expectedCounts) => {
    expect(await countOutcomes(await createTestStory(), records)).toEqual(
      expectedCounts,
    );
  });
});

describe('importGedcom', () => {
  it('marks the chosen person as self', async () => {
    const { people } = await importRecords(
      await createTestStory(),
      SMALL_FAMILY,
    );

    expect(people.filter(({ isSelf }) => isSelf)).toMatchObject([
      { name: 'Zoë Hale' },
    ]);
  });

  it('adds nothing the second time', async () => {
    const story = await createTestStory();
    const family = await importRecords(story, SMALL_FAMILY);

    expect(await importRecords(story, SMALL_FAMILY)).toEqual(family);
  });

  it('recognizes a person who was renamed after the first import', async () => {
    const story = await createTestStory();
    const { people } = await importRecords(story, SMALL_FAMILY);
    await savePerson(
      story,
      createPersonInput({
        ...people.find(({ name }) => name === 'Edith Cole'),
        name: 'Mum',
      }),
    );

    expect(await countOutcomes(story, SMALL_FAMILY)).toEqual({
      alreadyInTree: 3,
    });
  });

  it('recognizes the same tree with other ids and shorter names', async () => {
    const story = await createTestStory();
    await importRecords(story, SMALL_FAMILY);
    const records = SMALL_FAMILY.map(record =>
      record.replace(/@I([23])@/g, '@P$1@').replace('Arthur John', 'Arthur'),
    );

    expect(await countOutcomes(story, records)).toEqual({ alreadyInTree: 3 });
  });

  it('joins the file to the self that the story already has', async () => {
    const story = await createTestStory();
    await addSelf(
      story,
      createPersonInput({
        id: randomUUID(),
        storyId: story.storyId,
        name: 'Me',
      }),
    );

    expect(listNames(await importRecords(story, SMALL_FAMILY))).toEqual([
      'Arthur John Hale',
      'Edith Cole',
      'Me',
    ]);
  });

  it('joins siblings without parents through a placeholder', async () => {
    expect(
      listNames(
        await importRecords(await createTestStory(), PARENTLESS_SIBLINGS),
      ),
    ).toEqual(['Peter', 'Unknown parent', 'Zoë Hale']);
  });

  it('fills in a placeholder with a real parent', async () => {
    const story = await createTestStory();
    await importRecords(story, PARENTLESS_SIBLINGS);

    expect(listNames(await importRecords(story, SMALL_FAMILY))).toEqual([
      'Arthur John Hale',
      'Edith Cole',
      'Peter',
      'Zoë Hale',
    ]);
  });

  it('leaves out a link that would make someone their own ancestor', async () => {
    const records = [
      ...buildAncestors(2),
      '0 @F9@ FAM|1 HUSB @I1@|1 CHIL @I2@',
    ];

    expect(
      (await importRecords(await createTestStory(), records)).relations,
    ).toHaveLength(1);
  });

  it('adds births and marriages as moments when asked', async () => {
    const story = await createTestStory();

    await importRecords(story, SMALL_FAMILY, true);

    expect(await readMoments(story)).toMatchObject([
      { title: 'Arthur John Hale is born', isApproximate: true },
      { title: 'Arthur John Hale and Edith Cole marry', precision: 'month' },
      { title: 'Zoë Hale is born', place: { label: 'Whitby, England' } },
    ]);
  });

  it('adds no moment past the free limit', async () => {
    const story = await createTestStory();
    await addMoments(story, 49);

    await importRecords(story, SMALL_FAMILY, true);

    expect(await readMoments(story)).toHaveLength(50);
  });
});
