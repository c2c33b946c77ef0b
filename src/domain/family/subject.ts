import type { Person } from '../person';
import type { Story } from '../story';
import { getShortName } from './person-text';

/** The short name of the person whose life a story tells. Null where the app says "you". */
export type SubjectName = string | null;

export function getSubjectName(
  { isOwnLife }: Pick<Story, 'isOwnLife'>,
  self: Pick<Person, 'name' | 'shortName' | 'isPlaceholder'> | null | undefined,
): SubjectName {
  return isOwnLife || !self ? null : getShortName(self);
}

/** Formats "your" or "Edith’s". */
export function formatPossessive(subjectName: SubjectName): string {
  return subjectName === null ? 'your' : `${subjectName}’s`;
}

export function formatLifeMapTitle(subjectName: SubjectName): string {
  return `Map of ${subjectName === null ? 'my' : formatPossessive(subjectName)} life`;
}
