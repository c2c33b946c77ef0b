import { parseQuery } from './query';
import { joinTerms } from './tokens';

/** Each term follows a space, so that `filterEntries` finds a prefix with one substring test. */
export function toSearchText(text: string): string {
  return ` ${joinTerms(text)}`;
}

/**
 * The keyword search of a list in memory: keeps the entries in which every word
 * of `query` starts a word. A query without words keeps them all.
 */
export function filterEntries<Entry extends { searchText: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const prefixes = parseQuery(query).map(phrase => ` ${phrase.join(' ')}`);
  return entries.filter(({ searchText }) =>
    prefixes.every(prefix => searchText.includes(prefix)),
  );
}
