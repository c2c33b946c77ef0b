import { once, range } from 'es-toolkit';
import { buildFamilyGraph, type FamilyGraph } from '@/domain/family/graph';
import { isSparse } from '@/lib/storybook/layout/sparse-page';
import { splitBranches } from '@/lib/storybook/tree/split-branches';
import { runInSlices } from '@/lib/time-slicing';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';
import { isInside, listOverlappingPairs } from '../../support/element-bounds';
import { buildFamily } from '../../support/family-factories';
import { layoutTestSection, TRIM_SIZES } from '../../support/family-section';

const LONG_SURNAMES = 'Wolfeschlegelsteinhausen '.repeat(5);
const PORTRAIT = { path: 'portrait.jpg', width: 600, height: 800 };

/** Gives everyone a name of their own, so that a missing person shows. */
function buildLargeGraph(personCount: number, seed = 1) {
  const { people, relations } = buildGeneratedFamily({ personCount, seed });
  return buildFamilyGraph(
    people.map((person, index) => ({
      ...person,
      name: `${person.name} N${index}x`,
    })),
    relations,
  );
}

function assignLongNames({ nodes, ...graph }: FamilyGraph): FamilyGraph {
  for (const { person, index } of nodes) {
    person.name = `N${index}x ${LONG_SURNAMES}`.slice(0, 120).trim();
    person.note = 'She kept bees. '.repeat(index === 1 ? 130 : 0);
  }
  return { nodes, ...graph };
}

const GRAPHS: Record<string, () => FamilyGraph> = {
  'a couple': () => buildFamily(['Me = Tom']).graph,
  '2,000 people': () => buildLargeGraph(2000),
  'seven generations with the longest names': () =>
    assignLongNames(buildLargeGraph(30)),
  'a parent of 40 children with the longest names': () =>
    assignLongNames(buildFamily([`Me > ${range(40).join()}`]).graph),
  '15 unrelated pairs': () =>
    buildFamily(range(15).map(index => `Ann${index}x > Bob${index}x`)).graph,
  'a cycle and a third parent merged by sync': () =>
    buildFamily(['Ann > Me', 'Me > Cyd', 'Cyd > Ann', 'Dot > Me', 'Eve > Me'])
      .graph,
};

describe.each(Object.entries(GRAPHS))('the family of %s', (_, buildGraph) => {
  describe.each(Object.entries(TRIM_SIZES))('on a %s page', (__, trimSize) => {
    const layoutOnce = once(async () => {
      const graph = buildGraph();
      const people = graph.nodes.map(({ person }) => person);
      const section = await layoutTestSection(graph, {
        trimSize,
        portraitsByPersonId: new Map([[people[1].id, PORTRAIT]]),
        taggedPeople: people.slice(0, 1),
        pageNumbersByPersonId: new Map([[people[0].id, range(2, 38, 2)]]),
      });
      return { people, ...section };
    });

    it('prints every name in full', async () => {
      const { people, pages } = await layoutOnce();

      const text = pages.map(page => page.text.replaceAll(' ', '')).join('');
      expect(
        people.filter(({ name }) => !text.includes(name.replaceAll(' ', ''))),
      ).toEqual([]);
    });

    it('has no overlapping text or portraits', async () => {
      const { pages } = await layoutOnce();

      expect(
        pages.flatMap(({ lines, photos }) =>
          listOverlappingPairs([...lines, ...photos]),
        ),
      ).toEqual([]);
    });

    it('stays inside the safe area', async () => {
      const { pages } = await layoutOnce();

      expect(
        pages.flatMap(({ elements, safeArea }) =>
          elements.filter(
            element => element.kind !== 'path' && !isInside(element, safeArea),
          ),
        ),
      ).toEqual([]);
    });

    it('sets names at 9 pt or more, and other text at 7 pt or more', async () => {
      const { pages } = await layoutOnce();

      expect(
        pages
          .flatMap(({ lines }) => lines)
          .filter(
            ({ style }) =>
              style.size < (style.font === TEXT_STYLES.treeName.font ? 9 : 7),
          ),
      ).toEqual([]);
    });

    it('sets the headings that it lists for the contents', async () => {
      const { pages, listedHeadings } = await layoutOnce();

      expect(pages.flatMap(({ headings }) => headings)).toEqual(listedHeadings);
    });
  });
});

