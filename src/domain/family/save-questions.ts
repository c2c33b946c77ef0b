// What the person editor asks about before it saves.
import { isEqual } from 'es-toolkit';
import { describeImplausibleDate } from '../date-plausibility';
import { type CalendarDate } from '../dates';
import type { Person } from '../person';
import { buildFamilyGraph } from './graph';
import { findNewBirthOrderConflict } from './life-dates';
import { findMatches } from './matching/find-matches';
import { formatDateInSentence } from './person-text';
import type { Placement } from './placement';
import { previewPlacement } from './placement-choices';
import type { Family } from './validate-relation';

/** Returns `family` as it would be with `person` saved, and placed when there is a `placement`. */
export function previewSave(
  family: Family,
  person: Person,
  placement?: Placement | null,
): Family {
  const people = [
    ...family.people.filter(({ id }) => id !== person.id),
    person,
  ];
  const saved = { ...family, people };
  return placement ? previewPlacement(saved, person.id, placement) : saved;
}

/** Says why a date that is new in `next` is doubtful, or returns null. */
export function describeDoubtfulDate(
  previous: Family,
  next: Family,
  personId: string,
  today: CalendarDate,
): string | null {
  const findPerson = ({ people }: Family): Person | undefined =>
    people.find(({ id }) => id === personId);
  for (const field of ['birth', 'death'] as const) {
    const date = findPerson(next)?.[field];
    if (!date || isEqual(date, findPerson(previous)?.[field])) continue;
    const reason = describeImplausibleDate(date, today);
    if (reason !== null) return reason;
  }
  const conflict = findNewBirthOrderConflict(previous, next);
  if (!conflict) return null;
  return `${formatBirth(conflict.child)} would be no younger than their parent, ${formatBirth(conflict.parent)}.`;
}

/** Lists the other people of `family` who may be `personId`, the likeliest first. */
export function listPossibleDuplicates(
  family: Family,
  personId: string,
): Person[] {
  const { nodes, nodesById } = buildFamilyGraph(
    family.people,
    family.relations,
  );
  const subject = nodesById.get(personId);
  return subject
    ? findMatches(subject, nodes).map(({ node }) => node.person)
    : [];
}

function formatBirth({ name, birth }: Person): string {
  return birth ? `${name} (born ${formatDateInSentence(birth)})` : name;
}
