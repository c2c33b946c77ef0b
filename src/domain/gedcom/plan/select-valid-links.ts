import { groupBy } from 'es-toolkit';
import {
  connectNodes,
  getQualifier,
  type FamilyGraph,
  type FamilyNode,
  type RelationLink,
} from '../../family/graph';
import { MAX_PARENT_COUNT, validateLink } from '../../family/validate-relation';

export interface RefusedLink {
  link: RelationLink;
  userMessage: string;
}

/**
 * Selects the links that are new to `graph`, or add a qualifier to one of its own, and break
 * none of its rules, and connects them in it. A link to someone outside `graph` is ignored.
 */
export function selectValidLinks(
  graph: FamilyGraph,
  fileLinks: RelationLink[],
): { links: RelationLink[]; refusals: RefusedLink[] } {
  const fileLinksByChild = groupBy(
    fileLinks.filter(
      ({ kind, toPersonId }) =>
        kind === 'parent' && graph.nodesById.get(toPersonId)?.parents.length,
    ),
    ({ toPersonId }) => toPersonId,
  );
  const links: RelationLink[] = [];
  const refusals: RefusedLink[] = [];
  for (const link of fileLinks) {
    const from = graph.nodesById.get(link.fromPersonId);
    const to = graph.nodesById.get(link.toPersonId);
    if (!from || !to) continue;
    const error = validateLink(link.kind, from, to);
    if (error?.rule === 'duplicate') {
      if (link.qualifier && !getQualifier(from, to)) links.push(link);
      continue;
    }
    const conflictingParent =
      link.kind === 'parent' &&
      findConflictingParent(link, from, to, fileLinksByChild[link.toPersonId]);
    const reason = conflictingParent
      ? `${to.person.name} already has ${conflictingParent.person.name} as a parent.`
      : error?.userMessage;
    if (reason) {
      refusals.push({
        link,
        userMessage: describeRefusal(link, graph, reason),
      });
    } else {
      connectNodes(link.kind, from, to);
      links.push(link);
    }
  }
  return { links, refusals };
}

export function describeRefusal(
  { kind, fromPersonId, toPersonId }: RelationLink,
  { nodesById }: FamilyGraph,
  reason: string,
): string {
  const [fromName, toName] = [fromPersonId, toPersonId].map(
    id => nodesById.get(id)?.person.name,
  );
  return `${fromName} isn’t linked as a ${kind} of ${toName}. ${reason}`;
}

/**
 * Finds a parent whom the story gives `child`, and the file does not, in the role that
 * `parent` would take. Linking both would give the child one parent of each pair.
 */
function findConflictingParent(
  link: RelationLink,
  parent: FamilyNode,
  child: FamilyNode,
  fileLinks: RelationLink[] | undefined,
): FamilyNode | undefined {
  if (!fileLinks) return undefined;
  const otherParents = child.parents.filter(
    ({ person }) =>
      !person.isPlaceholder &&
      !fileLinks.some(({ fromPersonId }) => fromPersonId === person.id),
  );
  const hasTooMany = otherParents.length + fileLinks.length > MAX_PARENT_COUNT;
  return otherParents.find(other => {
    const { gender } = other.person;
    if (gender === null || parent.person.gender === null) return hasTooMany;
    return (
      gender === parent.person.gender ||
      (hasTooMany && getQualifier(other, child) !== (link.qualifier ?? null))
    );
  });
}
