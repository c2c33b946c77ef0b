import type { Connection } from '@/db/database';
import {
  findKeywordMatches,
  listIndexedTerms,
} from '@/db/repositories/keyword-index';
import { listAllPersonNames } from '@/db/repositories/search';
import type { Phrase } from '@/domain/search/phrases';
import { joinSearchTerms } from '@/domain/search/search-tokens';
import {
  isCorrectable,
  listNearestTerms,
  MAX_EDIT_DISTANCE,
  replaceTerm,
} from '@/domain/search/spelling';
import type { AppServices } from '../app-services';

interface SpellingRequest {
  /** What the user typed. */
  input: string;
  phrases: Phrase[];
  /** True when the meaning search has answered, so a word that the model knows was meant. */
  skipsKnownWords: boolean;
}

/**
 * Returns `input` with each word that the story lacks replaced by the story's
 * nearest word. Null when there is nothing to replace.
 */
export async function suggestSpelling(
  { database, embedder }: Pick<AppServices, 'database' | 'embedder'>,
  storyId: string,
  { input, phrases, skipsKnownWords }: SpellingRequest,
): Promise<string | null> {
  let suggestion = input;
  for (const term of phrases.flat().filter(isCorrectable)) {
    if (skipsKnownWords && (await embedder.embedText(term))) continue;
    const replacement = await database.read(connection =>
      findReplacement(connection, storyId, term),
    );
    if (replacement) suggestion = replaceTerm(suggestion, term, replacement);
  }
  return suggestion === input ? null : suggestion;
}

async function findReplacement(
  connection: Connection,
  storyId: string,
  term: string,
): Promise<string | null> {
  const isInMoments = async (word: string): Promise<boolean> =>
    (await findKeywordMatches(connection, storyId, [[word]])).length > 0;
  if (await isInMoments(term)) return null;

  const names = await listAllPersonNames(connection, storyId);
  const nameTerms = new Set(joinSearchTerms(names.join(' ')).split(' '));
  if (nameTerms.has(term)) return null;

  const indexedTerms = await listIndexedTerms(connection, {
    minLength: term.length - MAX_EDIT_DISTANCE,
    maxLength: term.length + MAX_EDIT_DISTANCE,
  });
  // The index also holds the terms of other stories and of deleted moments.
  for (const word of listNearestTerms(term, [...indexedTerms, ...nameTerms])) {
    if (nameTerms.has(word) || (await isInMoments(word))) return word;
  }
  return null;
}
