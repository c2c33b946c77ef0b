import { computeKinships } from '@/domain/family/kinship';
import {
  buildPeopleListRows,
  listPersonEntries,
} from '@/domain/family/people-list';
import { filterEntries } from '@/domain/search/text-filter';
import {
  formatLifeEvents,
  formatLifespan,
  getInitial,
  getShortName,
} from '@/domain/family/person-text';
import { buildDate, buildFamily } from '../../support/family-factories';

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
    const male = { gender: 'male' } as const;
    const blended = buildFamily(
      ['Me = Tom > ~Cy', 'Me / Frank', 'Mum > Me', 'Mum = Ron', 'Hilda > Tom'],
      { Tom: male, Frank: male, Ron: male },
    ).graph;
    const blendedEntries = listPersonEntries({
      graph: blended,
      kinships: computeKinships(blended),
      subjectName: null,
    });
    expect(
      filterEntries(blendedEntries, query).map(({ person }) => person.id),
    ).toEqual(expectedIds);
  });

  it.each([
    ['husband', ['Tom']],
    ['stepfather', ['Ron']],
    ['in-law', ['Hilda']],
    ['stepsibling', []],
  ])(
    'finds "%s" where no couple is marked as married',
    (query, expectedIds) => {
      const male = { gender: 'male' } as const;
      const unmarked = buildFamily(
        ['Me + Tom', 'Mum > Me', 'Mum + Ron > Half', 'Hilda > Tom'],
        { Tom: male, Ron: male },
      ).graph;
      const unmarkedEntries = listPersonEntries({
        graph: unmarked,
        kinships: computeKinships(unmarked),
        subjectName: null,
      });
      expect(
        filterEntries(unmarkedEntries, query).map(({ person }) => person.id),
      ).toEqual(expectedIds);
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

describe('person text', () => {
  it.each([
    [buildDate('1929-04-02'), buildDate('2016'), '1929–2016'],
    [buildDate('1953', true), null, 'b. abt 1953'],
    [null, buildDate('1901'), 'd. 1901'],
    [null, null, null],
  ])('formatLifespan formats case %#', (birth, death, expected) => {
    expect(formatLifespan({ birth, death })).toBe(expected);
  });

  it.each([
    ['Edith Mary Hale', 'Edith'],
    ['Aunt Vi Hale', 'Aunt Vi'],
    ['Prof. Dr. Hans Meier', 'Prof. Dr. Hans'],
    ['Capt. John Hale', 'Capt. John'],
    ['Smith, John', 'Smith'],
  ])('getShortName shortens %s to %s', (name, expected) => {
    expect(getShortName({ name, isPlaceholder: false })).toBe(expected);
  });

  it.each([
    [
      {
        birth: buildDate('1929-04-18'),
        birthPlace: 'Whitby',
        death: buildDate('2016'),
      },
      '18 April 1929, Whitby – 2016',
    ],
    [{ birth: buildDate('1950', true) }, 'Born about 1950'],
    [{ birthPlace: 'Whitby', isDeceased: true }, 'Born in Whitby · Has died'],
    [{}, ''],
  ])('formatLifeEvents formats case %#', (details, expected) => {
    expect(
      formatLifeEvents(buildFamily(['Ann'], { Ann: details }).people[0]),
    ).toBe(expected);
  });

  it('getInitial keeps a surrogate pair whole', () => {
    expect(getInitial({ name: '𠮷田', isPlaceholder: false })).toBe('𠮷');
  });
});
