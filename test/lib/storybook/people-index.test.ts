import { range } from 'es-toolkit';
import type { Person } from '@/domain/person';
import { formatPageNumbers } from '@/lib/storybook/tree/index-entries';
import { getIndexKey } from '@/lib/storybook/tree/people-index';
import { buildDate, buildFamily } from '../../support/family-factories';
import {
  FIRST_PAGE_NUMBER,
  layoutTestSection,
} from '../../support/family-section';

const EDITH = {
  name: 'Edith Hale',
  gender: 'female',
  birth: buildDate('1929'),
  death: buildDate('2016'),
} as const;
const [FRIEND] = buildFamily(['Brenda Adams']).people;

/** `pageNumbers` are the pages of the moments of each tagged person, by id. */
async function readIndex(
  pageNumbers: Record<string, number[]>,
  { edith = {} as Partial<Person>, includesTree = true } = {},
) {
  const { graph, people } = buildFamily(['Edith > Me'], {
    Edith: { ...EDITH, ...edith },
  });
  const { pages } = await layoutTestSection(graph, {
    includesTree,
    taggedPeople: [...people, FRIEND].filter(({ id }) => id in pageNumbers),
    pageNumbersByPersonId: new Map(Object.entries(pageNumbers)),
  });
  const text = pages.map(page => page.text).join(' ');
  return text.split(`${getIndexKey(includesTree)} `)[1];
}

it('gives a relative’s kinship, life dates, moments and tree page', async () => {
  expect(await readIndex({ Edith: [4, 7] })).toBe(
    `E Edith Hale Mother · 1929 – 2016 4, 7, ${FIRST_PAGE_NUMBER}`,
  );
});

it('lists friends among the relatives, by surname', async () => {
  expect(await readIndex({ Edith: [4], [FRIEND.id]: [20, 22] })).toMatch(
    /^B Brenda Adams 20, 22 E Edith Hale/,
  );
});

it('refers to no tree page in a volume without the tree', async () => {
  expect(await readIndex({ Edith: [4] }, { includesTree: false })).toMatch(
    /2016 4$/,
  );
});

it('prints the note of a relative who is in no moment', async () => {
  const edith = { note: 'Played the chapel organ.' };

  expect(await readIndex({}, { edith })).toContain(edith.note);
});

it('prints every page number of someone who is on many pages', async () => {
  const pageNumbers = range(2, 400, 2);

  const text = await readIndex(
    { [FRIEND.id]: pageNumbers },
    { includesTree: false },
  );

  expect(text.match(/\d+/g)?.map(Number)).toEqual(pageNumbers);
});

it('lists a relative who is only in the tree', async () => {
  expect(await readIndex({})).toBe(
    `E Edith Hale Mother · 1929 – 2016 ${FIRST_PAGE_NUMBER}`,
  );
});

it('is left out of a volume that has no tree and no tagged person', async () => {
  expect(await readIndex({}, { includesTree: false })).toBeUndefined();
});

it('joins three or more consecutive pages into a range', () => {
  expect(formatPageNumbers([4, 5, 12, 13, 14, 20])).toBe('4, 5, 12–14, 20');
});
