import { comparePeople } from '@/domain/family/matching/compare-people';
import {
  findMatches,
  listDuplicatePairs,
} from '@/domain/family/matching/find-matches';
import { buildDate, buildFamily } from '../../support/family-factories';

const UNRELATED = ['A', 'B'];
const SIBLINGS = ['Parent > A, B'];
const PARENTS = ['A > Me', 'B > Me'];
const PARTNERS = ['Me + A', 'Me + B'];

function buildMan(name, birth = undefined, details = {}) {
  return {
    name,
    gender: 'male',
    birth: birth ? buildDate(birth) : null,
    ...details,
  };
}

function buildWoman(name, birth = undefined, details = {}) {
  return { ...buildMan(name, birth, details), gender: 'female' };
}

/** Returns the result in both directions. */
function compareBothWays(lines, A, B) {
  const { nodesById } = buildFamily(lines, { A, B }).graph;
  const [first, second] = [nodesById.get('A'), nodesById.get('B')];
  return [comparePeople(first, second), comparePeople(second, first)];
}

describe('comparePeople', () => {
  // prettier-ignore
  it.each([
    ['a name and a day of birth', UNRELATED, buildMan('Tom Hale', '1950-05-03'), buildMan('tom hale', '1950-05-03')],
    ['a name and a parent', SIBLINGS, buildWoman('Zoë Hale'), buildWoman('Zoe Hale')],
    ['a father with and without his middle name', PARENTS, buildMan('Arthur John Hale'), buildMan('Arthur Hale')],
    ['a father without his surname', PARENTS, buildMan('Arthur'), buildMan('Arthur Hale')],
    ['a recorded nickname', PARENTS, buildMan('Chalky Hale'), buildMan('Arthur Hale', null, { shortName: 'Chalky' })],
    ['a birth name', PARENTS, buildWoman('Edith Storr'), buildWoman('Edith Hale', null, { birthName: 'Edith Storr' })],
    ['a birth name after "née"', PARENTS, buildWoman('Edith Storr'), buildWoman('Edith Hale (née Storr)')],
    ['a name in either order', SIBLINGS, buildWoman('Anna Kovács'), buildWoman('Kovács Anna', null, { shortName: 'Anna' })],
  ])('is certain of %s', (_title, lines, first, second) => {
    expect(compareBothWays(lines, first, second)).toEqual(['same', 'same']);
  });

  // prettier-ignore
  it.each([
    ['a name alone', UNRELATED, buildMan('Tom Hale'), buildMan('Tom Hale')],
    ['a name and a year', UNRELATED, buildMan('Tom Hale', '1950'), buildMan('Tom Hale', '1950')],
    ['a common nickname', SIBLINGS, buildWoman('Dot Hale', '1931'), buildWoman('Dorothy May Hale', '1931-02-02')],
    ['a father under an unknown nickname', PARENTS, buildMan('Chalky Hale'), buildMan('Arthur Hale')],
    ['a mother typed as Mum', PARENTS, { name: 'Mum' }, buildWoman('Edith Hale')],
    ['a sister under two surnames', SIBLINGS, buildWoman('Edith Storr'), buildWoman('Edith Hale')],
    ['a respelled surname', SIBLINGS, buildMan('Tom Clark'), buildMan('Tom Clarke')],
    ['births a year apart', SIBLINGS, buildMan('Tom Hale', '1950'), buildMan('Tom Hale', '1951')],
    ['other middle names', SIBLINGS, buildWoman('Mary Ann Vale'), buildWoman('Mary Louise Vale')],
    ['a partner without a surname', PARTNERS, buildMan('John'), buildMan('John Baker')],
  ])('is uncertain of %s', (_title, lines, first, second) => {
    expect(compareBothWays(lines, first, second)).toEqual(['uncertain', 'uncertain']);
  });

  // prettier-ignore
  it.each([
    ['gender', SIBLINGS, buildMan('Sam Hale'), buildWoman('Sam Hale')],
    ['birth', SIBLINGS, buildWoman('Mary Vale', '1955'), buildWoman('Mary Vale', '1963')],
    ['a death before the birth', SIBLINGS, buildWoman('Mary Vale', null, { death: buildDate('1956') }), buildWoman('Mary Vale', '1963')],
    ['a death in infancy', [...SIBLINGS, 'B > Ben'], buildWoman('Mary Vale', '1955', { death: buildDate('1956') }), buildWoman('Mary Vale')],
    ['a man’s surname', PARTNERS, { name: 'John Wright' }, buildMan('John Baker')],
    ['birth names', PARTNERS, buildWoman('Ann Hale', null, { birthName: 'Ann Cole' }), buildWoman('Ann Lee', null, { birthName: 'Ann Reed' })],
    ['suffixes', UNRELATED, buildMan('Tom Hale Jr.'), buildMan('Tom Hale Senior')],
    ['a link between them', ['A > B'], buildMan('Tom Hale'), buildMan('Tom Hale')],
    ['their parents', ['Ivy + Ken > A', 'Joy + Rex > B'], buildMan('Tom Hale'), buildMan('Tom Hale')],
    ['the first names of twins', SIBLINGS, buildMan('Tom Hale', '1950-05-03'), buildMan('Peter Hale', '1950-05-03')],
    ['having only a first name in common', UNRELATED, buildWoman('Mary'), buildWoman('Mary Vale')],
  ])('tells two people apart by %s', (_title, lines, first, second) => {
    expect(compareBothWays(lines, first, second)).toEqual(['different', 'different']);
  });
});

it('findMatches lists a certain match before an uncertain one', () => {
  const { nodes, nodesById } = buildFamily(['C', 'Parent > A, B'], {
    A: buildMan('Tom Hale'),
    B: buildMan('Tom Hale'),
    C: buildMan('Thomas Hale'),
  }).graph;

  expect(findMatches(nodesById.get('A'), nodes)).toMatchObject([
    { node: { person: { id: 'B' } }, match: 'same' },
    { node: { person: { id: 'C' } }, match: 'uncertain' },
  ]);
});

it('listDuplicatePairs leaves namesakes in different branches alone', () => {
  const { graph } = buildFamily(['Dad > A', 'A > B', 'B > Grandson'], {
    Dad: { name: 'John Hale' },
    Grandson: { name: 'John Hale' },
  });
  expect(listDuplicatePairs(graph)).toEqual([]);
});

it('listDuplicatePairs finds the mother whom two phones each added', () => {
  const { graph } = buildFamily(['Mum + Dad > Me', 'Edith > Me'], {
    Edith: { gender: 'female' },
  });

  expect(
    listDuplicatePairs(graph).map(pair => pair.map(node => node.person.name)),
  ).toEqual([['Mum', 'Edith']]);
});

it.each([
  ['Mum', [['Susan Smith', 'Mum']]],
  ['Peter Smith', []],
])(
  'listDuplicatePairs compares self with a second self called %s',
  (name, expected) => {
    const { graph } = buildFamily(['John > Me', 'Jack > Other'], {
      Me: { name: 'Susan Smith' },
      Other: { name, isSelf: true },
    });

    expect(
      listDuplicatePairs(graph).map(pair => pair.map(node => node.person.name)),
    ).toEqual(expected);
  },
);
