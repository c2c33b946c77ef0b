// An M4A is a tree of boxes: a 32-bit size, a four-letter type, then the content (ISO/IEC 14496-12).
import type { FileSystem } from '@/services/file-system';

const HEADER_BYTE_COUNT = 8;
/** The header of a box whose size field is 1, and whose real size follows in 64 bits. */
const LARGE_HEADER_BYTE_COUNT = 16;
/** In `stco` and `co64`, the version, flags and entry count precede the entries. */
const CHUNK_TABLE_OFFSET = 8;
/** In `hdlr`, the version, flags and a reserved field precede the handler type. */
const HANDLER_TYPE_OFFSET = 8;

const CONTAINER_TYPES = [
  'moov',
  'trak',
  'mdia',
  'minf',
  'stbl',
  'moof',
  'traf',
];

export interface M4aFile {
  fileSystem: FileSystem;
  path: string;
}

export interface Box {
  type: string;
  offset: number;
  contentOffset: number;
  endOffset: number;
  children: Box[];
}

/** Returns null when a box in the range is malformed. */
export async function readBoxes(
  file: M4aFile,
  startOffset: number,
  endOffset: number,
): Promise<Box[] | null> {
  const { fileSystem, path } = file;
  const boxes = [];
  for (let offset = startOffset; offset + HEADER_BYTE_COUNT <= endOffset;) {
    const header = parseHeader(
      await fileSystem.readRange(path, offset, LARGE_HEADER_BYTE_COUNT),
      offset,
      endOffset,
    );
    if (!header) return null;
    const children = CONTAINER_TYPES.includes(header.type)
      ? await readBoxes(file, header.contentOffset, header.endOffset)
      : [];
    if (!children) return null;
    boxes.push({ ...header, children });
    offset = header.endOffset;
  }
  return boxes;
}

/** Finds the boxes of `types` at any depth, in file order, without looking inside a match. */
export function findBoxes(boxes: Box[], types: string[]): Box[] {
  return boxes.flatMap(box =>
    types.includes(box.type) ? [box] : findBoxes(box.children, types),
  );
}

export async function isAudioTrack(
  { fileSystem, path }: M4aFile,
  track: Box,
): Promise<boolean> {
  const [handler] = findBoxes(track.children, ['hdlr']);
  if (!handler) return false;
  const offset = handler.contentOffset + HANDLER_TYPE_OFFSET;
  return parseType(await fileSystem.readRange(path, offset, 4)) === 'soun';
}

/** A chunk is a run of one track's samples. Returns the file offset of each chunk of `tracks`. */
export async function readChunkOffsets(
  { fileSystem, path }: M4aFile,
  tracks: Box[],
): Promise<number[]> {
  const offsets = [];
  for (const table of findBoxes(tracks, ['stco', 'co64'])) {
    const start = table.contentOffset + CHUNK_TABLE_OFFSET;
    if (start >= table.endOffset) continue;
    const view = createView(
      await fileSystem.readRange(path, start, table.endOffset - start),
    );
    const step = table.type === 'co64' ? 8 : 4;
    for (let index = 0; index + step <= view.byteLength; index += step) {
      offsets.push(step === 8 ? getUint64(view, index) : view.getUint32(index));
    }
  }
  return offsets;
}

function parseHeader(
  bytes: Uint8Array,
  offset: number,
  parentEndOffset: number,
): Omit<Box, 'children'> | null {
  const view = createView(bytes);
  const sizeField = view.getUint32(0);
  const isLarge = sizeField === 1 && bytes.length === LARGE_HEADER_BYTE_COUNT;
  const size = isLarge ? getUint64(view, HEADER_BYTE_COUNT) : sizeField;
  const contentOffset =
    offset + (isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT);
  // A size of 0 means that the box runs to the end.
  const endOffset = size === 0 ? parentEndOffset : offset + size;
  if (endOffset < contentOffset || endOffset > parentEndOffset) return null;
  const type = parseType(bytes.subarray(4, HEADER_BYTE_COUNT));
  return { type, offset, contentOffset, endOffset };
}

function parseType(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, index: number): number {
  return view.getUint32(index) * 2 ** 32 + view.getUint32(index + 4);
}
