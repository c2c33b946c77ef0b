import { computeKinships } from '@/domain/family/kinship';
import {
  buildPeopleListRows,
  listPersonEntries,
} from '@/domain/family/people-list';
import { filterEntries } from '@/domain/search/text-filter';
import {
  formatLifespan,
  getInitial,
  getShortName,
} from '@/domain/family/person-text';
import { buildDate, buildFamily } from '../../support/family-factories';

const { graph } = buildFamily(['Unknown > Zoë', 'Zoë + Bob > Me', 'Olive'], {
  Unknown: { isPlaceholder: true },
  Zoë: { listLabel: 'Mam', gender: 'female' },
});
const entries = listPersonEntries(graph, computeKinships(graph));

describe('the people list', () => {
  it('labels a person with their own label, or else their kinship', () => {
    expect(entries.map(({ label }) => label)).toEqual([
      'You',
      'Mam',
      'Parent',
      null,
    ]);
  });

  it.each(['zoe', 'MAM', 'mother', ' zo  mam '])(
    'finds a person by "%s"',
    query => {
      expect(
        filterEntries(entries, query).map(({ person }) => person.id),
      ).toEqual(['Zoë']);
    },
  );

  it('groups people by generation, with the unconnected last', () => {
    const rows = buildPeopleListRows(graph, entries);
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
  ])('getShortName shortens %s to %s', (name, expected) => {
    expect(getShortName({ name, isPlaceholder: false })).toBe(expected);
  });

  it('getInitial keeps a surrogate pair whole', () => {
    expect(getInitial({ name: '𠮷田', isPlaceholder: false })).toBe('𠮷');
  });
});
