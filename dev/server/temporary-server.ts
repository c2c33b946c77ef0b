import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { DEV_SETUP_CODE } from './logins';
import { createDatabase, dropDatabase } from './postgres';
import { startServerProcess } from './server-process';

export interface TemporaryServer {
  url: string;
  setupCode: string;
  databaseUrl: string;
  getPid(): number | undefined;
  /** Stops the process and keeps the database. */
  stop(): Promise<void>;
  /** Starts it again, at the same address. */
  start(): Promise<void>;
  /** Stops the process and drops the database. */
  dispose(): Promise<void>;
}

/** Rejects when `requestedPort` is in use. Without it, the system chooses a port. */
export async function findFreePort(requestedPort = 0): Promise<number> {
  const server = createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the real server on a new database. Run `npm run build:server` first. */
export async function startTemporaryServer(
  environment?: Record<string, string>,
  directory?: string,
): Promise<TemporaryServer> {
  const databaseName = `heartwood_test_${randomBytes(6).toString('hex')}`;
  const options = {
    databaseUrl: await createDatabase(databaseName),
    port: await findFreePort(),
    environment,
    directory,
  };
  let serverProcess = await startServerProcess(options);
  return {
    url: `http://127.0.0.1:${options.port}`,
    setupCode: DEV_SETUP_CODE,
    databaseUrl: options.databaseUrl,
    getPid: () => serverProcess.pid,
    stop: () => serverProcess.stop(),
    start: async () => {
      serverProcess = await startServerProcess(options);
    },
    dispose: async () => {
      await serverProcess.stop();
      await dropDatabase(databaseName);
    },
  };
}
