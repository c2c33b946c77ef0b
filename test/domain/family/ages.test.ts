import {
  formatAge,
  formatAgeAtDeath,
  formatDecadeAges,
} from '@/domain/family/ages';
import { buildDate } from '../../support/family-factories';

function buildLife(birth: string, death?: string) {
  return { birth: buildDate(birth), death: death ? buildDate(death) : null };
}

describe('formatAge', () => {
  it.each([
    ['1956-03-12', '1979-03-12', 'You were 23'],
    ['1956-03-12', '1979-03-11', 'You were 22'],
    ['1956-03-12', '1979-06', 'You were 23'],
    ['1956-03-12', '1979-03', 'You were 22 or 23'],
    ['1956-03-12', '1979', 'You were 22 or 23'],
    ['1956', '1979-06-16', 'You were 22 or 23'],
    ['1956-02-29', '1959-02-28', 'You were 2'],
    ['1956-03-12', '1956', 'The year you were born'],
    ['1956-03-12', '1957-01', 'You were a baby'],
    ['1956-03-12', '1957', 'You were about 1'],
    ['1956-03-12', '1956-03-11', null],
    ['1956', '1931', null],
  ])('formats birth %s and date %s as %s', (birth, date, expected) => {
    expect(formatAge(buildLife(birth), buildDate(date))).toBe(expected);
  });

  it.each([
    ['1979-06-16', 'Edith was 50'],
    ['1929', 'The year Edith was born'],
    ['2017', null],
  ])('formats a named person’s age on %s as %s', (date, expected) => {
    expect(
      formatAge(buildLife('1929-04-18', '2016'), buildDate(date), 'Edith'),
    ).toBe(expected);
  });

  it('says "about" when a date is approximate', () => {
    expect(
      formatAge(
        { birth: buildDate('1956', true), death: null },
        buildDate('1979-06-16'),
      ),
    ).toBe('You were about 23');
  });
});

it.each([
  ['1929-04-18', '2016-01-23', 'aged 86'],
  ['1898', '1971', 'aged 72 or 73'],
  ['1898', '1898', null],
])('formatAgeAtDeath formats %s to %s as %s', (birth, death, expected) => {
  expect(formatAgeAtDeath(buildLife(birth, death))).toBe(expected);
});

describe('formatDecadeAges', () => {
  it('stops at the year of death', () => {
    expect(formatDecadeAges(buildLife('1929', '2016'), 2010, 2026)).toBe(
      'Age 81 to 87',
    );
  });

  it.each([
    ['1956', 1970, 'Age 14 to 23'],
    ['1956', 1950, 'Birth to age 3'],
    ['1959', 1950, 'Born in 1959'],
    ['1956', 2020, 'Age 64 to 70'],
    ['1956', 1940, null],
    ['1956', 2030, null],
  ])(
    'formats birth %s and decade %d in 2026 as %s',
    (birth, decade, expected) => {
      expect(formatDecadeAges(buildLife(birth), decade, 2026)).toBe(expected);
    },
  );
});
