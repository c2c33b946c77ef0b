import { uniq } from 'es-toolkit';
import type { FamilyNode } from '../family/graph';
import type { NodePair } from '../gedcom/plan/person-matcher';
import type { PersonMatching } from './match-people';
import type { PlannedMoment } from './plan-moments';

/** It takes precedence over any match. */
export type PersonOverride = 'added' | 'leftOut';

/** By a person's id in the file. */
export type PersonChoices = ReadonlyMap<string, PersonOverride>;

export interface PlannedPerson {
  fileNode: FamilyNode;
  outcome: 'matched' | 'added' | 'leftOut' | 'removed' | 'overLimit';
  /** Set for `matched`. */
  storyNode: FamilyNode | null;
  /** Set while the user has still to say who they are. They are added meanwhile. */
  question: NodePair | null;
}

/** Only the people whom `items` tag are received. */
export function planPeople(
  items: PlannedMoment[],
  matching: PersonMatching,
  choices: PersonChoices,
  capacity: number,
): PlannedPerson[] {
  const taggedIds = items.flatMap(({ personIds }) => personIds);
  let freeCount = capacity;
  return uniq(taggedIds)
    .flatMap(id => matching.fileGraph.nodesById.get(id) ?? [])
    .filter(({ person }) => !person.isPlaceholder)
    .map(fileNode => {
      const person = planPerson(fileNode, matching, choices);
      if (person.outcome !== 'added') return person;
      freeCount -= 1;
      return freeCount < 0 ? { ...person, outcome: 'overLimit' } : person;
    });
}

function planPerson(
  fileNode: FamilyNode,
  matching: PersonMatching,
  choices: PersonChoices,
): PlannedPerson {
  const person = { fileNode, storyNode: null, question: null };
  const outcome = choices.get(fileNode.person.id);
  if (outcome) return { ...person, outcome };
  const storyNode = matching.findMatch(fileNode);
  if (storyNode) return { ...person, outcome: 'matched', storyNode };
  if (matching.isRemoved(fileNode)) return { ...person, outcome: 'removed' };
  return {
    ...person,
    outcome: 'added',
    question: matching.findQuestion(fileNode),
  };
}
