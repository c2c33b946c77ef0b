import type { Transaction } from '@/db/database';
import { insertRecordsImplicitly } from '@/db/records';
import type { ReceivedRecords } from '@/domain/relatives/received-records';
import {
  applyRestoredFiles,
  type RestoredFiles,
} from '../backup/restore-attachments';
import { insertPhotos } from '../photos/write-photos';
import { addTags } from './write-tags';

/** Inserts implicitly, so the records lose to the edits of a device that received the file earlier. */
export async function insertReceivedRecords(
  transaction: Transaction,
  { people, moments, narrations, photos, addedTags }: ReceivedRecords,
  files: RestoredFiles,
): Promise<void> {
  await insertRecordsImplicitly(transaction, 'person', people);
  await insertRecordsImplicitly(
    transaction,
    'moment',
    moments.map(moment => ({ ...moment, personIds: [] })),
  );
  // An edit gives each tag a revision of its own, so sync keeps both devices' tags.
  await addTags(transaction, {
    ...Object.fromEntries(moments.map(({ id, personIds }) => [id, personIds])),
    ...addedTags,
  });
  await insertRecordsImplicitly(transaction, 'narration', narrations);
  await insertPhotos(
    transaction,
    photos.map(photo => applyRestoredFiles(photo, files)),
    insertRecordsImplicitly,
  );
}
