import { range } from 'es-toolkit';
import { decodeAnsel } from 'read-gedcom/dist/cjs/parse/decoding/ansel';
import { decodeGedcom } from '@/lib/gedcom/decode-gedcom';

const HEADER = new TextEncoder().encode('0 HEAD\n1 CHAR ANSEL\n');
const SPACE = 0x20;

test('decodes every pair of ANSEL bytes as read-gedcom does', () => {
  const pairs = range(256).flatMap(first =>
    range(256).flatMap(second => [first, second, SPACE]),
  );
  const bytes = new Uint8Array([...HEADER, ...pairs]);

  expect(decodeGedcom(bytes)).toBe(decodeAnsel(bytes.buffer));
});
