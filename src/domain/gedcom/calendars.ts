import {
  CalendarDate,
  GregorianCalendar,
  HebrewCalendar,
} from '@internationalized/date';
import {
  MONTH_NAMES,
  toCalendarDate,
  type DateParts,
  type PartialDate,
} from '../dates';

interface ForeignCalendar {
  monthCodes: string[];
  /** Returns the Julian day number, or null when the calendar has no such day. */
  toDayNumber(parts: DateParts): number | null;
}

export const MONTH_CODES = MONTH_NAMES.map(name =>
  name.slice(0, 3).toUpperCase(),
);

const JULIAN_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const JULIAN_EPOCH = 1721423;
const FRENCH_EPOCH = 2375474;
const LAST_FRENCH_YEAR = 14;
const ADAR_II = 7;

const julianCalendar: ForeignCalendar = {
  monthCodes: MONTH_CODES,
  toDayNumber({ year, month, day }) {
    const lengths = JULIAN_MONTH_LENGTHS.map((length, index) =>
      index === 1 && year % 4 === 0 ? 29 : length,
    );
    if (day > (lengths[month - 1] ?? 0)) return null;
    const earlierDayCount = lengths
      .slice(0, month - 1)
      .reduce((sum, length) => sum + length, 0);
    return (
      JULIAN_EPOCH + Math.floor((year - 1) * 365.25) + earlierDayCount + day
    );
  },
};

const frenchCalendar: ForeignCalendar = {
  monthCodes:
    'VEND BRUM FRIM NIVO PLUV VENT GERM FLOR PRAI MESS THER FRUC COMP'.split(
      ' ',
    ),
  toDayNumber({ year, month, day }) {
    const complementaryDayCount = year % 4 === 3 ? 6 : 5;
    if (
      year > LAST_FRENCH_YEAR ||
      day > (month === 13 ? complementaryDayCount : 30)
    )
      return null;
    return FRENCH_EPOCH + Math.floor(year * 365.25) + (month - 1) * 30 + day;
  },
};

const hebrewCalendar: ForeignCalendar = {
  monthCodes: 'TSH CSH KSL TVT SHV ADR ADS NSN IYR SVN TMZ AAV ELL'.split(' '),
  toDayNumber({ year, month, day }) {
    const calendar = new HebrewCalendar();
    // GEDCOM always numbers Adar II, and the library only in a leap year.
    const isLeapYear =
      calendar.getMonthsInYear(new CalendarDate(calendar, year, 1, 1)) === 13;
    const date = new CalendarDate(
      calendar,
      year,
      month >= ADAR_II && !isLeapYear ? month - 1 : month,
      day,
    );
    return date.day === day ? calendar.toJulianDay(date) : null;
  },
};

export const FOREIGN_CALENDARS: Record<string, ForeignCalendar | undefined> = {
  JULIAN: julianCalendar,
  FRENCH_R: frenchCalendar,
  HEBREW: hebrewCalendar,
};

/** A month or year of another calendar straddles two of ours, so its middle is used, as approximate. */
export function convertToGregorian(
  calendar: ForeignCalendar,
  { year, month, day }: { year: number; month?: number; day?: number },
): PartialDate | null {
  const dayNumber = calendar.toDayNumber({
    year,
    month: month ?? 7,
    day: day ?? (month ? 15 : 1),
  });
  if (dayNumber === null) return null;
  const parts = new GregorianCalendar().fromJulianDay(dayNumber);
  if (parts.era !== 'AD') return null;
  const date = buildPartialDate({
    year: parts.year,
    month: month && parts.month,
    day: day && parts.day,
  });
  return date && { ...date, isApproximate: day === undefined };
}

export function buildPartialDate({
  year,
  month,
  day,
}: {
  year: number;
  month?: number;
  day?: number;
}): PartialDate | null {
  const date = toCalendarDate({ year, month: month ?? 1, day: day ?? 1 });
  if (!date) return null;
  const precision = day ? 'day' : month ? 'month' : 'year';
  return { date, precision, isApproximate: false };
}

export function buildApproximateYear(year: number): PartialDate | null {
  const date = buildPartialDate({ year });
  return date && { ...date, isApproximate: true };
}
