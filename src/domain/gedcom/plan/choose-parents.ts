import { maxBy } from 'es-toolkit';
import type { GedcomFile, ParentSet } from '../gedcom-file';
import type { IdentityChoices } from './import-request';

/** Returns the adoptive parents, who brought the child up, and otherwise the first set. */
export function getDefaultSetIndex(sets: ParentSet[]): number {
  return Math.max(
    0,
    sets.findIndex(({ pedigree }) => pedigree === 'adoptive'),
  );
}

/**
 * Chooses a set for each child who has several: the one through which the child is
 * nearest to the storyteller. The storyteller's own set is the user's choice.
 */
export function chooseParentSets(
  file: GedcomFile,
  { selfId, parentSetIndex }: IdentityChoices,
): Map<string, ParentSet> {
  const { parentSetsByChild } = file;
  const chosenSets = new Map<string, ParentSet>();
  if (parentSetsByChild.size === 0) return chosenSets;
  const { relativeIds, claimedChildIds } = indexLinks(file);
  const visitedIds = new Set([selfId]);

  function chooseSet(childId: string, sets: ParentSet[]): void {
    if (chosenSets.has(childId)) return;
    const defaultSet = sets[getDefaultSetIndex(sets)];
    const set = maxBy(
      defaultSet ? [defaultSet, ...sets] : [],
      other => listParentIds(other).filter(id => visitedIds.has(id)).length,
    );
    if (!set) return;
    chosenSets.set(childId, set);
    [childId, ...listParentIds(set)].forEach(id => visitedIds.add(id));
  }

  const selfSet = parentSetsByChild.get(selfId)?.[parentSetIndex ?? -1];
  if (selfSet) chooseSet(selfId, [selfSet]);
  // A Set's iterator also visits the ids that are added while it runs.
  for (const id of visitedIds) {
    chooseSet(id, parentSetsByChild.get(id) ?? []);
    relativeIds.get(id)?.forEach(relativeId => visitedIds.add(relativeId));
    for (const childId of claimedChildIds.get(id) ?? []) {
      const sets = parentSetsByChild.get(childId) ?? [];
      chooseSet(
        childId,
        sets.filter(set => listParentIds(set).includes(id)),
      );
    }
  }
  parentSetsByChild.forEach((sets, childId) => chooseSet(childId, sets));
  return chosenSets;
}

export function listParentIds({ links }: ParentSet): string[] {
  return links.map(({ fromPersonId }) => fromPersonId);
}

/** `relativeIds` holds the links that need no choice, and `claimedChildIds` the others, by parent. */
function indexLinks({
  relations,
  parentSetsByChild,
}: GedcomFile): Record<
  'relativeIds' | 'claimedChildIds',
  Map<string, string[]>
> {
  const relativeIds = new Map<string, string[]>();
  const claimedChildIds = new Map<string, string[]>();
  const addId = (map: Map<string, string[]>, key: string, id: string): void => {
    map.set(key, [...(map.get(key) ?? []), id]);
  };
  for (const { kind, fromPersonId, toPersonId } of relations) {
    if (kind === 'parent' && parentSetsByChild.has(toPersonId)) continue;
    addId(relativeIds, fromPersonId, toPersonId);
    addId(relativeIds, toPersonId, fromPersonId);
  }
  for (const [childId, sets] of parentSetsByChild) {
    for (const parentId of sets.flatMap(listParentIds))
      addId(claimedChildIds, parentId, childId);
  }
  return { relativeIds, claimedChildIds };
}
