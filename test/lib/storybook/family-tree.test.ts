import { randomUUID } from 'node:crypto';
import { chunk, range } from 'es-toolkit';
import { insertRecords } from '@/db/records';
import { buildFamilyGraph, type RelationLink } from '@/domain/family/graph';
import { createPerson } from '@/domain/family/person-input';
import { createParentLink } from '@/domain/family/links';
import { runInSlices } from '@/lib/time-slicing';
import { splitBranches } from '@/lib/storybook/tree/split-branches';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';
import { createTestStory } from '../../support/factories';
import type { PdfText } from '../../support/read-pdf';
import { makeAndReadBook } from '../../support/storybook';

type Family = ReturnType<typeof buildGeneratedFamily>;

/** Gives everyone a name of their own, so that a missing person shows. */
function buildLargeFamily(storyId: string): Family {
  const { people, relations } = buildGeneratedFamily({
    storyId,
    personCount: 300,
  });
  return {
    people: people.map((person, index) => ({
      ...person,
      name: `${person.name} N${index}x`,
    })),
    relations,
  };
}

function buildFamily(
  storyId: string,
  names: string[],
  createLinks: (ids: string[]) => RelationLink[],
): Family {
  const people = names.map((name, createdAt) =>
    createPerson({ id: randomUUID(), storyId, name, createdAt }),
  );
  const links = createLinks(people.map(({ id }) => id));
  return {
    people,
    relations: links.map(link => ({ ...link, id: randomUUID(), storyId })),
  };
}

const FAMILIES: [string, (storyId: string) => Family][] = [
  ['300 people', buildLargeFamily],
  [
    'a parent of 40 children with the longest names',
    storyId =>
      buildFamily(
        storyId,
        range(41).map(index =>
          `N${index}x ${'Wolfeschlegelsteinhausen '.repeat(5)}`.slice(0, 120),
        ),
        ([parentId, ...childIds]) =>
          childIds.map(childId => createParentLink(parentId, childId)),
      ),
  ],
  [
    '15 unrelated pairs',
    storyId =>
      buildFamily(
        storyId,
        range(30).map(index => `Ann N${index}x`),
        ids =>
          chunk(ids, 2).map(([parentId, childId]) =>
            createParentLink(parentId, childId),
          ),
      ),
  ],
  [
    'a cycle and a third parent merged by sync',
    storyId =>
      buildFamily(storyId, ['Ann', 'Bob', 'Cyd', 'Dot', 'Eve'], ids =>
        [
          [0, 1],
          [1, 2],
          [2, 0],
          [3, 1],
          [4, 1],
        ].map(([parent, child]) => createParentLink(ids[parent], ids[child])),
      ),
  ],
];

async function printFamily(build: (storyId: string) => Family) {
  const story = await createTestStory();
  const { people, relations } = build(story.storyId);
  await story.database.write(async transaction => {
    await insertRecords(transaction, 'person', people);
    await insertRecords(transaction, 'relation', relations);
  });
  const { pages } = await makeAndReadBook(story);
  return { people, treePages: pages.slice(1, -1) };
}

function areOverlapping(first: PdfText, second: PdfText) {
  const tolerance = 0.01;
  return (
    first.x + tolerance < second.x + second.width &&
    second.x + tolerance < first.x + first.width &&
    first.y < second.y + second.fontSize &&
    second.y < first.y + first.fontSize
  );
}

describe.each(FAMILIES)('the tree of %s', (_, build) => {
  it('prints every name in full', async () => {
    const { people, treePages } = await printFamily(build);

    const text = treePages
      .map(page => page.text)
      .join('')
      .replaceAll(' ', '');
    expect(
      people.filter(({ name }) => !text.includes(name.replaceAll(' ', ''))),
    ).toEqual([]);
  });

  it('has no overlapping labels', async () => {
    const { treePages } = await printFamily(build);

    const overlapping = treePages.flatMap(({ texts }) =>
      texts.filter((first, index) =>
        texts.slice(index + 1).some(second => areOverlapping(first, second)),
      ),
    );
    expect(overlapping).toEqual([]);
  });

  it('sets no text smaller than 7 pt', async () => {
    const { treePages } = await printFamily(build);

    const sizes = treePages.flatMap(({ texts }) =>
      texts.map(({ fontSize }) => fontSize),
    );
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(7);
  });
});

it('refers from a person to another page that shows them', async () => {
  const { treePages } = await printFamily(buildLargeFamily);

  const references = treePages.flatMap(({ text, pageNumber }) =>
    [...text.matchAll(/page (\d+) [A-Za-z ]+? (N\d+x)/g)].map(
      ([, target, name]) => ({
        name,
        sourcePageNumber: pageNumber,
        targetPage: treePages.find(page => page.pageNumber === Number(target)),
      }),
    ),
  );
  expect(references.length).toBeGreaterThanOrEqual(treePages.length);
  for (const { name, sourcePageNumber, targetPage } of references) {
    expect(targetPage?.pageNumber).not.toBe(sourcePageNumber);
    expect(targetPage?.text).toContain(name);
  }
});

it('centers the parent of a branch above the children', async () => {
  const names = ['Gran', 'Pat', 'Mum', 'Ann', 'Bob', 'Cyd', 'Dot', 'Eve'];

  const { treePages } = await printFamily(storyId =>
    buildFamily(storyId, names, ([granId, patId, parentId, ...childIds]) => [
      createParentLink(granId, patId),
      ...childIds.map(childId => createParentLink(parentId, childId)),
    ]),
  );

  const [parentX, childX] = ['Mum', 'Cyd'].map(name => {
    // The branch's caption also names the parent, before the tree.
    const { x, width } = treePages[1].texts.findLast(
      ({ text }) => text === name,
    ) as PdfText;
    return x + width / 2;
  });
  expect(parentX).toBeCloseTo(childX, 0);
});

it('splitBranches draws every parent relation in some branch', async () => {
  const { people, relations } = buildLargeFamily(randomUUID());
  const options = {
    nodeWidth: 60,
    nodeHeight: 50,
    avatarSize: 24,
    columnGap: 9,
    rowGap: 13,
    laneGap: 3,
  };

  const branches = await runInSlices(
    splitBranches(buildFamilyGraph(people, relations), {
      getLayoutOptions: () => options,
      canFit: ({ width }) => width <= 700,
    }),
    new AbortController().signal,
  );

  const connectors = branches.flatMap(({ layout }) => layout.connectors);
  const undrawn = relations.filter(
    ({ kind, fromPersonId, toPersonId }) =>
      kind === 'parent' &&
      !connectors.some(
        ({ parentIds, childIds }) =>
          parentIds.includes(fromPersonId) && childIds.includes(toPersonId),
      ),
  );
  expect(undrawn).toEqual([]);
});
