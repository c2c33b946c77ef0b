import { chunk, range } from 'es-toolkit';
import type { Glyph } from 'fontkit';

const MAX_BLOCK_ENTRY_COUNT = 100;

/** Returns the ToUnicode CMap (ISO 32000-1, 9.10.3), which makes text selectable. A glyph's code is its index. */
export function formatUnicodeMap(glyphs: Glyph[]): string {
  const entries = glyphs.flatMap(({ codePoints }, code) => {
    const text = String.fromCodePoint(...codePoints);
    const codeUnits = range(text.length).map(index => text.charCodeAt(index));
    return text
      ? `${formatHexString([code])} ${formatHexString(codeUnits)}`
      : [];
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def',
    '/CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...chunk(entries, MAX_BLOCK_ENTRY_COUNT).flatMap(block => [
      `${block.length} beginbfchar`,
      ...block,
      'endbfchar',
    ]),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Each of `values` takes two bytes. */
export function formatHexString(values: number[]): string {
  const digits = values.map(value => value.toString(16).padStart(4, '0'));
  return `<${digits.join('')}>`;
}
