import fc from 'fast-check';
import { parseDateInput, toDateInput } from '@/domain/date-input';
import { formatCaptionDate, formatMomentDate, getDecade } from '@/domain/dates';

const DATES = {
  startDate: '2004-05-12',
  endDate: null,
  precision: 'day',
  isApproximate: false,
};

it.each([
  [{}, '12 May 2004'],
  [{ precision: 'month' }, 'May 2004'],
  [{ precision: 'year' }, '2004'],
  [{ precision: 'year', endDate: '2008-01-01' }, '2004 – 2008'],
  [{ precision: 'day', endDate: '2004-05-20' }, '12 – 20 May 2004'],
  [{ precision: 'day', endDate: '2004-06-12' }, '12 May – 12 June 2004'],
  [{ precision: 'day', endDate: '2005-05-12' }, '12 May 2004 – 12 May 2005'],
  [{ precision: 'year', isApproximate: true }, 'About 2004'],
])('formatMomentDate formats %j as %s', (overrides, expected) => {
  expect(formatMomentDate({ ...DATES, ...overrides })).toBe(expected);
});

it.each([
  ['day', 'May 2004'],
  ['month', 'May 2004'],
  ['year', '2004'],
])('formatCaptionDate formats %s precision as %s', (precision, expected) => {
  expect(formatCaptionDate({ ...DATES, precision })).toBe(expected);
});

it.each([
  ['2004-08-01', 'May 2004'],
  ['2007-08-01', 'May 2004 – August 2007'],
])('formatCaptionDate formats a range until %s as %s', (endDate, expected) => {
  expect(formatCaptionDate({ ...DATES, endDate })).toBe(expected);
});

it.each([
  ['1989-12-31', 1980],
  ['1990-01-01', 1990],
])('getDecade puts %s in %d', (date, expected) => {
  expect(getDecade(date)).toBe(expected);
});

describe('parseDateInput', () => {
  it.each([
    [{ day: '29', month: 2, year: '1900' }, 'There is no 29 February 1900.'],
    [{ day: '31', month: 4, year: '2004' }, 'There is no 31 April 2004.'],
    [
      { day: '1', month: 4, year: '62' },
      'Type the year in full, such as 1962.',
    ],
    [
      { day: '1', month: null, year: '1962' },
      'Choose the month, or switch to Year.',
    ],
    [{ day: '', month: 4, year: '1962' }, 'Type the day, or switch to Month.'],
  ])('refuses %j', (input, userMessage) => {
    expect(parseDateInput(input, 'day')).toEqual({ userMessage });
  });

  it('ignores the parts below the precision', () => {
    expect(
      parseDateInput({ day: '31', month: 2, year: '1962' }, 'year'),
    ).toEqual({ date: '1962-01-01' });
  });

  it('reads back every real date', () => {
    const dates = fc.date({
      min: new Date('1000-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, value => {
        const date = value.toISOString().slice(0, 10);
        return parseDateInput(toDateInput(date, 'day'), 'day').date === date;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('a seasonal date', () => {
  it.each([
    ['1962-07-01', null, 'Summer 1962'],
    ['1962-01-01', null, 'Winter 1962'],
    ['1962-04-01', '1962-10-01', 'Spring – Autumn 1962'],
    ['1962-07-01', '1963-04-01', 'Summer 1962 – Spring 1963'],
  ])('from %s to %s is shown as "%s"', (startDate, endDate, expectedText) => {
    const dates = {
      startDate,
      endDate,
      precision: 'month',
      isApproximate: false,
      isSeasonal: true,
    };

    expect(formatMomentDate(dates)).toBe(expectedText);
  });
});
