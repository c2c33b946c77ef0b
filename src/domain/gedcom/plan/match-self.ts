import type { FamilyGraph } from '../../family/graph';
import { compareDates } from '../../family/matching/compare-details';
import {
  canBeSamePerson,
  comparePeople,
  haveOtherParents,
} from '../../family/matching/compare-people';
import { findMatches } from '../../family/matching/find-matches';
import type { NodePair } from './person-matcher';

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
