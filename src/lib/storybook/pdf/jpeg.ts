import { concatBytes } from '../../bytes';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended and progressive: the encodings that PDF readers decode. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** APP1 holds EXIF and XMP, APP13 holds IPTC, and COM a comment. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];

/**
 * Returns `jpeg` without its metadata segments, or null when its header is damaged.
 * Import writes none, but a restored or synced file comes from elsewhere.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array | null {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  if (jpeg.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;

  const keptParts = [];
  let partStart = 0;
  let hasFrame = false;
  for (let offset = 2; offset + 4 <= jpeg.length;) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN) {
      return hasFrame
        ? concatBytes([...keptParts, jpeg.subarray(partStart)])
        : null;
    }
    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    if (METADATA_MARKERS.includes(marker)) {
      keptParts.push(jpeg.subarray(partStart, offset));
      partStart = segmentEnd;
    }
    hasFrame ||= FRAME_MARKERS.includes(marker);
    offset = segmentEnd;
  }
  return null;
}
