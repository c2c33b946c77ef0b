import type { Database } from '@/db/database';
import { writeSetting } from '@/db/repositories/settings';
import { ENTITLEMENT } from '@/lib/premium/entitlement';

export function setPremium(
  { database }: { database: Database },
  isPremium: boolean,
): Promise<void> {
  return database.write(transaction =>
    writeSetting(transaction, ENTITLEMENT, {
      isPremium,
      purchasedAt: isPremium ? transaction.clock.getTime() : null,
    }),
  );
}
