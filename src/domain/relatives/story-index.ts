import { groupBy, memoize, sortBy, uniq } from 'es-toolkit';
import type { BackupMoment } from '../backup/manifest';
import type { StoredImage } from '../photo-image';
import type { Steps } from '../steps';
import { listMemories, type Memory } from './memories';
import { getOriginId } from './origins';
import type { ReceiveTarget, TargetMoment } from './receive-target';

/** Looks up what a story already holds of a file. Every list includes deleted moments. */
export interface StoryIndex {
  findMoment: (momentId: string) => TargetMoment | undefined;
  listMemories: (moment: TargetMoment) => Memory[];
  /** The moments that hold any of `memories`, then those of the same origin as `moment`. */
  listLinkedMoments: (
    moment: BackupMoment,
    memories: Memory[],
  ) => TargetMoment[];
  listImageOwners: (image: StoredImage) => TargetMoment[];
}

export function* createStoryIndex(target: ReceiveTarget): Steps<StoryIndex> {
  const narrationsByOwner = groupBy(target.narrations, item => item.ownerId);
  const momentsById = new Map(target.moments.map(item => [item.id, item]));
  const momentsByOrigin = groupBy(
    sortBy(target.moments, ['createdAt']),
    getOriginId,
  );
  const listStoredMemories = memoize((moment: TargetMoment): Memory[] =>
    listMemories(moment, narrationsByOwner[moment.id] ?? []),
  );
  const memoryEntries = [];
  for (const moment of target.moments) {
    for (const { originId } of listStoredMemories(moment)) {
      memoryEntries.push({ originId, moment });
    }
    yield;
  }
  const memoriesByOrigin = groupBy(memoryEntries, ({ originId }) => originId);
  const imagesByKey = groupBy(target.images, getImageKey);

  return {
    findMoment: momentId => momentsById.get(momentId),
    listMemories: listStoredMemories,
    listLinkedMoments: (moment, memories) =>
      uniq([
        ...memories
          .flatMap(({ originId }) => memoriesByOrigin[originId] ?? [])
          .map(entry => entry.moment),
        ...(momentsByOrigin[getOriginId(moment)] ?? []),
      ]),
    listImageOwners: image =>
      (imagesByKey[getImageKey(image)] ?? [])
        .filter(stored => haveSameFile(stored, image))
        .flatMap(({ ownerId }) => momentsById.get(ownerId) ?? []),
  };
}

function getImageKey({ width, height, blurhash }: StoredImage): string {
  return `${width}x${height} ${blurhash}`;
}

/** A format 1 photo has no checksum, so its size and blurhash must do. */
function haveSameFile(first: StoredImage, second: StoredImage): boolean {
  return (
    !first.checksums ||
    !second.checksums ||
    first.checksums.full.sha256 === second.checksums.full.sha256
  );
}
