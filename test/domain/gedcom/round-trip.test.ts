import fc from 'fast-check';
import { buildFamilyGraph } from '@/domain/family/graph';
import { planImport } from '@/domain/gedcom/plan-import';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { writeGedcom } from '@/domain/gedcom/write-gedcom';
import { decodeGedcom } from '@/lib/gedcom/decode-gedcom';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';

const texts = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'/@ ,0'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    maxLength: 8,
  })
  .map(text => text.trim() || 'Ann');

const details = fc.record({
  name: texts,
  listLabel: fc.option(texts),
  gender: fc.constantFrom('female', 'male', null),
  birth: fc.constantFrom(
    null,
    { date: '0742-01-01', precision: 'year', isApproximate: true },
    { date: '1883-11-01', precision: 'month', isApproximate: false },
    { date: '1896-02-29', precision: 'day', isApproximate: false },
  ),
});

const families = fc
  .tuple(
    fc.nat(),
    fc.array(details, { minLength: 1, maxLength: 40, size: 'max' }),
  )
  .map(([seed, overrides]) => {
    const { people, relations } = buildGeneratedFamily({
      personCount: 40,
      seed,
    });
    return {
      people: people.map((person, index) => ({
        ...person,
        ...overrides[index],
      })),
      // Dropping some partner relations leaves parents who are not a couple.
      relations: relations.filter(
        ({ kind }, index) => kind === 'parent' || index % 5 !== 0,
      ),
    };
  });

function describeFamily({ people, relations }) {
  const listIndexes = nodes => nodes.map(({ index }) => index);
  return buildFamilyGraph(people, relations).nodes.map(
    ({ person, parents, partners }) => {
      const { name, gender, birth, death, listLabel, isPlaceholder } = person;
      return {
        name,
        gender,
        birth,
        death,
        listLabel,
        isPlaceholder,
        parents: listIndexes(parents),
        partners: listIndexes(partners),
      };
    },
  );
}

function exportAndRead({ people, relations }) {
  return readGedcom(
    decodeGedcom(Buffer.from(writeGedcom(buildFamilyGraph(people, relations)))),
  );
}

it('an exported family reads back unchanged', () => {
  fc.assert(
    fc.property(families, family => {
      expect(describeFamily(exportAndRead(family))).toEqual(
        describeFamily(family),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('importing an export into its own story adds nobody', () => {
  const family = buildGeneratedFamily({ personCount: 300 });
  const selfId = `@I${family.people.findIndex(({ isSelf }) => isSelf) + 1}@`;

  const plan = planImport(
    { file: exportAndRead(family), selfId, storyId: '' },
    family,
    Infinity,
  );

  expect(plan).toMatchObject({ people: [], relations: [] });
});
