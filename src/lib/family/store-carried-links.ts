import type { Transaction } from '@/db/database';
import { listStandInStoryIds } from '@/db/repositories/people';
import { listLinksCarriedFrom } from '@/domain/family/stand-ins';
import { insertLinks } from './links';
import { readUnresolvedFamily } from './read-family';

/** Call it before purging `personIds`, which drops the relations that a merged person's stand-in reads as their own. */
export async function storeCarriedLinks(
  transaction: Transaction,
  personIds: string[],
): Promise<void> {
  for (const storyId of await listStandInStoryIds(transaction, personIds)) {
    const stored = await readUnresolvedFamily(transaction, storyId);
    const links = listLinksCarriedFrom(stored, personIds);
    await insertLinks(transaction, storyId, links);
  }
}
