import type { Person } from '../person';
import type { Phrase } from './query';
import { joinTerms } from './tokens';

export interface SearchablePerson {
  person: Person;
  /** Each term follows a space, so a phrase is found with one substring test. */
  terms: string;
}

export function indexPeople(people: Person[]): SearchablePerson[] {
  return people
    .filter(person => !person.isPlaceholder)
    .map(person => ({
      person,
      terms: ` ${joinTerms(`${person.name} ${person.listLabel ?? ''}`)}`,
    }));
}

/** Lists the people whose name and label hold every phrase. */
export function findPeople(
  index: SearchablePerson[],
  phrases: Phrase[],
): Person[] {
  if (phrases.length === 0) return [];
  const prefixes = phrases.map(phrase => ` ${phrase.join(' ')}`);
  return index
    .filter(({ terms }) => prefixes.every(prefix => terms.includes(prefix)))
    .map(({ person }) => person);
}
