import { randomUUID } from 'node:crypto';
import { pick, without } from 'es-toolkit';
import fc from 'fast-check';
import { insertRecords } from '@/db/records';
import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { countGenerations } from '@/domain/family/generations';
import { buildFamilyGraph, getQualifier } from '@/domain/family/graph';
import { createPerson } from '@/domain/family/person-input';
import { writeGedcom } from '@/domain/gedcom/write-gedcom';
import { personSchema } from '@/domain/person';
import { undoLastImport } from '@/lib/gedcom/undo-import';
import { createStory } from '@/lib/stories/create-story';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';
import { createTestStory, readMoments } from '../../support/factories';
import { buildDate, readTestFamily } from '../../support/family-factories';
import {
  answerQuestions,
  importTestFile,
  planTestImport,
} from '../../support/gedcom-import';

jest.setTimeout(60_000);

const EXPORTED_FIELDS = without(
  personSchema.keyof().options,
  'id',
  'storyId',
  'importId',
  'createdAt',
);

const rawTexts = fc
  .array(
    fc.oneof(
      fc.constantFrom(...'/@ ,0"?', ' Unknown', ' Jr.', ' van ', '@N1@'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    { maxLength: 8 },
  )
  .map(parts => parts.join(''));
const texts = rawTexts.map(text => text.trim() || 'Ann');
const notes = fc
  .array(
    fc.oneof(rawTexts, fc.constantFrom('\n', 'She kept bees. '.repeat(12))),
    { maxLength: 6 },
  )
  .map(parts => parts.join(''));

const details = fc.record({
  name: fc.oneof(texts, fc.constant('Kovács Anna')),
  shortName: fc.oneof(fc.constantFrom(null, 'Anna'), texts),
  birthName: fc.oneof(fc.constantFrom(null, 'Kovács Anna'), texts),
  birthPlace: fc.option(texts),
  listLabel: fc.option(texts),
  note: notes,
  gender: fc.constantFrom('female', 'male', null),
  birth: fc.constantFrom(
    null,
    buildDate('0742', true),
    buildDate('1883-11'),
    buildDate('1896-02-29'),
  ),
  death: fc.constantFrom(
    null,
    buildDate('1950', true),
    buildDate('1961-05-03'),
  ),
  isDeceased: fc.boolean(),
});

/** Forty relatives and three friends, with every field and every kind of link. */
const families = fc
  .tuple(fc.nat(), fc.array(details, { minLength: 43, maxLength: 43 }))
  .map(([seed, overrides]) => {
    const { people, relations } = buildGeneratedFamily({
      personCount: 40,
      seed,
    });
    const friends = ['A', 'B', 'C'].map(name =>
      createPerson({ id: randomUUID(), storyId: '', name, createdAt: 0 }),
    );
    const qualifiers = {
      parent: [null, null, 'adoptive'],
      partner: [null, 'married', 'former'],
    };
    return {
      people: [...people, ...friends].map((person, index) => ({
        ...person,
        ...overrides[index],
      })),
      // Dropping some partner relations leaves parents who are not a couple.
      relations: relations
        .filter(({ kind }, index) => kind === 'parent' || index % 5 !== 0)
        .map((relation, index) => ({
          ...relation,
          qualifier: qualifiers[relation.kind][index % 3],
        })),
    };
  });

/** A tree, and another program's file of the same family, with names and dates that partly differ. */
const overlaps = fc
  .record({
    seed: fc.nat(),
    storySize: fc.integer({ min: 21, max: 35 }),
    selfIndex: fc.nat(3),
    editStep: fc.integer({ min: 2, max: 6 }),
  })
  .map(({ seed, storySize, selfIndex, editStep }) => {
    const family = buildGeneratedFamily({ personCount: storySize, seed });
    const people = family.people.map((person, index) =>
      index % editStep === 1
        ? {
            ...person,
            name: person.name.replace(/^(...)\S*/, '$1'),
            birth: null,
          }
        : person,
    );
    const text = exportFamily(buildGeneratedFamily({ personCount: 45, seed }))
      .replace('HEARTWOOD', 'OTHER')
      .replace(/^1 _UID .*/gm, '');
    return {
      family: { ...family, people },
      text,
      selfId: `@I${selfIndex + 1}@`,
    };
  });

let device;
beforeEach(async () => {
  device = await createTestStory({ isPremium: true });
});

async function createStoryWith(
  { people, relations } = { people: [], relations: [] },
) {
  const { id: storyId } = await createStory(device, 'Another story');
  await device.database.write(async transaction => {
    await insertRecords(
      transaction,
      'person',
      people.map(person => ({ ...person, storyId })),
    );
    await insertRecords(
      transaction,
      'relation',
      relations.map(relation => ({ ...relation, storyId })),
    );
  });
  return { ...device, storyId };
}

function exportFamily({ people, relations }) {
  return writeGedcom(buildFamilyGraph(people, relations));
}

function describeFamily({ people, relations }) {
  return buildFamilyGraph(people, relations).nodes.map(node => {
    const describeLinks = others =>
      others.map(other => [other.index, getQualifier(node, other)]);
    return {
      ...pick(node.person, EXPORTED_FIELDS),
      parents: describeLinks(node.parents),
      partners: describeLinks(node.partners),
    };
  });
}

async function readContents(story) {
  const { people, relations } = await readTestFamily(story);
  const deleted = await story.database.read(connection =>
    listDeletedFamily(connection, story.storyId),
  );
  return {
    people: people.map(person => personSchema.parse(person)),
    relations,
    deleted,
    moments: await readMoments(story),
  };
}

it('export then import is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(families, async family => {
      const imported = await importTestFile(
        await createStoryWith(),
        exportFamily(family),
      );

      expect(describeFamily(imported)).toEqual(describeFamily(family));
    }),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
});

