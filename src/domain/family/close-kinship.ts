import { groupBy } from 'es-toolkit';
import {
  getQualifier,
  haveSameParents,
  listSiblings,
  type FamilyNode,
} from './graph';
import { formatPartnerTerm, formatTerm } from './kinship-terms';

export type NodeTerm = [node: FamilyNode, term: string];

/** Lists the parents, partners, siblings and children of `node`, with what each is to it. */
export function listImmediateTerms(node: FamilyNode | undefined): NodeTerm[] {
  if (!node) return [];
  return [
    ...listParentTerms(node),
    ...listPartnerTerms(node),
    ...listTerms(listSiblings(node), 'sibling', sibling =>
      haveSameParents(node, sibling) ? '' : 'half-',
    ),
    ...listChildTerms(node),
  ];
}

export function listParentTerms(node: FamilyNode): NodeTerm[] {
  return listTerms(node.parents, 'parent', parent =>
    getQualifier(parent, node) === 'adoptive' ? 'adoptive ' : '',
  );
}

export function listChildTerms(node: FamilyNode): NodeTerm[] {
  return listTerms(node.children, 'child', child =>
    getQualifier(node, child) === 'adoptive' ? 'adopted ' : '',
  );
}

export function listPartnerTerms(node: FamilyNode): NodeTerm[] {
  return node.partners.map(partner => [
    partner,
    formatPartnerTerm(getQualifier(node, partner), partner.person.gender),
  ]);
}

/** Groups the named parents and partners of `node` by what it is to them: "adopted son", "former wife". */
export function listRoles(
  node: FamilyNode,
): [role: string, relatives: FamilyNode[]][] {
  const { gender } = node.person;
  const isKnown = ({ person }: FamilyNode): boolean => !person.isPlaceholder;
  return [
    groupBy(node.parents.filter(isKnown), parent =>
      formatTerm('child', gender, getQualifier(node, parent) ? 'adopted ' : ''),
    ),
    groupBy(node.partners.filter(isKnown), partner =>
      formatPartnerTerm(getQualifier(node, partner), gender),
    ),
  ].flatMap(group => Object.entries(group));
}

export function listTerms(
  nodes: FamilyNode[],
  term: Parameters<typeof formatTerm>[0],
  getPrefix?: (node: FamilyNode) => string,
): NodeTerm[] {
  return nodes.map(node => [
    node,
    formatTerm(term, node.person.gender, getPrefix?.(node)),
  ]);
}
