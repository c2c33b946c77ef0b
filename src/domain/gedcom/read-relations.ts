import { uniq } from 'es-toolkit';
import type { RelationLink } from '../family/graph';
import { MAX_PARENT_COUNT } from '../family/validate-relation';
import { joinWithAnd } from '../text';
import type { GedcomFile, GedcomPerson, GedcomWarning } from './gedcom-file';

/** A FAM record, completed by the FAMC and FAMS lines of the people who point to it. */
export interface GedcomFamily {
  partnerIds: string[];
  arePartners: boolean;
  /** For each child: the pedigree that the file states, such as "adopted", or an empty string. */
  pedigreesByChild: Map<string, string>;
  /** Pedigrees that hold for one parent only, by `getLinkKey` of the parent and the child. Null in most families. */
  pedigreesByLink: Map<string, string> | null;
}

interface ParentCandidate {
  id: string;
  pedigree: string;
}

export function getLinkKey(parentId: string, childId: string): string {
  return `${parentId} ${childId}`;
}

/** Ignores pointers to people whom the file does not hold. */
export function readRelations(
  families: Iterable<GedcomFamily>,
  peopleById: Map<string, GedcomPerson>,
  warnings: GedcomWarning[],
): Pick<GedcomFile, 'relations' | 'parentlessSiblings'> {
  const partnerLinks = new Map<string, RelationLink>();
  const candidatesByChild = new Map<string, ParentCandidate[]>();
  const siblingGroups: string[][] = [];

  for (const family of families) {
    const parentIds = uniq(family.partnerIds).filter(id => peopleById.has(id));
    const [fromPersonId, toPersonId] = parentIds;
    if (fromPersonId && toPersonId && family.arePartners) {
      partnerLinks.set([fromPersonId, toPersonId].sort().join(), {
        kind: 'partner',
        fromPersonId,
        toPersonId,
      });
    }
    const childIds = [...family.pedigreesByChild.keys()].filter(id =>
      peopleById.has(id),
    );
    if (parentIds.length === 0) siblingGroups.push(childIds);
    for (const childId of childIds) {
      const candidates = listCandidates(family, parentIds, childId);
      const earlierCandidates = candidatesByChild.get(childId);
      if (earlierCandidates) earlierCandidates.push(...candidates);
      else candidatesByChild.set(childId, candidates);
    }
  }

  const relations = [...partnerLinks.values()];
  for (const [toPersonId, candidates] of candidatesByChild) {
    for (const fromPersonId of chooseParents(
      toPersonId,
      candidates,
      peopleById,
      warnings,
    )) {
      relations.push({ kind: 'parent', fromPersonId, toPersonId });
    }
  }
  const parentlessSiblings = siblingGroups
    .map(ids => ids.filter(id => !candidatesByChild.get(id)?.length))
    .filter(ids => ids.length > 1);
  return { relations, parentlessSiblings };
}

/** A step-parent is left out: the tree shows one as a parent's partner. */
function listCandidates(
  family: GedcomFamily,
  parentIds: string[],
  childId: string,
): ParentCandidate[] {
  return parentIds
    .map(id => ({
      id,
      pedigree: (
        family.pedigreesByLink?.get(getLinkKey(id, childId)) ??
        family.pedigreesByChild.get(childId) ??
        ''
      ).toLowerCase(),
    }))
    .filter(({ id, pedigree }) => id !== childId && pedigree !== 'step');
}

/** Keeps at most two: birth parents, then those of unstated pedigree, then the others. */
function chooseParents(
  childId: string,
  candidates: ParentCandidate[],
  peopleById: Map<string, GedcomPerson>,
  warnings: GedcomWarning[],
): string[] {
  const ids = uniq(
    candidates
      .sort((first, second) => getRank(first) - getRank(second))
      .map(({ id }) => id),
  );
  if (ids.length <= MAX_PARENT_COUNT) return ids;

  const keptIds = ids.slice(0, MAX_PARENT_COUNT);
  const formatNames = (personIds: string[]): string =>
    joinWithAnd(personIds.map(id => peopleById.get(id)?.name ?? id));
  warnings.push({
    personId: childId,
    userMessage: `${formatNames([childId])}: the tree holds two parents, so it keeps ${formatNames(keptIds)}, and not ${formatNames(ids.slice(MAX_PARENT_COUNT))}.`,
  });
  return keptIds;
}

function getRank({ pedigree }: ParentCandidate): number {
  if (['birth', 'natural', 'biological'].includes(pedigree)) return 0;
  return pedigree === '' ? 1 : 2;
}
