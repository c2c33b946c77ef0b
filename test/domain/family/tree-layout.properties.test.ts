import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { buildFamilyGraph } from '@/domain/family/graph';
import type { TreeLayout } from '@/domain/family/tree-layout';
import type { Family } from '@/domain/family/validate-relation';
import { listBloodRelativeIds } from '../../../dev/demo/blood-relatives';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';
import { buildFamily } from '../../support/family-factories';
import {
  computeLayout,
  countMerges,
  countOverlaps,
  getNode,
} from './layout-checks';

const PERSON_COUNT = 16;
const personIndex = fc.nat(PERSON_COUNT - 1);

const generatedFamily = fc
  .record({
    personCount: fc.integer({ min: 21, max: 70 }),
    seed: fc.integer({ min: 1, max: 1_000_000 }),
  })
  .map(buildGeneratedFamily);

/** Each person has up to two earlier people as parents, from any generation. */
const intermarriedFamily = fc
  .array(fc.array(personIndex, { maxLength: 2 }), {
    minLength: PERSON_COUNT,
    maxLength: PERSON_COUNT,
  })
  .map(parentLists =>
    buildFamily(
      parentLists.map((indexes, index) => {
        const parents = indexes.map(parent => `P${parent % (index + 1)}`);
        const child = `P${index + 1}`;
        return parents.length > 0 ? `${parents.join('+')} > ${child}` : child;
      }),
    ),
  );

/** Any relation between any two people: cycles, third parents and repeats. */
const invalidFamily = fc
  .array(fc.tuple(personIndex, fc.constantFrom('>', '>', '+'), personIndex), {
    minLength: 1,
    maxLength: 45,
    size: 'max',
  })
  .map(links =>
    buildFamily(links.map(([from, symbol, to]) => `P${from} ${symbol} P${to}`)),
  );

function assertFromEveryFocus(
  families: fc.Arbitrary<Family>,
  assertLayout: (layout: TreeLayout, family: Family, focusId: string) => void,
) {
  fc.assert(
    fc.property(families, family => {
      const graph = buildFamilyGraph(family.people, family.relations);
      for (const { id } of family.people) {
        assertLayout(computeLayout(graph, id), family, id);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
}

function listDrawnIds({ nodes }: TreeLayout) {
  return nodes.map(({ person }) => person.id);
}

describe.each<[string, fc.Arbitrary<Family>]>([
  ['generated', generatedFamily],
  ['intermarried', intermarriedFamily],
  ['rule-breaking', invalidFamily],
])('computeTreeLayout on %s families, from every focus', (_name, families) => {
  it('overlaps no nodes', () => {
    assertFromEveryFocus(families, layout => {
      expect(countOverlaps(layout)).toBe(0);
    });
  });

  it('draws nobody twice', () => {
    assertFromEveryFocus(families, layout => {
      expect(new Set(listDrawnIds(layout)).size).toBe(layout.nodes.length);
    });
  });

  it('omits no blood relative', () => {
    assertFromEveryFocus(families, (layout, { relations }, focusId) => {
      const expectedIds = listBloodRelativeIds(relations, focusId);
      expect(difference(expectedIds, listDrawnIds(layout))).toEqual([]);
    });
  });

  it('keeps every line within its bounds', () => {
    assertFromEveryFocus(families, ({ connectors, width }) => {
      const points = connectors.flatMap(({ lines }) => lines.flat());
      expect(points.every(({ x }) => x >= 0 && x <= width)).toBe(true);
    });
  });
});

describe.each<[string, fc.Arbitrary<Family>]>([
  ['generated', generatedFamily],
  ['intermarried', intermarriedFamily],
])('computeTreeLayout on %s families without cycles', (_name, families) => {
  it('joins every drawn parent to their child, from above', () => {
    assertFromEveryFocus(families, (layout, { relations }) => {
      const drawnIds = listDrawnIds(layout);
      const failures = relations.filter(
        ({ kind, fromPersonId, toPersonId }) =>
          kind === 'parent' &&
          drawnIds.includes(fromPersonId) &&
          drawnIds.includes(toPersonId) &&
          !(
            getNode(layout, fromPersonId).y < getNode(layout, toPersonId).y &&
            layout.connectors.some(
              ({ parentIds, childIds }) =>
                parentIds.includes(fromPersonId) &&
                childIds.includes(toPersonId),
            )
          ),
      );
      expect(failures).toEqual([]);
    });
  });
});

test('computeTreeLayout never runs the lines of two families along each other', () => {
  assertFromEveryFocus(generatedFamily, layout => {
    expect(countMerges(layout)).toBe(0);
  });
});
