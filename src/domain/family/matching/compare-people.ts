import { getYear } from '../../dates';
import type { Gender, Person } from '../../person';
import {
  compareDates,
  compareGivenNames,
  compareSurnames,
  type Agreement,
} from './compare-details';
import { getParsedNames, type NameFields } from './parse-names';

export type PersonMatch = 'same' | 'uncertain' | 'different';

/** What matching reads of a person and their close relatives. A FamilyNode is one. */
export interface MatchNode {
  person: NameFields &
    Pick<Person, 'id' | 'gender' | 'birth' | 'death' | 'isPlaceholder'>;
  parents: MatchNode[];
  partners: MatchNode[];
  children: MatchNode[];
}

/** Says whether a relative of the first person is known to be a relative of the second. */
export type IdentityTest = (first: MatchNode, second: MatchNode) => boolean;

const RELATIVE_ROLES = ['parents', 'partners', 'children'] as const;

const MIN_PARENT_AGE = 12;

const haveSameId: IdentityTest = (first, second) =>
  first.person.id === second.person.id;

/**
 * `same` needs equal names, and the same day of birth or a relative in common.
 * `different` means contradicted, or without any reason to think otherwise.
 */
export function comparePeople(
  first: MatchNode,
  second: MatchNode,
  isIdentical = haveSameId,
): PersonMatch {
  if (isContradicted(first, second)) return 'different';
  const { givenName, surname } = compareNames(first, second);
  const sharedRoles = listSharedRoles(first, second, isIdentical);

  if (givenName === 'conflict' || givenName === 'unknown') {
    // A child's father under two unrelated names, such as "Dad" and "Arthur".
    const isSameParent =
      sharedRoles.includes('children') &&
      getGender(first) !== undefined &&
      getGender(first) === getGender(second);
    return isSameParent && (surname !== 'conflict' || givenName === 'unknown')
      ? 'uncertain'
      : 'different';
  }

  const birth = compareDates(first.person.birth, second.person.birth);
  const death = compareDates(first.person.death, second.person.death);
  const hasSameBirthday =
    birth === 'equal' && hasExactBirthday(first) && hasExactBirthday(second);
  if (haveOtherParents(first, second, isIdentical))
    return hasSameBirthday || sharedRoles.length > 0
      ? 'uncertain'
      : 'different';

  const isConfirmed =
    surname === 'equal'
      ? hasSameBirthday || sharedRoles.length > 0
      : surname === 'unknown' &&
        (sharedRoles.includes('children') ||
          (sharedRoles.length > 0 && birth === 'equal'));
  const hasDoubt = [givenName, birth, death].includes('similar');
  if (isConfirmed && !hasDoubt) return 'same';

  const isPlausible =
    surname === 'equal' ||
    surname === 'similar' ||
    sharedRoles.length > 0 ||
    (surname === 'unknown' ? birth === 'equal' : hasSameBirthday) ||
    first.person.name.toLowerCase() === second.person.name.toLowerCase();
  return isPlausible ? 'uncertain' : 'different';
}

/** True when nothing contradicts a user who says that the two are one person. */
export function canBeSamePerson(first: MatchNode, second: MatchNode): boolean {
  return (
    !isContradicted(first, second) &&
    compareNames(first, second).givenName !== 'conflict'
  );
}

/** Lists the roles in which the two have a relative in common. */
export function listSharedRoles(
  first: MatchNode,
  second: MatchNode,
  isIdentical: IdentityTest,
): (typeof RELATIVE_ROLES)[number][] {
  return RELATIVE_ROLES.filter(role =>
    first[role].some(relative =>
      second[role].some(other => isIdentical(relative, other)),
    ),
  );
}

function isContradicted(first: MatchNode, second: MatchNode): boolean {
  return (
    haveConflictingDetails(first, second) ||
    diedTooEarly(first, second) ||
    diedTooEarly(second, first) ||
    RELATIVE_ROLES.some(role => first[role].includes(second))
  );
}

function haveConflictingDetails(first: MatchNode, second: MatchNode): boolean {
  if (
    first.person.isPlaceholder ||
    second.person.isPlaceholder ||
    compareDates(first.person.birth, second.person.birth) === 'conflict' ||
    compareDates(first.person.death, second.person.death) === 'conflict' ||
    areUnequal(getGender(first), getGender(second))
  )
    return true;
  const names = getParsedNames(first.person);
  const otherNames = getParsedNames(second.person);
  // A woman's surname often changes, so only two birth names can contradict.
  const isSurnameStable =
    (getGender(first) ?? getGender(second)) === 'male' ||
    areUnequal(names.birthSurname, otherNames.birthSurname);
  return (
    areUnequal(names.suffix, otherNames.suffix) ||
    (isSurnameStable && compareSurnames(names, otherNames) === 'conflict')
  );
}

/** True when `node` died before `other` was born, or as a child while `other` has a family. */
function diedTooEarly({ person }: MatchNode, other: MatchNode): boolean {
  if (!person.death) return false;
  const birth = other.person.birth ?? person.birth;
  const hasFamily = other.partners.length + other.children.length > 0;
  return (
    birth !== null &&
    getYear(person.death.date) - getYear(birth.date) <
      (hasFamily && !birth.isApproximate ? MIN_PARENT_AGE : 0)
  );
}

/** True when one has a father, or a mother, who cannot be any parent of the other. */
export function haveOtherParents(
  first: MatchNode,
  second: MatchNode,
  isIdentical = haveSameId,
): boolean {
  const listNamedParents = ({ parents }: MatchNode): MatchNode[] =>
    parents.filter(({ person }) => !person.isPlaceholder);
  const otherParents = listNamedParents(second);
  return listNamedParents(first).some(
    parent =>
      (otherParents.length > 1 ||
        otherParents.some(
          other => getGender(other) && getGender(other) === getGender(parent),
        )) &&
      !otherParents.some(
        other => isIdentical(parent, other) || canBeSamePerson(parent, other),
      ),
  );
}

function compareNames(
  first: MatchNode,
  second: MatchNode,
): Record<'givenName' | 'surname', Agreement> {
  const names = getParsedNames(first.person);
  const otherNames = getParsedNames(second.person);
  return {
    givenName: compareGivenNames(names, otherNames),
    surname: compareSurnames(names, otherNames),
  };
}

function getGender({ person }: MatchNode): Gender | undefined {
  return person.gender ?? getParsedNames(person).gender;
}

function hasExactBirthday({ person: { birth } }: MatchNode): boolean {
  return birth?.precision === 'day' && !birth.isApproximate;
}

function areUnequal(
  first: string | undefined,
  second: string | undefined,
): boolean {
  return first !== undefined && second !== undefined && first !== second;
}
