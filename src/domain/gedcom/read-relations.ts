import { compact, uniq } from 'es-toolkit';
import type { RelationLink } from '../family/graph';
import { MAX_PARENT_COUNT } from '../family/validate-relation';
import { joinWithAnd } from '../text';
import type {
  GedcomFile,
  GedcomPerson,
  GedcomWarning,
  ParentSet,
} from './gedcom-file';
import type { GedcomFamily } from './read-families';
import { listParentSets, type ParentFamily } from './read-parent-sets';
import type { Pedigrees } from './read-pedigree';
import { assertWithinSize } from './size-limits';

/** Ignores pointers to people whom the file does not hold. */
export function readRelations(
  families: Iterable<GedcomFamily>,
  peopleById: Map<string, GedcomPerson>,
  warnings: GedcomWarning[],
): Pick<GedcomFile, 'relations' | 'parentSetsByChild' | 'parentlessSiblings'> {
  const partnerLinks = new Map<string, RelationLink>();
  const familiesByChild = new Map<GedcomPerson, ParentFamily[]>();
  const siblingGroups: GedcomPerson[][] = [];
  const countLinks = createLinkCounter();

  for (const family of families) {
    const parents = listParents(family, peopleById, warnings);
    const link = toPartnerLink(family, parents);
    if (link)
      partnerLinks.set(
        [link.fromPersonId, link.toPersonId].sort().join(),
        link,
      );
    const children = compact(family.childIds.map(id => peopleById.get(id)));
    parents.forEach(parent => countLinks(parent, children.length + 1));
    if (parents.length === 0) {
      siblingGroups.push(children);
      continue;
    }
    // Children of one family share its array.
    const ownFamilies = [{ family, parents }];
    for (const child of children) {
      const childFamilies =
        familiesByChild.get(child)?.concat(ownFamilies) ?? ownFamilies;
      assertWithinSize('personLinkCount', childFamilies.length);
      familiesByChild.set(child, childFamilies);
    }
  }

  const relations = [...partnerLinks.values()];
  const parentSetsByChild = new Map<string, ParentSet[]>();
  for (const [child, childFamilies] of familiesByChild) {
    const sets = listParentSets(child.id, childFamilies);
    relations.push(...(sets[0]?.links ?? []));
    if (sets.length > 1) parentSetsByChild.set(child.id, sets);
    else if (sets.length === 0 && hasStepPedigree(child, childFamilies)) {
      warnings.push({
        personId: child.id,
        userMessage: `${child.name}: the file names only step-parents, so no parent is linked.`,
      });
    } else if (sets[0]?.pedigree === 'foster') {
      warnings.push({
        personId: child.id,
        userMessage: `${child.name}: the file names a foster parent or guardian, whom the tree shows as an adoptive parent.`,
      });
    }
  }
  const parentlessSiblings = siblingGroups
    .map(children =>
      children.filter(child => !familiesByChild.has(child)).map(({ id }) => id),
    )
    .filter(ids => ids.length > 1);
  return { relations, parentSetsByChild, parentlessSiblings };
}

/** HUSB and WIFE come before anyone who only points to the family. */
export function listParents(
  { husbandId, wifeId, partnerIds }: GedcomFamily,
  peopleById: Map<string, GedcomPerson>,
  warnings: GedcomWarning[] = [],
): GedcomPerson[] {
  const people = uniq(
    compact(
      [husbandId, wifeId, ...partnerIds].map(id => peopleById.get(id ?? '')),
    ),
  );
  const parents = people.slice(0, MAX_PARENT_COUNT);
  for (const { id, name } of people.slice(MAX_PARENT_COUNT)) {
    warnings.push({
      personId: id,
      userMessage: `${name}: the file makes a third partner of them beside ${joinWithAnd(parents.map(parent => parent.name))}, so that link is left out.`,
    });
  }
  return parents;
}

function hasStepPedigree(
  child: GedcomPerson,
  families: ParentFamily[],
): boolean {
  return families.some(({ family }) =>
    namesStepParent(family.pedigreesByChild?.get(child.id) ?? {}),
  );
}

function namesStepParent({ father, mother }: Pedigrees): boolean {
  return father === 'step' || mother === 'step';
}

function toPartnerLink(
  { arePartners, qualifier, pedigreesByChild }: GedcomFamily,
  [first, second]: GedcomPerson[],
): RelationLink | null {
  if (!first || !second || !arePartners) return null;
  // Naming a step-parent says that the couple married.
  const hasStepchild = [...(pedigreesByChild?.values() ?? [])].some(
    namesStepParent,
  );
  return {
    kind: 'partner',
    fromPersonId: first.id,
    toPersonId: second.id,
    qualifier: qualifier ?? (hasStepchild ? 'married' : null),
  };
}

/** A graph keeps each person's relatives sorted, which takes time quadratic in their number. */
function createLinkCounter(): (person: GedcomPerson, count: number) => void {
  const linkCounts = new Map<GedcomPerson, number>();
  return (person, count) => {
    const linkCount = (linkCounts.get(person) ?? 0) + count;
    assertWithinSize('personLinkCount', linkCount);
    linkCounts.set(person, linkCount);
  };
}
