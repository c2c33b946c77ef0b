import { findPeople, indexPeople } from '@/domain/search/person-search';
import { parseQuery } from '@/domain/search/query';
import { buildSearchPerson } from '../../support/search';

const index = indexPeople([
  buildSearchPerson('story', { name: 'Zoë Ashworth', listLabel: 'Cousin' }),
  buildSearchPerson('story', { name: '王小明' }),
  buildSearchPerson('story', { name: 'Unknown parent', isPlaceholder: true }),
]);

it.each([
  ['ash zoe', ['Zoë Ashworth']],
  ['cousin', ['Zoë Ashworth']],
  ['小明', ['王小明']],
  ['worth', []],
  ['unknown', []],
  ['*', []],
])('findPeople answers %s with %j', (query, expectedNames) => {
  const people = findPeople(index, parseQuery(query));

  expect(people.map(person => person.name)).toEqual(expectedNames);
});
