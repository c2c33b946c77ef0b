import { z } from 'zod';
import type { Category } from '../category';
import { formatDecade, formatMomentDate } from '../dates';
import { calendarDateSchema, datePrecisionSchema } from '../schemas/dates';
import type { Person } from '../person';
import { idSchema } from '../record';

const dateRangeScopeSchema = z.object({
  kind: z.literal('dateRange'),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  precision: datePrecisionSchema,
});
export type DateRangeScope = z.infer<typeof dateRangeScopeSchema>;

/** `allExcept` stores "all but three of 10,000" as three ids. */
const idScopeSchema = z.object({
  kind: z.enum(['moments', 'allExcept']),
  momentIds: z.array(idSchema),
});
export type IdScope = z.infer<typeof idScopeSchema>;

export const scopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.literal('category'), categoryId: idSchema }),
  z.object({ kind: z.literal('person'), personId: idSchema }),
  z.object({ kind: z.literal('decade'), decade: z.number().int() }),
  dateRangeScopeSchema,
  idScopeSchema,
]);
/** The part of a story that the user chooses in the picker. */
export type Scope = z.infer<typeof scopeSchema>;

/** `fromMoment` includes its own moment even when Private: the caller asks first. */
export type RunScope = Scope | { kind: 'fromMoment'; momentId: string };

export const WHOLE_STORY: Scope = { kind: 'all' };

/** Returns an inclusive bound for comparing with stored dates. It need not be a real day. */
export function getUpperDateBound(scope: DateRangeScope): string {
  const { endDate, precision } = scope;
  if (precision === 'day') return endDate;
  return precision === 'month'
    ? `${endDate.slice(0, 7)}-31`
    : `${endDate.slice(0, 4)}-12-31`;
}

/** Returns undefined for a scope without a name of its own, and for an unknown category or person. */
export function getScopeName(
  scope: RunScope,
  { categories, people }: { categories: Category[]; people: Person[] },
): string | undefined {
  switch (scope.kind) {
    case 'category':
      return categories.find(({ id }) => id === scope.categoryId)?.name;
    case 'person': {
      const person = people.find(({ id }) => id === scope.personId);
      return person && `With ${person.name}`;
    }
    case 'decade':
      return `The ${formatDecade(scope.decade)}`;
    case 'dateRange':
      return formatMomentDate({ ...scope, isApproximate: false });
    case 'all':
    case 'moments':
    case 'allExcept':
    case 'fromMoment':
      return undefined;
  }
}
