import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import { CHUNK_BYTES } from '../src/objects/chunks.service';
import { MAX_OBJECT_BYTES } from '../src/objects/object-body';
import {
  addCleanup,
  createRegisteredClient,
  createTestDatabase,
  startTestServer,
} from './test-server';

const KEY = 'key';
/** The default of node-postgres. */
const POOL_SIZE = 10;

async function waitUntil(isMet: () => Promise<boolean>) {
  while (!(await isMet())) await delay(10);
}

async function startServerWithAccount(variables = {}) {
  const app = await startTestServer(variables);
  const client = await createRegisteredClient(app);
  const url = `${await app.getUrl()}/v1/objects/${KEY}`;
  const runSql = (sql: string) => app.get(DataSource).query(sql);
  const countRows = async (table: string) =>
    (await runSql(`SELECT count(*) FROM ${table}`))[0].count;

  function openRequest(method: string) {
    const request = sendHttpRequest(url, {
      method,
      agent: false,
      headers: { authorization: `Bearer ${client.accessToken}` },
    });
    // Several tests end a connection on purpose.
    request.on('error', () => undefined);
    addCleanup(async () => request.destroy());
    return request;
  }

  /** Sends one chunk, and waits until it is in the database. */
  async function startUpload() {
    const chunkCount = await countRows('object_chunks');
    const request = openRequest('PUT');
    request.write(Buffer.alloc(CHUNK_BYTES));
    await waitUntil(
      async () => (await countRows('object_chunks')) > chunkCount,
    );
    return request;
  }

  /** Receives the headers, and reads none of the body. */
  async function startDownload() {
    const [response] = await once(openRequest('GET').end(), 'response');
    return response;
  }

  return { app, client, runSql, countRows, startUpload, startDownload };
}

async function finishUpload(request) {
  const [response] = await once(request.end('end'), 'response');
  return response.statusCode;
}

describe('an unfinished upload', () => {
  it('is not listed', async () => {
    const { client, startUpload } = await startServerWithAccount();

    await startUpload();

    expect((await client.listKeys()).body.keys).toEqual([]);
  });

  it('loses its key to an upload that finishes first', async () => {
    const { client, startUpload } = await startServerWithAccount();
    const upload = await startUpload();
    await client.writeObject(KEY, Buffer.from('first'));

    expect(await finishUpload(upload)).toBe(204);

    expect(String((await client.readObject(KEY)).body)).toBe('first');
    expect((await client.getAccount()).body.usedBytes).toBe(5);
  });

  it('leaves nothing when it is aborted', async () => {
    const { client, countRows, startUpload } = await startServerWithAccount();
    const upload = await startUpload();

    upload.destroy();
    await waitUntil(async () => (await countRows('objects')) === 0);

    expect(await countRows('object_chunks')).toBe(0);
    expect((await client.getAccount()).body.usedBytes).toBe(0);
  });

  it('is disconnected and leaves nothing when it stalls', async () => {
    const { countRows, startUpload } = await startServerWithAccount({
      IDLE_TIMEOUT_MS: 2000,
    });
    const upload = await startUpload();

    const [error] = await once(upload, 'error');
    await waitUntil(async () => (await countRows('objects')) === 0);

    expect(error.code).toBe('ECONNRESET');
  });

  it('leaves nothing when it turns out to exceed the quota', async () => {
    const { countRows, startUpload } = await startServerWithAccount({
      ACCOUNT_QUOTA_BYTES: CHUNK_BYTES,
    });
    const upload = await startUpload();

    expect(await finishUpload(upload)).toBe(507);

    expect(await countRows('objects')).toBe(0);
  });

  it('is refused when its account is deleted', async () => {
    const { client, startUpload } = await startServerWithAccount();
    const upload = await startUpload();

    await client.deleteAccount().expect(204);

    expect(await finishUpload(upload)).toBe(401);
  });

  it('fails uncounted when the database has lost a chunk', async () => {
    const { client, runSql, startUpload } = await startServerWithAccount();
    const upload = await startUpload();

    await runSql('DELETE FROM object_chunks');

    expect(await finishUpload(upload)).toBe(500);
    expect((await client.getAccount()).body.usedBytes).toBe(0);
  });
});

describe('an instance that starts', () => {
  it('deletes the uploads that were abandoned, and no object', async () => {
    const variables = { DATABASE_URL: await createTestDatabase() };
    const { client, runSql, startUpload } =
      await startServerWithAccount(variables);
    await client.writeObject('kept');
    await startUpload();
    await runSql("UPDATE objects SET created_at = now() - interval '2 hours'");

    await startTestServer(variables);

    expect(await runSql('SELECT key FROM objects')).toEqual([{ key: 'kept' }]);
  });

  it('keeps an upload that another instance is receiving', async () => {
    const variables = { DATABASE_URL: await createTestDatabase() };
    const { startUpload } = await startServerWithAccount(variables);
    const upload = await startUpload();

    await startTestServer(variables);

    expect(await finishUpload(upload)).toBe(204);
  });
});

it.each(['startUpload', 'startDownload'])(
  'serves another account while more clients stall after %s than the pool has connections',
  async startTransfer => {
    const server = await startServerWithAccount();
    await server.client.writeObject(KEY, Buffer.alloc(MAX_OBJECT_BYTES));
    for (let count = 0; count <= POOL_SIZE; count++)
      await server[startTransfer]();

    const otherClient = await createRegisteredClient(server.app);

    expect((await otherClient.writeObject(KEY)).status).toBe(204);
  },
);

it('aborts a download whose object is replaced, and does not mix the two', async () => {
  const { client, startDownload } = await startServerWithAccount();
  await client.writeObject(KEY, randomBytes(MAX_OBJECT_BYTES));
  const response = await startDownload();

  await client.deleteObject(KEY);
  await client.writeObject(KEY, randomBytes(MAX_OBJECT_BYTES));

  await expect(buffer(response)).rejects.toThrow('aborted');
});

it('deletes the chunks of a deleted object', async () => {
  const { client, countRows } = await startServerWithAccount();
  await client.writeObject(KEY, Buffer.alloc(CHUNK_BYTES * 2));

  await client.deleteObject(KEY);

  expect(await countRows('object_chunks')).toBe(0);
});
