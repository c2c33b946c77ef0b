import { groupBy, partition } from 'es-toolkit';
import {
  listCloseRelatives,
  type FamilyGraph,
  type FamilyNode,
} from '../../family/graph';
import {
  canBeSamePerson,
  comparePeople,
  listSharedRoles,
  type IdentityTest,
  type MatchNode,
  type PersonMatch,
} from '../../family/matching/compare-people';
import { flatMapInSteps, type Steps } from '../../steps';
import type { MatchAnswer } from './import-request';

export interface NodePair {
  fileNode: FamilyNode;
  storyNode: FamilyNode;
}

/** Pairs the people of a file with those of a story, one to one. */
export class PersonMatcher {
  /** From a file's node to the story's. */
  readonly matches = new Map<MatchNode, FamilyNode>();
  private readonly matchedStoryNodes = new Set<FamilyNode>();
  private readonly refusals: Set<string>;

  constructor(answers: MatchAnswer[]) {
    this.refusals = new Set(
      answers
        .filter(({ isSame }) => !isSame)
        .map(answer => `${answer.filePersonId} ${answer.storyPersonId}`),
    );
  }

  readonly isIdentical: IdentityTest = (fileNode, storyNode) =>
    this.matches.get(fileNode) === storyNode;

  /** True while neither is matched, and the user has not said that they differ. */
  isOpen({ fileNode, storyNode }: NodePair): boolean {
    return (
      !this.matches.has(fileNode) &&
      !this.matchedStoryNodes.has(storyNode) &&
      !this.refusals.has(`${fileNode.person.id} ${storyNode.person.id}`)
    );
  }

  addMatch(pair: NodePair): void {
    if (!this.isOpen(pair)) return;
    this.matches.set(pair.fileNode, pair.storyNode);
    this.matchedStoryNodes.add(pair.storyNode);
  }

  /** Matches those of `pairs` that are certain, then their relatives in turn. */
  *matchCertain(pairs: NodePair[]): Steps {
    let candidates = pairs;
    while (candidates.length > 0) {
      const certainPairs = selectUnambiguous(
        yield* flatMapInSteps(candidates, pair =>
          this.comparePair(pair) === 'same' ? [pair] : [],
        ),
      );
      certainPairs.forEach(pair => this.addMatch(pair));
      const relatives = certainPairs.flatMap(({ fileNode }) =>
        listCloseRelatives(fileNode),
      );
      candidates = yield* flatMapInSteps(new Set(relatives), fileNode =>
        this.listPairs(fileNode),
      );
    }
  }

  /** Pairs `fileNode` with the story's people in the same role to its matched relatives, then with `others`. */
  listPairs(fileNode: FamilyNode, others: FamilyNode[] = []): NodePair[] {
    if (this.matches.has(fileNode)) return [];
    const storyNodes = new Set([
      ...fileNode.children.flatMap(
        child => this.matches.get(child)?.parents ?? [],
      ),
      ...fileNode.partners.flatMap(
        partner => this.matches.get(partner)?.partners ?? [],
      ),
      ...fileNode.parents.flatMap(
        parent => this.matches.get(parent)?.children ?? [],
      ),
      ...others,
    ]);
    return [...storyNodes]
      .map(storyNode => ({ fileNode, storyNode }))
      .filter(pair => this.isOpen(pair));
  }

  comparePair({ fileNode, storyNode }: NodePair): PersonMatch {
    const match = comparePeople(fileNode, storyNode, this.isIdentical);
    const sharesRelative = (): boolean =>
      listSharedRoles(fileNode, storyNode, this.isIdentical).length > 0;
    // An earlier import's person is recognized beside a known relative, even after being edited.
    if (haveSameImportId(fileNode, storyNode) && sharesRelative())
      return 'same';
    // A self who is named "Me" gives no name to compare.
    const mayBeSelf =
      storyNode.person.isSelf &&
      canBeSamePerson(fileNode, storyNode) &&
      sharesRelative();
    return match === 'different' && mayBeSelf ? 'uncertain' : match;
  }
}

export function listConfirmedPairs(
  answers: MatchAnswer[],
  fileGraph: FamilyGraph,
  storyGraph: FamilyGraph,
): NodePair[] {
  return answers.flatMap(({ filePersonId, storyPersonId, isSame }) => {
    const fileNode = fileGraph.nodesById.get(filePersonId);
    const storyNode = storyGraph.nodesById.get(storyPersonId);
    return isSame && fileNode && storyNode ? { fileNode, storyNode } : [];
  });
}

export function haveSameImportId(
  first: FamilyNode,
  second: FamilyNode,
): boolean {
  return (
    first.person.importId !== null &&
    first.person.importId === second.person.importId
  );
}

/** Selects the pairs with an equal import id, and those in which each person has one candidate. */
function selectUnambiguous(pairs: NodePair[]): NodePair[] {
  const byFileNode = groupBy(pairs, ({ fileNode }) => fileNode.index);
  const byStoryNode = groupBy(pairs, ({ storyNode }) => storyNode.index);
  const [reimportedPairs, otherPairs] = partition(pairs, pair =>
    haveSameImportId(pair.fileNode, pair.storyNode),
  );
  return [
    ...reimportedPairs,
    ...otherPairs.filter(
      ({ fileNode, storyNode }) =>
        byFileNode[fileNode.index]?.length === 1 &&
        byStoryNode[storyNode.index]?.length === 1,
    ),
  ];
}
