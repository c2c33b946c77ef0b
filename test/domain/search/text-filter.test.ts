import { filterEntries, toSearchText } from '@/domain/search/text-filter';

const NAMES = ['Zoë Ashworth', 'Seán O’Neill', '王小明', '김민수', 'עֲקִיבָא'];
const entries = NAMES.map(name => ({ name, searchText: toSearchText(name) }));

it.each([
  ['ash ZOE', ['Zoë Ashworth']],
  ["o'neill", ['Seán O’Neill']],
  ['oneill', ['Seán O’Neill']],
  ['oʼneill', ['Seán O’Neill']],
  ['민수', ['김민수']],
  ['עקיבא', ['עֲקִיבָא']],
  ['my zoe', ['Zoë Ashworth']],
  ['小明', ['王小明']],
  ['worth', []],
  [' ', NAMES],
])('filterEntries answers "%s" with %j', (query, expectedNames) => {
  expect(filterEntries(entries, query).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
