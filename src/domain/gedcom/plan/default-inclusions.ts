import { isGenerationAllowed } from '../../family/generations';
import type { RelationLink } from '../../family/graph';
import { getLinkKey, hashText } from './import-keys';
import type { ImportTarget, InclusionChoices } from './import-request';
import type { ImportMatching } from './match-people';

/** Why someone starts excluded. */
export type OmissionReason = 'confidential' | 'removed';

export function findOmissionReasons({
  file,
  identities,
  removedIds,
}: ImportMatching): Map<string, OmissionReason> {
  const reasons = new Map<string, OmissionReason>();
  removedIds.forEach(id => reasons.set(id, 'removed'));
  for (const { id, isConfidential } of file.people)
    if (isConfidential) reasons.set(id, 'confidential');
  reasons.delete(identities.selfId);
  return reasons;
}

/**
 * Lists who is added even without a link: those whom the user included, the relatives who
 * are "added separately" after a question, and the friends in our own export.
 */
export function listUnlinkedIds(
  { file, identities, questions, fileGenerations }: ImportMatching,
  inclusions: InclusionChoices,
): Set<string> {
  const includedIds = [...inclusions.people.keys()].filter(id =>
    inclusions.people.get(id),
  );
  const askedIds = [
    ...identities.answers.map(({ filePersonId }) => filePersonId),
    ...questions.map(({ fileNode }) => fileNode.person.id),
  ].filter(id => isGenerationAllowed(fileGenerations.get(id) ?? Infinity));
  const friendIds = (file.isOwnExport ? file.people : [])
    .map(({ id }) => id)
    .filter(id => !fileGenerations.has(id));
  return new Set([...includedIds, ...askedIds, ...friendIds]);
}

/** Returns a test for a link, or a link's qualifier, that the story once had, and has no longer. */
export function createRemovalTest({
  family,
  deleted,
  importedHashes,
}: ImportTarget): (link: RelationLink) => boolean {
  if (deleted.relations.length + importedHashes.size === 0) return () => false;
  const presentKeys = new Set(family.relations.map(getLinkKey));
  const qualifiedKeys = new Set(
    family.relations.filter(({ qualifier }) => qualifier).map(getLinkKey),
  );
  const deletedKeys = new Set(deleted.relations.map(getLinkKey));
  return link => {
    const key = getLinkKey(link);
    const wasImported = importedHashes.has(hashText(key));
    if (!presentKeys.has(key)) return wasImported || deletedKeys.has(key);
    return wasImported && Boolean(link.qualifier) && !qualifiedKeys.has(key);
  };
}
