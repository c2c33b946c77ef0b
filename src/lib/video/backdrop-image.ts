import { decode, isBlurhashValid } from 'blurhash';
import { BACKDROP_BRIGHTNESS } from '@/theme/slideshow-theme';

/** A multiple of 4, so that a row of the BMP needs no padding. */
const SIZE = 48;
const FILE_HEADER_BYTE_COUNT = 14;
const INFO_HEADER_BYTE_COUNT = 40;
const PIXEL_OFFSET = FILE_HEADER_BYTE_COUNT + INFO_HEADER_BYTE_COUNT;
const BLACK_BLURHASH = '000000';

/** Returns the darkened blur as a 24-bit BMP, which every platform decodes and which needs no encoder. */
export function createBackdropImage(blurhash: string): Uint8Array {
  // A restored backup can hold any string as a blurhash.
  const { result: isValid } = isBlurhashValid(blurhash);
  const rgba = decode(isValid ? blurhash : BLACK_BLURHASH, SIZE, SIZE);
  const bytes = new Uint8Array(PIXEL_OFFSET + 3 * SIZE * SIZE);
  writeHeaders(new DataView(bytes.buffer));
  // Rows run from the bottom up, and channels are in the order blue, green, red.
  let offset = PIXEL_OFFSET;
  for (let y = SIZE - 1; y >= 0; y--) {
    for (let x = 0; x < SIZE; x++) {
      for (let channel = 2; channel >= 0; channel--) {
        const value = rgba[4 * (y * SIZE + x) + channel] ?? 0;
        bytes[offset++] = Math.round(value * BACKDROP_BRIGHTNESS);
      }
    }
  }
  return bytes;
}

function writeHeaders(view: DataView): void {
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, view.byteLength, true);
  view.setUint32(10, PIXEL_OFFSET, true);
  view.setUint32(14, INFO_HEADER_BYTE_COUNT, true);
  view.setInt32(18, SIZE, true); // Width
  view.setInt32(22, SIZE, true); // Height
  view.setUint16(26, 1, true); // Planes
  view.setUint16(28, 24, true); // Bits per pixel
}
