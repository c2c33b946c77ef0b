import { z } from 'zod';
import type { CloudStore } from '@/services/cloud';
import { CloudError } from '../sync/cloud-error';
import { createEncryptedStore, deriveCredentials } from './encryption';
import {
  createServerClient,
  sendRequest,
  type ServerClient,
} from './server-client';
import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from './timeouts';

const pageSchema = z.object({
  keys: z.array(z.string()),
  nextCursor: z.string().nullable(),
});

/** The account of `phrase` on a family's server, which receives only ciphertext. */
export async function createServerStore(
  serverUrl: string,
  phrase: string,
): Promise<CloudStore> {
  const { accessToken, encryptionKey } = await deriveCredentials(phrase);
  const client = createServerClient(serverUrl, accessToken);
  const store: CloudStore = {
    listKeys: prefix => listKeys(client, prefix),
    readObject: key => readObject(client, key),
    writeObject: (key, bytes) => writeObject(client, key, bytes),
    deleteObject: key => deleteObject(client, key),
    // The server acknowledges a write only after committing it.
    hasListingLag: false,
    getUploadQueue: () => Promise.resolve({ keys: [], isStorageFull: false }),
  };
  return createEncryptedStore(store, encryptionKey);
}

async function listKeys(
  client: ServerClient,
  prefix: string,
  cursor = '',
): Promise<string[]> {
  const { data } = await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, expectedStatuses: [200] },
    signal =>
      client.GET('/v1/objects', {
        params: { query: { prefix, cursor } },
        signal,
      }),
  );
  const page = pageSchema.safeParse(data).data;
  if (!page || page.nextCursor === cursor) {
    throw new CloudError(
      'unreachable',
      `page at cursor "${cursor}" is malformed`,
    );
  }
  return page.nextCursor === null
    ? page.keys
    : page.keys.concat(await listKeys(client, prefix, page.nextCursor));
}

async function readObject(
  client: ServerClient,
  key: string,
): Promise<Uint8Array | null> {
  const { data, response } = await sendRequest(
    { timeoutMs: TRANSFER_TIMEOUT_MS, expectedStatuses: [200, 404] },
    signal =>
      client.GET('/v1/objects/{key}', {
        params: { path: { key } },
        parseAs: 'arrayBuffer',
        signal,
      }),
  );
  if (response.status === 404) return null;
  return data ? new Uint8Array(data) : new Uint8Array();
}

async function writeObject(
  client: ServerClient,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  await sendRequest(
    { timeoutMs: TRANSFER_TIMEOUT_MS, expectedStatuses: [204] },
    signal =>
      client.PUT('/v1/objects/{key}', {
        params: { path: { key } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => bytes,
        signal,
      }),
  );
}

async function deleteObject(client: ServerClient, key: string): Promise<void> {
  await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, expectedStatuses: [204] },
    signal =>
      client.DELETE('/v1/objects/{key}', { params: { path: { key } }, signal }),
  );
}
