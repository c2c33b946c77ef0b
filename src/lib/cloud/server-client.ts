import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/api/schema';
import { CloudError, type CloudErrorReason } from '../sync/cloud-error';
import { runWithTimeout } from './timeouts';

export type ServerClient = Client<paths>;

const REASONS_BY_STATUS: Record<number, CloudErrorReason | undefined> = {
  401: 'signedOut',
  429: 'throttled',
  507: 'storageFull',
};

export function createServerClient(
  serverUrl: string,
  bearerToken: string,
): ServerClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${bearerToken}` },
  });
}

/** Turns a network failure, a timeout or a status outside `expectedStatuses` into a CloudError. */
export async function sendRequest<Result extends { response: Response }>(
  options: { timeoutMs: number; expectedStatuses: number[] },
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const result = await runWithTimeout(options.timeoutMs, signal =>
    send(signal).catch((error: unknown) => {
      throw new CloudError('unreachable', `request failed: ${String(error)}`);
    }),
  );
  const { status } = result.response;
  if (options.expectedStatuses.includes(status)) return result;
  throw new CloudError(
    REASONS_BY_STATUS[status] ?? 'unreachable',
    `server responded with status ${status}`,
  );
}
