import { memoize } from 'es-toolkit';
import iconv from 'iconv-lite';
// read-gedcom exports its ANSEL decoder only from this module.
import { decodeAnsel } from 'read-gedcom/dist/cjs/parse/decoding/ansel';
import { UserFacingError } from '@/domain/errors';
import { MAX_VALUE_LENGTH } from '@/domain/gedcom/parse-lines';

export interface Declaration {
  /** The header's CHAR value. GEDCOM 7 has none, and is UTF-8. */
  characterSet: string;
  /** An iconv-lite name, or `ANSEL`. */
  encoding: string;
  /** True when the file's first bytes prove the encoding. */
  hasSignature: boolean;
}

interface LineDecoder {
  /** Returns the lines that `bytes` completes. */
  write(bytes: Uint8Array): string;
  end(): string;
}

const MAX_LINE_LENGTH = 2 * MAX_VALUE_LENGTH;

export const HEADER_LENGTH = 16_384;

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
  'UTF-8': 'utf-8',
};

/**
 * One non-ASCII character in ANSEL: a prefix byte, such as a diacritic, with the next
 * byte, or a single byte. iconv-lite's latin1 maps some of 0x80 to 0x9F above U+00FF.
 */
const ANSEL_CHARACTER_PATTERN = /[\xD7-\xD9\xE0-\xFF][\s\S]|[\x80-\uFFFF]/g;

/** Reads what the first `HEADER_LENGTH` bytes of a file say of its character set. */
export function readDeclaration(bytes: Uint8Array): Declaration {
  const header = iconv.decode(bytes.subarray(0, HEADER_LENGTH), 'latin1');
  const characterSet =
    /^[ \t]*1\s+CHAR[ \t]+(\S.{0,30})/m
      .exec(header)?.[1]
      ?.trim()
      .toUpperCase() ?? 'UTF-8';
  const signed = ENCODINGS_BY_SIGNATURE.find(({ signature }) =>
    header.startsWith(signature),
  );
  const encoding =
    signed?.encoding ??
    ENCODINGS_BY_CHARACTER_SET[characterSet] ??
    characterSet;
  if (encoding === 'ANSEL' || iconv.encodingExists(encoding))
    return { characterSet, encoding, hasSignature: signed !== undefined };
  throw new UserFacingError(
    `character set ${characterSet} is not supported`,
    `This file is written in a character set, ${characterSet}, that Heartwood can’t read. Export it again as UTF-8.`,
  );
}

/** Decodes a file block by block. Of a line that outgrows its block, only the start is kept. */
export function createLineDecoder(encoding: string): LineDecoder {
  const isAnsel = encoding === 'ANSEL';
  const decoder = iconv.getDecoder(isAnsel ? 'latin1' : encoding);
  const convertLines = isAnsel ? convertAnsel : (lines: string) => lines;
  let partialLine = '';
  return {
    write(bytes) {
      const text = partialLine + decoder.write(bytes);
      const endIndex =
        Math.max(text.lastIndexOf('\n'), text.lastIndexOf('\r')) + 1;
      partialLine = text.slice(endIndex, endIndex + MAX_LINE_LENGTH);
      return convertLines(text.slice(0, endIndex));
    },
    end: () => convertLines(partialLine + (decoder.end() ?? '')),
  };
}

/** Decodes bytes that are already in memory. */
export function decodeGedcom(
  bytes: Uint8Array,
  encoding = readDeclaration(bytes).encoding,
): string {
  const decoder = createLineDecoder(encoding);
  return decoder.write(bytes) + decoder.end();
}

/** `decodeAnsel` allocates a string for each byte, so it gets only the distinct non-ASCII characters: six times faster on Hermes. */
function convertAnsel(latin1Text: string): string {
  const decodeCharacter = memoize((character: string) =>
    decodeAnsel(new Uint8Array(iconv.encode(character, 'latin1')).buffer),
  );
  return latin1Text.replace(ANSEL_CHARACTER_PATTERN, decodeCharacter);
}
