import { pick, range } from 'es-toolkit';
import { z } from 'zod';
import type { Transaction } from '@/db/database';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';

/** For each queue entry's id, the indexes of its files that need no more work. */
type ImportProgress = Record<string, number[]>;

const IMPORT_PROGRESS: Setting<ImportProgress> = {
  key: 'importedShareFileCounts',
  schema: z.record(
    z.string(),
    // Format 1 imported files in order, and stored their count.
    z.union([z.array(z.number()), z.number().transform(count => range(count))]),
  ),
  defaultValue: {},
};

/** Drops the entries that are not in `shareIds`, and returns the rest. */
export async function pruneImportProgress(
  transaction: Transaction,
  shareIds: string[],
): Promise<ImportProgress> {
  const progress = pick(
    await readSetting(transaction, IMPORT_PROGRESS),
    shareIds,
  );
  await writeSetting(transaction, IMPORT_PROGRESS, progress);
  return progress;
}

/** Committing this together with a moment makes the import happen exactly once. */
export async function markFilesDone(
  transaction: Transaction,
  shareId: string,
  indexes: number[],
): Promise<void> {
  const progress = await readSetting(transaction, IMPORT_PROGRESS);
  await writeSetting(transaction, IMPORT_PROGRESS, {
    ...progress,
    [shareId]: [...(progress[shareId] ?? []), ...indexes],
  });
}
