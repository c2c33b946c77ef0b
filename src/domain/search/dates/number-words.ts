const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';

const DAYS_BY_ORDINAL = new Map([
  ...ORDINALS.split(' ').map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
]);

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

/** Rewrites "twenty first of june" as "21 of june". Without "of", as in "our first june", it is no day. */
export function replaceOrdinalDay(text: string): string {
  const [, tens = '', ordinal = '', rest] =
    /^(?:(twenty|thirty) )?([a-z]+)( of .+)$/.exec(text) ?? [];
  const day = DAYS_BY_ORDINAL.get(ordinal);
  if (!day) return text;
  return `${Number(DIGITS_BY_WORD.get(tens) ?? 0) + day}${rest}`;
}
