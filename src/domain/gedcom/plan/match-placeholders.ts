import type { FamilyNode } from '../../family/graph';
import { flatMapInSteps, type Steps } from '../../steps';
import type { NodePair, PersonMatcher } from './person-matcher';

/**
 * Finds the new parents who can stand in for a story's "Unknown parent". That is
 * certain only when the file makes them the parent of all of the placeholder's children.
 */
export function* matchPlaceholders(
  matcher: PersonMatcher,
  fileNodes: FamilyNode[],
  confirmedPairs: NodePair[],
): Steps<{ standIns: NodePair[]; questions: NodePair[] }> {
  const pairs = yield* flatMapInSteps(
    fileNodes.filter(({ person }) => !person.isPlaceholder),
    fileNode =>
      matcher
        .listPairs(fileNode)
        .filter(
          ({ storyNode }) =>
            storyNode.person.isPlaceholder &&
            storyNode.children.some(child => hasChild(fileNode, child)),
        ),
  );
  function hasChild(fileNode: FamilyNode, storyChild: FamilyNode): boolean {
    return fileNode.children.some(child =>
      matcher.isIdentical(child, storyChild),
    );
  }

  const standIns: NodePair[] = [];
  const isFree = ({ fileNode, storyNode }: NodePair): boolean =>
    !standIns.some(
      pair => pair.fileNode === fileNode || pair.storyNode === storyNode,
    );
  for (const pair of [
    ...confirmedPairs.filter(({ storyNode }) => storyNode.person.isPlaceholder),
    ...pairs.filter(({ fileNode, storyNode }) =>
      storyNode.children.every(child => hasChild(fileNode, child)),
    ),
  ]) {
    if (isFree(pair)) standIns.push(pair);
  }
  return { standIns, questions: pairs.filter(isFree) };
}
