import { upperFirst } from 'es-toolkit';
import { formatCount, joinWithAnd } from '../../text';
import type { FamilyNode } from '../graph';
import { formatBloodKinship } from '../kinship-terms';
import { getShortName } from '../person-text';

const MAX_NAME_COUNT = 3;

/** Lists what tells a person from a namesake: "Daughter of Walter and Nora", "Partner of Tom". */
export function describeRelatives({
  person,
  parents,
  partners,
  children,
}: FamilyNode): string[] {
  const formatRole = (upCount: number, downCount: number): string =>
    formatBloodKinship({ upCount, downCount, isHalf: false }, person.gender);
  const roles: [string, FamilyNode[]][] = [
    [formatRole(0, 1), parents],
    ['partner', partners],
    [formatRole(1, 0), children],
  ];
  return roles.flatMap(([role, nodes]) => {
    const names = nodes
      .filter(node => !node.person.isPlaceholder)
      .map(node => getShortName(node.person));
    if (names.length === 0) return [];
    const hiddenNames = names.splice(MAX_NAME_COUNT);
    if (hiddenNames.length > 0)
      names.push(formatCount(hiddenNames.length, 'other'));
    return `${upperFirst(role)} of ${joinWithAnd(names)}`;
  });
}
