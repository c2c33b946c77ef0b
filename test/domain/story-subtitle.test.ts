import { getDefaultSubtitle } from '@/domain/story-subtitle';

const BIRTH = {
  date: '1947-03-09',
  precision: 'day',
  isApproximate: false,
} as const;

it.each([
  [{ birth: BIRTH }, 'It all began in 1947'],
  [{ birth: { ...BIRTH, isApproximate: true } }, 'It all began around 1947'],
  [{ birth: null }, null],
  [undefined, null],
])('the default subtitle of storyteller %j is %s', (self, expected) => {
  expect(getDefaultSubtitle(self)).toBe(expected);
});
