const QUOTE = 0x22;
const COMMA = 0x2c;
const OPENING_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;

/**
 * Returns an upper bound of the number of values in UTF-8 JSON, without allocating them.
 * Three bytes can become an object of 60, so a limit on bytes alone does not bound memory.
 */
export function countJsonValues(bytes: Uint8Array): number {
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      if (byte === BACKSLASH) index++;
    } else if (
      byte === COMMA ||
      byte === OPENING_BRACKET ||
      byte === OPENING_BRACE
    ) {
      valueCount++;
    }
  }
  return valueCount;
}
