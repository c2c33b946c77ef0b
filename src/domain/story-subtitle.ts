import { getYear } from './dates';
import type { Person } from './person';
import type { Story } from './story';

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

/** Returns the user's own subtitle, or else the default. An empty one means none. */
export function getSubtitle(
  { subtitle }: Pick<Story, 'subtitle'>,
  self: Pick<Person, 'birth'> | null | undefined,
): string | null {
  return subtitle === null ? getDefaultSubtitle(self) : subtitle.trim() || null;
}
