import { isGenerationAllowed } from '../../family/generations';
import type { RelationLink } from '../../family/graph';
import { getLinkKey, hashText } from './import-keys';
import type { ImportTarget, InclusionChoices } from './import-request';
import type { ImportMatching } from './match-people';

/** Why someone starts unticked. */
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
 * Lists who is added even without a link: those whom the user ticked, the relatives who
 * are "added separately" after a question, and the friends in our own export.
 */
export function listUnlinkedIds(
  { file, identities, questions, fileGenerations }: ImportMatching,
  inclusions: InclusionChoices,
): Set<string> {
  const tickedIds = [...inclusions.people.keys()].filter(id =>
    inclusions.people.get(id),
  );
  const askedIds = [
    ...identities.answers.map(({ filePersonId }) => filePersonId),
    ...questions.map(({ fileNode }) => fileNode.person.id),
  ].filter(id => isGenerationAllowed(fileGenerations.get(id) ?? Infinity));
  const friendIds = (file.isOwnExport ? file.people : [])
    .map(({ id }) => id)
    .filter(id => !fileGenerations.has(id));
  return new Set([...tickedIds, ...askedIds, ...friendIds]);
}

/** Returns a test for a link that the story once had, and has no longer. */
export function createRemovalTest({
  family,
  deleted,
  importedHashes,
}: ImportTarget): (link: RelationLink) => boolean {
  if (deleted.relations.length + importedHashes.size === 0) return () => false;
  const presentKeys = new Set(family.relations.map(getLinkKey));
  const deletedKeys = new Set(deleted.relations.map(getLinkKey));
  return link => {
    const key = getLinkKey(link);
    return (
      !presentKeys.has(key) &&
      (deletedKeys.has(key) || importedHashes.has(hashText(key)))
    );
  };
}
