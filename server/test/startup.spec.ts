import request from 'supertest';
import { DataSource } from 'typeorm';
import { parseEnvironment } from '../src/config/environment';
import { startTestServer } from './test-server';

describe('parseEnvironment', () => {
  it.each([
    undefined,
    'changeme',
    'ab'.repeat(20),
    'correct horse battery staple',
  ])('refuses the REGISTRATION_TOKEN %s', REGISTRATION_TOKEN => {
    expect(() =>
      parseEnvironment({
        DATABASE_URL: 'postgres://localhost',
        REGISTRATION_TOKEN,
      }),
    ).toThrow(/REGISTRATION_TOKEN/);
  });

  it('lists every invalid variable in one error', () => {
    expect(() => parseEnvironment({ PORT: 'eighty' })).toThrow(
      /DATABASE_URL.*REGISTRATION_TOKEN.*PORT/s,
    );
  });
});

it('migrates the database to the schema that the entities describe', async () => {
  const app = await startTestServer();

  const { upQueries } = await app
    .get(DataSource)
    .driver.createSchemaBuilder()
    .log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

it('reports that the database is reachable', async () => {
  const app = await startTestServer();

  const response = await request(app.getHttpServer()).get('/health');

  expect(response.body.details).toMatchObject({ database: { status: 'up' } });
});