it.each(Object.entries(TRIM_SIZES))(
  'has at most one page of under 25 words for any small family on a %s page',
  async (_, trimSize) => {
    const sparsePageCounts = [];
    for (const personCount of range(2, 40)) {
      const graph = buildLargeGraph(personCount, personCount);
      for (const { person } of graph.nodes) {
        Object.assign(person, { name: 'Ann Lee', birth: null, death: null });
      }
      const taggedPeople = [graph.nodes[1].person];
      const { pages } = await layoutTestSection(graph, {
        trimSize,
        taggedPeople,
      });
      sparsePageCounts.push(
        pages.filter(({ elements }) => isSparse(elements)).length,
      );
    }

    expect(Math.max(...sparsePageCounts)).toBeLessThanOrEqual(1);
  },
);

it('has no page for a storyteller without a relative', async () => {
  const { pages } = await layoutTestSection(buildFamily(['Me']).graph);

  expect(pages).toEqual([]);
});

it.each([
  ['prints a portrait in the tree and the index', PORTRAIT, 2],
  ['does not enlarge a tiny portrait', { ...PORTRAIT, width: 40 }, 0],
])('%s', async (_, portrait, expectedPhotoCount) => {
  const { pages } = await layoutTestSection(buildFamily(['Me = Tom']).graph, {
    portraitsByPersonId: new Map([['Tom', portrait]]),
  });

  expect(pages[0].photos).toHaveLength(expectedPhotoCount);
});

it('refers from a person to another page that shows them', async () => {
  const { pages } = await layoutTestSection(buildLargeGraph(300));

  const references = pages.flatMap(({ text, pageNumber }) =>
    [...text.matchAll(/(N\d+x) (?:b\. )?[\d–]+ page (\d+)/g)].map(
      ([, name, target]) => ({
        name,
        sourcePageNumber: pageNumber,
        targetPage: pages.find(page => page.pageNumber === Number(target)),
      }),
    ),
  );
  expect(references.length).toBeGreaterThanOrEqual(pages.length);
  for (const { name, sourcePageNumber, targetPage } of references) {
    expect(targetPage?.pageNumber).not.toBe(sourcePageNumber);
    expect(targetPage?.text).toContain(name);
  }
});

it('centers the parent of a branch above the children', async () => {
  const { graph } = buildFamily(['Gran > Me', 'Mum > Ann, Bob, Cyd, Dot, Eve']);

  const { pages } = await layoutTestSection(graph);

  const [parentX, childX] = ['Mum', 'Cyd'].map(name => {
    // The branch's caption and the index also name the parent, in other styles.
    const line = pages[0].lines.find(
      ({ text, style }) =>
        text === name && style.font === TEXT_STYLES.treeName.font,
    );
    return line ? line.x + line.width / 2 : NaN;
  });
  expect(parentX).toBeCloseTo(childX, 0);
});

it('splitBranches draws every parent relation in some branch', async () => {
  const graph = buildLargeGraph(300);
  const options = {
    nodeWidth: 60,
    nodeHeight: 50,
    avatarSize: 24,
    columnGap: 9,
    rowGap: 13,
    laneGap: 3,
  };

  const branches = await runInSlices(
    splitBranches(graph, {
      getLayoutOptions: () => options,
      maxWidth: 320,
      getMaxHeight: () => 500,
    }),
    new AbortController().signal,
  );

  const connectors = branches.flatMap(({ layout }) => layout.connectors);
  const undrawn = graph.nodes.flatMap(({ person, parents }) =>
    parents.filter(
      parent =>
        !connectors.some(
          ({ parentIds, childIds }) =>
            parentIds.includes(parent.person.id) &&
            childIds.includes(person.id),
        ),
    ),
  );
  expect(undrawn.map(({ person }) => person.name)).toEqual([]);
});