it('importing an export into its own story offers nothing', async () => {
  await fc.assert(
    fc.asyncProperty(families, async family => {
      const plan = await planTestImport(
        await createStoryWith(family),
        exportFamily(family),
      );

      expect(plan).toMatchObject({ people: [], links: [], questions: [] });
    }),
    { seed: 2, numRuns: 10, endOnFailure: true },
  );
});

it('without a "yes", an import changes no person and keeps every link', async () => {
  await fc.assert(
    fc.asyncProperty(overlaps, async ({ family, text, selfId }) => {
      const story = await createStoryWith(family);
      const before = await readTestFamily(story);
      const answers = await answerQuestions(story, text, false, { selfId });

      const after = await importTestFile(story, text, { selfId, answers });

      expect(after).toEqual({
        people: expect.arrayContaining(before.people),
        relations: expect.arrayContaining(before.relations),
      });
    }),
    { seed: 3, numRuns: 15, endOnFailure: true },
  );
});

it('import then undo is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(
      overlaps,
      fc.boolean(),
      async ({ family, text, selfId }, isSame) => {
        const story = await createStoryWith(family);
        const before = await readContents(story);
        const answers = await answerQuestions(story, text, isSame, { selfId });
        await importTestFile(story, text, {
          selfId,
          answers,
          includesMoments: true,
        });

        await undoLastImport(story, story.storyId);

        expect(await readContents(story)).toEqual(before);
      },
    ),
    { seed: 4, numRuns: 15, endOnFailure: true },
  );
});

it('marriages across generations never give a tree more than seven', async () => {
  // Each couple's children come later in the list, so nobody is their own ancestor.
  const couples = fc.array(fc.tuple(fc.nat(8), fc.nat(8)), {
    minLength: 60,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(
      couples,
      fc.integer({ min: 20, max: 40 }),
      async (offsets, selfIndex) => {
        const records = offsets.map(
          ([first, second], index) =>
            `0 @I${index}@ INDI|1 NAME Person${index}|0 @F${index}@ FAM|1 HUSB @I${index - 1 - first}@|1 WIFE @I${index - 1 - second}@|1 CHIL @I${index}@`,
        );

        const { people, relations } = await importTestFile(
          await createStoryWith(),
          records,
          { selfId: `@I${selfIndex}@` },
        );

        expect(
          countGenerations(buildFamilyGraph(people, relations)),
        ).toBeLessThanOrEqual(7);
      },
    ),
    { seed: 5, numRuns: 25, endOnFailure: true },
  );
});
