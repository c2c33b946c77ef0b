import { findPeople, indexPeople } from '@/domain/search/person-search';
import { parseQuery } from '@/domain/search/query';
import { buildFamily } from '../../support/family-factories';

const { people: family } = buildFamily(['Zoe', 'Wang', 'Unknown'], {
  Zoe: { name: 'Zoë Ashworth', listLabel: 'Cousin' },
  Wang: { name: '王小明' },
  Unknown: { isPlaceholder: true },
});
const index = indexPeople(family);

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
