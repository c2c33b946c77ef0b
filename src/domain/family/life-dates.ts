import { differenceBy } from 'es-toolkit';
import type { DatePrecision, PartialDate } from '../dates';
import type { Person } from '../person';
import { buildFamilyGraph } from './graph';
import type { Family } from './validate-relation';

const PREFIX_LENGTHS: Record<DatePrecision, number> = {
  year: 'YYYY'.length,
  month: 'YYYY-MM'.length,
  day: 'YYYY-MM-DD'.length,
};

/**
 * Compares at the coarser precision, so "1950" is not before "3 May 1950".
 * False when either date is unknown.
 */
export function isPartialDateBefore(
  first: PartialDate | null,
  second: PartialDate | null,
): boolean {
  if (!first || !second) return false;
  const length = Math.min(
    PREFIX_LENGTHS[first.precision],
    PREFIX_LENGTHS[second.precision],
  );
  return first.date.slice(0, length) < second.date.slice(0, length);
}

interface BirthOrderConflict {
  parent: Person;
  child: Person;
}

/** Finds a child who is no younger than their parent in `next`, but not in `previous`. */
export function findNewBirthOrderConflict(
  previous: Family,
  next: Family,
): BirthOrderConflict | undefined {
  return differenceBy(
    listBirthOrderConflicts(next),
    listBirthOrderConflicts(previous),
    ({ parent, child }) => `${parent.id} ${child.id}`,
  )[0];
}

function listBirthOrderConflicts(family: Family): BirthOrderConflict[] {
  return buildFamilyGraph(family.people, family.relations)
    .nodes.flatMap(({ person: parent, children }) =>
      children.map(({ person: child }) => ({ parent, child })),
    )
    .filter(
      ({ parent, child }) =>
        parent.birth &&
        child.birth &&
        !isPartialDateBefore(parent.birth, child.birth),
    );
}
