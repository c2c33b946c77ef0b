import { range } from 'es-toolkit';
import { buildFamilyGraph } from '@/domain/family/graph';
import { buildDate, buildFamily } from '../../support/family-factories';
import {
  computeLayout,
  computeLayoutOf,
  countCrossings,
  countMerges,
  getNode,
  listDrawnParents,
  listRows,
} from './layout-checks';

const TWO_PARTNERS = ['Me + Ann > Cy', 'Me + Bea > Di'];
const REMARRIED_MOTHER = ['Dad + Mum > Me', 'Mum + Step > Half'];
const BOTH_WITH_OTHERS = ['Dad + Ex1 > Al', 'Dad + Mum > Me', 'Mum + Ex2 > Bo'];
const MARRIED_COUSINS = [
  'Gran + Grandad > Dad, Aunt',
  'Dad + Mum > Me',
  'Aunt + Uncle > Cousin',
  'Me + Cousin > Kid',
];
const IN_LAWS = ['Me + Tom > Kid', 'George + Hilda > Tom, Joyce'];
const BOTH_SIDES = [
  'Walter + Nora > Dad, Uncle',
  'Henry + Rose > Mum, Aunt',
  'Dad + Mum > Me, Sis',
  'Uncle > Cousin1',
  'Aunt > Cousin2',
  'Old1 > Nora, Ida',
  'Old2 > Henry, Bert',
];

describe('computeTreeLayout', () => {
  it('puts a person between two partners, with each child under the right couple', () => {
    expect(listRows(computeLayoutOf(TWO_PARTNERS))).toEqual([
      ['Ann', 'Me', 'Bea'],
      ['Cy', 'Di'],
    ]);
  });

  it.each(['Me', 'Half', 'Mum', 'Dad'])(
    'keeps both parent lines of a remarried mother’s first child, from %s',
    focusId => {
      const layout = computeLayoutOf(REMARRIED_MOTHER, focusId);
      expect(listDrawnParents(layout, 'Me')).toEqual(['Dad', 'Mum']);
    },
  );

  it('puts each half-sibling on the side of the shared parent', () => {
    expect(listRows(computeLayoutOf(BOTH_WITH_OTHERS))).toEqual([
      ['Ex1', 'Dad', 'Mum', 'Ex2'],
      ['Al', 'Me', 'Bo'],
    ]);
  });

  it.each(['Me', 'Cousin', 'Kid', 'Gran'])(
    'joins each of two married cousins to their own parents, from %s',
    focusId => {
      const layout = computeLayoutOf(MARRIED_COUSINS, focusId);
      expect([
        listDrawnParents(layout, 'Me'),
        listDrawnParents(layout, 'Cousin'),
      ]).toEqual([
        ['Dad', 'Mum'],
        ['Aunt', 'Uncle'],
      ]);
    },
  );

  it('puts cousins once removed who marry in the same row', () => {
    const layout = computeLayoutOf([
      'Gran > Dad, Aunt',
      'Dad > Me',
      'Aunt > Cousin',
      'Cousin > Jo',
      'Me + Jo',
    ]);
    expect(getNode(layout, 'Me').y).toBe(getNode(layout, 'Jo').y);
  });

  it('counts the family of a partner that it does not draw', () => {
    expect(getNode(computeLayoutOf(IN_LAWS), 'Tom').hiddenRelativeCount).toBe(
      3,
    );
  });

  it('draws a partner’s family when that partner is the focus', () => {
    expect(listRows(computeLayoutOf(IN_LAWS, 'Tom'))).toEqual([
      ['George', 'Hilda'],
      ['Tom', 'Me', 'Joyce'],
      ['Kid'],
    ]);
  });

  it('orders children by birth date, with undated ones last', () => {
    const { graph } = buildFamily(['Me > Undated, Young, Old'], {
      Young: { birth: buildDate('1990') },
      Old: { birth: buildDate('1985-06') },
    });
    expect(listRows(computeLayout(graph, 'Me'))[1]).toEqual([
      'Old',
      'Young',
      'Undated',
    ]);
  });

  it('joins a same-sex couple to their child', () => {
    const { graph } = buildFamily(['Me + Sam > Kid'], {
      Me: { gender: 'female' },
      Sam: { gender: 'female' },
    });
    expect(listDrawnParents(computeLayout(graph, 'Kid'), 'Kid')).toEqual([
      'Me',
      'Sam',
    ]);
  });

  it('puts an only child straight below a single parent', () => {
    const layout = computeLayoutOf(['Mum > Me']);
    expect(getNode(layout, 'Me').x).toBe(getNode(layout, 'Mum').x);
  });

  it('keeps the lines of three partners’ children apart', () => {
    const layout = computeLayoutOf([
      ...TWO_PARTNERS,
      'Me + Cat > Ed, Flo, Gus',
    ]);
    expect(countMerges(layout)).toBe(0);
  });

  it.each([
    ['two partners', TWO_PARTNERS],
    ['a remarried mother', REMARRIED_MOTHER],
    ['half-siblings on both sides', BOTH_WITH_OTHERS],
    ['cousins who marry', MARRIED_COUSINS],
    ['cousins and great-aunts on both sides', BOTH_SIDES],
  ])('crosses no lines for %s', (_name, lines) => {
    expect(countCrossings(computeLayoutOf(lines))).toBe(0);
  });

  it('does not depend on the order of the relations', () => {
    const { people, relations, graph } = buildFamily(BOTH_SIDES);
    const reversedGraph = buildFamilyGraph(people, [...relations].reverse());
    expect(computeLayout(reversedGraph, 'Me')).toEqual(
      computeLayout(graph, 'Me'),
    );
  });
});

describe('computeTreeLayout with data that breaks the rules', () => {
  it('draws everyone in a cycle once', () => {
    const layout = computeLayoutOf(['Me > Kid', 'Kid > Mum', 'Mum > Me']);
    expect(listRows(layout).flat().sort()).toEqual(['Kid', 'Me', 'Mum']);
  });

  it('gives a third parent a line', () => {
    const layout = computeLayoutOf(['Dad + Mum > Me', 'Third > Me']);
    expect(listDrawnParents(layout, 'Me')).toEqual(['Dad', 'Mum', 'Third']);
  });

  it('ignores a relation to someone who is missing', () => {
    const { people, relations } = buildFamily(['Dad + Mum > Me']);
    const graph = buildFamilyGraph(
      people.filter(({ id }) => id !== 'Dad'),
      relations,
    );
    expect(listRows(computeLayout(graph, 'Me'))).toEqual([['Mum'], ['Me']]);
  });

  it('draws a line of 300 generations', () => {
    const lines = range(299).map(index => `P${index} > P${index + 1}`);
    expect(listRows(computeLayoutOf(lines, 'P150'))).toHaveLength(300);
  });
});
