// Each function returns a new Family, or throws FamilyRuleError when a link breaks a rule.
import {
  buildFamilyGraph,
  isSameLink,
  type FamilyNode,
  type RelationLink,
} from './graph';
import { listNodeLinks, redirectLink } from './links';
import { createStandInLink } from './stand-ins';
import { validateRelation, type Family } from './validate-relation';

export function addMissingLinks(family: Family, links: RelationLink[]): Family {
  return links.reduce(
    (current, link) =>
      current.relations.some(relation => isSameLink(relation, link))
        ? current
        : addLink(current, link),
    family,
  );
}

/** A parent fills in the child's placeholder parent, unless they are its partner. */
export function addLink(family: Family, link: RelationLink): Family {
  const { nodesById } = buildFamilyGraph(family.people, family.relations);
  const child = nodesById.get(link.toPersonId);
  const placeholder = findPlaceholderParent(child);
  const isLinkedPerson = ({ person }: FamilyNode): boolean =>
    person.id === link.fromPersonId;
  const isNewParent =
    link.kind === 'parent' && !child?.parents.some(isLinkedPerson);
  if (
    isNewParent &&
    placeholder &&
    !placeholder.partners.some(isLinkedPerson)
  ) {
    const replaced = replacePlaceholder(
      family,
      placeholder.person.id,
      link.fromPersonId,
    );
    const relations = replaced.relations.map(relation =>
      isSameLink(relation, link) ? link : relation,
    );
    return { ...replaced, relations };
  }
  const error = validateRelation(family, link);
  if (error) throw error;
  return { ...family, relations: [...family.relations, link] };
}

/** Gives `personId` the links of a placeholder, and records that they stand in for it. */
export function replacePlaceholder(
  family: Family,
  placeholderId: string,
  personId: string,
): Family {
  const { nodesById } = buildFamilyGraph(family.people, family.relations);
  const placeholder = nodesById.get(placeholderId);
  return addMissingLinks(
    {
      ...family,
      people: family.people.filter(({ id }) => id !== placeholderId),
      relations: [
        ...family.relations,
        createStandInLink(personId, placeholderId),
      ],
    },
    (placeholder ? listNodeLinks(placeholder) : []).map(link =>
      redirectLink(link, placeholderId, personId),
    ),
  );
}

export function findPlaceholderParent(
  node: FamilyNode | undefined,
): FamilyNode | undefined {
  return node?.parents.find(parent => parent.person.isPlaceholder);
}
