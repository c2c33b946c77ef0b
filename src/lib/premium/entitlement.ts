import { z } from 'zod';
import type { Connection } from '@/db/database';
import { countMoments } from '@/db/repositories/moments';
import { countPeople } from '@/db/repositories/people';
import { readSetting, type Setting } from '@/db/repositories/settings';
import { assertWithinLimit } from '@/domain/limits';

const entitlementSchema = z.object({
  isPremium: z.boolean(),
  purchasedAt: z.number().nullable(),
});

/** The store's last answer, kept so that Premium holds offline. */
export const ENTITLEMENT: Setting<z.infer<typeof entitlementSchema>> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: { isPremium: false, purchasedAt: null },
};

export async function readIsPremium(connection: Connection): Promise<boolean> {
  return (await readSetting(connection, ENTITLEMENT)).isPremium;
}

/** Throws LimitReachedError when the story has no room for `addedCount` more. */
export async function assertCanAdd(
  connection: Connection,
  storyId: string,
  kind: 'moments' | 'people',
  addedCount = 1,
): Promise<void> {
  // Premium has no limit on either, so a large story is never counted.
  if (await readIsPremium(connection)) return;
  const currentCount = await (kind === 'moments'
    ? countMoments(connection, { storyId })
    : countPeople(connection, storyId));
  assertWithinLimit(kind, false, {
    currentCount,
    newCount: currentCount + addedCount,
  });
}
