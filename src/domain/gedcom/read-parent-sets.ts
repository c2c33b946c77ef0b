import { unionBy } from 'es-toolkit';
import { createParentLink } from '../family/links';
import { MAX_PARENT_COUNT } from '../family/validate-relation';
import type { GedcomPerson, ParentSet } from './gedcom-file';
import type { GedcomFamily } from './read-families';
import type { Pedigree } from './read-pedigree';

interface StatedParent {
  person: GedcomPerson;
  pedigree: Pedigree | undefined;
}

/** A family whose `partnerIds` have been resolved to at most two people. */
export interface ParentFamily {
  family: GedcomFamily;
  parents: GedcomPerson[];
}

/** Undefined is a pedigree that the file does not state. */
const RANKED_PEDIGREES: (Pedigree | undefined)[] = [
  'birth',
  undefined,
  'adoptive',
  'foster',
];

/**
 * Lists the distinct sets of parents in a child's `families`, birth parents first.
 * A step-parent is left out: the tree shows one as a parent's partner.
 */
export function listParentSets(
  childId: string,
  families: ParentFamily[],
): ParentSet[] {
  const [first] = families;
  if (first && families.length === 1 && !first.family.pedigreesByChild) {
    const parents = first.parents.filter(({ id }) => id !== childId);
    return [
      {
        pedigree: 'birth',
        links: parents.map(({ id }) => createParentLink(id, childId)),
      },
    ];
  }
  const groups = families
    .map(family => listStatedParents(childId, family))
    .filter(parents => parents.length > 0)
    .sort((one, other) => getRank(one) - getRank(other));
  // A mother stays the birth mother in the family where her husband adopts.
  const birthIds = groups
    .flat()
    .filter(({ pedigree }) => pedigree === 'birth' || pedigree === undefined)
    .map(getId);
  return mergeGroups(groups).map(parents => ({
    pedigree: toSetPedigree(
      parents.filter(parent => !birthIds.includes(getId(parent))),
    ),
    links: parents
      .map(getId)
      .map(id =>
        createParentLink(
          id,
          childId,
          birthIds.includes(id) ? null : 'adoptive',
        ),
      ),
  }));
}

function listStatedParents(
  childId: string,
  { family, parents }: ParentFamily,
): StatedParent[] {
  const pedigrees = family.pedigreesByChild?.get(childId);
  return parents
    .map(person => {
      const isMother =
        person.id === family.wifeId ||
        (person.id !== family.husbandId && person.gender === 'female');
      return { person, pedigree: pedigrees?.[isMother ? 'mother' : 'father'] };
    })
    .filter(
      ({ person, pedigree }) =>
        person.id !== childId && RANKED_PEDIGREES.includes(pedigree),
    );
}

/** Joins a repeated parent to their couple, and a lone father to a lone mother of the same kind. */
function mergeGroups(groups: StatedParent[][]): StatedParent[][] {
  const merged: StatedParent[][] = [];
  for (const group of groups) {
    const index = merged.findIndex(other => canMerge(other, group));
    if (index === -1) merged.push(group);
    else merged[index] = unionBy(merged[index] ?? [], group, getId);
  }
  return merged;
}

function canMerge(first: StatedParent[], second: StatedParent[]): boolean {
  const union = unionBy(first, second, getId);
  if (union.length === Math.max(first.length, second.length)) return true;
  return (
    union.length <= MAX_PARENT_COUNT &&
    toSetPedigree(first) === toSetPedigree(second) &&
    (first[0]?.person.gender ?? 'first') !==
      (second[0]?.person.gender ?? 'second')
  );
}

function toSetPedigree(parents: StatedParent[]): ParentSet['pedigree'] {
  const pedigrees = parents.map(({ pedigree }) => pedigree);
  if (pedigrees.includes('foster')) return 'foster';
  return pedigrees.includes('adoptive') ? 'adoptive' : 'birth';
}

function getRank(parents: StatedParent[]): number {
  return Math.max(
    ...parents.map(({ pedigree }) => RANKED_PEDIGREES.indexOf(pedigree)),
  );
}

function getId({ person }: StatedParent): string {
  return person.id;
}
