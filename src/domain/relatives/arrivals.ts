import { groupBy } from 'es-toolkit';
import type { BackupMoment, BackupPhoto, Manifest } from '../backup/manifest';
import { isPrivate } from '../moment';
import { getShownImage, type StoredImage } from '../photo-image';
import { listMemories, selectNewMemories, type Memory } from './memories';
import type { ReceiveTarget, TargetMoment } from './receive-target';
import type { StoryIndex } from './story-index';
import { createMomentSuggester, type Suggestion } from './suggest-moment';

/**
 * - `new`: the story has nothing of it.
 * - `updated`: it was received before or is the user's own, and now holds more.
 * - `present`: the story has all of it.
 * - `deleted`: the story has it only in Recently deleted.
 */
export type ArrivalStatus = 'new' | 'updated' | 'present' | 'deleted';

/** One moment of a file, compared with the story. */
export interface Arrival {
  moment: BackupMoment;
  status: ArrivalStatus;
  /** Those that the story lacks. */
  memories: Memory[];
  /** Those that no moment of the story holds. */
  newPhotos: BackupPhoto[];
  /** The moment that it is, or else may be. */
  suggestion: Suggestion | null;
}

export function listArrivals(
  manifest: Manifest,
  target: ReceiveTarget,
  index: StoryIndex,
): Arrival[] {
  const narrationsByOwner = groupBy(manifest.narrations, item => item.ownerId);
  const suggestMoment = createMomentSuggester(target.moments.filter(isLive));

  return manifest.moments.map(moment => {
    const allMemories = listMemories(
      moment,
      narrationsByOwner[moment.id] ?? [],
    );
    const linkedMoments = index.listLinkedMoments(moment, allMemories);
    const liveMoments = linkedMoments.filter(isLive);
    // What the user deleted from a moment that they kept is not brought back.
    const knownMoments = liveMoments.length > 0 ? linkedMoments : [];
    const memories = selectNewMemories(
      allMemories,
      knownMoments.flatMap(index.listMemories),
    );
    const listOwners = (photo: BackupPhoto): TargetMoment[] =>
      [photo, getShownImage<StoredImage>(photo)]
        .flatMap(index.listImageOwners)
        .filter(owner => isLive(owner) || knownMoments.includes(owner));
    const newPhotos = moment.photos.filter(
      photo => listOwners(photo).length === 0,
    );
    const isAllowed = (other: TargetMoment): boolean => canMerge(moment, other);
    const arrival = { moment, memories, newPhotos };

    if (liveMoments.length > 0) {
      const hasMore = memories.length + newPhotos.length > 0;
      return {
        ...arrival,
        status: hasMore ? 'updated' : 'present',
        suggestion: toLikely(liveMoments.find(isAllowed)),
      };
    }
    if (linkedMoments.length > 0) {
      return { ...arrival, status: 'deleted', suggestion: null };
    }
    // Merging a moment without words leaves only its photos as a trace.
    const photoOwners =
      memories.length === 0 ? moment.photos.flatMap(listOwners) : [];
    return {
      ...arrival,
      status: 'new',
      suggestion:
        toLikely(photoOwners.find(isAllowed)) ??
        suggestMoment(moment, isAllowed),
    };
  });
}

/** A Private moment may only join another: its words would otherwise be shared with that moment. */
export function canMerge(moment: BackupMoment, other: TargetMoment): boolean {
  return isLive(other) && (!moment.isPrivate || isPrivate(other));
}

function isLive({ deletedAt }: TargetMoment): boolean {
  return deletedAt === null;
}

function toLikely(moment: TargetMoment | undefined): Suggestion | null {
  return moment ? { moment, isLikely: true } : null;
}
