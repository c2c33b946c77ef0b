import type { FileSystem } from '@/services/file-system';
import { concatBytes } from '../bytes';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended and progressive: the encodings that PDF readers decode. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** APP1 holds EXIF and XMP, APP13 holds IPTC, and COM a comment. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];
/** The marker, the length and the fields of `JpegFrame`. */
const FRAME_BYTE_COUNT = 10;
/** Covers the header of any file that import writes. */
const USUAL_HEADER_BYTE_COUNT = 8 * 1024;

interface JpegFrame {
  width: number;
  height: number;
  componentCount: number;
}

/** The JPEG without metadata is `prefix`, then the file from `bodyOffset` to its end. */
export interface StrippedJpeg extends JpegFrame {
  path: string;
  prefix: Uint8Array;
  bodyOffset: number;
  bodyByteCount: number;
}

/** Reads only the header. Returns null when the file is missing or its header is damaged. */
export async function readStrippedJpeg(
  fileSystem: FileSystem,
  path: string,
): Promise<StrippedJpeg | null> {
  const file = await fileSystem.getFileInfo(path);
  if (!file) return null;
  const header =
    parseHeader(await fileSystem.readRange(path, 0, USUAL_HEADER_BYTE_COUNT)) ??
    parseHeader(await fileSystem.readBytes(path));
  if (!header) return null;
  return { ...header, path, bodyByteCount: file.size - header.bodyOffset };
}

function parseHeader(
  bytes: Uint8Array,
): Omit<StrippedJpeg, 'path' | 'bodyByteCount'> | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;

  const prefixParts = [];
  let bodyOffset = 0;
  let frame: JpegFrame | null = null;
  for (let offset = 2; offset + FRAME_BYTE_COUNT <= bytes.length;) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN) {
      return (
        frame && { ...frame, prefix: concatBytes(prefixParts), bodyOffset }
      );
    }
    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    if (METADATA_MARKERS.includes(marker)) {
      prefixParts.push(bytes.slice(bodyOffset, offset));
      bodyOffset = segmentEnd;
    } else if (FRAME_MARKERS.includes(marker)) {
      frame = {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
        componentCount: view.getUint8(offset + 9),
      };
    }
    offset = segmentEnd;
  }
  return null;
}
