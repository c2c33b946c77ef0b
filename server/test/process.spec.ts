// These tests run the built server as a process, as `npm run start:prod` does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import request from 'supertest';
import {
  addCleanup,
  createAccessToken,
  createTestDatabase,
  REGISTRATION_TOKEN,
} from './test-server';

function spawnServer(variables: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], { env: variables });
  const exitCode = once(child, 'close').then(([code]) => code);
  addCleanup(() => {
    child.kill('SIGKILL');
    return exitCode;
  });
  return { child, exitCode };
}

async function startServerWithAccount() {
  const { child, exitCode } = spawnServer({
    DATABASE_URL: await createTestDatabase(),
    REGISTRATION_TOKEN,
    PORT: '0',
  });
  const logLines: string[] = [];
  const url = await new Promise<string>(resolve => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const match = /Listening at (http[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
  const accessToken = createAccessToken();
  await postAccount(url, JSON.stringify({ accessToken })).expect(204);
  const stopServer = () => {
    child.kill('SIGTERM');
    return exitCode;
  };
  return { url, accessToken, logLines, stopServer };
}

function postAccount(url: string, body: string) {
  return request(url)
    .post('/v1/accounts')
    .auth(REGISTRATION_TOKEN, { type: 'bearer' })
    .type('json')
    .send(body);
}

it('exits with the reason when REGISTRATION_TOKEN is weak', async () => {
  const { child, exitCode } = spawnServer({
    DATABASE_URL: 'postgres://localhost/unused',
    REGISTRATION_TOKEN: 'changeme',
  });

  expect(await text(child.stderr)).toContain('REGISTRATION_TOKEN must be');
  expect(await exitCode).toBe(1);
});

describe('the log', () => {
  it('has a JSON line for each request', async () => {
    const { logLines, stopServer } = await startServerWithAccount();

    await stopServer();

    expect(logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        req: expect.objectContaining({ method: 'POST', url: '/v1/accounts' }),
        res: { statusCode: 204 },
      }),
    );
  });

  it('holds no token and no content of a request', async () => {
    const { url, accessToken, logLines, stopServer } =
      await startServerWithAccount();

    await request(url)
      .put('/v1/objects/key')
      .auth(accessToken, { type: 'bearer' })
      .send('object content')
      .expect(204);
    await stopServer();

    expect(logLines.join('\n')).not.toMatch(
      new RegExp(`${REGISTRATION_TOKEN}|${accessToken}|object content`),
    );
  });

  it('does not quote a malformed JSON body', async () => {
    const { url, logLines, stopServer } = await startServerWithAccount();

    await postAccount(url, '{"accessToken": unquoted}').expect(400);
    await stopServer();

    expect(logLines.join('\n')).not.toContain('unquoted');
  });
});

describe('SIGTERM', () => {
  it('ends the process with status 0', async () => {
    const { stopServer } = await startServerWithAccount();

    expect(await stopServer()).toBe(0);
  });

  it('lets an open upload finish', async () => {
    const { url, accessToken, stopServer } = await startServerWithAccount();
    const upload = sendHttpRequest(`${url}/v1/objects/key`, {
      method: 'PUT',
      agent: false,
      headers: {
        authorization: `Bearer ${accessToken}`,
        expect: '100-continue',
      },
    });
    await once(upload, 'continue');

    void stopServer();
    await waitUntilRefused(url);
    const [response] = await once(upload.end('content'), 'response');

    expect(response.statusCode).toBe(204);
  });
});

async function waitUntilRefused(url: string) {
  let isListening = true;
  while (isListening) {
    isListening = await request(url)
      .get('/health')
      .then(
        () => true,
        () => false,
      );
  }
}
