import { getYear } from './dates';
import type { Person } from './person';

/**
 * The line below a story's name on every cover. It holds no year range and no
 * "Born", which read like a gravestone. Null when the storyteller's birth is unknown.
 */
export function getDefaultSubtitle(
  self: Pick<Person, 'birth'> | null | undefined,
): string | null {
  if (!self?.birth) return null;
  const { date, isApproximate } = self.birth;
  return `It all began ${isApproximate ? 'around' : 'in'} ${getYear(date)}`;
}
