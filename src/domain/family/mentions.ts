import { compact, uniq } from 'es-toolkit';
import type { Person } from '../person';
import { tokenizeText } from '../search/tokens';
import { getShortName } from './person-text';

/** Lists the words by which a moment may name `person`: "Edith", "Edie", "Mum". */
export function listMentionNames(person: Person): string[] {
  const firstName = getShortName({ ...person, shortName: null });
  return uniq(compact([firstName, person.shortName, person.listLabel]));
}

/** A name must be whole words with the same capitals, so Rose is not in "the sun rose". */
export function isNameInText(text: string, name: string): boolean {
  const tokens = tokenizeText(text);
  return tokens.some(
    ({ start }) =>
      text.startsWith(name, start) &&
      tokens.some(({ end }) => end === start + name.length),
  );
}
