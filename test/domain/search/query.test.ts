import fc from 'fast-check';
import { expandFigures } from '@/domain/search/dates/expand-figures';
import type { DateContext } from '@/domain/search/dates/find-period';
import { getDateFilter, parseQuery } from '@/domain/search/query';
import { tokenizeText } from '@/domain/search/tokens';

const CONTEXT: DateContext = {
  subject: {
    nameTerms: ['edith'],
    birth: { date: '1956-03-12', precision: 'day', isApproximate: false },
  },
  today: '2026-07-15',
};

function formatIntervals(input: string, birth = CONTEXT.subject.birth) {
  return parseQuery(input, {
    ...CONTEXT,
    subject: { ...CONTEXT.subject, birth },
  })
    .date?.intervals.map(({ first, last }) => `${first}/${last}`)
    .join(' ');
}

it.each([
  ['16 June 1979', '1979-06-16/1979-06-16'],
  ['on the 16th of June 1979', '1979-06-16/1979-06-16'],
  ['June 16, 1979', '1979-06-16/1979-06-16'],
  ['16/6/1979', '1979-06-16/1979-06-16'],
  ['1979-06-16', '1979-06-16/1979-06-16'],
  ['16/06/79', '1979-06-16/1979-06-16'],
  ['16.6.04', '2004-06-16/2004-06-16'],
  ['6/16/1979', '1979-06-16/1979-06-16'],
  ['16 June 79', '1979-06-16/1979-06-16'],
  ['June ’79', '1979-06-01/1979-06-30'],
  ['06/1979', '1979-06-01/1979-06-30'],
  ['1979-06', '1979-06-01/1979-06-30'],
  ['2008-09', '2008-01-01/2009-12-31'],
  ['’79', '1979-01-01/1979-12-31'],
  ['31 February 1980', '1980-02-01/1980-02-29'],
  ['sept 1995', '1995-09-01/1995-09-30'],
  ['in 1976', '1976-01-01/1976-12-31'],
  ['summer of ’69', '1969-06-01/1969-08-31'],
  ['winter 1962', '1961-12-01/1962-02-28 1962-12-01/1963-02-28'],
  ['the 1960s', '1960-01-01/1969-12-31'],
  ['the seventies', '1970-01-01/1979-12-31'],
  ['nineteen sixties', '1960-01-01/1969-12-31'],
  ['late 80’s', '1986-01-01/1989-12-31'],
  ['the twenties', '1920-01-01/1929-12-31 2020-01-01/2029-12-31'],
  ['18 – 30 June 1979', '1979-06-18/1979-06-30'],
  ['between 1970 and 1975', '1970-01-01/1975-12-31'],
  ['1939-45', '1939-01-01/1945-12-31'],
  ['before 1970', '0001-01-01/1969-12-31'],
  ['after the sixties', '1970-01-01/9999-12-31'],
  ['since May 2004', '2004-05-01/9999-12-31'],
  ['prior to 1970', '0001-01-01/1969-12-31'],
  ['up to 1970', '0001-01-01/1970-12-31'],
  ['from 1970 onwards', '1970-01-01/9999-12-31'],
  ['after 1970 but before 1980', '1971-01-01/1979-12-31'],
  ['the 1960s to the 1980s', '1960-01-01/1989-12-31'],
  ['1960s-1980s', '1960-01-01/1989-12-31'],
  ['between the 60s and the 80s', '1960-01-01/1989-12-31'],
  ['60s and 80s', '1960-01-01/1969-12-31 1980-01-01/1989-12-31'],
  ['when she was 20', '1976-03-12/1977-03-11'],
  ['my early twenties', '1976-03-12/1980-03-11'],
  ['in her twenties', '1976-03-12/1986-03-11'],
  ['Edith’s twenties', '1976-03-12/1986-03-11'],
  ['when I was a child', '1956-03-12/1969-03-11'],
  ['as a teenager', '1969-03-12/1976-03-11'],
  ['when I was 20', '1976-03-12/1977-03-11'],
  ['when Edith was twenty-one', '1977-03-12/1978-03-11'],
  ['before I was 5', '0001-01-01/1961-03-11'],
  ['in my twenties', '1976-03-12/1986-03-11'],
  ['my teens', '1969-03-12/1976-03-11'],
  ['the first of June 1979', '1979-06-01/1979-06-01'],
  ['twenty-third of June 1979', '1979-06-23/1979-06-23'],
  ['last year', '2025-01-01/2025-12-31'],
  ['Whitby last year', '2025-01-01/2025-12-31'],
  ['this year', '2026-01-01/2026-12-31'],
  ['last month', '2026-06-01/2026-06-30'],
  ['last week', '2026-07-06/2026-07-12'],
  ['yesterday', '2026-07-14/2026-07-14'],
  ['a year ago', '2025-01-01/2025-12-31'],
  ['fifty years ago', '1976-01-01/1976-12-31'],
  ['in the last year', '2025-07-15/2026-07-15'],
  ['the past five years', '2021-07-15/2026-07-15'],
  ['last June', '2026-06-01/2026-06-30'],
  ['last July', '2025-07-01/2025-07-31'],
  ['last summer', '2025-06-01/2025-08-31'],
  ['last winter', '2025-12-01/2026-02-28'],
  ['before last year', '0001-01-01/2024-12-31'],
])('parseQuery reads "%s" as %s', (input, expectedIntervals) => {
  expect(formatIntervals(input)).toBe(expectedIntervals);
});

