import type { Moment } from '@/domain/moment';
import { splitPassages } from '@/domain/search/passages';
import { quantizeVector } from '@/domain/search/similarity';
import type { Embedder } from '@/services/search';
import { yieldToEventLoop } from '../cancellation';

/**
 * Returns the vector of the whole moment, then that of each passage under the
 * title if it has several. Empty when the model knows no word of the moment.
 */
export async function embedMoment(
  embedder: Embedder,
  { title, text }: Pick<Moment, 'title' | 'text'>,
): Promise<Int8Array[]> {
  const wholeVector = await embedder.embedText(`${title}\n${text}`);
  if (!wholeVector) return [];
  const passages = splitPassages(text);
  if (passages.length <= 1) return [quantizeVector(wholeVector)];

  // A batch of long moments would otherwise block the thread for several frames.
  await yieldToEventLoop();
  const passageVectors = await Promise.all(
    passages.map(passage => embedder.embedText(`${title}\n${passage}`)),
  );
  // A zero vector keeps the later passages at their indexes.
  return [wholeVector, ...passageVectors].map(vector =>
    quantizeVector(vector ?? new Float32Array(wholeVector.length)),
  );
}
