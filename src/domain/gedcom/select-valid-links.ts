import {
  buildFamilyGraph,
  connectNodes,
  type RelationLink,
} from '../family/graph';
import { createPerson } from '../family/person-input';
import { validateLink, type Family } from '../family/validate-relation';

/**
 * Translates a file's links through `ids`, and keeps those that are new to
 * `family` and break none of its rules.
 */
export function selectValidLinks(
  family: Family,
  fileLinks: RelationLink[],
  ids: Map<string, string>,
): { links: RelationLink[]; skippedLinkCount: number } {
  const existingIds = new Set(family.people.map(({ id }) => id));
  const newPeople = [...ids.values()]
    .filter(id => !existingIds.has(id))
    .map(id => createPerson({ id, storyId: '', name: '', createdAt: 0 }));
  const { nodesById } = buildFamilyGraph(
    [...family.people, ...newPeople],
    family.relations,
  );

  const links: RelationLink[] = [];
  let skippedLinkCount = 0;
  for (const { kind, fromPersonId, toPersonId } of fileLinks) {
    const from = nodesById.get(ids.get(fromPersonId) ?? '');
    const to = nodesById.get(ids.get(toPersonId) ?? '');
    if (!from || !to) continue;
    const error = validateLink(kind, from, to);
    if (error && error.rule !== 'duplicate') skippedLinkCount++;
    if (error) continue;
    connectNodes(kind, from, to);
    links.push({
      kind,
      fromPersonId: from.person.id,
      toPersonId: to.person.id,
    });
  }
  return { links, skippedLinkCount };
}
