import { sumBy } from 'es-toolkit';

export function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const [firstChunk] = chunks;
  if (firstChunk && chunks.length === 1) return firstChunk;
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
