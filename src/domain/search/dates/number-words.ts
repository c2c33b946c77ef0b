const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const DIGITS_BY_WORD = new Map<string, string>([
  ...UNITS.split(' ').map((word, index) => [word, `${index + 1}`] as const),
  ...TENS.split(' ').flatMap((word, index) => [
    [word, `${index + 2}0`] as const,
    [word.replace(/y$/, 'ies'), `${index + 2}0s`] as const,
  ]),
  ['noughties', '2000s'],
]);

/** Rewrites "twenty one" as "21", and "seventies" as "70s". */
export function replaceNumberWords(text: string): string {
  return text
    .replace(/[a-z]+/g, word => DIGITS_BY_WORD.get(word) ?? word)
    .replace(/\b([2-9])0 ([1-9])\b/, '$1$2');
}
