import { z } from 'zod';
import type { Connection } from '@/db/database';
import { countMoments } from '@/db/repositories/moments';
import { countPeople } from '@/db/repositories/people';
import { readSetting, type Setting } from '@/db/repositories/settings';
import { assertWithinLimit, getLimit } from '@/domain/limits';

type StoryLimitKind = 'moments' | 'people';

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

/** Throws LimitReachedError when the story has no capacity for `addedCount` more. */
export async function assertCanAdd(
  connection: Connection,
  storyId: string,
  kind: StoryLimitKind,
  addedCount = 1,
): Promise<void> {
  // Premium has no limit on either, so a large story is never counted.
  if (await readIsPremium(connection)) return;
  const currentCount = await countItems(connection, storyId, kind);
  assertWithinLimit(kind, false, {
    currentCount,
    newCount: currentCount + addedCount,
  });
}

/** The remaining capacity of the story, for an import that explains the limit first. */
export async function readRemainingCapacity(
  connection: Connection,
  storyId: string,
  kind: StoryLimitKind,
): Promise<number> {
  const limit = getLimit(kind, await readIsPremium(connection));
  return Math.max(0, limit - (await countItems(connection, storyId, kind)));
}

function countItems(
  connection: Connection,
  storyId: string,
  kind: StoryLimitKind,
): Promise<number> {
  return kind === 'moments'
    ? countMoments(connection, { storyId })
    : countPeople(connection, storyId);
}
