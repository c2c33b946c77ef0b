import { deburr } from 'es-toolkit';
import type { Gender, Person } from '../../person';

export type NameFields = Pick<Person, 'name' | 'shortName' | 'birthName'>;

/** The terms of all of a person's names, in lower case and without accents. */
export interface ParsedNames {
  /** The first given name and any nickname. Empty for a name such as "Mum". */
  firstNames: string[];
  middleNames: string[];
  surnames: string[];
  birthSurname: string | undefined;
  /** Such as "jr". */
  suffix: string | undefined;
  /** What a title such as "Aunt" implies. */
  gender: Gender | undefined;
}

const FEMALE_TITLE_PATTERN =
  /^(?:mrs|ms|miss|dame|lady|aunt(?:ie|y)?|m[uoa]m(?:my|a)?|mother|gran(?:ny|dma|dmother)?|nann?a|nanny)$/;
const MALE_TITLE_PATTERN =
  /^(?:mr|sir|lord|uncle|dad(?:dy)?|papa|father|grand(?:pa|d?ad|father))$/;
const NEUTRAL_TITLE_PATTERN =
  /^(?:dr|rev|prof|capt|great|cousin|my|me|myself|unknown)$/;
/** From each spelling of a suffix to its usual one. */
const SUFFIXES = new Map([
  ...['jr', 'jnr', 'junior', 'ii'].map(term => [term, 'jr'] as const),
  ...['sr', 'snr', 'senior'].map(term => [term, 'sr'] as const),
  ...['iii', 'iv'].map(term => [term, term] as const),
]);
const NICKNAME_PATTERN = /["“(]([^"”)]*)["”)]/;
const BIRTH_SURNAME_PATTERN = /[\s,(]+n[eé]e\s+([^)]+)\)?/i;
const PARTICLE_PATTERN =
  /^(?:van|von|de[lnr]?|della|d[aiu]|dos|das|l[ae]|te[nr]|zu)$/;

/** True for a lower-case word that starts a surname, such as "van". */
export function isSurnameParticle(word: string): boolean {
  return PARTICLE_PATTERN.test(word);
}

/** True for a word such as "Jr." or "III". */
export function isNameSuffix(word: string): boolean {
  return SUFFIXES.has(word.toLowerCase().replace('.', ''));
}

const parsedNamesByPerson = new WeakMap<NameFields, ParsedNames>();

/** Cached for each object, because one person is compared with many. */
export function getParsedNames(person: NameFields): ParsedNames {
  const names = parsedNamesByPerson.get(person) ?? parseNames(person);
  parsedNamesByPerson.set(person, names);
  return names;
}

function parseNames({ name, shortName, birthName }: NameFields): ParsedNames {
  const plainName = name.replace(BIRTH_SURNAME_PATTERN, '');
  const allTerms = listTerms(plainName.replace(NICKNAME_PATTERN, ' '));
  const shortTerms = listTerms(shortName).filter(isNameTerm);
  const terms = moveSurnameLast(allTerms.filter(isNameTerm), shortTerms);
  const birthTerms = moveSurnameLast(
    listTerms(birthName ?? BIRTH_SURNAME_PATTERN.exec(name)?.[1]).filter(
      isNameTerm,
    ),
    shortTerms,
  );
  const birthSurname = birthTerms.at(-1);
  return {
    firstNames: [
      terms[0],
      shortTerms[0],
      birthTerms.length > 1 ? birthTerms[0] : undefined,
      listTerms(NICKNAME_PATTERN.exec(plainName)?.[1]).find(isNameTerm),
    ].filter(term => term !== undefined),
    middleNames: terms.slice(1, -1),
    surnames: [terms.slice(1).at(-1), birthSurname].filter(
      term => term !== undefined,
    ),
    birthSurname,
    suffix: allTerms
      .slice(1)
      .map(term => SUFFIXES.get(term))
      .find(Boolean),
    gender: getTitleGender(allTerms),
  };
}

/** Search's tokenizer would split a Thai or Chinese name into single characters. */
function listTerms(text: string | null | undefined): string[] {
  if (!text) return [];
  // Without its apostrophe, "O’Brien" is one term.
  const plainText = deburr(text).toLowerCase().replace(/['’]/g, '');
  return plainText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function isNameTerm(term: string, index: number): boolean {
  // Further on, "Lord" is a surname; first, "Di" is a given name.
  const isTitle =
    FEMALE_TITLE_PATTERN.test(term) ||
    MALE_TITLE_PATTERN.test(term) ||
    NEUTRAL_TITLE_PATTERN.test(term);
  if (isTitle) return index > 0 && ['lord', 'dame'].includes(term);
  return index === 0 || !(isNameSuffix(term) || isSurnameParticle(term));
}

/** A name that ends with the short name, as "Kovács Anna" does, starts with its surname. */
function moveSurnameLast(terms: string[], shortTerms: string[]): string[] {
  const surnameLength = terms.length - shortTerms.length;
  const isSurnameFirst =
    surnameLength > 0 &&
    shortTerms.every((term, index) => term === terms[surnameLength + index]);
  return isSurnameFirst
    ? [...shortTerms, ...terms.slice(0, surnameLength)]
    : terms;
}

function getTitleGender(terms: string[]): Gender | undefined {
  const title = terms.find(term => !NEUTRAL_TITLE_PATTERN.test(term)) ?? '';
  if (FEMALE_TITLE_PATTERN.test(title)) return 'female';
  return MALE_TITLE_PATTERN.test(title) ? 'male' : undefined;
}
