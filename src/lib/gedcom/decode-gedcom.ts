import { memoize } from 'es-toolkit';
import iconv from 'iconv-lite';
// read-gedcom exports its ANSEL decoder only from this module.
import { decodeAnsel } from 'read-gedcom/dist/cjs/parse/decoding/ansel';
import { UserFacingError } from '@/domain/errors';

const HEADER_LENGTH = 16_384;

/** A file declares UTF-16, or UTF-8 over its CHAR line, by its first bytes: a byte order mark, or "0". */
const ENCODINGS_BY_SIGNATURE = [
  { signature: '\xEF\xBB\xBF', encoding: 'utf-8' },
  { signature: '\xFF\xFE', encoding: 'utf-16le' },
  { signature: '\xFE\xFF', encoding: 'utf-16be' },
  { signature: '0\0', encoding: 'utf-16le' },
  { signature: '\x000', encoding: 'utf-16be' },
];

/** The CHAR values that are not iconv-lite's own names. */
const ENCODINGS_BY_CHARACTER_SET: Record<string, string | undefined> = {
  ANSI: 'windows-1252',
  'IBM WINDOWS': 'windows-1252',
  WINDOWS: 'windows-1252',
  IBMPC: 'cp437',
  'IBM DOS': 'cp437',
  MSDOS: 'cp437',
  // A CHAR line that can be read byte by byte is not in UTF-16.
  UNICODE: 'utf-8',
  ASCII: 'utf-8',
};

/**
 * One non-ASCII character in ANSEL: a prefix byte, such as a diacritic, with the next
 * byte, or a single byte. iconv-lite's latin1 maps some of 0x80 to 0x9F above U+00FF.
 */
const ANSEL_CHARACTER_PATTERN = /[\xD7-\xD9\xE0-\xFF][\s\S]|[\x80-\uFFFF]/g;

/** Decodes the bytes in the character set that they declare. GEDCOM 7 declares none, and is UTF-8. */
export function decodeGedcom(bytes: Uint8Array): string {
  const header = iconv.decode(bytes.subarray(0, HEADER_LENGTH), 'latin1');
  const characterSet =
    /^\s*1\s+CHAR\s+(.+)/m.exec(header)?.[1]?.trim().toUpperCase() ?? 'UTF-8';
  const encoding =
    ENCODINGS_BY_SIGNATURE.find(({ signature }) => header.startsWith(signature))
      ?.encoding ??
    ENCODINGS_BY_CHARACTER_SET[characterSet] ??
    characterSet;

  if (encoding === 'ANSEL') return decodeAnselText(bytes);
  if (iconv.encodingExists(encoding)) return iconv.decode(bytes, encoding);
  throw new UserFacingError(
    `character set ${characterSet} is not supported`,
    `This file is written in a character set, ${characterSet}, that Heartwood can’t read. Export it again as UTF-8.`,
  );
}

/** `decodeAnsel` allocates a string for each byte, so it gets only the distinct non-ASCII characters. */
function decodeAnselText(bytes: Uint8Array): string {
  const decodeCharacter = memoize((character: string) =>
    decodeAnsel(new Uint8Array(iconv.encode(character, 'latin1')).buffer),
  );
  return iconv
    .decode(bytes, 'latin1')
    .replace(ANSEL_CHARACTER_PATTERN, decodeCharacter);
}
