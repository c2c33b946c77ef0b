import { filterEntries, toSearchText } from '@/domain/search/text-filter';

const NAMES = ['Zoë Ashworth', 'Seán O’Neill', '王小明'];
const entries = NAMES.map(name => ({ name, searchText: toSearchText(name) }));

it.each([
  ['ash ZOE', ['Zoë Ashworth']],
  ["o'neill", ['Seán O’Neill']],
  ['小明', ['王小明']],
  ['worth', []],
  [' ', NAMES],
])('filterEntries answers "%s" with %j', (query, expectedNames) => {
  expect(filterEntries(entries, query).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
