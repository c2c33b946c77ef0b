import { listTerms, type NodeTerm } from './close-kinship';
import {
  getQualifier,
  listSiblings,
  type FamilyNode,
  type RelationQualifier,
} from './graph';
import { formatTerm } from './kinship-terms';
import { isPartialDateBefore } from './life-dates';

/**
 * Lists spouses, step-relatives and in-laws, through the partner links that have one of
 * `spouseQualifiers`. Blood relatives can be among them, and take priority.
 */
export function listMarriageTerms(
  node: FamilyNode,
  spouseQualifiers: RelationQualifier[] = ['married'],
): NodeTerm[] {
  const listSpouses = (other: FamilyNode): FamilyNode[] =>
    other.partners.filter(partner =>
      spouseQualifiers.includes(getQualifier(other, partner)),
    );
  const listStepParents = (child: FamilyNode): FamilyNode[] =>
    child.parents
      .flatMap(listSpouses)
      .filter(spouse => isStepParent(spouse, child));

  const spouses = listSpouses(node);
  const stepParents = listStepParents(node);
  const stepChildren = spouses
    .flatMap(spouse => spouse.children)
    .filter(child => listStepParents(child).includes(node));
  const parentsSiblingSpouses = node.parents
    .flatMap(listSiblings)
    .flatMap(listSpouses);
  return [
    ...listTerms(spouses, 'spouse'),
    ...listTerms(stepParents, 'stepParent'),
    ...listTerms(stepChildren, 'child', () => 'step'),
    ...listTerms(
      stepParents.flatMap(({ children }) => children),
      'sibling',
      () => 'step',
    ),
    ...listTerms(
      spouses.flatMap(({ parents }) => parents),
      'parentInLaw',
    ),
    ...listTerms(spouses.flatMap(listSiblings), 'siblingInLaw'),
    ...listTerms(listSiblings(node).flatMap(listSpouses), 'siblingInLaw'),
    ...listTerms(node.children.flatMap(listSpouses), 'childInLaw'),
    ...parentsSiblingSpouses.map((other): NodeTerm => [
      other,
      `${formatTerm('parentSibling', other.person.gender)} by marriage`,
    ]),
  ];
}

/** False for a parent's spouse whose marriage was, or may have been, over before the birth of `child`. */
function isStepParent(spouse: FamilyNode, child: FamilyNode): boolean {
  if (child.parents.includes(spouse)) return false;
  const { death, isDeceased } = spouse.person;
  if (death) return !isPartialDateBefore(death, child.person.birth);
  const [first, second] = child.parents;
  const hasMarriedParents =
    first && second && getQualifier(first, second) === 'married';
  return !(isDeceased && hasMarriedParents);
}
