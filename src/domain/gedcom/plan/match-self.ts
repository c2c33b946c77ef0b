import { partition } from 'es-toolkit';
import type { FamilyGraph } from '../../family/graph';
import { compareDates } from '../../family/matching/compare-details';
import {
  canBeSamePerson,
  comparePeople,
  haveOtherParents,
} from '../../family/matching/compare-people';
import { findMatches } from '../../family/matching/find-matches';
import { getShortName } from '../../family/person-text';
import type { Person } from '../../person';
import type { GedcomFile, GedcomPerson } from '../gedcom-file';
import type { NodePair } from './person-matcher';

/**
 * Lists the people of `file` in its order, but those with the first name of `self` first.
 * `comparePeople` would parse every name, which is too slow for one render.
 */
export function listSelfCandidates(
  file: GedcomFile,
  self: Pick<Person, 'name' | 'birth'> | null,
): GedcomPerson[] {
  const people = file.people.filter(({ isPlaceholder }) => !isPlaceholder);
  if (!self) return people;
  const firstName = getShortName({ name: self.name, isPlaceholder: false });
  return partition(
    people,
    ({ name, birth }) =>
      name.startsWith(firstName) &&
      compareDates(birth, self.birth) !== 'conflict',
  ).flat();
}

/**
 * Picking oneself in the file counts as a "yes" to being the story's self. It does
 * not when the two are contradicted, or another person of the file fits as well.
 */
export function isCrediblePick(
  { fileNode, storyNode }: NodePair,
  fileGraph: FamilyGraph,
): boolean {
  if (!canBeSamePerson(fileNode, storyNode)) return false;
  if (comparePeople(fileNode, storyNode) === 'same') return true;
  const hasOtherName = fileNode.person.name !== storyNode.person.name;
  if (hasOtherName && haveOtherParents(fileNode, storyNode)) return false;

  const hasSameBirth =
    compareDates(fileNode.person.birth, storyNode.person.birth) === 'equal';
  return !findMatches(storyNode, fileGraph.nodes).some(
    ({ node, match }) =>
      node !== fileNode && (match === 'same' || !hasSameBirth),
  );
}
