import { formatCount } from '../text';
import type { GedcomFile, GedcomPerson } from './gedcom-file';
import type { ImportOutcome, ImportPlan } from './plan-import';

export function listPeopleWithOutcome(
  file: GedcomFile,
  plan: ImportPlan,
  outcome: ImportOutcome,
): GedcomPerson[] {
  return file.people.filter(
    ({ id, isPlaceholder }) =>
      !isPlaceholder && plan.outcomes.get(id) === outcome,
  );
}

/** Leaves out the warnings about people who are not added. */
export function listImportWarnings(
  file: GedcomFile,
  plan: ImportPlan,
): string[] {
  const messages = file.warnings
    .filter(
      ({ personId }) =>
        personId === null || plan.outcomes.get(personId) === 'added',
    )
    .map(({ userMessage }) => userMessage);
  if (plan.skippedLinkCount === 0) return messages;
  return [
    `The tree leaves out ${formatCount(plan.skippedLinkCount, 'link')} that would give someone a third parent, or make them their own ancestor or an ancestor’s partner.`,
    ...messages,
  ];
}
