// An M4A is a tree of boxes: a 32-bit size, a four-letter type, then the content (ISO/IEC 14496-12).
// Metadata is overwritten at its own size, because the sample tables hold absolute offsets.
import type { FileSystem } from '@/services/file-system';

const HEADER_BYTE_COUNT = 8;
/** The header of a box whose size field is 1, and whose real size follows in 64 bits. */
const LARGE_HEADER_BYTE_COUNT = 16;
const COPY_BYTE_COUNT = 512 * 1024;

const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'moof', 'traf'];
/** Tags, the place, cover art, vendors' extensions, and padding that may hold older tags. */
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'ID32', 'free', 'skip'];
/** After their version and flags, these hold a creation and a modification time. */
const DATED_TYPES = ['mvhd', 'tkhd', 'mdhd'];

interface Box {
  type: string;
  offset: number;
  contentOffset: number;
  endOffset: number;
}

interface Patch {
  offset: number;
  bytes: Uint8Array;
}

/** Copies an M4A without its tags and times. Returns false, and writes nothing, when it is malformed. */
export async function stripM4aMetadata(
  fileSystem: FileSystem,
  sourcePath: string,
  outputPath: string,
): Promise<boolean> {
  const file = await fileSystem.getFileInfo(sourcePath);
  const boxes = file && (await listBoxes(fileSystem, sourcePath, 0, file.size));
  if (!boxes) return false;

  await fileSystem.writeBytes(outputPath, new Uint8Array());
  let offset = 0;
  for (const box of boxes) {
    const patch = await createPatch(fileSystem, sourcePath, box);
    if (!patch) continue;
    for (; offset < patch.offset; offset += COPY_BYTE_COUNT) {
      const length = Math.min(COPY_BYTE_COUNT, patch.offset - offset);
      const bytes = await fileSystem.readRange(sourcePath, offset, length);
      await fileSystem.appendBytes(outputPath, bytes);
    }
    await fileSystem.appendBytes(outputPath, patch.bytes);
    offset = patch.offset + patch.bytes.length;
  }
  if (offset < file.size) {
    await fileSystem.appendFile(outputPath, sourcePath, offset);
  }
  return true;
}

/** Lists the boxes in file order, each container replaced by its children. Null when one is malformed. */
async function listBoxes(
  fileSystem: FileSystem,
  path: string,
  startOffset: number,
  endOffset: number,
): Promise<Box[] | null> {
  const boxes = [];
  for (let offset = startOffset; offset + HEADER_BYTE_COUNT <= endOffset;) {
    const box = parseBox(
      await fileSystem.readRange(path, offset, LARGE_HEADER_BYTE_COUNT),
      offset,
      endOffset,
    );
    if (!box) return null;
    const leaves = CONTAINER_TYPES.includes(box.type)
      ? await listBoxes(fileSystem, path, box.contentOffset, box.endOffset)
      : [box];
    if (!leaves) return null;
    boxes.push(...leaves);
    offset = box.endOffset;
  }
  return boxes;
}

function parseBox(
  header: Uint8Array,
  offset: number,
  parentEndOffset: number,
): Box | null {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const sizeField = view.getUint32(0);
  const isLarge = sizeField === 1 && header.length === LARGE_HEADER_BYTE_COUNT;
  const size = isLarge
    ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
    : sizeField;
  const contentOffset =
    offset + (isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT);
  // A size of 0 means that the box runs to the end.
  const endOffset = size === 0 ? parentEndOffset : offset + size;
  if (endOffset < contentOffset || endOffset > parentEndOffset) return null;
  const type = String.fromCharCode(...header.subarray(4, HEADER_BYTE_COUNT));
  return { type, offset, contentOffset, endOffset };
}

async function createPatch(
  fileSystem: FileSystem,
  path: string,
  { type, offset, contentOffset, endOffset }: Box,
): Promise<Patch | null> {
  if (METADATA_TYPES.includes(type)) {
    const bytes = new Uint8Array(endOffset - offset);
    new DataView(bytes.buffer).setUint32(0, bytes.length);
    bytes.set(new TextEncoder().encode('free'), 4);
    return { offset, bytes };
  }
  if (!DATED_TYPES.includes(type)) return null;
  const [version] = await fileSystem.readRange(path, contentOffset, 1);
  return {
    offset: contentOffset + 4,
    bytes: new Uint8Array(version === 1 ? 16 : 8),
  };
}
