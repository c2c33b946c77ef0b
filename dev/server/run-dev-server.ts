// The server part of `npm run dev`. The app runs without it, so a missing
// prerequisite is reported in one line and is not an error.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getErrorCode } from '@/domain/errors';
import { DATABASE_URL, DEV_SERVER_PORT, DEV_SETUP_CODE } from './logins';
import { createDatabase } from './postgres';
import { SERVER_DIRECTORY, startServerProcess } from './server-process';
import { findFreePort } from './temporary-server';

async function runDevServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.log(
      'The server is off: run "npm ci --prefix server" to install its packages.',
    );
    return;
  }
  const databaseUrl = await createDatabase('heartwood_dev').catch(
    (error: unknown) => {
      const reason =
        (error instanceof Error && error.message) ||
        String(getErrorCode(error));
      console.log(
        `The server is off: PostgreSQL at ${new URL(DATABASE_URL).host} is not usable (${reason}).`,
      );
    },
  );
  if (!databaseUrl) return;

  const port = await findFreePort(DEV_SERVER_PORT).catch(() => {
    console.log(`The server is off: port ${DEV_SERVER_PORT} is in use.`);
  });
  if (!port) return;

  execSync('npm run --silent build', {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  await startServerProcess({ databaseUrl, port });
  console.log(
    `Server: http://localhost:${port}  Setup code: ${DEV_SETUP_CODE}`,
  );
}

void runDevServer();
