// Metadata is overwritten at its own size, because the sample tables hold absolute offsets.
import { difference, sortBy } from 'es-toolkit';
import type { FileSystem } from '@/services/file-system';
import {
  findBoxes,
  isAudioTrack,
  readBoxes,
  readChunkOffsets,
  type Box,
  type M4aFile,
} from './m4a-boxes';

const COPY_BYTE_COUNT = 512 * 1024;

/** Tags, the location, cover art, vendors' extensions, links to other tracks, and padding that may hold older tags. */
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'ID32', 'tref', 'free', 'skip'];
/** After their version and flags, these hold a creation and a modification time. */
const DATED_TYPES = ['mvhd', 'tkhd', 'mdhd'];

interface Patch {
  offset: number;
  bytes: Uint8Array;
}

/**
 * Copies an M4A without its tags, times and non-audio tracks, such as chapters and timed text.
 * Returns false, and writes nothing, when they cannot all be located.
 */
export async function stripM4aMetadata(
  fileSystem: FileSystem,
  sourcePath: string,
  outputPath: string,
): Promise<boolean> {
  const file = { fileSystem, path: sourcePath };
  const info = await fileSystem.getFileInfo(sourcePath);
  const boxes = info && (await readBoxes(file, 0, info.size));
  const patches = boxes && (await createPatches(file, boxes));
  if (!patches) return false;

  await fileSystem.writeBytes(outputPath, new Uint8Array());
  let offset = 0;
  for (const patch of sortBy(patches, ['offset'])) {
    for (; offset < patch.offset; offset += COPY_BYTE_COUNT) {
      const length = Math.min(COPY_BYTE_COUNT, patch.offset - offset);
      const bytes = await fileSystem.readRange(sourcePath, offset, length);
      await fileSystem.appendBytes(outputPath, bytes);
    }
    await fileSystem.appendBytes(outputPath, patch.bytes);
    offset = patch.offset + patch.bytes.length;
  }
  if (offset < info.size) {
    await fileSystem.appendFile(outputPath, sourcePath, offset);
  }
  return true;
}

async function createPatches(
  file: M4aFile,
  boxes: Box[],
): Promise<Patch[] | null> {
  const otherTracks: Box[] = [];
  for (const track of findBoxes(boxes, ['trak'])) {
    if (!(await isAudioTrack(file, track))) otherTracks.push(track);
  }
  const samplePatches = await createSamplePatches(file, boxes, otherTracks);
  if (!samplePatches) return null;

  const findRemainingBoxes = (types: string[]): Box[] =>
    difference(findBoxes(boxes, types), findBoxes(otherTracks, types));
  const removedBoxes = [...otherTracks, ...findRemainingBoxes(METADATA_TYPES)];
  const timePatches = await Promise.all(
    findRemainingBoxes(DATED_TYPES).map(box => createTimePatch(file, box)),
  );
  return [...samplePatches, ...removedBoxes.map(createFreeBox), ...timePatches];
}

/** Zeroes each chunk of `removedTracks`, up to the next chunk of any track or the end of its `mdat`. */
async function createSamplePatches(
  file: M4aFile,
  boxes: Box[],
  removedTracks: Box[],
): Promise<Patch[] | null> {
  if (removedTracks.length === 0) return [];
  // The samples of a fragmented file are in no chunk table.
  if (findBoxes(boxes, ['moof']).length > 0) return null;

  const removedOffsets = new Set(await readChunkOffsets(file, removedTracks));
  const offsets = (await readChunkOffsets(file, boxes)).sort((a, b) => a - b);
  const dataBoxes = findBoxes(boxes, ['mdat']);
  const patches = [];
  for (const [index, offset] of offsets.entries()) {
    if (!removedOffsets.has(offset)) continue;
    const dataBox = dataBoxes.find(
      box => box.contentOffset <= offset && offset <= box.endOffset,
    );
    if (!dataBox) return null;
    const nextOffset = offsets[index + 1] ?? Infinity;
    const byteCount = Math.min(nextOffset, dataBox.endOffset) - offset;
    patches.push({ offset, bytes: new Uint8Array(byteCount) });
  }
  return patches;
}

function createFreeBox({ offset, endOffset }: Box): Patch {
  const bytes = new Uint8Array(endOffset - offset);
  new DataView(bytes.buffer).setUint32(0, bytes.length);
  bytes.set(new TextEncoder().encode('free'), 4);
  return { offset, bytes };
}

async function createTimePatch(
  { fileSystem, path }: M4aFile,
  { contentOffset }: Box,
): Promise<Patch> {
  const [version] = await fileSystem.readRange(path, contentOffset, 1);
  return {
    offset: contentOffset + 4,
    bytes: new Uint8Array(version === 1 ? 16 : 8),
  };
}
