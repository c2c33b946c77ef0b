import type { Person } from '@/domain/person';
import { buildFamily } from '../../support/family-factories';
import { layoutTestSection, TRIM_SIZES } from '../../support/family-section';

const TWO_GENERATIONS = ['Mum = Dad > Me', 'Nora = Walter > Dad'];

/** Lists the fan's lines, each with its angle from straight up. */
async function listFanLines(
  lines: string[],
  details: Record<string, Partial<Person>> = {},
) {
  const { pages } = await layoutTestSection(buildFamily(lines, details).graph, {
    trimSize: TRIM_SIZES.narrow,
  });
  return pages
    .flatMap(page => page.lines)
    .flatMap(({ text, rotation }) =>
      rotation === undefined ? [] : [[text, rotation]],
    );
}

it('puts each father left of the mother, above their child', async () => {
  const lines = await listFanLines(TWO_GENERATIONS, {
    Mum: { gender: 'female' },
    Walter: { gender: 'male' },
  });

  expect(lines).toEqual([
    ['Dad', -50],
    ['Mum', 50],
    ['Walter', -75],
    ['Nora', -25],
  ]);
});

it('is left out when only the parents are known', async () => {
  expect(await listFanLines(['Mum = Dad > Me, Peter, Jean'])).toEqual([]);
});

it('continues past an unknown parent, without naming them', async () => {
  const lines = await listFanLines([...TWO_GENERATIONS, 'Rose > Mum'], {
    Dad: { isPlaceholder: true },
  });

  expect(lines.map(([text]) => text)).toEqual([
    'Mum',
    'Rose',
    'Nora',
    'Walter',
  ]);
});

it('keeps the first and last word of a name that does not fit', async () => {
  const lines = await listFanLines(TWO_GENERATIONS, {
    Mum: { name: 'Edith Alexandra Wilhelmina Josephine Victoria Hale' },
  });

  expect(lines.slice(0, 2).map(([text]) => text)).toEqual(['Edith', 'Hale']);
});
