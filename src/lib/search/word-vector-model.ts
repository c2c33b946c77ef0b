import { MONTH_NAMES } from '@/domain/dates';
import { listLifeEventKeywords } from '@/domain/search/life-event-keywords';
import { MIN_SIMILARITY } from '@/domain/search/similarity';
import { tokenizeText } from '@/domain/search/tokens';
import type { AssetReader } from '@/services/file-system';
import {
  decodeWordVectors,
  WORD_DIMENSION_COUNT,
  WORD_VECTORS_ASSET_NAME,
  type WordVectorLookup,
} from './word-vector-file';

/** The least length of a title's vector, relative to that of the text below it. */
const MIN_TITLE_RATIO = 0.6;

/** The cosine of two word-vector means above which their texts are related. */
const RELATED_COSINE = 0.185;

/**
 * The share of an embedding's squared length that one constant dimension holds.
 * It maps a cosine c to share + (1 - share) * c, and RELATED_COSINE to MIN_SIMILARITY.
 */
const CONSTANT_SHARE = (MIN_SIMILARITY - RELATED_COSINE) / (1 - RELATED_COSINE);

/** Photo import titles a moment with its date, whose month would relate it to any event. */
const DATE_PATTERN = new RegExp(
  `\\b(${MONTH_NAMES.join('|')}) \\d{4}\\b`,
  'gi',
);

/** Embeds a text as the weighted mean of its words' vectors. */
export type WordVectorModel = (text: string) => Float32Array | null;

export async function loadWordVectorModel(
  assetReader: AssetReader,
): Promise<WordVectorModel> {
  const bytes = await assetReader.readAsset(WORD_VECTORS_ASSET_NAME);
  const findVector = decodeWordVectors(bytes);
  return text => calibrateVector(sumLines(findVector, text));
}

/** The first line is a title, which a long text must not outweigh. */
function sumLines(findVector: WordVectorLookup, text: string): Float32Array {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const title = sumTitle(findVector, firstLine.replace(DATE_PATTERN, ''));
  const body = sumWordVectors(findVector, otherLines.join(' '));
  const lengthRatio = Math.hypot(...body) / (Math.hypot(...title) || 1);
  const titleWeight = Math.max(1, MIN_TITLE_RATIO * lengthRatio);
  return title.map((value, index) => value * titleWeight + (body[index] ?? 0));
}

/** A life event's synonyms count as one more word, so that "married" nears "wedding". */
function sumTitle(findVector: WordVectorLookup, title: string): Float32Array {
  const keywords = listLifeEventKeywords(title).join(' ');
  const synonyms = sumWordVectors(findVector, keywords);
  const synonymsLength = Math.hypot(...synonyms) || 1;
  return sumWordVectors(findVector, title).map(
    (value, index) => value + (synonyms[index] ?? 0) / synonymsLength,
  );
}

function sumWordVectors(
  findVector: WordVectorLookup,
  text: string,
): Float32Array {
  const sum = new Float32Array(WORD_DIMENSION_COUNT);
  for (const { term } of tokenizeText(text)) {
    const vector = findVector(term);
    if (!vector) continue;
    const { scale, components } = vector;
    for (let index = 0; index < WORD_DIMENSION_COUNT; index++) {
      sum[index] = (sum[index] ?? 0) + scale * (components[index] ?? 0);
    }
  }
  return sum;
}

function calibrateVector(vector: Float32Array): Float32Array | null {
  const length = Math.hypot(...vector);
  if (length === 0) return null;
  const scale = Math.sqrt(1 - CONSTANT_SHARE) / length;
  return Float32Array.of(
    ...vector.map(value => value * scale),
    Math.sqrt(CONSTANT_SHARE),
  );
}
