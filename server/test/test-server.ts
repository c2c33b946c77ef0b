import { randomBytes } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { Client } from 'pg';
import request from 'supertest';
import { AppModule } from '../src/app.module';
import { Environment, parseEnvironment } from '../src/config/environment';
import { APP_OPTIONS, configureApp } from '../src/configure-app';

export const REGISTRATION_TOKEN = randomBytes(24).toString('base64url');

const cleanups: (() => Promise<unknown>)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<unknown>) {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

async function runAdminQuery(sql: string) {
  if (!process.env.DATABASE_URL)
    throw new Error('DATABASE_URL must name a login that can create databases');
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty database for the current test, and returns its URL. */
export async function createTestDatabase() {
  const name = `heartwood_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  addCleanup(() => runAdminQuery(`DROP DATABASE ${name}`));
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function startTestServer(variables: Record<string, unknown> = {}) {
  const environment = parseEnvironment({
    DATABASE_URL: variables.DATABASE_URL ?? (await createTestDatabase()),
    REGISTRATION_TOKEN,
    LOG_LEVEL: 'silent',
    ...variables,
  });
  const module = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(Environment)
    .useValue(environment)
    .compile();
  const app = module.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureApp(app);
  await app.listen(0, '127.0.0.1');
  addCleanup(() => app.close());
  return app;
}

export function createAccessToken() {
  return randomBytes(32).toString('hex');
}

export function registerAccount(
  app: NestExpressApplication,
  accessToken: string,
  registrationToken = REGISTRATION_TOKEN,
) {
  return request(app.getHttpServer())
    .post('/v1/accounts')
    .auth(registrationToken, { type: 'bearer' })
    .send({ accessToken });
}

export function createClient(app: NestExpressApplication, accessToken: string) {
  const agent = request
    .agent(app.getHttpServer())
    .auth(accessToken, { type: 'bearer' });
  const getPath = (key: string) => `/v1/objects/${encodeURIComponent(key)}`;
  return {
    accessToken,
    getAccount: () => agent.get('/v1/account'),
    deleteAccount: () => agent.delete('/v1/account'),
    listKeys: (query = {}) => agent.get('/v1/objects').query(query),
    readObject: (key: string) => agent.get(getPath(key)),
    writeObject: (key: string, content = Buffer.from('content')) =>
      agent.put(getPath(key)).type('application/octet-stream').send(content),
    deleteObject: (key: string) => agent.delete(getPath(key)),
  };
}

export async function createRegisteredClient(app: NestExpressApplication) {
  const accessToken = createAccessToken();
  await registerAccount(app, accessToken).expect(204);
  return createClient(app, accessToken);
}
