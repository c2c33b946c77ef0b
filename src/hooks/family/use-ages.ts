import { getLocalDate, getYear, type MomentDates } from '@/domain/dates';
import { formatAge, formatDecadeAges } from '@/domain/family/ages';
import { useServices } from '../use-services';
import { useSelfBirth } from './use-people';

/** Returns "You were 23" for the start of a moment, or null without a birth date. */
export function useAgeText(dates: MomentDates): string | null {
  const birth = useSelfBirth();
  return birth && formatAge(birth, { ...dates, date: dates.startDate });
}

/** Returns "Age 14 to 23", or null without a birth date. */
export function useDecadeAgesText(decade: number): string | null {
  const birth = useSelfBirth();
  const currentYear = getYear(getLocalDate(useServices().clock.getTime()));
  return birth && formatDecadeAges(birth, decade, currentYear);
}
