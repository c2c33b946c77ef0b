import { and, isNotNull, isNull, notLike, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { CHECKSUM_PREFIX } from '@/domain/sync/record-checksum';
import type { Transaction } from '../database';
import { listRecordKeys, setBatchKey } from './batch-keys';
import { listStoredRecords } from './sync-records';

/** Gives a checksum to each row that was synced in an earlier format. */
export async function addMissingChecksums(
  transaction: Transaction,
): Promise<void> {
  const keys = await listRecordKeys(transaction, ({ batchKey, rowChecksum }) =>
    and(
      isNotNull(batchKey),
      or(isNull(rowChecksum), notLike(rowChecksum, `${CHECKSUM_PREFIX}%`)),
    ),
  );
  if (keys.length === 0) return;
  const storedByBatchKey = groupBy(
    await listStoredRecords(transaction, keys),
    ({ batchKey }) => String(batchKey),
  );
  for (const [batchKey, stored] of Object.entries(storedByBatchKey)) {
    const records = stored.map(({ record }) => record);
    await setBatchKey(transaction, records, batchKey);
  }
}
