import {
  describeImplausibleDate,
  isCameraDatePlausible,
} from '@/domain/date-plausibility';

it.each([
  ['2962-01-01', 'year', 'The year 2962 is in the future.'],
  ['2027-01-11', 'day', '11 January 2027 is in the future.'],
  ['0196-01-01', 'year', 'The year 196 was about 1,800 years ago.'],
  ['1692-05-01', 'month', 'May 1692 was about 300 years ago.'],
  ['2027-01-10', 'day', null],
  ['1970-01-01', 'year', null],
  ['1800-01-01', 'year', null],
])('describeImplausibleDate of %s by %s is %j', (date, precision, expected) => {
  expect(describeImplausibleDate({ date, precision }, '2027-01-10')).toBe(
    expected,
  );
});

it.each([
  ['2091-03-04', false],
  ['1970-01-01', false],
  ['1969-12-31', false],
  ['0001-01-01', false],
  ['1970-01-02', true],
  ['1931-08-02', true],
  ['2027-01-11', true],
])('isCameraDatePlausible of %s is %s', (date, expected) => {
  const currentTime = new Date(2027, 0, 10, 12).getTime();

  expect(isCameraDatePlausible({ date, precision: 'day' }, currentTime)).toBe(
    expected,
  );
});
