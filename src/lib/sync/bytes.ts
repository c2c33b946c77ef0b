import { sumBy } from 'es-toolkit';

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
