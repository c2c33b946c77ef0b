import { sliceFromPassage, splitPassages } from '@/domain/search/passages';

const FIRST = 'We walked back the long way, past the gasworks and the canal.';
const SECOND =
  'It rained. Dad said “I told you to bring a coat, didn’t I, love?”';

it.each([
  ['an empty text', ' ', []],
  ['a short text', 'It rained.', ['It rained.']],
  [
    'at the ends of sentences',
    `${FIRST}\n\n${SECOND} ${FIRST}`,
    [FIRST, SECOND, FIRST],
  ],
  ['a short remainder', `${FIRST} The end.`, [`${FIRST} The end.`]],
])('splitPassages splits %s', (_, text, expectedPassages) => {
  expect(splitPassages(text)).toEqual(expectedPassages);
});

it('splitPassages splits a text without punctuation', () => {
  expect(splitPassages('word '.repeat(200))).toHaveLength(4);
});

it('sliceFromPassage marks the omitted start', () => {
  expect(sliceFromPassage(`${FIRST} ${SECOND}`, 1)).toBe(`…${SECOND}`);
});
