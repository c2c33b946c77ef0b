import { compact, takeWhile, upperFirst } from 'es-toolkit';
import { formatDate, getYear, type PartialDate } from '../dates';
import type { Gender, Person } from '../person';
import { formatCount, joinDetails } from '../text';
import { countGenerations } from './generations';
import type { FamilyGraph } from './graph';

export const GENDER_LABELS: Record<Gender, string> = {
  female: 'Female',
  male: 'Male',
};

/** Formats "24 people · 6 generations". Placeholders are not counted as people. */
export function formatFamilySize(graph: FamilyGraph): string {
  const people = graph.nodes.filter(({ person }) => !person.isPlaceholder);
  const generationCount = countGenerations(graph);
  return joinDetails([
    formatCount(people.length, 'person', 'people'),
    generationCount > 1 ? formatCount(generationCount, 'generation') : null,
  ]);
}

/** Formats "1929–2016", "1929–?", "b. 1953" or "d. about 1901". Null without either date. */
export function formatLifespan(
  {
    birth,
    death,
    isDeceased,
  }: Pick<Person, 'birth' | 'death'> & Partial<Person>,
  approximatePrefix = 'about ',
): string | null {
  const formatYear = ({ date, isApproximate }: PartialDate): string =>
    `${isApproximate ? approximatePrefix : ''}${getYear(date)}`;
  if (birth && death) return `${formatYear(birth)}–${formatYear(death)}`;
  if (birth)
    return isDeceased ? `${formatYear(birth)}–?` : `b. ${formatYear(birth)}`;
  return death ? `d. ${formatYear(death)}` : null;
}

/** Formats "Known as Dot · Born Dorothy Storr". Empty when neither differs from `name`. */
export function formatOtherNames({
  name,
  shortName,
  birthName,
}: Person): string {
  return joinDetails([
    shortName && !name.startsWith(`${shortName} `) && shortName !== name
      ? `Known as ${shortName}`
      : null,
    birthName && birthName !== name ? `Born ${birthName}` : null,
  ]);
}

/** Formats "18 April 1929, Whitby – 23 January 2016", or "Born about 1950" for the living. */
export function formatLifeEvents({
  birth,
  birthPlace,
  death,
  isDeceased,
}: Person): string {
  const birthText = compact([
    birth && formatDateInSentence(birth),
    birthPlace,
  ]).join(', ');
  if (birth && death)
    return upperFirst(`${birthText} – ${formatDateInSentence(death)}`);
  const deathText = death ? `Died ${formatDateInSentence(death)}` : 'Has died';
  return joinDetails([
    birthText && `Born ${birth ? '' : 'in '}${birthText}`,
    death || isDeceased ? deathText : null,
  ]);
}

/** Formats "18 April 1929" or "about 1929". */
export function formatDateInSentence({
  date,
  precision,
  isApproximate,
}: PartialDate): string {
  return `${isApproximate ? 'about ' : ''}${formatDate(date, precision)}`;
}

const TITLE_PATTERN =
  /^(?:mrs?|ms|miss|dr|prof|rev|capt|lt|sgt|sir|dame|lady|lord|aunt(?:ie|y)?|uncle|gran(?:ny|dma|dpa|dad)?|great-\S+)\.?$/i;

/** Returns the person's own short name, or else the first name with its title: "Edith", "Aunt Vi". */
export function getShortName({
  name,
  shortName,
  isPlaceholder,
}: Pick<Person, 'name' | 'isPlaceholder'> & Partial<Person>): string {
  if (shortName) return shortName;
  if (isPlaceholder) return name;
  const words = name.split(/\s+/);
  const titles = takeWhile(words, word => TITLE_PATTERN.test(word));
  return words
    .slice(0, titles.length + 1)
    .join(' ')
    .replace(/,$/, '');
}

export function getInitial({
  name,
  isPlaceholder,
}: Pick<Person, 'name' | 'isPlaceholder'>): string {
  // Destructuring reads a whole code point, where name[0] could split one.
  const [firstCharacter = '?'] = isPlaceholder ? '' : name;
  return firstCharacter.toUpperCase();
}
