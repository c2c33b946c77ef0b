import { groupBy } from 'es-toolkit';
import type { BackupMoment, BackupPhoto, Manifest } from '../backup/manifest';
import { isPrivate } from '../moment';
import { getShownImage, type StoredImage } from '../photo-image';
import type { Steps } from '../steps';
import { listMemories, selectNewMemories, type Memory } from './memories';
import { getOriginId } from './origins';
import type { ReceiveTarget, TargetMoment } from './receive-target';
import { createStoryIndex, type StoryIndex } from './story-index';
import { createMomentSuggester, type Suggestion } from './suggest-moment';

/**
 * - `new`: the story has nothing of it.
 * - `updated`: it was received before or is the user's own, and now holds more.
 * - `present`: the story has all of it.
 * - `deleted`: the story has it only in Recently deleted.
 */
type ArrivalStatus = 'new' | 'updated' | 'present' | 'deleted';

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

/** A file compared with `target`. It does not depend on the user's choices. */
export interface Comparison {
  target: ReceiveTarget;
  index: StoryIndex;
  arrivals: Arrival[];
}

export function* compareFile(
  manifest: Manifest,
  target: ReceiveTarget,
): Steps<Comparison> {
  const index = yield* createStoryIndex(target);
  const narrationsByOwner = groupBy(manifest.narrations, item => item.ownerId);
  // A moment that is itself in the file is no other moment of the file.
  const originIds = new Set(manifest.moments.map(getOriginId));
  const suggestMoment = yield* createMomentSuggester(
    target.moments.filter(isLive),
  );

  const createArrival = (moment: BackupMoment): Arrival => {
    const memories = listMemories(moment, narrationsByOwner[moment.id] ?? []);
    const arrival = compareMoment(moment, memories, index);
    if (arrival.status !== 'new') return arrival;

    const isAllowed = (other: TargetMoment): boolean =>
      canMerge(moment, other) && !originIds.has(getOriginId(other));
    // Merging a moment without words leaves only its photos as a trace.
    const photoOwners =
      arrival.memories.length === 0
        ? moment.photos.flatMap(photo => listPhotoOwners(photo, index))
        : [];
    return {
      ...arrival,
      suggestion:
        toLikely(photoOwners.find(isAllowed)) ??
        suggestMoment(moment, isAllowed),
    };
  };

  const arrivals = [];
  for (const moment of manifest.moments) {
    arrivals.push(createArrival(moment));
    yield;
  }
  return { target, index, arrivals };
}

function compareMoment(
  moment: BackupMoment,
  allMemories: Memory[],
  index: StoryIndex,
): Arrival {
  const linkedMoments = index.listLinkedMoments(moment, allMemories);
  const isInStory = linkedMoments.some(isLive);
  // What the user deleted from a moment that they kept is not brought back.
  const knownMoments = isInStory ? linkedMoments : [];
  const memories = selectNewMemories(
    allMemories,
    knownMoments.flatMap(index.listMemories),
  );
  const newPhotos = moment.photos.filter(
    photo =>
      !listPhotoOwners(photo, index).some(
        owner => isLive(owner) || knownMoments.includes(owner),
      ),
  );
  const arrival = { moment, memories, newPhotos };
  if (!isInStory) {
    const status = linkedMoments.length > 0 ? 'deleted' : 'new';
    return { ...arrival, status, suggestion: null };
  }
  return {
    ...arrival,
    status: memories.length + newPhotos.length > 0 ? 'updated' : 'present',
    suggestion: toLikely(linkedMoments.find(other => canMerge(moment, other))),
  };
}

function listPhotoOwners(
  photo: BackupPhoto,
  index: StoryIndex,
): TargetMoment[] {
  return [photo, getShownImage<StoredImage>(photo)].flatMap(
    index.listImageOwners,
  );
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
