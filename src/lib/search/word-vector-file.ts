// Layout, little-endian: a uint32 word count; for each word a float32 scale and
// its int8 components; then the words in ASCII, separated by spaces.
import { strFromU8, strToU8 } from 'fflate';

export const WORD_VECTORS_ASSET_NAME = 'search/word-vectors.bin';
export const WORD_DIMENSION_COUNT = 100;

const HEADER_SIZE = 4;
const SCALE_SIZE = 4;
const ROW_SIZE = SCALE_SIZE + WORD_DIMENSION_COUNT;
const MAX_INT8 = 127;

/** The word's vector is `components` multiplied by `scale`. */
interface QuantizedVector {
  scale: number;
  components: Int8Array;
}

export type WordVectorLookup = (word: string) => QuantizedVector | undefined;

/** @public Used by tools/word-vectors/build.ts. */
export function encodeWordVectors(
  entries: { word: string; vector: Float32Array }[],
): Uint8Array {
  const wordBytes = strToU8(entries.map(({ word }) => word).join(' '));
  const bytes = new Uint8Array(getRowOffset(entries.length) + wordBytes.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, entries.length, true);
  entries.forEach(({ vector }, rowIndex) => {
    const scale = Math.max(...vector.map(Math.abs)) / MAX_INT8;
    view.setFloat32(getRowOffset(rowIndex), scale, true);
    bytes.set(
      vector.map(value => Math.round(value / scale)),
      getRowOffset(rowIndex) + SCALE_SIZE,
    );
  });
  bytes.set(wordBytes, getRowOffset(entries.length));
  return bytes;
}

/** Returns the vocabulary, the most frequent word first. */
export function decodeWords(bytes: Uint8Array): string[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const wordCount = view.getUint32(0, true);
  const wordBytes = bytes.subarray(getRowOffset(wordCount));
  const words = strFromU8(wordBytes, true).split(' ');
  if (words.length !== wordCount) {
    throw new Error(`wordCount is ${wordCount}, but found ${words.length}`);
  }
  return words;
}

export function decodeWordVectors(bytes: Uint8Array): WordVectorLookup {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const words = decodeWords(bytes);
  const rowIndexes = new Map(words.map((word, rowIndex) => [word, rowIndex]));

  return word => {
    const rowIndex = rowIndexes.get(word);
    if (rowIndex === undefined) return undefined;
    const offset = getRowOffset(rowIndex);
    return {
      scale: view.getFloat32(offset, true),
      components: new Int8Array(
        bytes.buffer,
        bytes.byteOffset + offset + SCALE_SIZE,
        WORD_DIMENSION_COUNT,
      ),
    };
  };
}

function getRowOffset(rowIndex: number): number {
  return HEADER_SIZE + rowIndex * ROW_SIZE;
}
