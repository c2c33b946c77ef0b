// What the user has hidden from other people or from the system index.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  isFlagSet,
  mergeFlags,
  type EnableWinsFlag,
} from '@/domain/enable-wins-flag';
import { enableWinsFlagSchema } from '@/domain/schemas/enable-wins-flag';
import { getContentFlag, replaceContentFlag } from '@/domain/record-kinds';
import type { Connection, Transaction } from '../database';
import { updateRecords } from '../records';
import {
  categories,
  IS_PRIVATE_MOMENT,
  moments,
  photos,
  stories,
} from '../schema/records';
import { listRecordRows } from './record-rows';

const FLAGGED_KINDS = ['story', 'category', 'moment'] as const;

export const restrictionsSchema = z.object({
  /** For each kind, the flags that are set, by record id. */
  flags: z.record(
    z.enum(FLAGGED_KINDS),
    z.record(z.string(), enableWinsFlagSchema),
  ),
  excludedPhotoIds: z.array(z.string()),
});
type Restrictions = z.infer<typeof restrictionsSchema>;

export async function readRestrictions(
  connection: Connection,
): Promise<Restrictions> {
  const storyRows = await connection
    .select({ id: stories.id, flag: stories.uncategorizedUnsearchableFlag })
    .from(stories);
  const categoryRows = await connection
    .select({ id: categories.id, flag: categories.unsearchableFlag })
    .from(categories);
  const momentRows = await connection
    .select({ id: moments.id, flag: moments.privateFlag })
    .from(moments)
    .where(IS_PRIVATE_MOMENT);
  const photoRows = await connection
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.excludeFromPresent, true));
  return {
    flags: {
      story: indexSetFlags(storyRows),
      category: indexSetFlags(categoryRows),
      moment: indexSetFlags(momentRows),
    },
    excludedPhotoIds: photoRows.map(({ id }) => id),
  };
}

/** Skips the ids that have no row. */
export async function applyRestrictions(
  transaction: Transaction,
  { flags, excludedPhotoIds }: Restrictions,
): Promise<void> {
  for (const kind of FLAGGED_KINDS) {
    for (const [id, flag] of Object.entries(flags[kind])) {
      const [row] = await listRecordRows(transaction, kind, [id]);
      if (!row) continue;
      const merged = mergeFlags(getContentFlag(kind, row.record.content), flag);
      const changes = replaceContentFlag(kind, {}, merged);
      await updateRecords(transaction, kind, [id], changes);
    }
  }
  await updateRecords(transaction, 'photo', excludedPhotoIds, {
    excludeFromPresent: true,
  });
}

function indexSetFlags(
  rows: { id: string; flag: EnableWinsFlag }[],
): Record<string, EnableWinsFlag> {
  return Object.fromEntries(
    rows.filter(({ flag }) => isFlagSet(flag)).map(row => [row.id, row.flag]),
  );
}
