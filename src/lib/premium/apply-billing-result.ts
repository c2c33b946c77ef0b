import { writeSetting } from '@/db/repositories/settings';
import type { BillingResult } from '@/services/billing';
import type { AppServices } from '../app-services';
import { ENTITLEMENT, readIsPremium } from './entitlement';

export type EntitlementChange = 'granted' | 'revoked';

/** Only a completed purchase grants Premium, and only a refund revokes it. */
export async function applyBillingResult(
  { database }: Pick<AppServices, 'database'>,
  result: BillingResult,
): Promise<EntitlementChange | null> {
  const isPremium = result.status === 'purchased';
  if (!isPremium && result.status !== 'refunded') return null;
  return database.write(async transaction => {
    if ((await readIsPremium(transaction)) === isPremium) return null;
    await writeSetting(transaction, ENTITLEMENT, {
      isPremium,
      purchasedAt: isPremium ? result.purchasedAt : null,
    });
    return isPremium ? 'granted' : 'revoked';
  });
}
