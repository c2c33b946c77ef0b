import { getShortName } from './family/person-text';
import type { Narration } from './narration';
import type { Person } from './person';

type Storyteller = Pick<Person, 'name' | 'shortName' | 'isPlaceholder'>;
type Narrated = Pick<Narration, 'narratorName'>;

/** Null for the storyteller of a story in which nobody is marked as self. */
export function getNarratorName(
  { narratorName }: Narrated,
  self: Storyteller | null | undefined,
): string | null {
  return narratorName ?? (self ? getShortName(self) : null);
}

/**
 * Formats "Told by Peter" for a page that others read. Null when the storyteller
 * told all of `momentNarrations`, as they told the rest of the story.
 */
export function formatByline(
  narration: Narrated,
  momentNarrations: Narrated[],
  self: Storyteller | null | undefined,
): string | null {
  if (momentNarrations.every(({ narratorName }) => narratorName === null)) {
    return null;
  }
  return `Told by ${getNarratorName(narration, self) ?? 'the storyteller'}`;
}
