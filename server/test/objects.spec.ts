import { randomBytes } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';
import { CHUNK_BYTES } from '../src/objects/chunks.service';
import { MAX_OBJECT_BYTES } from '../src/objects/object-body';
import {
  createAccessToken,
  createRegisteredClient,
  startTestServer,
} from './test-server';

/** Sends the headers of a PUT and no body, so a response proves that none was awaited. */
async function sendHeadersOnly(app, accessToken, contentLength) {
  const url = `${await app.getUrl()}/v1/objects/key`;
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-length': contentLength,
  };
  return new Promise((resolve, reject) => {
    const request = sendHttpRequest(
      url,
      { method: 'PUT', headers },
      response => {
        resolve(response.statusCode);
        request.destroy();
      },
    );
    request.on('error', reject).flushHeaders();
  });
}

describe('PUT /v1/objects/{key}', () => {
  it.each([1, CHUNK_BYTES, CHUNK_BYTES + 1, MAX_OBJECT_BYTES])(
    'stores %d bytes unchanged',
    async size => {
      const client = await createRegisteredClient(await startTestServer());
      const content = randomBytes(size);

      await client.writeObject('photos/a/b/full', content).expect(204);

      expect(
        content.equals((await client.readObject('photos/a/b/full')).body),
      ).toBe(true);
    },
  );

  it('keeps the first content of a key', async () => {
    const client = await createRegisteredClient(await startTestServer());
    await client.writeObject('batches/a', Buffer.from('first'));

    await client.writeObject('batches/a', Buffer.from('second')).expect(204);

    expect(String((await client.readObject('batches/a')).body)).toBe('first');
  });

  it('counts concurrent writes of one key once', async () => {
    const client = await createRegisteredClient(await startTestServer());

    await Promise.all(
      [1, 2, 3].map(() => client.writeObject('batches/a', randomBytes(10))),
    );

    expect((await client.getAccount()).body.usedBytes).toBe(10);
  });

  it.each(['a b', '../a', "a'--", 'a'.repeat(257)])(
    'refuses the key %s',
    async key => {
      const client = await createRegisteredClient(await startTestServer());

      expect((await client.writeObject(key)).status).toBe(400);
    },
  );

  it('refuses an empty body', async () => {
    const client = await createRegisteredClient(await startTestServer());

    expect(
      (await client.writeObject('batches/a', Buffer.alloc(0))).status,
    ).toBe(400);
  });

  it('refuses a compressed body', async () => {
    const client = await createRegisteredClient(await startTestServer());

    expect(
      (await client.writeObject('batches/a').set('content-encoding', 'gzip'))
        .status,
    ).toBe(415);
  });

  it('refuses an oversized object before reading its body', async () => {
    const app = await startTestServer();
    const { accessToken } = await createRegisteredClient(app);

    expect(await sendHeadersOnly(app, accessToken, MAX_OBJECT_BYTES + 1)).toBe(
      413,
    );
  });

  it('refuses an oversized object that declares no length', async () => {
    const app = await startTestServer();
    const { accessToken } = await createRegisteredClient(app);

    const response = await fetch(`${await app.getUrl()}/v1/objects/key`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${accessToken}` },
      body: new Blob([Buffer.alloc(MAX_OBJECT_BYTES + 1)]).stream(),
      duplex: 'half',
    });

    expect(response.status).toBe(413);
  });

  it('refuses an unknown token before reading the body', async () => {
    expect(
      await sendHeadersOnly(await startTestServer(), createAccessToken(), 100),
    ).toBe(401);
  });
});

describe('GET /v1/objects', () => {
  it('lists the keys with a prefix, taking an underscore literally', async () => {
    const client = await createRegisteredClient(await startTestServer());
    await Promise.all(
      ['a_1', 'ab1', 'b_1'].map(key => client.writeObject(key)),
    );

    expect((await client.listKeys({ prefix: 'a_' })).body.keys).toEqual([
      'a_1',
    ]);
  });

  it('continues from the cursor of the previous page', async () => {
    const client = await createRegisteredClient(await startTestServer());
    await Promise.all(['a', 'b', 'c'].map(key => client.writeObject(key)));
    const { nextCursor } = (await client.listKeys({ limit: 2 })).body;

    const response = await client.listKeys({ limit: 2, cursor: nextCursor });

    expect(response.body).toEqual({ keys: ['c'], nextCursor: null });
  });
});

it.each([
  ['a listing', client => client.listKeys()],
  ['an object', client => client.readObject('batches/a')],
  ['a missing object', client => client.readObject('batches/b')],
])('forbids caching the response for %s', async (_, sendRequest) => {
  const client = await createRegisteredClient(await startTestServer());
  await client.writeObject('batches/a');

  const response = await sendRequest(client);

  expect(response.headers['cache-control']).toBe('no-store');
});

describe('another account', () => {
  async function createClients() {
    const app = await startTestServer();
    const owner = await createRegisteredClient(app);
    await owner.writeObject('batches/a');
    return { owner, otherClient: await createRegisteredClient(app) };
  }

  it('cannot list the object', async () => {
    const { otherClient } = await createClients();

    expect((await otherClient.listKeys()).body.keys).toEqual([]);
  });

  it('cannot read the object', async () => {
    const { otherClient } = await createClients();

    expect((await otherClient.readObject('batches/a')).status).toBe(404);
  });

  it('cannot delete the object', async () => {
    const { owner, otherClient } = await createClients();

    await otherClient.deleteObject('batches/a').expect(204);

    expect((await owner.readObject('batches/a')).status).toBe(200);
  });
});
