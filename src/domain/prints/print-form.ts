import { parseDateInput, toDateInput } from '../date-input';
import { formatMomentDate, type MomentDates } from '../dates';
import type { MomentForm } from '../moment-form';

/** Prints that lie together are mostly of one time, so each starts at the date of the last. */
export function withStartDate(
  form: MomentForm,
  dates: MomentDates | null,
): MomentForm {
  if (!dates) return form;
  const { startDate, precision, isApproximate, isSeasonal = false } = dates;
  return {
    ...form,
    startDate: toDateInput(startDate, precision),
    precision,
    isApproximate,
    isSeasonal,
  };
}

export function getDefaultTitle(year: string): string {
  return `A photograph from ${year}`;
}

/** A print needs no title, so that many can be dated first and named later. */
export function withDefaultTitle(form: MomentForm): MomentForm {
  // A default title from an earlier save follows a corrected year.
  const isTyped = !/^(A photograph from \d{4})?$/.test(form.title.trim());
  return isTyped
    ? form
    : { ...form, title: getDefaultTitle(form.startDate.year.trim()) };
}

/** Whether the user has given a title or people. Each print starts with a date. */
export function hasMomentDetails({ title, personIds }: MomentForm): boolean {
  return title.trim() !== '' || personIds.length > 0;
}

/** Returns null while the start date is incomplete. */
export function formatFormDates(
  dates: Pick<MomentForm, keyof MomentDates>,
): string | null {
  const { precision } = dates;
  const startDate = parseDateInput(dates.startDate, precision).date;
  const endDate =
    dates.endDate && parseDateInput(dates.endDate, precision).date;
  return startDate
    ? formatMomentDate({ ...dates, startDate, endDate: endDate ?? null })
    : null;
}
