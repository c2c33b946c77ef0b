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

export const MAX_PARENT_COUNT = 2;

export const GENERATION_LIMIT_MESSAGE =
  'The tree holds seven generations, from your great-grandparents to your great-grandchildren.';

export interface Family {
  people: Person[];
  relations: RelationLink[];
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

export function createUnknownPersonError(): FamilyRuleError {
  return new FamilyRuleError(
    'unknownPerson',
    'That person is no longer in your family tree.',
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
    ? new FamilyRuleError('generationLimit', GENERATION_LIMIT_MESSAGE)
    : null;
}
