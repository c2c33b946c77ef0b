import { z } from 'zod';
import { writeSetting, type Setting } from '@/db/repositories/settings';
import { UserFacingError } from '@/domain/errors';
import type { Account } from '@/services/authenticator';
import type { AppServices } from '../app-services';

type AccountServices = Pick<AppServices, 'authenticator' | 'database'>;

/** Null while signed out. The name only pre-fills "Add yourself". */
export const ACCOUNT: Setting<Account | null> = {
  key: 'account',
  schema: z.object({ name: z.string().nullable() }).nullable(),
  defaultValue: null,
};

/** Returns false when the user cancels. */
export async function signIn({
  authenticator,
  database,
}: AccountServices): Promise<boolean> {
  const account = await authenticator.signIn().catch((error: unknown) => {
    throw new UserFacingError(
      `signIn failed: ${String(error)}`,
      'Signing in didn’t work. Check your connection and try again, or carry on without it.',
    );
  });
  if (!account) return false;
  await database.write(transaction =>
    writeSetting(transaction, ACCOUNT, account),
  );
  return true;
}

export async function signOut({
  authenticator,
  database,
}: AccountServices): Promise<void> {
  await authenticator.signOut();
  await database.write(transaction => writeSetting(transaction, ACCOUNT, null));
}
