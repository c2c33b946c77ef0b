import { range } from 'es-toolkit';
import { EMPTY_JSON_SCAN, scanJsonChunk } from '@/domain/json';

function scanChunks(chunks: string[]) {
  return chunks
    .map(chunk => new TextEncoder().encode(chunk))
    .reduce(scanJsonChunk, EMPTY_JSON_SCAN);
}

it.each([
  ['[1,2,3]', 4],
  ['{"a":[1],"b":2}', 4],
  ['["a,[{"]', 2],
  [String.raw`["a\",[","\\",1]`, 4],
])('valueCount of %s is %i', (text, expectedCount) => {
  expect(scanChunks([text]).valueCount).toBe(expectedCount);
});

it.each([
  ['[1,"a,b",2]', 5],
  ['[1,      2]', 8],
  ['["unterminated', 13],
])('maxValueByteCount of %s is %i', (text, expectedCount) => {
  expect(scanChunks([text]).maxValueByteCount).toBe(expectedCount);
});

it('gives the same result wherever a chunk ends', () => {
  const text = String.raw`{"a":["b\",[","\\",1]}`;

  const scans = range(text.length).map(offset =>
    scanChunks([text.slice(0, offset), text.slice(offset)]),
  );

  expect(scans).toEqual(scans.map(() => scanChunks([text])));
});
