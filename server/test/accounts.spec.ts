import { DataSource } from 'typeorm';
import {
  createAccessToken,
  createClient,
  createRegisteredClient,
  registerAccount,
  startTestServer,
} from './test-server';

describe('POST /v1/accounts', () => {
  it('creates an empty account', async () => {
    const client = await createRegisteredClient(
      await startTestServer({ ACCOUNT_QUOTA_BYTES: 1000 }),
    );

    const response = await client.getAccount();

    expect(response.body).toEqual({ usedBytes: 0, quotaBytes: 1000 });
  });

  it('refuses a wrong registration token', async () => {
    const response = await registerAccount(
      await startTestServer(),
      createAccessToken(),
      'wrong',
    );

    expect(response.status).toBe(401);
  });

  it('refuses a short access token', async () => {
    const response = await registerAccount(await startTestServer(), 'abc');

    expect(response.status).toBe(400);
  });

  it('keeps the objects of an account that is registered again', async () => {
    const app = await startTestServer();
    const client = await createRegisteredClient(app);
    await client.writeObject('batches/a');

    await registerAccount(app, client.accessToken).expect(204);

    expect((await client.listKeys()).body.keys).toEqual(['batches/a']);
  });

  it('throttles attempts from one address, even with the right token', async () => {
    const app = await startTestServer({ REGISTRATIONS_PER_MINUTE: 1 });
    await registerAccount(app, createAccessToken(), 'wrong');

    const response = await registerAccount(app, createAccessToken());

    expect(response.status).toBe(429);
  });

  it('throttles a client that forges an address before the proxy’s own entry', async () => {
    const app = await startTestServer({
      REGISTRATIONS_PER_MINUTE: 1,
      TRUSTED_PROXY_COUNT: 1,
    });
    await registerAccount(app, createAccessToken(), 'wrong').set(
      'x-forwarded-for',
      '192.0.2.1, 203.0.113.7',
    );

    const response = await registerAccount(app, createAccessToken()).set(
      'x-forwarded-for',
      '192.0.2.2, 203.0.113.7',
    );

    expect(response.status).toBe(429);
  });

  it('serves a client whose address a throttled client forged', async () => {
    const app = await startTestServer({
      REGISTRATIONS_PER_MINUTE: 1,
      TRUSTED_PROXY_COUNT: 1,
    });
    await registerAccount(app, createAccessToken(), 'wrong').set(
      'x-forwarded-for',
      '192.0.2.1, 203.0.113.7',
    );

    const response = await registerAccount(app, createAccessToken()).set(
      'x-forwarded-for',
      '192.0.2.1',
    );

    expect(response.status).toBe(204);
  });

  it('does not store the access token', async () => {
    const app = await startTestServer();
    const { accessToken } = await createRegisteredClient(app);

    const [{ text }] = await app
      .get(DataSource)
      .query(
        `SELECT accounts::text || encode(token_hash, 'escape') AS text FROM accounts`,
      );

    expect(text).not.toContain(accessToken);
  });
});

describe('authentication', () => {
  async function failAuthentication(app, attemptCount) {
    const statuses = [];
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      statuses.push(
        (await createClient(app, createAccessToken()).getAccount()).status,
      );
    }
    return statuses;
  }

  it('throttles the eleventh failure in a minute', async () => {
    const statuses = await failAuthentication(await startTestServer(), 11);

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  it('counts failures for each address that a trusted proxy forwards', async () => {
    const app = await startTestServer({ TRUSTED_PROXY_COUNT: 1 });
    await failAuthentication(app, 11);

    const response = await createClient(app, createAccessToken())
      .getAccount()
      .set('x-forwarded-for', '203.0.113.7');

    expect(response.status).toBe(401);
  });

  it('serves a valid token from an address whose failures are throttled', async () => {
    const app = await startTestServer();
    const client = await createRegisteredClient(app);
    await failAuthentication(app, 11);

    expect((await client.getAccount()).status).toBe(200);
  });
});

describe('DELETE /v1/account', () => {
  it('revokes the access token', async () => {
    const client = await createRegisteredClient(await startTestServer());

    await client.deleteAccount().expect(204);

    expect((await client.getAccount()).status).toBe(401);
  });

  it('deletes the objects of that account only', async () => {
    const app = await startTestServer();
    const [client, otherClient] = [
      await createRegisteredClient(app),
      await createRegisteredClient(app),
    ];
    await client.writeObject('batches/deleted');
    await otherClient.writeObject('batches/kept');

    await client.deleteAccount();

    expect(await app.get(DataSource).query('SELECT key FROM objects')).toEqual([
      { key: 'batches/kept' },
    ]);
  });
});
