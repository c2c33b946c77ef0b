import { buildFamilyGraph } from '@/domain/family/graph';
import { createPerson } from '@/domain/family/person-input';
import { writeGedcom } from '@/domain/gedcom/write-gedcom';

it.each([
  ['Kovács Anna', 'Anna', '/Kovács/ Anna'],
  ['John Smith Jr.', null, 'John /Smith/ Jr.'],
  ['Piet van der Berg', null, 'Piet /van der Berg/'],
])('an export marks the surname of %s', (name, shortName, expectedValue) => {
  const person = createPerson({
    id: 'id',
    storyId: '',
    name,
    shortName,
    createdAt: 0,
  });

  expect(writeGedcom(buildFamilyGraph([person], []))).toContain(
    `INDI\r\n1 NAME ${expectedValue}\r\n1 _UID`,
  );
});
