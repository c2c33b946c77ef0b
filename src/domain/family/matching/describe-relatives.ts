import { upperFirst } from 'es-toolkit';
import { formatCount, joinWithAnd } from '../../text';
import { listRoles } from '../close-kinship';
import type { FamilyNode } from '../graph';
import { formatTerm } from '../kinship-terms';
import { getShortName } from '../person-text';

const MAX_NAME_COUNT = 3;

/** Lists what tells a person from a namesake: "Daughter of Walter and Nora", "Wife of Tom". */
export function describeRelatives(node: FamilyNode): string[] {
  const roles = listRoles(node);
  roles.push([formatTerm('parent', node.person.gender), node.children]);
  return roles.flatMap(([role, nodes]) => {
    const names = nodes
      .filter(({ person }) => !person.isPlaceholder)
      .map(({ person }) => getShortName(person));
    if (names.length === 0) return [];
    const hiddenNames = names.splice(MAX_NAME_COUNT);
    if (hiddenNames.length > 0)
      names.push(formatCount(hiddenNames.length, 'other'));
    return `${upperFirst(role)} of ${joinWithAnd(names)}`;
  });
}
