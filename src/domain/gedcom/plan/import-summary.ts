import { sumBy } from 'es-toolkit';
import { isPartialDateBefore } from '../../family/life-dates';
import type { RelationLink } from '../../family/graph';
import type { Person } from '../../person';
import type { GedcomPerson } from '../gedcom-file';
import type { ImportOutcome, ImportPlan } from './plan-import';

export function listPeopleWithOutcome(
  { matching, outcomes }: ImportPlan,
  outcome: ImportOutcome,
): GedcomPerson[] {
  return matching.file.people.filter(
    ({ id, isPlaceholder }) => !isPlaceholder && outcomes.get(id) === outcome,
  );
}

/** Leaves out the warnings about people who are not added. */
export function listImportWarnings(plan: ImportPlan): string[] {
  const { file, fileFamily } = plan.matching;
  return [
    ...plan.refusalMessages,
    ...[...file.warnings, ...fileFamily.warnings]
      .filter(
        ({ personId }) =>
          personId === null || plan.outcomes.get(personId) === 'added',
      )
      .map(({ userMessage }) => userMessage),
    ...listBirthOrderWarnings(plan),
  ];
}

/** Counts the facts about the added people that a person has no field for. */
export function countOmittedFacts(plan: ImportPlan): number {
  return sumBy(
    listPeopleWithOutcome(plan, 'added'),
    person => person.omittedFactCount,
  );
}

/** Returns the two people of a link in `plan`. */
export function getLinkedPeople(
  { matching: { storyGraph, fileFamily } }: ImportPlan,
  { fromPersonId, toPersonId }: RelationLink,
): (Person | undefined)[] {
  return [fromPersonId, toPersonId].map(
    id =>
      (storyGraph.nodesById.get(id) ?? fileFamily.graph.nodesById.get(id))
        ?.person,
  );
}

function listBirthOrderWarnings(plan: ImportPlan): string[] {
  return plan.links.flatMap(link => {
    const [parent, child] = getLinkedPeople(plan, link);
    return link.kind === 'parent' &&
      parent &&
      child &&
      isPartialDateBefore(child.birth, parent.birth)
      ? `${child.name}: the file has them born before their parent, ${parent.name}.`
      : [];
  });
}
