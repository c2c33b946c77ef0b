import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { PROJECT_DIRECTORY } from '../project-directory';
import { DEV_SETUP_CODE } from './logins';

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

interface ServerOptions {
  databaseUrl: string;
  port: number;
  /** Further variables of server/src/config/environment.ts. */
  environment?: Record<string, string>;
  stdio?: StdioOptions;
  /** The directory that holds `dist`. */
  directory?: string;
}

interface ServerProcess {
  pid: number | undefined;
  stop(): Promise<void>;
}

/** Starts the built server, and resolves once it is healthy. */
export async function startServerProcess(
  options: ServerOptions,
): Promise<ServerProcess> {
  const { databaseUrl, port, environment, stdio = 'inherit' } = options;
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: options.directory ?? SERVER_DIRECTORY,
    stdio,
    env: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      REGISTRATION_TOKEN: DEV_SETUP_CODE,
      REGISTRATIONS_PER_MINUTE: '100',
      CORS_ORIGIN: '*',
      LOG_LEVEL: 'warn',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const exitController = new AbortController();
  child.once('exit', () => exitController.abort());

  await retry(() => fetch(`http://127.0.0.1:${port}/health`), {
    retries: 600,
    delay: 100,
    signal: exitController.signal,
  });
  return {
    pid: child.pid,
    stop: async () => {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