it.each([
  ['sept 1995', 'September 1995'],
  ['16 june', '16 June, any year'],
  ['16/6', '16 June, any year'],
  ['after 1970 before 1980', 'After 1970, before 1980'],
  ['before the late seventies', 'Before late 1970s'],
  ['last year', '2025'],
  ['last summer', 'Summer 2025'],
  ['aged 20', 'Age 20 (1976 – 1977)'],
])('parseQuery labels "%s" as "%s"', (input, expectedLabel) => {
  expect(parseQuery(input, CONTEXT).date?.label).toBe(expectedLabel);
});

it.each([
  'jan',
  'summer holiday',
  '19',
  'when Tom was 20',
  'marathon 42',
  'June Smith',
  'protest march',
  'my last year at school',
  'Dad’s last summer',
  'the last two years of the war',
  'last dance',
])('parseQuery does not filter "%s" by date', input => {
  expect(getDateFilter(parseQuery(input, CONTEXT))).toBeNull();
});

it.each([
  ['what happened in 1976', []],
  ['Saturday 16 June 1979', []],
  ['late 1979', []],
  ['show me photos of Mum', [['mum']]],
  ['tell me about Whitby', [['whitby']]],
  ['flower show', [['flower'], ['show']]],
  ['photos', [['photos']]],
])('parseQuery requires of "%s" the words %j', (input, expectedPhrases) => {
  expect(parseQuery(input, CONTEXT).phrases).toEqual(expectedPhrases);
});

it('expandFigures keeps the number of tokens', () => {
  const parts = fc.constantFrom(
    ...'6 16 79 1979 june é ½'.split(' '),
    ...' /.-’',
  );

  fc.assert(
    fc.property(fc.string({ unit: parts, maxLength: 12 }), text => {
      expect(tokenizeText(expandFigures(text))).toHaveLength(
        tokenizeText(text).length,
      );
    }),
    { seed: 19, numRuns: 2000 },
  );
});

it('parseQuery removes a date with its preposition from the text', () => {
  expect(parseQuery('Tom in the 1960s at sea', CONTEXT).text).toBe(
    'Tom at sea',
  );
});

it('parseQuery widens an age to a birth that is known only by its year', () => {
  const birth = {
    date: '1956-01-01',
    precision: 'year',
    isApproximate: false,
  } as const;

  expect(formatIntervals('aged 20', birth)).toBe('1976-01-01/1977-12-30');
});

it('parseQuery gives an age no interval without a birth', () => {
  expect(formatIntervals('aged 20', null)).toBe('');
});
