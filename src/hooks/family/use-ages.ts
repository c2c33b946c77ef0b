import { lowerFirst } from 'es-toolkit';
import {
  getLocalDate,
  getStartPartialDate,
  getYear,
  type MomentDates,
} from '@/domain/dates';
import { formatAge, formatDecadeAges } from '@/domain/family/ages';
import { getShortName } from '@/domain/family/person-text';
import { useServices } from '../use-services';
import { usePeople, useSelf, useSubjectName } from './use-people';

/** Returns "You were 23" for the start of a moment, or null without a birth date. */
export function useAgeText(dates: MomentDates): string | null {
  const self = useSelf();
  const subjectName = useSubjectName();
  return self && formatAge(self, getStartPartialDate(dates), subjectName);
}

/** Returns "Age 14 to 23" for the user, and "Edith, age 41 to 50" for anyone else. Null without a birth date. */
export function useDecadeAgesText(
  decade: number,
  personId?: string,
): string | null {
  const self = useSelf();
  const subjectName = useSubjectName();
  const [entry] = usePeople(personId ? [personId] : []) ?? [];
  const currentYear = getYear(getLocalDate(useServices().clock.getTime()));
  const person = personId ? entry?.person : self;
  const ages = person && formatDecadeAges(person, decade, currentYear);
  if (!ages) return null;
  const name = personId ? getShortName(person) : subjectName;
  return name === null ? ages : `${name}, ${lowerFirst(ages)}`;
}
