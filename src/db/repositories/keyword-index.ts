// keyword_index holds terms that tokenizeText has already split and normalized.
// Its own tokenizer only separates them at spaces.
import { sql } from 'drizzle-orm';
import type { Phrase } from '@/domain/search/phrases';
import { joinSearchTerms } from '@/domain/search/search-tokens';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { keywordDocuments } from '../schema/search';
import type { IndexedMoment, QueueBatch } from './index-queue';

export async function replaceKeywordDocuments(
  transaction: Transaction,
  { momentIds, moments }: QueueBatch,
): Promise<void> {
  // A trigger deletes the rows of keyword_index.
  await transaction
    .delete(keywordDocuments)
    .where(isOneOf(keywordDocuments.momentId, momentIds));
  if (moments.length === 0) return;

  await transaction
    .insert(keywordDocuments)
    .values(moments.map(({ id, storyId }) => ({ momentId: id, storyId })));
  await transaction.run(sql`
    insert into keyword_index (rowid, title, details, text)
    select document.id, value ->> 'title', value ->> 'details', value ->> 'text'
    from json_each(${JSON.stringify(moments.map(createDocument))})
    join ${keywordDocuments} document on document.moment_id = value ->> 'momentId'
    order by document.id`);
}

/** Lists the ids of the moments that match every phrase, the best match first. */
export async function findKeywordMatches(
  connection: Connection,
  storyId: string,
  phrases: Phrase[],
): Promise<string[]> {
  if (phrases.length === 0) return [];
  const expression = phrases.map(formatMatchExpression).join(' AND ');
  // The bm25 arguments weigh the columns title, details and text.
  const rows = await connection.values<[string]>(sql`
    select document.moment_id
    from keyword_index
    join ${keywordDocuments} document on document.id = keyword_index.rowid
    where keyword_index match ${expression} and document.story_id = ${storyId}
    order by bm25(keyword_index, 8, 3, 1)`);
  return rows.map(([momentId]) => momentId);
}

/** Lists the terms of every story, the most frequent first. */
export async function listIndexedTerms(
  connection: Connection,
  { minLength, maxLength }: { minLength: number; maxLength: number },
): Promise<string[]> {
  const rows = await connection.values<[string]>(sql`
    select term from keyword_terms
    where length(term) between ${minLength} and ${maxLength}
    order by doc desc`);
  return rows.map(([term]) => term);
}

function createDocument(moment: IndexedMoment): Record<string, string> {
  const { place, categoryName, people } = moment;
  const personNames = people.map(person => person.allNames);
  return {
    momentId: moment.id,
    title: joinSearchTerms(moment.title),
    details: joinSearchTerms(
      [place?.label, categoryName, ...personNames].join(' '),
    ),
    text: joinSearchTerms(moment.text),
  };
}

/** A whole word matches two alternatives, so it ranks above a mere prefix. */
function formatMatchExpression(phrase: Phrase): string {
  // A term never holds a quotation mark, so it cannot end the string.
  const text = phrase.join(' ');
  return `("${text}" OR "${text}"*)`;
}
