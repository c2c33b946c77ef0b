import { chunk, sumBy } from 'es-toolkit';
import type { BackupPhoto } from '../backup/manifest';
import { flatMapInSteps, type Steps } from '../steps';
import { canMerge, type Arrival } from './arrivals';
import { selectNewMemories, type Memory } from './memories';
import type { ReceiveTarget, TargetMoment } from './receive-target';
import type { StoryIndex } from './story-index';

export type MomentChoice =
  { kind: 'add' } | { kind: 'skip' } | { kind: 'merge'; momentId: string };

/** What the user chose, by a moment's id in the file. Everything else takes its default. */
export interface MomentChoices {
  moments: ReadonlyMap<string, MomentChoice>;
  /** The moments whose photos that do not fit are left out. */
  withoutExtraPhotoIds: ReadonlySet<string>;
}

export interface PlannedMoment {
  arrival: Arrival;
  kind: MomentChoice['kind'];
  /** Set for a merge. */
  mergeTarget: TargetMoment | null;
  memories: Memory[];
  photos: BackupPhoto[];
  /** The people to tag, by their ids in the file. */
  personIds: string[];
  /** The `order` of the first of `photos`. */
  firstPhotoOrder: number;
  /** The photos that do not fit, grouped into further moments. */
  extraPhotoGroups: BackupPhoto[][];
  includesExtraPhotos: boolean;
}

function getDefaultChoice({ status, suggestion }: Arrival): MomentChoice {
  if (status === 'present' || status === 'deleted') return { kind: 'skip' };
  return suggestion?.isLikely
    ? { kind: 'merge', momentId: suggestion.moment.id }
    : { kind: 'add' };
}

export function planMoments(
  arrivals: Arrival[],
  choices: MomentChoices,
  target: ReceiveTarget,
  index: StoryIndex,
): Steps<PlannedMoment[]> {
  const photoLimit = target.capacities.photos;
  /** Several moments can be merged into one. */
  const addedPhotoCounts = new Map<string, number>();

  return flatMapInSteps(arrivals, arrival => {
    const { kind, mergeTarget } = resolveChoice(arrival, choices, index);
    const { memories, photos, personIds } = selectContent(arrival, kind);
    const ownerId = mergeTarget?.id ?? '';
    const orders = target.photoOrders[ownerId] ?? [];
    const addedCount = addedPhotoCounts.get(ownerId) ?? 0;
    const freeCount = Math.max(0, photoLimit - orders.length - addedCount);
    const fittingPhotos = photos.slice(0, freeCount);
    if (mergeTarget) {
      addedPhotoCounts.set(ownerId, addedCount + fittingPhotos.length);
    }
    const item: PlannedMoment = {
      arrival,
      kind,
      mergeTarget,
      memories: mergeTarget
        ? selectNewMemories(memories, index.listMemories(mergeTarget))
        : memories,
      photos: fittingPhotos,
      personIds,
      firstPhotoOrder: Math.max(-1, ...orders) + 1 + addedCount,
      extraPhotoGroups: chunk(photos.slice(freeCount), photoLimit),
      includesExtraPhotos: !choices.withoutExtraPhotoIds.has(arrival.moment.id),
    };
    return [item];
  });
}

/** Counts the moments that the story gains. */
export function countNewMoments(items: PlannedMoment[]): number {
  return sumBy(
    items,
    item => Number(item.kind === 'add') + listIncludedPhotoGroups(item).length,
  );
}

export function listIncludedPhotoGroups(item: PlannedMoment): BackupPhoto[][] {
  return item.includesExtraPhotos ? item.extraPhotoGroups : [];
}

/** Whether `item` has anything for the story. Its people may turn out to be tagged already. */
export function hasContent(item: PlannedMoment): boolean {
  const { memories, photos, personIds } = item;
  return (
    memories.length +
      photos.length +
      personIds.length +
      countNewMoments([item]) >
    0
  );
}

/** Sync can deliver or delete a moment during the review, after the user chose. */
function resolveChoice(
  arrival: Arrival,
  choices: MomentChoices,
  index: StoryIndex,
): Pick<PlannedMoment, 'kind' | 'mergeTarget'> {
  if (arrival.status === 'present') return { kind: 'skip', mergeTarget: null };
  const choice =
    choices.moments.get(arrival.moment.id) ?? getDefaultChoice(arrival);
  if (choice.kind !== 'merge') return { kind: choice.kind, mergeTarget: null };
  const mergeTarget = index.findMoment(choice.momentId);
  return mergeTarget && canMerge(arrival.moment, mergeTarget)
    ? { kind: 'merge', mergeTarget }
    : { kind: 'add', mergeTarget: null };
}

function selectContent(
  { moment, status, memories, newPhotos }: Arrival,
  kind: MomentChoice['kind'],
): Pick<PlannedMoment, 'memories' | 'photos' | 'personIds'> {
  if (kind === 'skip') return { memories: [], photos: [], personIds: [] };
  const isWhole = kind === 'add' && status !== 'updated';
  // Tagging a known moment again would restore the tags that the user removed.
  const isKnown = kind === 'merge' && status === 'updated';
  return {
    memories,
    photos: isWhole ? moment.photos : newPhotos,
    personIds: isKnown ? [] : moment.personIds,
  };
}
