import { randomBytes } from 'node:crypto';
import { DataSource } from 'typeorm';
import { hashToken } from '../src/accounts/tokens';
import { createDataSourceOptions } from '../src/database/data-source-options';
import { CreateTables1799560000000 } from '../src/database/migrations/1799560000000-create-tables';
import { CHUNK_BYTES } from '../src/objects/chunks.service';
import {
  addCleanup,
  createAccessToken,
  createClient,
  createTestDatabase,
  startTestServer,
} from './test-server';

const KEY = 'photos/a';

/** A database as the first release left it, in which each content is one account's object. */
async function createFirstReleaseDatabase(contents: Buffer[]) {
  const url = await createTestDatabase();
  const dataSource = await new DataSource({
    ...createDataSourceOptions(url),
    migrations: [CreateTables1799560000000],
    migrationsRun: true,
  }).initialize();
  addCleanup(() => dataSource.destroy());
  const accessTokens = contents.map(createAccessToken);
  for (const [index, content] of contents.entries()) {
    const [{ id }] = await dataSource.query(
      'INSERT INTO accounts (token_hash, used_bytes) VALUES ($1, $2) RETURNING id',
      [hashToken(accessTokens[index]), content.length],
    );
    await dataSource.query('INSERT INTO objects VALUES ($1, $2, $3, $4)', [
      id,
      KEY,
      content.length,
      content,
    ]);
  }
  return { url, dataSource, accessTokens };
}

describe('the migration to chunks', () => {
  it('keeps the bytes of each account’s object', async () => {
    const contents = [1, 1, CHUNK_BYTES, CHUNK_BYTES * 2 + 1].map(size =>
      randomBytes(size),
    );
    const { url, accessTokens } = await createFirstReleaseDatabase(contents);

    const app = await startTestServer({ DATABASE_URL: url });

    for (const [index, accessToken] of accessTokens.entries()) {
      const { body } = await createClient(app, accessToken).readObject(KEY);
      expect(contents[index].equals(body)).toBe(true);
    }
  });

  it('keeps the size that a deletion frees', async () => {
    const { url, accessTokens } = await createFirstReleaseDatabase([
      randomBytes(100),
    ]);
    const client = createClient(
      await startTestServer({ DATABASE_URL: url }),
      accessTokens[0],
    );

    await client.deleteObject(KEY);

    expect((await client.getAccount()).body.usedBytes).toBe(0);
  });

  it('changes nothing when it fails', async () => {
    const content = randomBytes(100);
    const { url, dataSource } = await createFirstReleaseDatabase([content]);
    await dataSource.query(
      'CREATE VIEW blocks_the_drop AS SELECT key FROM objects',
    );
    const upgraded = await new DataSource(
      createDataSourceOptions(url),
    ).initialize();
    addCleanup(() => upgraded.destroy());

    await expect(upgraded.runMigrations()).rejects.toThrow(/cannot drop/);

    expect(await dataSource.query('SELECT content FROM objects')).toEqual([
      { content },
    ]);
  });

  it('can be reverted', async () => {
    const content = randomBytes(CHUNK_BYTES * 2 + 1);
    const { url, dataSource } = await createFirstReleaseDatabase([content]);
    const app = await startTestServer({ DATABASE_URL: url });

    await app.get(DataSource).undoLastMigration();

    const [row] = await dataSource.query('SELECT content FROM objects');
    expect(content.equals(row.content)).toBe(true);
  });
});
