import { isCloudFailing } from '@/lib/sync/backup-reminder';

const DAY_MS = 24 * 60 * 60 * 1000;

it.each([
  ['off', 0, true],
  ['signedOut', 0, true],
  ['waiting', 6, false],
  ['waiting', 8, true],
  ['updateNeeded', 8, true],
  ['checking', 8, false],
] as const)(
  'isCloudFailing in state %s, %i days after the last sync, is %s',
  (state, dayCount, expectedResult) => {
    expect(isCloudFailing(state, 0, dayCount * DAY_MS)).toBe(expectedResult);
  },
);
