import { countJsonValues } from '@/domain/json';

it.each([
  ['[1,2,3]', 4],
  ['{"a":[1],"b":2}', 4],
  ['["a,[{"]', 2],
  [String.raw`["a\",[","\\",1]`, 4],
])('countJsonValues of %s is %i', (text, expectedCount) => {
  expect(countJsonValues(new TextEncoder().encode(text))).toBe(expectedCount);
});
