import { parseKeywords, parsePhrases, type Phrase } from './phrases';
import { joinSearchTerms } from './search-tokens';

/** Each term follows a space, so that `filterEntries` finds a prefix with one substring test. */
export function toSearchText(text: string): string {
  return ` ${joinSearchTerms(text)}`;
}

/**
 * The keyword search of a list in memory: keeps the entries in which every word
 * of `query` starts a word. A query without words keeps them all. A stop word may
 * start a name, as in "mary an", so it is dropped only when no entry matches it.
 */
export function filterEntries<Entry extends { searchText: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const filterByPhrases = (phrases: Phrase[]): Entry[] => {
    const prefixes = phrases.map(phrase => ` ${phrase.join(' ')}`);
    return entries.filter(({ searchText }) =>
      prefixes.every(prefix => searchText.includes(prefix)),
    );
  };
  const matches = filterByPhrases(parsePhrases(query));
  return matches.length > 0 ? matches : filterByPhrases(parseKeywords(query));
}
