const QUOTE = 0x22;
const COMMA = 0x2c;
const OPENING_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;

/** Upper bounds for the UTF-8 JSON that was scanned so far, and the state that the next chunk needs. */
export interface JsonScan {
  valueCount: number;
  /** Includes the value's key and whitespace. */
  maxValueByteCount: number;
  lastValueByteCount: number;
  isInString: boolean;
  isEscaped: boolean;
}

export const EMPTY_JSON_SCAN: JsonScan = {
  valueCount: 1,
  maxValueByteCount: 0,
  lastValueByteCount: 0,
  isInString: false,
  isEscaped: false,
};

/**
 * Measures the values of the next chunk without allocating them. Three bytes can
 * become an object of 60, so a limit on bytes alone does not bound memory.
 */
export function scanJsonChunk(previous: JsonScan, chunk: Uint8Array): JsonScan {
  let { valueCount, maxValueByteCount, isInString, isEscaped } = previous;
  let valueOffset = -previous.lastValueByteCount;
  for (let offset = 0; offset < chunk.length; offset++) {
    const byte = chunk[offset];
    if (isEscaped) {
      isEscaped = false;
    } else if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      isEscaped = byte === BACKSLASH;
    } else if (
      byte === COMMA ||
      byte === OPENING_BRACKET ||
      byte === OPENING_BRACE
    ) {
      valueCount++;
      maxValueByteCount = Math.max(maxValueByteCount, offset - valueOffset);
      valueOffset = offset + 1;
    }
  }
  const lastValueByteCount = chunk.length - valueOffset;
  return {
    valueCount,
    maxValueByteCount: Math.max(maxValueByteCount, lastValueByteCount),
    lastValueByteCount,
    isInString,
    isEscaped,
  };
}
