import type { Transaction } from '@/db/database';
import { insertRecords, updateRecordsImplicitly } from '@/db/records';
import { listRecordRows } from '@/db/repositories/record-rows';
import { MAX_NARRATION_LENGTH, type Narration } from '@/domain/narration';
import { truncateToLength } from '@/domain/text';

export function insertNarration(
  transaction: Transaction,
  narration: Omit<Narration, 'sourceId' | 'sourceTextHash' | 'createdAt'>,
): Promise<void> {
  return insertRecords(transaction, 'narration', [
    {
      ...narration,
      sourceId: null,
      sourceTextHash: null,
      createdAt: transaction.clock.getTime(),
    },
  ]);
}

/** Fills a text that nobody has written yet. Words typed meanwhile on another device win too. */
export async function writeTranscript(
  transaction: Transaction,
  narrationId: string,
  transcript: string,
): Promise<void> {
  const [row] = await listRecordRows(transaction, 'narration', [narrationId]);
  if (!row) return;
  const { content, version } = row.record;
  if (content.text !== '' || 'text' in version.history.fieldRevisions) return;
  await updateRecordsImplicitly(transaction, 'narration', [narrationId], {
    text: truncateToLength(transcript, MAX_NARRATION_LENGTH),
  });
}
