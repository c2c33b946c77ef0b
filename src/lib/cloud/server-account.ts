import { z } from 'zod';
import { UserFacingError } from '@/domain/errors';
import { CloudError, hasReason } from '../sync/cloud-error';
import { deriveCredentials } from './encryption';
import {
  createServerClient,
  sendRequest,
  type ServerClient,
} from './server-client';
import { REQUEST_TIMEOUT_MS } from './timeouts';

export interface ServerAccount {
  serverUrl: string;
  phrase: string;
}

const usageSchema = z.object({ usedBytes: z.number(), quotaBytes: z.number() });
export type ServerUsage = z.infer<typeof usageSchema>;

export async function registerServerAccount(
  { serverUrl, phrase }: ServerAccount,
  setupCode: string,
): Promise<void> {
  const { accessToken } = await deriveCredentials(phrase);
  const client = createServerClient(serverUrl, setupCode);
  const { response } = await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, expectedStatuses: [204, 401] },
    signal => client.POST('/v1/accounts', { body: { accessToken }, signal }),
  );
  if (response.status === 401) {
    throw new UserFacingError(
      'setupCode was refused with status 401',
      'That setup code isn’t right. Check it with whoever looks after the server.',
    );
  }
}

/** Rejects with a message for the user unless the account exists. */
export async function verifyServerAccount(
  account: ServerAccount,
): Promise<void> {
  try {
    await fetchServerUsage(account);
  } catch (error) {
    if (!hasReason(error, 'signedOut')) throw error;
    throw new UserFacingError(
      'phrase matches no account',
      'This server doesn’t know these 12 words. Check the address, and that they are the words you wrote down for it.',
    );
  }
}

export async function fetchServerUsage(
  account: ServerAccount,
): Promise<ServerUsage> {
  const client = await createAccountClient(account);
  const { data } = await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, expectedStatuses: [200] },
    signal => client.GET('/v1/account', { signal }),
  );
  const usage = usageSchema.safeParse(data).data;
  if (!usage) throw new CloudError('unreachable', 'account body is malformed');
  return usage;
}

/** Deletes the account with all of its objects. */
export async function deleteServerAccount(
  account: ServerAccount,
): Promise<void> {
  const client = await createAccountClient(account);
  await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, expectedStatuses: [204] },
    signal => client.DELETE('/v1/account', { signal }),
  );
}

async function createAccountClient({
  serverUrl,
  phrase,
}: ServerAccount): Promise<ServerClient> {
  const { accessToken } = await deriveCredentials(phrase);
  return createServerClient(serverUrl, accessToken);
}
