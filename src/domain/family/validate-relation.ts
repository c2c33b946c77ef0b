import { UserFacingError } from '../errors';
import type { Person } from '../person';
import { computeGenerations, isGenerationAllowed } from './generations';
import {
  buildFamilyGraph,
  isAncestorOf,
  type FamilyGraph,
  type FamilyNode,
  type RelationLink,
} from './graph';
import { formatPossessive, type SubjectName } from './subject';

export const MAX_PARENT_COUNT = 2;

export function formatGenerationLimit(subjectName: SubjectName = null): string {
  const possessive = formatPossessive(subjectName);
  return `The tree holds seven generations, from ${possessive} great-grandparents to ${possessive} great-grandchildren.`;
}

export interface Family {
  people: Person[];
  relations: RelationLink[];
  /** How a refusal names self. Without it, the refusal says "you". */
  subjectName?: SubjectName;
}

export type FamilyRule =
  | 'unknownPerson'
  | 'samePerson'
  | 'duplicate'
  | 'cycle'
  | 'directLinePartner'
  | 'parentCount'
  | 'generationLimit'
  | 'noSharedParent';

export class FamilyRuleError extends UserFacingError {
  readonly rule: FamilyRule;

  constructor(rule: FamilyRule, userMessage: string) {
    super(`relation violates rule "${rule}"`, userMessage);
    this.rule = rule;
  }
}

/** Returns the first rule that adding `link` to `family` would break, or null. */
export function validateRelation(
  family: Family,
  link: RelationLink,
): FamilyRuleError | null {
  const graph = buildFamilyGraph(family.people, family.relations);
  const from = graph.nodesById.get(link.fromPersonId);
  const to = graph.nodesById.get(link.toPersonId);
  if (!from || !to) return createUnknownPersonError();
  return (
    validateLink(link.kind, from, to) ??
    validateGenerations(family, graph, link)
  );
}

/** Checks every rule but the generation limit, which depends on the whole family. */
export function validateLink(
  kind: RelationLink['kind'],
  from: FamilyNode,
  to: FamilyNode,
): FamilyRuleError | null {
  if (from === to) {
    return new FamilyRuleError(
      'samePerson',
      `${from.person.name} can’t be their own relative.`,
    );
  }
  return kind === 'parent'
    ? validateParent(from, to)
    : validatePartner(from, to);
}

/** Refuses `personId` as self when that would put a relative outside the seven generations. */
export function validateSelf(
  graph: FamilyGraph,
  personId: string,
  subjectName: SubjectName,
): FamilyRuleError | null {
  const node = graph.nodesById.get(personId);
  if (!node) return createUnknownPersonError();
  for (const [id, generation] of computeGenerations(node)) {
    if (isGenerationAllowed(generation)) continue;
    const name = graph.nodesById.get(id)?.person.name;
    const distance = `${Math.abs(generation)} generations ${generation < 0 ? 'above' : 'below'}`;
    return new FamilyRuleError(
      'generationLimit',
      `${name} is ${distance} ${node.person.name}, so would have to be unlinked first. ${formatGenerationLimit(subjectName)}`,
    );
  }
  return null;
}

/** Runs `action`, and returns the FamilyRuleError that it throws, or null. */
export function catchRuleError(action: () => void): FamilyRuleError | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof FamilyRuleError) return error;
    throw error;
  }
}

export function createUnknownPersonError(): FamilyRuleError {
  return new FamilyRuleError(
    'unknownPerson',
    'That person is no longer in the family tree.',
  );
}

function validateParent(
  parent: FamilyNode,
  child: FamilyNode,
): FamilyRuleError | null {
  const parentName = parent.person.name;
  const childName = child.person.name;
  if (child.parents.includes(parent)) {
    return new FamilyRuleError(
      'duplicate',
      `${parentName} is already a parent of ${childName}.`,
    );
  }
  if (isAncestorOf(child, parent)) {
    return new FamilyRuleError(
      'cycle',
      `${parentName} is descended from ${childName}, and nobody can be their own ancestor.`,
    );
  }
  if (child.partners.includes(parent)) {
    return new FamilyRuleError(
      'directLinePartner',
      `${parentName} and ${childName} are partners, so one can’t be the other’s parent.`,
    );
  }
  if (child.parents.length >= MAX_PARENT_COUNT) {
    return new FamilyRuleError(
      'parentCount',
      `${childName} already has two parents. A step-parent can be added as a parent’s partner.`,
    );
  }
  return null;
}

function validatePartner(
  first: FamilyNode,
  second: FamilyNode,
): FamilyRuleError | null {
  const names = `${first.person.name} and ${second.person.name}`;
  if (first.partners.includes(second)) {
    return new FamilyRuleError('duplicate', `${names} are already partners.`);
  }
  if (isAncestorOf(first, second) || isAncestorOf(second, first)) {
    return new FamilyRuleError(
      'directLinePartner',
      `${names} can’t be partners, as one is descended from the other.`,
    );
  }
  return null;
}

/** People who are already past the limit block nothing. */
function validateGenerations(
  family: Family,
  graph: FamilyGraph,
  link: RelationLink,
): FamilyRuleError | null {
  const nextGraph = buildFamilyGraph(family.people, [
    ...family.relations,
    link,
  ]);
  const previous = computeGenerations(graph.self);
  const next = computeGenerations(nextGraph.self);
  const movesPastLimit = [...next].some(
    ([id, generation]) =>
      !isGenerationAllowed(generation) &&
      isGenerationAllowed(previous.get(id) ?? 0),
  );
  // Two people who are both connected already keep their generations.
  const extendsPastLimit =
    link.kind === 'parent' &&
    !(
      isGenerationAllowed((next.get(link.toPersonId) ?? 0) - 1) &&
      isGenerationAllowed((next.get(link.fromPersonId) ?? 0) + 1)
    );
  return movesPastLimit || extendsPastLimit
    ? new FamilyRuleError(
        'generationLimit',
        formatGenerationLimit(family.subjectName),
      )
    : null;
}
