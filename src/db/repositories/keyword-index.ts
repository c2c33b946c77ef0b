// keyword_index holds terms that tokenizeText has already split and normalized.
// Its own tokenizer only separates them at spaces.
import { sql } from 'drizzle-orm';
import { isDateQuery, listDateTerms } from '@/domain/search/date-terms';
import type { Phrase } from '@/domain/search/query';
import { joinTerms } from '@/domain/search/tokens';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { keywordDocuments } from '../schema/search';
import type { IndexedMoment, QueueBatch } from './index-queue';

/** Marks a date term, so that a prefix such as "19" or "ma" does not match it. */
const DATE_MARKER = '@';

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

/**
 * Lists the ids of the moments that match every phrase: the best match first,
 * or the earliest first when the query is only a date.
 */
export async function findKeywordMatches(
  connection: Connection,
  storyId: string,
  phrases: Phrase[],
): Promise<string[]> {
  if (phrases.length === 0) return [];
  const expression = phrases.map(formatMatchExpression).join(' AND ');
  // The bm25 arguments weigh the columns title, details and text.
  const order = isDateQuery(phrases)
    ? sql`(select start_date from moments where moments.id = document.moment_id)`
    : sql`bm25(keyword_index, 8, 3, 1)`;
  const rows = await connection.values<[string]>(sql`
    select document.moment_id
    from keyword_index
    join ${keywordDocuments} document on document.id = keyword_index.rowid
    where keyword_index match ${expression} and document.story_id = ${storyId}
    order by ${order}`);
  return rows.map(([momentId]) => momentId);
}

function createDocument(moment: IndexedMoment): Record<string, string> {
  const { place, categoryName, personNames } = moment;
  const details = [place?.label, categoryName, ...personNames].join(' ');
  const dateTerms = listDateTerms(moment).map(term => DATE_MARKER + term);
  return {
    momentId: moment.id,
    title: joinTerms(moment.title),
    details: [joinTerms(details), ...dateTerms].join(' '),
    text: joinTerms(moment.text),
  };
}

/** A whole word matches two alternatives, so it ranks above a mere prefix. */
function formatMatchExpression(phrase: Phrase): string {
  // A term never holds a quotation mark, so it cannot end the string.
  const text = phrase.join(' ');
  return `("${text}" OR "${text}"* OR "${DATE_MARKER}${text}")`;
}
