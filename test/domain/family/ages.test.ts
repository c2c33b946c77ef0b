import { formatAge, formatDecadeAges } from '@/domain/family/ages';
import { buildDate } from '../../support/family-factories';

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
    expect(formatAge(buildDate(birth), buildDate(date))).toBe(expected);
  });

  it('says "about" when a date is approximate', () => {
    expect(formatAge(buildDate('1956', true), buildDate('1979-06-16'))).toBe(
      'You were about 23',
    );
  });
});

describe('formatDecadeAges', () => {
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
      expect(formatDecadeAges(buildDate(birth), decade, 2026)).toBe(expected);
    },
  );
});
