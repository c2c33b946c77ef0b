import { computeKinships } from '@/domain/family/kinship';
import {
  buildPeopleListRows,
  listPersonEntries,
} from '@/domain/family/people-list';
import { filterEntries } from '@/domain/search/text-filter';
import { buildFamily } from '../../support/family-factories';

const { graph } = buildFamily(['Unknown > Zoë', 'Zoë + Bob > Me', 'Olive'], {
  Unknown: { isPlaceholder: true },
  Zoë: {
    listLabel: 'Mam',
    gender: 'female',
    shortName: 'Zizi',
    birthName: 'Zoë Storr',
    birthPlace: 'Whitby',
    note: 'Played the organ.',
  },
});
const family = { graph, kinships: computeKinships(graph), subjectName: null };
const entries = listPersonEntries(family);

/** Tom, Frank and Ron are male. */
function searchFamily(lines: string[], query: string) {
  const male = { gender: 'male' } as const;
  const built = buildFamily(lines, { Tom: male, Frank: male, Ron: male });
  const builtEntries = listPersonEntries({
    graph: built.graph,
    kinships: computeKinships(built.graph),
    subjectName: null,
  });
  return filterEntries(builtEntries, query).map(({ person }) => person.id);
}

describe('the people list', () => {
  it('labels a person with their own label, or else their kinship', () => {
    expect(entries.map(({ label }) => label)).toEqual([
      'You',
      'Mam',
      'Parent',
      null,
    ]);
  });

  it.each([
    'zoe',
    'MAM',
    'mother',
    ' zo  mam ',
    'zizi',
    'storr',
    'whitby',
    'organ',
  ])('finds a person by "%s"', query => {
    expect(
      filterEntries(entries, query).map(({ person }) => person.id),
    ).toEqual(['Zoë']);
  });

  it.each([
    ['husband', ['Tom', 'Frank']],
    ['ex-husband', ['Frank']],
    ['stepfather', ['Ron']],
    ['step-father', ['Ron']],
    ['in-law', ['Hilda']],
    ['adopted', ['Cy']],
  ])('finds people by the kinship word "%s"', (query, expectedIds) => {
    const lines = [
      'Me = Tom > ~Cy',
      'Me / Frank',
      'Mum > Me',
      'Mum = Ron',
      'Hilda > Tom',
    ];
    expect(searchFamily(lines, query)).toEqual(expectedIds);
  });

  it.each([
    ['husband', ['Tom']],
    ['stepfather', ['Ron']],
    ['in-law', ['Hilda']],
    ['stepsibling', []],
  ])(
    'finds "%s" where no couple is marked as married',
    (query, expectedIds) => {
      const lines = ['Me + Tom', 'Mum > Me', 'Mum + Ron > Half', 'Hilda > Tom'];
      expect(searchFamily(lines, query)).toEqual(expectedIds);
    },
  );

  it('names the subject in the headings of someone else’s story', () => {
    const rows = buildPeopleListRows({ graph, subjectName: 'Edith' }, entries);
    expect(rows.flatMap(row => row.title ?? [])).toEqual([
      'Edith’s generation',
      'Edith’s parents’ generation',
      'Not linked to Edith',
    ]);
  });

  it('groups people by generation, with the unconnected last', () => {
    const rows = buildPeopleListRows(family, entries);
    expect(
      rows.map(row =>
        row.kind === 'heading' ? row.title : row.entry.person.id,
      ),
    ).toEqual([
      'Your generation',
      'Me',
      'Your parents’ generation',
      'Zoë',
      'Bob',
      'Not linked to you',
      'Olive',
    ]);
  });
});
