import { groupBy } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { insertRecords, updateRecords } from '@/db/records';
import type { Moment } from '@/domain/moment';
import type { ReceivedRecords } from '@/domain/relatives/received-records';
import {
  applyRestoredFiles,
  type RestoredFiles,
} from '../backup/restore-attachments';
import { insertPhotos } from '../photos/write-photos';

/**
 * Dates the records' revisions to `sentAt`. With the current time, they would beat
 * the edits made on another device that received the file earlier.
 */
export async function insertReceivedRecords(
  transaction: Transaction,
  { people, moments, narrations, photos }: ReceivedRecords,
  { files, sentAt }: { files: RestoredFiles; sentAt: number },
): Promise<void> {
  const backdated = backdateTransaction(transaction, sentAt);
  await insertRecords(backdated, 'person', people);
  await insertMoments(backdated, moments);
  await insertRecords(backdated, 'narration', narrations);
  await insertPhotos(
    backdated,
    photos.map(photo => applyRestoredFiles(photo, files)),
  );
}

/** Tags the people as an edit, which gives each tag a revision, so a merge keeps both devices' tags. */
async function insertMoments(
  transaction: Transaction,
  moments: Moment[],
): Promise<void> {
  await insertRecords(
    transaction,
    'moment',
    moments.map(moment => ({ ...moment, personIds: [] })),
  );
  const groups = groupBy(
    moments.filter(({ personIds }) => personIds.length > 0),
    ({ personIds }) => personIds.join(),
  );
  for (const group of Object.values(groups)) {
    const ids = group.map(({ id }) => id);
    const personIds = group[0]?.personIds;
    await updateRecords(transaction, 'moment', ids, { personIds });
  }
}

/** Returns a view of `transaction` whose clock is fixed at `time`, unless that is in the future. */
function backdateTransaction(
  transaction: Transaction,
  time: number,
): Transaction {
  const fixedTime = Math.min(time, transaction.clock.getTime());
  const clock = { getTime: () => fixedTime };
  return new Proxy(transaction, {
    get: (target, key): unknown =>
      key === 'clock' ? clock : Reflect.get(target, key),
  });
}
