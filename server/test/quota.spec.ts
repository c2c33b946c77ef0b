import {
  createClient,
  createRegisteredClient,
  createTestDatabase,
  startTestServer,
} from './test-server';

const ACCOUNT_QUOTA_BYTES = 1000;

describe('the quota', () => {
  it('holds against concurrent uploads through two instances', async () => {
    const variables = {
      ACCOUNT_QUOTA_BYTES,
      DATABASE_URL: await createTestDatabase(),
    };
    const [firstApp, secondApp] = await Promise.all([
      startTestServer(variables),
      startTestServer(variables),
    ]);
    const firstClient = await createRegisteredClient(firstApp);
    const clients = [
      firstClient,
      createClient(secondApp, firstClient.accessToken),
    ];

    const responses = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        clients[index % 2].writeObject(`batches/${index}`, Buffer.alloc(100)),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(204),
      ...Array(6).fill(507),
    ]);
  });

  it.each([
    ['photos/b', 507],
    ['batches/b', 204],
  ])(
    'answers a write of %s with %d when photos have filled their share',
    async (key, expectedStatus) => {
      const client = await createRegisteredClient(
        await startTestServer({ ACCOUNT_QUOTA_BYTES }),
      );
      await client.writeObject('photos/a', Buffer.alloc(950)).expect(204);

      expect((await client.writeObject(key, Buffer.alloc(10))).status).toBe(
        expectedStatus,
      );
    },
  );

  it('accepts a repeated write when it is full', async () => {
    const client = await createRegisteredClient(
      await startTestServer({ ACCOUNT_QUOTA_BYTES }),
    );
    const content = Buffer.alloc(ACCOUNT_QUOTA_BYTES);
    await client.writeObject('batches/a', content).expect(204);

    expect((await client.writeObject('batches/a', content)).status).toBe(204);
  });

  it('is freed once when an object is deleted twice', async () => {
    const client = await createRegisteredClient(await startTestServer());
    await client.writeObject('photos/a', Buffer.alloc(100));
    await client.writeObject('photos/b', Buffer.alloc(30));

    await Promise.all([
      client.deleteObject('photos/a'),
      client.deleteObject('photos/a'),
    ]);

    expect((await client.getAccount()).body.usedBytes).toBe(30);
  });
});
