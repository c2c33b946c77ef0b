import { getYear, type PartialDate } from '../dates';
import type { Person } from '../person';
import { formatCount, joinDetails } from '../text';
import { countGenerations } from './generations';
import type { FamilyGraph } from './graph';

/** Formats "24 people · 6 generations". Placeholders are not counted as people. */
export function formatFamilySize(graph: FamilyGraph): string {
  const people = graph.nodes.filter(({ person }) => !person.isPlaceholder);
  const generationCount = countGenerations(graph);
  return joinDetails([
    formatCount(people.length, 'person', 'people'),
    generationCount > 1 ? formatCount(generationCount, 'generation') : null,
  ]);
}

/** Formats "1929–2016", "b. 1953" or "d. abt 1901". Null without either date. */
export function formatLifespan({
  birth,
  death,
}: Pick<Person, 'birth' | 'death'>): string | null {
  if (birth && death) return `${formatYear(birth)}–${formatYear(death)}`;
  if (birth) return `b. ${formatYear(birth)}`;
  return death ? `d. ${formatYear(death)}` : null;
}

const TITLE_PATTERN =
  /^(?:mrs?|ms|miss|dr|rev|sir|dame|lady|lord|aunt(?:ie|y)?|uncle|gran(?:ny|dma|dpa|dad)?|great-\S+)\.?$/i;

/** Returns the first name, with its title when it has one: "Edith", "Aunt Vi". */
export function getShortName({
  name,
  isPlaceholder,
}: Pick<Person, 'name' | 'isPlaceholder'>): string {
  if (isPlaceholder) return name;
  const words = name.split(/\s+/);
  return words.slice(0, TITLE_PATTERN.test(words[0] ?? '') ? 2 : 1).join(' ');
}

export function getInitial({
  name,
  isPlaceholder,
}: Pick<Person, 'name' | 'isPlaceholder'>): string {
  // Destructuring reads a whole code point, where name[0] could split one.
  const [firstCharacter = '?'] = isPlaceholder ? '' : name;
  return firstCharacter.toUpperCase();
}

function formatYear({ date, isApproximate }: PartialDate): string {
  return `${isApproximate ? 'abt ' : ''}${getYear(date)}`;
}
